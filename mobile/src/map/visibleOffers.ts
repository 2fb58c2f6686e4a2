import {
  addDistance,
  computePriceTerciles,
  findCheapestOffer,
  getPriceTier,
  isInBounds,
  listNearbyOffers,
  type BoundingBox,
  type Coordinates,
  type Offer,
  type PriceTerciles,
  type PriceTier,
} from '@centilitre/domain';

import { getBoundsCenter } from './viewport';

type CheapestScope = 'radius' | 'view';

export interface ViewQuery {
  bounds: BoundingBox;
  center: Coordinates | null;
  radiusKm: number;
}

export interface ViewSummary {
  offerCount: number;
  /** Null when no offer in view is eligible. */
  terciles: PriceTerciles | null;
  cheapest: { offer: Offer; scope: CheapestScope } | null;
}

export interface OfferRank {
  /** Where the offer is the cheapest, if anywhere. */
  cheapestScope: CheapestScope | null;
  /** Null for an offer that is not eligible, or that has no price in view to compare with. */
  tier: PriceTier | null;
}

export function listOffersInBounds(offers: readonly Offer[], bounds: BoundingBox): Offer[] {
  return offers.filter((offer) => isInBounds(offer.station, bounds));
}

/** Measures distances only to break a tie, since all of France can be in view. */
function findCheapestInView(visibleOffers: Offer[], origin: Coordinates): Offer | null {
  let minPrice = Infinity;
  for (const { status, priceMilli } of visibleOffers) {
    if (status === 'eligible' && priceMilli !== null && priceMilli < minPrice)
      minPrice = priceMilli;
  }
  const tiedOffers = visibleOffers.filter((offer) => offer.priceMilli === minPrice);
  return findCheapestOffer(tiedOffers.map((offer) => addDistance(offer, origin)));
}

function findCheapest(
  offers: readonly Offer[],
  visibleOffers: Offer[],
  { bounds, center, radiusKm }: ViewQuery,
): ViewSummary['cheapest'] {
  if (center && isInBounds(center, bounds)) {
    const offer = findCheapestOffer(listNearbyOffers(offers, center, radiusKm));
    if (offer) return { offer, scope: 'radius' };
  }
  const offer = findCheapestInView(visibleOffers, center ?? getBoundsCenter(bounds));
  return offer && { offer, scope: 'view' };
}

/** Everything that changes when the camera settles. */
export function summarizeView(offers: readonly Offer[], query: ViewQuery): ViewSummary {
  const visibleOffers = listOffersInBounds(offers, query.bounds);
  return {
    offerCount: visibleOffers.length,
    terciles: computePriceTerciles(visibleOffers),
    cheapest: findCheapest(offers, visibleOffers, query),
  };
}

export function rankOffer(offer: Offer, { cheapest, terciles }: ViewSummary): OfferRank {
  const { station, status, priceMilli } = offer;
  if (station.id === cheapest?.offer.station.id)
    return { cheapestScope: cheapest.scope, tier: 'low' };
  const isRanked = status === 'eligible' && priceMilli !== null && terciles !== null;
  return { cheapestScope: null, tier: isRanked ? getPriceTier(priceMilli, terciles) : null };
}
