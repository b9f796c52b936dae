// A first touch often changes what is under the finger, and a second would land on that unseen.
const WITHIN_MS = 600;
const WITHIN_POINTS = 32;

let last = null;

/** Notes a touch on `control`, and gives whether it is a stray second touch on another. */
export function noteTouch(control, event) {
  const { pageX: x, pageY: y, detail: clickCount, pointerType } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses from no place.
  if (!x && !y) return { isStray: false };

  const time = event.timeStamp;
  const isRepeatClick = clickCount > 1 && pointerType === "mouse";
  const isClose =
    last && time - last.time <= WITHIN_MS && Math.hypot(x - last.x, y - last.y) <= WITHIN_POINTS;
  const isStray = last !== null && last.control !== control && (isRepeatClick || isClose);

  // A stray touch stays with the first control, so that a third is ignored too.
  last = { control: isStray ? last.control : control, x, y, time };
  return { isStray };
}

/** `onPress`, unless the touch is stray. Controls with one name count as one, as Back does. */
export const unlessStray = (control, onPress) => (event) => {
  if (!noteTouch(control, event).isStray) onPress();
};
