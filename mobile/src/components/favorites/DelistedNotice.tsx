import { computeDistanceKm, getStationTitle, toParisDate, type Station } from '@centilitre/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { useNow } from '../../store/clockStore';
import { replaceFavoriteStation, useFavoriteIds, type Favorite } from '../../store/favoritesStore';
import { findReplacementStation } from '../../utils/replacementStation';
import { Banner } from '../ui/Banner';
import { showToast } from '../ui/toast';

interface DelistedNoticeProps {
  favorite: Favorite;
  stations: Station[];
}

/** Says that the station left the feed, and offers the station that took its place. */
export function DelistedNotice({ favorite, stations }: DelistedNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const runtime = useRuntime();
  const favoriteIds = useFavoriteIds();
  const today = toParisDate(useNow());
  const replacement = useMemo(() => {
    const unstarredStations = stations.filter(({ id }) => !favoriteIds.has(id));
    return findReplacementStation(unstarredStations, favorite.site, today);
  }, [stations, favorite.site, favoriteIds, today]);
  const bannerProps = {
    icon: MapPinOff,
    title: t('favorites.delisted.title'),
    className: 'mx-3 mb-3',
  };
  if (!replacement) {
    return <Banner {...bannerProps} tone="neutral" message={t('favorites.delisted.message')} />;
  }

  const name = getStationTitle(replacement);
  const distance = formatDistance(computeDistanceKm(favorite.site, replacement));
  const handleReplace = (): void => {
    replaceFavoriteStation(runtime, favorite.stationId, replacement);
    showToast({ message: t('favorites.delisted.replaced', { name }) });
  };
  return (
    <Banner
      {...bannerProps}
      tone="accent"
      message={t('favorites.delisted.replacement', { name, distance })}
      action={{ label: t('favorites.delisted.replace', { name }), onPress: handleReplace }}
    />
  );
}
