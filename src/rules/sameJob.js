// "The same job" has the same room and, once folded, the same title.
import { inHistoryOrder } from "./history";
import { isDone, MAX_TITLE_LENGTH } from "./repair";
import { fold, lengthOf, squeeze } from "./text";
import { insideWord, padded, typedWords, wordStart } from "./wordPatterns";

const MOST_SUGGESTIONS = 2;
const FEWEST_LETTERS = 2;
// Thai, kana and Chinese characters are written with no spaces between words.
const UNSPACED = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/;

// Every keystroke in a title is held against every past one, and a repair never changes in place.
const foldedTitles = new WeakMap();

function foldedTitleOf(job) {
  if (!foldedTitles.has(job)) foldedTitles.set(job, padded(fold(job.title)));
  return foldedTitles.get(job);
}

const isSameJob = (job, other) =>
  job.room === other.room && squeeze(foldedTitleOf(job)) === squeeze(foldedTitleOf(other));

// A code point is at most two long. No saved title is longer, and a huge paste would be slow.
const couldBeSaved = (title) => title.trim().length <= 2 * MAX_TITLE_LENGTH;

/** Every time that a job, `{ title, room }`, was done, the latest first. */
export function timesDone(repairs, job) {
  if (!job.room || !couldBeSaved(job.title)) return [];
  return inHistoryOrder(repairs.filter((other) => isDone(other) && isSameJob(job, other)));
}

function titleTestFor(words) {
  const patterns = words.map((word) => (UNSPACED.test(word) ? insideWord : wordStart)(word));
  const asOneWord = wordStart(words.join(""));
  return (title) => asOneWord.test(title) || patterns.every((pattern) => pattern.test(title));
}

/** Gives a function from a half-typed title to the past jobs it may mean, each as last done. */
export function createSuggester(repairs) {
  let history;
  return (typed) => {
    const words = couldBeSaved(typed) ? typedWords(typed) : [];
    if (lengthOf(words.join("")) < FEWEST_LETTERS) return [];

    history ??= inHistoryOrder(repairs);
    const fits = titleTestFor(words);
    const jobs = [];
    for (const repair of history) {
      if (!fits(foldedTitleOf(repair)) || jobs.some((job) => isSameJob(job, repair))) continue;
      if (jobs.push(repair) === MOST_SUGGESTIONS) break;
    }
    return jobs;
  };
}
