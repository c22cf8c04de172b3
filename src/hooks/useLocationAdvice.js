import useActions from "./useActions";
import useAppStore from "./useAppStore";

/** Returns { title, message, action } for what keeps location alarms from being active, or null. */
export default function useLocationAdvice() {
  const { access, canAskAgain, isPrecise, isServiceEnabled } = useAppStore(
    (state) => state.locationPermission,
  );
  const { openSystemSettings, requestLocationPermission } = useActions();
  const settingsAction = {
    label: "Open settings",
    onPress: openSystemSettings,
  };
  const getRequestAction = (label) =>
    canAskAgain
      ? { label, onPress: requestLocationPermission }
      : settingsAction;

  if (!isServiceEnabled) {
    return {
      title: "Location is switched off",
      message:
        "Location alarms can’t ring until you switch on your phone’s location.",
      action: settingsAction,
    };
  }
  if (access === "denied") {
    return {
      title: "Location access is needed",
      message:
        "Earlybloom can’t ring before your stop without knowing where you are. Your location never leaves this phone.",
      action: getRequestAction("Allow location"),
    };
  }
  if (!isPrecise) {
    return {
      title: "Precise location is off",
      message:
        "An approximate location can’t find your stop. Switch on Precise location.",
      action: settingsAction,
    };
  }
  if (access === "whenInUse") {
    return {
      title: "Works only while the app is open",
      message:
        "Set location access to Always so that it can wake you with the phone in your pocket.",
      action: getRequestAction("Allow always"),
    };
  }
  return null;
}
