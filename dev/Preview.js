import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { LIGHT_THEME } from "~/theme/themes";

import PhoneScreen from "./PhoneScreen";
import SimulatorPanel from "./SimulatorPanel";

const MIN_WIDTH_WITH_PANEL = 800;

export default function Preview({ simulator, hasSystemBars }) {
  const isWide = useWindowDimensions().width >= MIN_WIDTH_WITH_PANEL;
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <View style={[styles.page, isWide && styles.widePage]}>
        <View style={isWide ? styles.phoneFrame : styles.page}>
          <PhoneScreen
            simulator={simulator}
            hasSystemBars={isWide || hasSystemBars}
          />
        </View>
        {isWide && <SimulatorPanel simulator={simulator} />}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  widePage: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 24,
    padding: 16,
    backgroundColor: "#d0d8e4",
  },
  phoneFrame: {
    width: 390,
    height: 844,
    maxHeight: "100%",
    borderRadius: 36,
    overflow: "hidden",
    boxShadow: "0 12px 40px rgba(16, 42, 67, 0.25)",
  },
});
