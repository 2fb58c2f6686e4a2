import {
  getPriceStatus,
  getStationTitle,
  isClosureActive,
  toMilliEuros,
  toParisDate,
  type Closure,
  type FuelCode,
  type FuelPrice,
  type Snapshot,
  type Station,
} from '@centilitre/domain';

import type { Favorite } from '../store/favoritesStore';

export type FavoriteStatus =
  | { kind: 'delisted' | 'notSold' }
  | { kind: 'closed'; closure: Closure }
  | { kind: 'outOfStock' | 'longShortage'; since: number | null }
  | { kind: 'stale' | 'outlier'; price: number }
  | { kind: 'current'; price: number; updatedAt: number | null; changeMilli: number | null };

/** `previousDayPrice` is yesterday's price only on the day on which the snapshot was polled. */
export function isSnapshotFromToday(snapshot: Snapshot, now: number): boolean {
  return toParisDate(snapshot.polledAt) === toParisDate(now);
}

function getFuelStatus(fuelPrice: FuelPrice, snapshot: Snapshot, now: number): FavoriteStatus {
  const { price, previousDayPrice, updatedAt, outOfStockSince } = fuelPrice;
  const kind = getPriceStatus(fuelPrice, now);
  if (kind === 'outOfStock' || kind === 'longShortage') return { kind, since: outOfStockSince };
  if (price === null) return { kind: 'notSold' };
  if (kind !== 'current') return { kind, price };

  const isComparable = previousDayPrice !== null && isSnapshotFromToday(snapshot, now);
  const changeMilli = isComparable ? toMilliEuros(price) - toMilliEuros(previousDayPrice) : null;
  return { kind, price, updatedAt, changeMilli };
}

/** A station that is only closed for the night keeps its price here. */
export function getFavoriteStatus(
  snapshot: Snapshot,
  stationId: string,
  fuel: FuelCode,
  now: number,
): FavoriteStatus {
  const station = snapshot.stationsById.get(stationId);
  if (!station || station.delistedAt !== null) return { kind: 'delisted' };
  if (station.closure && isClosureActive(station.closure, toParisDate(now))) {
    return { kind: 'closed', closure: station.closure };
  }
  const fuelPrice = station.prices[fuel];
  return fuelPrice ? getFuelStatus(fuelPrice, snapshot, now) : { kind: 'notSold' };
}

/** Uses the station's present name while the snapshot has it, and the favorite's copy after. */
export function getFavoriteTexts(
  favorite: Favorite,
  station: Station | undefined,
): { brand: string | null; title: string; subtitle: string } {
  const site = station ?? favorite.site;
  const stationTitle = getStationTitle(site);
  const title = favorite.label ?? stationTitle;
  const subtitleParts = [favorite.label === null ? site.address : stationTitle, site.city];
  const subtitle = subtitleParts.filter((part) => part !== '' && part !== title).join(' · ');
  return { brand: site.brand, title, subtitle };
}
