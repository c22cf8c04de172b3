import { HOUR_MS, MINUTE_MS, SECOND_MS } from "~/lib/time";
import { buildPosition } from "~test/builders";
import launchWithGeoAlarm from "~test/launchWithGeoAlarm";

test("enter, enter causes one arrival of 5 coins", async () => {
  const simulator = await launchWithGeoAlarm({ repeating: true });
  await simulator.reportEnter();
  await simulator.advanceTime(HOUR_MS);
  await simulator.reportEnter();

  expect(simulator.getArrivalAwards()).toEqual([5]);
});

test("an exit leaves an armed alarm armed", async () => {
  const simulator = await launchWithGeoAlarm();
  await simulator.reportExit();

  expect(simulator.getGeoAlarm()).toMatchObject({
    state: "armed",
    enabled: true,
  });
});

test("an alarm saved inside rings only on the enter after an exit", async () => {
  const simulator = await launchWithGeoAlarm({ enabled: false });
  await simulator.saveGeoAlarm();
  await simulator.reportEnter();
  await simulator.reportExit();
  expect(simulator.getArrivalAwards()).toEqual([]);

  await simulator.advanceTime(10 * MINUTE_MS);
  await simulator.reportEnter();
  expect(simulator.getArrivalAwards()).toEqual([5]);
});

test("an alarm saved without a position rings on an enter after 30 seconds", async () => {
  const simulator = await launchWithGeoAlarm({ enabled: false });
  await simulator.saveGeoAlarm();
  await simulator.advanceTime(31 * SECOND_MS);
  await simulator.reportEnter();

  expect(simulator.getArrivalAwards()).toEqual([5]);
});

test("late events soon after an entry cause no second ring", async () => {
  const simulator = await launchWithGeoAlarm({ repeating: true });
  for (const reportEvent of [
    simulator.reportEnter,
    simulator.reportExit,
    simulator.reportEnter,
  ]) {
    await reportEvent();
    await simulator.advanceTime(4 * MINUTE_MS);
  }
  await simulator.reportEnter();

  expect(simulator.getArrivalAwards()).toEqual([5]);
});

test("an exit soon after an entry still lets the next day's entry ring", async () => {
  const simulator = await launchWithGeoAlarm({ repeating: true });
  await simulator.reportEnter();
  await simulator.reportExit();
  await simulator.advanceTime(24 * HOUR_MS);
  await simulator.reportEnter();

  expect(simulator.getArrivalAwards()).toEqual([5, 5]);
});

test("a recent position that could be inside does not overrule an enter", async () => {
  const simulator = await launchWithGeoAlarm();
  await simulator.setPosition(buildPosition(560, { accuracyM: 240 }));
  await simulator.reportEnter();

  expect(simulator.getArrivalAwards()).toEqual([5]);
});

test("an enter is ignored if the circle is out of reach from the last position", async () => {
  const simulator = await launchWithGeoAlarm();
  await simulator.moveThrough([3600]);
  await simulator.setPosition(null);
  await simulator.advanceTime(31 * SECOND_MS);
  await simulator.reportEnter();

  expect(simulator.getArrivalAwards()).toEqual([]);
});

test("an alarm saved inside without permission does not ring when it is granted", async () => {
  const simulator = await launchWithGeoAlarm({ enabled: false });
  await simulator.setPermissions({ location: "denied" });
  await simulator.saveGeoAlarm();
  await simulator.moveThrough([0], MINUTE_MS);
  await simulator.setPermissions({ location: "always" });

  expect(simulator.getGeoAlarm().state).toBe("awaitingExit");
});

test("a recent accurate position overrules an enter", async () => {
  const simulator = await launchWithGeoAlarm();
  await simulator.moveThrough([2000]);
  await simulator.reportEnter();

  expect(simulator.getArrivalAwards()).toEqual([]);
});
