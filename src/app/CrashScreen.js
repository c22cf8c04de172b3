import { StyleSheet } from "react-native";

import EmptyState from "~/components/EmptyState";
import PlantImage from "~/components/PlantImage";
import ScrollScreen from "~/components/ScrollScreen";

function renderArtwork(size) {
  return (
    <PlantImage
      seedId="tulip"
      potId="kintsugi"
      stage="withered"
      height={size * 0.75}
      isCropped
    />
  );
}

export default function CrashScreen({ resetError }) {
  return (
    <ScrollScreen contentStyle={styles.content}>
      <EmptyState
        renderArtwork={renderArtwork}
        title="Something went wrong"
        message="This screen couldn’t be shown. Your alarms are still set, and your plants are safe."
        action={{ label: "Try again", icon: "refresh", onPress: resetError }}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 64 },
});
