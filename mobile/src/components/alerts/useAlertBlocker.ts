import { usePreference } from '../../store/preferencesStore';
import { usePushPermission } from '../../store/pushPermissionStore';

/** Returns what keeps every alert from arriving: the global switch, or the permission state. */
export function useAlertBlocker(): 'disabled' | 'askable' | 'blocked' | null {
  const areAlertsEnabled = usePreference('alertsEnabled');
  const permission = usePushPermission();
  if (!areAlertsEnabled) return 'disabled';
  return permission === 'granted' ? null : permission;
}
