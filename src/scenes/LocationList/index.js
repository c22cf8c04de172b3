import { FlatList, StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import EmptyState from "~/components/EmptyState";
import FloatingButton from "~/components/FloatingButton";
import PlaceThumbnail from "~/components/PlaceThumbnail";
import Text from "~/components/Text";
import ConditionBanner from "~/containers/ConditionBanner";
import { MAX_ENABLED_GEO_ALARM_COUNT } from "~/domain/geoAlarms/geoAlarmTransitions";
import useAppStore from "~/hooks/useAppStore";
import useLocationAdvice from "~/hooks/useLocationAdvice";
import usePositionUpdates from "~/hooks/usePositionUpdates";
import { countEnabled } from "~/lib/collections";
import { FLOATING_BUTTON_INSET, SCREEN_MARGIN } from "~/theme/metrics";

import GeoAlarmRow from "./GeoAlarmRow";

export default function LocationList({ navigation }) {
  const geoAlarms = useAppStore(({ data }) => data.geoAlarms);
  const advice = useLocationAdvice();
  const hasGeoAlarms = geoAlarms.length > 0;
  const enabledCount = countEnabled(geoAlarms);
  const addAction = {
    label: "Add place",
    onPress: () => navigation.navigate("LocationEditor"),
  };
  usePositionUpdates(hasGeoAlarms);

  return (
    <>
      <FlatList
        data={geoAlarms}
        renderItem={({ item }) => <GeoAlarmRow geoAlarm={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          hasGeoAlarms ? (
            <View>
              {advice && (
                <Banner
                  title={advice.title}
                  message={advice.message}
                  actions={[advice.action]}
                  style={styles.banner}
                />
              )}
              <ConditionBanner style={styles.banner} />
            </View>
          ) : null
        }
        ListFooterComponent={
          hasGeoAlarms ? (
            <Text color="onSurfaceVariant" isCentered style={styles.footer}>
              {enabledCount} of {MAX_ENABLED_GEO_ALARM_COUNT} switched on
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            renderArtwork={(size) => (
              <PlaceThumbnail radiusM={500} size={size} isRound />
            )}
            title="Never miss your stop"
            message="Mark a place you want to be warned about."
            action={addAction}
          />
        }
      />
      {hasGeoAlarms && <FloatingButton {...addAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: 12,
    paddingTop: 4,
    paddingHorizontal: SCREEN_MARGIN,
  },
  banner: { marginTop: 12 },
  footer: { marginBottom: FLOATING_BUTTON_INSET },
});
