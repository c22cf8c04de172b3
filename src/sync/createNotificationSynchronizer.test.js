import { MINUTE_MS } from "~/lib/time";
import allowLoggedErrors from "~test/allowLoggedErrors";
import { buildAlarm, EVERY_DAY } from "~test/builders";
import launchSimulator from "~test/launchSimulator";

function launchWithDailyAlarm(platform) {
  return launchSimulator({
    platform,
    data: { alarms: [buildAlarm({ repeatDays: EVERY_DAY })] },
  });
}

describe.each(["ios", "android"])("on %s", (platform) => {
  test("a resume with nothing changed schedules no occurrence again", async () => {
    const simulator = await launchWithDailyAlarm(platform);
    const schedule = jest.spyOn(simulator.services.notifier, "schedule");
    await simulator.setAppState("background");
    await simulator.setAppState("active");

    expect(schedule.mock.calls.map(([, payload]) => payload.kind)).toEqual(
      Array(5).fill("alarmReminder"),
    );
  });

  test("a resume in another time zone moves the next occurrence", async () => {
    const simulator = await launchWithDailyAlarm(platform);
    await simulator.setAppState("background");
    await simulator.setTime("2027-01-11T12:00Z");
    setTimeZone("Europe/London");
    await simulator.setAppState("active");

    expect((await simulator.getScheduledTimes("alarmOccurrence"))[0]).toEqual(
      new Date("2027-01-12T07:00Z"),
    );
  });

  test("one refused request spares the others and is retried", async () => {
    allowLoggedErrors(/syncNotifications failed/);
    const simulator = await launchSimulator({ platform });
    jest
      .spyOn(simulator.services.notifier, "schedule")
      .mockRejectedValueOnce(new Error("Refused"));
    await simulator.runAction("saveAlarm", { repeatDays: EVERY_DAY });

    expect(await simulator.getScheduledNotifications()).toHaveLength(7);
  });

  test("a ringing notification stays until the user touches the app", async () => {
    const simulator = await launchWithDailyAlarm(platform);
    await simulator.killApp();
    await simulator.setTime("2027-01-11T07:05");
    await simulator.launchApp();
    expect(await simulator.getDeliveredNotifications()).toHaveLength(1);

    await simulator.runAction("setRingingAcknowledged", true);
    expect(await simulator.getDeliveredNotifications()).toEqual([]);
  });
});

describe("on Android", () => {
  test("a cold start after a force-stop schedules everything again", async () => {
    const simulator = await launchWithDailyAlarm("android");
    await simulator.killApp();
    simulator.services.notifier.controls.orphanScheduledNotifications();
    await simulator.launchApp();
    await simulator.killApp();
    await simulator.setTime("2027-01-11T07:00");

    expect(await simulator.getDeliveredNotifications()).toHaveLength(1);
  });

  test("each delivery replenishes the schedule of a killed app", async () => {
    const simulator = await launchWithDailyAlarm("android");
    await simulator.killApp();
    await simulator.setTime("2027-01-25T12:00");

    expect(await simulator.getScheduledTimes("alarmOccurrence")).toHaveLength(
      7,
    );
  });

  test("a trigger from a more western time zone keeps ringing", async () => {
    setTimeZone("Europe/London");
    const simulator = await launchWithDailyAlarm("android");
    await simulator.killApp();
    setTimeZone("Europe/Berlin");
    await simulator.setTime("2027-01-11T08:00");

    expect(await simulator.getDeliveredNotifications()).toHaveLength(1);
    expect((await simulator.getScheduledTimes("alarmReminder"))[0]).toEqual(
      new Date("2027-01-11T08:02"),
    );
  });

  test("a ringtone that continues in the background ends after 60 minutes", async () => {
    const simulator = await launchWithDailyAlarm("android");
    await simulator.setTime("2027-01-11T07:00");
    await simulator.setAppState("background");
    await simulator.setTime("2027-01-11T07:59");
    expect(await simulator.getPlayingRingtoneId()).toBe("first_light");

    await simulator.setTime("2027-01-11T08:00");
    expect(await simulator.getPlayingRingtoneId()).toBeNull();
  });

  test("a headless start plays no audio", async () => {
    const simulator = await launchWithDailyAlarm("android");
    await simulator.killApp();
    await simulator.setTime("2027-01-11T07:00");
    await simulator.advanceTime(MINUTE_MS);

    expect(simulator.getState().data.alarmRuns[0].state).toBe("ringing");
    expect(await simulator.getPlayingRingtoneId()).toBeNull();
  });
});
