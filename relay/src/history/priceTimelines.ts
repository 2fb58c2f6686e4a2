import { FUEL_CODES, isStale, STALE_AGE_MS, type FuelCode } from '@centilitre/domain';

import { parseClosures, parsePrices, parseShortages } from '../feed/feedEntries';
import type { StationElement } from '../feed/parseFeed';
import { isOutlierPrice } from '../stations/outliers';

interface Interruption {
  startAt: number;
  endAt: number | null;
}

/** The updates of one fuel at one station, oldest first. A national year has about five million. */
export interface PriceTimeline {
  stationId: string;
  fuel: FuelCode;
  updateTimes: Float64Array;
  pricesMilli: Uint16Array;
  /** Shortages and closures. */
  interruptions: Interruption[];
}

export interface DayPrice {
  dayIndex: number;
  priceMilli: number;
  /** Neither stale nor superseded by an outlier, so it counts in the national average. */
  isCurrent: boolean;
}

/** Leaves out updates after `now`. */
export function parseTimelines(
  stationId: string,
  station: StationElement,
  now: number,
): PriceTimeline[] {
  const prices = parsePrices(station)
    .filter(({ updatedAt }) => updatedAt <= now)
    .sort((first, second) => first.updatedAt - second.updatedAt);
  const shortages = parseShortages(station);
  const closures = parseClosures(station);

  return FUEL_CODES.flatMap((fuel) => {
    const updates = prices.filter((price) => price.fuel === fuel);
    if (updates.length === 0) return [];
    const entries = [...closures, ...shortages.filter((shortage) => shortage.fuel === fuel)];
    return {
      stationId,
      fuel,
      updateTimes: new Float64Array(updates.map((update) => update.updatedAt)),
      pricesMilli: new Uint16Array(updates.map((update) => update.priceMilli)),
      interruptions: entries.flatMap(({ startAt, endAt }) =>
        startAt === null ? [] : { startAt, endAt },
      ),
    };
  });
}

/**
 * Starts `timeline` with the price in force at `startAt`. The time of that price is unknown, so it
 * is dated as stale, which keeps it out of the averages.
 */
export function prependOpeningPrice(
  timeline: PriceTimeline,
  priceMilli: number,
  startAt: number,
): PriceTimeline {
  if (timeline.updateTimes[0]! < startAt) return timeline;
  return {
    ...timeline,
    updateTimes: Float64Array.of(startAt - STALE_AGE_MS, ...timeline.updateTimes),
    pricesMilli: Uint16Array.of(priceMilli, ...timeline.pricesMilli),
  };
}

/** An interruption lasts until its declared end or the next price. */
function isInterrupted(timeline: PriceTimeline, updatedAt: number, dayEnd: number): boolean {
  return timeline.interruptions.some(
    ({ startAt, endAt }) =>
      startAt >= updatedAt && startAt < dayEnd && (endAt === null || endAt >= dayEnd),
  );
}

/**
 * Lists the last price of each day that has one.
 *
 * @param dayEnds The instant at which each day ends.
 * @param medians The national median of each day; a day without one has no outliers.
 */
export function listDayPrices(
  timeline: PriceTimeline,
  dayEnds: readonly number[],
  medians: readonly (number | null)[],
): DayPrice[] {
  const { updateTimes, pricesMilli } = timeline;
  const dayPrices: DayPrice[] = [];
  let updateIndex = 0;
  let updatedAt = 0;
  let isOutlier = false;
  let priceMilli: number | null = null;

  dayEnds.forEach((dayEnd, dayIndex) => {
    for (; (updateTimes[updateIndex] ?? Infinity) < dayEnd; updateIndex++) {
      updatedAt = updateTimes[updateIndex]!;
      isOutlier = isOutlierPrice(pricesMilli[updateIndex]!, medians[dayIndex] ?? null);
      if (!isOutlier) priceMilli = pricesMilli[updateIndex]!;
    }
    if (priceMilli === null || isInterrupted(timeline, updatedAt, dayEnd)) return;
    dayPrices.push({ dayIndex, priceMilli, isCurrent: !isOutlier && !isStale(updatedAt, dayEnd) });
  });
  return dayPrices;
}
