import { addMilliseconds, MINUTE_MS } from "~/lib/time";
import { buildPosition, NOW, PIN } from "~test/builders";

import { buildNativeGeofenceEvent } from "./nativeModules/expoLocation";
import {
  flushPromises,
  setUpFakeServices,
  setUpRealServices,
} from "./setUpServices";

const REGION = { id: "station", ...PIN, radiusM: 500 };
const POSITION = buildPosition(2000);
const NATIVE_STATUSES = {
  always: { foregroundStatus: "granted", backgroundStatus: "granted" },
  whenInUse: { foregroundStatus: "granted", backgroundStatus: "denied" },
  denied: { foregroundStatus: "denied", backgroundStatus: "denied" },
  undetermined: {
    foregroundStatus: "undetermined",
    backgroundStatus: "undetermined",
  },
};

function setUpFakeLocation() {
  const { location, appState, clock } = setUpFakeServices();
  return {
    ...location.controls,
    location,
    enterBackground: () => appState.controls.setActive(false),
    getRegionCount: () => location.controls.getRegions().length,
    advanceTime(durationMs) {
      clock.controls.setTime(addMilliseconds(clock.getNow(), durationMs));
      return location.controls.handleTimeChange();
    },
  };
}

function setUpRealLocation() {
  const { location, native } = setUpRealServices();
  const { optionsByTaskName, executeTask } = native.taskManager;
  const updateStatus = (changes) =>
    Object.assign(native.location.state, changes);
  return {
    location,
    updateStatus,
    setPermission: (permission) => updateStatus(NATIVE_STATUSES[permission]),
    setDevicePosition: (position) => updateStatus({ position }),
    emitPosition: native.location.emitPosition,
    emitGeofenceEvent: (event) =>
      executeTask("geofences", { data: buildNativeGeofenceEvent(event) }),
    enterBackground: () => native.appState.setState("background"),
    getRegionCount: () =>
      optionsByTaskName.get("geofences")?.regions.length ?? 0,
    advanceTime: jest.advanceTimersByTimeAsync,
  };
}

describe.each([
  ["fake", setUpFakeLocation],
  ["real", setUpRealLocation],
])("%s location", (_, setUpLocation) => {
  let location;
  let controls;
  let positions;
  let geofenceEvents;

  beforeEach(() => {
    ({ location, ...controls } = setUpLocation());
    positions = [];
    geofenceEvents = [];
    location.onPositions((batch) => positions.push(...batch));
    location.onGeofenceEvent((event) => geofenceEvents.push(event));
  });

  test.each([
    ["undetermined", { access: "denied", canAskAgain: true }],
    ["denied", { access: "denied", canAskAgain: false }],
    ["whenInUse", { access: "whenInUse", canAskAgain: false }],
    ["always", { access: "always", isPrecise: true, isServiceEnabled: true }],
  ])("reports the %s permission", async (permission, expected) => {
    controls.setPermission(permission);

    expect(await location.getPermission()).toMatchObject(expected);
  });

  test.each([{ isPrecise: false }, { isServiceEnabled: false }])(
    "reports %j",
    async (status) => {
      controls.updateStatus(status);

      expect(await location.getPermission()).toMatchObject(status);
    },
  );

  test("raises access one level at a time", async () => {
    controls.setPermission("undetermined");

    await location.requestForegroundPermission();
    expect(await location.getPermission()).toMatchObject({
      access: "whenInUse",
      canAskAgain: true,
    });

    await location.requestBackgroundPermission();
    expect(await location.getPermission()).toMatchObject({ access: "always" });
  });

  test("rejects geofences without background access", async () => {
    controls.setPermission("whenInUse");

    await expect(location.setGeofences([REGION])).rejects.toThrow(
      "Not authorized",
    );
  });

  test("removes geofences after access was revoked", async () => {
    await location.setGeofences([REGION]);
    controls.setPermission("denied");

    await location.setGeofences([]);

    expect(controls.getRegionCount()).toBe(0);
  });

  test("can stop what was never started, without access", async () => {
    controls.setPermission("denied");

    await expect(location.setGeofences([])).resolves.toBeUndefined();
    await expect(location.setTrackingMode("off")).resolves.toBeUndefined();
    await expect(location.setForegroundWatch(false)).resolves.toBeUndefined();
  });

  test.each([
    { isAppActive: true, radiusM: 500, expectedCount: 2 },
    { isAppActive: false, radiusM: 500, expectedCount: 1 },
    { isAppActive: false, radiusM: 600, expectedCount: 2 },
  ])(
    "reports a region $expectedCount times after setting 500 m, then $radiusM m with isAppActive $isAppActive",
    async ({ isAppActive, radiusM, expectedCount }) => {
      controls.setDevicePosition(POSITION);
      await location.setGeofences([REGION]);
      if (!isAppActive) {
        await controls.enterBackground();
      }

      await location.setGeofences([{ ...REGION, radiusM }]);
      await flushPromises();

      expect(geofenceEvents).toHaveLength(expectedCount);
    },
  );

  test.each([true, false])(
    "reports a geofence event with isInside %s",
    async (isInside) => {
      const event = { geoAlarmId: REGION.id, isInside };

      await controls.emitGeofenceEvent(event);

      expect(geofenceEvents).toEqual([event]);
    },
  );

  test.each(["lowPower", "precise"])(
    "reports a position once in %s mode, started in the background",
    async (mode) => {
      await controls.enterBackground();
      await location.setTrackingMode(mode);
      controls.setDevicePosition(POSITION);

      await controls.emitPosition();

      expect(positions).toEqual([{ ...POSITION, at: NOW }]);
    },
  );

  test("reports no position after tracking stops", async () => {
    await location.setTrackingMode("precise");
    await location.setTrackingMode("off");
    controls.setDevicePosition(POSITION);

    await controls.emitPosition();

    expect(positions).toEqual([]);
  });

  test("reports a position as soon as the foreground watch starts", async () => {
    controls.setDevicePosition(POSITION);

    await location.setForegroundWatch(true);
    await flushPromises();

    expect(positions).toEqual([{ ...POSITION, at: NOW }]);
  });

  test("keeps the position of a stationary device under a minute old", async () => {
    controls.setDevicePosition(POSITION);
    await location.setForegroundWatch(true);

    await controls.advanceTime(5 * MINUTE_MS);

    expect(Date.parse(positions.at(-1).at)).toBeGreaterThan(
      Date.parse(NOW) + 4 * MINUTE_MS,
    );
  });

  test("stops a foreground watch that was started twice", async () => {
    await location.setForegroundWatch(true);
    await location.setForegroundWatch(true);
    await location.setForegroundWatch(false);
    controls.setDevicePosition(POSITION);

    await controls.emitPosition();
    await controls.advanceTime(MINUTE_MS);

    expect(positions).toEqual([]);
  });
});
