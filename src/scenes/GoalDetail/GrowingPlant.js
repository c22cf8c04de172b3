import { useEffect } from "react";
import { StyleSheet } from "react-native";
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import PlantImage from "~/components/PlantImage";
import WindowScene from "~/components/WindowScene";
import { getPlantStage } from "~/domain/goals/goalModel";
import useCurrentTime from "~/hooks/useCurrentTime";
import { SCREEN_MARGIN } from "~/theme/metrics";
import useIsCompactHeight from "~/theme/useIsCompactHeight";

const SWAY_DEGREES = 2;
const SWAY_PERIOD_MS = 5200;
const HEIGHT_FRACTIONS = {
  seed: 0.6,
  sprout: 0.64,
  young: 0.8,
  withered: 0.78,
  mature: 0.92,
};

export default function GrowingPlant({ goal }) {
  const stage = getPlantStage(goal, useCurrentTime());
  const sceneHeight = useIsCompactHeight() ? 180 : 284;
  const growth = useSharedValue(1);
  const swayPhase = useSharedValue(0);
  const plantStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: growth.get() },
      { rotate: `${SWAY_DEGREES * Math.sin(swayPhase.get())}deg` },
    ],
  }));

  useEffect(() => {
    swayPhase.set(
      withRepeat(
        withTiming(2 * Math.PI, {
          duration: SWAY_PERIOD_MS,
          easing: Easing.linear,
        }),
        -1,
      ),
    );
  }, [swayPhase]);

  useEffect(() => {
    growth.set(0.3);
    growth.set(withSpring(1, { duration: 900, dampingRatio: 0.6 }));
  }, [growth, stage]);

  return (
    <WindowScene height={sceneHeight} style={styles.scene}>
      <PlantImage
        seedId={goal.seedId}
        potId={goal.potId}
        stage={stage}
        height={sceneHeight * HEIGHT_FRACTIONS[stage]}
        isCropped
        plantStyle={plantStyle}
      />
    </WindowScene>
  );
}

const styles = StyleSheet.create({
  scene: { marginHorizontal: -SCREEN_MARGIN },
});
