import { StyleSheet, View } from "react-native";

import Text from "~/components/Text";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import useNextRing from "~/hooks/useNextRing";
import { formatDuration } from "~/lib/format";

export default function NextAlarmSummary({ hasAlarms }) {
  const { now, nextRing } = useNextRing();
  const { formatDayAndTime } = useCalendarPreferences();

  function getLines() {
    if (nextRing) {
      return [
        "Next alarm in",
        formatDuration(nextRing - now),
        formatDayAndTime(nextRing, now),
      ];
    }
    return hasAlarms
      ? ["Nothing will ring", "Alarms off", "Switch one on below"]
      : ["Welcome to", "Earlybloom", "Good days start on time"];
  }

  const [overline, headline, caption] = getLines();
  return (
    <View accessible style={styles.summary}>
      <Text color="onSky">{overline}</Text>
      <Text variant="headlineLarge" color="onSky">
        {headline}
      </Text>
      <Text color="onSky">{caption}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingTop: 6,
    paddingBottom: 56,
    paddingLeft: 20,
    paddingRight: 108,
  },
});
