import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "~/lib/time";
import allowLoggedErrors from "~test/allowLoggedErrors";
import { buildAlarm, EVERY_DAY } from "~test/builders";

import renderApp from "./renderApp";
import {
  answerMathProblemWrongly,
  getButton,
  getDisplayedBalance,
  getTextByTestId,
  performAccessibilityAction,
  pressButton,
  pressTestId,
  solveMathProblems,
  typeText,
  watchMemorySequence,
} from "./userActions";

function renderRingingApp(alarmOverrides, options) {
  return renderApp({
    now: "2027-01-11T07:00",
    data: { alarms: [buildAlarm(alarmOverrides)] },
    ...options,
  });
}

async function snoozeAndWait(simulator, snoozeCount) {
  for (let index = 0; index < snoozeCount; index += 1) {
    await pressButton(/^Snooze/);
    await simulator.advanceTime(5 * MINUTE_MS);
  }
}

describe("math", () => {
  test("acceptance check 3: the sound outlasts a wrong answer, and solving pays 10", async () => {
    const simulator = await renderRingingApp();
    await answerMathProblemWrongly();
    expect(await simulator.getPlayingRingtoneId()).toBe("first_light");

    await solveMathProblems();
    expect(await simulator.getPlayingRingtoneId()).toBeNull();
    expect(screen.getByText("+10 coins")).toBeOnTheScreen();

    await pressButton("Continue");
    expect(getDisplayedBalance()).toBe("10");
  });

  test("a wrong answer replaces the problem and keeps the progress", async () => {
    await renderRingingApp();
    await solveMathProblems(1);
    const previousText = getTextByTestId("math-problem");
    await answerMathProblemWrongly();

    expect(getTextByTestId("math-problem")).not.toBe(previousText);
    expect(screen.getByText("Not quite. Problem 2 of 3")).toBeOnTheScreen();
  });
});

describe("memory", () => {
  test("repeating the sequence solves a hard alarm for 20 coins", async () => {
    await renderRingingApp({ taskType: "memory", difficulty: "hard" });
    for (const testId of await watchMemorySequence()) {
      await pressTestId(testId);
    }

    expect(screen.getByText("+20 coins")).toBeOnTheScreen();
  });

  test("a wrong tile starts a new sequence", async () => {
    await renderRingingApp({ taskType: "memory" });
    const firstSequence = await watchMemorySequence();
    await pressTestId(firstSequence[1]);

    expect(await watchMemorySequence()).not.toEqual(firstSequence);
  });
});

describe("typing", () => {
  test("the exact sentence solves a medium alarm for 15 coins", async () => {
    await renderRingingApp({ taskType: "typing", difficulty: "medium" });
    await typeText("typing-input", getTextByTestId("typing-sentence"));
    await pressButton("Check");

    expect(screen.getByText("+15 coins")).toBeOnTheScreen();
  });

  test("a mistake brings a new sentence", async () => {
    await renderRingingApp({ taskType: "typing" });
    const sentence = getTextByTestId("typing-sentence");
    await typeText("typing-input", sentence.toLowerCase());
    await pressButton("Check");

    expect(getTextByTestId("typing-sentence")).not.toBe(sentence);
  });
});

describe("snooze", () => {
  test("acceptance check 4: two snoozes reduce an easy award to 4", async () => {
    await snoozeAndWait(await renderRingingApp(), 2);
    await solveMathProblems();

    expect(screen.getByText("+4 coins")).toBeOnTheScreen();
  });

  test("acceptance check 4: the button is hidden after the third snooze", async () => {
    await snoozeAndWait(await renderRingingApp(), 3);

    expect(screen.getByTestId("math-problem")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Snooze/ })).toBeNull();
  });

  test("a one-time alarm rings after its snooze despite a restart", async () => {
    const simulator = await renderRingingApp();
    await pressButton(/^Snooze/);
    await simulator.setTime("2027-01-11T07:02");
    await simulator.restartApp();
    expect(screen.getByText("Rings again at 07:05.")).toBeOnTheScreen();

    await simulator.setTime("2027-01-11T07:05");
    expect(await simulator.getPlayingRingtoneId()).toBe("first_light");
  });

  test("Solve now returns to the task", async () => {
    await renderRingingApp();
    await pressButton(/^Snooze/);
    await pressButton("Solve now");

    expect(screen.getByTestId("math-problem")).toBeOnTheScreen();
  });

  test.each([
    ["disabling", () => pressTestId("alarm-switch")],
    ["editing", () => pressButton(/^Alarm at 07:00/)],
    [
      "deleting",
      () => performAccessibilityAction(getButton(/^Alarm at 07:00/), "delete"),
    ],
  ])("%s a snoozed alarm requires the task first", async (_, attemptChange) => {
    await renderRingingApp({ repeatDays: EVERY_DAY });
    await pressButton(/^Snooze/);
    await attemptChange();

    expect(
      screen.getByText("Solve the snoozed alarm’s task first."),
    ).toBeOnTheScreen();
    expect(screen.getByTestId("alarm-switch")).toBeChecked();
  });

  test("no notification remains after two snoozes, solving and disabling", async () => {
    const simulator = await renderRingingApp({ repeatDays: EVERY_DAY });
    await snoozeAndWait(simulator, 2);
    await solveMathProblems();
    await pressButton("Continue");
    await pressTestId("alarm-switch");

    expect(await simulator.getScheduledNotifications()).toEqual([]);
    expect(await simulator.getDeliveredNotifications()).toEqual([]);
  });
});

describe("an open run", () => {
  test("opens from the notification of a killed app", async () => {
    const simulator = await renderApp({ data: { alarms: [buildAlarm()] } });
    await simulator.killApp();
    await simulator.setTime("2027-01-11T07:00");
    const [notification] = await simulator.getDeliveredNotifications();
    await simulator.tapNotification(notification.id);

    expect(screen.getByTestId("math-problem")).toBeOnTheScreen();
  });

  test("rings with notifications denied", async () => {
    const simulator = await renderRingingApp(
      {},
      { permissions: { notifications: "denied" } },
    );

    expect(await simulator.getPlayingRingtoneId()).toBe("first_light");
  });

  test("consumes the back button", async () => {
    const { services } = await renderRingingApp();

    expect(services.device.controls.pressBack()).toBe(true);
    expect(screen.getByTestId("math-problem")).toBeOnTheScreen();
  });

  test("keeps its progress across a restart", async () => {
    const simulator = await renderRingingApp();
    await solveMathProblems(2);
    await simulator.restartApp();

    expect(screen.getByText("Problem 3 of 3")).toBeOnTheScreen();
  });

  test("shows the task and vibrates when the sound fails to load", async () => {
    allowLoggedErrors(/syncRingtone failed/);
    const simulator = await renderApp({ data: { alarms: [buildAlarm()] } });
    simulator.services.audio.controls.setLoadFailing(true);
    await simulator.setTime("2027-01-11T07:00");

    expect(screen.getByTestId("math-problem")).toBeOnTheScreen();
    expect(simulator.services.device.controls.getStatus().isVibrating).toBe(
      true,
    );
  });

  test("queues behind an earlier run, and each pays once", async () => {
    const alarms = [
      buildAlarm({ time: "07:01", label: "Second" }),
      buildAlarm({ label: "First" }),
    ];
    await renderApp({ now: "2027-01-11T07:01", data: { alarms } });
    for (const label of ["First", "Second"]) {
      expect(screen.getByRole("heading", { name: label })).toBeOnTheScreen();
      await solveMathProblems();
    }
    await pressButton("Continue");
    await pressButton("Continue");

    expect(getDisplayedBalance()).toBe("20");
  });
});

test("a restart on Reward pays once", async () => {
  const simulator = await renderRingingApp();
  await solveMathProblems();
  await simulator.restartApp();
  await pressButton("Continue");

  expect(getDisplayedBalance()).toBe("10");
});
