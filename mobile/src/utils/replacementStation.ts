import {
  computeDistanceKm,
  isClosureActive,
  type Coordinates,
  type IsoDate,
  type Station,
} from '@centilitre/domain';

const REPLACEMENT_RADIUS_KM = 0.2;

/** Returns the nearest operating station within 200 m of a delisted station's `site`. */
export function findReplacementStation(
  stations: readonly Station[],
  site: Coordinates,
  today: IsoDate,
): Station | null {
  const getDistanceKm = (station: Station): number => computeDistanceKm(site, station);
  const candidates = stations
    .filter((station) => getDistanceKm(station) <= REPLACEMENT_RADIUS_KM)
    .filter(({ delistedAt, closure }) => delistedAt === null && !isClosureActive(closure, today));
  return (
    candidates.sort((first, second) => getDistanceKm(first) - getDistanceKm(second))[0] ?? null
  );
}
