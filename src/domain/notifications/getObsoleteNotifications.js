import { sortBy } from "~/lib/collections";

import getActiveSubjectKeys from "./getActiveSubjectKeys";

/**
 * Returns the delivered notifications to remove from the notification center. Of those
 * with a ringtone only the newest stays, because Android can silence a notification
 * while another is displayed. It stays until isRingingAcknowledged: the app can start
 * behind the lock screen, where the notification may be the only audible source.
 */
export default function getObsoleteNotifications(
  deliveredNotifications,
  data,
  isRingingAcknowledged,
) {
  const activeSubjectKeys = getActiveSubjectKeys(data);
  const isActive = ({ payload }) =>
    activeSubjectKeys.includes(payload.subjectKey);
  const hasRingtone = ({ payload }) => payload.sound === "ringtone";
  const newestRingingNotification = sortBy(
    deliveredNotifications.filter(isActive).filter(hasRingtone),
    ({ at }) => Date.parse(at),
  ).at(-1);
  const retainedNotification = isRingingAcknowledged
    ? null
    : newestRingingNotification;

  return deliveredNotifications.filter(
    (notification) =>
      !isActive(notification) ||
      (hasRingtone(notification) && notification !== retainedNotification),
  );
}
