import { formatDistance } from "~/lib/format";
import { addMilliseconds, SECOND_MS } from "~/lib/time";

import { createNotification } from "./notificationModel";

export const ARRIVAL_REMINDER_INTERVAL_MS = 30 * SECOND_MS;

export function createArrivalNotification(
  { id, name, radiusM, cause, arrivedAt },
  settings,
) {
  const text =
    cause === "deadline"
      ? {
          title: `Time to check for ${name}`,
          body: "No arrival was detected in time. See where you are.",
        }
      : {
          title: `You’re arriving at ${name}`,
          body: `Within ${formatDistance(radiusM)} of your pin.`,
        };
  return createNotification(arrivedAt, {
    ...text,
    kind: "arrival",
    subjectKey: id,
    ringtoneId: settings.defaultRingtoneId,
  });
}

/** Takes the result of createArrivalNotification. */
export function createArrivalReminders({ at, payload }) {
  return [1, 2, 3].map((reminderNumber) =>
    createNotification(
      addMilliseconds(at, reminderNumber * ARRIVAL_REMINDER_INTERVAL_MS),
      {
        ...payload,
        kind: "arrivalReminder",
        key: `${payload.subjectKey}:${reminderNumber}`,
      },
    ),
  );
}
