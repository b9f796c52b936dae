import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { randomUUID } from "node:crypto";
import { createStore } from "zustand";

import { repairState } from "../src/store/repairState";
import { createMemoryStorage } from "./support/memoryStorage";
import { aRepair, documentOf, KEYS, many, NOW } from "./support/samples.mjs";

async function launch(storage) {
  const store = createStore(repairState(storage, randomUUID));
  await store.getState().open();
  return store.getState;
}

test.each([
  ["damaged", documentOf([aRepair("a")]).slice(0, 60)],
  ["damaged", "null"],
  ["damaged", "[]"],
  ["damaged", documentOf([aRepair("a", { dueDate: "2027-02-30" })])],
  ["damaged", documentOf([aRepair("a"), aRepair("a")])],
  ["newer", '{"schemaVersion":2}'],
])("a %s document is backed up and left alone (%#)", async (kind, text) => {
  const storage = createMemoryStorage({ [KEYS.document]: text });
  const state = await launch(storage);
  await state().add(aRepair("new"));
  expect(state().fault.kind).toBe(kind);
  expect(Object.fromEntries(storage.items)).toEqual({ [KEYS.document]: text, [KEYS.backup]: text });
});

test("a full document refuses more, and Mark done still works", async () => {
  const repairs = many(530, (n) => aRepair(`${n}`, { note: "漢".repeat(1000) }));
  const state = await launch(createMemoryStorage({ [KEYS.document]: documentOf(repairs) }));
  expect(await state().add(aRepair("new"))).toEqual({ problem: "storageFull" });
  const completion = { finalCost: null, completedAt: new Date(NOW).toISOString() };
  expect((await state().finish("0", completion)).after).toMatchObject({ finalCost: 0 });
});

test("of 10,000 random actions, the confirmed survive and the failed never appear", async () => {
  const NEXT = {
    start: { open: "in_progress" },
    finish: { open: "done", in_progress: "done" },
    reopen: { done: "open" },
  };
  const kinds = fc.constantFrom("add", "start", "finish", "reopen", "remove", "relaunch");
  const steps = fc.sample(fc.tuple(kinds, fc.nat(), fc.nat(4)), { seed: 1, numRuns: 10_000 });
  const completion = { finalCost: 5, completedAt: new Date(NOW).toISOString() };
  const storage = createMemoryStorage();
  const model = new Map();
  let state = await launch(storage);

  for (const [kind, choice, luck] of steps) {
    const id = [...model.keys()][choice % model.size];
    storage.rejects = luck === 0;
    if (kind === "relaunch") state = await launch(storage);
    else {
      const { after } = await state()[kind](kind === "add" ? aRepair("new") : id, completion);
      const status = NEXT[kind]?.[model.get(id)];
      if (!storage.rejects && kind === "add") model.set(after.id, "open");
      if (!storage.rejects && kind === "remove") model.delete(id);
      if (!storage.rejects && status) model.set(id, status);
    }
    expect(
      state()
        .repairs.map((repair) => [repair.id, repair.status])
        .join(),
    ).toBe([...model].join());
  }
});

test("slow writes queue up, and show only once saved", async () => {
  const storage = createMemoryStorage();
  const state = await launch(storage);
  storage.delayMs = 20;
  const [first, second] = ["a", "b"].map((title) => state().add(aRepair(title)));
  await first;
  expect(state().repairs.map(({ title }) => title)).toEqual(["a"]);
  await second;
  const relaunched = await launch(storage);
  expect(relaunched().repairs.map(({ title }) => title)).toEqual(["a", "b"]);
});
