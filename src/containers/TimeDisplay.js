import { StyleSheet } from "react-native";

import Text from "~/components/Text";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import { getTimeParts } from "~/lib/format";
import { COMPACT_FONT_SCALE } from "~/theme/metrics";

/** Shows time ("HH:mm") in the device's clock format, with a smaller AM or PM. */
export default function TimeDisplay({ time, color, ...textProps }) {
  const { uses24HourClock } = useCalendarPreferences();
  const { digits, period } = getTimeParts(time, uses24HourClock);
  return (
    <Text color={color} {...textProps}>
      {digits}
      {period && (
        <Text
          variant="labelLarge"
          color={color}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.period}
        >
          {` ${period}`}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A line height on nested text would replace that of the digits and clip them.
  period: { fontSize: 18, lineHeight: undefined },
});
