import { describe, expect, test } from 'vitest';

import { buildStation, buildWeeklyHours, FIXTURE_NOW } from '../../dev/fixtures/stations';
import {
  computePriceTerciles,
  DAY_MS,
  getPriceTier,
  listOffers,
  matchesFilters,
  NO_FILTERS,
} from '../src';

const closure = { kind: 'temporary', start: '2026-10-01', end: null };
const buildShortage = (ageDays) => ({
  outOfStock: true,
  outOfStockSince: FIXTURE_NOW - ageDays * DAY_MS,
});
const stalePrice = { updatedAt: FIXTURE_NOW - 8 * DAY_MS };
const findOffer = (fixture, fuels = ['diesel']) =>
  listOffers([buildStation(fixture)], fuels, FIXTURE_NOW)[0];

describe('listOffers', () => {
  test.each([
    ['a fresh price', {}, 'eligible'],
    ['unknown hours', { is24h: false }, 'eligible'],
    ['an 8-day-old price', { prices: { diesel: stalePrice } }, 'stale'],
    ['an outlier', { prices: { diesel: { isOutlier: true } } }, 'outlier'],
    ['a 29-day shortage', { prices: { diesel: buildShortage(29) } }, 'outOfStock'],
    ['hours that exclude now', { is24h: false, hours: buildWeeklyHours('06:00-12:00') }, 'closed'],
    ['an active closure', { closure }, 'closed'],
    ['a closure and unknown fuels', { closure, prices: {} }, 'closed'],
    ['a closure that ends today', { closure: { ...closure, end: '2026-10-14' } }, 'closed'],
    ['a closure that has ended', { closure: { ...closure, end: '2026-10-13' } }, 'eligible'],
    ['a future closure', { closure: { ...closure, start: '2026-10-15' } }, 'eligible'],
  ])('classifies a station with %s', (_description, fixture, expectedStatus) => {
    expect(findOffer(fixture).status).toBe(expectedStatus);
  });

  test.each([
    ['does not sell the fuel', { prices: { e10: 1.7 } }],
    ['has had a shortage for 30 days', { prices: { diesel: buildShortage(30) } }],
    ['is delisted', { delistedAt: FIXTURE_NOW }],
    ['is under a closure and sold other fuels', { closure, prices: { e10: 1.7 } }],
  ])('omits a station that %s', (_description, fixture) => {
    expect(findOffer(fixture)).toBeUndefined();
  });

  test('a shortage has no price although the last one is retained', () => {
    expect(findOffer({ prices: { diesel: buildShortage(1) } }).priceMilli).toBeNull();
  });

  test('with two fuels, the cheaper one is offered', () => {
    const offer = findOffer({ prices: { sp95: 1.85, e10: 1.8 } }, ['sp95', 'e10']);
    expect(offer.fuelPrice.fuel).toBe('e10');
  });

  test('with two fuels, a current price wins over a cheaper stale one', () => {
    const prices = { sp95: 1.85, e10: { ...stalePrice, price: 1.6 } };
    expect(findOffer({ prices }, ['sp95', 'e10']).fuelPrice.fuel).toBe('sp95');
  });
});

describe('price terciles', () => {
  const computeTerciles = (prices) =>
    computePriceTerciles(prices.map((diesel) => findOffer({ prices: { diesel } })));
  const listTiers = (prices) =>
    prices.map((price) => getPriceTier(price * 1000, computeTerciles(prices)));

  test('six prices give two of each tier', () => {
    expect(listTiers([1, 1.25, 1.5, 1.75, 2, 2.25]).join()).toBe('low,low,middle,middle,high,high');
  });

  test('equal prices share a tier', () => {
    expect(listTiers([2.25, 2.25, 2.25])).toEqual(['low', 'low', 'low']);
  });

  test('stale prices and outliers take no part', () => {
    expect(computeTerciles([stalePrice, { isOutlier: true }])).toBeNull();
  });
});

describe('matchesFilters', () => {
  const station = buildStation({ brand: 'Avia', is24h: false, services: ['Wifi', 'Bar'] });

  test.each([
    [{}, true],
    [{ brands: ['Esso', 'Avia'] }, true],
    [{ brands: ['Esso'] }, false],
    [{ requires24h: true }, false],
    [{ roadType: 'motorway' }, false],
    [{ roadType: 'offMotorway' }, true],
    [{ services: ['Wifi', 'Bar'] }, true],
    [{ services: ['Wifi', 'Douches'] }, false],
  ])('%j gives %s', (filters, expected) => {
    expect(matchesFilters(station, { ...NO_FILTERS, ...filters })).toBe(expected);
  });
});
