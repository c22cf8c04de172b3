import { useState } from "react";
import { View } from "react-native";

import Dialog from "~/components/Dialog";
import ListRow from "~/components/ListRow";
import DateDialog from "~/containers/DateDialog";
import { MAX_SCHEDULE_DAY_COUNT } from "~/domain/alarms/alarmSchema";
import { getSkippableOccurrence } from "~/domain/alarms/suspension";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import useCurrentTime from "~/hooks/useCurrentTime";
import { addDays, getLocalDate } from "~/lib/time";

export default function SuspensionDialog({ alarm, title, onDismiss }) {
  const { setAlarmSuspension } = useActions();
  const { formatDayAndTime } = useCalendarPreferences();
  const alarmRuns = useAppStore(({ data }) => data.alarmRuns);
  const now = useCurrentTime();
  const [isPickingDate, setPickingDate] = useState(false);
  const occurrence = getSkippableOccurrence(alarm, alarmRuns, now);

  function handleSkipPress() {
    onDismiss();
    setAlarmSuspension({
      alarmId: alarm.id,
      skippedDate: getLocalDate(occurrence),
    });
  }

  if (isPickingDate) {
    return (
      <DateDialog
        title="Ring again from"
        value={null}
        minDate={addDays(getLocalDate(now), 1)}
        maxDate={addDays(getLocalDate(now), MAX_SCHEDULE_DAY_COUNT)}
        onChange={(pausedUntil) =>
          setAlarmSuspension({ alarmId: alarm.id, pausedUntil })
        }
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Dialog
      title={title}
      actions={[{ label: "Cancel", onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      <View>
        <ListRow
          icon="skip-next-outline"
          iconColor="primary"
          title="Skip the next ring"
          description={formatDayAndTime(occurrence, now)}
          onPress={handleSkipPress}
        />
        <ListRow
          icon="pause"
          iconColor="primary"
          title="Pause until a date"
          description="For holidays and days off"
          onPress={() => setPickingDate(true)}
        />
      </View>
    </Dialog>
  );
}
