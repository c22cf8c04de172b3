import { AppState } from "react-native";

// The iOS state "inactive" counts as not active: the app switcher can kill the app from it.
export default function createAppState() {
  return {
    isActive: () => AppState.currentState === "active",
    onChange(listener) {
      const subscription = AppState.addEventListener("change", (state) =>
        listener(state === "active"),
      );
      return () => subscription.remove();
    },
  };
}
