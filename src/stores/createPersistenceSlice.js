import createInitialData from "~/domain/createInitialData";
import DataFormatError from "~/domain/dataFormat/DataFormatError";
import { isArchivingDue, mergeHistories } from "~/domain/history/archiving";
import reconcileData from "~/domain/reconcileData";
import logError from "~/lib/logError";

import {
  archiveHistory,
  listArchivedMonths,
  readArchives,
  removeOtherArchives,
} from "./persistence/historyArchive";
import { readState, writeState } from "./persistence/stateDocument";

/** Every storage operation of this slice runs in storageQueue, one at a time. */
export default function createPersistenceSlice({
  set,
  get,
  services,
  storageQueue,
  createContext,
}) {
  const { clock, random, storage } = services;
  // What storage holds. Null until hydration succeeds, and persistData writes nothing before that.
  let storedData = null;

  function adoptState({ archiveId, data }) {
    storedData = data;
    set({
      archiveId,
      data: reconcileData(data, createContext()),
      hydrationStatus: "ready",
      hydrationErrorCode: null,
      hasWriteFailed: false,
    });
    get().persistData();
  }

  async function hydrateData() {
    if (storedData) {
      return;
    }
    try {
      const state = await readState(storage);
      adoptState(
        state ?? { archiveId: random.createId(), data: createInitialData() },
      );
    } catch (error) {
      logError("hydrateData", error);
      set({
        hydrationStatus: "failed",
        hydrationErrorCode:
          error instanceof DataFormatError ? error.code : "readFailed",
      });
    }
  }

  async function archiveStoredHistory() {
    const { archiveId, data } = get();
    if (data !== storedData || !isArchivingDue(data, clock.getNow())) {
      return;
    }
    const recentData = await archiveHistory(
      storage,
      { archiveId, data },
      clock.getNow(),
    );
    // If an action came in between, its write archives again; merging is idempotent.
    if (get().data === data) {
      set({ data: recentData });
      get().persistData();
    }
  }

  // Every set recomputes the notification plan, which a finished write does not change.
  function setWriteFailed(hasWriteFailed) {
    if (hasWriteFailed !== get().hasWriteFailed) {
      set({ hasWriteFailed });
    }
  }

  async function persistData() {
    const { archiveId, data } = get();
    if (!storedData || data === storedData) {
      return;
    }
    try {
      await writeState(storage, { archiveId, data });
      storedData = data;
      setWriteFailed(false);
    } catch (error) {
      logError("persistData", error);
      setWriteFailed(true);
    }
    await archiveStoredHistory().catch((error) =>
      logError("archiveStoredHistory", error),
    );
  }

  // The state is written last and names the new archives, so a crash leaves the old or the new data.
  async function replaceData(dataWithHistory) {
    const archiveId = random.createId();
    try {
      const data = await archiveHistory(
        storage,
        { archiveId, data: dataWithHistory },
        clock.getNow(),
      );
      await writeState(storage, { archiveId, data });
      adoptState({ archiveId, data });
    } finally {
      if (storedData) {
        await removeOtherArchives(storage, get().archiveId).catch((error) =>
          logError("removeOtherArchives", error),
        );
      }
    }
  }

  async function readHistory(isMonthIncluded) {
    const { archiveId } = get();
    const archivedMonths = await listArchivedMonths(storage, archiveId);
    const histories = await readArchives(
      storage,
      archiveId,
      archivedMonths.filter(isMonthIncluded),
    );
    return {
      ...mergeHistories([...histories.filter(Boolean), get().data]),
      archivedMonths,
      isIncomplete: histories.includes(null),
    };
  }

  return {
    data: createInitialData(),
    // Names the archives that belong to data. A restore or reset changes it.
    archiveId: null,
    hydrationStatus: "pending",
    hydrationErrorCode: null,
    hasWriteFailed: false,

    hydrateData: () => storageQueue.enqueue(hydrateData),
    async retryHydration() {
      await get().hydrateData();
      if (!storedData) {
        get().showNotice({ errorCode: "hydrationFailed" });
      }
    },
    persistData: () => storageQueue.enqueue(persistData),
    replaceData: (data) => storageQueue.enqueue(() => replaceData(data)),
    /** Resolves to the recent history merged with the archived months that pass isMonthIncluded. */
    readHistory: (isMonthIncluded = () => true) =>
      storageQueue.enqueue(() => readHistory(isMonthIncluded)),
  };
}
