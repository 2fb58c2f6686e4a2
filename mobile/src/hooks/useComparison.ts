import {
  COMBINABLE_FUELS,
  compareOffers,
  countCombinedGain,
  countFilteredOutOffers,
  detectShortage,
  findNearestOffers,
} from '@centilitre/domain';
import { useMemo } from 'react';

import type { ComparisonResult } from '../components/compare/compareItems';
import { useCenter } from '../store/centerStore';
import { useNow } from '../store/clockStore';
import { useFilters } from '../store/filtersStore';
import { usePreference } from '../store/preferencesStore';
import { useSelectedFuel } from '../store/selectedFuelStore';
import { useSnapshot } from '../store/snapshotStore';
import { useAreFuelsCombined, useOffers, useUnfilteredOffers } from './useOffers';

/** Compares the selected fuel in the chosen radius. Null without a snapshot or a centre. */
export function useComparison(): ComparisonResult | null {
  const snapshot = useSnapshot();
  const center = useCenter();
  const offers = useOffers();
  const unfilteredOffers = useUnfilteredOffers();
  const filters = useFilters();
  const radiusKm = usePreference('radiusKm');
  const sortOrder = usePreference('sortOrder');
  const now = useNow();
  const isCombinable = COMBINABLE_FUELS.includes(useSelectedFuel());
  const canCombine = !useAreFuelsCombined() && isCombinable;

  return useMemo(() => {
    if (!snapshot || !center) return null;
    const query = { center, radiusKm, sortOrder, now };
    const comparison = compareOffers(offers, query);
    return {
      comparison,
      shortage: detectShortage(comparison, now),
      alternatives: comparison.cheapest
        ? null
        : {
            ...findNearestOffers(offers, center, now),
            filteredOutCount: countFilteredOutOffers(
              comparison,
              compareOffers(unfilteredOffers, query),
            ),
          },
      combinedGainCount: canCombine
        ? countCombinedGain(comparison, snapshot.stations, filters, query)
        : 0,
    };
  }, [canCombine, center, filters, now, offers, radiusKm, snapshot, sortOrder, unfilteredOffers]);
}
