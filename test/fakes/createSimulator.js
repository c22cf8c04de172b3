import createApp from "~/app/createApp";
import createEmitter from "~/lib/createEmitter";
import { addMilliseconds } from "~/lib/time";

import createFakeServices from "./createFakeServices";

/**
 * A simulated phone that runs the real app on fake services. Device state survives
 * killApp. Each command resolves after the app has processed it. options are those of
 * createFakeServices, and serviceOverrides replaces fakes with other implementations.
 */
export default function createSimulator({ serviceOverrides, ...options }) {
  const services = {
    ...createFakeServices({ ...options, startProcess }),
    ...serviceOverrides,
  };
  const {
    appState,
    audio,
    clock,
    device,
    diagnostics,
    location,
    network,
    notifier,
  } = services;
  const changeEmitter = createEmitter();
  let app = null;
  let hasUi = false;

  function startProcess() {
    app ??= createApp(services);
  }

  async function launchApp() {
    await appState.controls.setActive(true);
    startProcess();
    hasUi = true;
  }

  async function killApp() {
    // The user leaves the app, or opens the app switcher, before it can be killed.
    await appState.controls.setActive(false);
    app?.stopListening();
    app = null;
    hasUi = false;
    location.controls.handleProcessEnd();
    device.setVibrating(false);
    await device.setKeepAwake(false);
    await audio.stopPlayback();
  }

  async function setTime(instant) {
    const targetTime = new Date(instant);
    let notification;
    while (
      (notification = notifier.controls.getNextDueNotification(targetTime))
    ) {
      // In the background each delivery is a separate wake-up, at its own time.
      clock.controls.setTime(
        appState.isActive() ? targetTime : notification.at,
      );
      await notifier.controls.deliverNotification(notification);
    }
    clock.controls.setTime(targetTime);
    await audio.controls.handleTimeChange();
    await location.controls.handleTimeChange();
    // JavaScript timers do not run in the background.
    if (appState.isActive()) {
      await clock.controls.emitTick();
    }
  }

  // The user changes a system setting outside the app and then returns to it.
  async function changeSystemSetting(applyChange) {
    const wasActive = appState.isActive();
    await appState.controls.setActive(false);
    applyChange();
    await appState.controls.setActive(wasActive);
  }

  const commands = {
    launchApp,
    killApp,
    setTime,
    advanceTime: (durationMs) =>
      setTime(addMilliseconds(clock.getNow(), durationMs)),
    setAppState: (state) =>
      state === "active" ? launchApp() : appState.controls.setActive(false),
    setPermissions: (permissions) =>
      changeSystemSetting(() => {
        if (permissions.notifications) {
          notifier.controls.setPermission(permissions.notifications);
        }
        if (permissions.location) {
          location.controls.setPermission(permissions.location);
        }
      }),
    setLocationStatus: (changes) =>
      changeSystemSetting(() => location.controls.updateStatus(changes)),
    setConditions: (changes) =>
      changeSystemSetting(() => diagnostics.controls.updateConditions(changes)),
    setOnline: network.controls.setOnline,
    async setPosition(position) {
      location.controls.setDevicePosition(position);
      await location.controls.emitPosition();
      await location.controls.checkGeofences();
    },
    tapNotification: (id) => notifier.controls.tapNotification(id, launchApp),
  };

  function wrapCommand([name, command]) {
    async function runCommand(input) {
      await command(input);
      await app?.waitUntilIdle();
      await changeEmitter.emit();
    }
    return [name, runCommand];
  }

  return {
    ...Object.fromEntries(Object.entries(commands).map(wrapCommand)),
    getScheduledNotifications: notifier.getScheduledNotifications,
    getDeliveredNotifications: notifier.getDeliveredNotifications,
    getPlayingRingtoneId: async () => audio.controls.getPlayingRingtoneId(),

    services,
    commandNames: Object.keys(commands),
    getApp: () => app,
    /** Returns the app while its UI is mounted: not when killed or started headless. */
    getMountedApp: () => (hasUi ? app : null),
    onChange: changeEmitter.subscribe,
  };
}
