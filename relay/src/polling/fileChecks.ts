import type { DatabaseTransaction } from '../database/connection';
import { listReportedPrices } from '../feed/fuelReports';
import type { LiveFile } from '../feed/readFeedFiles';
import type { StationState } from '../stations/stationRecord';

const MIN_STATION_PERCENT = 80;
const REQUIRED_SHORT_FILE_POLL_COUNT = 6;
/** Two short files agree when their station counts differ by at most this fraction. */
const AGREEMENT_TOLERANCE = 0.05;

/**
 * Returns why the file is older than the stored prices, or null. Stored prices that the file lacks
 * are ignored, because the newest price disappears from a newer file when its fuel runs out.
 */
export function checkFileAge(state: StationState, file: LiveFile): string | null {
  const fileTime = file.newestPriceAt ?? 0;
  let storedTime = 0;
  for (const [id, { reports }] of file.stationsById) {
    const fuels = state.recordsById.get(id)?.fuels;
    for (const { fuel, updatedAt } of listReportedPrices(reports)) {
      const storedAt = fuels?.[fuel]?.updatedAt ?? 0;
      if (storedAt > updatedAt && storedAt <= (state.header.newestPriceAt ?? 0)) {
        storedTime = Math.max(storedTime, storedAt);
      }
    }
  }
  if (fileTime >= storedTime) return null;
  const [fileText, storedText] = [fileTime, storedTime].map((time) => new Date(time).toISOString());
  return `file is older than the stored prices: newest price ${fileText}, stored ${storedText}`;
}

export async function resetShortFileCount(transaction: DatabaseTransaction): Promise<void> {
  await transaction
    .updateTable('pollState')
    .set({ shortFilePollCount: 0, shortFileStationCount: 0 })
    .where('shortFilePollCount', '>', 0)
    .execute();
}

/**
 * Returns why the file has too few stations, or null. Such a file is accepted once enough
 * consecutive polls agree; only polls with `isCounted` advance that count.
 */
export async function checkStationCount(
  transaction: DatabaseTransaction,
  state: StationState,
  file: LiveFile,
  isCounted: boolean,
): Promise<string | null> {
  const stationCount = file.stationsById.size;
  const listedCount = [...state.recordsById.values()].filter((record) => record.isInFeed).length;
  if (stationCount * 100 >= listedCount * MIN_STATION_PERCENT) return null;

  const { shortFileStationCount, shortFilePollCount } = await transaction
    .selectFrom('pollState')
    .selectAll()
    .executeTakeFirstOrThrow();
  const isAgreeing =
    Math.abs(stationCount - shortFileStationCount) <= shortFileStationCount * AGREEMENT_TOLERANCE;
  const pollCount = (isAgreeing ? shortFilePollCount : 0) + (isCounted ? 1 : 0);
  if (pollCount >= REQUIRED_SHORT_FILE_POLL_COUNT) return null;

  await transaction
    .updateTable('pollState')
    .set({
      shortFilePollCount: pollCount,
      shortFileStationCount: isAgreeing ? shortFileStationCount : stationCount,
    })
    .execute();
  return (
    `file has ${stationCount} stations, under ${MIN_STATION_PERCENT}% of the ${listedCount} listed ` +
    `(${pollCount} of ${REQUIRED_SHORT_FILE_POLL_COUNT} polls agree)`
  );
}
