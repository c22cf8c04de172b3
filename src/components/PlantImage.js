import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { PLANT_ARTWORK, POT_ARTWORK } from "~/assets/images/artwork";
import { getCatalogItem } from "~/domain/wallet/inventory";

const CANVAS_WIDTH = 240;
const CANVAS_HEIGHT = 320;
// The soil is at (120, 227) on the canvas.
const SOIL_ORIGIN = "50% 71%";
// Cropping further would make wide pots overflow a square.
const MAX_PLANT_TOP = 150;
// One value for all pots keeps them to the same scale.
const POT_TOP = Math.min(...Object.values(POT_ARTWORK).map(({ top }) => top));

/**
 * Draws a plant on its pot, or the pot alone without seedId. isCropped removes the
 * empty top of the canvas, so that small plants fill height. plantStyle transforms
 * the plant around the soil.
 */
export default function PlantImage({
  seedId,
  potId,
  stage = "mature",
  height,
  isCropped = false,
  plantStyle,
}) {
  const pot = POT_ARTWORK[getCatalogItem(potId).imageKey];
  const plant = seedId && PLANT_ARTWORK[getCatalogItem(seedId).imageKey][stage];
  const contentTop = plant ? Math.min(plant.top, MAX_PLANT_TOP) : POT_TOP;
  const cropTop = isCropped ? contentTop : 0;
  const scale = height / (CANVAS_HEIGHT - cropTop);
  const canvas = [
    styles.canvas,
    { width: CANVAS_WIDTH * scale, height: CANVAS_HEIGHT * scale },
  ];

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { height, width: Math.min(height, CANVAS_WIDTH * scale) },
      ]}
    >
      <Image source={pot.source} recyclingKey={potId} style={canvas} />
      {plant && (
        <Animated.View
          testID={`plant-${seedId}-${stage}`}
          style={[canvas, styles.plant, plantStyle]}
        >
          <Image
            source={plant.source}
            recyclingKey={seedId}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", pointerEvents: "none" },
  canvas: { position: "absolute", bottom: 0 },
  plant: { transformOrigin: SOIL_ORIGIN },
});
