import Slider from "@react-native-community/slider";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import ChoiceChips from "~/components/ChoiceChips";
import Row from "~/components/Row";
import Text from "~/components/Text";
import {
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  RADIUS_STEP_M,
} from "~/domain/geoAlarms/geoAlarmSchema";
import { formatDistance } from "~/lib/format";
import { MIN_TOUCH_SIZE } from "~/theme/metrics";

const RADIUS_PRESETS = [
  { value: 200, label: "Walk" },
  { value: 500, label: "Bus" },
  { value: 2000, label: "Train" },
];

export default function RadiusField() {
  const { colors } = useTheme();
  const { field } = useController({ name: "radiusM" });
  const formattedRadius = formatDistance(field.value);
  return (
    <View style={styles.field}>
      <Row isSpread>
        <Text variant="titleMedium">Wake me within</Text>
        <Text variant="titleMedium" color="primary">
          {formattedRadius}
        </Text>
      </Row>
      <Slider
        testID="radius-slider"
        accessibilityLabel={`Radius, ${formattedRadius}`}
        value={field.value}
        minimumValue={MIN_RADIUS_M}
        maximumValue={MAX_RADIUS_M}
        step={RADIUS_STEP_M}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        thumbSize={24}
        style={styles.slider}
        onValueChange={field.onChange}
      />
      <ChoiceChips
        options={RADIUS_PRESETS}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: 6 },
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -4 },
});
