import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import useActions from "~/hooks/useActions";
import useOverlay from "./useOverlay";

/**
 * Covers children with the scene that the state demands. An overlay is not a route, so
 * no gesture removes it, and a form or dialog under it keeps what the user entered.
 */
export default function OverlayHost({ children }) {
  const overlay = useOverlay();
  const { setRingingAcknowledged } = useActions();

  useEffect(() => {
    Keyboard.dismiss();
    setRingingAcknowledged(false);
  }, [overlay?.key, setRingingAcknowledged]);

  return (
    <>
      <View aria-hidden={overlay !== null} style={styles.content}>
        <Portal.Host>{children}</Portal.Host>
      </View>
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

const styles = StyleSheet.create({
  content: { flex: 1 },
});
