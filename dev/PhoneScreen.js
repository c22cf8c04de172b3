import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import AppRoot from "~/app/AppRoot";
import Button from "~/components/Button";
import Text from "~/components/Text";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const SYSTEM_BAR_INSETS = { ...NO_INSETS, top: 44, bottom: 16 };

export default function PhoneScreen({ simulator, hasSystemBars }) {
  const app = useSyncExternalStore(simulator.onChange, simulator.getMountedApp);
  const isAppActive = useSyncExternalStore(
    simulator.onChange,
    simulator.services.appState.isActive,
  );

  return (
    <View testID="phone-screen" style={styles.screen}>
      <SafeAreaInsetsContext
        value={hasSystemBars ? SYSTEM_BAR_INSETS : NO_INSETS}
      >
        {app && <AppRoot app={app} />}
      </SafeAreaInsetsContext>
      {!isAppActive && (
        <View style={[StyleSheet.absoluteFill, styles.homeScreen]}>
          <Text variant="bodyLarge" color="onSky">
            {app ? "Earlybloom is in the background" : "Earlybloom is closed"}
          </Text>
          <Button
            variant="onSky"
            label="Open Earlybloom"
            onPress={() => simulator.launchApp()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  homeScreen: {
    alignItems: "center",
    justifyContent: "center",
    gap: 16,
    backgroundColor: "#0e1626",
  },
});
