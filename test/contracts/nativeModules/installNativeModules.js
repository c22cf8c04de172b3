import { NOW } from "~test/builders";

import appConfig from "../../../app.config";
import createExpoAudio from "./expoAudio";
import createExpoLocation from "./expoLocation";
import createExpoNotifications from "./expoNotifications";
import createExpoTaskManager from "./expoTaskManager";
import createNotificationTray from "./notificationTray";
import createNotifyKit from "./notifyKit";
import {
  createAppState,
  createAsyncStorage,
  createDeviceModules,
  createNetInfo,
} from "./systemModules";
import createVolumeManager from "./volumeManager";

/** The calls with which native code reaches JavaScript. */
function createRuntime(reactNative) {
  const finishCallbacks = [];

  return {
    reactNativeModules: {
      HeadlessJsTaskSupport: {
        notifyTaskFinished: (taskId) => finishCallbacks[taskId](),
      },
    },

    emitDeviceEvent: (eventName, event) =>
      reactNative.DeviceEventEmitter.emit(eventName, event),
    /** Resolves when JavaScript reports the task as finished; the process can then end. */
    runHeadlessTask: (taskName, data) =>
      new Promise((resolve) => {
        const taskId = finishCallbacks.length;
        finishCallbacks.push(resolve);
        reactNative.AppRegistry.startHeadlessTask(taskId, taskName, data);
      }),
  };
}

function registerModules(reactNative, libraries) {
  const mergeModules = (key) =>
    Object.assign({}, ...libraries.map((library) => library[key]));

  for (const [name, value] of Object.entries(
    mergeModules("reactNativeModules"),
  )) {
    Object.defineProperty(reactNative.NativeModules, name, {
      configurable: true,
      value,
    });
  }

  const expoModules = mergeModules("expoModules");
  const expoModulesCore = require("expo-modules-core");
  for (const functionName of [
    "requireNativeModule",
    "requireOptionalNativeModule",
  ]) {
    const requireDefaultMock = expoModulesCore[functionName];
    expoModulesCore[functionName] = (name) =>
      name in expoModules ? expoModules[name] : requireDefaultMock(name);
  }
}

/**
 * Clears the module registry, as a process start does, and installs fake native modules.
 * Code that is required afterwards runs each library's own JavaScript on top of them.
 * The fakes follow the libraries' native source; none was compared with a device.
 */
export default function installNativeModules({
  isAppActive = true,
  storageEntries = {},
  hasGoogleMapsApiKey = false,
} = {}) {
  jest.resetModules();
  jest.clearAllTimers();
  jest.setSystemTime(new Date(NOW));
  jest.dontMock("react-native/Libraries/AppState/AppState");

  const reactNative = require("react-native");
  const platform = reactNative.Platform.OS;
  const runtime = createRuntime(reactNative);
  const appState = createAppState({ runtime, isAppActive });
  const tray = createNotificationTray();
  const taskManager = createExpoTaskManager();
  const system = { platform, runtime, appState, tray, taskManager };

  const native = {
    runtime,
    appState,
    tray,
    taskManager,
    audio: createExpoAudio(),
    device: createDeviceModules({
      expoConfig: { ...appConfig, extra: { hasGoogleMapsApiKey } },
    }),
    location: createExpoLocation(system),
    netInfo: createNetInfo(system),
    notifications: createExpoNotifications(system),
    storage: createAsyncStorage({ storageEntries }),
    // These two are not linked on iOS, where using their libraries throws.
    ...(platform === "android" && {
      notifyKit: createNotifyKit(system),
      volume: createVolumeManager(),
    }),
  };
  registerModules(reactNative, Object.values(native));
  return native;
}
