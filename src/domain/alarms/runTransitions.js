import { recordSkillAttempt } from "~/domain/tasks/skillStatistics";
import TASK_TYPES from "~/domain/tasks/taskTypes";
import { grantReward } from "~/domain/wallet/wallet";
import { findById, mapRecords, updateById } from "~/lib/collections";
import { addMilliseconds, getElapsedMs } from "~/lib/time";

import addTransientAlarm from "./addTransientAlarm";
import { getRingSettings } from "./alarmModel";
import {
  AWAKE_ANSWER_TIMEOUT_MS,
  AWAKE_PROMPT_DELAY_MS,
  getAwakeCheckId,
} from "./awakeCheck";
import calculateAlarmAward from "./calculateAlarmAward";
import {
  getRemainingSnoozeCount,
  isUnacknowledgedMiss,
  RUN_TIMEOUT_MS,
  SNOOZE_DURATION_MS,
} from "./runModel";

function updateRun(data, runId, changes) {
  return { ...data, alarmRuns: updateById(data.alarmRuns, runId, changes) };
}

export function snoozeRun(data, runId, { now }) {
  const run = findById(data.alarmRuns, runId);
  if (run?.state !== "ringing" || getRemainingSnoozeCount(run) === 0) {
    return data;
  }
  return updateRun(data, runId, {
    state: "snoozed",
    snoozeCount: run.snoozeCount + 1,
    ringsAt: addMilliseconds(now, SNOOZE_DURATION_MS).toISOString(),
  });
}

export function endSnooze(data, runId, { now }) {
  if (findById(data.alarmRuns, runId)?.state !== "snoozed") {
    return data;
  }
  return updateRun(data, runId, {
    state: "ringing",
    ringsAt: now.toISOString(),
  });
}

/** Counts the run toward a higher difficulty, and starts the alarm's awake check. */
function updateAlarmAfterRun(data, run, context) {
  const alarm = findById(data.alarms, run.alarmId);
  if (!alarm) {
    return data;
  }
  const flawlessRunCount = run.lastWrongItem ? 0 : alarm.flawlessRunCount + 1;
  const nextData = {
    ...data,
    alarms: updateById(data.alarms, alarm.id, { flawlessRunCount }),
  };
  if (!alarm.hasAwakeCheck) {
    return nextData;
  }
  const delayMs = AWAKE_PROMPT_DELAY_MS + AWAKE_ANSWER_TIMEOUT_MS;
  return addTransientAlarm(
    nextData,
    {
      ...getRingSettings(run),
      id: getAwakeCheckId(alarm.id),
      kind: "awakeCheck",
      delayMs,
    },
    context,
  );
}

function solveRun(data, run, context) {
  const amount = calculateAlarmAward(run);
  const solvedData = updateRun(
    updateAlarmAfterRun(data, run, context),
    run.id,
    {
      state: "solved",
      dismissedAt: context.now.toISOString(),
      coinsAwarded: amount,
    },
  );
  return grantReward(
    solvedData,
    { amount, reason: "alarm", refId: run.id },
    context,
  );
}

/**
 * Records one attempt ({ item, isCorrect, durationMs }) at the task of a ringing run.
 * The last correct attempt closes the run and pays; a repeated call changes nothing.
 */
export function recordRunAttempt(data, { runId, attempt }, context) {
  const run = findById(data.alarmRuns, runId);
  if (run?.state !== "ringing") {
    return data;
  }
  const attempts = run.attempts + 1;
  const scoredData = recordSkillAttempt(data, {
    difficulty: run.difficulty,
    attempt,
  });
  if (!attempt.isCorrect) {
    return updateRun(scoredData, runId, {
      attempts,
      lastWrongItem: attempt.item,
    });
  }
  const task = TASK_TYPES[run.taskType];
  const solvedItemCount = run.solvedItemCount + 1;
  const nextData = updateRun(scoredData, runId, {
    attempts,
    solvedItemCount,
    solvedItemSize: run.solvedItemSize + task.getItemSize(attempt.item),
    solveDurationMs: run.solveDurationMs + attempt.durationMs,
  });
  return solvedItemCount < task.itemCount
    ? nextData
    : solveRun(nextData, run, context);
}

/**
 * Reopens a missed run whose occurrence notification has only just rung. After travel to
 * the east, an Android trigger still fires at the instant of the previous time zone.
 */
export function reopenDeliveredRuns(data, deliveredNotifications, { now }) {
  const recentNotifications = deliveredNotifications.filter(
    ({ at, payload }) =>
      payload.kind === "alarmOccurrence" &&
      Date.parse(at) <= now &&
      getElapsedMs(at, now) < RUN_TIMEOUT_MS,
  );
  return mapRecords(data, "alarmRuns", (run) => {
    const notification = recentNotifications.find(
      ({ payload }) => payload.subjectKey === run.occurrenceKey,
    );
    return notification && run.state === "missed"
      ? { ...run, state: "ringing", ringsAt: notification.at }
      : run;
  });
}

export function acknowledgeMissedRuns(data) {
  return mapRecords(data, "alarmRuns", (run) =>
    isUnacknowledgedMiss(run) ? { ...run, isMissAcknowledged: true } : run,
  );
}
