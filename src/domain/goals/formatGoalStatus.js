import { formatCount, formatDate, formatDuration } from "~/lib/format";
import { DAY_MS, getElapsedMs } from "~/lib/time";

import { getEndTime, getWitherTime } from "./goalModel";

const END_STATE_NAMES = {
  completed: "Completed",
  failed: "Failed",
  abandoned: "Given up",
};

function formatTimeUntil(instant, now) {
  const durationMs = getElapsedMs(now, instant);
  return durationMs >= 2 * DAY_MS
    ? formatCount(Math.floor(durationMs / DAY_MS), "day")
    : formatDuration(durationMs);
}

/** Returns "3 days left", "Complete it within 6 days" or "Failed · 28 Dec". */
export default function formatGoalStatus(goal, now) {
  if (goal.state === "growing") {
    return `${formatTimeUntil(goal.deadline, now)} left`;
  }
  if (goal.state === "due") {
    return `Complete it within ${formatTimeUntil(getWitherTime(goal), now)}`;
  }
  return `${END_STATE_NAMES[goal.state]} · ${formatDate(getEndTime(goal), now)}`;
}
