/** Extracts France and the land around it from Natural Earth (public domain). */
import { createRequire } from 'node:module';

import { bboxClip } from '@turf/bbox-clip';
import type { BBox, Feature, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import { presimplify } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';

/** What a tall phone shows around France at the minimum zoom. */
const CLIP_BOUNDS: BBox = [-30, 18, 40, 72];
const DETAILED_BOUNDS = { west: -5.3, south: 41.2, east: 9.7, north: 51.2 };
const FRANCE_ID = '250';
const DECIMAL_COUNT = 3;
const MIN_RING_LENGTH = 4;

type World = Topology<{ countries: GeometryCollection }>;

/** Keeps a point by the area that it adds, in square degrees: less detail farther from France. */
function isPointRetained([lon = 0, lat = 0, area = 0]: number[]): boolean {
  const { west, south, east, north } = DETAILED_BOUNDS;
  const distance = Math.max(0, west - lon, lon - east, south - lat, lat - north);
  return area >= 0.00004 + Math.min(0.06, 0.0016 * distance ** 2);
}

function roundPosition(position: Position): Position {
  return position.slice(0, 2).map((degrees) => Number(degrees.toFixed(DECIMAL_COUNT)));
}

function listPolygons(geometry: Polygon | MultiPolygon): Position[][][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

/** A ring that crosses the antimeridian continues past 180°, so that it clips correctly. */
function unwrapRing(ring: Position[]): Position[] {
  const isWrapped = ring.some(([lon = 0]) => lon > 170) && ring.some(([lon = 0]) => lon < -170);
  return isWrapped ? ring.map(([lon = 0, lat = 0]) => [lon < 0 ? lon + 360 : lon, lat]) : ring;
}

function clipCountry(geometry: Polygon | MultiPolygon): Position[][][] {
  const coordinates = listPolygons(geometry).map((rings) => rings.map(unwrapRing));
  const clipped = bboxClip({ type: 'MultiPolygon', coordinates }, CLIP_BOUNDS);
  return listPolygons(clipped.geometry as MultiPolygon)
    .map((rings) => rings.filter((ring) => ring.length > MIN_RING_LENGTH))
    .filter((rings) => rings.length > 0)
    .map((rings) => rings.map((ring) => ring.map(roundPosition)));
}

export function buildOutlineGeoJson(): string {
  const world = presimplify(createRequire(import.meta.url)('world-atlas/countries-10m.json'));
  const arcs = world.arcs.map((arc) => arc.filter(isPointRetained));
  const simplified = { ...world, arcs } as World;

  const features = feature(simplified, simplified.objects.countries)
    .features.map(({ id, geometry }): Feature<MultiPolygon> => ({
      type: 'Feature',
      properties: { isFrance: id === FRANCE_ID },
      geometry: { type: 'MultiPolygon', coordinates: clipCountry(geometry as MultiPolygon) },
    }))
    .filter(({ geometry }) => geometry.coordinates.length > 0);
  return JSON.stringify({ type: 'FeatureCollection', features });
}
