import {
  MAX_ENABLED_ALARM_COUNT,
  MAX_STORED_ALARM_COUNT,
} from "~/domain/alarms/alarmTransitions";
import { MAX_ENABLED_GEO_ALARM_COUNT } from "~/domain/geoAlarms/geoAlarmTransitions";
import { MAX_ACTIVE_GOAL_COUNT } from "~/domain/goals/goalTransitions";

/** The text for each errorCode of a notice. */
const ERROR_MESSAGES = {
  openRun: "Solve the snoozed alarm’s task first.",
  enabledAlarmLimit: `Up to ${MAX_ENABLED_ALARM_COUNT} alarms can be on at once. Switch one off first.`,
  storedAlarmLimit: `You can keep up to ${MAX_STORED_ALARM_COUNT} alarms. Delete one first.`,
  enabledGeoAlarmLimit: `Up to ${MAX_ENABLED_GEO_ALARM_COUNT} places can be on at once. Switch one off first.`,
  activeGoalLimit: `Up to ${MAX_ACTIVE_GOAL_COUNT} goals can grow at once. Finish one first.`,
  itemNotOwned: "You have none of that seed left. Pick another.",
  hydrationFailed: "Your data still can’t be opened.",
  exportFailed:
    "The file couldn’t be saved. Check that your phone has free space.",
  replacementFailed:
    "That couldn’t be saved, so nothing was changed. Check that your phone has free space.",
  insufficientBalance: "You don’t have enough coins for that yet.",
  deviceRequestFailed:
    "That didn’t open. You can change it in your phone’s settings.",
};

export default ERROR_MESSAGES;
