import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildStation, buildWeeklyHours, FIXTURE_NOW } from '../../dev/fixtures/stations';
import {
  applySnapshotBodies,
  decodeSnapshot,
  encodeSnapshot,
  encodeSnapshotChanges,
  FUEL_CODES,
  MINUTE_MS,
} from '../src';

const header = { version: 'a', polledAt: FIXTURE_NOW, newestPriceAt: FIXTURE_NOW };
const nextHeader = { ...header, version: 'b', polledAt: FIXTURE_NOW + 10 * MINUTE_MS };

const euros = fc.option(fc.integer({ min: 500, max: 5000 }).map((milli) => milli / 1000));
const instant = fc.option(
  fc.integer({ min: -1_000_000, max: 100 }).map((minutes) => FIXTURE_NOW + minutes * MINUTE_MS),
);
const degrees = fc.integer({ min: -500_000, max: 5_200_000 }).map((scaled) => scaled / 100_000);
const fuelPrice = fc.record({
  price: euros,
  updatedAt: instant,
  outOfStock: fc.boolean(),
  outOfStockSince: instant,
  isOutlier: fc.boolean(),
  previousDayPrice: euros,
});
const station = fc
  .record({
    id: fc.constantFrom('5100009', '35000001', '35000002', '75001007', '89100001'),
    name: fc.option(fc.string({ unit: 'grapheme' })),
    brand: fc.option(fc.constantFrom('Avia', 'E.Leclerc')),
    postcode: fc.constantFrom('05100', '35000'),
    lat: degrees,
    lon: degrees,
    isMotorway: fc.boolean(),
    is24h: fc.boolean(),
    hours: fc.constantFrom([], buildWeeklyHours('08:00-12:00')),
    services: fc.subarray(['Wifi', 'Bar', 'Douches']),
    closure: fc.option(fc.constant({ kind: 'temporary', start: '2026-01-01', end: null })),
    delistedAt: instant,
    prices: fc.dictionary(fc.constantFrom(...FUEL_CODES), fuelPrice),
  })
  .map(buildStation);
const stationList = fc
  .uniqueArray(station, { selector: ({ id }) => id })
  .map((stations) => stations.sort((first, second) => (first.id < second.id ? -1 : 1)));

function encodePriceChange(baseVersion, id) {
  const { prices } = buildStation({ id, prices: { diesel: 1.5 } });
  const stationChanges = [{ id, details: null, prices, removedFuels: ['e10'] }];
  return encodeSnapshotChanges(nextHeader, { baseVersion, stationChanges, removedStationIds: [] });
}

const buildBase = () =>
  decodeSnapshot(
    encodeSnapshot(header, [
      buildStation({ id: '1', prices: { diesel: 1.8, e10: 1.9, sp98: 2 } }),
      buildStation({ id: '2' }),
    ]),
  );

test('decoding an encoded snapshot returns its stations', () => {
  fc.assert(
    fc.property(stationList, (stations) => {
      const body = JSON.parse(JSON.stringify(encodeSnapshot(header, stations)));
      expect(decodeSnapshot(body).stations).toEqual(stations);
    }),
    { seed: 1 },
  );
});

test('decodeSnapshot lists prices in euros with times to the minute', () => {
  const diesel = { price: 2.389, updatedAt: Date.parse('2026-10-06T12:40:28Z') };
  const { prices } = decodeSnapshot(encodeSnapshot(header, [buildStation({ prices: { diesel } })]));
  expect(prices).toMatchObject([{ price: 2.389, updatedAt: Date.parse('2026-10-06T12:40:00Z') }]);
});

test('a change replaces, removes and keeps the fuels of a station', () => {
  const snapshot = applySnapshotBodies(buildBase(), [encodePriceChange('a', '1')]);
  const prices = Object.values(snapshot.stationsById.get('1').prices);
  expect(prices.map(({ fuel, price }) => `${fuel} ${price}`)).toEqual(['diesel 1.5', 'sp98 2']);
});

test('a change does not modify its base', () => {
  const base = buildBase();
  applySnapshotBodies(base, [encodePriceChange('a', '1')]);
  expect(base).toEqual(buildBase());
});

test('an unchanged station keeps its identity', () => {
  const base = buildBase();
  const snapshot = applySnapshotBodies(base, [encodePriceChange('a', '1')]);
  expect(snapshot.stationsById.get('2')).toBe(base.stationsById.get('2'));
});

test('a full body replaces the base', () => {
  const body = encodeSnapshot(nextHeader, [buildStation({ id: '3' })]);
  expect([...applySnapshotBodies(buildBase(), [body]).stationsById.keys()]).toEqual(['3']);
});

test('a change to another version is rejected', () => {
  expect(() => applySnapshotBodies(buildBase(), [encodePriceChange('z', '1')])).toThrow(
    'baseVersion must be a, received z',
  );
});

test.each([
  ['an HTML page', '<html></html>'],
  ['another format', { ...encodeSnapshot(header, []), format: 2 }],
])('%s is rejected', (_description, body) => {
  expect(() => decodeSnapshot(body)).toThrow('invalid snapshot body');
});
