import { isRunOpen } from "~/domain/alarms/runModel";
import { getBalance } from "~/domain/wallet/wallet";
import { addDays, getLocalDate, getMonth } from "~/lib/time";

import { calculateStreak } from "./streak";

// A history is { alarmRuns, coinTxns }.

const RETAINED_DAY_COUNT = 7;
const ARCHIVING_THRESHOLD_DAY_COUNT = 14;
const MAX_IDLE_RUN_COUNT = 300;

function createAgeFilters(now, dayCount) {
  const cutoffDate = addDays(getLocalDate(now), -dayCount);
  return {
    isOldRun: (run) => run.localDate < cutoffDate && !isRunOpen(run),
    isOldTxn: (coinTxn) => coinTxn.at < cutoffDate,
  };
}

/**
 * Archiving cannot be undone, so it waits for a recent transaction: without one, the
 * records may only look old because the clock is wrongly ahead.
 */
export function isArchivingDue({ alarmRuns, coinTxns }, now) {
  const { isOldRun, isOldTxn } = createAgeFilters(
    now,
    ARCHIVING_THRESHOLD_DAY_COUNT,
  );
  const hasOldRecords = alarmRuns.some(isOldRun) || coinTxns.some(isOldTxn);
  return (
    hasOldRecords &&
    (!coinTxns.every(isOldTxn) || alarmRuns.length > MAX_IDLE_RUN_COUNT)
  );
}

function groupByMonth({ alarmRuns, coinTxns }) {
  const historyByMonth = {};
  const getHistory = (dateString) =>
    (historyByMonth[getMonth(dateString)] ??= { alarmRuns: [], coinTxns: [] });
  alarmRuns.forEach((run) => getHistory(run.localDate).alarmRuns.push(run));
  coinTxns.forEach((coinTxn) => getHistory(coinTxn.at).coinTxns.push(coinTxn));
  return historyByMonth;
}

/** Separates the history older than a week. recentData has the same balance and streak as data. */
export function splitHistory(data, now) {
  const { isOldRun, isOldTxn } = createAgeFilters(now, RETAINED_DAY_COUNT);
  const oldData = {
    ...data,
    alarmRuns: data.alarmRuns.filter(isOldRun),
    coinTxns: data.coinTxns.filter(isOldTxn),
  };
  return {
    historyByMonth: groupByMonth(oldData),
    recentData: {
      ...data,
      alarmRuns: data.alarmRuns.filter((run) => !isOldRun(run)),
      coinTxns: data.coinTxns.filter((coinTxn) => !isOldTxn(coinTxn)),
      archivedBalance: getBalance(oldData),
      archivedStreak: calculateStreak(oldData),
    },
  };
}

function mergeById(recordArrays) {
  const recordsById = new Map();
  recordArrays.forEach((records) =>
    records.forEach((record) => recordsById.set(record.id, record)),
  );
  return [...recordsById.values()];
}

/** A record is in both an archive and the state if the process ended between the two writes. */
export function mergeHistories(histories) {
  return {
    alarmRuns: mergeById(histories.map(({ alarmRuns }) => alarmRuns)),
    coinTxns: mergeById(histories.map(({ coinTxns }) => coinTxns)),
  };
}
