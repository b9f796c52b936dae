/** In code points, so that an emoji counts once. */
export const lengthOf = (text) => Array.from(text).length;

// Format characters, variation selectors, and the fillers and blanks that draw nothing.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]/gu;

export const isBlank = (text) => text.replace(INVISIBLE, "").trim() === "";

export const firstLineOf = (text) => text.trim().split("\n")[0];

const NOT_ASCII = /[^\t-~]/;
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points.
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u065f]/g;
// What Unicode does not split into a plain character and an accent.
const PLAIN_FORMS = {
  ...{ æ: "ae", œ: "oe", ß: "ss", þ: "th", ð: "d", đ: "d", ħ: "h", ı: "i", ł: "l", ø: "o" },
  ...{ ς: "σ", "’": "'", "‘": "'", ʼ: "'", "⁄": "/", "−": "-" },
};
const SPECIAL_FORMS = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

const withPlainLetters = (text) =>
  text
    .replace(/´/g, "'")
    // Or 1½ would become 11/2.
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .normalize("NFKD")
    .toLowerCase()
    .replace(INVISIBLE, "")
    .replace(ACCENTS, "")
    .replace(SPECIAL_FORMS, (letter) => PLAIN_FORMS[letter])
    .replace(/[^\t-~]/g, (character) => (/[\p{P}\s]/u.test(character) ? " " : character));

// ASCII's punctuation, apart from the marks inside a number such as 3/4 or 1.5.
const PUNCTUATION = /[!-#%-*:;?@[-\]_`{}-]|[./,](?!\d)|[./,](?<!\d.)/g;

/**
 * The one form in which search, suggestions and "the same job" compare text: its words with one
 * space between them, and no case, accents, punctuation or invisible characters.
 */
export const fold = (text) =>
  (NOT_ASCII.test(text) ? withPlainLetters(text) : text.toLowerCase())
    .replace(/['`](?=[st]\b)/g, "")
    .replace(PUNCTUATION, " ")
    .replace(/,/g, ".")
    .replace(/\s\s+|[\t-\r]/g, " ")
    .trim();

/** Folded text as one run, so that "re-seal" and "reseal" are equal. */
export const squeeze = (folded) => folded.replace(/[ ./]/g, "");
