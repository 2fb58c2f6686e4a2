import {
  COMBINABLE_FUELS,
  countActiveFilters,
  listOffers,
  matchesFilters,
  type FuelCode,
  type Offer,
  type Snapshot,
  type Station,
  type StationFilters,
} from '@centilitre/domain';
import memoizeOne from 'memoize-one';

import { useRuntime } from '../runtime/RuntimeProvider';
import { useNow } from '../store/clockStore';
import { useFilters } from '../store/filtersStore';
import { usePreference } from '../store/preferencesStore';
import { useSelectedFuel } from '../store/selectedFuelStore';
import { useSnapshot } from '../store/snapshotStore';

interface OfferSelectors {
  list: (snapshot: Snapshot | null, fuel: FuelCode, isCombined: boolean, now: number) => Offer[];
  filter: (offers: Offer[], filters: StationFilters) => Offer[];
}

function listComparedFuels(fuel: FuelCode, isCombined: boolean): readonly FuelCode[] {
  return isCombined ? COMBINABLE_FUELS : [fuel];
}

/** Shared by the Map and Compare, which are both mounted and would each scan every station. */
function createOfferSelectors(): OfferSelectors {
  return {
    list: memoizeOne<OfferSelectors['list']>((snapshot, fuel, isCombined, now) =>
      listOffers(snapshot?.stations ?? [], listComparedFuels(fuel, isCombined), now),
    ),
    filter: memoizeOne<OfferSelectors['filter']>((offers, filters) =>
      countActiveFilters(filters) === 0
        ? offers
        : offers.filter((offer) => matchesFilters(offer.station, filters)),
    ),
  };
}

/** True while SP95 and E10 are compared together, so that each price must name its fuel. */
export function useAreFuelsCombined(): boolean {
  const fuel = useSelectedFuel();
  return usePreference('combinesSp95AndE10') && COMBINABLE_FUELS.includes(fuel);
}

/** One station's offer of the selected fuel, whatever the filters. */
export function useStationOffer(station: Station | undefined): Offer | undefined {
  const fuels = listComparedFuels(useSelectedFuel(), useAreFuelsCombined());
  return listOffers(station ? [station] : [], fuels, useNow())[0];
}

/** The offers of the selected fuel in all of France, whatever the filters. */
export function useUnfilteredOffers(): Offer[] {
  const selectors = useRuntime().get(createOfferSelectors);
  return selectors.list(useSnapshot(), useSelectedFuel(), useAreFuelsCombined(), useNow());
}

/** The offers of the selected fuel in all of France that pass the filters. */
export function useOffers(): Offer[] {
  return useRuntime().get(createOfferSelectors).filter(useUnfilteredOffers(), useFilters());
}
