import { useRef, useState } from "react";

import { isGoalActive } from "~/domain/goals/goalModel";
import TASK_TYPES from "~/domain/tasks/taskTypes";
import useAppStore from "~/hooks/useAppStore";
import useServices from "~/hooks/useServices";
import { SECOND_MS } from "~/lib/time";

import MathTaskView from "./MathTaskView";
import MemoryTaskView from "./MemoryTaskView";
import TypingTaskView from "./TypingTaskView";

// A longer time means that the user was asleep or away, not calculating.
const MAX_ATTEMPT_DURATION_MS = 90 * SECOND_MS;

/**
 * A view takes { item, solvedItemCount, isRetry, onSubmit(answer), onTimerRestart() }
 * and is remounted per item.
 */
const TASK_VIEWS = {
  math: MathTaskView,
  memory: MemoryTaskView,
  typing: TypingTaskView,
};

/** Presents items until the parent unmounts it. onAttempt gets { item, isCorrect, durationMs }. */
export default function TaskRunner({
  taskType,
  difficulty,
  solvedItemCount,
  onAttempt,
}) {
  const { clock, random } = useServices();
  const skillStatistics = useAppStore(({ data }) => data.skillStatistics);
  const goalTitles = useAppStore(({ data }) =>
    data.goals.filter(isGoalActive).map(({ title }) => title),
  );
  const task = TASK_TYPES[taskType];
  const TaskView = TASK_VIEWS[taskType];

  function createRound(previousRound, isRetry) {
    return {
      index: previousRound ? previousRound.index + 1 : 0,
      isRetry,
      startedAt: clock.getNow(),
      item: task.createItem({
        difficulty,
        getRandom: random.getRandom,
        previousItem: previousRound?.item,
        skillStatistics,
        goalTitles,
      }),
    };
  }

  const [round, setRound] = useState(() => createRound(null, false));
  const submittedRoundRef = useRef(null);

  function handleSubmit(answer) {
    // Two presses can arrive before the next render; only the first counts.
    if (submittedRoundRef.current === round) {
      return;
    }
    submittedRoundRef.current = round;
    const isCorrect = task.isAnswerCorrect(round.item, answer);
    const durationMs = Math.min(
      MAX_ATTEMPT_DURATION_MS,
      Math.max(0, clock.getNow() - round.startedAt),
    );
    setRound(createRound(round, !isCorrect));
    onAttempt({ item: round.item, isCorrect, durationMs });
  }

  return (
    <TaskView
      key={round.index}
      item={round.item}
      solvedItemCount={solvedItemCount}
      isRetry={round.isRetry}
      onSubmit={handleSubmit}
      onTimerRestart={() => setRound({ ...round, startedAt: clock.getNow() })}
    />
  );
}
