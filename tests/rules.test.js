import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { inHistoryOrder, monthSections, spentOn, summarizeHistory } from "../src/rules/history";
import { formatMoney, toCents } from "../src/rules/money";
import { scoreChange, scoreOf } from "../src/rules/score";
import { costToText, readCost } from "../src/rules/typedCost";
import { aDoneRepair, aRepair } from "./support/samples.mjs";

fc.configureGlobal({ seed: 1 });
const cents = fc.nat(100_000_000);

test.each([
  [40, ["40", " 40 ", "$40", "40 €", "40.", "٤٠", "４０"]],
  [48.75, ["48,75", "48.75"]],
  [0.5, [".5", "0,5"]],
  [2480.6, ["2,480.60", "2.480,60", "2 480,60", "2'480.60"]],
  [125000, ["1,25,000"]],
  [1250, ["1,250"]],
  [null, [""]],
  ["costAmbiguous", ["1.250"]],
  ["costTooLarge", ["1000000.01"]],
  ["costNegative", ["-5"]],
  ["costDecimals", ["0.125"]],
  ["costSeparators", ["1.2.3", "1 2"]],
  ["costRange", ["40-60"]],
  ["costNotANumber", ["1e3", "0x10", "abc", "4²", "50¢"]],
])("in en-US, %s comes from %j", (expected, texts) => {
  const readings = texts.map((text) => readCost(text, "en-US"));
  expect(readings.map(({ problem, amount }) => problem ?? amount)).toEqual(
    texts.map(() => expected),
  );
});

test.each(["en-US", "de-DE", "fr-FR", "en-IN", "ar-EG"])("amounts read back in %s", (locale) => {
  fc.assert(
    fc.property(cents, (whole) => {
      const amount = whole / 100;
      expect(readCost(formatMoney(amount, "R$", locale), locale)).toEqual({ amount });
      expect(readCost(costToText(amount, locale), locale)).toEqual({ amount });
    }),
  );
});

test("sums are exact, and an open estimate is not spending", () => {
  const open = aRepair("c", { estimatedCost: 900 });
  const history = inHistoryOrder([aDoneRepair("a", 0.1), aDoneRepair("b", 0.2), open]);
  expect(summarizeHistory(history)).toMatchObject({ total: 0.3, average: 0.15 });
});

test("a rise too small for the gauge is shown in decimals", () => {
  const counts = { done: 60, in_progress: 1, open: 39 };
  expect(scoreOf(counts)).toBe(61);
  expect(scoreChange(counts, "in_progress", "done")).toEqual({ from: "60.5", to: "61.0" });
});

test("Mark done always raises the score, and Reopen lowers it", () => {
  const count = fc.integer({ min: 1, max: 2000 });
  fc.assert(
    fc.property(fc.record({ open: count, in_progress: count, done: count }), (counts) => {
      const direction = (...move) => {
        const { from, to } = scoreChange(counts, ...move);
        return Math.sign(to - from);
      };
      expect(direction("open", "done")).toBe(1);
      expect(direction("in_progress", "done")).toBe(1);
      expect(direction("done", "open")).toBe(-1);
    }),
  );
});

test("month subtotals add up to the total, to the cent", () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(cents, fc.integer({ min: 1, max: 9 }))), (jobs) => {
      const done = jobs.map(([cost, month], n) =>
        aDoneRepair(`${n}`, cost / 100, `2026-0${month}-01`),
      );
      const months = monthSections(inHistoryOrder(done));
      expect(months.reduce((sum, { data }) => sum + toCents(spentOn(data)), 0)).toBe(
        jobs.reduce((sum, [cost]) => sum + cost, 0),
      );
    }),
  );
});
