import { MINUTE_MS, SECOND_MS } from '@centilitre/domain';
import { useEffect } from 'react';

import { useConnectivityEffect } from '../../hooks/useConnectivityEffect';
import { useDeletionQueue } from '../../hooks/useDataDeletion';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useReportQueue } from '../../hooks/useReportQueue';
import { useSubscriptionSync } from '../../hooks/useSubscriptionSync';
import { i18n } from '../../i18n/i18n';
import { writeFailureStore } from '../../runtime/defineStore';
import { useStoreState } from '../../runtime/RuntimeProvider';
import { advanceClock } from '../../store/clockStore';
import { refreshPosition } from '../../store/locationStore';
import { syncSnapshot, syncSnapshotIfDue } from '../../sync/snapshotSync';
import { showToast } from '../ui/toast';

const SYNC_CHECK_INTERVAL_MS = 15 * SECOND_MS;
const POSITION_INTERVAL_MS = 2 * MINUTE_MS;

function useWriteFailureToast(): void {
  const failureCount = useStoreState(writeFailureStore, (state) => state.failureCount);
  useEffect(() => {
    if (failureCount > 0) showToast({ message: i18n.t('common.writeFailed'), tone: 'danger' });
  }, [failureCount]);
}

/** The work that runs whichever screen is shown. */
export function BackgroundTasks(): null {
  useForegroundEffect(advanceClock, MINUTE_MS);
  useForegroundEffect(refreshPosition, POSITION_INTERVAL_MS);
  useForegroundEffect(syncSnapshotIfDue, SYNC_CHECK_INTERVAL_MS);
  useConnectivityEffect(syncSnapshot);
  useDeletionQueue();
  useSubscriptionSync();
  useReportQueue();
  useWriteFailureToast();
  return null;
}
