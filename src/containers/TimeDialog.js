import { useState } from "react";

import Dialog from "~/components/Dialog";
import TimeWheels from "~/components/TimeWheels";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";

/** Picks a time ("HH:mm"). */
export default function TimeDialog({ title, value, onChange, onDismiss }) {
  const { uses24HourClock } = useCalendarPreferences();
  const [time, setTime] = useState(value);

  function handleConfirm() {
    onDismiss();
    onChange(time);
  }

  const actions = [
    { label: "Cancel", onPress: onDismiss },
    { label: "Set time", variant: "filled", onPress: handleConfirm },
  ];
  return (
    <Dialog title={title} actions={actions} onDismiss={onDismiss}>
      <TimeWheels
        value={time}
        uses24HourClock={uses24HourClock}
        onChange={setTime}
      />
    </Dialog>
  );
}
