import type { FuelCode, FuelPrice, Station } from '../model';
import { DAY_MS } from '../time/durations';
import { toParisTime, type ParisTime } from '../time/parisTime';
import { isClosureActive } from './closures';
import { getOpeningState } from './openingHours';
import { isStale, toMilliEuros } from './prices';

const RECENT_SHORTAGE_MS = 30 * DAY_MS;

export type PriceStatus = 'current' | 'stale' | 'outlier' | 'outOfStock' | 'longShortage';

/** Only an `eligible` offer is ranked and coloured; the other values give the reason why not. */
export type OfferStatus = 'eligible' | 'stale' | 'outlier' | 'outOfStock' | 'closed';

/** What one station offers for the selected fuel at one instant: a pin, or a row in Compare. */
export interface Offer {
  station: Station;
  status: OfferStatus;
  /** Null for a station under a closure whose fuels are unknown. */
  fuelPrice: FuelPrice | null;
  /** Thousandths of a euro; null when there is no price or the fuel is out of stock. */
  priceMilli: number | null;
}

export function getPriceStatus(fuelPrice: FuelPrice, now: number): PriceStatus {
  if (fuelPrice.outOfStock) {
    const since = fuelPrice.outOfStockSince;
    return since !== null && now - since < RECENT_SHORTAGE_MS ? 'outOfStock' : 'longShortage';
  }
  if (fuelPrice.isOutlier) return 'outlier';
  return fuelPrice.updatedAt === null || isStale(fuelPrice.updatedAt, now) ? 'stale' : 'current';
}

const PRICE_STATUS_RANKS: Record<PriceStatus, number> = {
  current: 0,
  stale: 1,
  outlier: 2,
  outOfStock: 3,
  longShortage: 4,
};

function isBetterPrice(candidate: FuelPrice, best: FuelPrice, now: number): boolean {
  const rankDifference =
    PRICE_STATUS_RANKS[getPriceStatus(candidate, now)] -
    PRICE_STATUS_RANKS[getPriceStatus(best, now)];
  if (rankDifference !== 0) return rankDifference < 0;
  return (candidate.price ?? Infinity) < (best.price ?? Infinity);
}

function findBestPrice(
  station: Station,
  fuels: readonly FuelCode[],
  now: number,
): FuelPrice | null {
  if (fuels.length === 1) return station.prices[fuels[0]!] ?? null;
  let best: FuelPrice | null = null;
  for (const fuel of fuels) {
    const candidate = station.prices[fuel];
    if (candidate && (best === null || isBetterPrice(candidate, best, now))) best = candidate;
  }
  return best;
}

/** Returns null when the station belongs neither on the map nor in Compare. */
function getOfferStatus(
  station: Station,
  fuelPrice: FuelPrice | null,
  now: number,
  parisTime: ParisTime,
): OfferStatus | null {
  if (station.delistedAt !== null) return null;
  if (isClosureActive(station.closure, parisTime.date)) {
    return fuelPrice !== null || Object.keys(station.prices).length === 0 ? 'closed' : null;
  }
  if (fuelPrice === null) return null;

  const priceStatus = getPriceStatus(fuelPrice, now);
  if (priceStatus === 'longShortage') return null;
  if (priceStatus === 'outOfStock') return 'outOfStock';
  if (getOpeningState(station, parisTime) === 'closed') return 'closed';
  return priceStatus === 'current' ? 'eligible' : priceStatus;
}

/** Lists one offer per station. With several `fuels`, each station offers its best one. */
export function listOffers(
  stations: readonly Station[],
  fuels: readonly FuelCode[],
  now: number,
): Offer[] {
  const parisTime = toParisTime(now);
  const offers: Offer[] = [];
  for (const station of stations) {
    const fuelPrice = findBestPrice(station, fuels, now);
    const status = getOfferStatus(station, fuelPrice, now, parisTime);
    if (status === null) continue;
    const price = fuelPrice === null || fuelPrice.outOfStock ? null : fuelPrice.price;
    offers.push({
      station,
      status,
      fuelPrice,
      priceMilli: price === null ? null : toMilliEuros(price),
    });
  }
  return offers;
}
