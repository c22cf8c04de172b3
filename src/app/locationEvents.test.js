import { HOUR_MS, MINUTE_MS, SECOND_MS } from "~/lib/time";
import allowLoggedErrors from "~test/allowLoggedErrors";
import { buildGeoAlarm, buildPosition, PIN } from "~test/builders";
import launchSimulator from "~test/launchSimulator";

const geoAlarmId = "stop";

let simulator;
let controls;

async function launchApp(geoAlarms) {
  simulator = await launchSimulator({ data: { geoAlarms } });
  controls = simulator.services.location.controls;
}

const launchWithAlarm = (overrides) =>
  launchApp([buildGeoAlarm({ id: geoAlarmId, ...overrides })]);
const saveAlarm = () =>
  simulator.runAction("saveGeoAlarm", { id: geoAlarmId, ...PIN });
const reportEnter = () =>
  controls.emitGeofenceEvent({ geoAlarmId, isInside: true });
const reportExit = () =>
  controls.emitGeofenceEvent({ geoAlarmId, isInside: false });
const getAwards = () =>
  simulator.getState().data.arrivals.map(({ award }) => award);
const getAlarm = () => simulator.getState().data.geoAlarms[0];

async function moveThrough(distancesM, intervalMs = 5 * SECOND_MS) {
  for (const distanceM of distancesM) {
    await simulator.setPosition(null);
    await simulator.advanceTime(intervalMs);
    await simulator.setPosition(buildPosition(distanceM));
  }
}

describe("geofence events", () => {
  test("enter, enter causes one arrival of 5 coins", async () => {
    await launchWithAlarm({ repeating: true });
    await reportEnter();
    await simulator.advanceTime(HOUR_MS);
    await reportEnter();

    expect(getAwards()).toEqual([5]);
  });

  test("an exit leaves an armed alarm armed", async () => {
    await launchWithAlarm();
    await reportExit();

    expect(getAlarm()).toMatchObject({ state: "armed", enabled: true });
  });

  test("an alarm saved inside rings only on the enter after an exit", async () => {
    await launchApp([]);
    await saveAlarm();
    await reportEnter();
    await reportExit();
    expect(getAwards()).toEqual([]);

    await simulator.advanceTime(10 * MINUTE_MS);
    await reportEnter();
    expect(getAwards()).toEqual([5]);
  });

  test("an alarm saved without a position rings on an enter after 30 seconds", async () => {
    await launchApp([]);
    await saveAlarm();
    await simulator.advanceTime(31 * SECOND_MS);
    await reportEnter();

    expect(getAwards()).toEqual([5]);
  });

  test("late events soon after an entry cause no second ring", async () => {
    await launchWithAlarm({ repeating: true });
    for (const reportEvent of [reportEnter, reportExit, reportEnter]) {
      await reportEvent();
      await simulator.advanceTime(4 * MINUTE_MS);
    }
    await reportEnter();

    expect(getAwards()).toEqual([5]);
  });

  test("an exit soon after an entry still lets the next day's entry ring", async () => {
    await launchWithAlarm({ repeating: true });
    await reportEnter();
    await reportExit();
    await simulator.advanceTime(24 * HOUR_MS);
    await reportEnter();

    expect(getAwards()).toEqual([5, 5]);
  });

  test("a recent position that could be inside does not overrule an enter", async () => {
    await launchWithAlarm();
    await simulator.setPosition(buildPosition(560, { accuracyM: 240 }));
    await reportEnter();

    expect(getAwards()).toEqual([5]);
  });

  test("an enter is ignored if the circle is out of reach from the last position", async () => {
    await launchWithAlarm();
    await moveThrough([3600]);
    await simulator.setPosition(null);
    await simulator.advanceTime(31 * SECOND_MS);
    await reportEnter();

    expect(getAwards()).toEqual([]);
  });

  test("an alarm saved inside without permission does not ring when it is granted", async () => {
    await launchApp([]);
    await simulator.setPermissions({ location: "denied" });
    await saveAlarm();
    await moveThrough([0], MINUTE_MS);
    await simulator.setPermissions({ location: "always" });

    expect(getAlarm().state).toBe("awaitingExit");
  });

  test("a recent accurate position overrules an enter", async () => {
    await launchWithAlarm();
    await moveThrough([2000]);
    await reportEnter();

    expect(getAwards()).toEqual([]);
  });
});

describe("positions", () => {
  test("jitter at the edge causes one ring", async () => {
    await launchWithAlarm({ repeating: true });
    await moveThrough([1000, 490, 510, 495, 520, 480]);

    expect(getAwards()).toEqual([5]);
  });

  test("at 120 km/h the first position inside rings, and the late event is ignored", async () => {
    await launchWithAlarm({ repeating: true });
    controls.setGeofenceLatency(240 * SECOND_MS);
    await moveThrough([800, 633, 467]);
    expect(getAwards()).toEqual([5]);

    await moveThrough([-1000], MINUTE_MS);
    await simulator.setPosition(null);
    await simulator.advanceTime(240 * SECOND_MS);
    expect(getAwards()).toEqual([5]);
  });

  test.each([
    [60, [5]],
    [61, []],
  ])(
    "a segment through the circle that takes %i s causes the awards %j",
    async (secondCount, expected) => {
      await launchWithAlarm();
      await moveThrough([900, -900], secondCount * SECOND_MS);

      expect(getAwards()).toEqual(expected);
    },
  );

  test.each([
    [250, [5]],
    [251, []],
  ])(
    "a position inside with an accuracy of %i m causes the awards %j",
    async (accuracyM, expected) => {
      await launchWithAlarm();
      await simulator.setPosition(buildPosition(0, { accuracyM }));

      expect(getAwards()).toEqual(expected);
    },
  );

  test.each([
    [12 * HOUR_MS - 2, [5, 0]],
    [12 * HOUR_MS, [5, 5]],
  ])(
    "a return after %i ms causes the awards %j",
    async (absenceMs, expected) => {
      await launchWithAlarm({ repeating: true });
      await moveThrough([0, 2000, 0], absenceMs / 2);

      expect(getAwards()).toEqual(expected);
    },
  );
});

describe("tracking", () => {
  test.each([
    [15_400, "precise"],
    [15_600, "lowPower"],
  ])(
    "moving at %i m from the pin is tracked as %s",
    async (distanceM, expected) => {
      await launchWithAlarm();
      await moveThrough([20_000, distanceM]);

      expect(controls.getTrackingMode()).toBe(expected);
    },
  );

  test("turns to low power after 5 minutes without movement", async () => {
    await launchWithAlarm();
    await moveThrough([5000, 5020], 301 * SECOND_MS);

    expect(controls.getTrackingMode()).toBe("lowPower");
  });

  test("stays precise across a headless start during a ride", async () => {
    await launchWithAlarm();
    await moveThrough([3000, 2000]);
    await simulator.killApp();
    const setTrackingMode = jest.spyOn(
      simulator.services.location,
      "setTrackingMode",
    );
    await reportExit();

    expect(new Set(setTrackingMode.mock.calls.flat())).toEqual(
      new Set(["precise"]),
    );
  });

  test("remembers a stationary device across a headless start", async () => {
    await launchWithAlarm();
    await moveThrough([5000]);
    await simulator.killApp();
    await reportExit();
    await moveThrough([5020], HOUR_MS);

    expect(controls.getTrackingMode()).toBe("lowPower");
  });

  test("ends, and leaves no position in storage, when a one-shot alarm has rung", async () => {
    await launchWithAlarm();
    await moveThrough([1000, 200]);

    expect(controls.getTrackingMode()).toBe("off");
    expect(
      Object.keys(simulator.services.storage.controls.getEntries()),
    ).toEqual(["state"]);
  });

  test("keeps the geofences when the permission cannot be read", async () => {
    allowLoggedErrors(/Reading locationPermission failed/);
    await launchWithAlarm();
    jest
      .spyOn(simulator.services.location, "getPermission")
      .mockRejectedValue(new Error("No context"));
    await simulator.restartApp();

    expect(controls.getRegions()).toHaveLength(1);
  });
});

test("a killed app rings through a notification, with reminders after 30, 60 and 90 s", async () => {
  await launchWithAlarm();
  await simulator.killApp();
  await simulator.setPosition(buildPosition(200));

  const reminderTimes = await simulator.getScheduledTimes("arrivalReminder");
  expect(await simulator.getDeliveredNotifications()).toMatchObject([
    { payload: { kind: "arrival", sound: "ringtone" } },
  ]);
  expect(
    reminderTimes.map((time) => time - simulator.services.clock.getNow()),
  ).toEqual([30_000, 60_000, 90_000]);
});

test("a ring-by time that a wrong clock fired is armed again once the clock is corrected", async () => {
  await launchWithAlarm({
    ringByTime: "23:00",
    ringByAt: "2027-01-10T22:00:00.000Z",
  });
  await simulator.advanceTime(3 * HOUR_MS);
  await simulator.advanceTime(-3 * HOUR_MS);

  expect(getAwards()).toEqual([]);
  expect(getAlarm()).toMatchObject({ state: "armed", enabled: true });
});

test("a corrected clock does not arm a ring-by time beyond the limit of 20 places", async () => {
  await launchWithAlarm({
    ringByTime: "23:00",
    ringByAt: "2027-01-10T22:00:00.000Z",
  });
  await simulator.advanceTime(3 * HOUR_MS);
  await Promise.all(
    Array.from({ length: 20 }, () => simulator.runAction("saveGeoAlarm", PIN)),
  );
  await simulator.advanceTime(-3 * HOUR_MS);

  expect(getAlarm().enabled).toBe(false);
});
