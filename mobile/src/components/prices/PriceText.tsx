import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { ColorRole } from '../../theme/tokens';
import { AppText, type TextVariant } from '../ui/AppText';

interface PriceTextProps {
  euros: number;
  variant?: TextVariant;
  color?: ColorRole;
  hasUnit?: boolean;
}

export function PriceText({
  euros,
  variant = 'price',
  color,
  hasUnit = true,
}: PriceTextProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  return (
    <View className="flex-row items-baseline gap-1">
      <AppText variant={variant} color={color} isTabular>
        {formatPrice(euros)}
      </AppText>
      {hasUnit && (
        <AppText variant="captionStrong" color="textSecondary">
          {t('common.priceUnit')}
        </AppText>
      )}
    </View>
  );
}
