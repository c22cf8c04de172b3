import { buildData, buildStorageEntries } from "~test/builders";

const SCENARIOS = {
  empty: () => buildStorageEntries(buildData()),
};

/** Returns the storage entries of the named scenario. */
export default function createScenarioEntries(scenario, now) {
  if (!SCENARIOS[scenario]) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(", ")}, received ${scenario}`,
    );
  }
  return SCENARIOS[scenario](now);
}
