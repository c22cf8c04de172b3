import { createRange } from "~/lib/collections";

import installNativeModules from "./nativeModules/installNativeModules";
import {
  buildAlarmNotification,
  buildGoalNotification,
  FIRE_TIME,
} from "./notificationBuilders";
import {
  describeOnPlatform,
  flushPromises,
  setUpRealServices,
} from "./setUpServices";

let notifier;
let native;

beforeEach(() => {
  ({ notifier, native } = setUpRealServices());
});

test("ignores a notification that the app did not create", async () => {
  const entry = { library: "location", id: "481756", data: {} };
  const handleTap = jest.fn();
  notifier.onTap(handleTap);
  native.tray.addEntry(entry);

  native.notifications.tapEntry(entry);

  expect(await notifier.getDeliveredNotifications()).toEqual([]);
  expect(handleTap).not.toHaveBeenCalled();
});

test("reports the tap that launched the app", async () => {
  const { id, payload } = buildGoalNotification();
  await notifier.schedule(FIRE_TIME, payload);
  const entry = native.notifications.requestsById.get(id);
  const handleTap = jest.fn();

  installNativeModules().notifications.tapEntry(entry);
  require("~/services/createServices").default().notifier.onTap(handleTap);

  expect(handleTap.mock.calls).toEqual([[payload]]);
});

test("reads the permission once for many requests", async () => {
  for (const index of createRange(50)) {
    await notifier.schedule(
      FIRE_TIME,
      buildAlarmNotification({ key: index }).payload,
    );
  }

  expect(native.notifications.mocks.getPermissionsAsync).toHaveBeenCalledTimes(
    1,
  );
});

test.each([
  ["default", true],
  ["none", false],
])("sound %s is audible in the active app: %s", async (sound, isAudible) => {
  const { id, payload } = buildGoalNotification({ sound });

  await notifier.presentNotification(payload);
  await flushPromises();

  expect(native.tray.getEntries()[0].content.sound).toBe(isAudible);
  expect(
    native.notifications.mocks.handleNotificationAsync,
  ).toHaveBeenCalledWith(
    id,
    expect.objectContaining({ shouldPlaySound: isAudible }),
  );
});

describeOnPlatform("ios", () => {
  test("an alarm is time-sensitive and names its sound file", async () => {
    const { id, payload } = buildAlarmNotification();

    await notifier.schedule(FIRE_TIME, payload);

    expect(native.notifications.requestsById.get(id).content).toMatchObject({
      title: "Gym",
      sound: "dewdrops.wav",
      interruptionLevel: "timeSensitive",
    });
  });

  test.each([
    [true, "2027-01-11T07:00Z"],
    [false, "2027-01-11T06:00Z"],
  ])(
    "with followsLocalTime %s, a move to London fires at %s",
    async (followsLocalTime, expected) => {
      const { id, payload } = buildAlarmNotification({ followsLocalTime });
      await notifier.schedule(FIRE_TIME, payload);

      setTimeZone("Europe/London");

      expect(native.notifications.getFireTime(id)).toBe(Date.parse(expected));
    },
  );

  test("a reminder in the second pass of a repeated hour keeps its instant", async () => {
    const { id, payload } = buildAlarmNotification({ kind: "alarmReminder" });
    const at = new Date("2027-10-31T02:01+01:00");

    await notifier.schedule(at, payload);

    expect(native.notifications.getFireTime(id)).toBe(at.getTime());
  });

  test("a time between two seconds rounds up", async () => {
    const { id, payload } = buildGoalNotification();

    await notifier.schedule(new Date("2027-01-11T06:00:00.400Z"), payload);

    expect(native.notifications.getFireTime(id)).toBe(
      Date.parse("2027-01-11T06:00:01Z"),
    );
  });
});

describeOnPlatform("android", () => {
  async function scheduleAlarm(overrides) {
    const { id, payload } = buildAlarmNotification(overrides);
    await notifier.schedule(FIRE_TIME, payload);
    return native.notifyKit.triggersById.get(id);
  }

  test("an alarm uses the system alarm clock", async () => {
    const { AlarmType } = require("react-native-notify-kit");

    const { trigger } = await scheduleAlarm();

    expect(trigger).toMatchObject({
      timestamp: FIRE_TIME.getTime(),
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  });

  test("an alarm loops in the alarm category and opens the app", async () => {
    const { notification } = await scheduleAlarm();

    expect(notification.android).toMatchObject({
      category: "alarm",
      loopSound: true,
      pressAction: { launchActivity: "default" },
      fullScreenAction: { launchActivity: "default" },
    });
  });

  test("an alarm's channel plays its ringtone on the alarm stream", async () => {
    const { AndroidAudioUsage } = require("expo-notifications");

    const { notification } = await scheduleAlarm();

    expect(
      native.notifications.channelsById.get(notification.android.channelId),
    ).toMatchObject({
      sound: "dewdrops.wav",
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
    });
  });

  test("each channel is created once", async () => {
    for (const ringtoneId of ["dewdrops", "bell_tower", "dewdrops"]) {
      await scheduleAlarm({ ringtoneId });
    }

    expect(
      native.notifications.mocks.setNotificationChannelAsync,
    ).toHaveBeenCalledTimes(2);
  });

  test.each([
    ["alarmOccurrence", 117_000],
    ["alarmReminder", 117_000],
    ["alarmSnooze", 117_000],
    ["arrival", 27_000],
    ["arrivalReminder", 27_000],
  ])("%s times out after %d ms", async (kind, expected) => {
    const { notification } = await scheduleAlarm({ kind });

    expect(notification.android.timeoutAfter).toBe(expected);
  });

  test("title and body are escaped as HTML", async () => {
    const { notification } = await scheduleAlarm({
      title: "<b>Gym",
      body: "R&D",
    });

    expect(notification).toMatchObject({
      title: "&lt;b&gt;Gym",
      body: "R&amp;D",
    });
  });

  test.each([
    ["default", "default"],
    ["none", null],
  ])("sound %s uses a channel whose sound is %s", async (sound, expected) => {
    const { id, payload } = buildGoalNotification({ sound });

    await notifier.schedule(FIRE_TIME, payload);

    const { channelId } = native.notifications.requestsById.get(id).trigger;
    expect(native.notifications.channelsById.get(channelId).sound).toBe(
      expected,
    );
  });

  test("a background event without a notification is ignored", async () => {
    const handleDelivery = jest.fn();
    notifier.onDelivery(handleDelivery);
    native.appState.setState("background");

    await native.notifyKit.emitAppBlocked();

    expect(handleDelivery).not.toHaveBeenCalled();
  });
});
