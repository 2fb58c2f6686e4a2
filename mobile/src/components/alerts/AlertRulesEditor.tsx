import {
  DROP_COOLDOWN_MS,
  FUEL_CODES,
  HOUR_MS,
  type FuelCode,
  type PricesByFuel,
} from '@centilitre/domain';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAlertActions } from '../../hooks/useAlertActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { useFavorite, type Favorite } from '../../store/favoritesStore';
import { requestPushPermission } from '../../store/pushPermissionStore';
import { removeRule, updateRule } from '../../utils/alertRules';
import { AppText } from '../ui/AppText';
import { Card, SectionTitle } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { StatusMessage } from '../ui/StatusMessage';
import { FuelRuleCard } from './FuelRuleCard';

interface AlertRulesEditorProps {
  /** Not in the list yet when the station is not starred: its first rule adds it. */
  favorite: Favorite;
  prices: PricesByFuel;
  /** False for a closed or delisted station, whose last prices no longer apply. */
  showsPrices: boolean;
}

export function AlertRulesEditor({
  favorite,
  prices,
  showsPrices,
}: AlertRulesEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatFuel } = useFormatter();
  const { saveRules } = useAlertActions();
  const runtime = useRuntime();
  const isStarred = useFavorite(favorite.stationId) !== undefined;
  const { rules } = favorite;

  const hasRule = (fuel: FuelCode): boolean => rules.some((rule) => rule.fuel === fuel);
  const areFuelsUnknown = Object.keys(prices).length === 0;
  const fuels = FUEL_CODES.filter((fuel) => areFuelsUnknown || fuel in prices || hasRule(fuel));
  const emptyMessages = [t('alerts.empty.message'), !isStarred && t('alerts.empty.addsFavorite')];

  function toggleFuel(fuel: FuelCode): void {
    if (hasRule(fuel)) {
      saveRules(favorite, removeRule(rules, fuel));
      return;
    }
    const isSaved = saveRules(favorite, updateRule(rules, fuel, { onDrop: true, onRestock: true }));
    if (isSaved && rules.length === 0) void requestPushPermission(runtime);
  }

  return (
    <>
      <SectionTitle title={t('alerts.fuels')} />
      <View className="-mt-1 flex-row flex-wrap gap-x-2">
        {fuels.map((fuel) => (
          <Chip
            key={fuel}
            role="checkbox"
            label={formatFuel(fuel)}
            icon={hasRule(fuel) ? Check : Plus}
            isSelected={hasRule(fuel)}
            onPress={() => toggleFuel(fuel)}
          />
        ))}
      </View>
      {rules.map((rule) => (
        <FuelRuleCard
          key={rule.fuel}
          stationId={favorite.stationId}
          rule={rule}
          fuelPrice={showsPrices ? prices[rule.fuel] : undefined}
          onChange={(changes) => saveRules(favorite, updateRule(rules, rule.fuel, changes))}
        />
      ))}
      {rules.length === 0 ? (
        <Card className="mt-2.5">
          <StatusMessage
            icon={BellPlus}
            title={t('alerts.empty.title')}
            message={emptyMessages.filter(Boolean).join(' ')}
          />
        </Card>
      ) : (
        <AppText variant="caption" color="textSecondary" className="px-1 pt-3">
          {t('alerts.explanation.frequency', { hours: DROP_COOLDOWN_MS / HOUR_MS })}
        </AppText>
      )}
    </>
  );
}
