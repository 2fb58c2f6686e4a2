import { toRequestFailure, type RequestFailure } from '../api/relayError';
import { defineStore } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { snapshotStore } from '../store/snapshotStore';

/** A request for the data of one screen, which `run` saves to its own store. */
export interface ScreenDownload {
  key: string;
  run: (runtime: Runtime) => Promise<void>;
}

interface DownloadState {
  isLoading: boolean;
  /** The outcome of the last finished attempt. */
  failure: RequestFailure | null;
  /** The snapshot that was current when the attempt started. */
  snapshotVersion: string | undefined;
}

export const screenDownloadsStore = defineStore<Partial<Record<string, DownloadState>>>({});

/** Never rejects: a failure goes to the store. Does nothing while the same download is running. */
export async function runDownload(runtime: Runtime, { key, run }: ScreenDownload): Promise<void> {
  const store = runtime.get(screenDownloadsStore);
  const previousState = store.getState()[key];
  if (previousState?.isLoading) return;

  const snapshotVersion = runtime.get(snapshotStore).getState().snapshot?.version;
  const previousFailure = previousState?.failure ?? null;
  store.setState({ [key]: { isLoading: true, failure: previousFailure, snapshotVersion } });
  const failure = await run(runtime).then(() => null, toRequestFailure);
  store.setState({ [key]: { isLoading: false, failure, snapshotVersion } });
}

/**
 * History and averages change only when the relay polls, which also makes a new snapshot: they are
 * current for as long as the snapshot that accompanied them is.
 */
export async function runDownloadIfDue(runtime: Runtime, download: ScreenDownload): Promise<void> {
  const state = runtime.get(screenDownloadsStore).getState()[download.key];
  const { snapshot, failure: syncFailure } = runtime.get(snapshotStore).getState();
  const isCurrent =
    state?.failure === null && syncFailure === null && state.snapshotVersion === snapshot?.version;
  if (!isCurrent) await runDownload(runtime, download);
}
