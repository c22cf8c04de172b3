import { isStandardAlarm } from "~/domain/alarms/alarmModel";
import { rearmAlarm } from "~/domain/alarms/alarmTransitions";
import { isRunOpen } from "~/domain/alarms/runModel";
import createInitialData from "~/domain/createInitialData";
import { storeGeoAlarm } from "~/domain/geoAlarms/geoAlarmTransitions";
import { getBalance } from "~/domain/wallet/wallet";

import assertConsistentData from "./assertConsistentData";
import DataFormatError from "./DataFormatError";
import {
  assertSupportedVersion,
  assertValidData,
  createInvalidFieldError,
  parseJson,
  serializeDocument,
} from "./documents";
import { isInstant } from "./fieldTypes";

export const MAX_BACKUP_MEGABYTES = 50;

const BACKUP_FORMAT = "earlybloom-backup";

/** history holds every readable run and transaction, archived or not. */
export function serializeBackup(data, { alarmRuns, coinTxns }, now) {
  const balance = getBalance(data);
  return serializeDocument({
    format: BACKUP_FORMAT,
    exportedAt: now.toISOString(),
    balance,
    data: {
      ...data,
      alarmRuns,
      coinTxns,
      // 0, unless an archive is damaged: its coins are then kept as this one sum.
      archivedBalance: balance - getBalance({ archivedBalance: 0, coinTxns }),
      archivedStreak: createInitialData().archivedStreak,
    },
  });
}

export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1_000_000) {
    throw new DataFormatError(
      "fileTooLarge",
      `byteCount ${byteCount} exceeds ${MAX_BACKUP_MEGABYTES} MB`,
    );
  }
}

/** Returns { exportedAt, data }, or throws a DataFormatError that names the cause. */
export function parseBackup(text) {
  // trim also removes a byte order mark.
  const json = text.trim();
  if (json === "") {
    throw new DataFormatError("emptyFile", "The text is empty");
  }
  const backup =
    json.startsWith("{") || json.includes(BACKUP_FORMAT)
      ? parseJson(json)
      : null;
  if (backup?.format !== BACKUP_FORMAT) {
    throw new DataFormatError("foreignFile", `format is not ${BACKUP_FORMAT}`);
  }
  const { version, exportedAt, balance, data } = backup;
  assertSupportedVersion(version);
  if (!isInstant(exportedAt)) {
    throw createInvalidFieldError("exportedAt");
  }
  assertValidData(data);
  assertConsistentData(data, balance);
  return { exportedAt, data };
}

/** Arms the alarms of a backup anew, so that the time since its export counts as no missed ring. */
export function prepareRestoredData(data, context) {
  const alarms = data.alarms
    .map((alarm) => rearmAlarm(alarm, context.now))
    .filter((alarm) => alarm.enabled || isStandardAlarm(alarm));
  // The outcome of a run that was open at the export is unknown.
  const alarmRuns = data.alarmRuns.filter((run) => !isRunOpen(run));
  return data.geoAlarms
    .filter(({ enabled }) => enabled)
    .reduce(
      (nextData, geoAlarm) => storeGeoAlarm(nextData, geoAlarm, context),
      { ...data, alarms, alarmRuns },
    );
}
