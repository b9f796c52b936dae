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
  return before < LEAD_IN
    ? line
    : `…${Array.from(line)
        .slice(before)
        .join("")
        .replace(/^\S{0,12} /, "")}`;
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

/**
 * Gives a function that searches titles, notes, rooms and final costs. Its result has the
 * `matches`, and `noteLineOf`, which gives a match's line where only its note explains it; or an `error`.
 */
export function createSearch(repairs, nameOfRoom) {
  let entries;
  function index(repair) {
    const heading = `${padded(fold(repair.title))}\n${padded(nameOfRoom(repair.room).toLowerCase())}`;
    return { repair, heading, text: `${heading}\n${padded(fold(repair.note))}` };
  }

  return (query) => {
    if (query.length > MAX_QUERY_LENGTH) {
      return { error: { problem: "searchTooLong", values: { max: MAX_QUERY_LENGTH } } };
    }
    entries ??= repairs.map(index);
    const matcher = matcherFor(query.trim(), entries);
    return {
      matches: entries.filter(matcher.has).map(({ repair }) => repair),
      noteLineOf(repair) {
        const pattern = repair.note !== "" && matcher.onlyInNote(index(repair));
        return pattern && pattern.test(padded(fold(repair.note)))
          ? excerptOf(repair.note, pattern)
          : null;
      },
    };
  };
}
