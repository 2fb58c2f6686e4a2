import type { Logger } from 'pino';

import { tryAcquireLock, type LockName } from '../database/advisoryLocks';
import type { Database, DatabaseTransaction } from '../database/connection';
import { describeError } from '../describeError';
import { createSerialQueue } from '../serialQueue';
import { ingestClosures, isClosurePollDue } from './ingestClosures';
import { ingestPrices, type IngestDependencies } from './ingestPrices';
import type { PollResult } from './pollResult';

type PollTrigger = 'start' | 'schedule';

/** A failed poll is logged and returned, never thrown. */
export interface Poller {
  pollFeed: () => Promise<PollResult>;
  pollClosures: () => Promise<PollResult>;
  /** Polls prices, then closures unless today's daily file is already ingested. */
  pollDueFiles: (trigger: PollTrigger) => Promise<void>;
  waitUntilIdle: () => Promise<void>;
}

interface PollerDependencies extends IngestDependencies {
  database: Database;
  logger: Logger;
}

type Ingest = (transaction: DatabaseTransaction) => Promise<PollResult>;

export function createPoller(dependencies: PollerDependencies): Poller {
  const { database, snapshotCache, clock, logger } = dependencies;
  const queue = createSerialQueue();

  async function ingestExclusively(lockName: LockName, ingest: Ingest): Promise<PollResult> {
    try {
      const result = await database.sql
        .transaction()
        .execute<PollResult>(async (transaction) =>
          (await tryAcquireLock(transaction, lockName))
            ? ingest(transaction)
            : { isIngested: false, cause: 'another relay is polling' },
        );
      await snapshotCache.refresh();
      return result;
    } catch (error) {
      return { isIngested: false, cause: describeError(error) };
    }
  }

  function runPoll(lockName: LockName, ingest: Ingest): Promise<PollResult> {
    return queue.run(async () => {
      const result = await ingestExclusively(lockName, ingest);
      if (result.isIngested) logger.info({ poll: lockName, ...result }, 'file ingested');
      else logger.warn({ poll: lockName, cause: result.cause }, 'file not ingested');
      return result;
    });
  }

  function pollPrices(trigger: PollTrigger): Promise<PollResult> {
    // A restart or a second relay fetches the same publication again, which confirms nothing.
    const isCounted = trigger === 'schedule';
    return runPoll('pricePoll', (transaction) =>
      ingestPrices(transaction, dependencies, isCounted),
    );
  }

  function pollClosures(): Promise<PollResult> {
    return runPoll('closurePoll', (transaction) => ingestClosures(transaction, dependencies));
  }

  async function pollDueFiles(trigger: PollTrigger): Promise<void> {
    await pollPrices(trigger);
    try {
      if (snapshotCache.getState() && (await isClosurePollDue(database, clock.now()))) {
        await pollClosures();
      }
    } catch (error) {
      logger.warn({ poll: 'closurePoll', cause: describeError(error) }, 'file not ingested');
    }
  }

  return {
    pollFeed: () => pollPrices('schedule'),
    pollClosures,
    pollDueFiles,
    waitUntilIdle: queue.waitUntilIdle,
  };
}
