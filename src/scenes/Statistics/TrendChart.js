import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, Path } from "react-native-svg";

import Row from "~/components/Row";
import Text from "~/components/Text";
import { formatDate, formatDecimal } from "~/lib/format";

const PLOT_HEIGHT = 104;
const PLOT_PADDING = 8;

function AxisLabel({ children }) {
  return (
    <Text variant="bodySmall" color="onSurfaceVariant">
      {children}
    </Text>
  );
}

/** points is an array of at least two { at, value }, oldest first. */
export default function TrendChart({ points, metricName, now }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const values = points.map(({ value }) => value);
  const minValue = Math.max(0, Math.ceil(Math.min(...values)) - 1);
  const maxValue = Math.floor(Math.max(...values)) + 1;
  const bottom = PLOT_HEIGHT - PLOT_PADDING;
  const pixels = values.map((value, index) => ({
    x: (index / (values.length - 1)) * (width - PLOT_PADDING),
    y:
      bottom -
      ((value - minValue) / (maxValue - minValue)) * (bottom - PLOT_PADDING),
  }));
  const linePath = `M${pixels.map(({ x, y }) => `${x} ${y}`).join("L")}`;
  const describePoint = ({ at, value }) =>
    `${formatDecimal(value)} on ${formatDate(at, now)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${metricName} over ${points.length} alarms, from ${describePoint(points[0])} to ${describePoint(points.at(-1))}`}
      style={styles.chart}
    >
      <View style={styles.valueAxis}>
        <AxisLabel>{maxValue}</AxisLabel>
        <AxisLabel>{minValue}</AxisLabel>
      </View>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={PLOT_HEIGHT}>
          <Path
            d={`M0 ${PLOT_PADDING}H${width}M0 ${bottom}H${width}`}
            stroke={colors.outlineVariant}
          />
          <Path
            d={`${linePath}V${bottom}H0Z`}
            fill={colors.primary}
            opacity={0.12}
          />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle
            cx={pixels.at(-1).x}
            cy={pixels.at(-1).y}
            r={5}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </Svg>
        <Row isSpread>
          <AxisLabel>{formatDate(points[0].at, now)}</AxisLabel>
          <AxisLabel>{formatDate(points.at(-1).at, now)}</AxisLabel>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 8, marginTop: 4 },
  valueAxis: {
    alignItems: "flex-end",
    justifyContent: "space-between",
    height: PLOT_HEIGHT,
  },
  plot: { flex: 1 },
});
