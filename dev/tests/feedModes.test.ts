import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@centilitre/domain';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { buildFeedZip } from '../feed/feedFile';
import { parseFeedMode } from '../server/feedModes';
import {
  buildFeedStation,
  createTestDatabase,
  NOW,
  startServer,
  STATION_ID,
} from './support/testServer';

async function writeTemporaryFile(content: Buffer | string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'centilitre-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'input');
  await writeFile(filePath, content);
  return filePath;
}

async function writeOldFeed() {
  const station = buildFeedStation({
    prices: [
      { fuel: 'diesel', price: 1.789, updatedAt: '2025-02-07 08:00:00' },
      { fuel: 'e10', price: 1.739, updatedAt: '2025-02-07 05:00:00' },
    ],
    shortages: [{ fuel: 'sp95', type: 'temporaire', since: '2025-02-05 08:00:00' }],
  });
  return { zipPath: await writeTemporaryFile(await buildFeedZip([station])) };
}

async function startWithUploadedFeed(databaseUrl: string) {
  const server = await startServer({ databaseUrl });
  await server.post('/dev/feed', await buildFeedZip([buildFeedStation()]));
  return server;
}

test.each([
  [undefined, 'generated'],
  ['', 'generated'],
  ['live', 'live'],
  ['none', 'none'],
  ['data/feed.zip', { zipPath: path.resolve('/home/data/feed.zip') }],
])('DEV_FEED=%s selects %j', (text, expectedMode) => {
  expect(parseFeedMode(text, '/home')).toEqual(expectedMode);
});

describe('none', () => {
  test('has no snapshot at first', async () => {
    const server = await startServer();

    expect((await server.get('/snapshot')).status).toBe(503);
  });

  test('serves the stored snapshot after a restart on the same database', async () => {
    const databaseUrl = await createTestDatabase();
    await (await startWithUploadedFeed(databaseUrl)).stop();
    const server = await startServer({ databaseUrl });

    expect((await server.getStation()).prices.diesel.price).toBe(1.789);
  });
});

describe("a ZIP's path", () => {
  test('dates the newest price now and keeps the intervals', async () => {
    const server = await startServer({ feed: await writeOldFeed() });
    const { diesel, e10, sp95 } = (await server.getStation()).prices;

    expect(Math.abs(diesel.updatedAt - NOW)).toBeLessThanOrEqual(MINUTE_MS);
    expect(diesel.updatedAt - e10.updatedAt).toBe(3 * HOUR_MS);
    expect(diesel.updatedAt - sp95.outOfStockSince).toBe(2 * DAY_MS);
  });

  test('restarts after an edit with a clock in the future', async () => {
    const options = { databaseUrl: await createTestDatabase(), feed: await writeOldFeed() };
    const firstServer = await startServer({ ...options, now: NOW + 30 * DAY_MS });
    await firstServer.post('/dev/price', { stationId: STATION_ID, fuel: 'diesel', price: 1.5 });
    await firstServer.stop();
    const server = await startServer(options);

    expect((await server.getStation()).prices.diesel.price).toBe(1.789);
  });

  test('imports the names at start', async () => {
    const namesPath = await writeTemporaryFile(
      `ref:FR:prix-carburants,brand,name,operator,branch\n${STATION_ID},Avia,Avia,,\n`,
    );
    const server = await startServer({ feed: await writeOldFeed(), namesPath });

    expect((await server.getStation()).brand).toBe('Avia');
  });

  test('names DEV_FEED when the file is not a ZIP', async () => {
    const zipPath = await writeTemporaryFile('text');

    await expect(startServer({ feed: { zipPath } })).rejects.toThrow(
      `DEV_FEED must be live, none or the path of a feed ZIP, received ${zipPath}`,
    );
  });
});

describe('live', () => {
  async function startLiveServer() {
    const zipBytes = await buildFeedZip([buildFeedStation()]);
    const feedServer = createServer((_request, response) => response.end(zipBytes));
    await once(feedServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void feedServer.close());
    const feedBaseUrl = `http://127.0.0.1:${feedServer.address().port}`;
    return startServer({ feed: 'live', feedBaseUrl });
  }

  test('polls FEED_BASE_URL at start', async () => {
    const server = await startLiveServer();

    await expect
      .poll(server.getStation, { timeout: 30_000 })
      .toMatchObject({ prices: { diesel: { price: 1.789 } } });
  });

  test('refuses edits', async () => {
    const server = await startLiveServer();
    const body = { stationId: STATION_ID, fuel: 'diesel', price: 1.5 };

    expect((await server.post('/dev/price', body)).status).toBe(409);
  });
});

describe('the database', () => {
  test('of real stations is refused for generated ones', async () => {
    const databaseUrl = await createTestDatabase();
    await (await startWithUploadedFeed(databaseUrl)).stop();

    await expect(startServer({ databaseUrl, feed: 'generated' })).rejects.toThrow(
      'holds real stations, which must not mix with the generated stations',
    );
  });

  test('of a production relay is refused and keeps its stations', async () => {
    const databaseUrl = await createTestDatabase();
    const { database } = await startWithUploadedFeed(databaseUrl);
    await sql`drop table dev_database`.execute(database.sql);

    await expect(startServer({ databaseUrl, feed: await writeOldFeed() })).rejects.toThrow(
      'belongs to a production relay',
    );
    expect(await database.sql.selectFrom('station').select('id').execute()).toEqual([
      { id: STATION_ID },
    ]);
  });
});
