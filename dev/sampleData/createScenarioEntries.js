import { buildData, buildStorageEntries } from "~test/builders";
import createHeavyUseData from "~test/sampleData/createHeavyUseData";

import createTypicalData from "./createTypicalData";

const SCENARIOS = {
  empty: () => buildStorageEntries(buildData()),
  typical: (now) => buildStorageEntries(createTypicalData(now), now),
  large: (now, yearCount) =>
    buildStorageEntries(
      {
        ...createHeavyUseData({ now, yearCount }),
        geoAlarms: createTypicalData(now).geoAlarms,
      },
      now,
    ),
  firstLaunch: () => ({}),
  damaged: () => ({
    state: buildStorageEntries(buildData()).state.slice(0, 100),
  }),
};

/** Returns the storage entries of the named scenario. */
export default function createScenarioEntries(scenario, now, yearCount) {
  if (!SCENARIOS[scenario]) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(", ")}, received ${scenario}`,
    );
  }
  return SCENARIOS[scenario](now, yearCount);
}
