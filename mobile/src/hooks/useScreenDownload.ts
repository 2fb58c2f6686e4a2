import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { RequestFailure } from '../api/relayError';
import { useRuntime, useStoreState } from '../runtime/RuntimeProvider';
import { useNow } from '../store/clockStore';
import { useSnapshot, useSyncFailure } from '../store/snapshotStore';
import {
  runDownload,
  runDownloadIfDue,
  screenDownloadsStore,
  type ScreenDownload,
} from '../sync/screenDownloads';

export interface DownloadStatus {
  isLoading: boolean;
  failure: RequestFailure | null;
  retry: () => Promise<void>;
}

/**
 * Keeps `download` current while its screen is focused. A failure is retried each minute and when
 * the network returns. `download` must be stable.
 */
export function useScreenDownload(download: ScreenDownload): DownloadStatus {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const snapshot = useSnapshot();
  const syncFailure = useSyncFailure();
  const now = useNow();
  const state = useStoreState(screenDownloadsStore, (states) => states[download.key]);

  useEffect(() => {
    if (!isFocused) return undefined;
    const runIfDue = (): void => void runDownloadIfDue(runtime, download);
    runIfDue();
    return runtime.services.connectivity.onChange(runIfDue);
  }, [runtime, download, isFocused, snapshot, syncFailure, now]);

  return {
    isLoading: state?.isLoading ?? false,
    failure: state?.failure ?? null,
    retry: () => runDownload(runtime, download),
  };
}
