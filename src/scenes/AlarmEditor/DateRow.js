import ListRow from "~/components/ListRow";
import DateDialog from "~/containers/DateDialog";
import { MAX_SCHEDULE_DAY_COUNT } from "~/domain/alarms/alarmSchema";
import useCurrentTime from "~/hooks/useCurrentTime";
import useDialog from "~/hooks/useDialog";
import { formatRelativeDay } from "~/lib/format";
import { addDays, getLocalDate, resolveLocalDateTime } from "~/lib/time";

export default function DateRow({
  title,
  value,
  allowsPastDates = false,
  onChange,
}) {
  const now = useCurrentTime();
  const { isOpen, openDialog, closeDialog } = useDialog();
  const today = getLocalDate(now);
  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={title}
        value={formatRelativeDay(resolveLocalDateTime(value), now)}
        onPress={openDialog}
      />
      {isOpen && (
        <DateDialog
          title={title}
          value={value}
          minDate={
            allowsPastDates ? addDays(today, -MAX_SCHEDULE_DAY_COUNT) : today
          }
          maxDate={addDays(today, MAX_SCHEDULE_DAY_COUNT)}
          onChange={onChange}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
