import { getUpcomingAlarms } from "./pendingOccurrences";

/** Returns the Date of the next occurrence or end of a snooze, or null. */
export default function getNextRing(data, now) {
  const ringTimes = [
    ...getUpcomingAlarms(data, now).map(({ occurrence }) => occurrence),
    ...data.alarmRuns
      .filter((run) => run.state === "snoozed")
      .map((run) => new Date(run.ringsAt)),
  ];
  return ringTimes.length > 0 ? new Date(Math.min(...ringTimes)) : null;
}
