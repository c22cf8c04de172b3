import { HOUR_MS, MINUTE_MS } from "~/lib/time";
import allowLoggedErrors from "~test/allowLoggedErrors";
import { buildPosition } from "~test/builders";

import { buildNativeLocation } from "./nativeModules/expoLocation";
import {
  describeOnPlatform,
  flushPromises,
  setUpRealServices,
} from "./setUpServices";

let location;
let native;
let positions;

beforeEach(() => {
  ({ location, native } = setUpRealServices());
  positions = [];
  location.onPositions((batch) => positions.push(...batch));
});

function getTaskOptions(taskName) {
  return native.taskManager.optionsByTaskName.get(taskName);
}

function emitLocations(taskName, agesMs, position = buildPosition(0)) {
  const locations = agesMs.map((ageMs) =>
    buildNativeLocation(position, Date.now() - ageMs),
  );
  return native.taskManager.executeTask(taskName, { data: { locations } });
}

test("a task finishes only after its handlers", async () => {
  const handleFinish = jest.fn();
  location.onPositions(
    () => new Promise((resolve) => setTimeout(resolve, 1000)),
  );

  emitLocations("preciseTracking", [0]).then(handleFinish);
  await flushPromises();
  expect(handleFinish).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1000);
  expect(handleFinish).toHaveBeenCalled();
});

test("positions from overlapping tasks stay in chronological order", async () => {
  await emitLocations("preciseTracking", [2000]);
  await emitLocations("lowPowerTracking", [30_000, 2000, 1000]);

  expect(positions.map(({ at }) => Date.now() - Date.parse(at))).toEqual([
    2000, 1000,
  ]);
});

test("positions continue after the clock is set back", async () => {
  await emitLocations("preciseTracking", [0]);
  jest.setSystemTime(Date.now() - HOUR_MS);

  await emitLocations("preciseTracking", [0]);

  expect(positions).toHaveLength(2);
});

test("a location with a negative accuracy is dropped", async () => {
  await emitLocations(
    "preciseTracking",
    [0],
    buildPosition(0, { accuracyM: -1 }),
  );

  expect(positions).toEqual([]);
});

test("a task error is logged", async () => {
  allowLoggedErrors(/Location task geofences/);
  const error = { message: "Geofencing not available." };

  await native.taskManager.executeTask("geofences", { error });

  expect(console.error).toHaveBeenCalledWith(
    "Location task geofences failed:",
    error,
  );
});

test("the foreground watch recovers after a minute without signal", async () => {
  await location.setForegroundWatch(true);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  native.location.state.position = buildPosition(0);
  await native.location.emitPosition();

  expect(positions).toHaveLength(1);
});

test("repeating a mode in the background restarts no task", async () => {
  await location.setTrackingMode("precise");
  native.appState.setState("background");
  native.location.mocks.startLocationUpdatesAsync.mockClear();

  await location.setTrackingMode("precise");

  expect(
    native.location.mocks.startLocationUpdatesAsync,
  ).not.toHaveBeenCalled();
});

test("leaving precise mode stops only the precise task", async () => {
  await location.setTrackingMode("precise");

  await location.setTrackingMode("lowPower");

  expect([...native.taskManager.optionsByTaskName.keys()]).toEqual([
    "lowPowerTracking",
  ]);
});

describeOnPlatform("ios", () => {
  test.each([
    ["lowPowerTracking", "Balanced", 30_000],
    ["preciseTracking", "High", 5000],
  ])(
    "%s never pauses and has no distance filter",
    async (taskName, accuracyName, intervalMs) => {
      await location.setTrackingMode("precise");

      expect(getTaskOptions(taskName)).toEqual({
        accuracy: require("expo-location").Accuracy[accuracyName],
        deferredUpdatesInterval: intervalMs,
        pausesUpdatesAutomatically: false,
      });
    },
  );
});

describeOnPlatform("android", () => {
  test("precise tracking needs no movement", async () => {
    await location.setTrackingMode("precise");

    expect(getTaskOptions("preciseTracking")).toMatchObject({
      timeInterval: 5000,
      distanceInterval: 0,
    });
  });

  test("the foreground service survives mode changes in the background", async () => {
    await location.setTrackingMode("lowPower");
    native.appState.setState("background");

    await location.setTrackingMode("precise");
    await location.setTrackingMode("lowPower");

    expect(getTaskOptions("lowPowerTracking")).toHaveProperty(
      "foregroundService",
    );
  });

  test("tracking that started in the background gains the foreground service on resume", async () => {
    native.appState.setState("background");
    await location.setTrackingMode("lowPower");
    native.appState.setState("active");

    await location.setTrackingMode("lowPower");

    expect(getTaskOptions("lowPowerTracking")).toHaveProperty(
      "foregroundService",
    );
  });
});
