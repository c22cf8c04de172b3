import {
  dismissArrival,
  markArrivalAnnounced,
} from "~/domain/geoAlarms/arrivals";
import {
  deleteGeoAlarm,
  saveGeoAlarm,
  setGeoAlarmEnabled,
  storeGeoAlarm,
} from "~/domain/geoAlarms/geoAlarmTransitions";
import getLocationStatus from "~/domain/geoAlarms/getLocationStatus";
import {
  applyGeofenceEvent,
  applyPosition,
  restartInitialReports,
} from "~/domain/geoAlarms/locationReports";
import { addPosition, INITIAL_MOTION } from "~/domain/geoAlarms/motion";
import { findById } from "~/lib/collections";

import createUndoableDeletion from "./createUndoableDeletion";
import {
  readMotionAnchor,
  writeMotionAnchor,
} from "./persistence/motionAnchor";

function isNewlyAwaitingExit({ id, enabled, state, armedAt }, previousAlarms) {
  const previousAlarm = findById(previousAlarms, id);
  return (
    enabled &&
    state === "awaitingExit" &&
    (previousAlarm?.state !== state || previousAlarm.armedAt !== armedAt)
  );
}

function isLocationInactive({ locationPermission }) {
  return (
    !locationPermission.isUnknown &&
    getLocationStatus(locationPermission) === "inactive"
  );
}

export default function createGeoAlarmSlice(dependencies) {
  const { set, get, subscribe, services, createAction } = dependencies;

  subscribe((state, previousState) => {
    const hasBecomeUsable =
      isLocationInactive(previousState) && !isLocationInactive(state);
    if (hasBecomeUsable && state.isAppActive) {
      state.restartInitialReports();
    }
  });
  /** Like createAction, and tells the user when transition finds an alarm set from inside its circle. */
  function createArmingAction(transition) {
    const runAction = createAction(transition);
    return (input) => {
      const previousAlarms = get().data.geoAlarms;
      const isAccepted = runAction(input);
      if (
        get().data.geoAlarms.some((geoAlarm) =>
          isNewlyAwaitingExit(geoAlarm, previousAlarms),
        )
      ) {
        get().showNotice({
          message:
            "You’re already inside this area. It rings after you leave and come back.",
        });
      }
      return isAccepted;
    };
  }

  const applyPositionToAlarms = createArmingAction(applyPosition);

  return {
    motion: INITIAL_MOTION,
    // The number of visible scenes that show the position.
    positionSubscriberCount: 0,

    /** Returns the function that unsubscribes. */
    subscribeToPositions() {
      set({ positionSubscriberCount: get().positionSubscriberCount + 1 });
      return () =>
        set({ positionSubscriberCount: get().positionSubscriberCount - 1 });
    },
    /** A headless start continues the previous runtime's tracking; an opened app starts afresh. */
    async restoreMotionAnchor() {
      if (get().hydrationStatus === "pending" && !get().isAppActive) {
        set({
          motion: {
            ...INITIAL_MOTION,
            anchor: await readMotionAnchor(services.storage),
          },
        });
      }
    },
    restartInitialReports: createAction(restartInitialReports),
    reportPositions(positions) {
      for (const position of positions) {
        applyPositionToAlarms(position);
        set({ motion: addPosition(get().motion, position) });
      }
    },
    storeMotionAnchor: (anchor) => writeMotionAnchor(services.storage, anchor),
    reportGeofenceEvent: createArmingAction(applyGeofenceEvent),
    saveGeoAlarm: createArmingAction(saveGeoAlarm),
    setGeoAlarmEnabled: createArmingAction(setGeoAlarmEnabled),
    deleteGeoAlarm: createUndoableDeletion(dependencies, {
      collectionKey: "geoAlarms",
      deleteRecord: deleteGeoAlarm,
      restoreRecord: storeGeoAlarm,
      message: "Place deleted",
    }),
    markArrivalAnnounced: createAction(markArrivalAnnounced),
    dismissArrival: createAction(dismissArrival),
  };
}
