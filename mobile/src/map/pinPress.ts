import type { Coordinates } from '@centilitre/domain';
import type { Feature, Point } from 'geojson';

import type { FeaturePress } from '../services/map';
import { PILL_ELEVATION } from './pinSources';
import { MAX_ZOOM, projectPoint } from './viewport';

const MAX_LISTED_STATION_COUNT = 50;

export type PinPressResult =
  | { kind: 'station'; stationId: string }
  | { kind: 'cluster'; point: Coordinates; zoom: number }
  | { kind: 'sameSpot'; stationIds: string[] };

function getCoordinates(feature: Feature): Coordinates {
  const [lon = 0, lat = 0] = (feature.geometry as Point).coordinates;
  return { lon, lat };
}

function getClusterId(feature: Feature): number | undefined {
  return feature.properties?.cluster_id as number | undefined;
}

function getStationId(feature: Feature): string {
  return String(feature.properties?.id);
}

function findNearestFeature({ point, features }: FeaturePress, zoom: number): Feature | undefined {
  const pressPoint = projectPoint(point, zoom);
  function measureDistance(feature: Feature): number {
    const { x, y } = projectPoint(getCoordinates(feature), zoom);
    const elevation = getClusterId(feature) === undefined ? PILL_ELEVATION : 0;
    return Math.hypot(x - pressPoint.x, y - elevation - pressPoint.y);
  }
  return [...features].sort((first, second) => measureDistance(first) - measureDistance(second))[0];
}

/** Rejects when the cluster no longer exists. */
export async function resolvePinPress(
  press: FeaturePress,
  zoom: number,
): Promise<PinPressResult | null> {
  const feature = findNearestFeature(press, zoom);
  if (!feature) return null;
  const clusterId = getClusterId(feature);
  if (clusterId === undefined) return { kind: 'station', stationId: getStationId(feature) };

  const expansionZoom = await press.getClusterExpansionZoom(clusterId);
  if (expansionZoom <= MAX_ZOOM) {
    // The cluster first splits at `expansionZoom`; one more level spreads its parts over the screen.
    const targetZoom = Math.min(MAX_ZOOM, expansionZoom + 1);
    return { kind: 'cluster', point: getCoordinates(feature), zoom: targetZoom };
  }
  const leaves = await press.getClusterLeaves(clusterId, MAX_LISTED_STATION_COUNT);
  return { kind: 'sameSpot', stationIds: leaves.map(getStationId) };
}
