import { expect, test } from 'vitest';

import { buildStation, FIXTURE_NOW, offsetNorth, RENNES } from '../../dev/fixtures/stations';
import { compareOffers, computeDistanceKm, DAY_MS, listOffers } from '../src';

const buildStationAt = (id, distanceKm, diesel, fixture = {}) =>
  buildStation({ id, ...offsetNorth(distanceKm), prices: { diesel }, ...fixture });
const listIds = (offers) => offers.map((offer) => offer.station.id);

function compareStations(stations, sortOrder = 'price') {
  const offers = listOffers(stations, ['diesel'], FIXTURE_NOW);
  return compareOffers(offers, { center: RENNES, radiusKm: 10, sortOrder, now: FIXTURE_NOW });
}

test('Paris to Lyon is 392 km', () => {
  const distanceKm = computeDistanceKm(
    { lat: 48.8567, lon: 2.3508 },
    { lat: 45.7597, lon: 4.8422 },
  );
  expect(distanceKm).toBeCloseTo(392.2, 0);
});

test('a cheaper station outside the radius is ignored', () => {
  const { cheapest } = compareStations([
    buildStationAt('1', 9.9, 1.8),
    buildStationAt('2', 10.1, 1.6),
  ]);
  expect(cheapest.station.id).toBe('1');
});

test('a price tie goes to the nearer station', () => {
  const { cheapest } = compareStations([buildStationAt('1', 5, 1.7), buildStationAt('2', 2, 1.7)]);
  expect(cheapest.station.id).toBe('2');
});

test('a tie on price and distance goes to the numerically lower id', () => {
  const stations = [buildStationAt('10000001', 2, 1.7), buildStationAt('9000001', 2, 1.7)];
  expect(compareStations(stations).cheapest.station.id).toBe('9000001');
});

test('sorting by distance reorders all but the cheapest station', () => {
  const stations = [
    buildStationAt('1', 9, 1.6),
    buildStationAt('2', 5, 1.7),
    buildStationAt('3', 1, 1.8),
  ];
  const { cheapest, ranked } = compareStations(stations, 'distance');
  expect(listIds([cheapest, ...ranked])).toEqual(['1', '3', '2']);
});

test('ineligible stations go to their sections and are never cheapest', () => {
  const comparison = compareStations([
    buildStationAt('1', 1, { price: 0.745, isOutlier: true }),
    buildStationAt('2', 1, { price: 1.5, updatedAt: FIXTURE_NOW - 8 * DAY_MS }),
    buildStationAt('3', 1, { outOfStock: true, outOfStockSince: FIXTURE_NOW }),
    buildStationAt('4', 1, 1.5, { closure: { kind: 'temporary', start: '2026-10-01', end: null } }),
  ]);
  expect(comparison.cheapest).toBeNull();
  const sections = [comparison.outdated, comparison.outOfStock, comparison.closed];
  expect(sections.map(listIds)).toEqual([['2', '1'], ['3'], ['4']]);
});

test.each([
  ['a permanent closure', { kind: 'permanent', start: '2026-10-01', end: null }],
  ['an open-ended closure over a year old', { kind: 'temporary', start: '2025-10-01', end: null }],
])('%s never appears', (_description, closure) => {
  expect(compareStations([buildStationAt('1', 1, 1.5, { closure })]).closed).toEqual([]);
});
