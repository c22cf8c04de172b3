import { upsertById } from "~/lib/collections";
import { addMilliseconds, getLocalTime } from "~/lib/time";

import { ALARM_DEFAULTS, armAlarm } from "./alarmModel";

/** Adds an alarm that rings once after delayMs and is then removed. values holds id, kind and label. */
export default function addTransientAlarm(
  data,
  { delayMs, ...values },
  { now },
) {
  const fixedAt = addMilliseconds(now, delayMs);
  const alarm = {
    ...ALARM_DEFAULTS,
    ...values,
    time: getLocalTime(fixedAt),
    fixedAt: fixedAt.toISOString(),
    createdAt: now.toISOString(),
  };
  return { ...data, alarms: upsertById(data.alarms, armAlarm(alarm, now)) };
}
