import {
  MAX_ENABLED_ALARM_COUNT,
  MAX_STORED_ALARM_COUNT,
} from "~/domain/alarms/alarmTransitions";

/** The text for each errorCode of a notice. */
const ERROR_MESSAGES = {
  openRun: "Solve the snoozed alarm’s task first.",
  enabledAlarmLimit: `Up to ${MAX_ENABLED_ALARM_COUNT} alarms can be on at once. Switch one off first.`,
  storedAlarmLimit: `You can keep up to ${MAX_STORED_ALARM_COUNT} alarms. Delete one first.`,
  insufficientBalance: "You don’t have enough coins for that yet.",
  deviceRequestFailed:
    "That didn’t open. You can change it in your phone’s settings.",
};

export default ERROR_MESSAGES;
