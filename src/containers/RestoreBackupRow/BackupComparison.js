import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import Row from "~/components/Row";
import Text from "~/components/Text";
import { isStandardAlarm } from "~/domain/alarms/alarmModel";
import { getBalance } from "~/domain/wallet/wallet";
import useAppStore from "~/hooks/useAppStore";
import { formatNumber } from "~/lib/format";

const COUNTERS = {
  Alarms: (data) => data.alarms.filter(isStandardAlarm).length,
  Places: (data) => data.geoAlarms.length,
  Goals: (data) => data.goals.length,
  Plants: (data) => data.greenhousePlants.length,
  Coins: getBalance,
};

function ComparisonRow({ name, currentValue, backupValue, ...rowProps }) {
  return (
    <Row style={styles.row} {...rowProps}>
      <Text style={styles.name}>{name}</Text>
      <Text color="onSurfaceVariant" style={styles.value}>
        {currentValue}
      </Text>
      <Text variant="titleSmall" style={styles.value}>
        {backupValue}
      </Text>
    </Row>
  );
}

export default function BackupComparison({ backupData }) {
  const currentData = useAppStore((state) =>
    state.hydrationStatus === "ready" ? state.data : null,
  );
  return (
    <View>
      <ComparisonRow aria-hidden currentValue="Now" backupValue="Backup" />
      <Divider />
      {Object.entries(COUNTERS).map(([name, getCount]) => {
        const currentValue = currentData
          ? formatNumber(getCount(currentData))
          : "Unknown";
        const backupValue = formatNumber(getCount(backupData));
        return (
          <ComparisonRow
            key={name}
            accessible
            aria-label={`${name}: ${currentValue} now, ${backupValue} in the backup`}
            name={name}
            currentValue={currentValue}
            backupValue={backupValue}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 5 },
  name: { flex: 1 },
  value: { flex: 1, textAlign: "right" },
});
