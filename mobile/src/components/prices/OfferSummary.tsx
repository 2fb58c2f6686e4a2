import { getStationTitle, toEuros, type Offer } from '@centilitre/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useAreFuelsCombined } from '../../hooks/useOffers';
import { useNow } from '../../store/clockStore';
import { useIsLargeText } from '../../theme/layout';
import type { ColorRole } from '../../theme/tokens';
import type { Formatter } from '../../utils/formatter';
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

const MIN_REGULAR_SCREEN_WIDTH = 360;

/** A narrow screen gets a smaller monogram and featured price, to leave room for the name. */
function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_SCREEN_WIDTH;
}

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

interface OfferPriceProps {
  offer: Offer;
  color?: ColorRole;
  isFeatured: boolean;
}

/** The price, or the badge that says why there is none. */
function OfferPrice({ offer, color, isFeatured }: OfferPriceProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { status, priceMilli } = offer;

  if (status === 'closed') return <Badge label={t('common.status.closed')} className="mb-0.5" />;
  if (priceMilli === null)
    return <Badge label={t('common.status.outOfStock')} tone="warning" className="mb-0.5" />;
  const featuredVariant = isNarrow ? 'heading' : 'title';
  return (
    <PriceText
      euros={toEuros(priceMilli)}
      variant={isFeatured ? featuredVariant : 'price'}
      color={status === 'eligible' ? color : 'textSecondary'}
      hasUnit={isFeatured}
    />
  );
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
  const isNarrow = useIsNarrowScreen();
  const { station, status, fuelPrice, priceMilli } = offer;

  const title = getStationTitle(station);
  const street = title !== station.address && station.address;
  const distance = distanceKm === null ? null : formatter.formatDistance(distanceKm);
  const opening = formatter.formatOpening(station, now);
  const fuelName = useAreFuelsCombined() && fuelPrice ? formatter.formatFuel(fuelPrice.fuel) : null;
  const statusLabel = status === 'eligible' ? null : t(`common.status.${status}`);
  const isPriceDoubtful = status === 'stale' || status === 'outlier';
  const time = describePriceTime(offer, formatter, now);
  const rankingNote = (status === 'eligible' && priceNote) || time;
  const caption = joinParts([fuelName, !isPriceDoubtful && rankingNote]);
  // The start of a shortage wraps under its badge, and leaves the width to the station.
  const captionClass = status === 'outOfStock' ? 'max-w-24 text-right' : 'text-right';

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
      {isPriceDoubtful && (
        <AppText variant="caption" color="warning">
          {joinParts([time, statusLabel])}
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
          <OfferPrice offer={offer} color={priceColor} isFeatured={isFeatured} />
          {caption !== '' && (
            <AppText
              variant="caption"
              color="textSecondary"
              className={isLargeText ? '' : captionClass}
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
