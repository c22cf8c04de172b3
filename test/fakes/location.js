import createEmitter from "~/lib/createEmitter";
import { SECOND_MS } from "~/lib/time";

import createFakeGeofences from "./geofences";

const PRECISE_INTERVAL_MS = 5 * SECOND_MS;
const APPROXIMATE_ACCURACY_M = 2000;

/**
 * permission is "always", "whenInUse", "denied" or "undetermined". Requests raise an
 * undetermined one step by step; the others change only through controls.setPermission.
 */
export default function createFakeLocation({
  platform,
  clock,
  appState,
  startProcess,
  permission = "always",
}) {
  const geofences = createFakeGeofences({ platform, clock });
  const positionEmitter = createEmitter();
  const geofenceEmitter = createEmitter();
  const status = { isPrecise: true, isServiceEnabled: true };
  let devicePosition = null;
  let lastPositionTime = 0;
  let trackingMode = "off";
  let isWatching = false;
  // Null after the process ends, because a process start reports every region again.
  let registeredRegionsJson = null;

  function setPermission(value) {
    status.access = value === "undetermined" ? "denied" : value;
    status.canAskAgain = value === "undetermined";
  }
  setPermission(permission);

  function assertAccess(...allowedValues) {
    if (!allowedValues.includes(status.access)) {
      throw new Error(
        `Not authorized to use location services: access is ${status.access}`,
      );
    }
  }

  function measurePosition() {
    if (
      !devicePosition ||
      !status.isServiceEnabled ||
      status.access === "denied"
    ) {
      return null;
    }
    const accuracyM = status.isPrecise
      ? (devicePosition.accuracyM ?? 10)
      : APPROXIMATE_ACCURACY_M;
    return {
      lat: devicePosition.lat,
      lng: devicePosition.lng,
      accuracyM,
      at: clock.getNow().toISOString(),
    };
  }

  async function emitPosition() {
    const position = measurePosition();
    const isTracking = trackingMode !== "off" && status.access === "always";
    if (position && (isTracking || (isWatching && appState.isActive()))) {
      lastPositionTime = clock.getNow();
      await positionEmitter.emit([position]);
    }
  }

  async function emitGeofenceEvent(event) {
    startProcess();
    await geofenceEmitter.emit(event);
  }

  async function checkGeofences() {
    if (status.access === "always") {
      geofences.checkPosition(measurePosition());
      await Promise.all(geofences.takeDueEvents().map(emitGeofenceEvent));
    }
  }

  // The setters do not await the events that they cause: the system sends them independently.
  return {
    getPermission: async () => ({ ...status }),
    async requestForegroundPermission() {
      if (status.canAskAgain && status.access === "denied") {
        status.access = "whenInUse";
      }
    },
    async requestBackgroundPermission() {
      if (status.canAskAgain && status.access === "whenInUse") {
        status.access = "always";
      }
    },
    async setGeofences(regions) {
      const regionsJson = JSON.stringify(regions);
      if (!appState.isActive() && regionsJson === registeredRegionsJson) {
        return;
      }
      if (regions.length > 0) {
        assertAccess("always");
      }
      geofences.registerRegions(regions);
      registeredRegionsJson = regionsJson;
      checkGeofences();
    },
    async setTrackingMode(mode) {
      if (mode !== "off") {
        assertAccess("always");
      }
      const isStarting = trackingMode === "off" && mode !== "off";
      trackingMode = mode;
      if (isStarting) {
        emitPosition();
      }
    },
    async setForegroundWatch(shouldWatch) {
      const isStarting = shouldWatch && !isWatching;
      if (isStarting) {
        assertAccess("always", "whenInUse");
      }
      isWatching = shouldWatch;
      if (isStarting) {
        emitPosition();
      }
    },
    onPositions: positionEmitter.subscribe,
    onGeofenceEvent: geofenceEmitter.subscribe,

    controls: {
      setPermission,
      /** changes holds isPrecise or isServiceEnabled. */
      updateStatus: (changes) => Object.assign(status, changes),
      getTrackingMode: () => trackingMode,
      getRegions: geofences.getRegions,
      setGeofenceLatency: geofences.setLatency,
      getDevicePosition: () => devicePosition,
      /** Moves the device without any event. null means that there is no signal. */
      setDevicePosition(position) {
        devicePosition = position;
      },
      emitPosition,
      emitGeofenceEvent,
      checkGeofences,
      async handleTimeChange() {
        const isPolling = isWatching || trackingMode === "precise";
        if (
          isPolling &&
          Math.abs(clock.getNow() - lastPositionTime) >= PRECISE_INTERVAL_MS
        ) {
          await emitPosition();
        }
        await checkGeofences();
      },
      /** Only geofences are certain to outlive the process and start it again. */
      handleProcessEnd() {
        isWatching = false;
        trackingMode = "off";
        registeredRegionsJson = null;
      },
    },
  };
}
