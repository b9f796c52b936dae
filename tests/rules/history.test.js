import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { inHistoryOrder, monthSections, summarizeHistory } from "../../src/rules/history";
import { toCents } from "../../src/rules/money";
import { createSearch } from "../../src/rules/search";
import { anyRepairs } from "../support/arbitraries";
import { aDoneRepair, aRepair } from "../support/samples.mjs";

const summaryOf = (...repairs) => summarizeHistory(inHistoryOrder(repairs));
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

test.each([
  [[0.1, 0.2], { total: 0.3, average: 0.15 }],
  [[30, 0], { total: 30, average: 15 }],
  [[0.01, 0], { total: 0.01, average: 0.01 }],
  [[], { total: 0, average: null, room: null }],
])("done for %j, with one open at 900, gives %j", (costs, summary) => {
  const done = costs.map((cost, n) => aDoneRepair(`${n}`, cost));
  expect(summaryOf(...done, aRepair("open", { estimatedCost: 900 }))).toMatchObject(summary);
});

test("the most active room is the latest of those that tie, not the latest of all", () => {
  const rooms = ["living", "balcony", "balcony", "living", "kitchen"];
  const done = rooms.map((room, n) => aDoneRepair(`${n}`, 1, `2027-01-1${n}`, { room }));
  expect(summaryOf(...done).room).toBe("living");
  expect(summaryOf(...done.reverse()).room).toBe("living");
});

test("month subtotals add up to the total, to the cent", () => {
  fc.assert(
    fc.property(anyRepairs, (repairs) => {
      const cents = sum(repairs.map(({ finalCost }) => toCents(finalCost ?? 0)));
      const months = monthSections(inHistoryOrder(repairs));
      expect(sum(months.map(({ spent }) => toCents(spent)))).toBe(cents);
      expect(summaryOf(...repairs).total).toBe(cents / 100);
    }),
  );
});

test.each([
  ["Chaudière", "CHAUDIERE"],
  ["Chaudiere", "chaudie\u0300re"],
  ["Łazienka", "lazienka"],
  ["Straße", "STRASSE"],
  ["Kid’s lamp", "lamp kid's"],
  ["Ёлка", "елка"],
])("%s is found by %s", (title, query) => {
  const repairs = [aRepair("wanted", { title }), aRepair("other")];
  expect(createSearch(repairs, { kitchen: "Kitchen" })(query)).toEqual([repairs[0]]);
});
