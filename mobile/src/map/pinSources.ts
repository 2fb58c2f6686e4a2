import { MAX_PRICE, toMilliEuros, type Locale, type PriceTerciles } from '@centilitre/domain';
import type {
  ExpressionSpecification as Expression,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapLayer, MapSource } from '../services/map';
import { PIN_COLORS } from '../theme/tokens';
import { MAP_FONTS } from './glyphs';
import { PIN_SIZES } from './pinShapes';
import { MAX_ZOOM } from './viewport';

type PinColor = keyof typeof PIN_COLORS;

const ABOVE_ANY_PRICE = toMilliEuros(MAX_PRICE) + 1;

/** With no eligible price in view, pins that a pan reveals are amber until the camera settles. */
export const UNRANKED_TERCILES: PriceTerciles = { lowMax: 0, middleMax: ABOVE_ANY_PRICE };

const PIN_TEXT_SIZE = 13;
const FEATURED_PIN_SCALE = 1.25;
const DOT_RADIUS = 4;
const PIN_HIT_SLOP = 8;
const DOT_HIT_SLOP = 18;

/** From a station up to the middle of its pill, in points. */
export const PILL_ELEVATION = DOT_RADIUS + PIN_SIZES.tailHeight + PIN_SIZES.pillHeight / 2;

const PRICE: Expression = ['get', 'price'];
const PRICE_COUNT: Expression = ['get', 'priceCount'];
const COUNT_LABEL: Expression = ['concat', '×', ['to-string', ['get', 'point_count']]];
const IS_CLUSTER: Expression = ['has', 'point_count'];
const IS_STATION: Expression = ['!', IS_CLUSTER];

/** 0 when no price in the cluster is eligible. */
const AVERAGE_PRICE: Expression = [
  'case',
  ['>', PRICE_COUNT, 0],
  ['round', ['/', ['get', 'priceSum'], PRICE_COUNT]],
  0,
];

/** Stations on one spot stay clustered at every zoom; a press then lists them. */
const CLUSTER_OPTIONS: MapSource['options'] = {
  cluster: true,
  clusterRadius: 52,
  clusterMaxZoom: MAX_ZOOM,
  // The iOS bridge accepts only the long form, with an explicit reducer.
  clusterProperties: {
    priceSum: [['+', ['accumulated'], ['get', 'priceSum']], PRICE],
    priceCount: [
      ['+', ['accumulated'], PRICE_COUNT],
      ['case', ['>', PRICE, 0], 1, 0],
    ],
  },
};

/** Pins collide by their padded text, since an image's box also holds its shadow and corners. */
const PIN_LAYOUT: SymbolLayerSpecification['layout'] = {
  'icon-allow-overlap': true,
  'icon-ignore-placement': true,
  'text-font': [MAP_FONTS.pin],
  'text-size': PIN_TEXT_SIZE,
  'text-padding': 6,
};

/** Uses `case`, because `step` fails when the two thresholds are equal. */
function selectByColor(
  price: Expression,
  { lowMax, middleMax }: PriceTerciles,
  getValue: (color: PinColor) => string,
): Expression {
  return [
    'case',
    ['==', price, 0],
    getValue('inactive'),
    ['<=', price, lowMax],
    getValue('low'),
    ['<=', price, middleMax],
    getValue('middle'),
    getValue('high'),
  ];
}

/** Digit by digit: `number-format` would follow the phone's locale data. */
function buildAverageLabel(locale: Locale): Expression {
  const getDigit = (unit: number): Expression => [
    'to-string',
    ['%', ['floor', ['/', AVERAGE_PRICE, unit]], 10],
  ];
  const separator = locale === 'fr' ? ',' : '.';
  return ['concat', getDigit(1000), separator, getDigit(100), getDigit(10), getDigit(1)];
}

function buildDotLayer(id: string, filter: Expression, fillColor: Expression): MapLayer {
  return {
    id,
    type: 'circle',
    filter,
    paint: {
      'circle-radius': DOT_RADIUS,
      'circle-color': fillColor,
      'circle-stroke-color': '#FFFFFF',
      'circle-stroke-width': 1.25,
    },
  };
}

function buildPillStyle(
  terciles: PriceTerciles,
  scale: number,
): Required<Pick<SymbolLayerSpecification, 'layout' | 'paint'>> {
  return {
    layout: {
      ...PIN_LAYOUT,
      'icon-image': [
        'concat',
        ['get', 'shape'],
        selectByColor(PRICE, terciles, (color) => `-${color}`),
      ],
      'icon-size': scale,
      'icon-offset': [0, PIN_SIZES.tailHeight / 2 - PILL_ELEVATION],
      'text-field': ['get', 'label'],
      'text-size': PIN_TEXT_SIZE * scale,
      'text-offset': [0, -PILL_ELEVATION / PIN_TEXT_SIZE],
    },
    paint: { 'text-color': selectByColor(PRICE, terciles, (color) => PIN_COLORS[color].text) },
  };
}

function buildPillLayer(terciles: PriceTerciles): MapLayer {
  const { layout, paint } = buildPillStyle(terciles, 1);
  // The lowest key wins a collision: cheap prices first, grey pins last.
  const sortKey: Expression = ['case', ['==', PRICE, 0], ABOVE_ANY_PRICE, PRICE];
  return {
    id: 'station-pills',
    type: 'symbol',
    filter: IS_STATION,
    layout: { ...layout, 'symbol-sort-key': sortKey },
    paint,
  };
}

function buildClusterLayer(terciles: PriceTerciles, locale: Locale): MapLayer {
  const priceLine: Expression = ['concat', buildAverageLabel(locale), '\n'];
  return {
    id: 'cluster-discs',
    type: 'symbol',
    filter: ['all', IS_CLUSTER, ['>', PRICE_COUNT, 0]],
    layout: {
      ...PIN_LAYOUT,
      'icon-image': selectByColor(AVERAGE_PRICE, terciles, (color) => `disc-${color}`),
      'text-field': ['format', priceLine, {}, COUNT_LABEL, { 'font-scale': 0.82 }],
      'text-line-height': 1.1,
      'text-offset': [0, 0.1],
      'symbol-sort-key': ['-', 0, ['get', 'point_count']],
    },
    paint: {
      'text-color': selectByColor(AVERAGE_PRICE, terciles, (color) => PIN_COLORS[color].text),
    },
  };
}

const INACTIVE_CLUSTER_LAYER: MapLayer = {
  id: 'inactive-cluster-discs',
  type: 'symbol',
  filter: ['all', IS_CLUSTER, ['==', PRICE_COUNT, 0]],
  layout: {
    ...PIN_LAYOUT,
    'icon-image': 'disc-inactive',
    'icon-size': 0.7,
    'text-field': COUNT_LABEL,
    'text-padding': 10,
  },
  paint: { 'text-color': PIN_COLORS.inactive.text },
};

/**
 * A coloured dot per station or cluster. It is a source of its own because a phone withholds all
 * layers of a source whose glyphs fail to load. A dot also stands in for a pin that does not fit.
 */
export function buildDotSource(data: string, terciles: PriceTerciles): MapSource {
  const getFill = (color: PinColor): string => PIN_COLORS[color].fill;
  return {
    id: 'dots',
    data,
    options: CLUSTER_OPTIONS,
    hitSlop: DOT_HIT_SLOP,
    layers: [
      buildDotLayer('station-dots', IS_STATION, selectByColor(PRICE, terciles, getFill)),
      buildDotLayer('cluster-dots', IS_CLUSTER, selectByColor(AVERAGE_PRICE, terciles, getFill)),
    ],
  };
}

export function buildPinSource(data: string, terciles: PriceTerciles, locale: Locale): MapSource {
  return {
    id: 'pins',
    data,
    options: CLUSTER_OPTIONS,
    hitSlop: PIN_HIT_SLOP,
    layers: [INACTIVE_CLUSTER_LAYER, buildPillLayer(terciles), buildClusterLayer(terciles, locale)],
  };
}

/** The card's station: larger, never clustered, and placed before every other pin. */
export function buildFeaturedSource(data: string, terciles: PriceTerciles): MapSource {
  const { layout, paint } = buildPillStyle(terciles, FEATURED_PIN_SCALE);
  return {
    id: 'featured',
    data,
    hitSlop: PIN_HIT_SLOP,
    layers: [
      {
        id: 'featured-pill',
        type: 'symbol',
        layout: { ...layout, 'text-allow-overlap': true },
        paint,
      },
    ],
  };
}
