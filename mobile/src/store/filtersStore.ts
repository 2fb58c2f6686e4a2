import { NO_FILTERS, ROAD_TYPES, type StationFilters } from '@centilitre/domain';
import { z } from 'zod/v3';

import { definePersistedStore, defineStoredList } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';

const filtersStore = definePersistedStore<StationFilters>(
  'filters',
  z.object({
    brands: defineStoredList(z.string()),
    requires24h: z.boolean().catch(NO_FILTERS.requires24h),
    roadType: z.enum(ROAD_TYPES).catch(NO_FILTERS.roadType),
    services: defineStoredList(z.string()),
  }),
);

export function useFilters(): StationFilters {
  return useStoreState(filtersStore, (filters) => filters);
}

export function updateFilters(runtime: Runtime, changes: Partial<StationFilters>): void {
  runtime.get(filtersStore).setState(changes);
}

export function clearFilters(runtime: Runtime): void {
  updateFilters(runtime, NO_FILTERS);
}
