import { createStore } from "zustand/vanilla";

import DomainError from "~/domain/DomainError";
import reconcileData from "~/domain/reconcileData";

import createAlarmSlice from "./createAlarmSlice";
import createBackupSlice from "./createBackupSlice";
import createDeviceSlice from "./createDeviceSlice";
import createGeoAlarmSlice from "./createGeoAlarmSlice";
import createGoalSlice from "./createGoalSlice";
import createPersistenceSlice from "./createPersistenceSlice";
import createSettingsSlice from "./createSettingsSlice";
import createUiSlice from "./createUiSlice";
import createWalletSlice from "./createWalletSlice";

export default function createAppStore(services, storageQueue) {
  return createStore((set, get, { subscribe }) => {
    function createContext() {
      return {
        now: services.clock.getNow(),
        createId: services.random.createId,
        motion: get().motion,
      };
    }

    function commitData(data) {
      if (data !== get().data) {
        set({ data });
        get().persistData();
      }
    }

    /**
     * Turns the domain function transition(data, input, context) into a store action.
     * The action reconciles first, so transition never sees outdated data. It returns
     * false, and shows a notice, when a rule refuses the change.
     */
    function createAction(transition) {
      return (input) => {
        if (get().hydrationStatus !== "ready") {
          return false;
        }
        const context = createContext();
        commitData(reconcileData(get().data, context));
        try {
          commitData(transition(get().data, input, context));
          return true;
        } catch (error) {
          if (!(error instanceof DomainError)) {
            throw error;
          }
          get().showNotice({ errorCode: error.code });
          return false;
        }
      };
    }

    const dependencies = {
      set,
      get,
      subscribe,
      services,
      storageQueue,
      createAction,
      createContext,
    };
    return {
      reconcileWithClock: createAction((data) => data),
      ...createPersistenceSlice(dependencies),
      ...createBackupSlice(dependencies),
      ...createDeviceSlice(dependencies),
      ...createUiSlice(dependencies),
      ...createAlarmSlice(dependencies),
      ...createGeoAlarmSlice(dependencies),
      ...createGoalSlice(dependencies),
      ...createWalletSlice(dependencies),
      ...createSettingsSlice(dependencies),
    };
  });
}
