import type { Coordinates } from '../model';
import { toParisDate } from '../time/parisTime';
import { isClosedIndefinitely } from './closures';
import { computeDistanceKm } from './distance';
import { isWithinRadius } from './nearest';
import type { Offer } from './offers';

export const RADIUS_OPTIONS_KM = [5, 10, 20, 50] as const;
export type RadiusKm = (typeof RADIUS_OPTIONS_KM)[number];

export type SortOrder = 'price' | 'distance';

export interface NearbyOffer extends Offer {
  distanceKm: number;
}

export interface ComparisonQuery {
  center: Coordinates;
  radiusKm: number;
  sortOrder: SortOrder;
  now: number;
}

export interface Comparison {
  cheapest: NearbyOffer | null;
  /** The eligible offers other than `cheapest`. */
  ranked: NearbyOffer[];
  /** Stale prices and outliers. */
  outdated: NearbyOffer[];
  outOfStock: NearbyOffer[];
  closed: NearbyOffer[];
}

function compareByDistance(first: NearbyOffer, second: NearbyOffer): number {
  return (
    first.distanceKm - second.distanceKm || Number(first.station.id) - Number(second.station.id)
  );
}

/** An outlier sorts with the offers that have no price, so that it never leads a section. */
function getSortPrice(offer: Offer): number {
  return offer.priceMilli === null || offer.fuelPrice?.isOutlier
    ? Number.MAX_SAFE_INTEGER
    : offer.priceMilli;
}

function compareByPrice(first: NearbyOffer, second: NearbyOffer): number {
  return getSortPrice(first) - getSortPrice(second) || compareByDistance(first, second);
}

export function addDistance(offer: Offer, center: Coordinates): NearbyOffer {
  // Naming the fields is several times faster than a spread in an interpreter.
  const { station, status, fuelPrice, priceMilli } = offer;
  return { station, status, fuelPrice, priceMilli, distanceKm: computeDistanceKm(center, station) };
}

export function listNearbyOffers(
  offers: readonly Offer[],
  center: Coordinates,
  radiusKm: number,
): NearbyOffer[] {
  return offers
    .filter((offer) => isWithinRadius(offer.station, center, radiusKm))
    .map((offer) => addDistance(offer, center));
}

/** Returns the cheapest eligible offer. Ties go to the nearer station, then to the lower id. */
export function findCheapestOffer(offers: readonly NearbyOffer[]): NearbyOffer | null {
  let cheapest: NearbyOffer | null = null;
  for (const offer of offers) {
    if (offer.status !== 'eligible') continue;
    if (cheapest === null || compareByPrice(offer, cheapest) < 0) cheapest = offer;
  }
  return cheapest;
}

export function compareOffers(offers: readonly Offer[], query: ComparisonQuery): Comparison {
  const today = toParisDate(query.now);
  const nearbyOffers = listNearbyOffers(offers, query.center, query.radiusKm)
    .filter((offer) => !isClosedIndefinitely(offer.station.closure, today))
    .sort(query.sortOrder === 'price' ? compareByPrice : compareByDistance);
  const cheapest = findCheapestOffer(nearbyOffers);

  return {
    cheapest,
    ranked: nearbyOffers.filter((offer) => offer.status === 'eligible' && offer !== cheapest),
    outdated: nearbyOffers.filter(({ status }) => status === 'stale' || status === 'outlier'),
    outOfStock: nearbyOffers.filter((offer) => offer.status === 'outOfStock'),
    closed: nearbyOffers.filter((offer) => offer.status === 'closed'),
  };
}

/** Lists the offers of every section. */
export function listComparedOffers(comparison: Comparison): NearbyOffer[] {
  const { cheapest, ranked, outdated, outOfStock, closed } = comparison;
  return (cheapest ? [cheapest] : []).concat(ranked, outdated, outOfStock, closed);
}
