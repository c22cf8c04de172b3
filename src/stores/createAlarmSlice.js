import {
  deleteAlarm,
  restoreAlarm,
  saveAlarm,
  setAlarmEnabled,
} from "~/domain/alarms/alarmTransitions";
import {
  acknowledgeMissedRuns,
  endSnooze,
  recordRunAttempt,
  snoozeRun,
} from "~/domain/alarms/runTransitions";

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
    snoozeRun: createAction(snoozeRun),
    endSnooze: createAction(endSnooze),
    recordRunAttempt: createAction(recordRunAttempt),
    acknowledgeMissedRuns: createAction(acknowledgeMissedRuns),
  };
}
