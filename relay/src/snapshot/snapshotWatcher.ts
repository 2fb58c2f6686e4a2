import { SECOND_MS } from '@centilitre/domain';
import type { Logger } from 'pino';

import { describeError } from '../describeError';
import { waitUnlessAborted } from '../timers';
import type { SnapshotCache } from './snapshotCache';

const REFRESH_INTERVAL_MS = SECOND_MS;

/** Loads the versions that other processes commit, until `signal` is aborted. */
export async function watchSnapshot(
  snapshotCache: SnapshotCache,
  logger: Logger,
  signal: AbortSignal,
): Promise<void> {
  let isFailing = false;
  while (await waitUnlessAborted(REFRESH_INTERVAL_MS, signal)) {
    try {
      await snapshotCache.refresh();
      if (isFailing) logger.info('snapshot refresh recovered');
      isFailing = false;
    } catch (error) {
      if (!isFailing) logger.error({ cause: describeError(error) }, 'snapshot refresh failed');
      isFailing = true;
    }
  }
}
