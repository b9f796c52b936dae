import { color, line } from "../../styles/theme";

const RADIUS = 45;
const LENGTH = 2 * Math.PI * RADIUS;

export const VIEW_BOX = "-50 -50 100 100";
export const TRACK = { r: RADIUS, fill: "none", strokeWidth: line.ring, stroke: color.surface };
export const ARC = {
  ...TRACK,
  testID: "ring",
  stroke: color.amber,
  strokeLinecap: "round",
  strokeDasharray: [LENGTH, LENGTH],
  transform: "rotate(-90)",
};

/** The arc's props for a fill from 0 to 1. At 0 its round cap would still draw a dot. */
export function arcAt(fill) {
  "worklet";
  return { strokeDashoffset: LENGTH * (1 - fill), strokeOpacity: fill > 0 ? 1 : 0 };
}
