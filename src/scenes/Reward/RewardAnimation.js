import LottieView from "lottie-react-native";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import rewardAnimation from "~/assets/animations/reward.json";
import CoinImage from "~/components/CoinImage";

// The rays extend past the layout box, behind the text below it.
const CANVAS_SCALE = 1.7;

export default function RewardAnimation({ height }) {
  const isMotionReduced = useReducedMotion();
  const canvasSize = {
    width: height * CANVAS_SCALE,
    height: height * CANVAS_SCALE,
  };
  const overflow = (canvasSize.height - height) / 2;
  return (
    <View
      aria-hidden
      style={[
        styles.container,
        { height: canvasSize.height, marginVertical: -overflow },
      ]}
    >
      {isMotionReduced ? (
        <CoinImage size={height / 2} />
      ) : (
        <View style={canvasSize}>
          <LottieView
            source={rewardAnimation}
            autoPlay
            loop={false}
            style={canvasSize}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: -16,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
