import { useEffect } from 'react';

import { useRuntime } from '../runtime/RuntimeProvider';
import { useFavorites } from '../store/favoritesStore';
import { usePreference } from '../store/preferencesStore';
import { usePushPermission } from '../store/pushPermissionStore';
import { useSubscriptionStatus } from '../store/subscriptionStore';
import { watchTokenRotation } from '../sync/pushToken';
import { syncSubscription } from '../sync/subscriptionSync';
import { useConnectivityEffect } from './useConnectivityEffect';
import { useForegroundEffect } from './useForegroundEffect';
import { useFormatter } from './useFormatter';
import { useLateUploadEffect } from './useLateUploadEffect';
import { useRetryWithBackoff } from './useRetryWithBackoff';

/** Syncs the subscription whenever one of its inputs may have changed. */
export function useSubscriptionSync(): void {
  const runtime = useRuntime();
  const favorites = useFavorites();
  const areAlertsEnabled = usePreference('alertsEnabled');
  const permission = usePushPermission();
  const { locale } = useFormatter();

  useEffect(
    () => void syncSubscription(runtime),
    [runtime, favorites, areAlertsEnabled, permission, locale],
  );
  useEffect(() => watchTokenRotation(runtime, () => void syncSubscription(runtime)), [runtime]);
  useForegroundEffect(syncSubscription);
  useConnectivityEffect(syncSubscription);
  useLateUploadEffect(syncSubscription);
  useRetryWithBackoff(syncSubscription, useSubscriptionStatus().failureCount);
}
