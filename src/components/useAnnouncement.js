import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

function announceMessage(message) {
  if (Platform.OS === "ios") {
    // Unless it is queued, a focus change in the same render cuts the announcement off.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has the screen reader speak message whenever it changes. iOS has no live regions. */
export default function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
