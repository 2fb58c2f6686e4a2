import type { Coordinates, Station } from '@centilitre/domain';
import type { Feature, Polygon } from 'geojson';

import type { MapSource } from '../services/map';
import type { Palette } from '../theme/tokens';
import { buildPointFeature, stringifyFeatures } from './geoJson';
import { getRadiusBounds } from './viewport';

const CIRCLE_SEGMENT_COUNT = 96;
const FAVORITE_HIT_SLOP = 8;

function buildCircleFeature(center: Coordinates, radiusKm: number): Feature<Polygon> {
  const [, , east, north] = getRadiusBounds(center, radiusKm);
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_value, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return [
      center.lon + (east - center.lon) * Math.cos(angle),
      center.lat + (north - center.lat) * Math.sin(angle),
    ];
  });
  return { type: 'Feature', geometry: { type: 'Polygon', coordinates: [ring] }, properties: {} };
}

/** The circle within which the cheapest station is chosen. */
export function buildRadiusSource(
  center: Coordinates | null,
  radiusKm: number,
  colors: Palette,
): MapSource {
  return {
    id: 'radius',
    data: stringifyFeatures(center ? [buildCircleFeature(center, radiusKm)] : []),
    layers: [
      {
        id: 'radius-area',
        type: 'fill',
        paint: {
          'fill-color': colors.accent,
          'fill-opacity': ['interpolate', ['linear'], ['zoom'], 10, 0.05, 11.5, 0],
        },
      },
      {
        id: 'radius-edge',
        type: 'line',
        paint: { 'line-color': colors.accent, 'line-opacity': 0.35, 'line-width': 1.25 },
      },
    ],
  };
}

/** The GPS dot. The map library's own would start a second location client. */
export function buildPositionSource(position: Coordinates | null, colors: Palette): MapSource {
  return {
    id: 'position',
    data: stringifyFeatures(position ? [buildPointFeature(position, {})] : []),
    layers: [
      {
        id: 'position-halo',
        type: 'circle',
        paint: { 'circle-radius': 19, 'circle-color': colors.accent, 'circle-opacity': 0.2 },
      },
      {
        id: 'position-dot',
        type: 'circle',
        paint: {
          'circle-radius': 6.5,
          'circle-color': colors.accent,
          'circle-stroke-color': '#FFFFFF',
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}

/** A star just under each favorite. Starring changes this small source and no other. */
export function buildFavoriteSource(stations: readonly Station[]): MapSource {
  return {
    id: 'favorites',
    data: stringifyFeatures(
      stations.map((station) => buildPointFeature(station, { id: station.id })),
    ),
    hitSlop: FAVORITE_HIT_SLOP,
    layers: [
      {
        id: 'favorite-stars',
        type: 'symbol',
        layout: {
          'icon-image': 'favorite',
          'icon-offset': [0, 5],
          'icon-allow-overlap': true,
          'icon-ignore-placement': true,
        },
      },
    ],
  };
}
