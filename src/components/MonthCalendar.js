import moment from "moment";
import { StyleSheet, View } from "react-native";

import { getOrderedWeekdays } from "~/domain/alarms/repeatDays";
import { createRange } from "~/lib/collections";
import { addDays, getWeekday } from "~/lib/time";
import { COMPACT_FONT_SCALE } from "~/theme/metrics";

import MonthSelector from "./MonthSelector";
import Row from "./Row";
import Text from "./Text";

/** Returns rows of seven local dates, with null for the days of other months. */
function getWeeks(month, firstWeekday) {
  const firstDate = `${month}-01`;
  const leadingDayCount = (getWeekday(firstDate) - firstWeekday + 7) % 7;
  const weekCount = Math.ceil(
    (leadingDayCount + moment(firstDate).daysInMonth()) / 7,
  );
  return createRange(weekCount).map((weekIndex) =>
    createRange(7)
      .map((dayIndex) =>
        addDays(firstDate, weekIndex * 7 + dayIndex - leadingDayCount),
      )
      .map((localDate) => (localDate.startsWith(month) ? localDate : null)),
  );
}

/** A MonthSelector above the days of its month. renderDay(localDate) fills one cell. */
export default function MonthCalendar({
  month,
  firstWeekday,
  renderDay,
  ...selectorProps
}) {
  return (
    <View>
      <MonthSelector month={month} {...selectorProps} />
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {getOrderedWeekdays(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="labelSmall"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            isCentered
            style={styles.cell}
          >
            {moment.weekdaysMin(weekday)}
          </Text>
        ))}
      </Row>
      {getWeeks(month, firstWeekday).map((week, weekIndex) => (
        <Row key={weekIndex} gap={0}>
          {week.map((localDate, dayIndex) => (
            <View key={localDate ?? dayIndex} style={styles.cell}>
              {localDate && renderDay(localDate)}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { marginBottom: 4 },
  cell: { flex: 1 },
});
