import { screen } from "@testing-library/react-native";

import { DARK_COLORS } from "~/theme/colors";
import {
  buildAlarm,
  buildCoinTxn,
  buildGeoAlarm,
  buildGoal,
  EVERY_DAY,
} from "~test/builders";

import renderApp from "./renderApp";
import {
  getDisplayedBalance,
  pressButton,
  pressDialogButton,
  pressRole,
  pressTestId,
} from "./userActions";

const data = {
  alarms: [buildAlarm({ repeatDays: EVERY_DAY })],
  geoAlarms: [buildGeoAlarm()],
  goals: [buildGoal()],
  coinTxns: [buildCoinTxn()],
};

async function openSettings() {
  const simulator = await renderApp({ data });
  await pressTestId("settings-button");
  return simulator;
}

async function resetAllData() {
  await pressButton("Reset all data");
  await pressDialogButton("Reset");
  await pressDialogButton("Erase everything");
}

test("acceptance check 12: an alarm without an override plays the new default ringtone", async () => {
  const simulator = await openSettings();
  await pressRole("radio", "Island sun");
  await pressButton("Back");
  await simulator.setTime("2027-01-11T07:00");

  expect(await simulator.getPlayingRingtoneId()).toBe("island_sun");
});

test("a new default ringtone reschedules the alarms", async () => {
  const simulator = await openSettings();
  await pressRole("radio", "Island sun");

  const [notification] = await simulator.getScheduledNotifications();
  expect(notification.payload.ringtoneId).toBe("island_sun");
});

test.each(["Back", /^Alarm check/])(
  "a preview stops on leaving through %s",
  async (buttonName) => {
    const simulator = await openSettings();
    await pressButton("Play Dewdrops");
    expect(await simulator.getPlayingRingtoneId()).toBe("dewdrops");

    await pressButton(buttonName);
    expect(await simulator.getPlayingRingtoneId()).toBeNull();
  },
);

test("the dark theme applies at once", async () => {
  await openSettings();
  await pressRole("radio", "Dark");

  expect(screen.getByText("First light")).toHaveStyle({
    color: DARK_COLORS.onSurface,
  });
});

test("the theme reaches the keyboard and other system UI", async () => {
  const { services } = await openSettings();
  await pressRole("radio", "Dark");

  expect(services.device.controls.getStatus().colorScheme).toBe("dark");
});

test("a preview does not resume after an alarm has interrupted it", async () => {
  const simulator = await openSettings();
  await pressButton("Play Dewdrops");
  await simulator.setTime("2027-01-11T07:00");
  await pressButton(/^Snooze/);

  expect(await simulator.getPlayingRingtoneId()).toBeNull();
});

test("the permission status follows the system settings", async () => {
  const simulator = await openSettings();
  await simulator.setPermissions({ location: "whenInUse" });

  expect(screen.getByTestId("condition-location")).toHaveTextContent(
    /Works only while the app is open/,
  );
});

describe("reset", () => {
  test("one confirmation erases nothing", async () => {
    const simulator = await openSettings();
    await pressButton("Reset all data");
    await pressDialogButton("Reset");
    await pressDialogButton("Cancel");

    expect(simulator.getState().data.alarms).toHaveLength(1);
  });

  test("clears everything scheduled on the device", async () => {
    const simulator = await openSettings();
    await resetAllData();

    const { controls } = simulator.services.location;
    expect(await simulator.getScheduledNotifications()).toEqual([]);
    expect(controls.getRegions()).toEqual([]);
    expect(controls.getTrackingMode()).toBe("off");
  });

  test("requires the task of a snoozed alarm first", async () => {
    const simulator = await openSettings();
    await simulator.setTime("2027-01-11T07:00");
    await pressButton(/^Snooze/);
    await resetAllData();

    expect(
      screen.getByText("Solve the snoozed alarm’s task first."),
    ).toBeOnTheScreen();
    expect(simulator.getState().data.alarms).toHaveLength(1);
  });
});

describe("backup", () => {
  async function saveAndSelectBackup(
    simulator,
    transformText = (text) => text,
  ) {
    const { controls } = simulator.services.files;
    await pressButton(/^Save a backup/);
    controls.selectFile(transformText(controls.getLastSharedFile().text));
  }

  test("export, reset and import schedules the alarms again", async () => {
    const simulator = await openSettings();
    await saveAndSelectBackup(simulator);
    await resetAllData();
    await pressButton("Skip");
    await pressTestId("settings-button");
    await pressButton("Restore a backup");
    expect(
      screen.getByLabelText("Coins: 0 now, 10 in the backup"),
    ).toBeOnTheScreen();

    await pressDialogButton("Replace");
    expect(getDisplayedBalance()).toBe("10");
    expect(await simulator.getScheduledTimes("alarmOccurrence")).toHaveLength(
      7,
    );
  });

  test("a truncated file gets a message that names the cause", async () => {
    await saveAndSelectBackup(await openSettings(), (text) =>
      text.slice(0, -20),
    );
    await pressButton("Restore a backup");

    expect(
      screen.getByText(/cut off or damaged.*Nothing was changed/),
    ).toBeOnTheScreen();
  });
});
