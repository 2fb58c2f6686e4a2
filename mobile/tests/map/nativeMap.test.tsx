import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { RENNES } from '../../../dev/fixtures/stations';
import { PIN_IMAGES } from '../../src/components/map/pinImages';
import { buildBasemapStyle } from '../../src/map/basemap';
import { buildRadiusSource } from '../../src/map/markerSources';
import { buildDotSource, buildFeaturedSource, buildPinSource } from '../../src/map/pinSources';
import { nativeMap } from '../../src/services/adapters/nativeMap';
import { PALETTES } from '../../src/theme/tokens';

// The library's JavaScript runs unchanged; only its native modules are replaced.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const mapLibreModule = {
    setStop: jest.fn(),
    getPacks: async () => [],
    clearAmbientCache: jest.fn(),
    getClusterExpansionZoom: jest.fn(async () => 12),
    getClusterLeaves: jest.fn(async () => []),
    onLog: () => ({ remove() {} }),
  };
  const getEnforcing = (name) =>
    name.startsWith('MLRN') ? mapLibreModule : registry.getEnforcing(name);
  return { ...registry, getEnforcing };
});

const ReactNative = require('react-native');
const nativeModule = ReactNative.TurboModuleRegistry.getEnforcing('MLRN');

const DATA = '{"type":"FeatureCollection","features":[]}';
const TERCILES = { lowMax: 1700, middleMax: 1800 };
const PARIS_CAMERA = { lat: 48.86, lon: 2.35, zoom: 11 };
const MAP_STYLE = buildBasemapStyle({
  scheme: 'light',
  mapboxToken: null,
  glyphsUrl: nativeMap.glyphsUrl,
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(ReactNative, 'findNodeHandle', 'get').mockReturnValue(() => 1);
  jest.spyOn(ReactNative.Image, 'resolveAssetSource').mockReturnValue({ uri: 'pin.png', scale: 3 });
});

function layOutMap(width, height) {
  const event = { nativeEvent: { layout: { width, height } } };
  fireEvent(screen.root, 'layout', event);
  fireEvent(screen.getByTestId('map-view'), 'layout', event);
}

function loadStyle() {
  fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');
}

function renderMap(overrides = {}) {
  const props = {
    ref: createRef(),
    mapStyle: MAP_STYLE,
    images: PIN_IMAGES,
    sources: [
      buildRadiusSource(RENNES, 10, PALETTES.light),
      buildDotSource(DATA, TERCILES),
      buildPinSource(DATA, TERCILES, 'fr'),
      buildFeaturedSource(DATA, TERCILES),
    ],
    initialCamera: { ...RENNES, zoom: 10 },
    minZoom: 3,
    maxZoom: 16,
    isVisible: true,
    onCameraSettle: jest.fn(),
    onFeaturePress: jest.fn(),
    ...overrides,
  };
  render(<nativeMap.Renderer {...props} />);
  layOutMap(390, 844);
  return {
    ...props,
    moveCamera: (camera) => act(() => props.ref.current.moveCamera(camera, 500)),
    update: (changes) => screen.rerender(<nativeMap.Renderer {...props} {...changes} />),
  };
}

function reportRegion(region) {
  fireEvent(screen.getByTestId('map'), 'regionDidChange', { nativeEvent: region });
}

function pressPins(stopPropagation = () => {}) {
  const nativeEvent = { lngLat: [2, 48], features: [] };
  fireEvent(screen.getByTestId('pins'), 'press', { nativeEvent, stopPropagation });
}

test('every layer reaches the native view, attached to its source', () => {
  const { sources } = renderMap();
  const actualLayers = screen
    .getAllByTestId(/^mlrn-.*-layer$/)
    .map(({ props }) => [props.source, props.id]);
  expect(actualLayers).toEqual(
    sources.flatMap(({ id, layers }) => layers.map((layer) => [id, layer.id])),
  );
});

test('the GeoJSON text and the cluster options reach the native source unchanged', () => {
  renderMap();
  const { options } = buildPinSource(DATA, TERCILES, 'fr');
  expect(screen.getByTestId('pins').props).toMatchObject({ data: DATA, ...options });
});

test('a move waits for the style, and only the last one runs', () => {
  const map = renderMap();
  map.moveCamera({ ...RENNES, zoom: 5 });
  map.moveCamera(PARIS_CAMERA);
  expect(nativeModule.setStop).not.toHaveBeenCalled();
  loadStyle();
  expect(nativeModule.setStop.mock.calls).toEqual([
    [1, { center: [2.35, 48.86], zoom: 11, duration: 500, easing: 'ease' }],
  ]);
});

test('a move waits while another screen hides the map', () => {
  const map = renderMap({ isVisible: false });
  loadStyle();
  map.moveCamera(PARIS_CAMERA);
  expect(nativeModule.setStop).not.toHaveBeenCalled();
  map.update({ isVisible: true });
  expect(nativeModule.setStop).toHaveBeenCalledTimes(1);
});

test('a move waits while the map has no size', () => {
  const map = renderMap();
  loadStyle();
  layOutMap(0, 0);
  map.moveCamera(PARIS_CAMERA);
  expect(nativeModule.setStop).not.toHaveBeenCalled();
  layOutMap(390, 844);
  expect(nativeModule.setStop).toHaveBeenCalledTimes(1);
});

test('a region is reported as a camera', () => {
  const map = renderMap();
  loadStyle();
  reportRegion({ center: [2.35, 48.86], zoom: 11, userInteraction: true });
  expect(map.onCameraSettle).toHaveBeenCalledWith(PARIS_CAMERA, true);
});

test('the initial region that spans the globe is ignored', () => {
  const map = renderMap();
  loadStyle();
  reportRegion({ center: [0, 0], zoom: 0, userInteraction: false });
  expect(map.onCameraSettle).not.toHaveBeenCalled();
});

test('a press on a pin does not bubble to the background', () => {
  const stopPropagation = jest.fn();
  const map = renderMap();
  pressPins(stopPropagation);
  expect(stopPropagation).toHaveBeenCalled();
  expect(map.onFeaturePress.mock.calls[0][0].point).toEqual({ lon: 2, lat: 48 });
});

test('a press can query the clusters of its source', async () => {
  const map = renderMap();
  pressPins();
  const [press] = map.onFeaturePress.mock.calls[0];
  await press.getClusterLeaves(7, 50);
  expect(await press.getClusterExpansionZoom(7)).toBe(12);
  expect(nativeModule.getClusterLeaves).toHaveBeenCalledWith(1, 7, 50, 0);
});

test('clearCache clears the ambient tile cache', async () => {
  await nativeMap.clearCache();
  expect(nativeModule.clearAmbientCache).toHaveBeenCalledTimes(1);
});
