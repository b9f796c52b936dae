/** Gives a function that runs async tasks one at a time. */
export function createTaskQueue() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
