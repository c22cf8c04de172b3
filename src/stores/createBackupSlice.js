import { isRunOpen } from "~/domain/alarms/runModel";
import createInitialData from "~/domain/createInitialData";
import {
  assertBackupSize,
  parseBackup,
  prepareRestoredData,
  serializeBackup,
} from "~/domain/dataFormat/backup";
import logError from "~/lib/logError";
import { getLocalDate } from "~/lib/time";

export default function createBackupSlice({ get, services, createContext }) {
  const { clock, files, storage } = services;

  /** Wraps operation so that it resolves to its success, and shows errorCode on a failure. */
  function createReportedAction(errorCode, operation) {
    return async (input) => {
      try {
        await operation(input);
        return true;
      } catch (error) {
        logError(operation.name, error);
        get().showNotice({ errorCode });
        return false;
      }
    };
  }

  function shareFile(name, text) {
    return files.shareJsonFile({
      fileName: `earlybloom-${name}-${getLocalDate(clock.getNow())}.json`,
      text,
    });
  }

  async function exportBackup() {
    const history = await get().readHistory();
    await shareFile(
      "backup",
      serializeBackup(get().data, history, clock.getNow()),
    );
  }

  async function exportRawData() {
    const entries = {};
    for (const key of await storage.getAllKeys()) {
      entries[key] = await storage
        .getItem(key)
        .catch((error) => ({ readError: error.message }));
    }
    await shareFile("raw-data", JSON.stringify(entries));
  }

  function replaceData(data) {
    return get().replaceData(data);
  }

  async function replaceUnlessRunIsOpen(data, message) {
    get().reconcileWithClock();
    if (get().data.alarmRuns.some(isRunOpen)) {
      get().showNotice({ errorCode: "openRun" });
      return false;
    }
    const isReplaced = await createReportedAction(
      "replacementFailed",
      replaceData,
    )(data);
    if (isReplaced) {
      get().showNotice({ message });
    }
    return isReplaced;
  }

  return {
    exportBackup: createReportedAction("exportFailed", exportBackup),
    exportRawData: createReportedAction("exportFailed", exportRawData),
    /** Resolves to a validated backup, or to null if the user cancels. It changes nothing. */
    async pickBackup() {
      const file = await files.pickFile();
      if (!file) {
        return null;
      }
      assertBackupSize(file.byteCount);
      return parseBackup(await file.readText());
    },
    restoreBackup: ({ data }) =>
      replaceUnlessRunIsOpen(
        prepareRestoredData(data, createContext()),
        "Your backup is restored.",
      ),
    resetData: () =>
      replaceUnlessRunIsOpen(createInitialData(), "All data was erased."),
  };
}
