import { MAX_WATCHED_STATION_COUNT, type FuelCode, type Station } from '@centilitre/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ui/toast';
import { useRuntime } from '../runtime/RuntimeProvider';
import {
  buildFavorite,
  findFavorite,
  setFavoriteRules,
  type Favorite,
} from '../store/favoritesStore';
import { preferencesStore, updatePreferences } from '../store/preferencesStore';
import { requestPushPermission } from '../store/pushPermissionStore';
import { updateRule, type FuelRule } from '../utils/alertRules';
import { useFormatter } from './useFormatter';
import { useSystemLinks } from './useSystemLinks';

const PRESET_CHANGES = {
  dropAndRestock: { onDrop: true, onRestock: true },
  restock: { onRestock: true },
};

interface AlertActions {
  /** Returns false, after telling the user, when too many stations are watched. */
  saveRules: (favorite: Favorite, rules: FuelRule[]) => boolean;
  /** Stars the station, sets the rule, asks for the permission and reports the outcome. */
  enableAlert: (station: Station, fuel: FuelCode, preset: keyof typeof PRESET_CHANGES) => void;
}

export function openAlertSettings(stationId: string): void {
  router.navigate({ pathname: '/alerts/[id]', params: { id: stationId } });
}

export function useAlertActions(): AlertActions {
  const { t } = useTranslation();
  const { formatFuel } = useFormatter();
  const { openSettings } = useSystemLinks();
  const runtime = useRuntime();

  const saveRules: AlertActions['saveRules'] = (favorite, rules) => {
    const isSaved = setFavoriteRules(runtime, favorite, rules);
    if (!isSaved) {
      const message = t('alerts.limitReached', { count: MAX_WATCHED_STATION_COUNT });
      showToast({ message, tone: 'danger' });
    }
    return isSaved;
  };

  async function confirmAlert(message: string): Promise<void> {
    if ((await requestPushPermission(runtime)) !== 'granted') {
      const action = { label: t('common.openSettings'), onPress: openSettings };
      showToast({ message: t('alerts.status.blockedTitle'), tone: 'accent', action });
    } else if (!runtime.get(preferencesStore).getState().alertsEnabled) {
      const action = {
        label: t('alerts.status.disabledAction'),
        onPress: () => updatePreferences(runtime, { alertsEnabled: true }),
      };
      showToast({ message: t('alerts.status.disabledTitle'), tone: 'accent', action });
    } else {
      showToast({ message });
    }
  }

  return {
    saveRules,
    enableAlert(station, fuel, preset) {
      const favorite = findFavorite(runtime, station.id) ?? buildFavorite(station);
      if (!saveRules(favorite, updateRule(favorite.rules, fuel, PRESET_CHANGES[preset]))) return;
      void confirmAlert(t(`alerts.enabled.${preset}`, { fuel: formatFuel(fuel) }));
    },
  };
}
