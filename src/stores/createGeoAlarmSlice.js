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
import {
  applyGeofenceEvent,
  applyPosition,
} from "~/domain/geoAlarms/locationReports";
import { addPosition, INITIAL_MOTION } from "~/domain/geoAlarms/motion";

import createUndoableDeletion from "./createUndoableDeletion";

export default function createGeoAlarmSlice(dependencies) {
  const { set, get, createAction } = dependencies;
  const applyPositionToAlarms = createAction(applyPosition);

  return {
    // Positions stay in memory and are never stored.
    motion: INITIAL_MOTION,
    // The number of visible scenes that show the position.
    positionViewerCount: 0,

    /** Returns the function that removes the viewer. */
    addPositionViewer() {
      set({ positionViewerCount: get().positionViewerCount + 1 });
      return () => set({ positionViewerCount: get().positionViewerCount - 1 });
    },
    reportPositions(positions) {
      for (const position of positions) {
        applyPositionToAlarms(position);
        set({ motion: addPosition(get().motion, position) });
      }
    },
    reportGeofenceEvent: createAction(applyGeofenceEvent),
    saveGeoAlarm: createAction(saveGeoAlarm),
    setGeoAlarmEnabled: createAction(setGeoAlarmEnabled),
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
