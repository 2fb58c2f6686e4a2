import {
  addDays,
  countDaysBetween,
  FUEL_CODES,
  getParisDayStart,
  toParisDate,
  type FuelCode,
  type IsoDate,
} from '@centilitre/domain';

import type { StationRecord, StationState } from '../stations/stationRecord';
import { getFirstRetainedDate, type PriceSeries } from './historyStore';

/** Returns the price that the station's current state contributes to history; null is a gap. */
export function getHistoryPrice(record: StationRecord | undefined, fuel: FuelCode): number | null {
  const state = record?.fuels[fuel];
  return record?.isInFeed && state?.status === 'available' ? state.validPriceMilli : null;
}

/** Returns when the feed says that the fuel changed, or Infinity when it gives no usable time. */
function getChangeTime(previous: StationRecord, next: StationRecord, fuel: FuelCode): number {
  const state = next.fuels[fuel];
  const changedAt = state?.status === 'outOfStock' ? state.outOfStockSince : state?.updatedAt;
  const previousState = previous.fuels[fuel];
  const previousChangedAt = Math.max(
    previousState?.updatedAt ?? 0,
    previousState?.outOfStockSince ?? 0,
  );
  return changedAt && changedAt > previousChangedAt ? changedAt : Infinity;
}

/** Returns the instant at which each day from `startDate` to the eve of `today` ends. */
export function listDayEnds(startDate: IsoDate, today: IsoDate): number[] {
  return Array.from({ length: countDaysBetween(startDate, today) }, (_, dayIndex) =>
    getParisDayStart(addDays(startDate, dayIndex + 1)),
  );
}

/**
 * Yields the prices of the days that ended between the poll of `state` and the poll at `now`.
 * Within one day it yields only corrections: changes dated before midnight but published after it.
 */
export function* listFinishedDays(
  state: StationState,
  records: readonly StationRecord[],
  now: number,
): Generator<PriceSeries> {
  const today = toParisDate(now);
  const lastPollDate = toParisDate(state.header.polledAt);
  const hasDayEnded = lastPollDate < today;
  const firstRetainedDate = getFirstRetainedDate(today);
  const firstDate = hasDayEnded ? lastPollDate : addDays(today, -1);
  const startDate = firstDate < firstRetainedDate ? firstRetainedDate : firstDate;
  const dayEnds = listDayEnds(startDate, today);
  const todayStart = getParisDayStart(today);
  const lastPollDayEnd = getParisDayStart(addDays(lastPollDate, 1));

  for (const record of records) {
    const previous = state.recordsById.get(record.id);
    if (!previous || (previous === record && !hasDayEnded)) continue;
    for (const fuel of FUEL_CODES) {
      const previousPrice = getHistoryPrice(previous, fuel);
      const nextPrice = getHistoryPrice(record, fuel);
      const isUnchanged = previousPrice === nextPrice;
      if (isUnchanged && (!hasDayEnded || nextPrice === null)) continue;
      const changedAt = getChangeTime(previous, record, fuel);
      if (!hasDayEnded && changedAt >= todayStart) continue;

      const pricesMilli = dayEnds.map((dayEnd) => {
        if (isUnchanged || changedAt < dayEnd) return nextPrice;
        // On a day without a poll, a price that has since changed is unknown.
        return dayEnd <= lastPollDayEnd ? previousPrice : null;
      });
      yield { stationId: record.id, fuel, startDate, pricesMilli };
    }
  }
}
