import { getWitherTime } from "~/domain/goals/goalModel";
import { addMilliseconds, DAY_MS } from "~/lib/time";

import { createNotification } from "./notificationModel";

export default function createGoalNotifications(goal) {
  const commonFields = {
    subjectKey: goal.id,
    goalId: goal.id,
    title: goal.title,
  };
  return [
    createNotification(goal.deadline, {
      ...commonFields,
      kind: "goalDeadline",
      body: "Your plant is fully grown. Mark the goal complete to keep it.",
    }),
    createNotification(addMilliseconds(getWitherTime(goal), -DAY_MS), {
      ...commonFields,
      kind: "goalWitherWarning",
      body: "Your plant withers tomorrow. Mark the goal complete to keep it.",
    }),
  ];
}
