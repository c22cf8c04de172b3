import { FlatList, StyleSheet, View } from "react-native";

import FloatingButton from "~/components/FloatingButton";
import PlantEmptyState from "~/components/PlantEmptyState";
import { isStandardAlarm } from "~/domain/alarms/alarmModel";
import useAppStore from "~/hooks/useAppStore";
import { FLOATING_BUTTON_INSET, SCREEN_MARGIN } from "~/theme/metrics";

import AlarmBanners from "./AlarmBanners";
import AlarmRow from "./AlarmRow";
import NextAlarmSummary from "./NextAlarmSummary";
import QuickActions from "./QuickActions";
import SkyBackdrop from "./SkyBackdrop";
import StreakCard from "./StreakCard";

function selectListedAlarms({ data }) {
  return data.alarms
    .filter(isStandardAlarm)
    .sort((first, second) => first.time.localeCompare(second.time));
}

function renderAlarm({ item }) {
  return (
    <View style={styles.section}>
      <AlarmRow alarm={item} />
    </View>
  );
}

export default function AlarmList({ navigation }) {
  const alarms = useAppStore(selectListedAlarms);
  const hasAlarms = alarms.length > 0;
  const addAction = {
    label: "Add alarm",
    onPress: () => navigation.navigate("AlarmEditor"),
  };

  return (
    <>
      <FlatList
        data={alarms}
        renderItem={renderAlarm}
        initialNumToRender={6}
        bounces={false}
        contentContainerStyle={[
          styles.list,
          hasAlarms && styles.listWithButton,
        ]}
        ListHeaderComponent={
          <>
            <SkyBackdrop>
              <NextAlarmSummary hasAlarms={hasAlarms} />
            </SkyBackdrop>
            <View style={styles.section}>
              <AlarmBanners />
              {hasAlarms && <StreakCard />}
              {hasAlarms && <QuickActions />}
            </View>
          </>
        }
        ListFooterComponent={hasAlarms ? null : QuickActions}
        ListFooterComponentStyle={styles.section}
        ListEmptyComponent={
          <PlantEmptyState
            plant={{
              seedId: "sunflower",
              potId: "alarm-clock",
              stage: "sprout",
            }}
            title="No alarms yet"
            message="Solve a short task to stop each alarm, and earn coins for your greenhouse."
            action={addAction}
          />
        }
      />
      {hasAlarms && <FloatingButton {...addAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 12, paddingBottom: 12 },
  listWithButton: { paddingBottom: FLOATING_BUTTON_INSET },
  section: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
});
