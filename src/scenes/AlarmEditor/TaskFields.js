import { useNavigation } from "@react-navigation/native";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import Row from "~/components/Row";
import SegmentedControl from "~/components/SegmentedControl";
import TaskTypePicker from "~/components/TaskTypePicker";
import Text from "~/components/Text";
import { BASE_AWARDS } from "~/domain/alarms/calculateAlarmAward";
import DIFFICULTIES from "~/domain/tasks/difficulties";
import { MIN_TOUCH_SIZE } from "~/theme/metrics";

const DIFFICULTY_OPTIONS = Object.entries(DIFFICULTIES).map(
  ([value, { name }]) => ({
    value,
    label: `${name} +${BASE_AWARDS[value]}`,
  }),
);

export default function TaskFields() {
  const navigation = useNavigation();
  const { field: taskType } = useController({ name: "taskType" });
  const { field: difficulty } = useController({ name: "difficulty" });
  return (
    <Card style={styles.card}>
      <Row isSpread style={styles.header}>
        <Text role="heading" variant="titleMedium">
          Task to stop it
        </Text>
        <Button
          variant="text"
          label="Try it"
          isSmall
          onPress={() =>
            navigation.navigate("Practice", {
              taskType: taskType.value,
              difficulty: difficulty.value,
            })
          }
        />
      </Row>
      <TaskTypePicker value={taskType.value} onChange={taskType.onChange} />
      <SegmentedControl
        label="Difficulty"
        options={DIFFICULTY_OPTIONS}
        value={difficulty.value}
        onChange={difficulty.onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 12, paddingTop: 0 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -8,
    marginLeft: 4,
    marginRight: -10,
  },
});
