import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@centilitre/domain';
import { Logger, run, type Runner } from 'graphile-worker';

import { deliverBatch, type DeliveryDependencies } from './deliverBatch';
import { countQueuedPushes, hasDuePushes } from './pushQueue';
import type { PushPlatform } from './pushSender';

/** The graphile-worker task that a poll queues with its pushes. It has no payload. */
export const DELIVERY_TASK_NAME = 'deliver_pushes';

/** The sweep sends retries, and the pushes of a job that a dead worker holds. */
const SWEEP_INTERVAL_MS = 2 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 20;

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
  let isStopped = false;
  let runner: Runner | undefined;
  let sweepTimer: NodeJS.Timeout | undefined;

  async function runLoop(platform: PushPlatform): Promise<void> {
    while (!isStopped && (await hasDuePushes(database, platform))) {
      const claimedCount = await deliverBatch(dependencies, platform);
      // The remaining due pushes are locked, typically by another relay that is sending them.
      if (claimedCount === 0) await sleep(IDLE_CHECK_INTERVAL_MS);
    }
  }

  async function deliverDuePushes(): Promise<void> {
    for (const platform of pushSender.platforms) {
      if (activeLoops.has(platform)) continue;
      const loop = runLoop(platform).finally(() => activeLoops.delete(platform));
      activeLoops.set(platform, loop);
    }
    await Promise.all(activeLoops.values());
  }

  function logFailure(error: Error): void {
    // The other fields of a database error can quote a row, and thus a token.
    logger.error({ cause: error.message }, 'push delivery failed; the next sweep retries it');
  }

  return {
    async start() {
      runner = await run({
        pgPool: database.pool,
        noHandleSignals: true,
        parsedCronItems: [],
        taskList: { [DELIVERY_TASK_NAME]: () => deliverDuePushes().catch(logFailure) },
        logger: new Logger(() => (level, message) => {
          if (level === 'error') logger.error({ cause: message }, 'push job queue failed');
        }),
      });
      sweepTimer = setInterval(() => deliverDuePushes().catch(logFailure), SWEEP_INTERVAL_MS);
    },

    async stop() {
      isStopped = true;
      clearInterval(sweepTimer);
      await Promise.allSettled(activeLoops.values());
      await runner?.stop();
      runner = undefined;
    },

    async waitUntilIdle() {
      // An active loop may have read the queue before the caller's pushes were committed.
      await Promise.allSettled(activeLoops.values());
      await deliverDuePushes();
    },

    getBacklogCount: () => countQueuedPushes(database, clock.now()),
  };
}
