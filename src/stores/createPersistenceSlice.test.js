import { getBalance } from "~/domain/wallet/wallet";
import { DAY_MS, MINUTE_MS } from "~/lib/time";
import allowLoggedErrors from "~test/allowLoggedErrors";
import {
  buildAlarm,
  buildCoinTxn,
  buildData,
  buildStorageEntries,
  EVERY_DAY,
  NOW,
} from "~test/builders";
import backupFixture from "~test/fixtures/backupVersion1.json";
import storageFixture from "~test/fixtures/storageVersion1.json";
import launchSimulator from "~test/launchSimulator";
import createHeavyUseData from "~test/sampleData/createHeavyUseData";

const getEntries = (simulator) =>
  simulator.services.storage.controls.getEntries();

test("stored data of version 1 opens whole", async () => {
  const storageEntries = Object.fromEntries(
    Object.entries(storageFixture).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
  const simulator = await launchSimulator({
    storageEntries,
    now: backupFixture.exportedAt,
  });
  await simulator.runAction("exportBackup");

  expect(simulator.getState().data).toEqual(storageFixture.state.data);
  expect(
    JSON.parse(simulator.services.files.controls.getLastSharedFile().text),
  ).toEqual(backupFixture);
});

describe("unusable stored data", () => {
  beforeEach(() => allowLoggedErrors(/hydrateData failed/));

  test.each([
    ["truncated", '{"version":1,"da'],
    ["null", "null"],
    ["from a newer version", '{"version":2}'],
    [
      "invalid",
      buildStorageEntries(buildData({ alarms: [buildAlarm({ time: "7" })] }))
        .state,
    ],
  ])("is not overwritten when it is %s", async (_, state) => {
    const simulator = await launchSimulator({ storageEntries: { state } });
    await simulator.runAction("saveAlarm", {});
    await simulator.advanceTime(MINUTE_MS);

    expect(getEntries(simulator)).toEqual({ state });
  });

  test("leaves the scheduled alarms alone", async () => {
    const simulator = await launchSimulator({
      data: { alarms: [buildAlarm({ repeatDays: EVERY_DAY })] },
    });
    simulator.services.storage.controls.setFailures({ read: true });
    await simulator.restartApp();

    expect(await simulator.getScheduledTimes("alarmOccurrence")).toHaveLength(
      7,
    );
  });
});

test("a failed write is retried without the user", async () => {
  allowLoggedErrors(/SQLITE_FULL/);
  const simulator = await launchSimulator();
  const { controls } = simulator.services.storage;
  controls.setFailures({ write: true });
  await simulator.runAction("saveAlarm", { label: "Retried" });
  controls.setFailures({ write: false });
  await simulator.advanceTime(MINUTE_MS);

  expect(getEntries(simulator).state).toContain("Retried");
});

describe("archiving", () => {
  const ARCHIVE_KEY = "history:initial:2027-01";
  const coinTxn = buildCoinTxn();
  const recentTxn = buildCoinTxn({ amount: 5, at: "2027-01-25T06:00:00.000Z" });
  const launchWithTxn = () =>
    launchSimulator({ data: { coinTxns: [coinTxn, recentTxn] } });

  async function changeDataAfter15Days(simulator) {
    await simulator.advanceTime(15 * DAY_MS);
    await simulator.runAction("updateSettings", {});
  }

  test("moves old transactions to their month and keeps the balance", async () => {
    const simulator = await launchWithTxn();
    await changeDataAfter15Days(simulator);

    expect(JSON.parse(getEntries(simulator)[ARCHIVE_KEY]).coinTxns).toEqual([
      coinTxn,
    ]);
    expect(JSON.parse(getEntries(simulator).state).data).toMatchObject({
      coinTxns: [recentTxn],
      archivedBalance: 10,
    });
  });

  test("counts a transaction once if the process ended between the two writes", async () => {
    const simulator = await launchWithTxn();
    const { state } = getEntries(simulator);
    await changeDataAfter15Days(simulator);
    await simulator.services.storage.setItem("state", state);
    await simulator.restartApp();
    await simulator.runAction("updateSettings", {});

    expect((await simulator.runAction("readHistory")).coinTxns).toEqual([
      coinTxn,
      recentTxn,
    ]);
    expect(getBalance(simulator.getState().data)).toBe(15);
  });

  test("does not make the miss under a wrong clock permanent", async () => {
    const simulator = await launchSimulator({
      data: { alarms: [buildAlarm()], coinTxns: [coinTxn] },
    });
    await simulator.advanceTime(30 * DAY_MS);
    await simulator.setTime(NOW);

    expect(simulator.getState().data.alarms[0].enabled).toBe(true);
  });

  test("keeps the bytes of a damaged archive", async () => {
    allowLoggedErrors(/Parsing history/);
    const simulator = await launchWithTxn();
    await simulator.services.storage.setItem(ARCHIVE_KEY, "{damaged");
    await changeDataAfter15Days(simulator);

    expect(getEntries(simulator)[`${ARCHIVE_KEY}:damaged`]).toBe("{damaged");
  });
});

describe("after ten years of heavy use", () => {
  let storageEntries;

  beforeAll(() => {
    storageEntries = buildStorageEntries(
      createHeavyUseData({ now: new Date(NOW), yearCount: 10 }),
    );
  });

  test("no stored value passes 1 MB", () => {
    expect(
      Math.max(
        ...Object.values(storageEntries).map((value) =>
          Buffer.byteLength(value),
        ),
      ),
    ).toBeLessThan(1_000_000);
  });

  test("startup reads only the state key", async () => {
    const simulator = await launchSimulator({ storageEntries });
    const readSpies = ["getItem", "multiGet", "getAllKeys"].map((name) =>
      jest.spyOn(simulator.services.storage, name),
    );
    await simulator.restartApp();

    expect(readSpies.flatMap((spy) => spy.mock.calls)).toEqual([["state"]]);
  });
});
