import type { Offer, PriceTerciles } from '@centilitre/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useAreFuelsCombined } from '../../hooks/useOffers';
import {
  buildFavoriteSource,
  buildPositionSource,
  buildRadiusSource,
} from '../../map/markerSources';
import { buildPinGeoJson, type PinLabelOptions } from '../../map/pinFeatures';
import {
  buildDotSource,
  buildFeaturedSource,
  buildPinSource,
  UNRANKED_TERCILES,
} from '../../map/pinSources';
import type { MapSource } from '../../services/map';
import { useCenter } from '../../store/centerStore';
import { useFavoriteIds } from '../../store/favoritesStore';
import { usePosition } from '../../store/locationStore';
import { usePreference } from '../../store/preferencesStore';
import { useTheme } from '../../theme/ThemeProvider';

function usePinLabelOptions(): PinLabelOptions {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const namesFuel = useAreFuelsCombined();
  return useMemo(() => {
    const statusLabels = {
      closed: t('common.status.closed'),
      outOfStock: t('common.status.outOfStock'),
      outlier: t('map.outlierPin'),
    };
    return { locale, namesFuel, statusLabels };
  }, [t, locale, namesFuel]);
}

/** What the Map draws, from the bottom up. The national GeoJSON depends on `offers` alone. */
export function useMapSources(
  offers: Offer[],
  viewTerciles: PriceTerciles | null,
  featuredOffer: Offer | null,
): MapSource[] {
  const { colors } = useTheme();
  const center = useCenter();
  const position = usePosition();
  const radiusKm = usePreference('radiusKm');
  const favoriteIds = useFavoriteIds();
  const labelOptions = usePinLabelOptions();
  const terciles = viewTerciles ?? UNRANKED_TERCILES;

  const pinData = useMemo(() => buildPinGeoJson(offers, labelOptions), [offers, labelOptions]);
  const favoriteSource = useMemo(() => {
    const favoriteOffers = offers.filter(({ station }) => favoriteIds.has(station.id));
    return buildFavoriteSource(favoriteOffers.map(({ station }) => station));
  }, [offers, favoriteIds]);

  return [
    buildRadiusSource(center, radiusKm, colors),
    buildDotSource(pinData, terciles),
    buildPositionSource(position, colors),
    buildPinSource(pinData, terciles, labelOptions.locale),
    buildFeaturedSource(
      buildPinGeoJson(featuredOffer ? [featuredOffer] : [], labelOptions),
      terciles,
    ),
    favoriteSource,
  ];
}
