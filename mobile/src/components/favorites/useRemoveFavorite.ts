import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../runtime/RuntimeProvider';
import { isWatched, removeFavorite, type Favorite } from '../../store/favoritesStore';
import { playSelectionHaptic } from '../../utils/haptics';
import { showToast } from '../ui/toast';

/** Returns a function that removes a favorite and offers undo. */
export function useRemoveFavorite(): (favorite: Favorite) => void {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (favorite) => {
    playSelectionHaptic();
    const restoreFavorite = removeFavorite(runtime, favorite);
    showToast({
      message: t(isWatched(favorite) ? 'favorites.removedWithAlerts' : 'favorites.removed'),
      action: { label: t('common.undo'), onPress: restoreFavorite },
    });
  };
}
