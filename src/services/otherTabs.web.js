// A write takes a moment to reach other tabs' localStorage, so the lock outlives it.
const HANDOVER_MS = 40;

export const otherTabs = {
  takeTurn: (task) =>
    new Promise((resolve, reject) => {
      const holdLock = async () => {
        await task().then(resolve, reject);
        await new Promise((release) => setTimeout(release, HANDOVER_MS));
      };
      navigator.locks.request("homeRepair", holdLock).catch(reject);
    }),

  onChange: (listener) => window.addEventListener("storage", listener),
};
