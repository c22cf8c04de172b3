import { isRunOpen } from "~/domain/alarms/runModel";

export function isCountedRun(run) {
  return run.kind !== "test";
}

/** Maps each local date with runs to "missed" if any was, else to "open" if any is, else to "solved". */
export function getDayResults(alarmRuns) {
  const results = {};
  for (const run of alarmRuns.filter(isCountedRun)) {
    if (run.state === "missed" || results[run.localDate] === "missed") {
      results[run.localDate] = "missed";
    } else if (isRunOpen(run)) {
      results[run.localDate] = "open";
    } else {
      results[run.localDate] ??= "solved";
    }
  }
  return results;
}

/** Continues archivedStreak through alarmRuns. A day without runs does not break a streak. */
export function calculateStreak({ archivedStreak, alarmRuns }) {
  const dayResults = getDayResults(alarmRuns);
  let { currentLength, bestLength } = archivedStreak;
  for (const localDate of Object.keys(dayResults).sort()) {
    if (dayResults[localDate] === "solved") {
      currentLength += 1;
      bestLength = Math.max(bestLength, currentLength);
    } else if (dayResults[localDate] === "missed") {
      currentLength = 0;
    }
  }
  return { currentLength, bestLength };
}
