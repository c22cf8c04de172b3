import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { createRange } from "~/lib/collections";
import { formatDistance } from "~/lib/format";

import PinShape from "../PinShape";
import Text from "../Text";
import { getRoundDistanceM } from "./projection";

const MAX_SCALE_BAR_WIDTH = 120;
// Far enough to leave the screen; dashing a line to a point on another continent would stall.
const MAX_LINE_LENGTH = 4000;

function createGridPath({ width, height }, offset, cellSize) {
  const getLinePositions = (length, shift) =>
    createRange(Math.ceil(length / cellSize) + 1).map(
      (index) => index * cellSize + (shift % cellSize),
    );
  return [
    ...getLinePositions(width, offset.x).map((x) => `M${x} 0V${height}`),
    ...getLinePositions(height, offset.y).map((y) => `M0 ${y}H${width}`),
  ].join("");
}

function getLineProps(start, end) {
  const fraction = Math.min(
    1,
    MAX_LINE_LENGTH / Math.hypot(end.x - start.x, end.y - start.y),
  );
  return {
    x1: start.x,
    y1: start.y,
    x2: start.x + fraction * (end.x - start.x),
    y2: start.y + fraction * (end.y - start.y),
  };
}

export default function GridDrawing({
  size,
  projection,
  gridOffset,
  pin,
  radiusM,
  position,
}) {
  const { colors } = useTheme();
  const { metersPerPixel, getPixel } = projection;
  const scaleDistanceM = getRoundDistanceM(
    MAX_SCALE_BAR_WIDTH * metersPerPixel,
  );
  const scaleBarWidth = scaleDistanceM / metersPerPixel;
  const pinPixel = pin && getPixel(pin);
  const positionPixel = position && getPixel(position);

  return (
    <View style={styles.drawing}>
      <Svg {...size}>
        <Path
          d={createGridPath(size, gridOffset, scaleBarWidth / 2)}
          stroke={colors.mapLine}
          strokeWidth={1}
        />
        {pin && (
          <Circle
            cx={pinPixel.x}
            cy={pinPixel.y}
            r={radiusM / metersPerPixel}
            fill={colors.primary}
            fillOpacity={0.14}
            stroke={colors.primary}
            strokeWidth={2}
          />
        )}
        {pin && position && (
          <Line
            {...getLineProps(pinPixel, positionPixel)}
            stroke={colors.onSurfaceVariant}
            strokeWidth={2}
            strokeDasharray="3 6"
            strokeLinecap="round"
          />
        )}
        {position && (
          <>
            <Circle
              cx={positionPixel.x}
              cy={positionPixel.y}
              r={20}
              fill={colors.position}
              opacity={0.22}
            />
            <Circle
              cx={positionPixel.x}
              cy={positionPixel.y}
              r={8}
              fill={colors.position}
              stroke={colors.onSky}
              strokeWidth={3}
            />
          </>
        )}
        {pin && <PinShape {...pinPixel} color={colors.pin} />}
      </Svg>
      <View style={styles.scale}>
        <Text variant="bodySmall" allowFontScaling={false} isCentered>
          {formatDistance(scaleDistanceM)}
        </Text>
        <View
          style={[
            styles.scaleBar,
            { width: scaleBarWidth, borderColor: colors.onSurfaceVariant },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute", pointerEvents: "none" },
  scale: { position: "absolute", left: 18, bottom: 36 },
  scaleBar: { height: 6, marginTop: -3, borderWidth: 2, borderTopWidth: 0 },
});
