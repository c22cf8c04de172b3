import { View } from "react-native";

import { createRange } from "~/lib/collections";
import { padTwoDigits, parseTime, serializeTime } from "~/lib/time";
import { TILE_RADIUS } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

import Text from "../Text";
import Wheel, { WHEEL_ITEM_HEIGHT } from "./Wheel";

const createPaddedOption = (value) => ({ value, label: padTwoDigits(value) });
const MINUTE_OPTIONS = createRange(60).map(createPaddedOption);
const HOUR_OPTIONS_24 = createRange(24).map(createPaddedOption);
const HOUR_OPTIONS_12 = createRange(12).map((value) => ({
  value,
  label: String(value || 12),
}));
const PERIOD_OPTIONS = [
  { value: 0, label: "AM" },
  { value: 12, label: "PM" },
];

/** value is "HH:mm" on either kind of clock. */
export default function TimeWheels({ value, onChange, uses24HourClock }) {
  const styles = useThemedStyles(buildStyles);
  const { hour, minute } = parseTime(value);
  const periodOffset = !uses24HourClock && hour >= 12 ? 12 : 0;
  const changeTime = (changes) =>
    onChange(serializeTime({ hour, minute, ...changes }));

  return (
    <View style={styles.wheels}>
      <View style={styles.selectionBand} />
      <Wheel
        key={uses24HourClock ? "24-hour" : "12-hour"}
        testID="hour-wheel"
        label="Hour"
        options={uses24HourClock ? HOUR_OPTIONS_24 : HOUR_OPTIONS_12}
        value={hour - periodOffset}
        onChange={(wheelHour) => changeTime({ hour: wheelHour + periodOffset })}
      />
      <Text
        aria-hidden
        variant="headlineLarge"
        allowFontScaling={false}
        style={styles.colon}
      >
        :
      </Text>
      <Wheel
        testID="minute-wheel"
        label="Minute"
        options={MINUTE_OPTIONS}
        value={minute}
        onChange={(wheelMinute) => changeTime({ minute: wheelMinute })}
      />
      {!uses24HourClock && (
        <Wheel
          testID="period-wheel"
          label="AM or PM"
          options={PERIOD_OPTIONS}
          value={periodOffset}
          onChange={(offset) => changeTime({ hour: (hour % 12) + offset })}
        />
      )}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  wheels: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  selectionBand: {
    position: "absolute",
    width: 256,
    height: WHEEL_ITEM_HEIGHT + 6,
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  colon: { marginBottom: 4 },
});
