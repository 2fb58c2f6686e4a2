import { fuelCodeSchema, type FuelCode } from '@centilitre/domain';
import { z } from 'zod/v3';

import { definePersistedStore, defineStoredList } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';
import { dailySeriesSchema } from '../utils/dailySeries';

/** A 90-day history takes about 600 bytes. */
export const MAX_CACHED_HISTORY_COUNT = 100;

const cachedHistorySchema = z.object({
  stationId: z.string(),
  fuel: fuelCodeSchema,
  fetchedAt: z.number(),
  series: dailySeriesSchema,
});
type CachedHistory = z.infer<typeof cachedHistorySchema>;

const fuelAveragesSchema = z.object({
  fuel: fuelCodeSchema,
  series: dailySeriesSchema,
  /** The number of prices behind the last day's average. */
  stationCount: z.number().int(),
});
export type FuelAverages = z.infer<typeof fuelAveragesSchema>;

const cachedStatisticsSchema = z.object({
  fetchedAt: z.number(),
  /** Every fuel, or none when the relay has no average yet. */
  fuels: z.array(fuelAveragesSchema),
});
type CachedStatistics = z.infer<typeof cachedStatisticsSchema>;

/** The most recently fetched history comes first. */
const historyCacheStore = definePersistedStore(
  'historyCache',
  z.object({ histories: defineStoredList(cachedHistorySchema) }),
);

const statisticsCacheStore = definePersistedStore(
  'statisticsCache',
  z.object({ statistics: cachedStatisticsSchema.nullable().catch(null) }),
);

export function useCachedHistory(stationId: string, fuel: FuelCode): CachedHistory | null {
  return useStoreState(
    historyCacheStore,
    ({ histories }) =>
      histories.find((history) => history.stationId === stationId && history.fuel === fuel) ?? null,
  );
}

export function cacheHistory(runtime: Runtime, history: CachedHistory): void {
  runtime.get(historyCacheStore).setState(({ histories }) => {
    const otherHistories = histories.filter(
      ({ stationId, fuel }) => stationId !== history.stationId || fuel !== history.fuel,
    );
    return { histories: [history, ...otherHistories].slice(0, MAX_CACHED_HISTORY_COUNT) };
  });
}

export function useCachedStatistics(): CachedStatistics | null {
  return useStoreState(statisticsCacheStore, (state) => state.statistics);
}

export function cacheStatistics(runtime: Runtime, statistics: CachedStatistics): void {
  runtime.get(statisticsCacheStore).setState({ statistics });
}
