import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { Keyboard, useWindowDimensions } from "react-native";

/** Scrolls the banner away when a phone's keyboard opens, to leave room for the matches. */
export default function useKeyboardLift() {
  const list = useRef(null);
  const bannerHeight = useRef(0);
  const [isLifted, setLifted] = useState(false);
  const { height } = useWindowDimensions();

  // Only while in view: History stays mounted under a form and its keyboard.
  useFocusEffect(
    useCallback(() => {
      const shown = Keyboard.addListener("keyboardDidShow", () => {
        setLifted(true);
        list.current.getScrollResponder().scrollTo({ y: bannerHeight.current });
      });
      const hidden = Keyboard.addListener("keyboardDidHide", () => setLifted(false));
      return () => {
        shown.remove();
        hidden.remove();
        setLifted(false);
      };
    }, []),
  );

  return {
    isLifted,
    onBannerLayout: ({ nativeEvent }) => (bannerHeight.current = nativeEvent.layout.height),
    // Without a floor to its height, a list that shrinks with each letter would slide back down.
    listProps: { ref: list, contentStyle: isLifted && { minHeight: height } },
  };
}
