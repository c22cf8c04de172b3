import { useController } from "react-hook-form";

import FieldError from "~/components/FieldError";
import SegmentedControl from "~/components/SegmentedControl";
import useClockValue from "~/hooks/useClockValue";
import { addDays, getLocalDate } from "~/lib/time";

import DateRow from "./DateRow";
import ShiftPatternField from "./ShiftPatternField";
import useSetSchedule from "./useSetSchedule";

const MODE_OPTIONS = [
  { value: "repeatDays", label: "By weekday" },
  { value: "date", label: "On a date" },
  { value: "shiftPattern", label: "Shifts" },
];

export default function ScheduleFields() {
  const { field: date, fieldState: dateState } = useController({
    name: "date",
  });
  const { field: shiftPattern } = useController({ name: "shiftPattern" });
  const setSchedule = useSetSchedule();
  const tomorrow = addDays(useClockValue(getLocalDate), 1);
  const mode =
    [date, shiftPattern].find(({ value }) => value !== null)?.name ??
    "repeatDays";
  const initialValues = {
    repeatDays: [],
    date: tomorrow,
    shiftPattern: { startDate: tomorrow, onDayCount: 4, offDayCount: 4 },
  };

  function handleModeChange(nextMode) {
    if (nextMode !== mode) {
      setSchedule({ [nextMode]: initialValues[nextMode] });
    }
  }

  return (
    <>
      <SegmentedControl
        label="Schedule"
        options={MODE_OPTIONS}
        value={mode}
        onChange={handleModeChange}
      />
      {mode === "date" && (
        <DateRow title="Date" value={date.value} onChange={date.onChange} />
      )}
      <FieldError message={dateState.error?.message} />
      {mode === "shiftPattern" && (
        <ShiftPatternField
          value={shiftPattern.value}
          onChange={shiftPattern.onChange}
        />
      )}
    </>
  );
}
