import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { windowsOf } from "./hostViews";
import { textOf, wrap } from "./textLines";
import { enums, loadYoga } from "./yoga";
import { applyStyle } from "./yogaStyle";

const { Edge, Errata, MeasureMode } = enums;
const ERRATA = { phone: Errata.All, browser: Errata.None };

let loadingYoga;

// React Native never reports more than the room on offer, so text that needs more is cut.
const measureText = (view) => (width, widthMode, height, heightMode) => {
  const maxWidth = widthMode === MeasureMode.Undefined ? Infinity : width;
  const maxHeight = heightMode === MeasureMode.Undefined ? Infinity : height;
  const needed = wrap(view.glyphs, maxWidth, view.maxLines);
  return { width: Math.min(needed.width, maxWidth), height: Math.min(needed.height, maxHeight) };
};

function toNode(view, createNode) {
  const node = createNode();
  applyStyle(node, view.style);
  if (view.glyphs) node.setMeasureFunc(measureText(view));
  view.children.forEach((child, index) => node.insertChild(toNode(child, createNode), index));
  return node;
}

function laidOutText({ glyphs, maxLines }, node) {
  const inset = (...edges) =>
    edges.reduce(
      (sum, edge) => sum + node.getComputedPadding(edge) + node.getComputedBorder(edge),
      0,
    );
  const innerWidth = node.getComputedWidth() - inset(Edge.Left, Edge.Right);
  const { lines, width, height } = wrap(glyphs, innerWidth, maxLines);
  const needs = {
    width: width + inset(Edge.Left, Edge.Right),
    height: height + inset(Edge.Top, Edge.Bottom),
  };
  return { text: textOf(glyphs), lines, needs };
}

function toBox(view, node, parent) {
  const { type, props, style, scrollAxis } = view;
  const { left, top, width, height } = node.getComputedLayout();
  const box = {
    type,
    x: left + (parent?.x ?? 0),
    y: top + (parent?.y ?? 0),
    width,
    height,
    margin: {
      x: [Edge.Left, Edge.Right].map((edge) => node.getComputedMargin(edge)),
      y: [Edge.Top, Edge.Bottom].map((edge) => node.getComputedMargin(edge)),
    },
    scrollAxis,
    ...(view.glyphs && laidOutText(view, node)),
  };
  const children = view.children.map((child, index) => toBox(child, node.getChild(index), box));
  // Not enumerable, so that a failed assertion prints one box and not the whole app.
  return Object.defineProperties(box, {
    props: { value: props },
    style: { value: style },
    parent: { value: parent },
    children: { value: children },
  });
}

export const withDescendants = (box) => [box, ...box.children.flatMap(withDescendants)];

/**
 * Lays out what is rendered now, in the window that `setWindow` chose, with nothing scrolled.
 * `boxes` has every box in the tree's order, a Modal's last, with `x` and `y` from the window's corner.
 * Yoga's JavaScript build takes no baseline from text, so a baseline row aligns its texts' feet.
 */
export async function layOut(as = "phone") {
  const { width, height, fontScale } = Dimensions.get("window");
  const windows = windowsOf(screen.toJSON(), fontScale);
  const Yoga = await (loadingYoga ??= loadYoga());
  const config = Yoga.Config.create();
  config.setErrata(ERRATA[as]);
  // Without rounding to pixels, a box's size does not depend on where it is.
  config.setPointScaleFactor(0);

  const boxes = windows.flatMap((view) => {
    const root = toNode(view, () => Yoga.Node.create(config));
    root.calculateLayout(width, height);
    const box = toBox(view, root, null);
    root.freeRecursive();
    return withDescendants(box);
  });
  config.free();

  function boxOf(testID) {
    const found = boxes.filter(({ props }) => props.testID === testID);
    if (found.length !== 1) throw new Error(`${found.length} boxes have the testID "${testID}"`);
    return found[0];
  }

  return { boxes, boxOf };
}
