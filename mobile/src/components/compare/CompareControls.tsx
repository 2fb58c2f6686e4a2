import { RADIUS_OPTIONS_KM, type SortOrder } from '@centilitre/domain';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocationHint } from '../../hooks/useLocationHint';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { useCenter } from '../../store/centerStore';
import { updatePreferences, usePreference } from '../../store/preferencesStore';
import { useSnapshot, useSyncFailure } from '../../store/snapshotStore';
import { ActiveFilters } from '../filters/ActiveFilters';
import { FilterSheetButton } from '../filters/FilterSheetButton';
import { FuelChipBar } from '../prices/FuelChipBar';
import { openSearch } from '../search/centerActions';
import { IconButton } from '../ui/IconButton';
import { ScreenTitle } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CenterSelector } from './CenterSelector';

const SORT_ORDERS: SortOrder[] = ['price', 'distance'];

function RadiusAndSortControls(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const selectedRadiusKm = usePreference('radiusKm');
  const radiusOptions = RADIUS_OPTIONS_KM.map((radiusKm) => {
    const fullLabel = t('compare.radiusValue', { radiusKm });
    const label = radiusKm === selectedRadiusKm ? fullLabel : String(radiusKm);
    return { value: radiusKm, label, accessibilityLabel: fullLabel };
  });

  return (
    <View className="flex-row flex-wrap gap-2 px-4 py-1">
      <SegmentedControl
        label={t('compare.radius')}
        options={radiusOptions}
        value={selectedRadiusKm}
        onChange={(radiusKm) => updatePreferences(runtime, { radiusKm })}
        className="max-w-full grow"
      />
      <SegmentedControl
        label={t('compare.sort')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`compare.sortOrders.${value}`) }))}
        value={usePreference('sortOrder')}
        onChange={(sortOrder) => updatePreferences(runtime, { sortOrder })}
        className="max-w-full grow"
      />
    </View>
  );
}

/** The title, and everything that defines the comparison. */
export const CompareControls = memo(function CompareControls(): ReactElement {
  const { t } = useTranslation();
  const locationHint = useLocationHint();
  const syncFailure = useSyncFailure();
  // On a small phone, the radius and sort would push the remedy for either problem out of sight.
  const lacksCenter = useCenter() === null && locationHint !== null;
  const lacksPrices = useSnapshot() === null && syncFailure !== null;
  return (
    <>
      <View className="px-4">
        <View className="-mb-2">
          <ScreenTitle title={t('common.tabs.compare')}>
            <IconButton
              icon={Search}
              label={t('search.title')}
              color="accent"
              onPress={openSearch}
            />
            <FilterSheetButton />
          </ScreenTitle>
        </View>
        <CenterSelector />
      </View>
      <FuelChipBar />
      {!lacksCenter && !lacksPrices && <RadiusAndSortControls />}
      <ActiveFilters />
    </>
  );
});
