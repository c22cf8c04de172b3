import { HOUR_MS, MINUTE_MS, SECOND_MS } from "~/lib/time";
import { buildPosition } from "~test/builders";
import launchWithGeoAlarm from "~test/launchWithGeoAlarm";

test("jitter at the edge causes one ring", async () => {
  const simulator = await launchWithGeoAlarm({ repeating: true });
  await simulator.moveThrough([1000, 490, 510, 495, 520, 480]);

  expect(simulator.getArrivalAwards()).toEqual([5]);
});

test("at 120 km/h the first position inside rings, and the late event is ignored", async () => {
  const simulator = await launchWithGeoAlarm({ repeating: true });
  simulator.services.location.controls.setGeofenceLatency(240 * SECOND_MS);
  await simulator.moveThrough([800, 633, 467]);
  expect(simulator.getArrivalAwards()).toEqual([5]);

  await simulator.moveThrough([-1000], MINUTE_MS);
  await simulator.setPosition(null);
  await simulator.advanceTime(240 * SECOND_MS);
  expect(simulator.getArrivalAwards()).toEqual([5]);
});

test.each([
  [60, [5]],
  [61, []],
])(
  "a segment through the circle that takes %i s causes the awards %j",
  async (secondCount, expected) => {
    const simulator = await launchWithGeoAlarm();
    await simulator.moveThrough([900, -900], secondCount * SECOND_MS);

    expect(simulator.getArrivalAwards()).toEqual(expected);
  },
);

test.each([
  [250, [5]],
  [251, []],
])(
  "a position inside with an accuracy of %i m causes the awards %j",
  async (accuracyM, expected) => {
    const simulator = await launchWithGeoAlarm();
    await simulator.setPosition(buildPosition(0, { accuracyM }));

    expect(simulator.getArrivalAwards()).toEqual(expected);
  },
);

test.each([
  [12 * HOUR_MS - 2, [5, 0]],
  [12 * HOUR_MS, [5, 5]],
])("a return after %i ms causes the awards %j", async (absenceMs, expected) => {
  const simulator = await launchWithGeoAlarm({ repeating: true });
  await simulator.moveThrough([0, 2000, 0], absenceMs / 2);

  expect(simulator.getArrivalAwards()).toEqual(expected);
});
