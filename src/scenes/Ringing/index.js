import { View } from "react-native";

import GradientScreen from "~/components/GradientScreen";
import Text from "~/components/Text";
import CurrentTimeDisplay from "~/containers/CurrentTimeDisplay";
import TaskRunner from "~/containers/TaskRunner";
import { getAlarmTitle } from "~/domain/alarms/alarmModel";
import { getRemainingSnoozeCount } from "~/domain/alarms/runModel";
import useActions from "~/hooks/useActions";
import useBackPress from "~/hooks/useBackPress";
import useIsCompactHeight from "~/theme/useIsCompactHeight";

import SnoozeButton from "./SnoozeButton";

export default function Ringing({ run }) {
  const { recordRunAttempt } = useActions();
  const isCompact = useIsCompactHeight();
  useBackPress();

  return (
    <GradientScreen gradient="ringingGradient">
      <View style={{ marginBottom: isCompact ? 0 : 10 }}>
        <CurrentTimeDisplay
          variant={isCompact ? "headlineMedium" : "displayLarge"}
          color="onSky"
        />
        <Text
          role="heading"
          variant="titleMedium"
          color="onSky"

          isCentered
        >
          {getAlarmTitle(run)}
        </Text>
      </View>
      <TaskRunner
        taskType={run.taskType}
        difficulty={run.difficulty}
        solvedItemCount={run.solvedItemCount}
        onAttempt={(attempt) => recordRunAttempt({ runId: run.id, attempt })}
      />
      {getRemainingSnoozeCount(run) > 0 && <SnoozeButton run={run} />}
    </GradientScreen>
  );
}
