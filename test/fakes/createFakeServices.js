import createFakeAppState from "./appState";
import createFakeAudio from "./audio";
import createFakeClock from "./clock";
import createFakeDevice from "./device";
import createFakeNotifier from "./notifier";
import createFakeRandom from "./random";
import createFakeStorage from "./storage";

/** Each fake has the interface of its real service, and controls for the device's side. */
export default function createFakeServices({
  platform,
  now,
  isClockRunning = false,
  seed,
  permissions = {},
  calendarPreferences,
  storageEntries,
  outputAudio,
  startProcess,
}) {
  const appState = createFakeAppState();
  const clock = createFakeClock({ now, isRunning: isClockRunning });
  const system = { platform, clock, appState, startProcess };

  return {
    appState,
    audio: createFakeAudio(outputAudio),
    clock,
    device: createFakeDevice({ platform, calendarPreferences }),
    notifier: createFakeNotifier({
      ...system,
      permission: permissions.notifications,
    }),
    random: createFakeRandom(seed),
    storage: createFakeStorage({ platform, entries: storageEntries }),
  };
}
