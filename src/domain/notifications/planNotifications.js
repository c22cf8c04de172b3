import { isAwakeCheck } from "~/domain/alarms/awakeCheck";
import { getUpcomingAlarms } from "~/domain/alarms/pendingOccurrences";
import { isRunOpen } from "~/domain/alarms/runModel";
import { getDeadlineArrivals } from "~/domain/geoAlarms/arrivals";
import { isGoalActive } from "~/domain/goals/goalModel";
import { sortBy } from "~/lib/collections";

import {
  createAwakePrompt,
  createOccurrenceNotifications,
  createOccurrenceReminders,
  createRunNotifications,
  markLastOccurrences,
} from "./alarmNotifications";
import {
  createArrivalNotification,
  createArrivalReminders,
} from "./arrivalNotifications";
import createGoalNotifications from "./createGoalNotifications";

const ADVANCE_REMINDER_ALARM_COUNT = 3;
const MIN_URGENT_NOTIFICATION_COUNT = 6;

function sortFutureNotifications(notifications, now) {
  const getFireTime = ({ at }) => Date.parse(at);
  return sortBy(
    notifications.filter((notification) => getFireTime(notification) > now),
    getFireTime,
  );
}

/**
 * Returns every notification that should be pending at now, at most pendingLimit.
 * needsAdvanceReminders is true when JavaScript may not run at the next occurrence.
 */
export default function planNotifications(
  data,
  now,
  { pendingLimit, needsAdvanceReminders },
) {
  const occurrencesByAlarm = getUpcomingAlarms(data, now).map((upcomingAlarm) =>
    createOccurrenceNotifications(upcomingAlarm, data),
  );
  const nextOccurrences = occurrencesByAlarm.map(([occurrence]) => occurrence);
  const laterOccurrences = occurrencesByAlarm.flatMap((occurrences) =>
    occurrences.slice(1),
  );
  const advanceReminders = needsAdvanceReminders
    ? nextOccurrences
        .slice(0, ADVANCE_REMINDER_ALARM_COUNT)
        .flatMap(createOccurrenceReminders)
    : [];
  const runNotifications = data.alarmRuns
    .filter(isRunOpen)
    .flatMap((run) => createRunNotifications(run, data.settings));

  const arrivalReminders = data.arrivals
    .map((arrival) => createArrivalNotification(arrival, data.settings))
    .flatMap(createArrivalReminders);
  const arrivalDeadlines = getDeadlineArrivals(data.geoAlarms).map((arrival) =>
    createArrivalNotification(arrival, data.settings),
  );
  const goalNotifications = data.goals
    .filter(isGoalActive)
    .flatMap(createGoalNotifications);

  const awakePrompts = data.alarms.filter(isAwakeCheck).map(createAwakePrompt);

  const firstRings = [...nextOccurrences, ...arrivalDeadlines];
  const priorityGroups = [
    // Many overlapping runs share their reminders rather than displace a first ring.
    sortFutureNotifications(
      [...runNotifications, ...arrivalReminders, ...awakePrompts],
      now,
    ).slice(
      0,
      Math.max(MIN_URGENT_NOTIFICATION_COUNT, pendingLimit - firstRings.length),
    ),
    firstRings,
    [...advanceReminders, ...arrivalDeadlines.flatMap(createArrivalReminders)],
    [...laterOccurrences, ...goalNotifications],
  ];
  const plan = priorityGroups
    .flatMap((group) => sortFutureNotifications(group, now))
    .slice(0, pendingLimit);
  return markLastOccurrences(plan, data.alarms);
}
