import type { StationDetails } from '../model';

/** Drivers know a station by its brand; failing that, by its name or its street. */
export function getStationTitle(
  station: Pick<StationDetails, 'brand' | 'name' | 'address' | 'city'>,
): string {
  return station.brand ?? station.name ?? (station.address || station.city);
}
