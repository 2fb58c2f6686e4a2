import {
  addDays,
  FUEL_CODES,
  isStale,
  toParisDate,
  type FuelCode,
  type IsoDate,
} from '@centilitre/domain';

import type { DatabaseTransaction } from '../database/connection';
import type { StationRecord, StationState } from '../stations/stationRecord';
import { listFinishedDays } from './finishedDays';
import {
  pruneHistory,
  readPricesOfDay,
  writeNationalAverages,
  writeStationHistory,
  type DailyAverage,
} from './historyStore';

/** Returns no average when `pricesMilli` is empty. */
export function computeAverage(
  fuel: FuelCode,
  date: IsoDate,
  pricesMilli: readonly number[] | Uint16Array,
): DailyAverage[] {
  const stationCount = pricesMilli.length;
  if (stationCount === 0) return [];
  let sum = 0;
  for (const priceMilli of pricesMilli) sum += priceMilli;
  return [{ fuel, date, averageMilli: Math.round(sum / stationCount), stationCount }];
}

function listCurrentPrices(
  records: readonly StationRecord[],
  fuel: FuelCode,
  now: number,
): number[] {
  const pricesMilli: number[] = [];
  for (const { isInFeed, fuels } of records) {
    const state = fuels[fuel];
    if (!isInFeed || state?.status !== 'available' || state.isOutlier) continue;
    if (state.priceMilli !== null && state.updatedAt !== null && !isStale(state.updatedAt, now)) {
      pricesMilli.push(state.priceMilli);
    }
  }
  return pricesMilli;
}

/** Stores what a poll adds to history: the days that have ended, and today's averages. */
export async function recordHistory(
  transaction: DatabaseTransaction,
  state: StationState | null,
  records: readonly StationRecord[],
  now: number,
): Promise<void> {
  const today = toParisDate(now);
  if (state) {
    await writeStationHistory(transaction, listFinishedDays(state, records, now));
    if (toParisDate(state.header.polledAt) < today) await pruneHistory(transaction, today);
  }
  await writeNationalAverages(
    transaction,
    FUEL_CODES.flatMap((fuel) =>
      computeAverage(fuel, today, listCurrentPrices(records, fuel, now)),
    ),
  );
}

/** Returns `records` with the stored prices of the Paris day before `polledAt`. */
export async function attachPreviousDayPrices(
  transaction: DatabaseTransaction,
  records: readonly StationRecord[],
  polledAt: number,
): Promise<StationRecord[]> {
  const stationIds = records.map((record) => record.id);
  const previousDate = addDays(toParisDate(polledAt), -1);
  const pricesByStation = await readPricesOfDay(transaction, stationIds, previousDate);
  return records.map((record) => {
    const prices = pricesByStation.get(record.id);
    const fuels = { ...record.fuels };
    for (const fuel of FUEL_CODES) {
      const state = fuels[fuel];
      const previousDayPriceMilli = prices?.[fuel] ?? null;
      if (!state || state.status === 'notSold') continue;
      if (state.previousDayPriceMilli !== previousDayPriceMilli) {
        fuels[fuel] = { ...state, previousDayPriceMilli };
      }
    }
    return { ...record, fuels };
  });
}
