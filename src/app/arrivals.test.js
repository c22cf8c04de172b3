import { HOUR_MS } from "~/lib/time";
import { buildPosition, PIN } from "~test/builders";
import launchWithGeoAlarm from "~test/launchWithGeoAlarm";

test("a killed app rings through a notification, with reminders after 30, 60 and 90 s", async () => {
  const simulator = await launchWithGeoAlarm();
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
  const simulator = await launchWithGeoAlarm({
    ringByTime: "23:00",
    ringByAt: "2027-01-10T22:00:00.000Z",
  });
  await simulator.advanceTime(3 * HOUR_MS);
  await simulator.advanceTime(-3 * HOUR_MS);

  expect(simulator.getArrivalAwards()).toEqual([]);
  expect(simulator.getGeoAlarm()).toMatchObject({
    state: "armed",
    enabled: true,
  });
});

test("a corrected clock does not arm a ring-by time beyond the limit of 20 places", async () => {
  const simulator = await launchWithGeoAlarm({
    ringByTime: "23:00",
    ringByAt: "2027-01-10T22:00:00.000Z",
  });
  await simulator.advanceTime(3 * HOUR_MS);
  await Promise.all(
    Array.from({ length: 20 }, () => simulator.runAction("saveGeoAlarm", PIN)),
  );
  await simulator.advanceTime(-3 * HOUR_MS);

  expect(simulator.getGeoAlarm().enabled).toBe(false);
});
