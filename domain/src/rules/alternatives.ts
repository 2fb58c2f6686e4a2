import type { Coordinates, FuelCode, Station } from '../model';
import { toParisDate } from '../time/parisTime';
import { isClosureActive } from './closures';
import {
  addDistance,
  listComparedOffers,
  RADIUS_OPTIONS_KM,
  type Comparison,
  type ComparisonQuery,
  type NearbyOffer,
  type RadiusKm,
} from './comparison';
import { matchesFilters, type StationFilters } from './filters';
import { findNearest, isWithinRadius } from './nearest';
import { listOffers, type Offer } from './offers';

/** The two petrols that most cars accept alike, and that a driver may compare together. */
export const COMBINABLE_FUELS: readonly FuelCode[] = ['sp95', 'e10'];

export interface NearestOffers {
  /** Has the fuel in stock and no closure, but may be outside its hours or have an old price. */
  nearestSeller: NearbyOffer | null;
  nearestEligible: NearbyOffer | null;
}

/** Searches at any distance. */
export function findNearestOffers(
  offers: readonly Offer[],
  center: Coordinates,
  now: number,
): NearestOffers {
  const today = toParisDate(now);
  function findNearestOffer(isCandidate: (offer: Offer) => boolean): NearbyOffer | null {
    const nearest = findNearest(offers.filter(isCandidate), center, (offer) => offer.station);
    return nearest && addDistance(nearest, center);
  }
  return {
    nearestSeller: findNearestOffer(
      ({ station, priceMilli }) => priceMilli !== null && !isClosureActive(station.closure, today),
    ),
    nearestEligible: findNearestOffer((offer) => offer.status === 'eligible'),
  };
}

/**
 * Returns the smallest radius above `radiusKm` that reaches `distanceKm`, or else the largest.
 * Returns null when `radiusKm` is the largest.
 */
export function suggestWiderRadius(radiusKm: RadiusKm, distanceKm: number): RadiusKm | null {
  const widerOptions = RADIUS_OPTIONS_KM.filter((option) => option > radiusKm);
  return widerOptions.find((option) => option >= distanceKm) ?? widerOptions.at(-1) ?? null;
}

/**
 * Counts the stations that the filters hide from a comparison that has no eligible station.
 * Returns 0 when the filters are not the cause.
 */
export function countFilteredOutOffers(filtered: Comparison, unfiltered: Comparison): number {
  const listedCount = listComparedOffers(filtered).length;
  const areFiltersTheCause = unfiltered.cheapest !== null || listedCount === 0;
  return areFiltersTheCause ? listComparedOffers(unfiltered).length - listedCount : 0;
}

/**
 * Counts the eligible stations that `comparison`, of SP95 or E10, would gain by taking both.
 * Returns 0 unless that at least doubles the choice.
 */
export function countCombinedGain(
  comparison: Comparison,
  stations: readonly Station[],
  filters: StationFilters,
  { center, radiusKm, now }: ComparisonQuery,
): number {
  const nearbyStations = stations.filter(
    (station) => isWithinRadius(station, center, radiusKm) && matchesFilters(station, filters),
  );
  const combinedCount = listOffers(nearbyStations, COMBINABLE_FUELS, now).filter(
    (offer) => offer.status === 'eligible',
  ).length;
  const currentCount = comparison.cheapest ? comparison.ranked.length + 1 : 0;
  return combinedCount >= 2 * currentCount ? combinedCount - currentCount : 0;
}
