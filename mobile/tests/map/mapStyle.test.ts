import { readFileSync } from 'node:fs';
import path from 'node:path';

import { computeDistanceKm, isInBounds, LOCALES } from '@centilitre/domain';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { buildStation, offsetNorth, RENNES } from '../../../dev/fixtures/stations';
import { PIN_IMAGES } from '../../src/components/map/pinImages';
import { buildTranslation } from '../../src/i18n/translations';
import { buildBasemapStyle } from '../../src/map/basemap';
import { buildPointFeature } from '../../src/map/geoJson';
import { MAP_FONTS, restrictToGlyphRange } from '../../src/map/glyphs';
import {
  buildFavoriteSource,
  buildPositionSource,
  buildRadiusSource,
} from '../../src/map/markerSources';
import { buildPinGeoJson } from '../../src/map/pinFeatures';
import { resolvePinPress } from '../../src/map/pinPress';
import { buildDotSource, buildFeaturedSource, buildPinSource } from '../../src/map/pinSources';
import {
  fitCamera,
  getBoundsCenter,
  getClearBounds,
  getRadiusBounds,
  revealPin,
} from '../../src/map/viewport';
import { PALETTES } from '../../src/theme/tokens';
import { evaluateExpression } from './mapDriver';

const TERCILES = { lowMax: 1700, middleMax: 1800 };
const NO_PINS = buildPinGeoJson([], {});
const OUTSIDE_GLYPH_RANGE = /[^\n\u0020-\u007e\u00a0-\u00ff]/;

function buildBasemap(options = {}) {
  const glyphsUrl = 'asset://glyphs/{fontstack}/{range}.pbf';
  return buildBasemapStyle({ scheme: 'light', mapboxToken: null, glyphsUrl, ...options });
}

function buildFullStyle(scheme) {
  const style = buildBasemap({ scheme, mapboxToken: 'pk.test' });
  for (const { id, data, options, layers } of [
    buildRadiusSource(RENNES, 10, PALETTES[scheme]),
    buildPositionSource(RENNES, PALETTES[scheme]),
    buildFavoriteSource([buildStation()]),
    buildDotSource(NO_PINS, TERCILES),
    buildPinSource(NO_PINS, TERCILES, 'fr'),
    buildFeaturedSource(NO_PINS, TERCILES),
  ]) {
    style.sources[id] = { type: 'geojson', data: JSON.parse(data), ...options };
    style.layers.push(...layers.map((layer) => ({ ...layer, source: id })));
  }
  return style;
}

function drawCluster(properties, { locale = 'fr', terciles = TERCILES } = {}) {
  const { layers } = buildPinSource(NO_PINS, terciles, locale);
  const { layout } = layers.find(({ id }) => id === 'cluster-discs');
  return {
    label: String(evaluateExpression(layout['text-field'], properties)),
    image: evaluateExpression(layout['icon-image'], properties),
  };
}

describe('style', () => {
  test.each(['light', 'dark'])('the %s map follows the style specification', (scheme) => {
    expect(validateStyleMin(buildFullStyle(scheme))).toEqual([]);
  });

  test('no remote address appears without a token', () => {
    expect(JSON.stringify(buildBasemap())).not.toContain('http');
  });

  test("the tiles cover the bundled layers, in the theme's Mapbox style", () => {
    const { sources, layers } = buildBasemap({ scheme: 'dark', mapboxToken: 'pk.test' });
    expect(layers.at(-1).source).toBe('tiles');
    expect(sources.tiles.tiles).toEqual([
      'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/512/{z}/{x}/{y}@2x?access_token=pk.test',
    ]);
  });

  test('the dots need neither glyphs nor images', () => {
    const { layers } = buildDotSource(NO_PINS, TERCILES);
    expect(layers.map(({ type }) => type)).toEqual(['circle', 'circle']);
  });
});

describe('clusters', () => {
  test('print their average price and their station count', () => {
    const cluster = { point_count: 3, priceCount: 2, priceSum: 2005 + 2010 };
    expect(drawCluster(cluster)).toEqual({ label: '2,008\n×3', image: 'disc-high' });
  });

  test('keep the leading zero of a price under one euro', () => {
    const cluster = { point_count: 2, priceCount: 2, priceSum: 1618 };
    expect(drawCluster(cluster, { locale: 'en' }).label).toBe('0.809\n×2');
  });

  test('are green when every price in view is equal', () => {
    const cluster = { point_count: 2, priceCount: 2, priceSum: 3400 };
    const { image } = drawCluster(cluster, { terciles: { lowMax: 1700, middleMax: 1700 } });
    expect(PIN_IMAGES).toHaveProperty(image);
    expect(image).toBe('disc-low');
  });
});

describe('glyphs', () => {
  test('every text layer uses one font whose glyph file is bundled', () => {
    const textLayers = buildFullStyle('light').layers.filter(
      ({ layout }) => layout?.['text-field'],
    );
    const fontStacks = new Set(textLayers.map(({ layout }) => String(layout['text-font'])));
    expect(fontStacks).toEqual(new Set(Object.values(MAP_FONTS)));
    for (const font of fontStacks) {
      const file = path.join(__dirname, '../../assets/map/generated/glyphs', font, '0-255.pbf');
      expect(readFileSync(file, 'latin1')).toContain(font);
    }
  });

  test('every town name stays in the bundled range', () => {
    const names = buildBasemap().sources.towns.data.features.map(
      ({ properties }) => properties.name,
    );
    expect(names).toContain('Saint-Étienne');
    expect(names.filter((name) => OUTSIDE_GLYPH_RANGE.test(name))).toEqual([]);
  });

  test.each(LOCALES)('every pin label in %s stays in the bundled range', (locale) => {
    const { common, map } = buildTranslation(locale);
    const clusterLabel = drawCluster(
      { point_count: 2, priceCount: 1, priceSum: 1789 },
      { locale },
    ).label;
    const labels = [common.status.closed, common.status.outOfStock, map.outlierPin, clusterLabel];
    expect(labels.filter((label) => OUTSIDE_GLYPH_RANGE.test(label))).toEqual([]);
  });

  test('a ligature and a typographic apostrophe are spelled out', () => {
    expect(restrictToGlyphRange('Cœur-d’Œuf')).toBe("Coeur-d'Oeuf");
  });
});

describe('viewport', () => {
  const viewport = { width: 390, height: 844, topInset: 150, bottomInset: 400 };

  test('a fitted area is centred between the overlays', () => {
    const camera = fitCamera(getRadiusBounds(RENNES, 10), viewport);
    const middle = getBoundsCenter(getClearBounds(camera, viewport));
    expect(computeDistanceKm(middle, RENNES)).toBeLessThan(0.05);
  });

  test('a pin under an overlay is brought into the clear area', () => {
    const camera = fitCamera(getRadiusBounds(RENNES, 10), viewport);
    const station = offsetNorth(14);
    const bounds = getClearBounds(revealPin(camera, station, viewport), viewport);
    expect(isInBounds(station, getClearBounds(camera, viewport))).toBe(false);
    expect(isInBounds(station, bounds)).toBe(true);
  });

  test('the clear area excludes what the overlays cover', () => {
    const camera = { lat: 0, lon: 0, zoom: 10 };
    const pointsPerDegree = (512 * 2 ** 10) / 360;
    const edges = getClearBounds(camera, viewport).map((edge) =>
      Math.round(edge * pointsPerDegree),
    );
    expect(edges).toEqual([-195, -22, 195, 272]);
  });
});

test('a press that hits two pins selects the nearer', async () => {
  const features = [
    buildPointFeature({ lat: 48, lon: 2.01 }, { id: 'far' }),
    buildPointFeature({ lat: 48, lon: 2.001 }, { id: 'near' }),
  ];
  const result = await resolvePinPress({ point: { lat: 48, lon: 2 }, features }, 12);
  expect(result).toEqual({ kind: 'station', stationId: 'near' });
});
