import Constants from "expo-constants";

import addMediaVolumeControl from "./audio/addMediaVolumeControl";
import createAudio from "./audio/createAudio";
import createAndroidDiagnostics from "./diagnostics/createAndroidDiagnostics";
import TileMap from "./map/TileMap";
import createNotifier from "./notifications/createNotifier";
import createNotifyKitBackend from "./notifications/createNotifyKitBackend";

export default function createAndroidServices() {
  return {
    audio: addMediaVolumeControl(createAudio()),
    diagnostics: createAndroidDiagnostics(),
    notifier: createNotifier({ ringingBackend: createNotifyKitBackend() }),
    // Google Maps crashes without an API key.
    TileMap: Constants.expoConfig.extra.hasGoogleMapsApiKey ? TileMap : null,
  };
}
