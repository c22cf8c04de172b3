import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import Text from "~/components/Text";
import calculateAlarmAward from "~/domain/alarms/calculateAlarmAward";
import {
  getRemainingSnoozeCount,
  SNOOZE_DURATION_MS,
} from "~/domain/alarms/runModel";
import useActions from "~/hooks/useActions";
import { formatCount, formatDuration } from "~/lib/format";

export default function SnoozeButton({ run }) {
  const { snoozeRun } = useActions();
  const penalty =
    calculateAlarmAward(run) -
    calculateAlarmAward({ ...run, snoozeCount: run.snoozeCount + 1 });
  return (
    <Button
      variant="scrim"
      icon="sleep"
      label={`Snooze ${formatDuration(SNOOZE_DURATION_MS)}`}
      isSmall
      style={styles.button}
      onPress={() => snoozeRun(run.id)}
    >
      <Text color="onSky">
        {penalty > 0 && `· −${formatCount(penalty, "coin")} `}
        {`· ${getRemainingSnoozeCount(run)} left`}
      </Text>
    </Button>
  );
}

const styles = StyleSheet.create({
  // It scrolls with the task instead of being fixed, so a keyboard leaves room for the task.
  button: {
    flexWrap: "wrap",
    alignContent: "center",
    gap: 5,
    minHeight: 52,
    marginTop: "auto",
  },
});
