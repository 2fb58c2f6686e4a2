import { DAY_MS } from '@centilitre/domain';
import { z } from 'zod/v3';

import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { definePersistedStore, reportWriteFailure } from '../../runtime/defineStore';
import type { Runtime } from '../../runtime/runtime';

/** Mapbox's limit. The map library's cache has a size limit only. */
const MAX_TILE_AGE_MS = 30 * DAY_MS;

const tileCacheStore = definePersistedStore(
  'tileCache',
  z.object({ clearedAt: z.number().catch(0) }),
);

async function clearTileCacheIfDue(runtime: Runtime): Promise<void> {
  const { config, map } = runtime.services;
  const store = runtime.get(tileCacheStore);
  // The absolute value covers a phone clock that was set back.
  const ageMs = Math.abs(Date.now() - store.getState().clearedAt);
  if (config.mapboxToken === null || ageMs < MAX_TILE_AGE_MS) return;
  try {
    await map.clearCache();
    store.setState({ clearedAt: Date.now() });
  } catch {
    reportWriteFailure(runtime);
  }
}

export function useTileCacheExpiry(): void {
  useForegroundEffect(clearTileCacheIfDue);
}
