import { StyleSheet, View } from "react-native";

/** Fills its parent, and is hidden from screen readers while isCovered. */
export default function CoverableView({ isCovered, children }) {
  return (
    // Without collapsable, each change would detach and reattach all native children.
    <View aria-hidden={isCovered} collapsable={false} style={styles.view}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
