import type { Station } from '@centilitre/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openAlertSettings, useAlertActions } from '../../hooks/useAlertActions';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { addFavorite, buildFavorite, useFavorite } from '../../store/favoritesStore';
import { usePreference } from '../../store/preferencesStore';
import { playSelectionHaptic } from '../../utils/haptics';
import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { showToast } from '../ui/toast';
import { useRemoveFavorite } from './useRemoveFavorite';

interface FavoriteButtonProps {
  station: Station;
  variant?: IconButtonProps['variant'];
}

export function FavoriteButton({ station, variant }: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const favorite = useFavorite(station.id);
  const preferredFuel = usePreference('fuel');
  const removeFavorite = useRemoveFavorite();
  const { enableAlert } = useAlertActions();

  function handleAlertOffer(): void {
    if (station.prices[preferredFuel]) enableAlert(station, preferredFuel, 'dropAndRestock');
    else openAlertSettings(station.id);
  }

  function handleAdd(): void {
    playSelectionHaptic();
    addFavorite(runtime, buildFavorite(station));
    showToast({
      message: t('favorites.added'),
      action: { label: t('favorites.alertMe'), onPress: handleAlertOffer },
    });
  }

  return (
    <IconButton
      icon={Star}
      label={t(favorite ? 'favorites.remove' : 'favorites.add')}
      variant={variant}
      color={favorite ? 'warning' : 'textPrimary'}
      isFilled={favorite !== undefined}
      onPress={() => (favorite ? removeFavorite(favorite) : handleAdd())}
    />
  );
}
