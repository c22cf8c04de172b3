import createExpoModule from "./createExpoModule";

const EVENT_NAME = "TaskManager.executeTask";

export default function createExpoTaskManager() {
  const optionsByTaskName = new Map();
  const finishCallbacks = [];

  const nativeModule = createExpoModule({
    EVENT_NAME,
    isTaskRegisteredAsync: async (taskName) => optionsByTaskName.has(taskName),
    getTaskOptionsAsync: async (taskName) =>
      optionsByTaskName.get(taskName) ?? null,
    async unregisterTaskAsync(taskName) {
      if (!optionsByTaskName.delete(taskName)) {
        throw new Error(`Task '${taskName}' not found`);
      }
    },
    notifyTaskFinishedAsync: async (taskName, { eventId }) =>
      finishCallbacks[eventId](),
  });

  return {
    expoModules: { ExpoTaskManager: nativeModule },

    optionsByTaskName,
    /** Resolves when JavaScript reports the task as finished; the process can then end. */
    executeTask: (taskName, { data = {}, error = null }) =>
      new Promise((resolve) => {
        const executionInfo = { taskName, eventId: finishCallbacks.length };
        finishCallbacks.push(resolve);
        nativeModule.emit(EVENT_NAME, { data, error, executionInfo });
      }),
  };
}
