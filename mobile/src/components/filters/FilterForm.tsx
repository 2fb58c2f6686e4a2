import {
  COMBINABLE_FUELS,
  compareOffers,
  countActiveFilters,
  listBrandsByFrequency,
  listComparedOffers,
  ROAD_TYPES,
} from '@centilitre/domain';
import Clock from 'lucide-react-native/icons/clock';
import Fuel from 'lucide-react-native/icons/fuel';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useOffers } from '../../hooks/useOffers';
import { useServiceLabels } from '../../hooks/useServiceLabels';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { useCenter } from '../../store/centerStore';
import { useNow } from '../../store/clockStore';
import { clearFilters, updateFilters, useFilters } from '../../store/filtersStore';
import { updatePreferences, usePreference } from '../../store/preferencesStore';
import { useSelectedFuel } from '../../store/selectedFuelStore';
import { useSnapshot } from '../../store/snapshotStore';
import { SERVICE_CATALOG } from '../station/serviceCatalog';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ChipGroup } from './ChipGroup';

const COLLAPSED_BRAND_COUNT = 7;
const COLLAPSED_SERVICE_COUNT = 4;

/** The card pump has its own switch. */
const SERVICES = [...SERVICE_CATALOG]
  .filter(([, { messageKey }]) => messageKey !== 'cardPump')
  .map(([service]) => service);

function useMatchCountLabel(): string {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const offers = useOffers();
  const center = useCenter();
  const radiusKm = usePreference('radiusKm');
  const now = useNow();

  const { length: count } = center
    ? listComparedOffers(compareOffers(offers, { center, radiusKm, sortOrder: 'price', now }))
    : offers;
  const values = { count, total: formatCount(count), radiusKm };
  if (center) return t(count === 0 ? 'filters.noMatchInRadius' : 'filters.applyInRadius', values);
  return t(count === 0 ? 'filters.noMatch' : 'filters.apply', values);
}

/** Each change applies at once, so closing the sheet loses nothing. */
export function FilterForm({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const filters = useFilters();
  const snapshot = useSnapshot();
  const center = useCenter();
  const formatService = useServiceLabels();
  const isCombinable = COMBINABLE_FUELS.includes(useSelectedFuel());
  const combinesSp95AndE10 = usePreference('combinesSp95AndE10');
  const matchCountLabel = useMatchCountLabel();
  const brands = useMemo(
    () => listBrandsByFrequency(snapshot?.stations ?? [], center),
    [snapshot, center],
  );

  return (
    <>
      {isCombinable && (
        <SwitchRow
          icon={Fuel}
          label={t('filters.combine')}
          description={t('filters.combineDescription')}
          isOn={combinesSp95AndE10}
          onChange={(isOn) => updatePreferences(runtime, { combinesSp95AndE10: isOn })}
        />
      )}
      <SwitchRow
        icon={Clock}
        label={t('common.opening.pump24h')}
        isOn={filters.requires24h}
        onChange={(requires24h) => updateFilters(runtime, { requires24h })}
      />
      <SegmentedControl
        label={t('filters.road')}
        options={ROAD_TYPES.map((value) => ({ value, label: t(`filters.roadOptions.${value}`) }))}
        value={filters.roadType}
        onChange={(roadType) => updateFilters(runtime, { roadType })}
        className="mt-1"
      />
      <ChipGroup
        title={t('filters.brands')}
        values={brands}
        selectedValues={filters.brands}
        onChange={(selectedBrands) => updateFilters(runtime, { brands: selectedBrands })}
        collapsedCount={COLLAPSED_BRAND_COUNT}
      />
      <ChipGroup
        title={t('filters.services')}
        values={SERVICES}
        selectedValues={filters.services}
        onChange={(services) => updateFilters(runtime, { services })}
        collapsedCount={COLLAPSED_SERVICE_COUNT}
        formatLabel={formatService}
      />
      <View className="gap-1 pt-5">
        <Button label={matchCountLabel} onPress={onDone} />
        <Button
          label={t('filters.clear')}
          variant="plain"
          isDisabled={countActiveFilters(filters) === 0}
          onPress={() => clearFilters(runtime)}
        />
      </View>
    </>
  );
}
