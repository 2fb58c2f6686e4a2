import {
  computePriceTerciles,
  getPriceTier,
  type Comparison,
  type NearbyOffer,
  type NearestOffers,
  type PriceTier,
  type Shortage,
} from '@centilitre/domain';

/** What to propose when no station in the radius is eligible. */
export interface Alternatives extends NearestOffers {
  filteredOutCount: number;
}

export interface ComparisonResult {
  comparison: Comparison;
  shortage: Shortage | null;
  /** Null when there is a cheapest station. */
  alternatives: Alternatives | null;
  /** The stations that comparing SP95 and E10 together would add, when that is worth proposing. */
  combinedGainCount: number;
}

type SectionName =
  'ranked' | 'outdated' | 'outOfStock' | 'closed' | 'nearestSeller' | 'nearestEligible';

export interface OfferItem {
  type: 'offer';
  key: string;
  offer: NearbyOffer;
  /** The rows of a section are drawn as one card. */
  isFirst: boolean;
  isLast: boolean;
  /** Set for a ranked offer only. `gapMilli` is its price less the cheapest. */
  ranking: { tier: PriceTier; gapMilli: number } | null;
}

export interface TitleItem {
  type: 'title';
  key: SectionName;
  offerCount: number;
}

export type CompareItem =
  | OfferItem
  | { type: 'cheapest'; key: string; offer: NearbyOffer; comparison: Comparison }
  | { type: 'combineHint'; key: string; gainCount: number }
  | TitleItem
  | { type: 'footer'; key: string };

function buildSection(
  name: SectionName,
  offers: NearbyOffer[],
  getRanking: (offer: NearbyOffer) => OfferItem['ranking'] = () => null,
): CompareItem[] {
  if (offers.length === 0) return [];
  const rows = offers.map((offer, index): OfferItem => ({
    type: 'offer',
    key: offer.station.id,
    offer,
    isFirst: index === 0,
    isLast: index === offers.length - 1,
    ranking: getRanking(offer),
  }));
  return [{ type: 'title', key: name, offerCount: offers.length }, ...rows];
}

function buildRankedSection({ cheapest, ranked }: Comparison): CompareItem[] {
  const terciles = cheapest && computePriceTerciles([cheapest, ...ranked]);
  if (!cheapest || !terciles) return [];
  // An eligible offer always has a price.
  return buildSection('ranked', ranked, ({ priceMilli }) => ({
    tier: getPriceTier(priceMilli!, terciles),
    gapMilli: priceMilli! - cheapest.priceMilli!,
  }));
}

function buildNearestSections(
  { nearestSeller, nearestEligible }: Alternatives,
  { outdated, outOfStock, closed }: Comparison,
): CompareItem[] {
  const isRadiusEmpty = outdated.length + outOfStock.length + closed.length === 0;
  const seller = isRadiusEmpty ? nearestSeller : null;
  const eligible = nearestEligible?.station === seller?.station ? null : nearestEligible;
  return [
    ...buildSection('nearestSeller', seller ? [seller] : []),
    ...buildSection('nearestEligible', eligible ? [eligible] : []),
  ];
}

/** Flattens a comparison into the items of one virtualized list. */
export function buildCompareItems(result: ComparisonResult): CompareItem[] {
  const { comparison, alternatives, combinedGainCount } = result;
  const leadingItems: CompareItem[] = [];
  if (comparison.cheapest) {
    leadingItems.push({
      type: 'cheapest',
      key: 'cheapest',
      offer: comparison.cheapest,
      comparison,
    });
  }
  if (combinedGainCount > 0) {
    leadingItems.push({ type: 'combineHint', key: 'combineHint', gainCount: combinedGainCount });
  }
  return leadingItems.concat(
    alternatives ? buildNearestSections(alternatives, comparison) : buildRankedSection(comparison),
    buildSection('outdated', comparison.outdated),
    buildSection('outOfStock', comparison.outOfStock),
    buildSection('closed', comparison.closed),
    // As an item, the footer lets `scrollToIndex` lift the last rows above the tab bar.
    { type: 'footer', key: 'footer' },
  );
}
