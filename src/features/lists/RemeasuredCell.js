import { useEffect, useRef } from "react";
import { View } from "react-native";

// A sticky heading is alone in a wrapper that moves, so its place is where its neighbour ends.
function placeOf(cell) {
  const wrapper = cell.parentElement;
  if (wrapper.childElementCount > 1) return cell.offsetTop;
  const above = wrapper.previousElementSibling;
  return above.offsetTop + above.offsetHeight;
}

/**
 * A list's cell for the browser, which reports a change of size but not of place. After rows move,
 * the list would look for its window among stale offsets, miss, and mount every row.
 */
export default function RemeasuredCell({ onLayout, onFocusCapture, children }) {
  const cell = useRef(null);
  const hasMounted = useRef(false);

  function report() {
    if (!cell.current?.offsetParent) return;
    const { offsetWidth: width, offsetHeight: height } = cell.current;
    onLayout({ nativeEvent: { layout: { x: 0, y: placeOf(cell.current), width, height } } });
  }

  useEffect(() => {
    if (hasMounted.current) setTimeout(report);
    hasMounted.current = true;
  });

  return (
    <View ref={cell} onLayout={report} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}
