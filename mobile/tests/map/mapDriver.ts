import { createExpression } from '@maplibre/maplibre-gl-style-spec';
import { act } from 'expo-router/testing-library';

import { buildStation, offsetNorth } from '../../../dev/fixtures/stations';
import { advanceTime } from '../support/renderApp';

export function buildNearbyStation(id, distanceKm, prices, details = {}) {
  return buildStation({
    id,
    address: `Street ${id}`,
    ...offsetNorth(distanceKm),
    prices,
    ...details,
  });
}

export function evaluateExpression(expression, properties) {
  const { value } = createExpression(expression, 'expression');
  return value.evaluate({ zoom: 10 }, { type: 'Point', properties });
}

function getSource(map, sourceId) {
  return map.props.sources.find(({ id }) => id === sourceId);
}

export function listFeatures(map, sourceId) {
  return JSON.parse(getSource(map, sourceId).data).features;
}

/** Returns `{ [stationId]: 'label image' }`, as a renderer would draw the unclustered pins. */
export function readPins(map) {
  const { layout } = getSource(map, 'pins').layers.find(({ id }) => id === 'station-pills');
  const entries = listFeatures(map, 'pins').map(({ properties }) => [
    properties.id,
    `${properties.label} ${evaluateExpression(layout['icon-image'], properties)}`,
  ]);
  return Object.fromEntries(entries);
}

export async function panMap(map, point, zoom = 12) {
  act(() => map.props.onCameraSettle({ ...point, zoom }, true));
  await advanceTime();
}

async function pressFeature(map, feature, clusterQueries = {}) {
  const [lon, lat] = feature.geometry.coordinates;
  await act(() =>
    map.props.onFeaturePress({ point: { lon, lat }, features: [feature], ...clusterQueries }),
  );
  await advanceTime(1000);
}

export function pressPin(map, stationId) {
  const feature = listFeatures(map, 'pins').find(({ properties }) => properties.id === stationId);
  return pressFeature(map, feature);
}

/** Presses a cluster of all the stations, which splits at `expansionZoom`. */
export function pressCluster(map, expansionZoom) {
  const leaves = listFeatures(map, 'pins');
  return pressFeature(
    map,
    { ...leaves[0], properties: { cluster_id: 7 } },
    { getClusterExpansionZoom: async () => expansionZoom, getClusterLeaves: async () => leaves },
  );
}
