import { toEuros } from '@centilitre/domain';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { Tone } from '../../theme/tokens';
import { computeWeeklyChangeMilli, type DailySeries } from '../../utils/dailySeries';

const DIRECTION_STYLES = {
  down: { icon: ArrowDown, tone: 'success' },
  up: { icon: ArrowUp, tone: 'danger' },
  unchanged: { icon: Equal, tone: 'neutral' },
} as const;

interface WeeklyChange {
  icon: LucideIcon;
  tone: Tone;
  /** `0,012`, or "stable". */
  text: string;
  spokenText: string;
}

/** Null when the series has no value a week before its last day. */
export function useWeeklyChange(series: DailySeries): WeeklyChange | null {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const changeMilli = computeWeeklyChangeMilli(series);
  if (changeMilli === null) return null;

  const signedDirection = changeMilli < 0 ? 'down' : 'up';
  const direction = changeMilli === 0 ? 'unchanged' : signedDirection;
  const amount = formatPrice(toEuros(Math.abs(changeMilli)));
  return {
    ...DIRECTION_STYLES[direction],
    text: changeMilli === 0 ? t('statistics.change.stable') : amount,
    spokenText: t(`statistics.change.${direction}`, { amount }),
  };
}
