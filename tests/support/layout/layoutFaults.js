import { layOut, withDescendants } from "./layOut";

const SLACK = 0.5;
const NAME_LENGTH = 30;
const AXES = [
  { start: "x", size: "width", edges: ["left", "right"] },
  { start: "y", size: "height", edges: ["top", "bottom"] },
];

const differs = (a, b, keys) => keys.some((key) => Math.abs(a[key] - b[key]) > SLACK);
const sizeOf = ({ width, height }) => `${Math.round(width)}×${Math.round(height)}`;
const placeOf = ({ x, y }) => `${Math.round(x)},${Math.round(y)}`;

function labelOf({ props, text = "" }) {
  if (props.testID) return `#${props.testID}`;
  // An icon is text too, but prints as nothing.
  return /\w/.test(text) ? `"${text.slice(0, NAME_LENGTH)}"` : null;
}

const landmarkOf = (box) => (box.parent ? (labelOf(box) ?? landmarkOf(box.parent)) : box.type);

/** By its testID or text; failing that, by the first that it holds; failing that, by where it is. */
function nameOf(box) {
  if (labelOf(box)) return labelOf(box);
  const inside = withDescendants(box).map(labelOf).find(Boolean);
  return inside ? `${box.type} around ${inside}` : `${box.type} in ${landmarkOf(box)}`;
}

function differences(onPhone, inBrowser) {
  const compare = (keys, describe) =>
    onPhone.flatMap((box, index) => {
      const twin = inBrowser[index];
      if (!differs(box, twin, keys)) return [];
      return `${nameOf(box)} is ${describe(box)} on a phone and ${describe(twin)} in a browser`;
    });
  const resized = compare(["width", "height"], sizeOf);
  // One wrong size moves everything after it, which would bury the cause.
  return resized.length > 0 ? resized : compare(["x", "y"], (box) => `at ${placeOf(box)}`);
}

function overflows(box) {
  const { parent } = box;
  if (!parent || box.style.display === "none") return [];
  return AXES.filter(({ start }) => start !== parent.scrollAxis).flatMap(
    ({ start, size, edges }) => {
      const before = parent[start] - box[start];
      const after = box[start] + box[size] - parent[start] - parent[size];
      return [before, after].flatMap((distance, side) => {
        // A negative margin asks for that much overhang.
        const excess = distance + Math.min(box.margin[start][side], 0);
        if (excess <= SLACK) return [];
        return `${nameOf(box)} overflows the ${edges[side]} of ${nameOf(parent)} by ${Math.round(excess)}`;
      });
    },
  );
}

// Only a Text is cut: an input scrolls its own text.
function cutText(box) {
  const isCut = box.type === "Text" && AXES.some(({ size }) => box.needs[size] > box[size] + SLACK);
  return isCut ? `${nameOf(box)} needs ${sizeOf(box.needs)} and has ${sizeOf(box)}` : [];
}

/** A sentence for each box now rendered that differs from a browser's, or overflows on a phone. */
export async function findLayoutFaults() {
  const { boxes } = await layOut("phone");
  const browser = await layOut("browser");
  return [
    ...differences(boxes, browser.boxes),
    ...boxes.flatMap(overflows),
    ...boxes.flatMap(cutText),
  ];
}
