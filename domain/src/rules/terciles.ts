import type { Offer } from './offers';

export type PriceTier = 'low' | 'middle' | 'high';

/** Inclusive upper bounds, in thousandths of a euro, so that equal prices share a tier. */
export interface PriceTerciles {
  lowMax: number;
  middleMax: number;
}

/** Returns null when no offer is eligible. */
export function computePriceTerciles(offers: readonly Offer[]): PriceTerciles | null {
  const prices: number[] = [];
  for (const { status, priceMilli } of offers) {
    if (status === 'eligible' && priceMilli !== null) prices.push(priceMilli);
  }
  const sortedPrices = Uint16Array.from(prices).sort();
  const lowMax = sortedPrices[Math.ceil(prices.length / 3) - 1];
  const middleMax = sortedPrices[Math.ceil((2 * prices.length) / 3) - 1];
  return lowMax === undefined || middleMax === undefined ? null : { lowMax, middleMax };
}

export function getPriceTier(priceMilli: number, terciles: PriceTerciles): PriceTier {
  if (priceMilli <= terciles.lowMax) return 'low';
  return priceMilli <= terciles.middleMax ? 'middle' : 'high';
}
