import AsyncStorage from "@react-native-async-storage/async-storage";

import { createTaskQueue } from "./taskQueue";

// A write takes a moment to reach other tabs' localStorage, so the lock outlives it.
const HANDOVER_MS = 40;

const withLock = (task) =>
  new Promise((resolve, reject) => {
    const holdLock = async () => {
      await task().then(resolve, reject);
      await new Promise((release) => setTimeout(release, HANDOVER_MS));
    };
    navigator.locks.request("homeRepair", holdLock).catch(reject);
  });

/** Tabs share one storage, so they take turns, and each turn starts with `load`. */
function createQueue(load) {
  const inOrder = createTaskQueue();
  const inTurn = (task) => inOrder(() => withLock(task === load ? load : () => load().then(task)));

  // If this read fails, the next turn makes it again and reports it.
  window.addEventListener("storage", () => inTurn(load).catch(() => {}));
  return inTurn;
}

export const deviceStorage = { items: AsyncStorage, createQueue };
