import { StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import { SCREEN_MARGIN } from "~/theme/metrics";

export default function WriteFailureBanner() {
  const hasWriteFailed = useAppStore((state) => state.hasWriteFailed);
  const { persistData } = useActions();
  if (!hasWriteFailed) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        tone="error"
        icon="content-save-alert-outline"
        title="Your changes aren’t saved yet"
        message="Your phone may be full. Free up some space, and Earlybloom will keep trying."
        actions={[{ label: "Try again", onPress: persistData }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
