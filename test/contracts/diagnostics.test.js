import {
  buildAlarmNotification,
  buildGoalNotification,
  FIRE_TIME,
} from "./notificationBuilders";
import {
  describeOnPlatform,
  setUpFakeServices,
  setUpRealServices,
} from "./setUpServices";

let diagnostics;
let notifier;
let native;

beforeEach(() => {
  ({ diagnostics, notifier, native } = setUpRealServices());
});

async function getFailingConditionIds() {
  const conditions = await diagnostics.getConditions();
  return Object.keys(conditions).filter((id) => !conditions[id]);
}

test("the fake and the real service agree on a phone with no failing condition", async () => {
  const fake = setUpFakeServices().diagnostics;

  expect(await diagnostics.getConditions()).toEqual(await fake.getConditions());
  expect(diagnostics.isMutedOnVibrate).toBe(fake.isMutedOnVibrate);
});

describeOnPlatform("ios", () => {
  test.each([
    [false, ["notificationSound"]],
    [null, []],
  ])("allowsSound %s fails %j", async (allowsSound, expected) => {
    native.notifications.state.allowsSound = allowsSound;

    expect(await getFailingConditionIds()).toEqual(expected);
  });

  test("the fix opens the app's settings", async () => {
    await diagnostics.fixCondition("notificationSound");

    expect(require("react-native").Linking.openSettings).toHaveBeenCalled();
  });
});

describeOnPlatform("android", () => {
  test.each([
    ["exactAlarms", "openAlarmPermissionSettings", { alarm: 0 }],
    ["fullScreen", "openNotificationSettings", { fullScreenIntent: 0 }],
    [
      "batteryOptimization",
      "openBatteryOptimizationSettings",
      { isBatteryOptimized: true },
    ],
  ])(
    "%s is detected and fixed with %s",
    async (conditionId, methodName, changes) => {
      Object.assign(native.notifyKit.state, changes);
      expect(await getFailingConditionIds()).toEqual([conditionId]);

      await diagnostics.fixCondition(conditionId);

      expect(native.notifyKit.mocks[methodName]).toHaveBeenCalled();
    },
  );

  test.each([
    ["blocked", { importance: 2 }],
    ["set to silent", { importance: 4 }],
    ["without a sound", { sound: null }],
  ])(
    "an alarm channel that is %s is detected and its settings open",
    async (_, changes) => {
      await notifier.schedule(FIRE_TIME, buildAlarmNotification().payload);
      const [channel] = native.notifications.channelsById.values();
      Object.assign(channel, changes);
      expect(await getFailingConditionIds()).toEqual(["notificationSound"]);

      await diagnostics.fixCondition("notificationSound");

      expect(
        native.notifyKit.mocks.openNotificationSettings,
      ).toHaveBeenCalledWith(channel.id);
    },
  );

  test("the channels fail no condition as the app creates them", async () => {
    await notifier.schedule(FIRE_TIME, buildAlarmNotification().payload);
    await notifier.schedule(
      FIRE_TIME,
      buildGoalNotification({ sound: "none" }).payload,
    );

    expect(await getFailingConditionIds()).toEqual([]);
  });

  test("the lowest alarm volume is detected and raised", async () => {
    native.volume.steps.alarm = 1;
    expect(await getFailingConditionIds()).toEqual(["alarmVolume"]);

    await diagnostics.fixCondition("alarmVolume");

    expect(await getFailingConditionIds()).toEqual([]);
  });

  test("a Samsung phone is muted on vibrate", () => {
    require("react-native").Platform.constants.Manufacturer = "samsung";

    const services = require("~/services/createServices").default();

    expect(services.diagnostics.isMutedOnVibrate).toBe(true);
  });
});
