import { SECOND_MS } from "~/lib/time";

import { buildGeoAlarm, buildPosition } from "./builders";
import launchSimulator from "./launchSimulator";

/** Returns the result of launchSimulator with one geo alarm at PIN, and commands for that alarm. */
export default async function launchWithGeoAlarm(overrides) {
  const geoAlarm = buildGeoAlarm(overrides);
  const simulator = await launchSimulator({ data: { geoAlarms: [geoAlarm] } });
  const reportState = (isInside) =>
    simulator.services.location.controls.emitGeofenceEvent({
      geoAlarmId: geoAlarm.id,
      isInside,
    });

  return {
    ...simulator,
    reportEnter: () => reportState(true),
    reportExit: () => reportState(false),
    saveGeoAlarm: () =>
      simulator.runAction("saveGeoAlarm", { id: geoAlarm.id }),
    getGeoAlarm: () => simulator.getState().data.geoAlarms[0],
    getArrivalAwards: () =>
      simulator.getState().data.arrivals.map(({ award }) => award),
    /** Emits one position per distance from the pin, with no signal in between. */
    async moveThrough(distancesM, intervalMs = 5 * SECOND_MS) {
      for (const distanceM of distancesM) {
        await simulator.setPosition(null);
        await simulator.advanceTime(intervalMs);
        await simulator.setPosition(buildPosition(distanceM));
      }
    },
  };
}
