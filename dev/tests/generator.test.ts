import { FRANCE_BOUNDS, isInBounds, isStale, MINUTE_MS } from '@centilitre/domain';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { expect, test } from 'vitest';

import { generateStations } from '../generator/generateStations';
import { loadFranceOutline } from '../generator/towns';

const now = Date.parse('2026-10-14T12:20:00Z');
const stations = generateStations({ now });
const prices = stations.flatMap((station) => station.prices);

function computeMeanDieselPrice(selectedStations) {
  const dieselPrices = selectedStations
    .flatMap((station) => station.prices)
    .filter(({ fuel }) => fuel === 'diesel');
  return dieselPrices.reduce((sum, { price }) => sum + price, 0) / dieselPrices.length;
}

test('the same seed gives the same stations', () => {
  const options = { now, seed: 7, stationCount: 50 };

  expect(generateStations(options)).toEqual(generateStations(options));
});

test('another seed gives other stations', () => {
  const options = { now, stationCount: 50 };

  expect(generateStations({ ...options, seed: 7 })).not.toEqual(generateStations(options));
});

test('the 10,000 ids are unique', () => {
  expect(new Set(stations.map(({ id }) => id)).size).toBe(10_000);
});

test('an id is the five-digit postcode without its leading zero, then three digits', () => {
  const invalidStations = stations.filter(
    ({ id, postcode }) => !/^\d{5}$/.test(postcode) || id.slice(0, -3) !== String(Number(postcode)),
  );

  expect(invalidStations).toEqual([]);
});

test('every station is within the bounds of the feed', () => {
  expect(stations.filter((station) => !isInBounds(station, FRANCE_BOUNDS))).toEqual([]);
});

test('only the centres of a few coastal and border towns lie outside the outline', () => {
  const outline = loadFranceOutline();
  const outsideStations = stations.filter(
    ({ lon, lat }) => !booleanPointInPolygon([lon, lat], outline),
  );

  expect(outsideStations.length).toBeLessThan(100);
});

test('every department has stations', () => {
  expect(new Set(stations.map(({ postcode }) => postcode.slice(0, 2))).size).toBe(95);
});

test('Corsica sells only diesel and SP95', () => {
  const corsicanFuels = stations
    .filter(({ postcode }) => postcode.startsWith('20'))
    .flatMap((station) => station.prices.map(({ fuel }) => fuel));

  expect(new Set(corsicanFuels)).toEqual(new Set(['diesel', 'sp95']));
});

test('about a quarter of the prices are stale', () => {
  const staleCount = prices.filter(({ updatedAt }) => isStale(updatedAt, now)).length;

  expect(staleCount / prices.length).toBeCloseTo(0.25, 1);
});

test('no price is dated in the future', () => {
  expect(prices.filter(({ updatedAt }) => updatedAt > now)).toEqual([]);
});

test('motorway diesel costs over 10 cents more than supermarket diesel', () => {
  const motorwayPrice = computeMeanDieselPrice(stations.filter(({ isMotorway }) => isMotorway));
  const supermarketPrice = computeMeanDieselPrice(
    stations.filter(({ brand }) => brand === 'Intermarché'),
  );

  expect(motorwayPrice - supermarketPrice).toBeGreaterThan(0.1);
});

test('some stations share their coordinates', () => {
  const positionCount = new Set(stations.map(({ lat, lon }) => `${lat},${lon}`)).size;

  expect(stations.length - positionCount).toBeGreaterThan(10);
});

test('all 27 services appear', () => {
  expect(new Set(stations.flatMap(({ services }) => services)).size).toBe(27);
});

test('ten minutes update tens of stations, not thousands', () => {
  const updatedStations = generateStations({ now: now + 10 * MINUTE_MS }).filter((station) =>
    station.prices.some(({ updatedAt }) => updatedAt > now),
  );

  expect(updatedStations.length).toBeGreaterThan(10);
  expect(updatedStations.length).toBeLessThan(200);
});
