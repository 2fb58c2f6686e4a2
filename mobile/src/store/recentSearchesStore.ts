import type { SearchResult } from '@centilitre/domain';
import { z } from 'zod/v3';

import { definePersistedStore, defineStoredList } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';

const RECENT_SEARCH_LIMIT = 8;

const sharedFields = { label: z.string(), lat: z.number(), lon: z.number() };

const searchResultSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('town'), name: z.string(), department: z.string(), ...sharedFields }),
  z.object({ kind: z.literal('station'), stationId: z.string(), ...sharedFields }),
]);

const recentSearchesStore = definePersistedStore<{ results: SearchResult[] }>(
  'recentSearches',
  z.object({ results: defineStoredList(searchResultSchema) }),
);

export function getSearchResultKey(result: SearchResult): string {
  return result.kind === 'station' ? result.stationId : `${result.department} ${result.name}`;
}

/** The chosen results, newest first. */
export function useRecentSearches(): SearchResult[] {
  return useStoreState(recentSearchesStore, (state) => state.results);
}

export function setRecentSearches(runtime: Runtime, results: SearchResult[]): void {
  runtime.get(recentSearchesStore).setState({ results });
}

export function addRecentSearch(runtime: Runtime, result: SearchResult): void {
  const otherResults = runtime
    .get(recentSearchesStore)
    .getState()
    .results.filter((other) => getSearchResultKey(other) !== getSearchResultKey(result));
  setRecentSearches(runtime, [result, ...otherResults].slice(0, RECENT_SEARCH_LIMIT));
}
