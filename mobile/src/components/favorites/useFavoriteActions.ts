import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeProvider';
import { moveFavorite, useFavorites, type Favorite } from '../../store/favoritesStore';
import { playSelectionHaptic } from '../../utils/haptics';
import { useRemoveFavorite } from './useRemoveFavorite';

export interface FavoriteAction {
  name: string;
  label: string;
  icon: LucideIcon;
  run: () => void;
}

/** The equivalents of dragging and swiping, for the edit sheet and for screen readers. */
export function useFavoriteActions(favorite: Favorite): FavoriteAction[] {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const favorites = useFavorites();
  const removeFavorite = useRemoveFavorite();
  const index = favorites.findIndex(({ stationId }) => stationId === favorite.stationId);

  function moveTo(nextIndex: number): void {
    playSelectionHaptic();
    moveFavorite(runtime, favorite.stationId, nextIndex);
    AccessibilityInfo.announceForAccessibility(
      t('favorites.position', { position: nextIndex + 1, total: favorites.length }),
    );
  }

  const actions: FavoriteAction[] = [];
  if (index > 0) {
    const run = (): void => moveTo(index - 1);
    actions.push({ name: 'moveUp', label: t('favorites.moveUp'), icon: ArrowUp, run });
  }
  if (index < favorites.length - 1) {
    const run = (): void => moveTo(index + 1);
    actions.push({ name: 'moveDown', label: t('favorites.moveDown'), icon: ArrowDown, run });
  }
  const run = (): void => removeFavorite(favorite);
  return [...actions, { name: 'remove', label: t('favorites.remove'), icon: Trash, run }];
}
