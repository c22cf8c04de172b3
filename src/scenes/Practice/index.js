import { useState } from "react";

import GradientScreen from "~/components/GradientScreen";
import IconButton from "~/components/IconButton";
import Row from "~/components/Row";
import SegmentedControl from "~/components/SegmentedControl";
import Text from "~/components/Text";
import DIFFICULTIES from "~/domain/tasks/difficulties";
import TASK_TYPES from "~/domain/tasks/taskTypes";

import PracticeRound from "./PracticeRound";

const DIFFICULTY_OPTIONS = Object.entries(DIFFICULTIES).map(
  ([value, { name }]) => ({ value, label: name }),
);

export default function Practice({ navigation, route }) {
  const { taskType } = route.params;
  const [difficulty, setDifficulty] = useState(
    route.params.difficulty ?? "easy",
  );
  return (
    <GradientScreen gradient="ringingGradient">
      <Row>
        <IconButton
          icon="close"
          label="Close"
          color="onSky"
          onPress={() => navigation.goBack()}
        />
        <Text role="heading" variant="titleLarge" color="onSky">
          {TASK_TYPES[taskType].name} practice
        </Text>
      </Row>
      <SegmentedControl
        label="Difficulty"
        options={DIFFICULTY_OPTIONS}
        value={difficulty}
        onChange={setDifficulty}
      />
      <PracticeRound
        key={difficulty}
        taskType={taskType}
        difficulty={difficulty}
      />
    </GradientScreen>
  );
}
