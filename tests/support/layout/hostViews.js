// Turns Jest's rendered tree into the views that a phone lays out, restoring what the mocks leave out.
import { StyleSheet } from "react-native";

import { glyphsOf } from "./textLines";

const container = ({ children }, convert) => ({ children: convert(children) });
const leaf = () => ({});
// The system sizes its own controls, so these heights are estimates.
const control = (minHeight) => () => ({ defaults: { minHeight } });

function scrollView({ props, children }, convert) {
  const flexDirection = props.horizontal ? "row" : "column";
  const content = children.at(-1);
  const style = [{ flexDirection }, props.contentContainerStyle];
  return {
    defaults: { flexGrow: 1, flexShrink: 1, flexDirection, overflow: "scroll" },
    scrollAxis: props.horizontal ? "x" : "y",
    children: convert([{ ...content, props: { style } }]),
  };
}

const text = (element, _, fontScale) => ({
  glyphs: glyphsOf(element, fontScale),
  maxLines: element.props.numberOfLines || Infinity,
});

const textInput = ({ props }, _, fontScale) => ({
  glyphs: glyphsOf({ props, children: [props.value || props.placeholder || " "] }, fontScale),
  maxLines: props.multiline ? props.numberOfLines || Infinity : 1,
});

const KINDS = {
  View: container,
  Modal: container,
  RNSScreenStack: container,
  RNSScreen: container,
  RNSScreenContentWrapper: container,
  RNSScreenStackHeaderConfig: leaf,
  RCTScrollView: scrollView,
  Text: text,
  TextInput: textInput,
  RNSVGSvgView: leaf,
  RNSVGSvgViewAndroid: leaf,
  RNCPicker: leaf,
  RNCAndroidDropdownPicker: control(50),
  RNDateTimePicker: control(330),
};

const isCoveredScreen = ({ type, props }) => type === "RNSScreen" && props["aria-hidden"];

/** The app's window, then one for each open Modal, which fills the screen wherever it is rendered. */
export function windowsOf(tree, fontScale) {
  const modals = [];

  function toView(element) {
    const { type, props } = element;
    if (!KINDS[type]) throw new Error(`Add the host component "${type}" to hostViews.js`);
    const { defaults, ...parts } = KINDS[type](element, convert, fontScale);
    const style = { ...defaults, ...StyleSheet.flatten(props.style) };
    return { type, props, style, children: [], ...parts };
  }

  function convert(elements) {
    const views = (elements ?? []).filter((element) => !isCoveredScreen(element)).map(toView);
    modals.push(...views.filter(({ type }) => type === "Modal"));
    return views.filter(({ type }) => type !== "Modal");
  }

  const children = convert([tree].flat());
  return [{ type: "Window", props: {}, style: {}, children }, ...modals];
}
