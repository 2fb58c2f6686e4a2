import { describe, expect, test } from 'vitest';

import {
  buildStation,
  buildWeeklyHours,
  FIXTURE_NOW,
  offsetNorth,
  RENNES,
} from '../../dev/fixtures/stations';
import {
  compareOffers,
  countCombinedGain,
  countFilteredOutOffers,
  DAY_MS,
  detectShortage,
  estimateSaving,
  findNearestOffers,
  listOffers,
  NO_FILTERS,
  suggestWiderRadius,
} from '../src';

const QUERY = { center: RENNES, radiusKm: 10, sortOrder: 'price', now: FIXTURE_NOW };
const PROFILE = { fillVolumeLitres: 50, consumptionPer100Km: 6.5 };
const OUT_OF_STOCK = { outOfStock: true, outOfStockSince: FIXTURE_NOW - DAY_MS };
const STALE = { price: 1.5, updatedAt: FIXTURE_NOW - 8 * DAY_MS };
const CLOSED_NOW = { is24h: false, hours: buildWeeklyHours('07:00-12:00') };
const UNDER_CLOSURE = { closure: { kind: 'temporary', start: '2026-10-01', end: '2026-11-01' } };

/** Each row is `[distanceKm, diesel price, other fields]`; ids count from 1. */
function buildStations(rows) {
  return rows.map(([distanceKm, diesel, fixture], index) =>
    buildStation({
      id: String(index + 1),
      ...offsetNorth(distanceKm),
      prices: { diesel },
      ...fixture,
    }),
  );
}
const listDieselOffers = (rows) => listOffers(buildStations(rows), ['diesel'], FIXTURE_NOW);
const compareRows = (...rows) => compareOffers(listDieselOffers(rows), QUERY);

describe('saving', () => {
  test('is the price difference on a fill, less the fuel of the detour there and back', () => {
    // 50 L × 0.100 − 8 km × 0.065 L/km × 1.700
    expect(estimateSaving(compareRows([1, 1.8], [5, 1.7]), PROFILE).netSaving).toBe(4.12);
  });

  test('is negative when the detour costs more', () => {
    expect(estimateSaving(compareRows([1, 1.705], [9, 1.7]), PROFILE).netSaving).toBe(-1.52);
  });

  test('follows the fill volume and the consumption', () => {
    const profile = { fillVolumeLitres: 20, consumptionPer100Km: 10 };
    expect(estimateSaving(compareRows([1, 1.8], [5, 1.7]), profile).netSaving).toBe(0.64);
  });

  test('is measured against the nearest eligible station', () => {
    const comparison = compareRows([1, STALE], [2, OUT_OF_STOCK], [3, 1.9], [4, 1.8], [5, 1.7]);
    expect(estimateSaving(comparison, PROFILE).nearest.station.id).toBe('3');
  });

  test('is absent when the cheapest station is also the nearest', () => {
    expect(estimateSaving(compareRows([1, 1.7], [5, 1.8]), PROFILE)).toBeNull();
  });
});

describe('shortage', () => {
  const detectAmong = (...rows) => detectShortage(compareRows(...rows), FIXTURE_NOW);
  const buildInStockRows = (count) => Array(count).fill([1, 1.7]);

  test('starts at one station in five', () => {
    expect(detectAmong(...buildInStockRows(4), [1, OUT_OF_STOCK])).toEqual({
      inStockCount: 4,
      stationCount: 5,
    });
  });

  test('is absent at one station in six', () => {
    expect(detectAmong(...buildInStockRows(5), [1, OUT_OF_STOCK])).toBeNull();
  });

  test('is absent in an empty radius', () => {
    expect(detectAmong([11, OUT_OF_STOCK])).toBeNull();
  });

  test('counts a station outside its hours, but not one under a closure', () => {
    expect(detectAmong([1, OUT_OF_STOCK], [1, 1.7, CLOSED_NOW], [1, 1.7, UNDER_CLOSURE])).toEqual({
      inStockCount: 1,
      stationCount: 2,
    });
  });
});

describe('nearest station', () => {
  const findAmong = (...rows) => findNearestOffers(listDieselOffers(rows), RENNES, FIXTURE_NOW);

  test('is found at any distance', () => {
    expect(findAmong([300, 1.6], [120, 1.9]).nearestSeller.distanceKm).toBeCloseTo(120);
  });

  test('is neither out of stock nor under a closure', () => {
    expect(
      findAmong([20, OUT_OF_STOCK], [30, 1.7, UNDER_CLOSURE], [40, 1.7]).nearestSeller.station.id,
    ).toBe('3');
  });

  test('may be closed now, while the nearest eligible one is not', () => {
    const { nearestSeller, nearestEligible } = findAmong([20, 1.7, CLOSED_NOW], [30, 1.7]);
    expect([nearestSeller.station.id, nearestEligible.station.id]).toEqual(['1', '2']);
  });
});

test.each([
  [5, 8, 10],
  [5, 18, 20],
  [10, 120, 50],
  [10, Infinity, 50],
  [50, 120, null],
])('from %s km, a station at %s km suggests a radius of %s', (radiusKm, distanceKm, expected) => {
  expect(suggestWiderRadius(radiusKm, distanceKm)).toBe(expected);
});

describe('filters as the cause of an empty ranking', () => {
  test('they are the cause when they hide an eligible station', () => {
    expect(countFilteredOutOffers(compareRows([1, STALE]), compareRows([1, STALE], [2, 1.7]))).toBe(
      1,
    );
  });

  test('they are the cause when they hide every station', () => {
    expect(countFilteredOutOffers(compareRows(), compareRows([1, STALE]))).toBe(1);
  });

  test('they are not the cause when clearing them would rank nothing more', () => {
    expect(
      countFilteredOutOffers(compareRows([1, STALE]), compareRows([1, STALE], [2, STALE])),
    ).toBe(0);
  });
});

describe('proposing SP95 and E10 together', () => {
  function countGain(fuels, filters = NO_FILTERS) {
    const stations = buildStations(fuels.map((fuel) => [1, null, { prices: { [fuel]: 1.8 } }]));
    const comparison = compareOffers(listOffers(stations, ['sp95'], FIXTURE_NOW), QUERY);
    return countCombinedGain(comparison, stations, filters, QUERY);
  }

  test('counts the added stations when they double the choice', () => {
    expect(countGain(['sp95', 'e10', 'e10'])).toBe(2);
  });

  test('stays silent when they add little', () => {
    expect(countGain(['sp95', 'sp95', 'e10'])).toBe(0);
  });

  test('ignores stations that the filters hide', () => {
    expect(countGain(['e10'], { ...NO_FILTERS, roadType: 'motorway' })).toBe(0);
  });
});
