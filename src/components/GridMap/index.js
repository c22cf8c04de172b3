import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { formatCoordinates } from "~/lib/format";
import useThemedStyles from "~/theme/useThemedStyles";

import GridDrawing from "./GridDrawing";
import { createProjection, zoomViewport } from "./projection";

const ACCESSIBILITY_ACTIONS = [
  { name: "activate", label: "Drop a pin at the center" },
];

/**
 * A map without tiles, with the props of the TileMap service. onViewportChange receives
 * an updater function, because several gesture events can arrive between two renders.
 */
export default function GridMap({
  viewport,
  onViewportChange,
  pin,
  radiusM,
  position,
  onPress,
}) {
  const styles = useThemedStyles(buildStyles);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [gridOffset, setGridOffset] = useState({ x: 0, y: 0 });
  const projection = createProjection(viewport, size);

  function handlePan({ changeX, changeY }) {
    const nextCenter = {
      x: size.width / 2 - changeX,
      y: size.height / 2 - changeY,
    };
    setGridOffset(({ x, y }) => ({ x: x + changeX, y: y + changeY }));
    onViewportChange((current) => ({
      ...current,
      ...createProjection(current, size).getCoordinates(nextCenter),
    }));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(handlePan);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      onViewportChange((current) => zoomViewport(current, scaleChange)),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .withTestId("grid-map-tap")
    .onStart((pixel) => onPress(projection.getCoordinates(pixel)));

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}
    >
      <View
        accessible
        testID="grid-map"
        role="img"
        aria-label={
          pin
            ? `Map with a pin at ${formatCoordinates(pin)}`
            : "Map without a pin"
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() =>
          onPress({ lat: viewport.lat, lng: viewport.lng })
        }
        style={styles.map}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {size.width > 0 && size.height > 0 && (
          <GridDrawing
            size={size}
            projection={projection}
            gridOffset={gridOffset}
            pin={pin}
            radiusM={radiusM}
            position={position}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const buildStyles = ({ colors }) => ({
  map: { flex: 1, overflow: "hidden", backgroundColor: colors.mapBackground },
});
