import { screen } from "@testing-library/react-native";

import { buildAlarm } from "~test/builders";

import renderApp from "./renderApp";
import {
  doublePressElement,
  getButton,
  pressButton,
  pressRole,
  solveMathProblems,
  turnWheel,
  typeText,
} from "./userActions";

async function openNewAlarm(options) {
  const simulator = await renderApp(options);
  await pressButton("Add alarm");
  return simulator;
}

test("acceptance check 2: a weekday 07:00 alarm is listed as enabled and has 7 notifications", async () => {
  const simulator = await openNewAlarm();
  await pressButton("Weekdays");
  await pressButton("Save alarm");

  expect(screen.getByTestId("alarm-row")).toHaveTextContent(
    /07:00.*Weekdays.*Math/,
  );
  expect(screen.getByTestId("alarm-switch")).toBeChecked();
  expect(await simulator.getScheduledNotifications()).toHaveLength(7);
});

test("the countdown follows the wheels", async () => {
  await openNewAlarm({ now: "2027-01-10T22:00" });
  await turnWheel("Minute", 2);

  expect(screen.getByText("Rings in 9 h 2 min")).toBeOnTheScreen();
});

test.each([
  ["AM", 0, "00:15"],
  ["PM", 1, "12:15"],
])(
  "12:15 %s is stored on the 24-hour clock",
  async (_, periodStepCount, expected) => {
    const simulator = await renderApp({
      calendarPreferences: { uses24HourClock: false, firstWeekday: 0 },
      data: { alarms: [buildAlarm({ time: "01:15" })] },
    });
    await pressButton(/^Alarm at 1:15 AM/);
    await turnWheel("Hour", -1);
    await turnWheel("AM or PM", periodStepCount);
    await pressButton("Save alarm");

    expect(simulator.getState().data.alarms[0].time).toBe(expected);
  },
);

test.each([
  ["Saturday", 6],
  ["Sunday", 0],
  ["Monday", 1],
])(
  "Thursday means Thursday when the week starts on %s",
  async (dayName, firstWeekday) => {
    const simulator = await openNewAlarm({
      now: "2027-01-11T12:00",
      calendarPreferences: { uses24HourClock: true, firstWeekday },
    });
    expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName(dayName);
    await pressRole("checkbox", "Thursday");
    await pressButton("Save alarm");

    const [firstTime] = await simulator.getScheduledTimes("alarmOccurrence");
    expect(firstTime).toEqual(new Date("2027-01-14T07:00"));
  },
);

test("a label of 41 characters is refused beside the field and stays in it", async () => {
  const simulator = await openNewAlarm();
  await typeText("alarm-label-input", "x".repeat(41));
  await pressButton("Save alarm");

  expect(
    screen.getByText("Use up to 40 characters. This has 41."),
  ).toBeOnTheScreen();
  expect(screen.getByTestId("alarm-label-input")).toHaveDisplayValue(
    "x".repeat(41),
  );
  expect(simulator.getState().data.alarms).toEqual([]);
});

test("a double tap on Save stores one alarm", async () => {
  await openNewAlarm();
  await doublePressElement(getButton("Save alarm"));

  expect(screen.getAllByTestId("alarm-row")).toHaveLength(1);
});

test("a ringtone preview plays until its dialog closes", async () => {
  const simulator = await openNewAlarm();
  await pressButton(/^Ringtone/);
  await pressRole("radio", "Bell tower");
  expect(await simulator.getPlayingRingtoneId()).toBe("bell_tower");

  await pressButton("Done");
  expect(await simulator.getPlayingRingtoneId()).toBeNull();
});

test("an alarm rings with its ringtone override", async () => {
  const simulator = await openNewAlarm();
  await pressButton(/^Ringtone/);
  await pressRole("radio", "Bell tower");
  await pressButton("Done");
  await pressButton("Save alarm");
  await simulator.setTime("2027-01-11T07:00");

  expect(await simulator.getPlayingRingtoneId()).toBe("bell_tower");
});

test("leaving a changed form needs a confirmation", async () => {
  await openNewAlarm();
  await typeText("alarm-label-input", "Gym");
  await pressButton("Back");
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();

  await pressButton("Discard");
  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
});

test("typed text survives an alarm that rings meanwhile", async () => {
  const simulator = await openNewAlarm({ data: { alarms: [buildAlarm()] } });
  await typeText("alarm-label-input", "Gym");
  await simulator.setTime("2027-01-11T07:00");
  await solveMathProblems();
  await pressButton("Continue");

  expect(screen.getByTestId("alarm-label-input")).toHaveDisplayValue("Gym");
});

test("Delete alarm removes the alarm and its notifications", async () => {
  const simulator = await renderApp({ data: { alarms: [buildAlarm()] } });
  await pressButton(/^Alarm at 07:00/);
  await pressButton("Delete alarm");

  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
  expect(await simulator.getScheduledNotifications()).toEqual([]);
});
