/** Gives a function that runs async tasks one at a time, across browser tabs too. */
export function createWriteQueue(otherTabs) {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(() => (otherTabs ? otherTabs.takeTurn(task) : task()));
    last = result.catch(() => {});
    return result;
  };
}
