import type { Comparison, NearbyOffer } from './comparison';
import { toEuros } from './prices';

export interface FillProfile {
  fillVolumeLitres: number;
  consumptionPer100Km: number;
}

export interface Saving {
  /** The nearest eligible station, which the saving is measured against. */
  nearest: NearbyOffer;
  /** The extra straight-line distance to the cheapest station, there and back. */
  detourKm: number;
  /** Euros, to the cent. Negative when the detour costs more than the lower price saves. */
  netSaving: number;
}

/**
 * Estimates the saving on one fill at the cheapest station. The detour's fuel is valued at that
 * station's price. Returns null when no other eligible station is nearer.
 */
export function estimateSaving(
  { cheapest, ranked }: Pick<Comparison, 'cheapest' | 'ranked'>,
  { fillVolumeLitres, consumptionPer100Km }: FillProfile,
): Saving | null {
  if (cheapest === null) return null;
  const nearest = ranked.reduce(
    (best, offer) => (offer.distanceKm < best.distanceKm ? offer : best),
    cheapest,
  );
  if (nearest === cheapest) return null;

  // An eligible offer always has a price.
  const priceSavingMilli = (nearest.priceMilli! - cheapest.priceMilli!) * fillVolumeLitres;
  const detourKm = 2 * (cheapest.distanceKm - nearest.distanceKm);
  const detourCostMilli = ((detourKm * consumptionPer100Km) / 100) * cheapest.priceMilli!;
  const netSaving = Math.round(toEuros(priceSavingMilli - detourCostMilli) * 100) / 100;
  return { nearest, detourKm, netSaving };
}
