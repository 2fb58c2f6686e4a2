import {
  applySnapshotBodies,
  MINUTE_MS,
  SnapshotFormatError,
  type Snapshot,
  type SnapshotBody,
} from '@centilitre/domain';

import { toRequestFailure } from '../api/relayError';
import { reportWriteFailure } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { snapshotStore } from '../store/snapshotStore';
import { createSerialTask } from '../utils/serialTask';
import { createSnapshotCache, type SnapshotResponse } from './snapshotCache';

const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

interface Download {
  snapshot: Snapshot;
  response: SnapshotResponse;
}

async function downloadSnapshot(runtime: Runtime, base: Snapshot | null): Promise<Download> {
  const text = await runtime.services.relay.fetchSnapshot(base?.version ?? null);
  const body = JSON.parse(text) as SnapshotBody;
  try {
    const snapshot = applySnapshotBodies(base, [body]);
    return { snapshot, response: { text, baseVersion: body.baseVersion } };
  } catch (error) {
    if (base && error instanceof SnapshotFormatError) return downloadSnapshot(runtime, null);
    throw error;
  }
}

function createSnapshotSync(runtime: Runtime): { sync: () => Promise<void>; isDue: () => boolean } {
  const store = runtime.get(snapshotStore);
  const cache = createSnapshotCache(runtime.storage);
  const handleWriteFailure = (): void => reportWriteFailure(runtime);
  let lastAttemptAt: number | null = null;

  const sync = createSerialTask(async () => {
    const isFirstAttempt = lastAttemptAt === null;
    lastAttemptAt = Date.now();
    if (isFirstAttempt) {
      store.setState({ snapshot: await cache.load() });
      await cache.removeOrphanChunks().catch(handleWriteFailure);
    }

    store.setState({ isDownloading: true });
    const base = store.getState().snapshot;
    try {
      const { snapshot, response } = await downloadSnapshot(runtime, base);
      store.setState({
        snapshot: snapshot.version === base?.version ? base : snapshot,
        isDownloading: false,
        failure: null,
      });
      await cache.save(snapshot, response).catch(handleWriteFailure);
    } catch (error) {
      store.setState({ isDownloading: false, failure: toRequestFailure(error) });
    }
  });

  function isDue(): boolean {
    const intervalMs = store.getState().failure ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS;
    // The absolute value covers a phone clock that was set back.
    return lastAttemptAt === null || Math.abs(Date.now() - lastAttemptAt) >= intervalMs;
  }

  return { sync, isDue };
}

/** Shows the cached snapshot, then updates it. Never rejects: a failure goes to the store. */
export function syncSnapshot(runtime: Runtime): Promise<void> {
  return runtime.get(createSnapshotSync).sync();
}

export async function syncSnapshotIfDue(runtime: Runtime): Promise<void> {
  if (runtime.get(createSnapshotSync).isDue()) await syncSnapshot(runtime);
}
