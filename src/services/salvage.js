// Finds what is whole in JSON that does not parse, in time that grows in line with its length.

// A quote inside a string is escaped, so this is never part of what someone typed.
const OBJECT_START = /\{\s*"\w+"\s*:/g;
const KEY = /"(\w+)"\s*:/g;

/** The length of the object that `text` starts with, or 0 where it does not close. */
function objectLength(text) {
  let isInString = false;
  for (const { 0: mark, index } of text.matchAll(/\\.|["}]/g)) {
    if (mark === '"') isInString = !isInString;
    if (mark === "}" && !isInString) return index + 1;
  }
  return 0;
}

/**
 * The objects with no other inside them, as `{ start, end }`. Each is read from its own start, so
 * a quote that is lost in one cannot hide the next.
 */
export function flatObjectsIn(text) {
  const starts = Array.from(text.matchAll(OBJECT_START), ({ index }) => index);
  return starts.map((start, next) => ({
    start,
    end: start + objectLength(text.slice(start, starts[next + 1])),
  }));
}

/** The fewest objects that `text` holds remains of: the most times that one of `keys` occurs. */
export function remainsIn(text, keys) {
  const counts = new Map(keys.map((key) => [key, 0]));
  for (const [, key] of text.matchAll(KEY)) {
    if (counts.has(key)) counts.set(key, counts.get(key) + 1);
  }
  return Math.max(...counts.values());
}
