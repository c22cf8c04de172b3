import { useState } from "react";

import Card from "~/components/Card";
import PlantEmptyState from "~/components/PlantEmptyState";
import ShortcutCard from "~/components/ShortcutCard";
import TaskRunner from "~/containers/TaskRunner";
import TASK_TYPES from "~/domain/tasks/taskTypes";
import useActions from "~/hooks/useActions";
import { sumBy } from "~/lib/collections";
import { formatCount, formatShortDuration } from "~/lib/format";

export default function PracticeRound({ taskType, difficulty }) {
  const { recordSkillAttempt } = useActions();
  const [attempts, setAttempts] = useState([]);
  const wrongAttempts = attempts.filter(({ isCorrect }) => !isCorrect);
  const solvedItemCount = attempts.length - wrongAttempts.length;

  function handleAttempt(attempt) {
    setAttempts([...attempts, attempt]);
    recordSkillAttempt({ difficulty, attempt });
  }

  if (solvedItemCount < TASK_TYPES[taskType].itemCount) {
    return (
      <TaskRunner
        taskType={taskType}
        difficulty={difficulty}
        solvedItemCount={solvedItemCount}
        onAttempt={handleAttempt}
      />
    );
  }
  const duration = formatShortDuration(
    sumBy(attempts, ({ durationMs }) => durationMs),
  );
  const mistakes =
    wrongAttempts.length === 0
      ? "no mistakes"
      : formatCount(wrongAttempts.length, "mistake");
  return (
    <>
      <Card>
        <PlantEmptyState
          plant={{ seedId: "sunflower", potId: "sunrise" }}
          title="Solved"
          message={`That took ${duration}, with ${mistakes}.`}
          action={{
            label: "Practice again",
            icon: "refresh",
            onPress: () => setAttempts([]),
          }}
        />
      </Card>
      <ShortcutCard item={wrongAttempts.at(-1)?.item} />
    </>
  );
}
