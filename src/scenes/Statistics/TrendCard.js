import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Row from "~/components/Row";
import Text from "~/components/Text";
import { getTaskTrend } from "~/domain/history/runStatistics";
import TASK_TYPES from "~/domain/tasks/taskTypes";
import { formatDecimal, formatPercentage } from "~/lib/format";

import TrendChart from "./TrendChart";

export default function TrendCard({ taskType, alarmRuns, now }) {
  const navigation = useNavigation();
  const { name, icon, metricName } = TASK_TYPES[taskType];
  const { points, accuracy } = getTaskTrend(alarmRuns, taskType);
  return (
    <Card testID={`trend-${taskType}`} style={styles.card}>
      <Row>
        <Icon name={icon} color="primary" />
        <Text role="heading" variant="titleMedium">
          {name}
        </Text>
        <Button
          variant="tonal"
          label="Practice"
          aria-label={`Practice ${name}`}
          isSmall
          style={styles.practiceButton}
          onPress={() => navigation.navigate("Practice", { taskType })}
        />
      </Row>
      {points.length === 0 ? (
        <Text color="onSurfaceVariant">
          Solve a {name.toLowerCase()} alarm to start your trend.
        </Text>
      ) : (
        <Text color="onSurfaceVariant">
          <Text variant="titleSmall">
            {formatDecimal(points.at(-1).value)} {metricName}
          </Text>
          {` · ${formatPercentage(accuracy)} right`}
        </Text>
      )}
      {points.length > 1 && (
        <TrendChart points={points} metricName={metricName} now={now} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 12 },
  practiceButton: { marginLeft: "auto" },
});
