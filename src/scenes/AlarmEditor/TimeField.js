import { useController } from "react-hook-form";

import TimeWheels from "~/components/TimeWheels";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";

export default function TimeField() {
  const { field } = useController({ name: "time", rules: { deps: ["date"] } });
  const { uses24HourClock } = useCalendarPreferences();
  return (
    <TimeWheels
      value={field.value}
      uses24HourClock={uses24HourClock}
      onChange={field.onChange}
    />
  );
}
