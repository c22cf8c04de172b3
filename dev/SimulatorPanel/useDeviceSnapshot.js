import { useEffect, useState } from "react";

async function readSnapshot(simulator) {
  const { appState, clock, diagnostics, location, network, notifier, storage } =
    simulator.services;
  return {
    now: clock.getNow(),
    isAppActive: appState.isActive(),
    playingRingtoneId: await simulator.getPlayingRingtoneId(),
    notificationPermission: await notifier.getPermission(),
    scheduledNotifications: await simulator.getScheduledNotifications(),
    deliveredNotifications: await simulator.getDeliveredNotifications(),
    conditions: await diagnostics.getConditions(),
    locationPermission: await location.getPermission(),
    position: location.controls.getDevicePosition(),
    trackingMode: location.controls.getTrackingMode(),
    isOnline: network.isOnline(),
    storageFailures: storage.controls?.getFailures(),
    // Absent while the app is killed; the hook then keeps the last known data.
    ...(simulator.getApp() && {
      data: simulator.getApp().store.getState().data,
    }),
  };
}

/** Returns the state of the simulated phone, or null until the first change. */
export default function useDeviceSnapshot(simulator) {
  const [snapshot, setSnapshot] = useState(null);
  useEffect(() => {
    async function updateSnapshot() {
      const changes = await readSnapshot(simulator);
      setSnapshot((previous) => ({ ...previous, ...changes }));
    }
    updateSnapshot();
    return simulator.onChange(updateSnapshot);
  }, [simulator]);
  return snapshot;
}
