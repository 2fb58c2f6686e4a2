import type { Station } from '@centilitre/domain';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openAlertSettings } from '../../hooks/useAlertActions';
import { isWatched, useFavorite } from '../../store/favoritesStore';
import { IconButton } from '../ui/IconButton';

export function StationAlertsButton({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const favorite = useFavorite(station.id);
  const hasAlerts = favorite !== undefined && isWatched(favorite);
  return (
    <IconButton
      icon={hasAlerts ? BellRing : Bell}
      label={t(hasAlerts ? 'alerts.edit' : 'alerts.setUp')}
      color={hasAlerts ? 'accent' : 'textPrimary'}
      isFilled={hasAlerts}
      onPress={() => openAlertSettings(station.id)}
    />
  );
}
