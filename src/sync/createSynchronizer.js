import createTaskQueue from "~/lib/createTaskQueue";
import logError from "~/lib/logError";

/**
 * Keeps one aspect of the device equal to a target derived from the store.
 * applyTarget(target) runs one call at a time, and only when the JSON value from
 * getTarget() has changed, the previous call failed, or invalidateTarget was called.
 * A target of undefined means that it is not known yet, and leaves the device as it is.
 */
export default function createSynchronizer({ name, getTarget, applyTarget }) {
  const queue = createTaskQueue();
  let appliedTargetJson = null;
  let isQueued = false;

  async function runSync() {
    isQueued = false;
    try {
      const target = getTarget();
      const targetJson = JSON.stringify(target);
      if (target !== undefined && targetJson !== appliedTargetJson) {
        appliedTargetJson = targetJson;
        await applyTarget(target);
      }
    } catch (error) {
      appliedTargetJson = null;
      logError(name, error);
    }
  }

  return {
    queue,
    requestSync() {
      if (!isQueued) {
        isQueued = true;
        queue.enqueue(runSync);
      }
    },
    invalidateTarget() {
      appliedTargetJson = null;
    },
  };
}
