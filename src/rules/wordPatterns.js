// Patterns that find a typed word in folded text, in which a word may run across spaces: "regrout"
// finds "re grout". They look for a space on either side of a word.
import pluralize from "pluralize";

import { fold, squeeze } from "./text";

export const padded = (folded) => ` ${folded} `;

export const typedWords = (text) =>
  text
    .split(/\s+/)
    .map((word) => fold(word).replace(/ /g, ""))
    .filter(Boolean);

const spelled = (word, between) =>
  Array.from(word, (letter) => letter.replace(/[$+.^|]/, "\\$&")).join(between);

export function wholeWord(word) {
  const forms = new Set([word, pluralize.plural(word), pluralize.singular(word) || word]);
  return new RegExp(` (?:${[...forms].map((form) => spelled(form, " ?")).join("|")}) `);
}

export const wordStart = (word) => new RegExp(` ${spelled(word, " ?")}`);

export const insideWord = (word) => new RegExp(spelled(squeeze(word), "[./]?"));
