import { once } from 'node:events';

import { SECOND_MS } from '@centilitre/domain';
import {
  Logger as QueueLogger,
  parseCronItems,
  run,
  type CronItem,
  type TaskList,
} from 'graphile-worker';
import type { Logger } from 'pino';

import { describeError } from '../describeError';
import { waitUnlessAborted } from '../timers';
import type { Database } from './connection';

/** A notification announces each job; this interval only covers a missed one. */
const JOB_CHECK_INTERVAL_MS = 10 * SECOND_MS;
const RESTART_DELAY_MS = 5 * SECOND_MS;

interface JobQueueOptions {
  database: Database;
  logger: Logger;
  taskList: TaskList;
  cronItems: CronItem[];
}

/**
 * Runs the jobs of `taskList`, through database outages. Resolves once `signal` is aborted and the
 * job in progress is finished.
 */
export async function runJobQueue(
  { database, logger, taskList, cronItems }: JobQueueOptions,
  signal: AbortSignal,
): Promise<void> {
  const aborted = once(signal, 'abort');
  do {
    try {
      const runner = await run({
        pgPool: database.pool,
        noHandleSignals: true,
        pollInterval: JOB_CHECK_INTERVAL_MS,
        taskList,
        parsedCronItems: parseCronItems(cronItems),
        // Without batching, a failure to record a job's end is an unhandled rejection, which ends
        // the process. With it, only the runner stops, and this loop starts another.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        logger: new QueueLogger(() => (level, message) => {
          if (level === 'error') logger.error({ cause: message }, 'job queue failed');
        }),
      });
      await Promise.race([runner.promise, aborted]);
      if (signal.aborted) await runner.stop();
    } catch (error) {
      logger.error({ cause: describeError(error) }, 'job queue failed');
    }
  } while (await waitUnlessAborted(RESTART_DELAY_MS, signal));
}
