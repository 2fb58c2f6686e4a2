import { z } from 'zod/v3';

import { definePersistedStore } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';
import { NAVIGATION_APP_IDS, type NavigationAppId } from '../utils/navigationApps';

const directionsStore = definePersistedStore(
  'directions',
  z.object({ lastAppId: z.enum(NAVIGATION_APP_IDS).nullable().catch(null) }),
);

export function useLastNavigationAppId(): NavigationAppId | null {
  return useStoreState(directionsStore, (state) => state.lastAppId);
}

export function setLastNavigationAppId(runtime: Runtime, lastAppId: NavigationAppId): void {
  runtime.get(directionsStore).setState({ lastAppId });
}
