import {
  addDays,
  getParisDayStart,
  HOUR_MS,
  toEuros,
  toParisDate,
  type Coordinates,
} from '@centilitre/domain';
import { stringify } from 'csv-stringify/sync';

import type { FeedStation } from '../feed/feedFile';
import { computePriceUpdate } from './priceModel';
import {
  generateStationProfiles,
  type ProfileOptions,
  type StationLabel,
  type StationProfile,
} from './stationProfiles';

type GeneratedStation = FeedStation & Coordinates & StationLabel;

const OUTLIER_DIESEL_PRICE = 0.745;

function getMonthRelativeInstant(dayOffset: number, now: number): number {
  const firstDayOfMonth = `${toParisDate(now).slice(0, 8)}01`;
  return getParisDayStart(addDays(firstDayOfMonth, dayOffset));
}

/** Returns the instant after which a closed station publishes no price, or Infinity. */
export function getLastTradingInstant({ closurePlan }: StationProfile, now: number): number {
  if (closurePlan === null) return Infinity;
  return getMonthRelativeInstant(closurePlan.startDayOffset, now) - HOUR_MS;
}

function listClosures({ closurePlan }: StationProfile, now: number): FeedStation['closures'] {
  if (closurePlan === null) return [];
  const { type, startDayOffset, endDayOffset } = closurePlan;
  const start = getMonthRelativeInstant(startDayOffset, now);
  if (endDayOffset === null) return [{ type, start }];
  return [{ type, start, end: getMonthRelativeInstant(endDayOffset, now) }];
}

/** Returns the station as the official files would describe it at `now`. */
export function buildStationAt(profile: StationProfile, now: number): GeneratedStation {
  const priceInstant = Math.min(now, getLastTradingInstant(profile, now));
  const prices: FeedStation['prices'] = [];
  const shortages = [...profile.shortages];
  for (const schedule of profile.priceSchedules) {
    const { fuel } = schedule;
    const { updatedAt, priceMilli } = computePriceUpdate(schedule, priceInstant);
    if (profile.hasOutlier && fuel === 'diesel') {
      const dayStart = getParisDayStart(toParisDate(now));
      prices.push({ fuel, price: OUTLIER_DIESEL_PRICE, updatedAt: dayStart });
    } else if (priceMilli === null) {
      shortages.push({ fuel, type: 'temporaire', since: updatedAt });
    } else {
      prices.push({ fuel, price: toEuros(priceMilli), updatedAt });
    }
  }
  return { ...profile.details, prices, shortages, closures: listClosures(profile, now) };
}

/** The instant feed omits a station whose closure has no end date; the daily file lists it. */
export function isInInstantFeed({ closurePlan }: StationProfile): boolean {
  return closurePlan === null || closurePlan.endDayOffset !== null;
}

/** Generates 10,000 stations, or `stationCount`. Only prices and closures depend on `now`. */
export function generateStations(options: ProfileOptions & { now: number }): GeneratedStation[] {
  return generateStationProfiles(options).map((profile) => buildStationAt(profile, options.now));
}

/** Writes the labels in the columns of the OpenStreetMap extract that `import-names` reads. */
export function buildNamesCsv(stations: readonly GeneratedStation[]): string {
  const rows = stations
    .filter(({ brand }) => brand !== null)
    .map(({ id, brand, name }) => [id, brand, name, '', '']);
  return stringify([['ref:FR:prix-carburants', 'brand', 'name', 'operator', 'branch'], ...rows]);
}
