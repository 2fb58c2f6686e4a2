import { readFile } from 'node:fs/promises';

import {
  addDays,
  FUEL_CODES,
  getParisDayStart,
  toParisDate,
  type FuelCode,
  type IsoDate,
} from '@centilitre/domain';

import type { Clock } from '../clock';
import type { Database, DatabaseTransaction } from '../database/connection';
import { parseStationId } from '../feed/feedEntries';
import { parseFeed } from '../feed/parseFeed';
import { computeReferenceMedian } from '../stations/outliers';
import { lockStationState, saveVersion } from '../stations/stationStore';
import { listDayEnds } from './finishedDays';
import {
  getFirstRetainedDate,
  readNationalAverages,
  readPricesOfDay,
  writeNationalAverages,
  writeStationHistory,
  type DailyAverage,
  type PriceSeries,
} from './historyStore';
import {
  listDayPrices,
  parseTimelines,
  prependOpeningPrice,
  type PriceTimeline,
} from './priceTimelines';
import { attachPreviousDayPrices, computeAverage } from './recordHistory';

/** An annual file is about 380 MB. */
const MAX_XML_BYTES = 2_000_000_000;

/** `fraction` goes from 0 to 1 in each stage. */
type ProgressListener = (stage: 'reading' | 'writing', fraction: number) => void;

interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export interface HistoryImportResult extends DateRange {
  stationCount: number;
}

async function readTimelines(
  filePath: string,
  now: number,
  onProgress: (fraction: number) => void,
): Promise<PriceTimeline[]> {
  const timelinesById = new Map<string, PriceTimeline[]>();
  await parseFeed(
    await readFile(filePath),
    { maxXmlBytes: MAX_XML_BYTES, onProgress },
    (station) => {
      const id = parseStationId(station);
      if (id === null || timelinesById.get(id)?.length) return;
      timelinesById.set(id, parseTimelines(id, station, now));
    },
  );
  return [...timelinesById.values()].flat();
}

/** Returns the retained days, before today, from the file's first price to its last. */
function findDateRange(timelines: readonly PriceTimeline[], today: IsoDate): DateRange {
  if (timelines.length === 0) throw new Error('the file has no valid price');
  let firstTime = Infinity;
  let lastTime = 0;
  for (const { updateTimes } of timelines) {
    firstTime = Math.min(firstTime, updateTimes[0]!);
    lastTime = Math.max(lastTime, updateTimes.at(-1)!);
  }
  const [firstDate, lastDate] = [toParisDate(firstTime), toParisDate(lastTime)];
  const [minDate, maxDate] = [getFirstRetainedDate(today), addDays(today, -1)];
  if (lastDate < minDate || firstDate > maxDate) {
    throw new Error(
      `the file covers ${firstDate} to ${lastDate}, outside the retained days ${minDate} to ${maxDate}`,
    );
  }
  return {
    startDate: firstDate > minDate ? firstDate : minDate,
    endDate: lastDate < maxDate ? lastDate : maxDate,
  };
}

/** An annual file lacks the prices in force on 1 January, which the stored history may have. */
async function applyOpeningPrices(
  transaction: DatabaseTransaction,
  timelines: readonly PriceTimeline[],
  startDate: IsoDate,
): Promise<PriceTimeline[]> {
  const stationIds = timelines.map((timeline) => timeline.stationId);
  const pricesByStation = await readPricesOfDay(transaction, stationIds, addDays(startDate, -1));
  const startAt = getParisDayStart(startDate);
  return timelines.map((timeline) => {
    const priceMilli = pricesByStation.get(timeline.stationId)?.[timeline.fuel];
    return priceMilli ? prependOpeningPrice(timeline, priceMilli, startAt) : timeline;
  });
}

/** Returns, for each day, the prices that count in its median or average. */
function groupCurrentPrices(
  timelines: readonly PriceTimeline[],
  dayEnds: readonly number[],
  medians: readonly (number | null)[],
): Uint16Array[] {
  const days = dayEnds.map(() => ({ pricesMilli: new Uint16Array(timelines.length), count: 0 }));
  for (const timeline of timelines) {
    for (const { dayIndex, priceMilli, isCurrent } of listDayPrices(timeline, dayEnds, medians)) {
      const day = days[dayIndex]!;
      if (isCurrent) day.pricesMilli[day.count++] = priceMilli;
    }
  }
  return days.map(({ pricesMilli, count }) => pricesMilli.subarray(0, count));
}

/** A series starts at its first known price, so the stored days before it are kept. */
function* listSeries(
  timelines: readonly PriceTimeline[],
  startDate: IsoDate,
  dayEnds: readonly number[],
  medians: readonly (number | null)[],
): Generator<PriceSeries> {
  for (const timeline of timelines) {
    const dayPrices = listDayPrices(timeline, dayEnds, medians);
    const firstIndex = dayPrices[0]?.dayIndex;
    if (firstIndex === undefined) continue;
    const pricesMilli = new Array<number | null>(dayEnds.length - firstIndex).fill(null);
    for (const { dayIndex, priceMilli } of dayPrices)
      pricesMilli[dayIndex - firstIndex] = priceMilli;
    const { stationId, fuel } = timeline;
    yield { stationId, fuel, startDate: addDays(startDate, firstIndex), pricesMilli };
  }
}

/** Writes one fuel's station history, and returns its averages. */
async function writeFuelHistory(
  transaction: DatabaseTransaction,
  fuel: FuelCode,
  allTimelines: readonly PriceTimeline[],
  { startDate, endDate }: DateRange,
): Promise<DailyAverage[]> {
  const fuelTimelines = allTimelines.filter((timeline) => timeline.fuel === fuel);
  const timelines = await applyOpeningPrices(transaction, fuelTimelines, startDate);
  const dayEnds = listDayEnds(startDate, addDays(endDate, 1));
  const medians = groupCurrentPrices(timelines, dayEnds, []).map(computeReferenceMedian);
  await writeStationHistory(transaction, listSeries(timelines, startDate, dayEnds, medians));
  return groupCurrentPrices(timelines, dayEnds, medians).flatMap((pricesMilli, dayIndex) =>
    computeAverage(fuel, addDays(startDate, dayIndex), pricesMilli),
  );
}

/** Keeps a stored average of more stations: an annual file starts without last year's prices. */
async function mergeAverages(
  transaction: DatabaseTransaction,
  averages: readonly DailyAverage[],
  { startDate, endDate }: DateRange,
): Promise<void> {
  const storedAverages = await readNationalAverages(transaction, startDate, endDate);
  const storedCounts = new Map(
    storedAverages.map((row) => [row.date + row.fuel, row.stationCount]),
  );
  await writeNationalAverages(
    transaction,
    averages.filter((row) => row.stationCount >= (storedCounts.get(row.date + row.fuel) ?? 0)),
  );
}

/** Loads an official annual ZIP into station history and national averages, in one transaction. */
export async function importHistory(
  database: Database,
  filePath: string,
  clock: Clock,
  onProgress?: ProgressListener,
): Promise<HistoryImportResult> {
  const now = clock.now();
  const timelines = await readTimelines(filePath, now, (fraction) =>
    onProgress?.('reading', fraction),
  );
  const dateRange = findDateRange(timelines, toParisDate(now));

  await database.sql.transaction().execute(async (transaction) => {
    const state = await lockStationState(transaction, null);
    const averages: DailyAverage[] = [];
    for (const [fuelIndex, fuel] of FUEL_CODES.entries()) {
      onProgress?.('writing', fuelIndex / FUEL_CODES.length);
      averages.push(...(await writeFuelHistory(transaction, fuel, timelines, dateRange)));
    }
    await mergeAverages(transaction, averages, dateRange);
    if (!state) return;

    const records = [...state.recordsById.values()];
    const nextRecords = await attachPreviousDayPrices(transaction, records, state.header.polledAt);
    await saveVersion(transaction, state, nextRecords, state.header);
  });
  onProgress?.('writing', 1);
  return { ...dateRange, stationCount: new Set(timelines.map((row) => row.stationId)).size };
}
