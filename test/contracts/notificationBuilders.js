import { createNotification } from "~/domain/notifications/notificationModel";

/** Monday 07:00 in Europe/Berlin, the morning after NOW. */
export const FIRE_TIME = new Date("2027-01-11T06:00:00.000Z");

export function buildAlarmNotification(overrides) {
  return createNotification(FIRE_TIME, {
    kind: "alarmOccurrence",
    subjectKey: "alarm-1",
    title: "Gym",
    body: "Time to get up.",
    ringtoneId: "dewdrops",
    followsLocalTime: true,
    ...overrides,
  });
}

export function buildGoalNotification(overrides) {
  return createNotification(FIRE_TIME, {
    kind: "goalDeadline",
    subjectKey: "goal-1",
    goalId: "goal-1",
    title: "Run 10 km",
    body: "Your plant is fully grown.",
    ...overrides,
  });
}
