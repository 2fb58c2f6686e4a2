import { getStationTitle, toEuros, type Offer } from '@centilitre/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useAreFuelsCombined } from '../../hooks/useOffers';
import { useNow } from '../../store/clockStore';
import { useIsLargeText } from '../../theme/layout';
import type { ColorRole } from '../../theme/tokens';
import type { Formatter } from '../../utils/formatter';
import { openStation } from '../../utils/navigation';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { BrandMonogram } from './BrandMonogram';
import { OfferPrice } from './OfferPrice';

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

function describePriceTime(
  { status, fuelPrice }: Offer,
  formatter: Formatter,
  now: number,
): string | null {
  if (status === 'closed' || !fuelPrice) return null;
  if (fuelPrice.outOfStockSince !== null) {
    return formatter.formatInstant('since', fuelPrice.outOfStockSince, now);
  }
  return fuelPrice.updatedAt === null ? null : formatter.formatAge(fuelPrice.updatedAt, now);
}

function joinParts(parts: (string | false | null)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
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
  // A narrow screen gets a smaller monogram and featured price, to leave room for the name.
  const isNarrow = useIsNarrowScreen();
  const featuredVariant = isNarrow ? 'heading' : 'title';
  const { station, status, fuelPrice, priceMilli } = offer;

  const title = getStationTitle(station);
  const street = title !== station.address && station.address;
  const distance = distanceKm === null ? null : formatter.formatDistance(distanceKm);
  const opening = formatter.formatOpening(station, now);
  const fuelName = useAreFuelsCombined() && fuelPrice ? formatter.formatFuel(fuelPrice.fuel) : null;
  const statusLabel = status === 'eligible' ? null : t(`common.status.${status}`);
  const isPriceUnreliable = status === 'stale' || status === 'outlier';
  const time = describePriceTime(offer, formatter, now);
  const caption = joinParts([fuelName, status === 'eligible' && (priceNote ?? time)]);
  // Too long to sit under the price.
  const warning = joinParts(
    isPriceUnreliable
      ? [time, statusLabel]
      : [status === 'outOfStock' && t('common.soldOutSince', { since: time })],
  );

  const spokenPrice =
    priceMilli !== null &&
    status !== 'closed' &&
    t('common.spokenPrice', { price: formatter.formatPrice(toEuros(priceMilli)) });
  const spokenParts = [title, fuelName, spokenPrice, statusLabel, distance, opening, street];
  const spokenLabel = joinParts(
    [...spokenParts, station.city, isFavorite && t('common.favorite')],
    ', ',
  );

  // The large price leaves room for one short line only: the rest goes beneath, at full width.
  const firstLine = joinParts(isFeatured ? [distance, station.city] : [station.city, street]);
  const lowerLines = (
    <View>
      <AppText variant="caption" color="textSecondary">
        {joinParts([isFeatured ? street : distance, opening])}
      </AppText>
      {warning !== '' && (
        <AppText variant="caption" color="warning">
          {warning}
        </AppText>
      )}
    </View>
  );

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={() => openStation(station.id, fuelPrice?.fuel)}
      className="min-h-11 gap-1.5 active:opacity-70"
    >
      <View className={`gap-x-2 gap-y-1 ${isLargeText ? 'flex-col' : 'flex-row items-center'}`}>
        <View
          className={`flex-row items-center ${isNarrow ? 'gap-2' : 'gap-3'} ${isLargeText ? '' : 'flex-1'}`}
        >
          <BrandMonogram brand={station.brand} size={isNarrow ? 28 : 40} />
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
              numberOfLines={isLargeText || isFeatured ? undefined : 1}
            >
              {firstLine}
            </AppText>
            {!isFeatured && lowerLines}
          </View>
        </View>
        <View
          className={
            isLargeText ? 'flex-row flex-wrap items-baseline gap-x-2' : 'max-w-[42%] items-end'
          }
        >
          <OfferPrice
            offer={offer}
            color={priceColor}
            variant={isFeatured ? featuredVariant : 'price'}
            hasUnit={isFeatured}
          />
          {caption !== '' && (
            <AppText
              variant="caption"
              color="textSecondary"
              className={isLargeText ? '' : 'text-right'}
            >
              {caption}
            </AppText>
          )}
        </View>
      </View>
      {isFeatured && lowerLines}
    </Pressable>
  );
}
