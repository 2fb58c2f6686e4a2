import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useNow } from '../../store/clockStore';
import type { Favorite } from '../../store/favoritesStore';
import { usePreference } from '../../store/preferencesStore';
import { useSnapshot, useStation } from '../../store/snapshotStore';
import { getFavoriteStatus, getFavoriteTexts } from '../../utils/favoriteStatus';
import { AlertSummaryRow } from '../alerts/AlertSummaryRow';
import { Card, Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { DelistedNotice } from './DelistedNotice';
import { FavoriteSummary } from './FavoriteSummary';
import { SwipeToRemove } from './SwipeToRemove';
import { useFavoriteActions } from './useFavoriteActions';
import { useRemoveFavorite } from './useRemoveFavorite';

interface FavoriteCardProps {
  favorite: Favorite;
  onEdit: (favorite: Favorite) => void;
}

export function FavoriteCard({ favorite, onEdit }: FavoriteCardProps): ReactElement {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const fuel = usePreference('fuel');
  const now = useNow();
  const actions = useFavoriteActions(favorite);
  const removeFavorite = useRemoveFavorite();
  // The release that ends a swipe must not also press the row under the pointer.
  const [isSwiping, setIsSwiping] = useState(false);
  const { title } = getFavoriteTexts(favorite, useStation(favorite.stationId));
  const status = snapshot && getFavoriteStatus(snapshot, favorite.stationId, fuel, now);
  const renameAction = {
    name: 'rename',
    label: t('favorites.rename'),
    run: () => onEdit(favorite),
  };

  return (
    <SwipeToRemove onRemove={() => removeFavorite(favorite)} onSwipingChange={setIsSwiping}>
      <Card>
        <View className="flex-row">
          <FavoriteSummary
            favorite={favorite}
            status={status}
            isDisabled={isSwiping}
            screenReaderActions={[renameAction, ...actions]}
          />
          <Sortable.Handle>
            <View testID="drag-handle" className="w-11 grow items-center justify-center">
              <Icon icon={GripVertical} />
            </View>
          </Sortable.Handle>
        </View>
        {snapshot && status?.kind === 'delisted' && (
          <DelistedNotice favorite={favorite} stations={snapshot.stations} />
        )}
        <Divider className="mx-3" />
        <View className="flex-row items-center">
          <AlertSummaryRow favorite={favorite} title={title} isDisabled={isSwiping} />
          <IconButton
            icon={Ellipsis}
            label={t('favorites.edit', { name: title })}
            variant="plain"
            color="textSecondary"
            onPress={() => {
              if (!isSwiping) onEdit(favorite);
            }}
          />
        </View>
      </Card>
    </SwipeToRemove>
  );
}
