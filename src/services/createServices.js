import AsyncStorage from "@react-native-async-storage/async-storage";

import createAppState from "./appState/createAppState";
import createAudio from "./audio/createAudio";
import createClock from "./clock/createClock";
import createDevice from "./device/createDevice";
import createNotifier from "./notifications/createNotifier";
import createRandom from "./random/createRandom";

export default function createServices() {
  return {
    appState: createAppState(),
    audio: createAudio(),
    clock: createClock(),
    device: createDevice(),
    notifier: createNotifier(),
    random: createRandom(),
    storage: AsyncStorage,
  };
}
