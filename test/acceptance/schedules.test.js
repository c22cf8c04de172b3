import { screen } from "@testing-library/react-native";

import { getLocalDate, MINUTE_MS } from "~/lib/time";
import { buildAlarm, WEEKDAYS } from "~test/builders";

import renderApp from "./renderApp";
import {
  getDisplayedBalance,
  pressButton,
  pressRole,
  solveMathProblems,
} from "./userActions";

async function getScheduledDates(simulator) {
  return (await simulator.getScheduledTimes("alarmOccurrence")).map(
    getLocalDate,
  );
}

async function openMoreOptions(options) {
  const simulator = await renderApp(options);
  await pressButton("Add alarm");
  await pressButton("More options");
  return simulator;
}

describe("a weekday alarm", () => {
  let simulator;

  beforeEach(async () => {
    simulator = await renderApp({
      data: { alarms: [buildAlarm({ repeatDays: WEEKDAYS })] },
    });
    await pressButton(/^Skip or pause/);
  });

  test("skips Monday, also after a restart", async () => {
    await pressButton(/^Skip the next ring/);
    await simulator.restartApp();

    expect(screen.getByText("Skips Mon 11 Jan")).toBeOnTheScreen();
    expect((await getScheduledDates(simulator))[0]).toBe("2027-01-12");
  });

  test("rings on Monday after the skip is undone", async () => {
    await pressButton(/^Skip the next ring/);
    await pressButton("Undo");

    expect((await getScheduledDates(simulator))[0]).toBe("2027-01-11");
  });

  test("pauses until a date", async () => {
    await pressButton(/^Pause until a date/);
    await pressButton("Wednesday 20 January 2027");

    expect(screen.getByText("Paused until Wed 20 Jan")).toBeOnTheScreen();
    expect((await getScheduledDates(simulator))[0]).toBe("2027-01-20");
  });
});

describe("an alarm on a date", () => {
  async function saveAlarmOnDate(dateLabel) {
    const simulator = await openMoreOptions();
    await pressRole("radio", "On a date");
    await pressButton(/^Date/);
    await pressButton(dateLabel);
    await pressButton("Save alarm");
    return simulator;
  }

  test("is scheduled once", async () => {
    const simulator = await saveAlarmOnDate("Friday 29 January 2027");

    expect(await getScheduledDates(simulator)).toEqual(["2027-01-29"]);
  });

  test("is refused if its time has passed", async () => {
    await saveAlarmOnDate("Sunday 10 January 2027");

    expect(
      screen.getByText("That time has passed. Choose a later date or time."),
    ).toBeOnTheScreen();
  });
});

test("a shift pattern shows its next five rings and schedules them", async () => {
  const simulator = await openMoreOptions({ now: "2027-03-24T12:00" });
  await pressRole("radio", "Shifts");
  await pressButton("Fewer days on");
  expect(screen.getByTestId("shift-preview")).toHaveTextContent(
    "Thu 25 MarFri 26 MarSat 27 MarThu 1 AprFri 2 Apr",
  );

  await pressButton("Save alarm");
  expect((await getScheduledDates(simulator)).slice(2, 4)).toEqual([
    "2027-03-27",
    "2027-04-01",
  ]);
});

describe("a nap", () => {
  let simulator;

  beforeEach(async () => {
    simulator = await renderApp();
    await pressButton("Nap");
    await pressButton("20 minutes");
  });

  test("rings and leaves no alarm behind", async () => {
    await simulator.advanceTime(20 * MINUTE_MS);
    await solveMathProblems();

    expect(simulator.getState().data.alarms).toEqual([]);
  });

  test("can be cancelled", async () => {
    await pressButton("Cancel nap");

    expect(await simulator.getScheduledNotifications()).toEqual([]);
  });
});

describe("the awake check", () => {
  let simulator;

  beforeEach(async () => {
    simulator = await openMoreOptions();
    await pressRole("switch", "Still awake check");
    await pressButton("Save alarm");
    await simulator.setTime("2027-01-11T07:00");
    await solveMathProblems();
    await pressButton("Continue");
  });

  test("asks after 5 minutes, and an answer ends it", async () => {
    await simulator.setTime("2027-01-11T07:05");
    await pressButton("I’m awake");

    expect(await simulator.getScheduledNotifications()).toEqual([]);
  });

  test("asks and then rings with the app killed", async () => {
    await simulator.killApp();
    await simulator.setTime("2027-01-11T07:05");
    expect(await simulator.getDeliveredNotifications()).toMatchObject([
      { payload: { title: "Still awake?" } },
    ]);

    await simulator.setTime("2027-01-11T07:07");
    expect(
      (await simulator.getDeliveredNotifications()).at(-1).payload.sound,
    ).toBe("ringtone");
  });

  test("unanswered, demands a task without a second award", async () => {
    await simulator.setTime("2027-01-11T07:07");
    await solveMathProblems();
    await pressButton("Continue");

    expect(getDisplayedBalance()).toBe("10");
  });
});
