import { useEffect, useRef } from "react";
import { View } from "react-native";

/**
 * A list's cell for the browser, which reports a change of size but not of place. After rows move,
 * the list would look for its window among stale offsets, miss, and mount every row.
 */
export default function RemeasuredCell({ onLayout, onFocusCapture, children }) {
  const cell = useRef(null);
  const hasMounted = useRef(false);

  useEffect(() => {
    const report = (x, y, width, height) =>
      onLayout({ nativeEvent: { layout: { x, y, width, height } } });
    if (hasMounted.current) cell.current.measure(report);
    hasMounted.current = true;
  });

  return (
    <View ref={cell} onLayout={onLayout} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}
