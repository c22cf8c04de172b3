import moment from "moment";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import CalendarDay from "~/components/CalendarDay";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import MonthCalendar from "~/components/MonthCalendar";
import Row from "~/components/Row";
import Statistic from "~/components/Statistic";
import Text from "~/components/Text";
import { getMedianWakeDurationMs } from "~/domain/history/runStatistics";
import { getDayResults } from "~/domain/history/streak";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import { formatShortDuration } from "~/lib/format";

const DAY_APPEARANCES = {
  solved: {
    description: "solved",
    containerColor: "sun",
    contentColor: "onSun",
  },
  missed: {
    description: "missed",
    containerColor: "errorContainer",
    contentColor: "error",
  },
  open: {
    description: "snoozed",
    containerColor: "primaryContainer",
    contentColor: "primary",
  },
  none: { description: "no alarm", contentColor: "onSurfaceVariant" },
};

export default function MorningsCard({ alarmRuns, monthProps }) {
  const { firstWeekday } = useCalendarPreferences();
  const monthRuns = alarmRuns.filter(({ localDate }) =>
    localDate.startsWith(monthProps.month),
  );
  const dayResults = getDayResults(monthRuns);
  const countDays = (result) =>
    Object.values(dayResults).filter((dayResult) => dayResult === result)
      .length;
  const wakeDurationMs = getMedianWakeDurationMs(monthRuns);

  function renderDay(localDate) {
    const result = dayResults[localDate] ?? "none";
    const { description, ...colors } = DAY_APPEARANCES[result];
    return (
      <View
        accessible
        aria-label={`${moment(localDate).format("D MMMM")}, ${description}`}
        style={styles.day}
      >
        <CalendarDay localDate={localDate} {...colors} />
        {result === "missed" && (
          <View style={styles.missMark}>
            <Icon name="close-circle" size={14} color="error" />
          </View>
        )}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <MonthCalendar
        {...monthProps}
        firstWeekday={firstWeekday}
        renderDay={renderDay}
      />
      <Divider />
      {Object.keys(dayResults).length === 0 ? (
        <Text color="onSurfaceVariant" isCentered>
          No alarm rang this month. Each morning that you solve turns gold.
        </Text>
      ) : (
        <Row>
          <Statistic value={countDays("solved")} label="solved" />
          <Statistic value={countDays("missed")} label="missed" />
          {wakeDurationMs !== null && (
            <Statistic
              value={formatShortDuration(wakeDurationMs)}
              label="usually to get up"
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingHorizontal: 12 },
  day: { paddingVertical: 4 },
  missMark: { position: "absolute", top: 1, left: "50%", marginLeft: 7 },
});
