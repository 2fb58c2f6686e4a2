import { getPriceStatus, toEuros, toMilliEuros, type FuelPrice } from '@centilitre/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../store/clockStore';
import { playSelectionHaptic } from '../../utils/haptics';
import { PriceText } from '../prices/PriceText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';

interface FuelPriceRowProps {
  fuelPrice: FuelPrice;
  nationalAverageMilli: number | undefined;
  /** The station is closed or delisted, so the price is only its last known one. */
  isLastKnown: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function FuelPriceRow({
  fuelPrice,
  nationalAverageMilli,
  isLastKnown,
  isSelected,
  onSelect,
}: FuelPriceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatFuel, formatInstant, formatPrice } = useFormatter();
  const now = useNow();
  const { fuel, updatedAt, outOfStock, outOfStockSince } = fuelPrice;
  const status = getPriceStatus(fuelPrice, now);
  const price = outOfStock ? null : fuelPrice.price;
  const isCurrent = status === 'current' && !isLastKnown;
  const isUnreliable = (status === 'stale' || status === 'outlier') && !isLastKnown;
  const gapMilli =
    isCurrent && price !== null && nationalAverageMilli !== undefined
      ? toMilliEuros(price) - nationalAverageMilli
      : null;

  function describeTime(): string {
    if (outOfStock) {
      return outOfStockSince === null
        ? t('station.prices.sinceUnknown')
        : formatInstant('since', outOfStockSince, now);
    }
    const age = updatedAt !== null && formatAge(updatedAt, now);
    const warning = isUnreliable && t(`common.status.${status}`);
    return [age, isLastKnown ? t('station.prices.lastKnown') : warning].filter(Boolean).join(' · ');
  }

  function describeGap(): string | null {
    if (gapMilli === null) return null;
    if (gapMilli === 0) return t('station.prices.atAverage');
    const gap = formatPrice(toEuros(Math.abs(gapMilli)));
    return t(gapMilli < 0 ? 'station.prices.belowAverage' : 'station.prices.aboveAverage', { gap });
  }

  const isRecentShortage = status === 'outOfStock';
  const shortage = t(isRecentShortage ? 'common.status.outOfStock' : 'station.prices.unavailable');
  const spokenState =
    price === null ? shortage : t('common.spokenPrice', { price: formatPrice(price) });
  const timeText = describeTime();
  const gapText = describeGap();

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatFuel(fuel), spokenState, timeText, gapText].filter(Boolean).join(', ')}
      accessibilityHint={t('station.prices.hint')}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      className="px-3 py-2 active:opacity-70"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="bodyStrong" color={isSelected ? 'accent' : 'textPrimary'}>
          {formatFuel(fuel)}
        </AppText>
        {price === null ? (
          <Badge label={shortage} tone={isRecentShortage ? 'warning' : 'neutral'} />
        ) : (
          <PriceText
            euros={price}
            variant={isSelected ? 'title' : 'price'}
            color={isCurrent ? 'textPrimary' : 'textSecondary'}
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText
          variant="caption"
          color={isUnreliable ? 'warning' : 'textSecondary'}
          className="shrink"
        >
          {timeText}
        </AppText>
        {gapMilli !== null && (
          <AppText
            variant="caption"
            color={gapMilli < 0 ? 'success' : 'textSecondary'}
            className="shrink"
          >
            {gapText}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
