import calculateAlarmAward from "~/domain/alarms/calculateAlarmAward";
import { createRun, SNOOZE_DURATION_MS } from "~/domain/alarms/runModel";
import TASK_TYPES from "~/domain/tasks/taskTypes";
import { pickInteger } from "~/lib/random";
import { addMilliseconds } from "~/lib/time";

const SNOOZE_PROBABILITY = 0.15;
const MISTAKE_PROBABILITY = 0.2;

/** Returns a closed run. The task is solved faster as experience goes from 0 to 1. */
export default function createSampleRun(
  { alarm, occurrence, isMissed, experience },
  { createId, getRandom },
) {
  const run = createRun(createId(), alarm, occurrence);
  if (isMissed) {
    return { ...run, state: "missed", isMissAcknowledged: true };
  }
  const task = TASK_TYPES[run.taskType];
  const item = task.createItem({ difficulty: run.difficulty, getRandom });
  const snoozeCount = getRandom() < SNOOZE_PROBABILITY ? 1 : 0;
  const hasMistake = getRandom() < MISTAKE_PROBABILITY;
  const ringsAt = addMilliseconds(occurrence, snoozeCount * SNOOZE_DURATION_MS);
  const solveDurationMs = Math.round(
    task.itemCount *
      pickInteger(getRandom, 13_000, 17_000) *
      (1 - 0.5 * experience),
  );
  return {
    ...run,
    state: "solved",
    snoozeCount,
    ringsAt: ringsAt.toISOString(),
    dismissedAt: addMilliseconds(ringsAt, solveDurationMs).toISOString(),
    attempts: task.itemCount + (hasMistake ? 1 : 0),
    solvedItemCount: task.itemCount,
    solvedItemSize: task.itemCount * task.getItemSize(item),
    solveDurationMs,
    lastWrongItem: hasMistake ? item : null,
    coinsAwarded: calculateAlarmAward({ ...run, snoozeCount }),
  };
}
