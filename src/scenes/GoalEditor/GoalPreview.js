import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import CoinImage from "~/components/CoinImage";
import PlantImage from "~/components/PlantImage";
import Row from "~/components/Row";
import Text from "~/components/Text";
import WindowScene from "~/components/WindowScene";
import { resolveDeadline } from "~/domain/goals/goalDeadline";
import { calculateGoalAward } from "~/domain/goals/goalModel";
import { formatPlantName } from "~/domain/wallet/inventory";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatCount } from "~/lib/format";
import { TILE_RADIUS } from "~/theme/metrics";

export default function GoalPreview() {
  const [seedId, potId, deadlineChoice] = useWatch({
    name: ["seedId", "potId", "deadlineChoice"],
  });
  const now = useCurrentTime();
  const award = calculateGoalAward(now, resolveDeadline(deadlineChoice, now));
  return (
    <Card testID="goal-preview" style={styles.card}>
      <WindowScene height={132} style={styles.scene}>
        <PlantImage seedId={seedId} potId={potId} height={122} />
      </WindowScene>
      <View style={styles.details}>
        <Text color="onSurfaceVariant">When you complete it</Text>
        <Text variant="titleMedium">{formatPlantName({ seedId, potId })}</Text>
        <Row gap={6}>
          <CoinImage />
          <Text variant="titleMedium">+{formatCount(award, "coin")}</Text>
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 14, padding: 10 },
  scene: { width: 124, borderRadius: TILE_RADIUS },
  details: { flex: 1, gap: 6 },
});
