import { randomUUID } from "node:crypto";
import { createStore } from "zustand";

import { repairState } from "../../src/store/repairState";

/** Launches the store alone on `storage`, and gives its `getState`. */
export async function openStore(storage) {
  const store = createStore(repairState(storage, randomUUID));
  await store.getState().open();
  return store.getState;
}
