/** Runs async functions one at a time, in order. A rejection reaches only its own caller. */
export default function createTaskQueue() {
  let tail = Promise.resolve();
  let pendingTaskCount = 0;

  function handleTaskEnd() {
    pendingTaskCount -= 1;
  }

  return {
    enqueue(task) {
      pendingTaskCount += 1;
      const result = tail.then(task);
      tail = result.then(handleTaskEnd, handleTaskEnd);
      return result;
    },
    isIdle: () => pendingTaskCount === 0,
    /** Resolves when the tasks enqueued so far have ended. */
    waitForTasks: () => tail,
  };
}
