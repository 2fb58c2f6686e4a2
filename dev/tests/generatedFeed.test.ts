import { DAY_MS, FUEL_CODES, getDataAge, HOUR_MS, toParisDate } from '@centilitre/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createTemporaryDatabase } from '../database/localDatabases';
import { buildFeedZip } from '../feed/feedFile';
import { createDevServer } from '../server/createDevServer';
import { buildFeedStation, createClient, NOW } from './support/testServer';

// Generating takes seconds, so these tests share one database and run in order.
let database;
let server;
let snapshot;

async function startGeneratedServer(now: number) {
  const options = { databaseUrl: database.url, host: '127.0.0.1', port: 0, now };
  server = createClient(await createDevServer({ ...options, feed: 'generated' }));
  snapshot = await server.getSnapshot();
}

function listPrices() {
  return snapshot.stations.flatMap((station) => Object.values(station.prices));
}

function findRecentDieselPrice() {
  return listPrices().find(
    ({ fuel, updatedAt, previousDayPrice, isOutlier }) =>
      fuel === 'diesel' &&
      !isOutlier &&
      previousDayPrice !== null &&
      updatedAt > snapshot.polledAt - HOUR_MS,
  );
}

beforeAll(async () => {
  database = await createTemporaryDatabase();
  await startGeneratedServer(NOW);
}, 120_000);

afterAll(async () => {
  await server?.stop();
  await database.drop();
});

describe('at start', () => {
  test('has 10,000 stations, nearly all with a brand', () => {
    expect(snapshot.stations).toHaveLength(10_000);
    expect(snapshot.stations.filter((station) => station.brand).length).toBeGreaterThan(9700);
  });

  test('has temporary and permanent closures', () => {
    const kinds = new Set(snapshot.stations.flatMap((station) => station.closure?.kind ?? []));

    expect(kinds).toEqual(new Set(['temporary', 'permanent']));
  });

  test('has one outlier', () => {
    expect(listPrices().filter((price) => price.isOutlier)).toMatchObject([{ price: 0.745 }]);
  });

  test("has 90 days of history that end with yesterday's and today's prices", async () => {
    const { stationId, price, previousDayPrice } = findRecentDieselPrice();
    const { points } = await server.getJson(`/history?stationId=${stationId}&fuel=diesel&days=90`);

    expect(points.length).toBeGreaterThan(70);
    expect(points.slice(-2).map((point) => point.price)).toEqual([previousDayPrice, price]);
  });

  test.each(FUEL_CODES)("has 365 averages of %s that lead to today's", async (fuel) => {
    const { averages } = await server.getJson('/stats?days=365');
    const prices = averages.filter((row) => row.fuel === fuel).map((row) => row.avgPrice);

    expect(prices).toHaveLength(365);
    expect(Math.abs(prices.at(-1) - prices.at(-2))).toBeLessThan(0.01);
  });
});

test('refuses a file of real stations', async () => {
  const zipBytes = await buildFeedZip([buildFeedStation({ id: '35000999' })]);
  const response = await server.post('/dev/feed', zipBytes);

  expect(response.status).toBe(422);
  expect((await response.json()).message).toContain('DEV_FEED=none');
});

describe('after a scheduled poll two days later', () => {
  let editedStationId;

  beforeAll(async () => {
    editedStationId = findRecentDieselPrice().stationId;
    await server.post('/dev/price', { stationId: editedStationId, fuel: 'diesel', price: 2.001 });
    server.clock.setNow(NOW + 2 * DAY_MS);
    await server.runScheduledPoll();
    snapshot = await server.getSnapshot();
  });

  test('prices have changed', () => {
    const newPrices = listPrices().filter((price) => price.updatedAt > NOW + DAY_MS);

    expect(newPrices.length).toBeGreaterThan(10_000);
    expect(getDataAge(snapshot).isFeedFrozen).toBe(false);
  });

  test('an edited price stays', () => {
    expect(snapshot.stationsById.get(editedStationId).prices.diesel.price).toBe(2.001);
  });
});

test('a restart 20 days later has averages for the days between', async () => {
  const restartTime = NOW + 20 * DAY_MS;
  await server.stop();
  await startGeneratedServer(restartTime);
  const { averages } = await server.getJson('/stats?days=30');

  expect(averages).toHaveLength(30 * FUEL_CODES.length);
  expect(averages.at(-1).date).toBe(toParisDate(restartTime));
}, 120_000);
