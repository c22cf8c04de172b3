import { addMilliseconds, MINUTE_MS } from "~/lib/time";

// The check is a transient alarm. Its prompt precedes it, and answering deletes it.
export const AWAKE_PROMPT_DELAY_MS = 5 * MINUTE_MS;
export const AWAKE_ANSWER_TIMEOUT_MS = 2 * MINUTE_MS;

export function getAwakeCheckId(alarmId) {
  return `${alarmId}:awakeCheck`;
}

export function isAwakeCheck(alarm) {
  return alarm.kind === "awakeCheck";
}

export function getAwakePromptTime(awakeCheck) {
  return addMilliseconds(awakeCheck.fixedAt, -AWAKE_ANSWER_TIMEOUT_MS);
}
