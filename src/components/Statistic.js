import { StyleSheet, View } from "react-native";

import Text from "./Text";

/** A large value above its label. Several in a Row share its width. */
export default function Statistic({ value, label }) {
  return (
    <View accessible style={styles.statistic}>
      <Text variant="headlineMedium" isCentered>
        {value}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, flexShrink: 1, alignSelf: "flex-start" },
});
