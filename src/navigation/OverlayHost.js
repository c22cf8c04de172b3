import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";

import selectOverlay from "./selectOverlay";

/**
 * Covers children with the scene that the state demands. An overlay is not a route, so
 * no gesture removes it, and a form or dialog under it keeps what the user entered.
 */
export default function OverlayHost({ children }) {
  const { Scene, key, ...sceneProps } = useAppStore(selectOverlay) ?? {};
  const { setRingingAcknowledged } = useActions();

  useEffect(() => {
    Keyboard.dismiss();
    setRingingAcknowledged(false);
  }, [Scene, key, setRingingAcknowledged]);

  return (
    <>
      <View aria-hidden={Boolean(Scene)} style={styles.content}>
        <Portal.Host>{children}</Portal.Host>
      </View>
      {Scene && (
        <View
          testID="overlay"
          style={StyleSheet.absoluteFill}
          onTouchStart={() => setRingingAcknowledged(true)}
        >
          <Scene key={key} {...sceneProps} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
