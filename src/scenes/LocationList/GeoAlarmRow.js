import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import Badge from "~/components/Badge";
import PlaceThumbnail from "~/components/PlaceThumbnail";
import SwitchCard from "~/components/SwitchCard";
import Text from "~/components/Text";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatDistance } from "~/lib/format";
import useIsCompactHeight from "~/theme/useIsCompactHeight";

import getStatusBadge from "./getStatusBadge";

export default function GeoAlarmRow({ geoAlarm }) {
  const { id, name, radiusM, repeating, enabled, ringByAt } = geoAlarm;
  const navigation = useNavigation();
  const { deleteGeoAlarm, setGeoAlarmEnabled } = useActions();
  const { formatClockTime } = useCalendarPreferences();
  const thumbnailSize = useIsCompactHeight() ? 48 : 72;
  const now = useCurrentTime();
  const statusBadge = useAppStore((state) =>
    getStatusBadge(geoAlarm, state, now),
  );
  const description = [
    formatDistance(radiusM),
    repeating ? "Every time" : "Once",
    ringByAt && `By ${formatClockTime(ringByAt)}`,
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <SwitchCard
      testID="location-row"
      label={`${name}, ${description}, ${statusBadge.label}`}
      switchProps={{
        testID: "location-switch",
        label: name,
        value: enabled,
        onChange: (isEnabled) =>
          setGeoAlarmEnabled({ geoAlarmId: id, enabled: isEnabled }),
      }}
      style={styles.content}
      onPress={() => navigation.navigate("LocationEditor", { geoAlarmId: id })}
      onDelete={() => deleteGeoAlarm(id)}
    >
      <PlaceThumbnail
        radiusM={radiusM}
        size={thumbnailSize}
        isMuted={!enabled}
      />
      <View style={styles.details}>
        <View style={styles.textBesideSwitch}>
          <Text variant="titleMedium">{name}</Text>
          <Text color="onSurfaceVariant">{description}</Text>
        </View>
        <Badge {...statusBadge} />
      </View>
    </SwitchCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", alignItems: "center", gap: 14, padding: 12 },
  details: { flex: 1, gap: 6 },
  textBesideSwitch: { marginRight: 62 },
});
