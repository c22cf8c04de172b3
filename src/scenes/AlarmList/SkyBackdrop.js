import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, Path } from "react-native-svg";

import Stars from "~/components/Stars";

/** Continues the header as a sky with hills: a sunrise in the light theme, a moon in the dark. */
export default function SkyBackdrop({ children }) {
  const { colors, dark } = useTheme();
  return (
    <LinearGradient colors={colors.headerGradient} locations={[0.5, 1]}>
      {dark && <Stars height={110} widthPercentage={48} />}
      <Svg aria-hidden width={144} height={124} style={styles.celestialBody}>
        {dark ? (
          <Path
            d="M82 2A28 28 0 1 0 106 45A26 26 0 0 1 82 2Z"
            fill={colors.moon}
          />
        ) : (
          <>
            <Circle cx={76} cy={80} r={68} fill={colors.sun} opacity={0.14} />
            <Circle cx={76} cy={80} r={50} fill={colors.sun} opacity={0.26} />
            <Circle cx={76} cy={80} r={34} fill={colors.sun} />
          </>
        )}
      </Svg>
      <Svg
        aria-hidden
        width="100%"
        height={50}
        viewBox="0 0 390 50"
        preserveAspectRatio="none"
        style={styles.hills}
      >
        <Path
          d="M0 26C60 8 120 10 190 18S330 32 390 4V50H0Z"
          fill={colors.hill}
        />
        <Path
          d="M0 37C70 29 130 31 200 38S340 46 390 29V51H0Z"
          fill={colors.background}
        />
      </Svg>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  celestialBody: { position: "absolute", right: 4, bottom: 2 },
  hills: { position: "absolute", bottom: -1 },
});
