import { getStationTitle, toParisDate, type Station } from '@centilitre/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { useNow } from '../../store/clockStore';
import { replaceFavoriteStation, useFavoriteIds, type Favorite } from '../../store/favoritesStore';
import { findReplacement } from '../../utils/favoriteStatus';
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
  const replacement = useMemo(
    () => findReplacement(stations, favorite, favoriteIds, today),
    [stations, favorite, favoriteIds, today],
  );
  const bannerProps = {
    icon: MapPinOff,
    title: t('favorites.delisted.title'),
    className: 'mx-3 mb-3',
  };
  if (!replacement) {
    return <Banner {...bannerProps} tone="neutral" message={t('favorites.delisted.message')} />;
  }

  const { station, distanceKm } = replacement;
  const name = getStationTitle(station);
  function handleReplace(): void {
    replaceFavoriteStation(runtime, favorite.stationId, station);
    showToast({ message: t('favorites.delisted.replaced', { name }) });
  }
  return (
    <Banner
      {...bannerProps}
      tone="accent"
      message={t('favorites.delisted.replacement', { name, distance: formatDistance(distanceKm) })}
      action={{ label: t('favorites.delisted.replace', { name }), onPress: handleReplace }}
    />
  );
}
