import { screen } from "@testing-library/react-native";

import allowLoggedErrors from "~test/allowLoggedErrors";
import { buildAlarm } from "~test/builders";
import backup from "~test/fixtures/backupVersion1.json";

import renderApp from "./renderApp";
import {
  pressButton,
  pressDialogButton,
  solveMathProblems,
} from "./userActions";

const DAMAGED_ENTRIES = { state: '{"version":1,"da' };

beforeEach(() => allowLoggedErrors(/hydrateData failed/));

test.each([
  ["damaged", DAMAGED_ENTRIES, "Your data looks damaged"],
  [
    "newer",
    { state: '{"version":99}' },
    "Your data is from a newer Earlybloom",
  ],
])(
  "%s data opens the recovery screen",
  async (_, storageEntries, expectedTitle) => {
    await renderApp({ storageEntries });

    expect(
      screen.getByRole("heading", { name: expectedTitle }),
    ).toBeOnTheScreen();
  },
);

test("Try again opens the data after a failed read", async () => {
  const simulator = await renderApp({ data: { alarms: [buildAlarm()] } });
  const { controls } = simulator.services.storage;
  controls.setFailures({ read: true });
  await simulator.restartApp();
  controls.setFailures({ read: false });
  await pressButton("Try again");

  expect(screen.getByTestId("alarm-row")).toBeOnTheScreen();
});

test("the raw export holds the stored text unchanged", async () => {
  const { services } = await renderApp({ storageEntries: DAMAGED_ENTRIES });
  await pressButton(/^Export the raw data/);

  expect(JSON.parse(services.files.controls.getLastSharedFile().text)).toEqual(
    DAMAGED_ENTRIES,
  );
});

test("a backup replaces damaged data", async () => {
  const simulator = await renderApp({
    storageEntries: DAMAGED_ENTRIES,
    now: backup.exportedAt,
  });
  simulator.services.files.controls.selectFile(JSON.stringify(backup));
  await pressButton("Restore a backup");
  await pressDialogButton("Replace");

  expect(simulator.getState().data.goals).toEqual(backup.data.goals);
});

test("a full disk does not keep a solved alarm ringing", async () => {
  allowLoggedErrors(/SQLITE_FULL/);
  const simulator = await renderApp({
    now: "2027-01-11T07:00",
    data: { alarms: [buildAlarm()] },
  });
  simulator.services.storage.controls.setFailures({ write: true });
  await solveMathProblems();

  expect(await simulator.getPlayingRingtoneId()).toBeNull();
  expect(await simulator.getScheduledNotifications()).toEqual([]);
});
