import {
  assertSupportedVersion,
  assertValidCollection,
  parseJson,
  serializeDocument,
} from "~/domain/dataFormat/documents";
import { mergeHistories, splitHistory } from "~/domain/history/archiving";
import logError from "~/lib/logError";

const HISTORY_PREFIX = "history:";
const DAMAGED_SUFFIX = ":damaged";

function getArchiveKey(archiveId, month = "") {
  return `${HISTORY_PREFIX}${archiveId}:${month}`;
}

/** Returns null if text is damaged. */
function parseArchive(key, text) {
  try {
    const { version, alarmRuns, coinTxns } = parseJson(text);
    assertSupportedVersion(version);
    assertValidCollection("alarmRuns", alarmRuns);
    assertValidCollection("coinTxns", coinTxns);
    return { alarmRuns, coinTxns };
  } catch (error) {
    logError(`Parsing ${key}`, error);
    return null;
  }
}

export async function listArchivedMonths(storage, archiveId) {
  const prefix = getArchiveKey(archiveId);
  return (await storage.getAllKeys())
    .filter((key) => key.startsWith(prefix) && !key.endsWith(DAMAGED_SUFFIX))
    .map((key) => key.slice(prefix.length))
    .sort();
}

/** Resolves to one history per element of months, with null for a damaged one. */
export async function readArchives(storage, archiveId, months) {
  const keys = months.map((month) => getArchiveKey(archiveId, month));
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  return entries.map(([key, text]) => parseArchive(key, text));
}

async function mergeIntoArchive(storage, key, history) {
  const storedText = await storage.getItem(key);
  const storedHistory =
    storedText === null ? null : parseArchive(key, storedText);
  if (storedText !== null && !storedHistory) {
    await storage.setItem(`${key}${DAMAGED_SUFFIX}`, storedText);
  }
  await storage.setItem(
    key,
    serializeDocument(
      storedHistory ? mergeHistories([storedHistory, history]) : history,
    ),
  );
}

/** Copies the old history of data into monthly archives, and resolves to data without it. */
export async function archiveHistory(storage, { archiveId, data }, now) {
  const { recentData, historyByMonth } = splitHistory(data, now);
  for (const [month, history] of Object.entries(historyByMonth)) {
    await mergeIntoArchive(storage, getArchiveKey(archiveId, month), history);
  }
  return recentData;
}

/** Removes the archives of replaced data and of interrupted restores. */
export async function removeOtherArchives(storage, archiveId) {
  const keys = (await storage.getAllKeys()).filter(
    (key) =>
      key.startsWith(HISTORY_PREFIX) &&
      !key.startsWith(getArchiveKey(archiveId)),
  );
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}
