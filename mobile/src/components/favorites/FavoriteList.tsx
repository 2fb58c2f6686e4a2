import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useRuntime } from '../../runtime/RuntimeProvider';
import { moveFavorite, type Favorite } from '../../store/favoritesStore';
import { useSnapshot } from '../../store/snapshotStore';
import { useTabContentInset } from '../../theme/layout';
import { getFavoriteTexts } from '../../utils/favoriteStatus';
import { playSelectionHaptic } from '../../utils/haptics';
import { Sheet } from '../ui/Sheet';
import { FavoriteCard } from './FavoriteCard';
import { FavoriteEditForm } from './FavoriteEditForm';

const CARD_GAP = 10;
const AUTO_SCROLL_MARGIN = 75;

interface FavoriteListProps {
  favorites: Favorite[];
  /** The enclosing scroll view, which a drag near its edges scrolls. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

function getStationId(favorite: Favorite): string {
  return favorite.stationId;
}

/** Stays mounted when `favorites` is empty, so that its sheet can finish closing. */
export function FavoriteList({ favorites, scrollRef }: FavoriteListProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const snapshot = useSnapshot();
  const bottomInset = useTabContentInset();
  const [editedFavorite, setEditedFavorite] = useState<Favorite | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);

  const renderCard = useCallback(({ item }: { item: Favorite }) => {
    const openSheet = (favorite: Favorite): void => {
      setEditedFavorite(favorite);
      setIsSheetOpen(true);
    };
    return <FavoriteCard favorite={item} onEdit={openSheet} />;
  }, []);

  const editedTexts =
    editedFavorite &&
    getFavoriteTexts(editedFavorite, snapshot?.stationsById.get(editedFavorite.stationId));

  return (
    <>
      {favorites.length > 0 && (
        <Sortable.Grid
          customHandle
          data={favorites}
          keyExtractor={getStationId}
          renderItem={renderCard}
          rowGap={CARD_GAP}
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1.03}
          inactiveItemOpacity={0.6}
          scrollableRef={scrollRef}
          autoScrollActivationOffset={[AUTO_SCROLL_MARGIN, AUTO_SCROLL_MARGIN + bottomInset]}
          onDragStart={playSelectionHaptic}
          onOrderChange={playSelectionHaptic}
          onDragEnd={({ key, toIndex }) => moveFavorite(runtime, key, toIndex)}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={editedTexts?.title ?? t('favorites.rename')}
        subtitle={editedTexts?.subtitle}
      >
        {editedFavorite && <FavoriteEditForm favorite={editedFavorite} onDone={closeSheet} />}
      </Sheet>
    </>
  );
}
