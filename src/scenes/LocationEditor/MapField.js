import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { useTheme } from "react-native-paper";

import GridMap from "~/components/GridMap";
import { zoomViewport } from "~/components/GridMap/projection";
import { getLatestPosition } from "~/domain/geoAlarms/motion";
import useAppStore from "~/hooks/useAppStore";
import useIsOnline from "~/hooks/useIsOnline";
import useServices from "~/hooks/useServices";

import MapControls from "./MapControls";

export default function MapField({ pin, viewport, onViewportChange, onPress }) {
  const { colors, dark } = useTheme();
  const { TileMap } = useServices();
  const isOnline = useIsOnline();
  const position = useAppStore(({ motion }) => getLatestPosition(motion));
  const radiusM = useWatch({ name: "radiusM" });
  const MapView = TileMap && isOnline ? TileMap : GridMap;

  function handlePress(coordinates) {
    Keyboard.dismiss();
    onPress(coordinates);
  }

  return (
    <>
      <MapView
        viewport={viewport}
        pin={pin}
        radiusM={radiusM}
        position={position}
        colors={colors}
        isDark={dark}
        onViewportChange={onViewportChange}
        onPress={handlePress}
      />
      <MapControls
        hasPosition={position !== null}
        onLocate={() => onViewportChange(null)}
        onZoom={(zoomFactor) =>
          onViewportChange(zoomViewport(viewport, zoomFactor))
        }
      />
    </>
  );
}
