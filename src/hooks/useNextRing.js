import getNextRing from "~/domain/alarms/getNextRing";

import useAppStore from "./useAppStore";
import useCurrentTime from "./useCurrentTime";

/** Returns the current minute, and the Date at which any alarm next rings or null. */
export default function useNextRing() {
  const now = useCurrentTime();
  const alarmData = useAppStore(({ data: { alarms, alarmRuns } }) => ({
    alarms,
    alarmRuns,
  }));
  return { now, nextRing: getNextRing(alarmData, now) };
}
