import { isRunOpen } from "~/domain/alarms/runModel";
import { getBalance } from "~/domain/wallet/wallet";
import { sumBy } from "~/lib/collections";
import { getLocalDate } from "~/lib/time";

const PENDING_LIMITS = { ios: 60, android: 400 };

function expectDistinct(values) {
  expect(values).toEqual([...new Set(values)]);
}

/** The part of the data that only the user's actions may change. */
export function summarizeRecords({
  alarms,
  geoAlarms,
  goals,
  greenhousePlants,
  inventory,
  ...data
}) {
  return {
    alarms: alarms
      .filter(({ kind }) => kind === "standard")
      .map(({ id, time, repeatDays, enabled }) => [
        id,
        time,
        repeatDays,
        repeatDays.length > 0 && enabled,
      ]),
    recordIds: [...geoAlarms, ...goals, ...greenhousePlants].map(
      ({ id }) => id,
    ),
    inventory,
    balance: getBalance(data),
  };
}

export async function checkCoinInvariants(simulator) {
  const { alarmRuns, coinTxns } = await simulator.runAction("readHistory");
  const balance = getBalance(simulator.getState().data);

  expect(balance).toBe(sumBy(coinTxns, ({ amount }) => amount));
  expect(balance).toBeGreaterThanOrEqual(0);
  expectDistinct(
    coinTxns.filter(({ amount }) => amount > 0).map(({ refId }) => refId),
  );
  expectDistinct(
    alarmRuns
      .filter((run) => run.coinsAwarded > 0 && run.occurrenceKey)
      .map((run) => run.occurrenceKey),
  );
}

/** Searches day by day, independently of getNextOccurrences. */
function findNextOccurrence(
  { id, time, repeatDays, skippedDate, fixedAt },
  alarmRuns,
  now,
) {
  if (fixedAt) {
    return new Date(fixedAt);
  }
  for (let dayOffset = 0; ; dayOffset += 1) {
    const candidate = new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + dayOffset,
      ...time.split(":"),
    );
    const localDate = getLocalDate(candidate);
    const hasRung = alarmRuns.some(
      (run) => run.occurrenceKey === `${id}@${localDate}T${time}`,
    );
    const isRingDay =
      repeatDays.length === 0 || repeatDays.includes(candidate.getDay());
    if (candidate > now && isRingDay && localDate !== skippedDate && !hasRung) {
      return candidate;
    }
  }
}

/** Holds whenever the app has run since the last change of the clock or a permission. */
export async function checkDeviceInvariants(simulator) {
  const { clock, device, location, notifier } = simulator.services;
  const { alarms, alarmRuns } = simulator.getState().data;
  const notifications = await simulator.getScheduledNotifications();
  const enabledAlarms = alarms.filter(({ enabled }) => enabled);

  expect(notifications.length).toBeLessThanOrEqual(
    PENDING_LIMITS[device.platform],
  );
  expect(location.controls.getRegions().length).toBeLessThanOrEqual(20);

  const staleNotifications = notifications.filter(
    ({ payload: { kind, subjectKey, alarmId } }) => {
      const run = alarmRuns.find(
        ({ occurrenceKey }) => occurrenceKey === subjectKey,
      );
      return (
        kind.startsWith("alarm") &&
        (run
          ? !isRunOpen(run)
          : !enabledAlarms.some(({ id }) => id === alarmId))
      );
    },
  );
  expect(staleNotifications).toEqual([]);

  if ((await notifier.getPermission()).isGranted) {
    const unscheduledAlarms = enabledAlarms.filter((alarm) => {
      const expectedAt = findNextOccurrence(
        alarm,
        alarmRuns,
        clock.getNow(),
      ).toISOString();
      return !notifications.some(
        ({ at, payload }) =>
          payload.kind === "alarmOccurrence" &&
          payload.alarmId === alarm.id &&
          at === expectedAt,
      );
    });
    expect(unscheduledAlarms).toEqual([]);
  }
}
