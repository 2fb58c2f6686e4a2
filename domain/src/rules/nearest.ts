import type { Coordinates } from '../model';
import { computeDistanceKm, KM_PER_LATITUDE_DEGREE } from './distance';

/** Returns the item nearest to `origin`; the earlier one on a tie, and null for an empty list. */
export function findNearest<Item>(
  items: readonly Item[],
  origin: Coordinates,
  getCoordinates: (item: Item) => Coordinates,
): Item | null {
  let nearest: Item | null = null;
  let nearestDistanceKm = Infinity;
  for (const item of items) {
    const point = getCoordinates(item);
    // The latitude difference alone excludes most items, without trigonometry.
    if (Math.abs(point.lat - origin.lat) * KM_PER_LATITUDE_DEGREE > nearestDistanceKm) continue;
    const distanceKm = computeDistanceKm(origin, point);
    if (distanceKm < nearestDistanceKm) {
      nearest = item;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearest;
}

export function isWithinRadius(point: Coordinates, center: Coordinates, radiusKm: number): boolean {
  // The latitude band excludes most of the country without trigonometry.
  return (
    Math.abs(point.lat - center.lat) * KM_PER_LATITUDE_DEGREE <= radiusKm &&
    computeDistanceKm(center, point) <= radiusKm
  );
}
