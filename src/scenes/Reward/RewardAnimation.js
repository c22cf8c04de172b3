import LottieView from "lottie-react-native";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import darkAnimation from "~/assets/animations/rewardDark.json";
import lightAnimation from "~/assets/animations/rewardLight.json";
import CoinImage from "~/components/CoinImage";

// The rays extend past the layout box, behind the text below it.
const CANVAS_SCALE = 1.7;

export default function RewardAnimation({ height }) {
  const animation = useTheme().dark ? darkAnimation : lightAnimation;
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
            source={animation}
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
