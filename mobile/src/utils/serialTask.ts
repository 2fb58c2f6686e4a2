/**
 * Wraps `task` so that its runs never overlap. Calls made during a run share one further run, so
 * the returned promise always covers a run that started after the call.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  return () => {
    if (!waitingRun) {
      waitingRun = lastRun.then(() => {
        waitingRun = null;
        return task();
      });
      lastRun = Promise.allSettled([waitingRun]);
    }
    return waitingRun;
  };
}
