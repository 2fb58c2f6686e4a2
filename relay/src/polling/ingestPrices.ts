import { toParisDate } from '@centilitre/domain';

import { queueAlerts } from '../alerts/queueAlerts';
import type { Clock } from '../clock';
import type { DatabaseTransaction } from '../database/connection';
import { describeError } from '../describeError';
import type { FeedSource } from '../feed/feedSource';
import { readLiveFile, type LiveFile } from '../feed/readFeedFiles';
import { attachPreviousDayPrices, recordHistory } from '../history/recordHistory';
import { attachNames } from '../names/nameStore';
import type { SnapshotCache } from '../snapshot/snapshotCache';
import { applyLiveFile } from '../stations/applyFiles';
import { detectPriceEvents } from '../stations/priceEvents';
import type { StationRecord, StationState } from '../stations/stationRecord';
import { lockStationState, saveVersion } from '../stations/stationStore';
import { checkFileAge, checkStationCount, resetShortFileCount } from './fileChecks';
import type { PollResult } from './pollResult';

export interface IngestDependencies {
  feedSource: FeedSource;
  snapshotCache: SnapshotCache;
  clock: Clock;
}

async function saveLiveFile(
  transaction: DatabaseTransaction,
  state: StationState | null,
  file: LiveFile,
  now: number,
): Promise<PollResult> {
  const previousRecords = state?.recordsById ?? new Map<string, StationRecord>();
  const allRecords = await applyLiveFile(previousRecords, file, now);
  await recordHistory(transaction, state, allRecords, now);

  // A new day changes the previous-day prices of stations that the file does not change.
  const isSameDay = state !== null && toParisDate(state.header.polledAt) === toParisDate(now);
  let records = allRecords.filter(
    (record) => !isSameDay || record !== previousRecords.get(record.id),
  );
  records = await attachPreviousDayPrices(transaction, records, now);
  records = await attachNames(transaction, records, (id) => !previousRecords.has(id));

  const header = { polledAt: now, newestPriceAt: file.newestPriceAt };
  const changedStationCount = await saveVersion(transaction, state, records, header);
  const events = detectPriceEvents(previousRecords, records, now);
  return {
    isIngested: true,
    stationCount: file.stationsById.size,
    skippedStationCount: file.skippedStationCount,
    changedStationCount,
    priceDropCount: events.filter((event) => event.type === 'price_drop').length,
    restockCount: events.filter((event) => event.type === 'restock').length,
    queuedPushCount: await queueAlerts(transaction, events, now),
  };
}

/**
 * Downloads the live file and, unless it is rejected, stores its prices, history and alerts.
 *
 * @param isCounted Whether this poll counts toward accepting a file with too few stations.
 */
export async function ingestPrices(
  transaction: DatabaseTransaction,
  { feedSource, snapshotCache, clock }: IngestDependencies,
  isCounted: boolean,
): Promise<PollResult> {
  let file: LiveFile;
  let now: number;
  try {
    const zipBytes = await feedSource.fetchPrices();
    now = clock.now();
    file = await readLiveFile(zipBytes, now);
  } catch (error) {
    await resetShortFileCount(transaction);
    return { isIngested: false, cause: describeError(error) };
  }

  const state = await lockStationState(transaction, snapshotCache.getState());
  const ageProblem = state && checkFileAge(state, file);
  if (state && !ageProblem) {
    const countProblem = await checkStationCount(transaction, state, file, isCounted);
    if (countProblem) return { isIngested: false, cause: countProblem };
  }
  await resetShortFileCount(transaction);
  if (ageProblem) return { isIngested: false, cause: ageProblem };
  return saveLiveFile(transaction, state, file, now);
}
