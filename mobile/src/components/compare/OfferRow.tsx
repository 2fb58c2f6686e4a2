import { toEuros } from '@centilitre/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useFavorite } from '../../store/favoritesStore';
import { RestockAlertButton } from '../alerts/RestockAlertButton';
import { OfferSummary, TIER_COLORS } from '../prices/OfferSummary';
import { Divider } from '../ui/Card';
import type { OfferItem } from './compareItems';

export const OfferRow = memo(function OfferRow({ item }: { item: OfferItem }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const { offer, isFirst, isLast, ranking } = item;
  // Each row watches its own station, so that starring one re-renders no other.
  const isFavorite = useFavorite(offer.station.id) !== undefined;

  function formatGap(gapMilli: number): string {
    return gapMilli === 0 ? t('compare.samePrice') : `+${formatPrice(toEuros(gapMilli))}`;
  }

  return (
    <View
      className={`bg-surface px-3 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {!isFirst && <Divider />}
      <View className="py-2.5">
        <OfferSummary
          offer={offer}
          distanceKm={offer.distanceKm}
          priceColor={ranking ? TIER_COLORS[ranking.tier] : undefined}
          priceNote={ranking ? formatGap(ranking.gapMilli) : undefined}
          isFavorite={isFavorite}
        />
        {offer.status === 'outOfStock' && offer.fuelPrice && (
          <View className="-mb-1 pt-1">
            <RestockAlertButton station={offer.station} fuel={offer.fuelPrice.fuel} />
          </View>
        )}
      </View>
    </View>
  );
});
