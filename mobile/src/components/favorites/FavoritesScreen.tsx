import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { useFormatter } from '../../hooks/useFormatter';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useNow } from '../../store/clockStore';
import { isWatched, useFavorites } from '../../store/favoritesStore';
import { usePreference } from '../../store/preferencesStore';
import { useSnapshot, useSyncFailure } from '../../store/snapshotStore';
import { SCREEN_MARGIN, useTabContentInset } from '../../theme/layout';
import { isSnapshotFromToday } from '../../utils/favoriteStatus';
import { AlertStatusBanner } from '../alerts/AlertStatusBanner';
import { DataAgeWarning } from '../prices/DataAgeWarning';
import { DownloadFailure } from '../prices/DownloadFailure';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen, ScreenTitle } from '../ui/Screen';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import { FavoriteList } from './FavoriteList';

const MAX_SKELETON_CARD_COUNT = 5;

function EmptyFavorites(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow justify-center">
      <StatusMessage
        icon={Star}
        title={t('favorites.empty.title')}
        message={t('favorites.empty.message')}
      >
        <Button
          icon={MapIcon}
          label={t('favorites.empty.action')}
          onPress={() => router.navigate('/')}
        />
      </StatusMessage>
    </View>
  );
}

function FavoritesSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: Math.min(cardCount, MAX_SKELETON_CARD_COUNT) }, (_, index) => (
        <Card key={index} className="mb-2.5 px-3">
          <SkeletonRow />
          <SkeletonBlock className="my-4 h-3 w-1/2" />
        </Card>
      ))}
    </Skeleton>
  );
}

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation();
  const fuel = useFormatter().formatFuel(usePreference('fuel'));
  const favorites = useFavorites();
  const snapshot = useSnapshot();
  const failure = useSyncFailure();
  const now = useNow();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const refreshControl = usePullToRefresh();
  const paddingBottom = useTabContentInset();

  const isEmpty = favorites.length === 0;
  const isLoading = !isEmpty && !snapshot && !failure;
  const showsChange = snapshot !== null && isSnapshotFromToday(snapshot, now);
  const subtitle = t(showsChange ? 'favorites.subtitleWithChange' : 'favorites.subtitle', { fuel });

  return (
    <Screen>
      <Animated.ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      >
        <ScreenTitle title={t('common.tabs.favorites')} subtitle={isEmpty ? undefined : subtitle} />
        {isEmpty ? <EmptyFavorites /> : <DataAgeWarning className="mb-2.5" />}
        {favorites.some(isWatched) && <AlertStatusBanner className="mb-2.5" />}
        {!isEmpty && !snapshot && failure && <DownloadFailure failure={failure} />}
        {isLoading ? (
          <FavoritesSkeleton cardCount={favorites.length} />
        ) : (
          <FavoriteList favorites={favorites} scrollRef={scrollRef} />
        )}
      </Animated.ScrollView>
    </Screen>
  );
}
