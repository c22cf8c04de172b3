import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import createAppState from "./appState/createAppState";
import createClock from "./clock/createClock";
import createDevice from "./device/createDevice";
import createFiles from "./files/createFiles";
import createGeocoder from "./geocoding/createGeocoder";
import createLocation from "./location/createLocation";
import createNetwork from "./network/createNetwork";
import createRandom from "./random/createRandom";

// Not an import: the Android services load libraries that are not linked on iOS.
const { default: createPlatformServices } =
  Platform.OS === "android"
    ? require("./createAndroidServices")
    : require("./createIosServices");

export default function createServices() {
  const appState = createAppState();

  return {
    ...createPlatformServices(),
    appState,
    clock: createClock(),
    device: createDevice(),
    files: createFiles(),
    geocoder: createGeocoder(),
    location: createLocation(appState),
    network: createNetwork(),
    random: createRandom(),
    storage: AsyncStorage,
  };
}
