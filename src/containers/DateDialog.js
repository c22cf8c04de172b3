import moment from "moment";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import CalendarDay from "~/components/CalendarDay";
import Dialog from "~/components/Dialog";
import MonthCalendar from "~/components/MonthCalendar";
import Touchable from "~/components/Touchable";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import { getMonth } from "~/lib/time";

/** Picks a local date from minDate to maxDate with one tap. value may be null. */
export default function DateDialog({
  title,
  value,
  minDate,
  maxDate,
  onChange,
  onDismiss,
}) {
  const { firstWeekday } = useCalendarPreferences();
  const [month, setMonth] = useState(getMonth(value ?? minDate));

  function renderDay(localDate) {
    const isSelected = localDate === value;
    const isDisabled = localDate < minDate || localDate > maxDate;
    function handlePress() {
      onDismiss();
      onChange(localDate);
    }
    return (
      <Touchable
        role="button"
        aria-label={moment(localDate).format("dddd D MMMM YYYY")}
        aria-selected={isSelected}
        disabled={isDisabled}
        style={[styles.day, isDisabled && styles.disabledDay]}
        onPress={handlePress}
      >
        <CalendarDay
          localDate={localDate}
          containerColor={isSelected ? "primary" : "surface"}
          contentColor={isSelected ? "onPrimary" : "onSurface"}
        />
      </Touchable>
    );
  }

  return (
    <Dialog
      title={title}
      actions={[{ label: "Cancel", onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      <View style={styles.calendar}>
        <MonthCalendar
          month={month}
          minMonth={getMonth(minDate)}
          maxMonth={getMonth(maxDate)}
          firstWeekday={firstWeekday}
          renderDay={renderDay}
          onMonthChange={setMonth}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The height of six weeks, so the month buttons stay in position.
  calendar: { minHeight: 330, marginHorizontal: -12 },
  day: { justifyContent: "center", minWidth: 0 },
  disabledDay: { opacity: 0.35 },
});
