// A first touch often changes what is under the finger, and a second would land on that unseen.
const WITHIN_MS = 600;
const WITHIN_POINTS = 32;

let last = null;

/** Notes a touch on `control`, and says whether it is a second touch that belongs to another. */
export function noteTouch(control, event) {
  const { pageX: x, pageY: y, detail: clickCount } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses from no place.
  if (!x && !y) return { isStray: false };

  const time = event.timeStamp;
  const isEcho = ({ time: then, ...place }) =>
    clickCount > 1 ||
    (time - then <= WITHIN_MS && Math.hypot(x - place.x, y - place.y) <= WITHIN_POINTS);
  const isStray = last !== null && last.control !== control && isEcho(last);

  // A stray touch stays with the first control, so that a third is ignored too.
  last = { control: isStray ? last.control : control, x, y, time };
  return { isStray };
}

/** `onPress`, unless the touch is a stray one. Controls with one name count as one, as Back does. */
export const unlessStray = (control, onPress) => (event) => {
  if (!noteTouch(control, event).isStray) onPress();
};
