import { randomUUID } from "node:crypto";
import { createStore } from "zustand";

import { createTaskQueue } from "../../src/services/taskQueue";
import { repairState } from "../../src/store/repairState";

/** Launches the store alone on `storage`, and gives its `getState`. */
export async function openStore(storage) {
  const store = createStore(
    repairState({ items: storage, createQueue: createTaskQueue }, randomUUID),
  );
  await store.getState().open();
  return store.getState;
}
