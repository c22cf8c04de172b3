import { StyleSheet } from "react-native";

import { SCREEN_MARGIN } from "~/theme/metrics";

import Button from "./Button";

export default function FloatingButton({ label, onPress }) {
  return (
    <Button label={label} icon="plus" style={styles.button} onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    boxShadow: "0 6px 16px rgba(16, 42, 67, 0.28)",
  },
});
