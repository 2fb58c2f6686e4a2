import type { StationFilters } from '@centilitre/domain';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServiceLabels } from '../../hooks/useServiceLabels';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { clearFilters, updateFilters, useFilters } from '../../store/filtersStore';
import { Chip } from '../ui/Chip';
import { ChipScroller } from './ChipScroller';

interface ActiveFilter {
  label: string;
  /** The change that removes this filter. */
  removal: Partial<StationFilters>;
}

function useActiveFilters(): ActiveFilter[] {
  const { t } = useTranslation();
  const formatService = useServiceLabels();
  const { requires24h, roadType, brands, services } = useFilters();

  const activeFilters: ActiveFilter[] = [];
  if (requires24h) {
    activeFilters.push({ label: t('common.opening.pump24h'), removal: { requires24h: false } });
  }
  if (roadType !== 'any') {
    activeFilters.push({
      label: t(`filters.roadOptions.${roadType}`),
      removal: { roadType: 'any' },
    });
  }
  for (const brand of brands) {
    const removal = { brands: brands.filter((other) => other !== brand) };
    activeFilters.push({ label: brand, removal });
  }
  for (const service of services) {
    const removal = { services: services.filter((other) => other !== service) };
    activeFilters.push({ label: formatService(service), removal });
  }
  return activeFilters;
}

/** One removable chip per filter. Spans the screen's full width; renders nothing without filters. */
export function ActiveFilters({
  isFloating = false,
}: {
  isFloating?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const activeFilters = useActiveFilters();
  const variant = isFloating ? 'floating' : 'surface';

  if (activeFilters.length === 0) return null;
  return (
    <ChipScroller label={t('filters.title')} role="toolbar" isFloating={isFloating}>
      {activeFilters.length > 1 && (
        <Chip
          role="button"
          variant={variant}
          label={t('filters.clearShort')}
          isSelected={false}
          onPress={() => clearFilters(runtime)}
        />
      )}
      {activeFilters.map(({ label, removal }) => (
        <Chip
          key={label}
          role="button"
          variant={variant}
          label={label}
          accessibilityLabel={t('filters.remove', { label })}
          trailingIcon={X}
          isSelected
          onPress={() => updateFilters(runtime, removal)}
        />
      ))}
    </ChipScroller>
  );
}
