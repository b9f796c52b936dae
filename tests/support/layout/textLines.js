import { StyleSheet } from "react-native";

import { metricsOf } from "./fontMetrics";

const DEFAULT_FONT_SIZE = 14;
// Yoga hands widths back as 32-bit floats, a hair under what was measured.
const ROUNDING = 0.01;

/** Each character of a Text and of those nested in it, with its size at the reader's text size. */
export function glyphsOf({ props, children }, fontScale, inherited = {}) {
  const font = {
    ...inherited,
    ...StyleSheet.flatten(props.style),
    scales: props.allowFontScaling ?? inherited.scales ?? true,
    cap: props.maxFontSizeMultiplier ?? inherited.cap,
  };
  const scale = font.scales ? Math.min(fontScale, font.cap || Infinity) : 1;
  const size = (font.fontSize ?? DEFAULT_FONT_SIZE) * scale;
  const { advanceOf, lineHeight } = metricsOf(font.fontFamily);
  const toGlyph = (character) => ({
    character,
    width: advanceOf(character) * size + (font.letterSpacing ?? 0),
    height: font.lineHeight ? font.lineHeight * scale : lineHeight * size,
  });

  return (children ?? []).flatMap((child) => {
    if (typeof child === "string") return [...child].map(toGlyph);
    if (child.type !== "Text") throw new Error(`textLines.js cannot put a ${child.type} in a Text`);
    return glyphsOf(child, fontScale, font);
  });
}

export const textOf = (glyphs) => glyphs.map(({ character }) => character).join("");

/** How many glyphs make the next line. A word is split only if it is longer than a whole line. */
function nextLineLength(glyphs, maxWidth) {
  let width = 0;
  let lastBreak = 0;
  for (const [index, glyph] of glyphs.entries()) {
    if (glyph.character === "\n") return index + 1;
    width += glyph.width;
    const isPastEnd = glyph.character !== " " && width > maxWidth + ROUNDING;
    if (isPastEnd) return lastBreak || Math.max(index, 1);
    if (" -".includes(glyph.character)) lastBreak = index + 1;
  }
  return glyphs.length;
}

function toLine(glyphs) {
  const inked = glyphs.slice(0, glyphs.findLastIndex(({ character }) => character.trim()) + 1);
  return {
    text: textOf(inked),
    width: inked.reduce((sum, { width }) => sum + width, 0),
    height: Math.max(...glyphs.map(({ height }) => height)),
  };
}

/** Wraps glyphs into at most `maxLines` lines. As on a phone, text that wraps takes all the width. */
export function wrap(glyphs, maxWidth, maxLines) {
  const lines = [];
  let rest = glyphs;
  while (rest.length > 0 && lines.length < maxLines) {
    const length = nextLineLength(rest, maxWidth);
    lines.push(toLine(rest.slice(0, length)));
    rest = rest.slice(length);
  }
  const widest = Math.max(0, ...lines.map(({ width }) => width));
  const hasWrapped = nextLineLength(glyphs, maxWidth) < nextLineLength(glyphs, Infinity);
  return {
    lines: lines.map(({ text }) => text),
    width: hasWrapped ? Math.max(maxWidth, widest) : widest,
    height: lines.reduce((sum, { height }) => sum + height, 0),
  };
}
