import * as Location from "expo-location";

/** canAskAgain refers to the next level of access: foreground first, then background. */
export default async function getLocationPermission() {
  const [foreground, background, isServiceEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  if (!foreground.granted) {
    return {
      access: "denied",
      canAskAgain: foreground.canAskAgain,
      isPrecise: true,
      isServiceEnabled,
    };
  }
  return {
    access: background.granted ? "always" : "whenInUse",
    canAskAgain: background.canAskAgain,
    // Approximate location also reports granted.
    isPrecise:
      foreground.ios?.accuracy !== "reduced" &&
      foreground.android?.accuracy !== "coarse",
    isServiceEnabled,
  };
}
