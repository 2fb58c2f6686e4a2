import { toEuros, type Offer } from '@centilitre/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorRole } from '../../theme/tokens';
import type { TextVariant } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { PriceText } from './PriceText';

interface OfferPriceProps {
  offer: Offer;
  /** Applies to an eligible price; any other is grey. */
  color?: ColorRole;
  variant?: TextVariant;
  hasUnit?: boolean;
}

/** The price, or the badge that says why there is none. */
export function OfferPrice({
  offer: { status, priceMilli },
  color,
  variant,
  hasUnit = false,
}: OfferPriceProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'closed') return <Badge label={t('common.status.closed')} className="mb-0.5" />;
  if (priceMilli === null) {
    return <Badge label={t('common.status.outOfStock')} tone="warning" className="mb-0.5" />;
  }
  return (
    <PriceText
      euros={toEuros(priceMilli)}
      variant={variant}
      color={status === 'eligible' ? color : 'textSecondary'}
      hasUnit={hasUnit}
    />
  );
}
