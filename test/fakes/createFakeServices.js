import createFakeAppState from "./appState";
import createFakeAudio from "./audio";
import createFakeClock from "./clock";
import createFakeDevice from "./device";
import createFakeDiagnostics from "./diagnostics";
import createFakeFiles from "./files";
import createFakeGeocoder from "./geocoder";
import createFakeLocation from "./location";
import createFakeNetwork from "./network";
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
    diagnostics: createFakeDiagnostics({ platform }),
    files: createFakeFiles(),
    geocoder: createFakeGeocoder(),
    location: createFakeLocation({
      ...system,
      permission: permissions.location,
    }),
    network: createFakeNetwork(),
    notifier: createFakeNotifier({
      ...system,
      permission: permissions.notifications,
    }),
    random: createFakeRandom(seed),
    storage: createFakeStorage({ platform, entries: storageEntries }),
    TileMap: null,
  };
}
