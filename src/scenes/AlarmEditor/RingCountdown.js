import { useWatch } from "react-hook-form";

import Text from "~/components/Text";
import { applyAlarmValues } from "~/domain/alarms/alarmTransitions";
import { getPendingOccurrence } from "~/domain/alarms/pendingOccurrences";
import useAppStore from "~/hooks/useAppStore";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatDuration } from "~/lib/format";

export default function RingCountdown({ storedAlarm }) {
  const values = useWatch();
  const now = useCurrentTime();
  const alarmRuns = useAppStore(({ data }) => data.alarmRuns);
  const occurrence = getPendingOccurrence(
    applyAlarmValues(storedAlarm, values),
    alarmRuns,
    now,
  );
  return (
    <Text color={occurrence ? "onSurfaceVariant" : "error"} isCentered>
      {occurrence
        ? `Rings in ${formatDuration(occurrence - now)}`
        : "That time has passed"}
    </Text>
  );
}
