import { useEffect } from 'react';
import { z } from 'zod/v3';

import { definePersistedStore, defineStoredList } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useRuntime } from '../runtime/RuntimeProvider';
import type { PushMessage } from '../services/push';
import { syncSnapshot } from '../sync/snapshotSync';
import { openStation } from '../utils/navigation';

const MAX_OPENED_EVENT_COUNT = 20;

/** Persisted because Android repeats the launching tap when it restores the app from Recents. */
const openedPushesStore = definePersistedStore(
  'openedPushes',
  z.object({ eventIds: defineStoredList(z.string()) }),
);

function handleMessage(runtime: Runtime, { payload, isTapped }: PushMessage): void {
  void syncSnapshot(runtime);
  const store = runtime.get(openedPushesStore);
  const { eventIds } = store.getState();
  if (!isTapped || eventIds.includes(payload.eventId)) return;

  store.setState({ eventIds: [...eventIds, payload.eventId].slice(-MAX_OPENED_EVENT_COUNT) });
  openStation(payload.stationId, payload.fuel);
}

/** Must be mounted with the navigator that holds Station Detail, for a tap at launch to open it. */
export function usePushMessages(): void {
  const runtime = useRuntime();
  useEffect(
    () => runtime.services.push.onMessage((message) => handleMessage(runtime, message)),
    [runtime],
  );
}
