import { SECOND_MS } from '@centilitre/domain';

import { runJobQueue } from '../database/jobQueue';
import { describeError } from '../describeError';
import { waitUnlessAborted } from '../timers';
import { deliverBatch, type DeliveryDependencies } from './deliverBatch';
import { countQueuedPushes, hasDuePushes } from './pushQueue';
import type { PushPlatform } from './pushSender';

/** The graphile-worker task that a poll queues with its pushes. It has no payload. */
export const DELIVERY_TASK_NAME = 'deliver_pushes';

/** The sweep sends retries, and the pushes that a killed relay left. */
const SWEEP_INTERVAL_MS = 2 * SECOND_MS;
const LOCK_CHECK_INTERVAL_MS = 50;

export interface PushDelivery {
  start: () => Promise<void>;
  /** Finishes the batches in progress. Other pushes stay queued. */
  stop: () => Promise<void>;
  /** Delivers until no push is due or in flight. Does not wait for a postponed retry. */
  waitUntilIdle: () => Promise<void>;
  getBacklogCount: () => Promise<number>;
}

export function createPushDelivery(dependencies: DeliveryDependencies): PushDelivery {
  const { database, pushSender, clock, logger } = dependencies;
  // Each platform has its own loop, so that one provider's timeouts never delay the other.
  const activeLoops = new Map<PushPlatform, Promise<void>>();
  const stopController = new AbortController();
  const { signal } = stopController;
  const backgroundTasks: Promise<void>[] = [];

  async function runLoop(platform: PushPlatform): Promise<void> {
    while (!signal.aborted && (await hasDuePushes(database, platform))) {
      const claimedCount = await deliverBatch(dependencies, platform);
      // The remaining due pushes are locked, typically by another relay that is sending them.
      if (claimedCount === 0) await waitUnlessAborted(LOCK_CHECK_INTERVAL_MS, signal);
    }
  }

  function logFailure(error: unknown): void {
    logger.error(
      { cause: describeError(error) },
      'push delivery failed; the next sweep retries it',
    );
  }

  function startLoops(): void {
    for (const platform of pushSender.platforms) {
      if (activeLoops.has(platform)) continue;
      const loop = runLoop(platform)
        .catch(logFailure)
        .finally(() => activeLoops.delete(platform));
      activeLoops.set(platform, loop);
    }
  }

  async function runSweeps(): Promise<void> {
    do startLoops();
    while (await waitUnlessAborted(SWEEP_INTERVAL_MS, signal));
  }

  return {
    async start() {
      if (signal.aborted) return;
      const taskList = { [DELIVERY_TASK_NAME]: startLoops };
      backgroundTasks.push(
        runJobQueue({ database, logger, taskList, cronItems: [] }, signal),
        runSweeps(),
      );
    },

    async stop() {
      stopController.abort();
      await Promise.all([...backgroundTasks, ...activeLoops.values()]);
    },

    async waitUntilIdle() {
      // An active loop may have read the queue before the caller's pushes were committed.
      await Promise.all(activeLoops.values());
      startLoops();
      await Promise.all(activeLoops.values());
    },

    getBacklogCount: () => countQueuedPushes(database, clock.now()),
  };
}
