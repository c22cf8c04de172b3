import createInitialData from "~/domain/createInitialData";
import DataFormatError from "~/domain/dataFormat/DataFormatError";
import reconcileData from "~/domain/reconcileData";
import logError from "~/lib/logError";

import { readState, writeState } from "./persistence/stateDocument";

export default function createPersistenceSlice({
  set,
  get,
  services,
  storageQueue,
  createContext,
}) {
  const { storage, random } = services;
  // What storage holds. Null until hydration succeeds, and nothing is written before that.
  let storedState = null;

  function adoptState(state) {
    storedState = state;
    set({
      data: reconcileData(state.data, createContext()),
      hydrationStatus: "ready",
      hydrationErrorCode: null,
      hasWriteFailed: false,
    });
    get().persistData();
  }

  async function hydrateData() {
    if (storedState) {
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

  async function persistData() {
    const { data } = get();
    if (!storedState || data === storedState.data) {
      return;
    }
    try {
      const state = { ...storedState, data };
      await writeState(storage, state);
      storedState = state;
      set({ hasWriteFailed: false });
    } catch (error) {
      logError("persistData", error);
      set({ hasWriteFailed: true });
    }
  }

  return {
    data: createInitialData(),
    hydrationStatus: "pending",
    hydrationErrorCode: null,
    hasWriteFailed: false,
    hydrateData: () => storageQueue.enqueue(hydrateData),
    persistData: () => storageQueue.enqueue(persistData),
  };
}
