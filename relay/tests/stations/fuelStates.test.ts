import { describe, expect, test } from 'vitest';

import {
  buildDieselStation,
  buildFeedStation,
  buildOtherStations,
  buildOutOfStockStation,
  buildShortage,
  DEFAULT_TIME,
  toInstant,
} from '../support/feedFixtures';
import { createTestRelay } from '../support/testRelay';

const LATER_TIME = '2026-10-14 14:10';
const STALE_TIME = '2026-10-07 14:10';
const NOT_SOLD_STATION = buildFeedStation({ shortages: [buildShortage('definitive')] });

describe('snapshot', () => {
  test('keeps the last price during a shortage', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildDieselStation(1.8)]);
    await relay.poll([buildOutOfStockStation(LATER_TIME)], LATER_TIME);
    expect(await relay.getPrice()).toMatchObject({
      price: 1.8,
      updatedAt: toInstant(DEFAULT_TIME),
      outOfStock: true,
      outOfStockSince: toInstant(LATER_TIME),
    });
  });

  test('continues a shortage whose entry vanishes', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildOutOfStockStation()]);
    await relay.poll([buildFeedStation()], LATER_TIME);
    expect(await relay.getPrice()).toMatchObject({ price: null, outOfStock: true });
  });

  test('ends a shortage when the fuel is declared not sold', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildOutOfStockStation()]);
    await relay.poll([NOT_SOLD_STATION]);
    expect((await relay.getStation())?.prices).toEqual({});
  });

  test('removes a price that vanishes', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildDieselStation(1.8)]);
    await relay.poll([buildFeedStation()]);
    expect((await relay.getStation())?.prices).toEqual({});
  });

  test('keeps the stored price when the new one is out of range', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildDieselStation(1.8)]);
    await relay.poll([buildDieselStation(7.915, LATER_TIME)], LATER_TIME);
    expect(await relay.getPrice()).toMatchObject({
      price: 1.8,
      updatedAt: toInstant(DEFAULT_TIME),
    });
  });

  test('keeps a stale price with its time', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildDieselStation(1.8, '2026-09-28 11:45')]);
    expect((await relay.getPrice())?.updatedAt).toBe(toInstant('2026-09-28 11:45'));
  });

  test.each([
    [0.745, 99, true],
    [0.745, 98, false],
    [1.399, 99, true],
    [1.4, 99, false],
    [3.5, 99, false],
    [3.501, 99, true],
  ])('gives %s among %s other prices of 2.000 isOutlier %s', async (price, count, isOutlier) => {
    const relay = await createTestRelay();
    await relay.poll([buildDieselStation(price), ...buildOtherStations(count)]);
    expect(await relay.getPrice()).toMatchObject({ price, isOutlier });
  });

  test('leaves stale prices out of the median', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildDieselStation(0.745), ...buildOtherStations(100, '2026-10-01 08:00')]);
    expect((await relay.getPrice())?.isOutlier).toBe(false);
  });
});

describe('events', () => {
  const [price, outOfStock] = [buildDieselStation, buildOutOfStockStation()];

  test.each([
    ['a first price', [price(1.8)], 0, 0],
    ['a drop of exactly 0.005', [price(1.694), price(1.689)], 1, 0],
    ['a drop of 0.004', [price(1.694), price(1.69)], 0, 0],
    ['two drops of 0.003', [price(1.694), price(1.691), price(1.688)], 0, 0],
    ['a rise', [price(1.694), price(1.8)], 0, 0],
    ['a drop from a stale price', [price(1.8, STALE_TIME), price(1.7)], 1, 0],
    ['a drop to a stale price', [price(1.8, STALE_TIME), price(1.7, STALE_TIME)], 0, 0],
    ['a drop to an outlier', [price(1.8), price(0.745)], 0, 0],
    ['the correction of a high outlier', [price(1.8), price(3.8), price(1.8)], 0, 0],
    ['a drop that follows an outlier', [price(1.8), price(0.745), price(1.79)], 1, 0],
    ['a restock with no stored price', [outOfStock, price(1.8)], 0, 1],
    ['a restock at a lower price', [price(1.8), outOfStock, price(1.7)], 0, 1],
    ['a restock after the entry vanished', [outOfStock, buildFeedStation(), price(1.8)], 0, 1],
    ['a restock at an outlier', [outOfStock, price(0.745)], 0, 0],
    ['a shortage that becomes not sold', [outOfStock, NOT_SOLD_STATION], 0, 0],
    ['a fuel that is sold again', [price(1.8), NOT_SOLD_STATION, price(1.7)], 0, 0],
  ])('%s', async (_, states, priceDropCount, restockCount) => {
    const relay = await createTestRelay();
    const results = [];
    for (const station of states) {
      results.push(await relay.poll([station, ...buildOtherStations(100)], LATER_TIME));
    }
    expect(results.at(-1)).toMatchObject({ priceDropCount, restockCount });
  });
});
