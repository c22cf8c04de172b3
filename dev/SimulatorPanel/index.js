import { ScrollView, StyleSheet } from "react-native";

import DeviceSection from "./DeviceSection";
import LocationSection from "./LocationSection";
import NotificationSection from "./NotificationSection";
import TimeSection from "./TimeSection";
import useDeviceSnapshot from "./useDeviceSnapshot";

export default function SimulatorPanel({ simulator }) {
  const snapshot = useDeviceSnapshot(simulator);
  return (
    <ScrollView
      role="complementary"
      aria-label="Simulator"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      {snapshot && (
        <>
          <TimeSection simulator={simulator} snapshot={snapshot} />
          <LocationSection simulator={simulator} snapshot={snapshot} />
          <NotificationSection
            title="Delivered"
            notifications={snapshot.deliveredNotifications}
            onTap={simulator.tapNotification}
          />
          <DeviceSection simulator={simulator} snapshot={snapshot} />
          <NotificationSection
            title="Pending"
            notifications={snapshot.scheduledNotifications}
          />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 400, height: 844, maxHeight: "100%" },
  content: { gap: 12 },
});
