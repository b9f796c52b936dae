import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { createSearch } from "../../src/rules/search";
import { isBlank } from "../../src/rules/text";
import { aDoneRepair } from "../support/samples.mjs";

const job = (title, fields) =>
  aDoneRepair(title, 999, "2027-03-02", { room: "bathroom", ...fields });
const search = (repairs, query) => createSearch(repairs, (room) => room.toUpperCase()).find(query);
const titlesFound = (titles, query) =>
  search(
    titles.map((title) => job(title)),
    query,
  ).matches.map(({ title }) => title);

test.each([
  ['Swap 3/4" valve', "3/4”"],
  ["Seal ½ inch pipe", "1/2"],
  ["Seal 1½ inch pipe", "1 1/2"],
  ["Cut 1,5 m pipe", "1.5"],
  ["Œil de porte", "oeil"],
  ["Re-grout shower", "regrout"],
  ["Re-grout shower", "grout"],
  ["Recaulk tub", "re-caulk"],
  ["Service A/C", "AC"],
  ["Kid’s lamp", "kids"],
  ["Kid´s lamp", "lamp kid's"],
  ["Fix tap", "tap."],
  ["Fix tap", "tap -"],
  ["Dish\u200bwasher hose", "dishwasher"],
  ["Dish\u00adwasher hose", "dishwasher"],
  ["Dish washer hose", "dishwasher"],
  ["Boiler", "boi"],
  ["Wasserhahn", "hahn"],
  ["厨房水龙头", "水龙头"],
  ["Chaudière", "CHAUDIERE"],
  ["Chaudiere", "chaudie\u0300re"],
  ["Łazienka", "lazienka"],
  ["Straße", "STRASSE"],
  ["Ёлка", "елка"],
  ["ΤΟΙΧΟΣ", "τοίχοσ"],
  ["Æ þak ðyr đak ħajt øl", "ae thak dyr dak hajt ol"],
  ["Valve 3/4", "34"],
  ["Ｔａｐ", "tap"],
  ["A+ lamp | $5 ^", "a+ | ^"],
  ["???", " ??? "],
])("%s is found by %s", (title, query) => {
  expect(titlesFound([title, "Other"], query)).toEqual([title]);
});

test.each([
  ["oil", ["Oil hinges"], ["Toilet seat", "Boiler", "Oilcloth"]],
  ["tap", ["Fix tap", "New taps"], ["Tape window", "Old tapes"]],
  ["taps", ["Fix tap", "New taps"], ["Tape window"]],
  ["shelf", ["Shelf", "Shelves"], ["Shelfboard"]],
  ["battery", ["Battery", "New batteries"], ["Batteryless bell"]],
  ["bath", ["Reseal bath"], ["Mirror"]],
  ["bathroom", ["Reseal bath", "Mirror"], []],
  ["boi", ["Boiler"], ["Turboinverter"]],
  ["grout", ["Re-grout", "Grout", "Re–grout hall"], ["Grouting"]],
  ["kid", ["Kid's lamp"], ["Kidney bowl"]],
  ["kids", ["Kid´s lamp", "Kid‘s bed", "Kidʼs desk"], ["Kidskin"]],
  ["s", ["Size S"], ["Kid's lamp", "Kid´s bed"]],
  ["regrout", ["Re-grout", "Regrout"], ["Regrouting"]],
  ["1.5", ["1,5 m pipe"], ["15 m pipe"]],
  ["evier", ["L’évier", "Évier"], ["Levier"]],
  ["1/2", ["½ inch pipe"], ["12 screws"]],
  ["12", ["12 screws"], ["½ inch pipe"]],
  ["new oil", ["New oil"], ["New boiler", "Oil hinges"]],
  ["dish washer", ["Dishwasher hose"], ["Washer hose"]],
  [".*", [], ["Anything"]],
])("%s finds %j, and not %j", (query, wanted, others) => {
  expect(titlesFound([...wanted, ...others], query)).toEqual(wanted);
});

test("a word does not run from the title into the room or the note", () => {
  const repairs = [job("Tap", { note: "set" })];
  expect(["tapbathroom", "bathroomset"].flatMap((query) => search(repairs, query).matches)).toEqual(
    [],
  );
});

test.each(["137.25", "137,25", "$137.25", "CHF 137.25", "137,25 kr", "١٣٧٫٢٥", "fan 137.25"])(
  "%s finds the job that cost that",
  (query) => {
    const repairs = [job("Fan", { finalCost: 137.25 }), job("Fan", { finalCost: 137 })];
    expect(search(repairs, query).matches).toEqual([repairs[0]]);
  },
);

test("a number finds both a cost and a word", () => {
  const repairs = [job("Fan", { finalCost: 35 }), job("35 mm valve"), job("350 mm pipe")];
  expect(search(repairs, "35").matches).toEqual(repairs.slice(0, 2));
});

test("a match that only the note explains shows that line, near the word", () => {
  const note = `Cold side.\n Part 4471 \n${"some words ".repeat(30)}then the gasket went`;
  const repair = job("Cold tap", { note, finalCost: 4471 });
  const lineFor = (query) => search([repair], query).noteLineOf(repair);
  expect(lineFor("tap part")).toBe("Part 4471");
  expect(lineFor("side")).toBe("Cold side.");
  expect(lineFor("gasket")).toBe("…some words then the gasket went");
  expect(["cold", "bathroom", "4471"].map(lineFor)).toEqual([null, null, null]);
});

test("a query past the limit is refused unread", () => {
  const repairs = [job("Tap")];
  expect(search(repairs, "tap ".repeat(50)).matches).toEqual(repairs);
  expect(search(repairs, "tap ".repeat(1_250_000))).toEqual({
    error: { problem: "searchTooLong", values: { max: 200 } },
  });
});

test("any title is found by itself, and by each of its own words", () => {
  const awkward = fc.constantFrom(..."aesty12 -/.,'’\"½ßΣİé\u0301\u200b水🚰$+|\\(");
  const anyTitle = fc
    .oneof(
      ...["grapheme", "binary", "grapheme-ascii", awkward].map((unit) =>
        fc.string({ unit, maxLength: 20 }),
      ),
    )
    .filter((title) => !isBlank(title));
  fc.assert(
    fc.property(fc.array(anyTitle, { minLength: 1, maxLength: 5 }), (titles) => {
      const [title] = titles;
      for (const query of [title, ...title.split(/\s+/).filter((word) => !isBlank(word))]) {
        expect(titlesFound(titles, query)).toContain(title);
      }
    }),
    { numRuns: 2000 },
  );
});
