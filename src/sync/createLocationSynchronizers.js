import getLocationStatus from "~/domain/geoAlarms/getLocationStatus";
import getTrackingMode from "~/domain/geoAlarms/getTrackingMode";
import { createArrivalNotification } from "~/domain/notifications/arrivalNotifications";

import createSynchronizer from "./createSynchronizer";

export default function createLocationSynchronizers(
  store,
  { clock, location, notifier },
) {
  // Monitoring stays registered while location is switched off, so it resumes without the app.
  // The result is undefined if the permission could not be read.
  function getMonitoredAlarms() {
    const { data, locationPermission } = store.getState();
    if (locationPermission.isUnknown) {
      return undefined;
    }
    return locationPermission.access === "always"
      ? data.geoAlarms.filter(({ enabled }) => enabled)
      : [];
  }

  function getTargetTrackingMode() {
    const geoAlarms = getMonitoredAlarms();
    return (
      geoAlarms &&
      getTrackingMode(geoAlarms, store.getState().motion, clock.getNow())
    );
  }

  // The anchor is a position, so it is stored only while an alarm is monitored.
  function getTargetAnchor() {
    return getMonitoredAlarms()?.length === 0
      ? null
      : (store.getState().motion.anchor ?? undefined);
  }

  function needsForegroundWatch() {
    const {
      data,
      isAppActive,
      isDeviceStatusCurrent,
      locationPermission,
      positionSubscriberCount,
    } = store.getState();
    return (
      isAppActive &&
      isDeviceStatusCurrent &&
      getLocationStatus(locationPermission) !== "inactive" &&
      (positionSubscriberCount > 0 ||
        (locationPermission.access === "whenInUse" &&
          data.geoAlarms.some(({ enabled }) => enabled)))
    );
  }

  async function announceArrivals(arrivals) {
    for (const arrival of arrivals) {
      const { data, isAppActive, markArrivalAnnounced } = store.getState();
      const { payload } = createArrivalNotification(arrival, data.settings);
      // An active app rings by itself.
      await notifier.presentNotification(
        isAppActive ? { ...payload, sound: "none", ringtoneId: null } : payload,
      );
      markArrivalAnnounced(arrival.id);
    }
  }

  return [
    createSynchronizer({
      name: "announceArrivals",
      getTarget: () =>
        store
          .getState()
          .data.arrivals.filter(
            ({ isAnnounced, isSilent }) => !isAnnounced && !isSilent,
          ),
      applyTarget: announceArrivals,
    }),
    createSynchronizer({
      name: "syncGeofences",
      getTarget: () =>
        getMonitoredAlarms()?.map(({ id, lat, lng, radiusM }) => ({
          id,
          lat,
          lng,
          radiusM,
        })),
      applyTarget: (regions) => location.setGeofences(regions),
    }),
    createSynchronizer({
      name: "syncTrackingMode",
      getTarget: getTargetTrackingMode,
      applyTarget: (mode) => location.setTrackingMode(mode),
    }),
    createSynchronizer({
      name: "syncMotionAnchor",
      getTarget: getTargetAnchor,
      applyTarget: store.getState().storeMotionAnchor,
    }),
    createSynchronizer({
      name: "syncForegroundWatch",
      getTarget: needsForegroundWatch,
      applyTarget: (isWatching) => location.setForegroundWatch(isWatching),
    }),
  ];
}
