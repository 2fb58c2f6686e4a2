export interface SerialQueue {
  /** Runs `task` once every earlier task has settled. */
  run: <Result>(task: () => Promise<Result>) => Promise<Result>;
  waitUntilIdle: () => Promise<void>;
}

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    run(task) {
      const result = lastTask.then(task);
      lastTask = Promise.allSettled([result]);
      return result;
    },
    async waitUntilIdle() {
      await lastTask;
    },
  };
}
