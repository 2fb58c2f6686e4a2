import { SECOND_MS } from '@centilitre/domain';
import { Logger as QueueLogger, parseCronItems, run } from 'graphile-worker';
import type { Logger } from 'pino';

import { pruneAlertData } from '../alerts/pruneAlertData';
import type { Clock } from '../clock';
import type { Database } from '../database/connection';
import { describeError } from '../describeError';
import { pruneReports } from '../reports/pruneReports';
import type { Poller } from './poller';

/** The official file is rebuilt up to 46 seconds after each 10-minute boundary. */
const POLL_CRON = '1,11,21,31,41,51 * * * *';
const PRUNE_CRON = '6,36 * * * *';
/** A notification announces each job; this interval only covers a missed one. */
const JOB_CHECK_INTERVAL_MS = 10 * SECOND_MS;

export interface Schedule {
  /** Waits for the work in progress. */
  stop: () => Promise<void>;
}

interface ScheduleDependencies {
  database: Database;
  poller: Poller;
  clock: Clock;
  logger: Logger;
}

/** Polls now and on schedule. The job queue gives each scheduled run to one relay. */
export async function startSchedule({
  database,
  poller,
  clock,
  logger,
}: ScheduleDependencies): Promise<Schedule> {
  async function pruneExpiredData(): Promise<void> {
    for (const prune of [pruneReports, pruneAlertData]) {
      await prune(database, clock.now()).catch((error: unknown) =>
        logger.error({ task: prune.name, cause: describeError(error) }, 'pruning failed'),
      );
    }
  }

  const runner = await run({
    pgPool: database.pool,
    noHandleSignals: true,
    pollInterval: JOB_CHECK_INTERVAL_MS,
    taskList: {
      poll_feed: () => poller.pollDueFiles('schedule'),
      prune_expired_data: pruneExpiredData,
    },
    // The next run replaces a missed or interrupted one, so none is retried or accumulated.
    parsedCronItems: parseCronItems(
      [
        { task: 'poll_feed', match: POLL_CRON },
        { task: 'prune_expired_data', match: PRUNE_CRON },
      ].map((item) => ({ ...item, options: { maxAttempts: 1, jobKey: item.task } })),
    ),
    logger: new QueueLogger(() => (level, message) => {
      if (level === 'error') logger.error({ cause: message }, 'schedule failed');
    }),
  });
  const firstRun = poller.pollDueFiles('start').then(pruneExpiredData);

  return {
    async stop() {
      await Promise.all([runner.stop(), firstRun]);
    },
  };
}
