import { showToast } from '../components/ui/toast';
import { i18n } from '../i18n/i18n';
import { useEraseStorage, useRuntime, useStoreState } from '../runtime/RuntimeProvider';
import { installStore, retireInstall } from '../store/installStore';
import { deletionFailureStore, processDeletionQueue } from '../sync/deletionQueue';
import { useConnectivityEffect } from './useConnectivityEffect';
import { useForegroundEffect } from './useForegroundEffect';
import { useLateUploadEffect } from './useLateUploadEffect';
import { useRetryWithBackoff } from './useRetryWithBackoff';

/**
 * Returns the "Delete my data" action, which ends on onboarding without waiting for the network.
 * It never rejects, and shows its own failures in a toast: the caller shows no outcome.
 */
export function useDeleteMyData(): () => Promise<void> {
  const runtime = useRuntime();
  const eraseStorage = useEraseStorage();

  return async () => {
    try {
      await retireInstall(runtime);
      await eraseStorage([installStore.storageKey]);
    } catch {
      showToast({ message: i18n.t('alerts.deletion.failed'), tone: 'danger' });
      return;
    }
    // Last, because a map that is still mounted would fill the cache again.
    await runtime.services.map.clearCache().catch(() => {
      showToast({ message: i18n.t('alerts.deletion.mapCacheFailed'), tone: 'danger' });
    });
  };
}

/** True until the relay and the push provider have confirmed an earlier deletion. */
export function useIsDeletionPending(): boolean {
  return useStoreState(
    installStore,
    (state) => state.deletionQueue.length > 0 || state.pushRegistration === 'revoking',
  );
}

export function useDeletionQueue(): void {
  const failureCount = useStoreState(deletionFailureStore, (state) => state.failureCount);
  useForegroundEffect(processDeletionQueue);
  useConnectivityEffect(processDeletionQueue);
  useLateUploadEffect(processDeletionQueue);
  useRetryWithBackoff(processDeletionQueue, failureCount);
}
