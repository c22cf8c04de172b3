import { isAwakeCheck } from "~/domain/alarms/awakeCheck";

/** Returns the subject key of everything that waits for the user right now. */
export default function getActiveSubjectKeys({
  alarms,
  alarmRuns,
  arrivals,
  goals,
}) {
  return [
    ...alarmRuns
      .filter(({ state }) => state === "ringing")
      .map((run) => run.occurrenceKey),
    ...alarms.filter(isAwakeCheck).map(({ id }) => id),
    ...arrivals.map(({ id }) => id),
    ...goals.filter(({ state }) => state === "due").map(({ id }) => id),
  ];
}
