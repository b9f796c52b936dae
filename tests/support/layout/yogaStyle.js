import { enums } from "./yoga";

const { Align, BoxSizing, Display, Edge, FlexDirection, Gutter } = enums;
const { Justify, Overflow, PositionType, Wrap } = enums;

const PAINT_ONLY =
  /color$|radius$|^(opacity|zIndex|elevation|transform|transformOrigin|pointerEvents|borderStyle|borderCurve|boxShadow|textAlign|textAlignVertical|textDecorationLine)$/i;
// textLines.js reads these. A weight or a slant is a family of its own in this app.
const TYPE = /^(fontFamily|fontSize|fontWeight|fontStyle|lineHeight|letterSpacing)$/;

const LENGTHS =
  "width height minWidth minHeight maxWidth maxHeight flex flexGrow flexShrink flexBasis aspectRatio";
const SIDES = ["Top", "Right", "Bottom", "Left", "Start", "End"];

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

const length = (method, ...edge) => {
  return (node, value) => node[method](...edge, value);
};

const keyword = (method, choices) => (node, value) => {
  const name = value === "nowrap" ? "NoWrap" : value.split("-").map(capitalised).join("");
  if (!(name in choices)) throw new Error(`Yoga has no "${value}" for ${method}`);
  node[method](choices[name]);
};

const SETTERS = {
  ...Object.fromEntries([
    ...LENGTHS.split(" ").map((name) => [name, length(`set${capitalised(name)}`)]),
    ...["", "Horizontal", "Vertical", ...SIDES].flatMap((side) => [
      [`margin${side}`, length("setMargin", Edge[side || "All"])],
      [`padding${side}`, length("setPadding", Edge[side || "All"])],
    ]),
    ...SIDES.flatMap((side) => [
      [side.toLowerCase(), length("setPosition", Edge[side])],
      [`border${side}Width`, length("setBorder", Edge[side])],
    ]),
  ]),
  inset: length("setPosition", Edge.All),
  borderWidth: length("setBorder", Edge.All),
  gap: length("setGap", Gutter.All),
  rowGap: length("setGap", Gutter.Row),
  columnGap: length("setGap", Gutter.Column),
  alignContent: keyword("setAlignContent", Align),
  alignItems: keyword("setAlignItems", Align),
  alignSelf: keyword("setAlignSelf", Align),
  boxSizing: keyword("setBoxSizing", BoxSizing),
  display: keyword("setDisplay", Display),
  flexDirection: keyword("setFlexDirection", FlexDirection),
  flexWrap: keyword("setFlexWrap", Wrap),
  justifyContent: keyword("setJustifyContent", Justify),
  overflow: keyword("setOverflow", Overflow),
  position: keyword("setPositionType", PositionType),
};

/** Gives a Yoga node a flat style. A property that no list here names is an error. */
export function applyStyle(node, style) {
  for (const [property, value] of Object.entries(style)) {
    if (value == null || PAINT_ONLY.test(property) || TYPE.test(property)) continue;
    if (!SETTERS[property]) throw new Error(`Add the style "${property}" to yogaStyle.js`);
    SETTERS[property](node, value);
  }
}
