import { addDays, countDaysBetween, toMilliEuros, type IsoDate } from '@centilitre/domain';
import { z } from 'zod/v3';

export const dailySeriesSchema = z.object({
  endDate: z.string().date(),
  /** One value per day up to `endDate`, in thousandths of a euro. Null is a day without a price. */
  pricesMilli: z.array(z.number().int().nullable()),
});
export type DailySeries = z.infer<typeof dailySeriesSchema>;

export interface DayPrice {
  dayIndex: number;
  priceMilli: number;
}

export interface SeriesSummary {
  first: DayPrice;
  last: DayPrice;
  minMilli: number;
  averageMilli: number;
  maxMilli: number;
  pointCount: number;
  /** A day after the first price has none. */
  hasGap: boolean;
}

export function buildDailySeries(
  points: readonly { date: IsoDate; price: number }[],
  endDate: IsoDate,
  dayCount: number,
): DailySeries {
  const pricesMilli = Array<number | null>(dayCount).fill(null);
  for (const { date, price } of points) {
    const dayIndex = dayCount - 1 - countDaysBetween(date, endDate);
    if (dayIndex >= 0 && dayIndex < dayCount) pricesMilli[dayIndex] = toMilliEuros(price);
  }
  return { endDate, pricesMilli };
}

export function takeLastDays(series: DailySeries, dayCount: number): DailySeries {
  return { ...series, pricesMilli: series.pricesMilli.slice(-dayCount) };
}

/** Removes the days before the first price, but keeps at least `minDayCount` days. */
export function trimLeadingGap(series: DailySeries, minDayCount: number): DailySeries {
  const firstIndex = series.pricesMilli.findIndex((priceMilli) => priceMilli !== null);
  return takeLastDays(series, Math.max(series.pricesMilli.length - firstIndex, minDayCount));
}

export function getSeriesDate({ endDate, pricesMilli }: DailySeries, dayIndex: number): IsoDate {
  return addDays(endDate, dayIndex + 1 - pricesMilli.length);
}

/** Returns null for a series without any price. */
export function summarizeSeries({ pricesMilli }: DailySeries): SeriesSummary | null {
  const points = pricesMilli.flatMap((priceMilli, dayIndex) =>
    priceMilli === null ? [] : [{ dayIndex, priceMilli }],
  );
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const prices = points.map((point) => point.priceMilli);
  return {
    first,
    last,
    minMilli: Math.min(...prices),
    averageMilli: Math.round(prices.reduce((sum, price) => sum + price) / prices.length),
    maxMilli: Math.max(...prices),
    pointCount: points.length,
    hasGap: points.length < pricesMilli.length - first.dayIndex,
  };
}

/** Compares the last day with the day exactly a week earlier; null when either has no price. */
export function computeWeeklyChangeMilli({ pricesMilli }: DailySeries): number | null {
  const lastPrice = pricesMilli.at(-1) ?? null;
  const weekEarlierPrice = pricesMilli.at(-8) ?? null;
  return lastPrice === null || weekEarlierPrice === null ? null : lastPrice - weekEarlierPrice;
}
