import { getNotificationId } from "~/domain/notifications/notificationModel";

/** Listed triggers differ by platform and library, so the fire time is stored in data. */
export function serializeNotificationData({ at, payload }) {
  return { notificationJson: JSON.stringify({ at, payload }) };
}

/**
 * Returns { id, at, payload }, or null for a notification that the listing library did
 * not create. On Android each library also lists those of the other library and of the
 * location service, under an ID of its own making, sometimes with their data.
 */
export function parseNotificationData(id, data) {
  if (!data?.notificationJson) {
    return null;
  }
  const { at, payload } = JSON.parse(data.notificationJson);
  return getNotificationId(payload) === id ? { id, at, payload } : null;
}
