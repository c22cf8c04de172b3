import createTaskQueue from "~/lib/createTaskQueue";
import { SECOND_MS } from "~/lib/time";
import createAppStore from "~/stores/createAppStore";
import createLocationSynchronizers from "~/sync/createLocationSynchronizers";
import createNotificationSynchronizer from "~/sync/createNotificationSynchronizer";
import createRingingSynchronizers from "~/sync/createRingingSynchronizers";

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Starts the app without any UI: it loads the data, listens to the device and keeps
 * the device in sync. A headless background task needs only this; AppRoot renders it.
 */
export default function createApp(services) {
  const { appState, audio, clock, location, notifier } = services;
  const eventQueue = createTaskQueue();
  const storageQueue = createTaskQueue();
  const store = createAppStore(services, storageQueue);
  const actions = store.getState();
  const synchronizers = [
    createNotificationSynchronizer(store, services),
    ...createRingingSynchronizers(store, services),
    ...createLocationSynchronizers(store, services),
  ];
  const queues = [
    eventQueue,
    storageQueue,
    ...synchronizers.map(({ queue }) => queue),
  ];
  const isHydrated = () => store.getState().hydrationStatus === "ready";
  let lastRetryTime = clock.getNow();

  function requestSync() {
    if (isHydrated()) {
      synchronizers.forEach((synchronizer) => synchronizer.requestSync());
    }
  }

  async function waitUntilIdle() {
    while (!queues.every((queue) => queue.isIdle())) {
      await Promise.all(queues.map((queue) => queue.waitForTasks()));
    }
  }

  /** Resolves when storage and device reflect the event; the system may then end the process. */
  async function processEvent(applyEvent) {
    await eventQueue.enqueue(applyEvent);
    await waitUntilIdle();
  }

  async function refreshApp() {
    await actions.refreshDeviceStatus();
    await actions.restoreMotionAnchor();
    await actions.hydrateData();
    actions.reconcileWithClock();
    actions.persistData();
    synchronizers.forEach((synchronizer) => synchronizer.invalidateTarget());
    requestSync();
  }

  function handleTick() {
    actions.reconcileWithClock();
    if (Math.abs(clock.getNow() - lastRetryTime) >= RETRY_INTERVAL_MS) {
      lastRetryTime = clock.getNow();
      actions.persistData();
      requestSync();
    }
  }

  function handleAppStateChange(isAppActive) {
    // Reconcile first, so that a run that timed out in the background makes no sound.
    actions.reconcileWithClock();
    actions.setAppActive(isAppActive);
    return processEvent(refreshApp);
  }

  function handleNotificationTap({ goalId = null }) {
    actions.setRequestedGoalId(goalId);
    return processEvent(refreshApp);
  }

  function createLocationHandler(reportEvent) {
    return (event) =>
      processEvent(async () => {
        // A read can fail on a locked iPhone and succeed at the next event.
        if (!isHydrated()) {
          await refreshApp();
        }
        reportEvent(event);
      });
  }

  eventQueue.enqueue(refreshApp);
  const unsubscribeFunctions = [
    store.subscribe(requestSync),
    clock.onTick(handleTick),
    // Timers stop in the background on Android, where a ringing run must still time out.
    audio.onProgress(() => actions.reconcileWithClock()),
    appState.onChange(handleAppStateChange),
    notifier.onDelivery(() => processEvent(refreshApp)),
    notifier.onTap(handleNotificationTap),
    location.onPositions(createLocationHandler(actions.reportPositions)),
    location.onGeofenceEvent(
      createLocationHandler(actions.reportGeofenceEvent),
    ),
  ];

  return {
    store,
    services,
    waitUntilIdle,
    stopListening: () =>
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
  };
}
