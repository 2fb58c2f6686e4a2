import type { Coordinates } from '@centilitre/domain';
import type { Feature, Point } from 'geojson';

export function buildPointFeature<Properties extends object>(
  { lon, lat }: Coordinates,
  properties: Properties,
): Feature<Point, Properties> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

export function stringifyFeatures(features: Feature[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}
