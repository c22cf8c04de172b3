import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import CoverableView from "~/components/CoverableView";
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
      <CoverableView isCovered={overlay !== null}>{children}</CoverableView>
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
