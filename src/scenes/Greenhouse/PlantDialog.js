import moment from "moment";
import { StyleSheet, View } from "react-native";

import Dialog from "~/components/Dialog";
import PlantImage from "~/components/PlantImage";
import Text from "~/components/Text";
import WindowScene from "~/components/WindowScene";
import { formatPlantName } from "~/domain/wallet/inventory";
import useAppStore from "~/hooks/useAppStore";
import { findById } from "~/lib/collections";
import { CARD_RADIUS } from "~/theme/metrics";
import useIsCompactHeight from "~/theme/useIsCompactHeight";

export default function PlantDialog({ plant, onDismiss }) {
  const goal = useAppStore(({ data }) => findById(data.goals, plant.goalId));
  const sceneHeight = useIsCompactHeight() ? 220 : 310;
  return (
    <Dialog
      actions={[{ label: "Close", onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      <WindowScene height={sceneHeight} style={styles.scene}>
        <PlantImage
          seedId={plant.seedId}
          potId={plant.potId}
          height={sceneHeight * 0.94}
        />
      </WindowScene>
      <Text role="heading" variant="headlineSmall" isCentered>
        {goal.title}
      </Text>
      <View>
        <Text variant="titleSmall" color="success" isCentered>
          Completed {moment(goal.completedAt).format("D MMMM YYYY")}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {formatPlantName(plant)}
        </Text>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scene: { borderRadius: CARD_RADIUS },
});
