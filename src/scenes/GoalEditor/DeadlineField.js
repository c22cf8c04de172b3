import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import ChoiceChips from "~/components/ChoiceChips";
import FieldError from "~/components/FieldError";
import Row from "~/components/Row";
import DateDialog from "~/containers/DateDialog";
import TimeDialog from "~/containers/TimeDialog";
import {
  DEADLINE_PRESETS,
  getMaxDeadlineDate,
  resolveDeadline,
} from "~/domain/goals/goalDeadline";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import useCurrentTime from "~/hooks/useCurrentTime";
import useDialog from "~/hooks/useDialog";
import { formatRelativeDay } from "~/lib/format";
import { getLocalDate, getLocalTime } from "~/lib/time";
import { TILE_RADIUS } from "~/theme/metrics";

const PRESET_OPTIONS = Object.entries(DEADLINE_PRESETS).map(
  ([value, { name }]) => ({ value, label: name }),
);

function PickerButton({ name, value, ...buttonProps }) {
  return (
    <Button
      variant="tonal"
      label={value}
      aria-label={`${name}, ${value}`}
      isSmall
      style={styles.pickerButton}
      {...buttonProps}
    />
  );
}

export default function DeadlineField() {
  const { field, fieldState } = useController({ name: "deadlineChoice" });
  const { formatClockTime } = useCalendarPreferences();
  const now = useCurrentTime();
  const dateDialog = useDialog();
  const timeDialog = useDialog();
  const deadline = resolveDeadline(field.value, now);
  const updateChoice = (changes) =>
    field.onChange({ ...field.value, ...changes });

  return (
    <Card title="Deadline" style={styles.card}>
      <ChoiceChips
        options={PRESET_OPTIONS}
        value={field.value.preset}
        onChange={(preset) => updateChoice({ preset, date: null })}
      />
      <Row canWrap>
        <PickerButton
          name="Date"
          icon="calendar-outline"
          value={formatRelativeDay(deadline, now)}
          onPress={dateDialog.openDialog}
        />
        <PickerButton
          name="Time"
          icon="clock-outline"
          value={formatClockTime(deadline)}
          onPress={timeDialog.openDialog}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
      {dateDialog.isOpen && (
        <DateDialog
          title="Deadline date"
          value={getLocalDate(deadline)}
          minDate={getLocalDate(now)}
          maxDate={getMaxDeadlineDate(now)}
          onChange={(date) => updateChoice({ preset: null, date })}
          onDismiss={dateDialog.closeDialog}
        />
      )}
      {timeDialog.isOpen && (
        <TimeDialog
          title="Deadline time"
          value={getLocalTime(deadline)}
          onChange={(time) => updateChoice({ time })}
          onDismiss={timeDialog.closeDialog}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  pickerButton: { flexGrow: 1, borderRadius: TILE_RADIUS },
});
