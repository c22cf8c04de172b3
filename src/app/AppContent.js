import { useFonts } from "expo-font";

import { useEffect } from "react";
import { KeyboardAvoidingView, useColorScheme } from "react-native";
import ErrorBoundary from "react-native-error-boundary";
import { PaperProvider } from "react-native-paper";

import CrashScreen from "~/components/CrashScreen";
import useAppStore from "~/hooks/useAppStore";
import useServices from "~/hooks/useServices";
import RootNavigation from "~/navigation/RootNavigation";
import { DARK_THEME, LIGHT_THEME } from "~/theme/themes";
import { FONT_SOURCES } from "~/theme/typography";

function useSelectedTheme() {
  const preference = useAppStore(({ data }) => data.settings.colorScheme);
  const { device } = useServices();
  const systemColorScheme = useColorScheme();
  useEffect(() => {
    device.setColorScheme(preference);
  }, [device, preference]);
  const colorScheme = preference === "auto" ? systemColorScheme : preference;
  return colorScheme === "dark" ? DARK_THEME : LIGHT_THEME;
}

export default function AppContent() {
  const { device } = useServices();
  const theme = useSelectedTheme();
  const hydrationStatus = useAppStore((state) => state.hydrationStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error the system font is used: an alarm must still be solvable.
  const isLoaded =
    hydrationStatus !== "pending" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isLoaded) {
      device.hideSplashScreen();
    }
  }, [device, isLoaded]);

  if (!isLoaded) {
    return null;
  }
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, just as iOS does not.
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: theme.colors.background }}
    >
      <PaperProvider theme={theme}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <RootNavigation />
        </ErrorBoundary>
      </PaperProvider>
    </KeyboardAvoidingView>
  );
}
