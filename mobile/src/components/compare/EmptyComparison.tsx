import { listComparedOffers, suggestWiderRadius, type Comparison } from '@centilitre/domain';
import Fuel from 'lucide-react-native/icons/fuel';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeProvider';
import { clearFilters } from '../../store/filtersStore';
import { updatePreferences, usePreference } from '../../store/preferencesStore';
import { Button } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';
import type { Alternatives } from './compareItems';

interface EmptyComparisonProps {
  comparison: Comparison;
  alternatives: Alternatives;
}

/** Says why no station is ranked, and offers the remedies. */
export function EmptyComparison({ comparison, alternatives }: EmptyComparisonProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const radiusKm = usePreference('radiusKm');
  const { filteredOutCount, nearestEligible } = alternatives;
  const isFiltered = filteredOutCount > 0;
  const distanceKm = nearestEligible?.distanceKm ?? Infinity;
  const widerRadiusKm = suggestWiderRadius(radiusKm, distanceKm);

  function describeCause(): { title: string; message?: string } {
    if (isFiltered) {
      return {
        title: t('compare.empty.filteredTitle', { radiusKm }),
        message: t('compare.empty.filteredMessage', { count: filteredOutCount }),
      };
    }
    if (listComparedOffers(comparison).length === 0) {
      return { title: t('compare.empty.title', { radiusKm }) };
    }
    return {
      title: t('compare.empty.unrankedTitle', { radiusKm }),
      message: t('compare.empty.unrankedMessage'),
    };
  }

  // The nearest station follows, and should show without scrolling.
  return (
    <View className="-mx-4 -mb-6 -mt-2">
      <StatusMessage icon={isFiltered ? SlidersHorizontal : Fuel} {...describeCause()}>
        {isFiltered ? (
          <Button label={t('filters.clear')} onPress={() => clearFilters(runtime)} />
        ) : (
          widerRadiusKm !== null && (
            <Button
              label={t('compare.empty.widen', { radiusKm: widerRadiusKm })}
              variant={distanceKm <= widerRadiusKm ? 'primary' : 'secondary'}
              onPress={() => updatePreferences(runtime, { radiusKm: widerRadiusKm })}
            />
          )
        )}
      </StatusMessage>
    </View>
  );
}
