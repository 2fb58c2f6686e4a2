import type { FuelPrice } from '@centilitre/domain';
import Fuel from 'lucide-react-native/icons/fuel';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../store/clockStore';
import { getCurrentPrice, isThresholdMet, type FuelRule } from '../../utils/alertRules';
import { FuelSymbol } from '../prices/FuelSymbol';
import { PriceText } from '../prices/PriceText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card, Divider } from '../ui/Card';
import { SwitchRow } from '../ui/ListRow';
import { explainRule } from './describeRules';
import { ThresholdRow } from './ThresholdRow';

interface FuelRuleCardProps {
  stationId: string;
  rule: FuelRule;
  fuelPrice: FuelPrice | undefined;
  onChange: (changes: Partial<FuelRule>) => void;
}

export function FuelRuleCard({
  stationId,
  rule,
  fuelPrice,
  onChange,
}: FuelRuleCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentPrice = getCurrentPrice(fuelPrice, useNow());

  return (
    <Card className="mt-2.5 px-4 pb-4">
      <View className="flex-row flex-wrap items-center gap-x-3 py-3">
        <FuelSymbol fuel={rule.fuel} />
        <AppText role="heading" variant="price" className="grow">
          {formatter.formatFuel(rule.fuel)}
        </AppText>
        {currentPrice !== null && <PriceText euros={currentPrice} />}
        {fuelPrice?.outOfStock && <Badge label={t('common.status.outOfStock')} tone="warning" />}
      </View>
      <Divider />
      <SwitchRow
        icon={TrendingDown}
        label={t('alerts.drop')}
        isOn={rule.onDrop}
        onChange={(onDrop) => onChange({ onDrop })}
      />
      <Divider />
      {rule.onDrop && (
        <>
          <ThresholdRow
            stationId={stationId}
            rule={rule}
            currentPrice={currentPrice}
            onChange={(threshold) => onChange({ threshold })}
          />
          <Divider />
        </>
      )}
      <SwitchRow
        icon={Fuel}
        label={t('alerts.restock')}
        isOn={rule.onRestock}
        onChange={(onRestock) => onChange({ onRestock })}
      />
      <View aria-live="polite" className="gap-1.5 rounded-button bg-background px-3 py-2.5">
        <AppText variant="caption" color="textSecondary">
          {explainRule(rule, t, formatter)}
        </AppText>
        {rule.onDrop && isThresholdMet(rule.threshold, currentPrice) && (
          <AppText variant="captionStrong" color="success">
            {t('alerts.threshold.alreadyMet')}
          </AppText>
        )}
      </View>
    </Card>
  );
}
