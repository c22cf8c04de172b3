import { addMilliseconds, getLocalTime } from "~/lib/time";

import { saveAlarm } from "./alarmTransitions";

/** Adds an alarm that rings once after delayMs and is then removed. values holds kind and label. */
export default function addTransientAlarm(
  data,
  { delayMs, ...values },
  context,
) {
  const fixedAt = addMilliseconds(context.now, delayMs);
  return saveAlarm(
    data,
    { ...values, time: getLocalTime(fixedAt), fixedAt: fixedAt.toISOString() },
    context,
  );
}
