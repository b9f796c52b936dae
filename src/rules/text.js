/** In code points, so that an emoji counts once. */
export const lengthOf = (text) => Array.from(text).length;

export const isBlank = (text) => !/[^\s\p{Cf}]/u.test(text);

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points.
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u065f]/g;
// Letters that Unicode does not split into a base and an accent, and the keyboard's curly quotes.
const PLAIN_FORMS = { ł: "l", ø: "o", đ: "d", ß: "ss", ı: "i", ς: "σ", "’": "'", "‘": "'" };
const SPECIAL_FORMS = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

export const withoutCaseOrAccents = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(SPECIAL_FORMS, (letter) => PLAIN_FORMS[letter]);

export const withoutCaseOrSpacing = (text) =>
  text.normalize("NFKC").toLowerCase().replace(/\s/g, "");
