import { toParisDate } from '@centilitre/domain';

import type { Database, DatabaseTransaction } from '../database/connection';
import { readDailyFile } from '../feed/readFeedFiles';
import { attachNames } from '../names/nameStore';
import { applyDailyFile } from '../stations/applyFiles';
import { lockStationState, saveVersion } from '../stations/stationStore';
import type { IngestDependencies } from './ingestPrices';
import type { PollResult } from './pollResult';

/** True until a daily file has been ingested on the current Paris day. */
export async function isClosurePollDue(database: Database, now: number): Promise<boolean> {
  const { closuresPolledAt } = await database.sql
    .selectFrom('pollState')
    .select('closuresPolledAt')
    .executeTakeFirstOrThrow();
  return closuresPolledAt === null || toParisDate(closuresPolledAt.getTime()) !== toParisDate(now);
}

export async function ingestClosures(
  transaction: DatabaseTransaction,
  { feedSource, snapshotCache, clock }: IngestDependencies,
): Promise<PollResult> {
  const zipBytes = await feedSource.fetchDaily();
  const now = clock.now();
  const closedStations = await readDailyFile(zipBytes, now);

  const state = await lockStationState(transaction, snapshotCache.getState());
  if (!state) return { isIngested: false, cause: 'no live file has been ingested yet' };

  const records = await attachNames(
    transaction,
    applyDailyFile(state.recordsById, closedStations, now),
    (id) => !state.recordsById.has(id),
  );
  const changedStationCount = await saveVersion(transaction, state, records, state.header);
  await transaction
    .updateTable('pollState')
    .set({ closuresPolledAt: new Date(now) })
    .execute();

  const stationCount = records.filter((record) => record.declaredClosure !== null).length;
  return {
    isIngested: true,
    stationCount,
    skippedStationCount: closedStations.size - stationCount,
    changedStationCount,
    priceDropCount: 0,
    restockCount: 0,
    queuedPushCount: 0,
  };
}
