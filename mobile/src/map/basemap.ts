import { listTowns } from '@centilitre/domain';
import type {
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';

import { OUTLINE_GEOJSON } from '../../assets/map/generated/outline';
import type { ColorScheme } from '../theme/tokens';
import { buildPointFeature } from './geoJson';
import { MAP_FONTS, restrictToGlyphRange } from './glyphs';

const BASEMAP_COLORS = {
  light: {
    sea: '#CBE2EA',
    land: '#E4E7E2',
    france: '#F3F4EE',
    border: '#B4C2C4',
    city: '#39424A',
    town: '#5F6A72',
  },
  dark: {
    sea: '#0D2731',
    land: '#0A0E10',
    france: '#141A1E',
    border: '#37505B',
    city: '#C9D1D7',
    town: '#9AA5AE',
  },
} satisfies Record<ColorScheme, Record<string, string>>;

const MAPBOX_STYLE_IDS: Record<ColorScheme, string> = { light: 'light-v11', dark: 'dark-v11' };

/** Smallest first, since a later layer's labels win a collision. */
const TOWN_CLASSES = [
  { id: 'village', minPopulation: 0, minZoom: 9.3, textSize: 11, color: 'town' },
  { id: 'small-town', minPopulation: 6000, minZoom: 7.8, textSize: 12, color: 'town' },
  { id: 'town', minPopulation: 30_000, minZoom: 6, textSize: 13, color: 'town' },
  { id: 'city', minPopulation: 100_000, minZoom: 5, textSize: 14, color: 'city' },
  { id: 'metropolis', minPopulation: 200_000, minZoom: 3.5, textSize: 15, color: 'city' },
] as const;

function buildTownFeatures(): FeatureCollection {
  const features = listTowns().map((town, rank) =>
    buildPointFeature(town, {
      name: restrictToGlyphRange(town.name),
      class: TOWN_CLASSES.findLast(({ minPopulation }) => town.population >= minPopulation)?.id,
      rank,
    }),
  );
  return { type: 'FeatureCollection', features };
}

function buildTownLayers(scheme: ColorScheme): SymbolLayerSpecification[] {
  const colors = BASEMAP_COLORS[scheme];
  return TOWN_CLASSES.map(({ id, minZoom, textSize, color }) => ({
    id: `${id}-names`,
    type: 'symbol',
    source: 'towns',
    minzoom: minZoom,
    filter: ['==', ['get', 'class'], id],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.town],
      'text-size': [
        'interpolate',
        ['linear'],
        ['zoom'],
        4,
        textSize - 4,
        9,
        textSize,
        14,
        textSize + 3,
      ],
      'text-max-width': 8,
      'text-padding': 3,
      // A name steps aside when a pin covers its town.
      'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
      'text-radial-offset': ['interpolate', ['linear'], ['zoom'], 4, 0.8, 9, 2],
      'symbol-sort-key': ['get', 'rank'],
    },
    paint: {
      'text-color': colors[color],
      'text-halo-color': colors.france,
      'text-halo-width': 1.2,
    },
  }));
}

function buildOutlineLayers(scheme: ColorScheme): LayerSpecification[] {
  const colors = BASEMAP_COLORS[scheme];
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': colors.sea } },
    {
      id: 'land',
      type: 'fill',
      source: 'outline',
      paint: { 'fill-color': ['case', ['get', 'isFrance'], colors.france, colors.land] },
    },
    {
      id: 'borders',
      type: 'line',
      source: 'outline',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.border,
        'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.5, 10, 1.5],
      },
    },
  ];
}

interface BasemapOptions {
  scheme: ColorScheme;
  mapboxToken: string | null;
  glyphsUrl: string;
}

/** Mapbox's tiles cover the bundled outline and town names, which show wherever none has loaded. */
export function buildBasemapStyle({
  scheme,
  mapboxToken,
  glyphsUrl,
}: BasemapOptions): StyleSpecification {
  const style: StyleSpecification = {
    version: 8,
    glyphs: glyphsUrl,
    sources: {
      outline: { type: 'geojson', data: JSON.parse(OUTLINE_GEOJSON) as FeatureCollection },
      towns: { type: 'geojson', data: buildTownFeatures() },
    },
    layers: [...buildOutlineLayers(scheme), ...buildTownLayers(scheme)],
  };
  if (mapboxToken !== null) {
    const tileUrl = `https://api.mapbox.com/styles/v1/mapbox/${MAPBOX_STYLE_IDS[scheme]}/tiles/512/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(mapboxToken)}`;
    style.sources.tiles = { type: 'raster', tiles: [tileUrl], tileSize: 512 };
    style.layers.push({ id: 'tiles', type: 'raster', source: 'tiles' });
  }
  return style;
}
