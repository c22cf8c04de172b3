import TASK_TYPES from "~/domain/tasks/taskTypes";
import { sortBy, sumBy } from "~/lib/collections";
import { getElapsedMs } from "~/lib/time";

import { isCountedRun } from "./streak";

const TREND_RUN_COUNT = 20;

function getSolvedRuns(alarmRuns) {
  return alarmRuns.filter((run) => run.state === "solved" && isCountedRun(run));
}

/** Returns the median time from the first ring to the solved task, or null without solved runs. */
export function getMedianWakeDurationMs(alarmRuns) {
  const durationsMs = sortBy(
    getSolvedRuns(alarmRuns).map((run) =>
      Math.max(0, getElapsedMs(run.firedAt, run.dismissedAt)),
    ),
    Number,
  );
  if (durationsMs.length === 0) {
    return null;
  }
  const middleIndex = (durationsMs.length - 1) / 2;
  return (
    (durationsMs[Math.floor(middleIndex)] +
      durationsMs[Math.ceil(middleIndex)]) /
    2
  );
}

/** Returns { points: [{ at, value }], accuracy } for the latest solved runs of taskType. */
export function getTaskTrend(alarmRuns, taskType) {
  const runs = getSolvedRuns(alarmRuns)
    .filter((run) => run.taskType === taskType)
    .slice(-TREND_RUN_COUNT);
  return {
    points: runs
      .map((run) => ({
        at: run.firedAt,
        value: TASK_TYPES[taskType].measureRun(run),
      }))
      .filter(({ value }) => Number.isFinite(value)),
    accuracy:
      sumBy(runs, (run) => run.solvedItemCount) /
      sumBy(runs, (run) => run.attempts),
  };
}
