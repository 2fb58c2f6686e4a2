import { describe, expect, test } from 'vitest';

import { writeNationalAverages, writeStationHistory } from '../../src/history/historyStore';
import {
  buildDieselStation,
  buildFeedStation,
  buildOtherStations,
  buildOutOfStockStation,
  buildPrice,
  STATION_ID,
} from '../support/feedFixtures';
import { createTestRelay } from '../support/testRelay';

const price = buildDieselStation;

/** Polls each state of the station at the time that is its key. */
async function pollStates(statesByTime: Record<string, ReturnType<typeof price> | null>) {
  const relay = await createTestRelay();
  for (const [time, station] of Object.entries(statesByTime)) {
    await relay.poll([...(station ? [station] : []), ...buildOtherStations(100, time)], time);
  }
  return relay;
}

describe('GET /history', () => {
  test('gives the points in the shape of the data model', async () => {
    const relay = await pollStates({ '2026-10-14 14:00': price(1.8) });
    expect(await relay.getJson(`/history?stationId=${STATION_ID}&fuel=diesel&days=7`)).toEqual({
      points: [{ stationId: STATION_ID, fuel: 'diesel', date: '2026-10-14', price: 1.8 }],
    });
  });

  test('keeps the last price of each Paris day', async () => {
    const relay = await pollStates({
      '2026-10-14 14:00': price(1.8),
      '2026-10-14 23:51': price(1.75, '2026-10-14 23:40'),
      '2026-10-15 00:01': price(1.7, '2026-10-15 00:00'),
    });
    expect(await relay.getHistory()).toEqual({ '2026-10-14': 1.75, '2026-10-15': 1.7 });
  });

  test.each(['2026-10-15 00:01', '2026-10-15 00:11'])(
    'dates a 23:59 price that is first seen at %s to the day before',
    async (time) => {
      const relay = await pollStates({
        '2026-10-14 23:51': price(1.8),
        '2026-10-15 00:01': price(1.8),
        [time]: price(1.7, '2026-10-14 23:59'),
      });
      expect(await relay.getHistory()).toEqual({ '2026-10-14': 1.7, '2026-10-15': 1.7 });
    },
  );

  test.each([
    ['23-hour', '2027-03-27', '2027-03-28', '2027-03-29'],
    ['25-hour', '2026-10-24', '2026-10-25', '2026-10-26'],
  ])('gives a %s day one point', async (_, eve, date, nextDate) => {
    const times = [`${eve} 23:51`, `${date} 00:11`, `${date} 23:51`, `${nextDate} 00:11`];
    const relay = await pollStates(
      Object.fromEntries(times.map((time, index) => [time, price(1.9 - index / 10, time)])),
    );
    expect(await relay.getHistory()).toEqual({ [eve]: 1.9, [date]: 1.7, [nextDate]: 1.6 });
  });

  test('gives an unchanged price a point on each day of a downtime', async () => {
    const relay = await pollStates({
      '2026-10-14 14:00': price(1.8),
      '2026-10-24 09:00': price(1.8),
    });
    expect(Object.values(await relay.getHistory())).toEqual(Array(11).fill(1.8));
  });

  test('starts a price that changed during a downtime at its own date', async () => {
    const relay = await pollStates({
      '2026-10-14 14:00': price(1.8),
      '2026-10-18 09:00': price(1.7, '2026-10-16 08:00'),
    });
    expect(await relay.getHistory()).toEqual({
      '2026-10-14': 1.8,
      '2026-10-16': 1.7,
      '2026-10-17': 1.7,
      '2026-10-18': 1.7,
    });
  });

  test.each([
    ['a shortage', buildOutOfStockStation('2026-10-15 08:00')],
    ['a delisting', null],
  ])('leaves a gap for %s', async (_, station) => {
    const relay = await pollStates({
      '2026-10-14 14:00': price(1.8),
      '2026-10-15 09:00': station,
      '2026-10-16 09:00': price(1.7, '2026-10-16 08:00'),
    });
    expect(await relay.getHistory()).toEqual({ '2026-10-14': 1.8, '2026-10-16': 1.7 });
  });

  test('keeps the last valid price in place of an outlier', async () => {
    const relay = await pollStates({
      '2026-10-14 14:00': price(1.8),
      '2026-10-14 15:00': price(0.745, '2026-10-14 14:30'),
      '2026-10-15 09:00': price(0.745, '2026-10-14 14:30'),
    });
    expect(await relay.getHistory()).toEqual({ '2026-10-14': 1.8, '2026-10-15': 1.8 });
  });

  test('counts today in days', async () => {
    const relay = await pollStates({
      '2026-10-14 14:00': price(1.8),
      '2026-10-18 09:00': price(1.8),
    });
    expect(Object.keys(await relay.getHistory(2))).toEqual(['2026-10-17', '2026-10-18']);
  });

  test('gives no point after the last poll', async () => {
    const relay = await pollStates({ '2026-10-14 14:00': price(1.8) });
    relay.setTime('2026-10-17 09:00');
    expect(await relay.getHistory()).toEqual({ '2026-10-14': 1.8 });
  });

  test('answers 404 for an unknown station', async () => {
    const relay = await pollStates({ '2026-10-14 14:00': price(1.8) });
    const response = await relay.server.inject('/history?stationId=1&fuel=diesel&days=7');
    expect([response.statusCode, response.json().code]).toEqual([404, 'station_not_found']);
  });
});

describe('previousDayPrice', () => {
  test('is null on the first day', async () => {
    const relay = await pollStates({ '2026-10-14 14:00': price(1.8) });
    expect((await relay.getPrice())?.previousDayPrice).toBeNull();
  });

  test("stays at yesterday's last price through today's changes", async () => {
    const relay = await pollStates({
      '2026-10-14 14:00': price(1.8),
      '2026-10-15 09:00': price(1.7, '2026-10-15 08:00'),
      '2026-10-15 11:00': price(1.6, '2026-10-15 10:00'),
    });
    expect(await relay.getPrice()).toMatchObject({ price: 1.6, previousDayPrice: 1.8 });
  });
});

describe('GET /stats', () => {
  test('averages the prices that are in stock, not stale and not outliers', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildDieselStation(3), ...buildOtherStations(99)]);
    await relay.poll([
      buildOutOfStockStation(),
      buildFeedStation({ id: '35000002', prices: [buildPrice(1.5, '2026-10-07 14:00')] }),
      buildFeedStation({ id: '35000003', prices: [buildPrice(0.745)] }),
      buildFeedStation({ id: '35000004', prices: [buildPrice(2.5)] }),
      ...buildOtherStations(99),
    ]);
    expect(await relay.getJson('/stats?days=30')).toEqual({
      averages: [{ fuel: 'diesel', date: '2026-10-14', avgPrice: 2.005, stationCount: 100 }],
    });
  });

  test("gives each polled day its last poll's average", async () => {
    const relay = await createTestRelay();
    for (const [time, euros] of [
      ['2026-10-14 14:00', 1.9],
      ['2026-10-14 23:51', 1.8],
      ['2026-10-17 00:01', 1.7],
    ] as const) {
      await relay.poll([price(euros, time)], time);
      await relay.getJson('/stats?days=30');
    }
    expect((await relay.getJson('/stats?days=30')).averages).toMatchObject([
      { date: '2026-10-14', avgPrice: 1.8 },
      { date: '2026-10-17', avgPrice: 1.7 },
    ]);
  });
});

test('the first poll of a day prunes what is older than 365 days', async () => {
  const relay = await pollStates({ '2026-10-14 14:00': price(1.8) });
  const { sql, pool } = relay.database;
  const series = { fuel: 'diesel', startDate: '2025-10-15' } as const;
  await writeStationHistory(sql, [
    { ...series, stationId: STATION_ID, pricesMilli: [1500, 1600, 1700] },
    { ...series, stationId: '1', pricesMilli: [1500] },
  ]);
  await writeNationalAverages(sql, [
    { fuel: 'lpg', date: '2025-10-15', averageMilli: 990, stationCount: 1 },
  ]);
  await relay.poll([price(1.8), ...buildOtherStations(100)], '2026-10-15 00:01');

  expect(await relay.getHistory()).toEqual({
    '2025-10-16': 1.6,
    '2025-10-17': 1.7,
    '2026-10-14': 1.8,
    '2026-10-15': 1.8,
  });
  const expiredRows = await pool.query(`
    select from station_history where 1500 = any(prices_milli)
    union all select from national_average where fuel = 'lpg'`);
  expect(expiredRows.rowCount).toBe(0);
});

test.each([
  ['/history?fuel=diesel&days=7', 'stationId'],
  ['/history?stationId=abc&fuel=diesel&days=7', 'stationId'],
  ['/history?stationId=1&fuel=petrol&days=7', 'fuel'],
  ['/history?stationId=1&fuel=diesel&days=366', 'days'],
  ['/stats?days=0', 'days'],
  ['/stats', 'days'],
])('%s answers 400 naming %s', async (url, parameterName) => {
  const response = await (await createTestRelay()).server.inject(url);
  expect(response.statusCode).toBe(400);
  expect(response.json()).toEqual({
    code: 'invalid_request',
    message: expect.stringMatching(`^${parameterName}: `),
  });
});
