import getActiveSubjectKeys from "~/domain/notifications/getActiveSubjectKeys";
import getObsoleteNotifications from "~/domain/notifications/getObsoleteNotifications";
import planNotifications from "~/domain/notifications/planNotifications";

import createSynchronizer from "./createSynchronizer";
import syncNotifications from "./syncNotifications";

export default function createNotificationSynchronizer(
  store,
  { notifier, clock },
) {
  // After a force-stop, Android still lists notifications whose system alarms are gone.
  // Only the user can start a force-stopped app, so a headless start need not reschedule.
  let hasRescheduledAll = false;

  function getTarget() {
    // Without this, an occurrence that became due since the last tick would be cancelled.
    store.getState().reconcileWithClock();
    const state = store.getState();
    return {
      plan: planNotifications(state.data, clock.getNow(), {
        pendingLimit: notifier.pendingLimit,
        needsAdvanceReminders: !state.isAppActive || state.isBedsideMode,
      }),
      activeSubjectKeys: getActiveSubjectKeys(state.data),
      isRingingAcknowledged: state.isRingingAcknowledged,
      isAppActive: state.isAppActive,
      hasPermission: state.notificationPermission.isGranted,
    };
  }

  async function dismissObsoleteNotifications() {
    const deliveredNotifications = await notifier.getDeliveredNotifications();
    store.getState().reopenDeliveredRuns(deliveredNotifications);
    const { data, isRingingAcknowledged } = store.getState();
    await Promise.all(
      getObsoleteNotifications(
        deliveredNotifications,
        data,
        isRingingAcknowledged,
      ).map(({ id }) => notifier.dismissNotification(id)),
    );
  }

  async function applyTarget({
    plan,
    activeSubjectKeys,
    isAppActive,
    hasPermission,
  }) {
    const shouldRescheduleAll =
      isAppActive && hasPermission && !hasRescheduledAll;
    try {
      const now = clock.getNow();
      await syncNotifications(notifier, {
        plan,
        activeSubjectKeys,
        now,
        shouldRescheduleAll,
      });
      hasRescheduledAll ||= shouldRescheduleAll;
      store.getState().setSchedulingFailed(false);
    } catch (error) {
      store.getState().setSchedulingFailed(true);
      throw error;
    } finally {
      await dismissObsoleteNotifications();
    }
  }

  return createSynchronizer({
    name: "syncNotifications",
    getTarget,
    applyTarget,
  });
}
