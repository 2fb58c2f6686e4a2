import type { Logger } from 'pino';

import { pruneAlertData } from '../alerts/pruneAlertData';
import type { Clock } from '../clock';
import type { Database } from '../database/connection';
import { runJobQueue } from '../database/jobQueue';
import { describeError } from '../describeError';
import { pruneReports } from '../reports/pruneReports';
import type { Poller } from './poller';

// The next run replaces a missed or interrupted one, so none is retried or accumulated.
const CRON_ITEMS = [
  // The official file is rebuilt up to 46 seconds after each 10-minute boundary.
  { task: 'poll_feed', match: '1,11,21,31,41,51 * * * *' },
  { task: 'prune_expired_data', match: '6,36 * * * *' },
].map((item) => ({ ...item, options: { maxAttempts: 1, jobKey: item.task } }));

interface ScheduleDependencies {
  database: Database;
  poller: Poller;
  clock: Clock;
  logger: Logger;
}

/**
 * Polls now and on schedule; the job queue gives each scheduled run to one relay. Resolves once
 * `signal` is aborted and the work in progress is finished.
 */
export async function runSchedule(
  { database, poller, clock, logger }: ScheduleDependencies,
  signal: AbortSignal,
): Promise<void> {
  async function pruneExpiredData(): Promise<void> {
    for (const prune of [pruneReports, pruneAlertData]) {
      await prune(database, clock.now()).catch((error: unknown) =>
        logger.error({ task: prune.name, cause: describeError(error) }, 'pruning failed'),
      );
    }
  }

  const taskList = {
    poll_feed: () => poller.pollDueFiles('schedule'),
    prune_expired_data: pruneExpiredData,
  };
  await Promise.all([
    runJobQueue({ database, logger, taskList, cronItems: CRON_ITEMS }, signal),
    poller.pollDueFiles('start').then(pruneExpiredData),
  ]);
}
