import { AppState } from "react-native";

// The iOS state "inactive" counts as not active: the app switcher can kill the app from it.
function isActive() {
  return AppState.currentState === "active";
}

export default function createAppState() {
  return {
    isActive,
    onChange(listener) {
      let wasActive = isActive();
      const subscription = AppState.addEventListener("change", () => {
        if (isActive() !== wasActive) {
          wasActive = isActive();
          listener(isActive());
        }
      });
      return () => subscription.remove();
    },
  };
}
