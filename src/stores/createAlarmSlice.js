import addTransientAlarm from "~/domain/alarms/addTransientAlarm";
import {
  deleteAlarm,
  removeAlarm,
  restoreAlarm,
  saveAlarm,
  setAlarmDifficulty,
  setAlarmEnabled,
} from "~/domain/alarms/alarmTransitions";
import {
  acknowledgeMissedRuns,
  endSnooze,
  recordRunAttempt,
  reopenDeliveredRuns,
  snoozeRun,
} from "~/domain/alarms/runTransitions";
import { setAlarmSuspension } from "~/domain/alarms/suspension";
import { recordSkillAttempt } from "~/domain/tasks/skillStatistics";

import createUndoableDeletion from "./createUndoableDeletion";

export default function createAlarmSlice(dependencies) {
  const { createAction } = dependencies;
  return {
    saveAlarm: createAction(saveAlarm),
    setAlarmEnabled: createAction(setAlarmEnabled),
    deleteAlarm: createUndoableDeletion(dependencies, {
      collectionKey: "alarms",
      deleteRecord: deleteAlarm,
      restoreRecord: restoreAlarm,
      message: "Alarm deleted",
    }),
    setAlarmDifficulty: createAction(setAlarmDifficulty),
    setAlarmSuspension: createAction(setAlarmSuspension),
    addTransientAlarm: createAction(addTransientAlarm),
    cancelTransientAlarm: createAction(removeAlarm),
    recordSkillAttempt: createAction(recordSkillAttempt),
    snoozeRun: createAction(snoozeRun),
    endSnooze: createAction(endSnooze),
    recordRunAttempt: createAction(recordRunAttempt),
    reopenDeliveredRuns: createAction(reopenDeliveredRuns),
    acknowledgeMissedRuns: createAction(acknowledgeMissedRuns),
  };
}
