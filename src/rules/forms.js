// What the forms hold, what they must satisfy and what they become. An error is
// `{ problem, values }`, which the screens put into words.
import { object, string } from "yup";

import { completionMoment, isDay, toDay } from "./dates";
import { isDone, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, ROOMS } from "./repair";
import { isBlank, lengthOf } from "./text";
import { costToText, readCost } from "./typedCost";

// A year typed as "27" is the year 27 to a browser.
const EARLIEST_DAY = "1900-01-01";

/** A text field whose `check` gives an error, or nothing. Formik hands yup a blank as undefined. */
const field = (check) =>
  string()
    .nullable()
    .test((text = "", { createError }) => {
      const error = check(text);
      return error ? createError({ message: error }) : true;
    });

function checkLength(text, max) {
  const length = lengthOf(text);
  return length > max && { problem: "tooLong", values: { max, length } };
}

const checkDay = (day) => !(isDay(day) && day >= EARLIEST_DAY) && { problem: "notADay" };

const costField = field((text) => {
  const reading = readCost(text);
  return reading.problem && reading;
});

const detailsSchema = object({
  title: field((title) =>
    isBlank(title) ? { problem: "noTitle" } : checkLength(title.trim(), MAX_TITLE_LENGTH),
  ),
  room: field((room) => !ROOMS.includes(room) && { problem: "noRoom" }),
  estimate: costField,
  due: field((day) => day !== "" && checkDay(day)),
  note: field((note) => checkLength(note.trim(), MAX_NOTE_LENGTH)),
});

/** The day that the form opened with always passes, even if the clock has since been set back. */
export const completionSchema = (today, openedWith = null) =>
  object({
    finalCost: costField,
    completedOn: field(
      (day) => day !== openedWith && (checkDay(day) || (day > today && { problem: "futureDay" })),
    ),
  });

/** Until a day is picked it is null, which means today, also after midnight has passed. */
export const completionValues = (repair) => ({
  finalCost: costToText(repair.finalCost ?? repair.estimatedCost),
  completedOn: isDone(repair) ? toDay(repair.completedAt) : null,
});

export const toCompletion = ({ finalCost, completedOn }, repair, now) => ({
  finalCost: readCost(finalCost).amount,
  completedAt: completionMoment(completedOn ?? toDay(now), now, repair.completedAt),
});

export const repairSchema = (repair, today) =>
  repair && isDone(repair)
    ? detailsSchema.concat(completionSchema(today, toDay(repair.completedAt)))
    : detailsSchema;

export const newRepairValues = (room = "") => ({
  title: "",
  room,
  priority: "medium",
  estimate: "",
  due: "",
  note: "",
});

export const repairValues = (repair) => ({
  title: repair.title,
  ...(isDone(repair) && completionValues(repair)),
  room: repair.room,
  priority: repair.priority,
  estimate: costToText(repair.estimatedCost),
  due: repair.dueDate ?? "",
  note: repair.note,
});

export const toDetails = ({ title, room, priority, estimate, due, note }) => ({
  title: title.trim(),
  room,
  priority,
  estimatedCost: readCost(estimate).amount,
  dueDate: due || null,
  note: note.trim(),
});

export const toEdit = (values, repair, now) => ({
  details: toDetails(values),
  completion: isDone(repair) ? toCompletion(values, repair, now) : null,
});
