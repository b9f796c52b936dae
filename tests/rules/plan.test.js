import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { daysOfWeek } from "../../src/rules/dates";
import { inPlanOrder, timelineSections } from "../../src/rules/plan";
import { summarizeRoom } from "../../src/rules/rooms";
import { aDoneRepair, aRepair, aStartedRepair } from "../support/samples.mjs";

const TODAY = "2027-03-09";

test("each rule of the plan decides only where those before it tie", () => {
  const plan = [
    aRepair("overdue", { priority: "low", dueDate: "2027-03-08" }),
    aRepair("high", { priority: "high" }),
    aStartedRepair("started"),
    aRepair("sooner", { dueDate: TODAY }),
    aRepair("later", { dueDate: "2027-04-01" }),
    aRepair("older", { createdAt: "2026-01-05T10:00:00+02:00" }),
    aRepair("a"),
    aRepair("b"),
  ];
  const entered = [...plan, aDoneRepair("done", 1)];
  fc.assert(
    fc.property(fc.shuffledSubarray(entered, { minLength: entered.length }), (repairs) => {
      expect(inPlanOrder(repairs, TODAY)).toEqual(plan);
    }),
  );
});

test.each([
  ["monday", "later"],
  ["sunday", "week"],
])("on a Sunday, with a %s start, tomorrow is under %s", (weekStart, key) => {
  const plan = [aRepair("a", { dueDate: "2027-03-15" })];
  const week = daysOfWeek("2027-03-14", weekStart);
  expect(timelineSections(plan, "2027-03-14", week)).toEqual([{ key, data: plan }]);
});

test.each([
  ["clear", null, []],
  ["clear", 100, [aDoneRepair("a", 1, TODAY, { priority: "high" })]],
  ["attention", 0, [aRepair("a", { priority: "high" })]],
  ["attention", 0, [aRepair("a", { dueDate: "2027-03-08" })]],
  ["in_progress", 50, [aRepair("a", { dueDate: TODAY }), aDoneRepair("b", 1)]],
])("a room is %s, with completion %s (%#)", (state, completion, repairs) => {
  expect(summarizeRoom(repairs, TODAY)).toMatchObject({ state, completion });
});
