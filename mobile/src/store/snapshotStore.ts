import type { Snapshot, Station } from '@centilitre/domain';

import type { RequestFailure } from '../api/relayError';
import { defineStore } from '../runtime/defineStore';
import { useStoreState } from '../runtime/RuntimeProvider';

interface SnapshotState {
  /** Null until the cache or the first download provides one. */
  snapshot: Snapshot | null;
  isDownloading: boolean;
  /** The outcome of the last request. */
  failure: RequestFailure | null;
}

export const snapshotStore = defineStore<SnapshotState>({
  snapshot: null,
  isDownloading: false,
  failure: null,
});

export function useSnapshot(): Snapshot | null {
  return useStoreState(snapshotStore, (state) => state.snapshot);
}

export function useSyncFailure(): RequestFailure | null {
  return useStoreState(snapshotStore, (state) => state.failure);
}

export function useStation(stationId: string): Station | undefined {
  return useStoreState(snapshotStore, (state) => state.snapshot?.stationsById.get(stationId));
}
