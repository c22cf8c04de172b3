import { HOUR_MS, SECOND_MS } from "~/lib/time";
import allowLoggedErrors from "~test/allowLoggedErrors";
import launchWithGeoAlarm from "~test/launchWithGeoAlarm";

test.each([
  [15_400, "precise"],
  [15_600, "lowPower"],
])(
  "moving at %i m from the pin is tracked as %s",
  async (distanceM, expected) => {
    const simulator = await launchWithGeoAlarm();
    await simulator.moveThrough([20_000, distanceM]);

    expect(simulator.services.location.controls.getTrackingMode()).toBe(
      expected,
    );
  },
);

test("turns to low power after 5 minutes without movement", async () => {
  const simulator = await launchWithGeoAlarm();
  await simulator.moveThrough([5000, 5020], 301 * SECOND_MS);

  expect(simulator.services.location.controls.getTrackingMode()).toBe(
    "lowPower",
  );
});

test("stays precise across a headless start during a ride", async () => {
  const simulator = await launchWithGeoAlarm();
  await simulator.moveThrough([3000, 2000]);
  await simulator.killApp();
  const setTrackingMode = jest.spyOn(
    simulator.services.location,
    "setTrackingMode",
  );
  await simulator.reportExit();

  expect(new Set(setTrackingMode.mock.calls.flat())).toEqual(
    new Set(["precise"]),
  );
});

test("remembers a stationary device across a headless start", async () => {
  const simulator = await launchWithGeoAlarm();
  await simulator.moveThrough([5000]);
  await simulator.killApp();
  await simulator.reportExit();
  await simulator.moveThrough([5020], HOUR_MS);

  expect(simulator.services.location.controls.getTrackingMode()).toBe(
    "lowPower",
  );
});

test("ends, and leaves no position in storage, when a one-shot alarm has rung", async () => {
  const simulator = await launchWithGeoAlarm();
  await simulator.moveThrough([1000, 200]);

  expect(simulator.services.location.controls.getTrackingMode()).toBe("off");
  expect(Object.keys(simulator.services.storage.controls.getEntries())).toEqual(
    ["state"],
  );
});

test("keeps the geofences when the permission cannot be read", async () => {
  allowLoggedErrors(/Reading locationPermission failed/);
  const simulator = await launchWithGeoAlarm();
  jest
    .spyOn(simulator.services.location, "getPermission")
    .mockRejectedValue(new Error("No context"));
  await simulator.restartApp();

  expect(simulator.services.location.controls.getRegions()).toHaveLength(1);
});
