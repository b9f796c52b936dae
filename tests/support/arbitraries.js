import * as fc from "fast-check";

import { PRIORITIES, ROOMS, STATUSES } from "../../src/rules/repair";
import { aRepair } from "./samples.mjs";

const date = fc.date({ min: new Date(2025, 0), max: new Date(2028, 0), noInvalidDate: true });

const anyMoment = date.map((when) => when.toISOString());
export const anyDay = anyMoment.map((moment) => moment.slice(0, 10));
export const anyCost = fc.nat(100_000_000).map((cents) => cents / 100);

export const anyDetails = fc.record(
  {
    title: fc.string({ unit: "binary", minLength: 1 }),
    room: fc.constantFrom(...ROOMS),
    priority: fc.constantFrom(...PRIORITIES),
    estimatedCost: fc.option(anyCost),
    dueDate: fc.option(anyDay),
    note: fc.string(),
  },
  { noNullPrototype: true },
);

const anyCompletion = fc.record({ finalCost: anyCost, completedAt: anyMoment });

export const anyRepairs = fc
  .array(fc.tuple(anyDetails, fc.constantFrom(...STATUSES), anyMoment, anyCompletion), {
    maxLength: 40,
    size: "max",
  })
  .map((drafts) =>
    drafts.map(([details, status, createdAt, completion], index) =>
      aRepair(`${index}`, { ...details, status, createdAt, ...(status === "done" && completion) }),
    ),
  );
