import { withoutCaseOrAccents } from "./text";

/** Gives a function that finds the repairs whose title, note or room holds every typed word. */
export function createSearch(repairs, roomName) {
  // Folded at the first keystroke, and once.
  let texts;
  return (query) => {
    texts ??= repairs.map(({ title, note, room }) =>
      withoutCaseOrAccents(`${title} ${note} ${roomName[room]}`),
    );
    const words = withoutCaseOrAccents(query).trim().split(/\s+/);
    return repairs.filter((_, index) => words.every((word) => texts[index].includes(word)));
  };
}
