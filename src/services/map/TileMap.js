import { StyleSheet, View } from "react-native";
import MapView, { Circle, Marker } from "react-native-maps";

import { convertToCoordinate } from "./mapRegions";
import useMapCamera from "./useMapCamera";

const CIRCLE_FILL_ALPHA_HEX = "29";
// Keeps the provider's logo and legal link above the editor's sheet, and the center in position.
const MAP_PADDING = { top: 24, right: 0, bottom: 24, left: 0 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function ThemedMap({
  viewport,
  onViewportChange,
  pin,
  radiusM,
  position,
  onPress,
  colorScheme,
  colors,
}) {
  const cameraProps = useMapCamera(viewport, onViewportChange);

  function handlePress({ nativeEvent: { coordinate } }) {
    onPress({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      {...cameraProps}
      testID="tile-map"
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      mapPadding={MAP_PADDING}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled
      onPress={handlePress}
      // On Google Maps, a tap on a station or another point of interest fires only this.
      onPoiClick={handlePress}
    >
      {pin && (
        <Circle
          center={convertToCoordinate(pin)}
          radius={radiusM}
          strokeWidth={2}
          strokeColor={colors.primary}
          fillColor={`${colors.primary}${CIRCLE_FILL_ALPHA_HEX}`}
        />
      )}
      {pin && (
        <Marker
          accessibilityLabel="Your pin"
          coordinate={convertToCoordinate(pin)}
          pinColor={colors.pin}
          zIndex={1}
        />
      )}
      {position && (
        <Marker
          accessibilityLabel="Your position"
          coordinate={convertToCoordinate(position)}
          anchor={CENTER_ANCHOR}
        >
          <View
            style={[styles.positionDot, { backgroundColor: colors.primary }]}
          />
        </Marker>
      )}
    </MapView>
  );
}

/**
 * Fills its parent. viewport is { lat, lng, spanM }: the center, and the meters across the
 * shorter side. pin and position are { lat, lng } or null. colors has 6-digit hex values.
 */
export default function TileMap({ isDark, ...mapProps }) {
  const colorScheme = isDark ? "dark" : "light";
  // Android reads userInterfaceStyle only when it creates the map.
  return (
    <ThemedMap key={colorScheme} colorScheme={colorScheme} {...mapProps} />
  );
}

const styles = StyleSheet.create({
  positionDot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: "white",
  },
});
