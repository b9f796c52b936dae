import { expect, test } from "@jest/globals";

import { MAX_DOCUMENT_BYTES } from "../../src/services/repairStorage";
import { createMemoryStorage } from "../support/memoryStorage";
import { openStore } from "../support/openStore";
import { aRepair, documentOf, KEYS, many } from "../support/samples.mjs";

const LIMIT = 1_700_000;
const LONG = { note: "漢".repeat(1000) };
const COMPLETION = { finalCost: 999_999.99, completedAt: "2027-03-09T10:00:00.000Z" };
const titles = (state) => state().repairs.map(({ title }) => title);
const bytesIn = (storage) => new Blob([storage.items.get(KEYS.document)]).size;

test("a write that rejects while another waits leaves memory and storage agreed", async () => {
  const storage = createMemoryStorage();
  const state = await openStore(storage);
  const refusals = [true, false];
  Object.assign(storage, { delayMs: 5, refuses: () => refusals.shift() });

  const outcomes = await Promise.all(["lost", "kept"].map((title) => state().add(aRepair(title))));
  expect(outcomes.map(({ problem }) => problem)).toEqual(["saveFailed", undefined]);
  expect(titles(state)).toEqual(["kept"]);
  expect(titles(await openStore(storage))).toEqual(["kept"]);
});

test("the document never shrinks to the length at which iOS deletes before it saves", async () => {
  const storage = createMemoryStorage({ [KEYS.document]: documentOf([aRepair("a", LONG)]) });
  await (await openStore(storage))().remove("a");
  expect(storage.items.get(KEYS.document).length).toBeGreaterThan(1024);
  expect((await openStore(storage))()).toMatchObject({ fault: null, repairs: [] });
});

test("the limit refuses growth alone", async () => {
  const repairs = many(515, (n) => aRepair(`${n}`, LONG));
  const storage = createMemoryStorage({ [KEYS.document]: documentOf(repairs) });
  const state = await openStore(storage);
  const outcomes = await Promise.all(many(10, () => state().add(aRepair("more", LONG))));
  expect(outcomes.at(-1)).toEqual({ problem: "storageFull" });
  expect(LIMIT - bytesIn(storage)).toBeGreaterThanOrEqual(0);
  expect(LIMIT - bytesIn(storage)).toBeLessThan(3500);

  for (const { id } of repairs.slice(0, 150)) await state().markDone(id, COMPLETION);
  expect(bytesIn(storage)).toBeGreaterThan(LIMIT);
  const retitle = (title) => state().edit("500", { details: { title } });
  expect(await retitle("Longer")).toEqual({ problem: "storageFull" });
  expect(await retitle("S")).toHaveProperty("after.title", "S");
  expect((await openStore(storage))().repairs).toEqual(state().repairs);
});

test("a full document stays readable on Android after every possible status move", () => {
  const smallest = aRepair("0".repeat(36), { title: "a", priority: "low", room: "living" });
  const largest = { ...smallest, ...COMPLETION, status: "done", startedAt: smallest.createdAt };
  const growth = JSON.stringify(largest).length / JSON.stringify(smallest).length;
  expect(MAX_DOCUMENT_BYTES * growth).toBeLessThan(2 * 1024 * 1024 - 100_000);
});

test("Delete all data removes all three keys", async () => {
  const storage = createMemoryStorage({ [KEYS.document]: "{oops" });
  const state = await openStore(storage);
  await state().recover({ keepReadable: false });
  await state().changeSettings({ weekStart: "sunday" });
  expect(storage.items.size).toBe(3);
  await state().deleteAllData();
  expect(storage.items.size).toBe(0);
});
