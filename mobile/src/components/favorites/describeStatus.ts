import { toEuros } from '@centilitre/domain';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { ColorRole, Tone } from '../../theme/tokens';
import type { FavoriteStatus } from '../../utils/favoriteStatus';
import type { Formatter } from '../../utils/formatter';

interface Note {
  text: string;
  /** Replaces `text` for screen readers. */
  spokenText?: string;
  icon?: LucideIcon;
  color?: ColorRole;
}

/** What a favorite shows beside its name: a price or a badge, and a note under it. */
export interface StatusDisplay {
  price?: { euros: number; isDimmed: boolean };
  badge?: { label: string; tone: Tone };
  note?: Note;
  /** Too long for the price column: goes under the name. */
  detail?: string;
}

function describeChange(changeMilli: number, t: TFunction, formatter: Formatter): Note {
  if (changeMilli === 0) {
    return {
      text: t('favorites.price.unchanged'),
      spokenText: t('favorites.price.spokenUnchanged'),
    };
  }
  const amount = formatter.formatPrice(toEuros(Math.abs(changeMilli)));
  const isDecrease = changeMilli < 0;
  return {
    text: amount,
    spokenText: t(`favorites.price.${isDecrease ? 'spokenDecrease' : 'spokenIncrease'}`, {
      amount,
    }),
    icon: isDecrease ? ArrowDown : ArrowUp,
    color: isDecrease ? 'success' : 'danger',
  };
}

export function describeStatus(
  status: FavoriteStatus,
  t: TFunction,
  formatter: Formatter,
  now: number,
): StatusDisplay {
  switch (status.kind) {
    case 'current': {
      const { changeMilli, updatedAt } = status;
      const price = { euros: status.price, isDimmed: false };
      if (changeMilli !== null) return { price, note: describeChange(changeMilli, t, formatter) };
      if (updatedAt === null) return { price };
      return { price, note: { text: formatter.formatAge(updatedAt, now) } };
    }
    case 'stale':
    case 'outlier':
      return {
        price: { euros: status.price, isDimmed: true },
        detail: t(`favorites.price.${status.kind}`),
      };
    case 'outOfStock':
      return { badge: { label: t('common.status.outOfStock'), tone: 'warning' } };
    case 'longShortage': {
      const since =
        status.since === null ? '' : formatter.formatInstant('since', status.since, now);
      return {
        badge: { label: t('common.status.outOfStock'), tone: 'neutral' },
        detail: t('favorites.price.longShortage', { since }).trim(),
      };
    }
    case 'closed':
      return {
        badge: { label: t('common.status.closed'), tone: 'neutral' },
        detail: formatter.formatClosure(status.closure, now),
      };
    case 'notSold':
      return { badge: { label: t('favorites.price.notSold'), tone: 'neutral' } };
    case 'delisted':
      return {};
  }
}
