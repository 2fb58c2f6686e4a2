import type { Coordinates, Station } from '../model';
import { isWithinRadius } from './nearest';

const LOCAL_BRAND_RADIUS_KM = 30;

export const ROAD_TYPES = ['any', 'motorway', 'offMotorway'] as const;

export interface StationFilters {
  /** A station must have one of these brands, unless the list is empty. */
  brands: string[];
  requires24h: boolean;
  roadType: (typeof ROAD_TYPES)[number];
  /** A station must have all of these services. */
  services: string[];
}

export const NO_FILTERS: StationFilters = {
  brands: [],
  requires24h: false,
  roadType: 'any',
  services: [],
};

export function countActiveFilters(filters: StationFilters): number {
  const flagCount = Number(filters.requires24h) + Number(filters.roadType !== 'any');
  return filters.brands.length + filters.services.length + flagCount;
}

export function matchesFilters(station: Station, filters: StationFilters): boolean {
  if (filters.requires24h && !station.is24h) return false;
  if (filters.roadType === 'motorway' && !station.isMotorway) return false;
  if (filters.roadType === 'offMotorway' && station.isMotorway) return false;
  if (filters.brands.length > 0 && !filters.brands.includes(station.brand ?? '')) return false;
  return filters.services.every((service) => station.services.includes(service));
}

function rankBrands(stations: readonly Station[]): string[] {
  const stationCounts = new Map<string, number>();
  for (const { brand } of stations) {
    if (brand !== null) stationCounts.set(brand, (stationCounts.get(brand) ?? 0) + 1);
  }
  return [...stationCounts].sort((first, second) => second[1] - first[1]).map(([brand]) => brand);
}

/** Lists the brands found around `center`, then the others, each with the most frequent first. */
export function listBrandsByFrequency(
  stations: readonly Station[],
  center: Coordinates | null,
): string[] {
  const localStations = center
    ? stations.filter((station) => isWithinRadius(station, center, LOCAL_BRAND_RADIUS_KM))
    : [];
  return [...new Set([...rankBrands(localStations), ...rankBrands(stations)])];
}
