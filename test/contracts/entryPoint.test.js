import allowLoggedErrors from "~test/allowLoggedErrors";
import {
  buildAlarm,
  buildData,
  buildGeoAlarm,
  buildPosition,
  buildStorageEntries,
  EVERY_DAY,
} from "~test/builders";

import {
  buildNativeGeofenceEvent,
  buildNativeLocation,
} from "./nativeModules/expoLocation";
import installNativeModules from "./nativeModules/installNativeModules";
import { describeOnPlatform, flushPromises } from "./setUpServices";

// @react-navigation/stack causes this warning when it is imported.
beforeEach(() => allowLoggedErrors(/^InteractionManager has been deprecated/));

function installKilledApp(data) {
  return installNativeModules({
    isAppActive: false,
    storageEntries: buildStorageEntries(buildData(data)),
  });
}

/** A headless start evaluates the entry point and mounts nothing. */
function evaluateEntryPoint() {
  require("../../index");
}

function getStoredData(native) {
  return JSON.parse(native.storage.values.get("state")).data;
}

function parseNotification({ data }) {
  return JSON.parse(data.notificationJson);
}

describe("a headless start by a location event", () => {
  const geoAlarm = buildGeoAlarm();

  test.each([
    [
      "geofences",
      () =>
        buildNativeGeofenceEvent({ geoAlarmId: geoAlarm.id, isInside: true }),
    ],
    [
      "lowPowerTracking",
      () => ({ locations: [buildNativeLocation(buildPosition(200))] }),
    ],
  ])(
    "stores and announces the arrival before the %s task ends",
    async (taskName, buildTaskData) => {
      const native = installKilledApp({ geoAlarms: [geoAlarm] });

      evaluateEntryPoint();
      await native.taskManager.executeTask(taskName, { data: buildTaskData() });

      expect(getStoredData(native).arrivals).toMatchObject([
        { name: "Central Station", isAnnounced: true },
      ]);
      expect(native.tray.getEntries().map(parseNotification)).toMatchObject([
        { payload: { kind: "arrival", sound: "ringtone" } },
      ]);
      expect(native.audio.players).toEqual([]);
    },
  );

  test("registers nothing again, which would cause further starts", async () => {
    const previousProcess = installKilledApp({ geoAlarms: [geoAlarm] });
    evaluateEntryPoint();
    await flushPromises();
    const native = installKilledApp({ geoAlarms: [geoAlarm] });
    previousProcess.taskManager.optionsByTaskName.forEach((options, taskName) =>
      native.taskManager.optionsByTaskName.set(taskName, options),
    );

    evaluateEntryPoint();
    await native.taskManager.executeTask("geofences", {
      data: buildNativeGeofenceEvent({
        geoAlarmId: geoAlarm.id,
        isInside: false,
      }),
    });

    expect(native.taskManager.optionsByTaskName.size).toBe(2);
    expect(native.location.mocks.startGeofencingAsync).not.toHaveBeenCalled();
    expect(
      native.location.mocks.startLocationUpdatesAsync,
    ).not.toHaveBeenCalled();
  });
});

describeOnPlatform("android", () => {
  describe("a headless start by a delivered alarm", () => {
    const data = {
      alarms: [buildAlarm({ time: "07:00", repeatDays: EVERY_DAY })],
    };
    let native;

    function getScheduledTimes(kind) {
      return [...native.notifyKit.triggersById.values()]
        .map(({ notification }) => parseNotification(notification))
        .filter(({ payload }) => payload.kind === kind)
        .map(({ at }) => at);
    }

    beforeEach(async () => {
      const previousProcess = installKilledApp(data);
      evaluateEntryPoint();
      await flushPromises();
      const [firstRequest] = previousProcess.notifyKit.triggersById.values();
      native = installKilledApp(data);
      previousProcess.notifyKit.triggersById.forEach((request, id) =>
        native.notifyKit.triggersById.set(id, request),
      );
      jest.setSystemTime(firstRequest.trigger.timestamp);

      evaluateEntryPoint();
      await native.notifyKit.deliverNotification(firstRequest.notification.id);
    });

    test("stores the run", () => {
      expect(getStoredData(native).alarmRuns).toMatchObject([
        { state: "ringing", firedAt: "2027-01-11T06:00:00.000Z" },
      ]);
    });

    test("replenishes the schedule", () => {
      expect(getScheduledTimes("alarmOccurrence")).toHaveLength(7);
      expect(getScheduledTimes("alarmOccurrence")).toContain(
        "2027-01-18T06:00:00.000Z",
      );
      expect(getScheduledTimes("alarmReminder")).toContain(
        "2027-01-11T06:02:00.000Z",
      );
    });

    test("leaves the ringing to the notification", () => {
      expect(native.tray.getEntries()).toHaveLength(1);
      expect(native.audio.players).toEqual([]);
    });
  });
});

test.each([
  ["Europe/London", 1],
  ["Europe/Berlin", 0],
])(
  "a resume in %s reloads a runtime that started in Berlin %d times",
  async (timeZone, expectedCount) => {
    const native = installKilledApp();
    globalThis.expo.reloadAppAsync = jest.fn();
    evaluateEntryPoint();

    native.device.calendar.timeZone = timeZone;
    native.appState.setState("active");
    await flushPromises();

    expect(globalThis.expo.reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
  },
);
