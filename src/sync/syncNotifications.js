import { shallow } from "zustand/vanilla/shallow";

function isUnchanged(notification, scheduledNotification) {
  return (
    notification.at === scheduledNotification?.at &&
    shallow(notification.payload, scheduledNotification.payload)
  );
}

/**
 * Cancels and schedules the difference between plan and the device. One failed request
 * does not stop the others; the first error is thrown at the end.
 *
 * An overdue notification about one of activeSubjectKeys is left for the system to
 * deliver late. shouldRescheduleAll ignores what the device lists as scheduled.
 */
export default async function syncNotifications(
  notifier,
  { plan, activeSubjectKeys, now, shouldRescheduleAll },
) {
  const scheduledNotifications = await notifier.getScheduledNotifications();
  const scheduledById = new Map(
    scheduledNotifications.map((entry) => [entry.id, entry]),
  );
  const plannedIds = new Set(plan.map(({ id }) => id));
  const isAwaitingDelivery = ({ at, payload }) =>
    Date.parse(at) <= now && activeSubjectKeys.includes(payload.subjectKey);
  const errors = [];
  const collectError = (error) => errors.push(error);

  // Cancel first: iOS drops requests above its limit without an error.
  for (const notification of scheduledNotifications) {
    if (!plannedIds.has(notification.id) && !isAwaitingDelivery(notification)) {
      await notifier.cancel(notification.id).catch(collectError);
    }
  }
  for (const notification of plan) {
    if (
      shouldRescheduleAll ||
      !isUnchanged(notification, scheduledById.get(notification.id))
    ) {
      await notifier
        .schedule(new Date(notification.at), notification.payload)
        .catch(collectError);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
