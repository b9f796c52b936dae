import { AccessibilityInfo, Platform } from "react-native";

/** Has a phone's screen reader say `text`. In a browser, the alert role on the text does it. */
export function announce(text) {
  if (Platform.OS === "web") return;
  // Queued, or the change of screen that often comes with it would cut it short.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
