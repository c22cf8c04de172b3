import createTaskQueue from "~/lib/createTaskQueue";
import { SECOND_MS } from "~/lib/time";
import createAppStore from "~/stores/createAppStore";
import createNotificationSynchronizer from "~/sync/createNotificationSynchronizer";
import createRingingSynchronizers from "~/sync/createRingingSynchronizers";

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Starts the app without any UI: it loads the data, listens to the device and keeps
 * the device in sync. A headless background task needs only this; AppRoot renders it.
 */
export default function createApp(services) {
  const { appState, clock, notifier } = services;
  const storageQueue = createTaskQueue();
  const store = createAppStore(services, storageQueue);
  const actions = store.getState();
  const synchronizers = [
    createNotificationSynchronizer(store, services),
    ...createRingingSynchronizers(store, services),
  ];
  const queues = [storageQueue, ...synchronizers.map(({ queue }) => queue)];
  let lastRetryTime = clock.getNow();

  function requestSync() {
    if (store.getState().hydrationStatus === "ready") {
      synchronizers.forEach((synchronizer) => synchronizer.requestSync());
    }
  }

  async function waitForQueues() {
    while (!queues.every((queue) => queue.isIdle())) {
      await Promise.all(queues.map((queue) => queue.waitForTasks()));
    }
  }

  /** Reads the device and the clock again. Resolves when storage and device are up to date. */
  async function refreshApp() {
    await actions.refreshDeviceStatus();
    await actions.hydrateData();
    actions.reconcileWithClock();
    actions.persistData();
    synchronizers.forEach((synchronizer) => synchronizer.invalidateTarget());
    requestSync();
    await waitForQueues();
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
    return refreshApp();
  }

  const unsubscribeFunctions = [
    store.subscribe(requestSync),
    clock.onTick(handleTick),
    appState.onChange(handleAppStateChange),
    notifier.onDelivery(refreshApp),
    notifier.onTap(refreshApp),
  ];
  const startup = refreshApp();

  return {
    store,
    services,
    waitUntilIdle: () => startup.then(waitForQueues),
    stopListening: () =>
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
  };
}
