import { getBalance } from "~/domain/wallet/wallet";
import { sumBy } from "~/lib/collections";
import allowLoggedErrors from "~test/allowLoggedErrors";
import { buildCoinTxn } from "~test/builders";
import backup from "~test/fixtures/backupVersion1.json";
import launchSimulator from "~test/launchSimulator";

const OLD_BALANCE = 77;
// Two monthly archives, then the state.
const RESTORE_WRITE_COUNT = 3;

function launchWithOldData(now = backup.exportedAt) {
  return launchSimulator({
    now,
    data: {
      coinTxns: [
        buildCoinTxn({ amount: OLD_BALANCE, at: "2026-12-05T06:00:00.000Z" }),
      ],
    },
  });
}

test.each([
  [0, OLD_BALANCE],
  [1, OLD_BALANCE],
  [2, OLD_BALANCE],
  [RESTORE_WRITE_COUNT, backup.balance],
])(
  "a restore that stops after %i writes leaves whole data with %i coins",
  async (writeCount, expected) => {
    allowLoggedErrors(/SQLITE_FULL/);
    const simulator = await launchWithOldData();
    const { controls } = simulator.services.storage;
    controls.failAfterWrites(writeCount);
    await simulator.runAction("restoreBackup", backup);
    await simulator.restartApp();

    const { coinTxns } = await simulator.runAction("readHistory");
    expect(getBalance(simulator.getState().data)).toBe(expected);
    expect(sumBy(coinTxns, ({ amount }) => amount)).toBe(expected);
  },
);

test("neither the weeks since the export nor a run snoozed during it count as missed", async () => {
  const simulator = await launchWithOldData("2027-03-01T12:00");
  await simulator.runAction("restoreBackup", backup);

  expect((await simulator.runAction("readHistory")).alarmRuns).toEqual(
    backup.data.alarmRuns.filter(({ state }) => state !== "snoozed"),
  );
});

test("a file above 50 MB is refused before it is read", async () => {
  const simulator = await launchWithOldData();
  const readText = jest.spyOn(
    simulator.services.files.controls.selectFile("", 50_000_001),
    "readText",
  );

  await expect(simulator.runAction("pickBackup")).rejects.toMatchObject({
    code: "fileTooLarge",
  });
  expect(readText).not.toHaveBeenCalled();
});

test("a backup made with a damaged archive restores the same balance", async () => {
  allowLoggedErrors(/Parsing history/);
  const simulator = await launchWithOldData();
  const { files, storage } = simulator.services;
  await storage.setItem("history:initial:2026-12", "{damaged");
  await simulator.runAction("exportBackup");
  files.controls.selectFile(files.controls.getLastSharedFile().text);

  expect(getBalance((await simulator.runAction("pickBackup")).data)).toBe(
    OLD_BALANCE,
  );
});

test("a reset removes the archives", async () => {
  const simulator = await launchWithOldData();
  await simulator.runAction("resetData");

  expect(await simulator.services.storage.getAllKeys()).toEqual(["state"]);
});
