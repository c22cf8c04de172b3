import AsyncStorage from "@react-native-async-storage/async-storage";

import { SECOND_MS } from "~/lib/time";
import createAudio from "~/services/audio/createAudio";
import createGeocoder from "~/services/geocoding/createGeocoder";
import createRandom from "~/services/random/createRandom";
import createSimulator from "~test/fakes/createSimulator";

import createBrowserFiles from "./createBrowserFiles";
import createScenarioEntries from "./sampleData/createScenarioEntries";
import { HOME_POSITION } from "./sampleData/createTypicalData";

/** A browser refuses to play audio until the user has interacted with the page. */
function createBrowserAudio() {
  const audio = createAudio();
  const playIfAllowed = async (ringtoneId) => {
    if (navigator.userActivation.hasBeenActive) {
      await audio.playRingtone(ringtoneId);
    }
  };
  return { ...audio, playRingtone: playIfAllowed };
}

/** docs/development.md lists the URL parameters. */
export default function createPreviewSimulator(searchParams) {
  const now = new Date(searchParams.get("now") ?? Date.now());
  const scenario = searchParams.get("scenario");
  const simulator = createSimulator({
    now,
    isClockRunning: true,
    platform: searchParams.get("platform") ?? "android",
    calendarPreferences: {
      uses24HourClock: searchParams.get("clock") !== "12",
      firstWeekday: 1,
    },
    permissions:
      scenario === "firstLaunch"
        ? { notifications: "undetermined", location: "undetermined" }
        : {},
    outputAudio: createBrowserAudio(),
    // A scenario lives in the fake storage, so it never overwrites the preview's own data.
    storageEntries: scenario
      ? createScenarioEntries(
          scenario,
          now,
          Number(searchParams.get("years") ?? 10),
        )
      : undefined,
    serviceOverrides: {
      files: createBrowserFiles(),
      geocoder: createGeocoder(),
      random: createRandom(),
      ...(!scenario && { storage: AsyncStorage }),
    },
  });

  if (scenario !== "empty") {
    simulator.services.location.controls.setDevicePosition(HOME_POSITION);
  }
  setInterval(() => simulator.advanceTime(0), SECOND_MS);
  return simulator;
}
