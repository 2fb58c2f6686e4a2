import { getStationTitle, toEuros, type Offer } from '@centilitre/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useAreFuelsCombined } from '../../hooks/useOffers';
import { useNow } from '../../store/clockStore';
import { useIsLargeText } from '../../theme/layout';
import type { ColorRole } from '../../theme/tokens';
import { openStation } from '../../utils/navigation';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { BrandMonogram } from './BrandMonogram';
import { PriceText } from './PriceText';

export const TIER_COLORS = {
  low: 'success',
  middle: 'warning',
  high: 'danger',
} satisfies Record<string, ColorRole>;

interface OfferSummaryProps {
  offer: Offer;
  distanceKm: number | null;
  /** Applies to an eligible price; any other is grey. */
  priceColor?: ColorRole;
  /** Replaces the age under an eligible price. */
  priceNote?: string;
  /** The large price, for the one station that a card presents. */
  isFeatured?: boolean;
  isFavorite?: boolean;
}

/** A station and its price, as a row or in a card. Opens Station Detail. */
export function OfferSummary({
  offer,
  distanceKm,
  priceColor,
  priceNote,
  isFeatured = false,
  isFavorite = false,
}: OfferSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { station, status, fuelPrice, priceMilli } = offer;

  const title = getStationTitle(station);
  const address = title === station.address ? station.city : `${station.address}, ${station.city}`;
  const distance = distanceKm === null ? null : formatter.formatDistance(distanceKm);
  const opening = formatter.formatOpening(station, now);
  const fuelName = useAreFuelsCombined() && fuelPrice ? formatter.formatFuel(fuelPrice.fuel) : null;
  const statusLabel = status === 'eligible' ? null : t(`common.status.${status}`);
  const price = priceMilli === null || status === 'closed' ? null : toEuros(priceMilli);

  function describeTime(): string | null {
    if (status === 'closed' || !fuelPrice) return null;
    if (fuelPrice.outOfStockSince !== null) {
      return formatter.formatInstant('since', fuelPrice.outOfStockSince, now);
    }
    return fuelPrice.updatedAt === null ? null : formatter.formatAge(fuelPrice.updatedAt, now);
  }
  const note = (status === 'eligible' && priceNote) || describeTime();
  const spokenPrice =
    price !== null && t('common.spokenPrice', { price: formatter.formatPrice(price) });
  const spokenParts = [title, fuelName, spokenPrice, statusLabel, distance, opening, address];

  return (
    <Pressable
      role="button"
      aria-label={[...spokenParts, isFavorite && t('common.favorite')].filter(Boolean).join(', ')}
      onPress={() => openStation(station.id, fuelPrice?.fuel)}
      className={`min-h-11 gap-x-3 gap-y-1 active:opacity-70 ${isLargeText ? 'flex-col' : 'flex-row items-center'}`}
    >
      <View className={`flex-row items-center gap-3 ${isLargeText ? '' : 'flex-1'}`}>
        <BrandMonogram brand={station.brand} />
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <AppText
              variant="bodyStrong"
              numberOfLines={isLargeText ? undefined : 2}
              className="shrink"
            >
              {title}
            </AppText>
            {isFavorite && <Icon icon={Star} size={14} color="warning" isFilled />}
          </View>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={isLargeText ? undefined : 1}
          >
            {address}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {[distance, opening].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      <View className={isLargeText ? 'items-start' : 'items-end'}>
        {price === null ? (
          <Badge label={statusLabel ?? ''} tone={status === 'outOfStock' ? 'warning' : 'neutral'} />
        ) : (
          <PriceText
            euros={price}
            variant={isFeatured ? 'title' : 'price'}
            color={status === 'eligible' ? priceColor : 'textSecondary'}
            hasUnit={isFeatured}
          />
        )}
        <AppText variant="caption" color="textSecondary">
          {[fuelName, note].filter(Boolean).join(' · ')}
        </AppText>
        {price !== null && statusLabel !== null && (
          <AppText variant="caption" color="textSecondary">
            {statusLabel}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
