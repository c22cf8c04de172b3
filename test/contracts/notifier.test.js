import { NOW } from "~test/builders";

import {
  buildAlarmNotification,
  buildGoalNotification,
  FIRE_TIME,
} from "./notificationBuilders";
import {
  flushPromises,
  PLATFORM,
  setUpFakeServices,
  setUpRealServices,
} from "./setUpServices";

function setUpFakeNotifier() {
  const { notifier, appState } = setUpFakeServices();
  return {
    notifier,
    setPermission: notifier.controls.setPermission,
    enterBackground: () => appState.controls.setActive(false),
    deliverNotification: notifier.controls.deliverNotification,
    tapNotification: ({ id }) =>
      notifier.controls.tapNotification(id, () => {}),
  };
}

function setUpRealNotifier() {
  const { notifier, native } = setUpRealServices();
  return {
    notifier,
    setPermission(permission) {
      native.notifications.state.permission = permission;
    },
    enterBackground: () => native.appState.setState("background"),
    async deliverNotification({ id }) {
      const isExpoRequest = native.notifications.requestsById.has(id);
      await (
        isExpoRequest ? native.notifications : native.notifyKit
      ).deliverNotification(id);
      await flushPromises();
    },
    tapNotification({ id }) {
      const entry = native.tray
        .getEntries()
        .find((candidate) => candidate.id === id);
      const library =
        entry.library === "expo" ? native.notifications : native.notifyKit;
      return library.tapEntry(entry);
    },
  };
}

describe.each([
  ["fake", setUpFakeNotifier],
  ["real", setUpRealNotifier],
])("%s notifier", (_, setUpNotifier) => {
  let notifier;
  let controls;

  beforeEach(() => {
    ({ notifier, ...controls } = setUpNotifier());
  });

  test.each([
    ["granted", { isGranted: true, canAskAgain: true }],
    ["undetermined", { isGranted: false, canAskAgain: true }],
    ["denied", { isGranted: false, canAskAgain: false }],
  ])("reports the %s permission", async (permission, expected) => {
    controls.setPermission(permission);

    expect(await notifier.getPermission()).toEqual(expected);
  });

  test("schedules as soon as a request grants the permission", async () => {
    const { id, payload } = buildAlarmNotification();
    controls.setPermission("undetermined");
    await notifier.getPermission();

    await notifier.requestPermission();

    expect(await notifier.schedule(FIRE_TIME, payload)).toBe(id);
  });

  describe.each([
    ["ringtone", buildAlarmNotification()],
    ["default", buildGoalNotification()],
  ])("with sound %s", (sound, notification) => {
    const { id, payload } = notification;

    test("lists a scheduled notification unchanged", async () => {
      expect(await notifier.schedule(FIRE_TIME, payload)).toBe(id);

      expect(await notifier.getScheduledNotifications()).toEqual([
        notification,
      ]);
    });

    test("replaces a notification with the same ID", async () => {
      const at = "2027-01-12T06:00:00.000Z";
      await notifier.schedule(FIRE_TIME, payload);

      await notifier.schedule(new Date(at), payload);

      expect(await notifier.getScheduledNotifications()).toEqual([
        { id, at, payload },
      ]);
    });

    test("cancels a notification", async () => {
      await notifier.schedule(FIRE_TIME, payload);

      await notifier.cancel(id);

      expect(await notifier.getScheduledNotifications()).toEqual([]);
    });

    test("refuses a time that is not in the future", async () => {
      expect(await notifier.schedule(new Date(NOW), payload)).toBeNull();
    });

    test("refuses requests without permission", async () => {
      controls.setPermission("denied");

      expect(await notifier.schedule(FIRE_TIME, payload)).toBeNull();
      expect(await notifier.presentNotification(payload)).toBeNull();
    });

    test("presents a notification in place of its scheduled request", async () => {
      await controls.enterBackground();
      await notifier.schedule(FIRE_TIME, payload);

      await notifier.presentNotification(payload);

      expect(await notifier.getDeliveredNotifications()).toEqual([
        { id, at: NOW, payload },
      ]);
      expect(await notifier.getScheduledNotifications()).toEqual([]);
    });

    test("dismisses a delivered notification", async () => {
      await controls.enterBackground();
      await notifier.presentNotification(payload);

      await notifier.dismissNotification(id);

      expect(await notifier.getDeliveredNotifications()).toEqual([]);
    });

    test("keeps a delivered notification when its ID is cancelled", async () => {
      await controls.enterBackground();
      await notifier.presentNotification(payload);

      await notifier.cancel(id);

      expect(await notifier.getDeliveredNotifications()).toHaveLength(1);
    });

    test("reports a delivery to the active app", async () => {
      const handleDelivery = jest.fn();
      notifier.onDelivery(handleDelivery);
      await notifier.schedule(FIRE_TIME, payload);

      await controls.deliverNotification(notification);

      expect(handleDelivery.mock.calls).toEqual([[payload]]);
    });

    test("hides only an iOS ringtone while the app is active", async () => {
      const isHidden = PLATFORM === "ios" && sound === "ringtone";
      await notifier.schedule(FIRE_TIME, payload);

      await controls.deliverNotification(notification);

      expect(await notifier.getDeliveredNotifications()).toEqual(
        isHidden ? [] : [notification],
      );
    });

    test("reports only an Android ringtone in the background", async () => {
      const isReported = PLATFORM === "android" && sound === "ringtone";
      const handleDelivery = jest.fn();
      notifier.onDelivery(handleDelivery);
      await notifier.schedule(FIRE_TIME, payload);
      await controls.enterBackground();

      await controls.deliverNotification(notification);

      expect(handleDelivery).toHaveBeenCalledTimes(isReported ? 1 : 0);
    });

    test("reports a tap to subscribed handlers only", async () => {
      const handleTap = jest.fn();
      const unsubscribedHandler = jest.fn();
      notifier.onTap(handleTap);
      const unsubscribe = notifier.onTap(unsubscribedHandler);
      unsubscribe();
      await controls.enterBackground();
      await notifier.presentNotification(payload);

      await controls.tapNotification(notification);

      expect(handleTap.mock.calls).toEqual([[payload]]);
      expect(unsubscribedHandler).not.toHaveBeenCalled();
    });
  });
});
