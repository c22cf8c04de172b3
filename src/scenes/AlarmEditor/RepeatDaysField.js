import moment from "moment";
import { useController } from "react-hook-form";
import { View } from "react-native";

import ChoiceChips from "~/components/ChoiceChips";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import {
  findRepeatPreset,
  getOrderedWeekdays,
  REPEAT_PRESETS,
  toggleWeekday,
} from "~/domain/alarms/repeatDays";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import { COMPACT_FONT_SCALE, PILL_RADIUS } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

import useSetSchedule from "./useSetSchedule";

const PRESET_OPTIONS = REPEAT_PRESETS.map((preset) => ({
  value: preset,
  label: preset.name,
}));

export default function RepeatDaysField() {
  const styles = useThemedStyles(buildStyles);
  const { field } = useController({ name: "repeatDays" });
  const { firstWeekday } = useCalendarPreferences();
  const selectedPreset = findRepeatPreset(field.value);
  const setSchedule = useSetSchedule();
  const setRepeatDays = (repeatDays) => setSchedule({ repeatDays });

  function renderToggle(weekday) {
    const isChecked = field.value.includes(weekday);
    const name = moment.weekdays(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={name}
        aria-checked={isChecked}
        style={styles.target}
        onPress={() => setRepeatDays(toggleWeekday(field.value, weekday))}
      >
        <View style={[styles.toggle, isChecked && styles.checkedToggle]}>
          <Text
            variant="titleSmall"
            color={isChecked ? "onPrimary" : "onSurfaceVariant"}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {name[0]}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.toggles}>
        {getOrderedWeekdays(firstWeekday).map(renderToggle)}
      </View>
      <ChoiceChips
        options={PRESET_OPTIONS}
        value={selectedPreset}
        onChange={(preset) =>
          setRepeatDays(preset === selectedPreset ? [] : preset.repeatDays)
        }
      />
    </>
  );
}

const buildStyles = ({ colors }) => ({
  toggles: { flexDirection: "row", marginTop: 4, marginHorizontal: -2 },
  // Seven targets share the width, also where it is less than seven times the minimum.
  target: {
    flex: 1,
    justifyContent: "center",
    minWidth: 0,
    paddingHorizontal: 2,
  },
  toggle: {
    alignItems: "center",
    justifyContent: "center",
    aspectRatio: 1,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.background,
  },
  checkedToggle: { backgroundColor: colors.primary },
});
