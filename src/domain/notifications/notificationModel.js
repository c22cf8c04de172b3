/*
 * A notification is { id, at, payload }, with at as an ISO string. A payload has:
 * - kind and key, which together form the ID
 * - subjectKey: the occurrence key, arrival ID or goal ID that it is about
 * - title and body, as plain text
 * - sound: "ringtone" (with ringtoneId), "default" or "none"
 * - followsLocalTime: true if it should move with the device's time zone
 */

export function getNotificationId({ kind, key }) {
  return `${kind}:${key}`;
}

export function createNotification(instant, payloadFields) {
  const payload = {
    key: payloadFields.subjectKey,
    sound: payloadFields.ringtoneId ? "ringtone" : "default",
    followsLocalTime: false,
    ...payloadFields,
  };
  return {
    id: getNotificationId(payload),
    at: new Date(instant).toISOString(),
    payload,
  };
}
