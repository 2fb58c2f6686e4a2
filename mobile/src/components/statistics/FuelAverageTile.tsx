import { toEuros } from '@centilitre/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { FuelAverages } from '../../store/seriesCacheStore';
import { useIsLargeText } from '../../theme/layout';
import { TONES } from '../../theme/tokens';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { useWeeklyChange } from './useWeeklyChange';

interface FuelAverageTileProps {
  averages: FuelAverages;
  isSelected: boolean;
  onSelect: () => void;
}

export function FuelAverageTile({
  averages: { fuel, series },
  isSelected,
  onSelect,
}: FuelAverageTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatFuel, formatPrice } = useFormatter();
  const isLargeText = useIsLargeText();
  const change = useWeeklyChange(series);
  const averageMilli = series.pricesMilli.at(-1) ?? null;
  const price = averageMilli === null ? null : formatPrice(toEuros(averageMilli));
  const spokenPrice =
    price === null ? t('statistics.noAverage') : t('common.spokenPrice', { price });

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatFuel(fuel), spokenPrice, change?.spokenText].filter(Boolean).join(', ')}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      className={`grow rounded-card border-2 bg-surface px-2.5 py-2 active:opacity-70 ${isLargeText ? 'basis-[45%]' : 'basis-[30%]'} ${isSelected ? 'border-accent' : 'border-surface'}`}
    >
      <AppText variant="captionStrong" color={isSelected ? 'accent' : 'textSecondary'}>
        {formatFuel(fuel)}
      </AppText>
      <AppText variant="price" color={price === null ? 'textSecondary' : 'textPrimary'} isTabular>
        {price ?? '—'}
      </AppText>
      {change && (
        <View className="flex-row items-center gap-0.5">
          <Icon icon={change.icon} size={13} color={TONES[change.tone].foreground} />
          <AppText variant="captionStrong" color={TONES[change.tone].foreground} isTabular>
            {change.text}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
