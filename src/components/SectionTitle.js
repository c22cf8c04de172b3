import { StyleSheet } from "react-native";

import Text from "./Text";

export default function SectionTitle({ children }) {
  return (
    <Text
      role="heading"
      variant="titleSmall"
      color="onSurfaceVariant"
      style={styles.title}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 4, marginHorizontal: 4 },
});
