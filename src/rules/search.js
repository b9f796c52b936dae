import { ROOMS } from "./repair";
import { fold } from "./text";
import { readCost } from "./typedCost";
import { insideWord, padded, typedWords, wholeWord, wordStart } from "./wordPatterns";

export const MAX_QUERY_LENGTH = 200;

// A long line of a note is shown from about this many characters before its match.
const LEAD_IN = 24;

function excerptOf(note, pattern) {
  const indexIn = (line) => padded(fold(line)).search(pattern);
  const line = (note.split("\n").find((one) => indexIn(one) >= 0) ?? note).trim();
  const before = indexIn(line) - LEAD_IN;
  if (before < LEAD_IN) return line;

  const rest = Array.from(line).slice(before).join("");
  return `…${rest.replace(/^\S{0,12} /, "")}`;
}

/** The strictest way in which `word` finds anything, so that "oil" does not count the boiler. */
function patternFor(word, entries) {
  const findsAnything = (pattern) => entries.some(({ text }) => pattern.test(text));
  return [wholeWord(word), wordStart(word)].find(findsAnything) ?? insideWord(word);
}

function matchAll(words, entries) {
  const terms = words.map(({ word, amount }) => ({ pattern: patternFor(word, entries), amount }));
  const isAmountOf = (entry, term) => entry.repair.finalCost === term.amount;
  return {
    has: (entry) => terms.every((term) => isAmountOf(entry, term) || term.pattern.test(entry.text)),
    onlyInNote: (entry) =>
      terms.find((term) => !isAmountOf(entry, term) && !term.pattern.test(entry.heading))?.pattern,
  };
}

const amountIn = (text) => readCost(text).amount ?? NaN;

function matcherFor(query, entries) {
  const words = query
    .split(/\s+/)
    .flatMap((typed) => typedWords(typed).map((word) => ({ word, amount: amountIn(typed) })));
  if (words.length === 0) {
    return { has: ({ repair }) => repair.title.includes(query), onlyInNote: () => null };
  }

  const apart = matchAll(words, entries);
  if (words.length === 1 || entries.some(apart.has)) return apart;
  // The spaces may be the difference: "dish washer", or "1 250,00 kr".
  const word = words.map((one) => one.word).join("");
  return matchAll([{ word, amount: amountIn(query) }], entries);
}

/** Searches titles, notes, rooms and final costs. */
export function createSearch(repairs, nameOfRoom) {
  const rooms = Object.fromEntries(ROOMS.map((room) => [room, padded(fold(nameOfRoom(room)))]));
  function entryOf(repair) {
    const heading = `${padded(fold(repair.title))}\n${rooms[repair.room]}`;
    return { repair, heading, text: `${heading}\n${padded(fold(repair.note))}` };
  }

  let entries;
  const allEntries = () => (entries ??= repairs.map(entryOf));

  /** Gives the `matches` and `noteLineOf`, the line that alone explains a match; or an `error`. */
  function find(query) {
    if (query.length > MAX_QUERY_LENGTH) {
      return { error: { problem: "searchTooLong", values: { max: MAX_QUERY_LENGTH } } };
    }
    const matcher = matcherFor(query.trim(), allEntries());
    return {
      matches: entries.filter(matcher.has).map(({ repair }) => repair),
      noteLineOf(repair) {
        const pattern = matcher.onlyInNote(entryOf(repair));
        return pattern ? excerptOf(repair.note, pattern) : null;
      },
    };
  }

  // The first search folds every text, so one is made before the first letter is typed.
  return { find, prepare: () => void (entries ?? find("a")) };
}
