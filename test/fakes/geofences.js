import { isInsideCircle } from "~/domain/geoAlarms/geometry";

const REGION_LIMITS = { ios: 20, android: 100 };
const MAX_ACCURACY_M = 100;

/** The system's geofence monitor. Events wait for latencyMs before takeDueEvents returns them. */
export default function createFakeGeofences({ platform, clock }) {
  let regions = [];
  let pendingEvents = [];
  let latencyMs = 0;

  return {
    getRegions: () => regions.map(({ region }) => region),
    /** A registration forgets all states, so the next check reports every region. */
    registerRegions(nextRegions) {
      if (nextRegions.length > REGION_LIMITS[platform]) {
        throw new Error(
          `${nextRegions.length} regions exceed the limit of ${REGION_LIMITS[platform]}`,
        );
      }
      regions = nextRegions.map((region) => ({ region, isInside: null }));
    },
    setLatency(durationMs) {
      latencyMs = durationMs;
    },
    checkPosition(position) {
      if (!position || position.accuracyM > MAX_ACCURACY_M) {
        return;
      }
      for (const entry of regions) {
        const isInside = isInsideCircle(position, entry.region);
        if (isInside !== entry.isInside) {
          entry.isInside = isInside;
          const event = { geoAlarmId: entry.region.id, isInside };
          pendingEvents.push({
            event,
            dueTime: clock.getNow().getTime() + latencyMs,
          });
        }
      }
    },
    takeDueEvents() {
      const dueEvents = pendingEvents.filter(
        ({ dueTime }) => dueTime <= clock.getNow(),
      );
      pendingEvents = pendingEvents.filter(
        (entry) => !dueEvents.includes(entry),
      );
      return dueEvents.map(({ event }) => event);
    },
  };
}
