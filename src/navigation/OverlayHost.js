import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import ErrorBoundary from "react-native-error-boundary";
import CoverableView from "~/components/CoverableView";
import CrashScreen from "~/components/CrashScreen";
import useActions from "~/hooks/useActions";
import useOverlay from "./useOverlay";

/**
 * Covers children with the scene that the state demands. An overlay is not a route, so
 * no gesture removes it, and a form or dialog under it keeps what the user entered.
 */
export default function OverlayHost({ children }) {
  const overlay = useOverlay();
  const { setPreviewRingtoneId, setRingingAcknowledged } = useActions();

  useEffect(() => {
    Keyboard.dismiss();
    setRingingAcknowledged(false);
    setPreviewRingtoneId(null);
  }, [overlay?.key, setPreviewRingtoneId, setRingingAcknowledged]);

  return (
    <>
      <CoverableView isCovered={overlay !== null}>
        {/* A crash under an overlay must not take away the task that stops the alarm. */}
        <ErrorBoundary FallbackComponent={CrashScreen}>
          {children}
        </ErrorBoundary>
      </CoverableView>
      {overlay && (
        <View
          testID="overlay"
          style={StyleSheet.absoluteFill}
          onTouchStart={() => setRingingAcknowledged(true)}
        >
          {overlay}
        </View>
      )}
    </>
  );
}
