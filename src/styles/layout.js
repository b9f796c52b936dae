import { Platform, StyleSheet, useWindowDimensions } from "react-native";

import { color, radius, size, space } from "./theme";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
  contentAboveButton: { paddingBottom: size.floatingButton + 2 * space.gutter },
  stack: { gap: space.md },
  // Rows wrap, so that large text and long amounts move down instead of being cut.
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  // In a spread row: wraps inside itself before it pushes its neighbour to the next line.
  lead: { flexGrow: 1, flexBasis: "45%", minWidth: 0 },
  card: {
    backgroundColor: color.surface,
    borderColor: color.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  cardPadding: { paddingHorizontal: space.gutter, paddingVertical: 14 },
  // An equal share of a wrapping row. A browser also keeps it as wide as its longest word.
  equalWidth: { flexGrow: 1, flexBasis: 0, minWidth: Platform.select({ web: "min-content" }) },
});

/** A phone cannot size a cell by its longest word, so grids there take fewer columns. */
export const useHasLargeText = () => useWindowDimensions().fontScale > 1.3;
