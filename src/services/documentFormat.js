// The stored text, format version 1: see docs/data.md.
import { isDay, isMoment } from "../rules/dates";
import { isDone, MAX_COST, PRIORITIES, ROOMS, STATUSES } from "../rules/repair";
import { CURRENCY_SYMBOLS, WEEK_STARTS } from "../rules/settings";

const SCHEMA_VERSION = 1;
// iOS deletes a value's file before it saves a replacement of 1,024 characters or fewer.
const MIN_DOCUMENT_LENGTH = 1025;
// A whole repair in text that does not parse: strings and anything but braces, in braces.
const REPAIR_IN_TEXT = /\{"id":(?:"(?:[^"\\]|\\.)*"|[^"{}])*\}/g;

function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

const isText = (value) => typeof value === "string";
const isCost = (value) => typeof value === "number" && value >= 0 && value <= MAX_COST;

// Written out, not as a yup schema, because launch runs it on every repair.
const isRepair = (repair) =>
  isText(repair?.id) &&
  repair.id !== "" &&
  isText(repair.title) &&
  repair.title !== "" &&
  isText(repair.note) &&
  ROOMS.includes(repair.room) &&
  PRIORITIES.includes(repair.priority) &&
  STATUSES.includes(repair.status) &&
  (repair.estimatedCost === null || isCost(repair.estimatedCost)) &&
  (repair.dueDate === null || isDay(repair.dueDate)) &&
  isMoment(repair.createdAt) &&
  isMoment(repair.updatedAt) &&
  (repair.startedAt === null || isMoment(repair.startedAt)) &&
  (isDone(repair)
    ? isCost(repair.finalCost) && isMoment(repair.completedAt)
    : repair.finalCost === null && repair.completedAt === null);

function readableAmong(candidates) {
  const ids = new Set();
  return candidates.filter(
    (repair) => isRepair(repair) && !ids.has(repair.id) && ids.add(repair.id),
  );
}

function validSettingsOrNull(stored) {
  const { currencySymbol, weekStart } = stored ?? {};
  const isValid = CURRENCY_SYMBOLS.includes(currencySymbol) && WEEK_STARTS.includes(weekStart);
  return isValid ? { currencySymbol, weekStart } : null;
}

const withVersion = (settings) => ({ ...settings, schemaVersion: SCHEMA_VERSION });

export const encodeSettings = (settings) => JSON.stringify(withVersion(settings));
export const decodeSettings = (text) => validSettingsOrNull(parseOrNull(text));

export const encodeDocument = (repairs, settings) =>
  JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    repairs,
    settings: withVersion(settings),
  }).padEnd(MIN_DOCUMENT_LENGTH);

/** Gives the readable repairs, the settings or null, and `damage`: null, "damaged" or "newer". */
export function decodeDocument(text) {
  const stored = parseOrNull(text);
  const settings = validSettingsOrNull(stored?.settings);
  if (stored?.schemaVersion > SCHEMA_VERSION) return { repairs: [], settings, damage: "newer" };

  const hasList = Array.isArray(stored?.repairs);
  const found = hasList ? stored.repairs : (text.match(REPAIR_IN_TEXT) ?? []).map(parseOrNull);
  const repairs = readableAmong(found);
  const isWhole =
    hasList && stored.schemaVersion === SCHEMA_VERSION && repairs.length === found.length;
  return { repairs, settings, damage: isWhole ? null : "damaged" };
}
