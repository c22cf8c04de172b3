import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import PlantImage from "~/components/PlantImage";
import Text from "~/components/Text";
import useIsCompactHeight from "~/theme/useIsCompactHeight";

export default function EmptyGreenhouseCard() {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <PlantImage
        seedId="daisy"
        potId="terracotta"
        height={useIsCompactHeight() ? 90 : 150}
        isCropped
      />
      <Text role="heading" variant="titleLarge" isCentered>
        Complete a goal to fill your shelves.
      </Text>
      <Button
        icon="sprout"
        label="Plant a goal"
        onPress={() => navigation.navigate("GoalEditor")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    marginTop: 36,
    marginHorizontal: 32,
    padding: 20,
  },
});
