import { getRingingRun } from "./alarms/runModel";

/** Returns the one ringtone that should sound, or null. */
export default function getRingingRingtoneId(data) {
  const run = getRingingRun(data);
  return run && (run.ringtoneId ?? data.settings.defaultRingtoneId);
}
