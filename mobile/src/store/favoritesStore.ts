import { MAX_WATCHED_STATION_COUNT, stationIdSchema, type Station } from '@centilitre/domain';
import { z } from 'zod/v3';
import { useShallow } from 'zustand/react/shallow';

import { definePersistedStore, defineStoredList } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';
import { fuelRuleSchema, isRuleActive, type FuelRule } from '../utils/alertRules';

export const MAX_LABEL_LENGTH = 30;

const siteSchema = z.object({
  brand: z.string().nullable(),
  name: z.string().nullable(),
  address: z.string(),
  city: z.string(),
  lat: z.number(),
  lon: z.number(),
});

const favoriteSchema = z.object({
  stationId: stationIdSchema,
  label: z.string().nullable().catch(null),
  createdAt: z.number().catch(0),
  /** A copy that names and locates the station once it has left the snapshot. */
  site: siteSchema,
  rules: defineStoredList(fuelRuleSchema),
});

export type Favorite = z.infer<typeof favoriteSchema>;

/** The list is in display order. */
const favoritesStore = definePersistedStore(
  'favorites',
  z.object({ favorites: defineStoredList(favoriteSchema) }),
);

export function useFavorites(): Favorite[] {
  return useStoreState(favoritesStore, (state) => state.favorites);
}

export function useFavorite(stationId: string): Favorite | undefined {
  return useStoreState(favoritesStore, (state) =>
    state.favorites.find((favorite) => favorite.stationId === stationId),
  );
}

/** The set keeps its identity until a station is added or removed. */
export function useFavoriteIds(): ReadonlySet<string> {
  return useStoreState(
    favoritesStore,
    useShallow((state) => new Set(state.favorites.map((favorite) => favorite.stationId))),
  );
}

export function getFavorites(runtime: Runtime): Favorite[] {
  return runtime.get(favoritesStore).getState().favorites;
}

export function findFavorite(runtime: Runtime, stationId: string): Favorite | undefined {
  return getFavorites(runtime).find((favorite) => favorite.stationId === stationId);
}

function setFavorites(runtime: Runtime, favorites: Favorite[]): void {
  runtime.get(favoritesStore).setState({ favorites });
}

function listOtherFavorites(runtime: Runtime, stationId: string): Favorite[] {
  return getFavorites(runtime).filter((favorite) => favorite.stationId !== stationId);
}

function updateFavorite(runtime: Runtime, stationId: string, changes: Partial<Favorite>): void {
  setFavorites(
    runtime,
    getFavorites(runtime).map((favorite) =>
      favorite.stationId === stationId ? { ...favorite, ...changes } : favorite,
    ),
  );
}

function insertFavorite(runtime: Runtime, favorite: Favorite, index: number): void {
  const favorites = listOtherFavorites(runtime, favorite.stationId);
  favorites.splice(index, 0, favorite);
  setFavorites(runtime, favorites);
}

export function isWatched({ rules }: Pick<Favorite, 'rules'>): boolean {
  return rules.some(isRuleActive);
}

function exceedsWatchLimit(runtime: Runtime, { stationId, rules }: Favorite): boolean {
  const otherWatchedCount = listOtherFavorites(runtime, stationId).filter(isWatched).length;
  return isWatched({ rules }) && otherWatchedCount >= MAX_WATCHED_STATION_COUNT;
}

export function buildFavorite(station: Station): Favorite {
  const site = siteSchema.parse(station);
  return { stationId: station.id, label: null, createdAt: Date.now(), site, rules: [] };
}

/** Appends `favorite`, unless its station is already a favorite. */
export function addFavorite(runtime: Runtime, favorite: Favorite): void {
  if (findFavorite(runtime, favorite.stationId)) return;
  setFavorites(runtime, [...getFavorites(runtime), favorite]);
}

/** Returns a function that restores the favorite with its position, label and rules. */
export function removeFavorite(runtime: Runtime, favorite: Favorite): () => void {
  const index = getFavorites(runtime).findIndex(
    ({ stationId }) => stationId === favorite.stationId,
  );
  setFavorites(runtime, listOtherFavorites(runtime, favorite.stationId));
  return () => {
    const rules = exceedsWatchLimit(runtime, favorite) ? [] : favorite.rules;
    insertFavorite(runtime, { ...favorite, rules }, index);
  };
}

export function moveFavorite(runtime: Runtime, stationId: string, index: number): void {
  const favorite = findFavorite(runtime, stationId);
  if (favorite) insertFavorite(runtime, favorite, index);
}

/** Blank text removes the label. */
export function setFavoriteLabel(runtime: Runtime, stationId: string, text: string): void {
  updateFavorite(runtime, stationId, { label: text.trim() || null });
}

/** Points the favorite at `station`, keeping its position, label and rules. */
export function replaceFavoriteStation(
  runtime: Runtime,
  stationId: string,
  station: Station,
): void {
  updateFavorite(runtime, stationId, { stationId: station.id, site: siteSchema.parse(station) });
}

/**
 * Saves `rules`, adding `favorite` to the list if needed. Returns false and changes nothing when
 * that would exceed `MAX_WATCHED_STATION_COUNT`.
 */
export function setFavoriteRules(runtime: Runtime, favorite: Favorite, rules: FuelRule[]): boolean {
  if (exceedsWatchLimit(runtime, { ...favorite, rules })) return false;
  addFavorite(runtime, favorite);
  updateFavorite(runtime, favorite.stationId, { rules });
  return true;
}
