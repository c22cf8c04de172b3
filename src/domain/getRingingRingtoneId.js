import { getRingingRun } from "./alarms/runModel";

/** Returns the one ringtone that should sound, or null. An arrival comes before a run. */
export default function getRingingRingtoneId(data) {
  const { defaultRingtoneId } = data.settings;
  if (data.arrivals.some(({ isSilent }) => !isSilent)) {
    return defaultRingtoneId;
  }
  const run = getRingingRun(data);
  return run && (run.ringtoneId ?? defaultRingtoneId);
}
