import { useEffect, useRef } from "react";
import { View } from "react-native";

/**
 * A list's cell for the browser, which reports a change of size but not of place. After rows move,
 * the list would look for its window among stale offsets, miss, and mount every row.
 */
export default function RemeasuredCell({ onLayout, onFocusCapture, children }) {
  const cell = useRef(null);

  useEffect(() => {
    cell.current.measure((x, y, width, height) =>
      onLayout?.({ nativeEvent: { layout: { x, y, width, height } } }),
    );
  });

  return (
    <View ref={cell} onLayout={onLayout} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}
