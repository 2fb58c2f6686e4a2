import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@centilitre/domain';
import { describe, expect, test } from 'vitest';

import { buildFeedZip } from '../feed/feedFile';
import {
  buildFeedStation,
  NOW,
  startServer,
  startServerWithFeed,
  STATION_ID,
} from './support/testServer';

const DIESEL = { stationId: STATION_ID, fuel: 'diesel' };
const SP95 = { stationId: STATION_ID, fuel: 'sp95' };

async function startSubscribedServer() {
  const server = await startServerWithFeed();
  await server.post('/subscription', {
    installId: randomUUID(),
    pushToken: 'test-token',
    platform: 'android',
    locale: 'en',
    rules: [{ stationId: STATION_ID, fuels: ['diesel', 'sp95'], onDrop: true, onRestock: true }],
  });
  return server;
}

describe('POST /dev/feed', () => {
  test('answers after the snapshot has the file', async () => {
    const server = await startServer();
    const response = await server.post('/dev/feed', await buildFeedZip([buildFeedStation()]));

    expect(response.status).toBe(200);
    expect((await server.getStation()).prices.diesel).toMatchObject({
      price: 1.789,
      updatedAt: Date.parse('2026-10-14T06:00:00Z'),
    });
  });

  test.each([
    ['an HTML page', '<html>Bad Gateway</html>'],
    ['an empty body', ''],
  ])('answers 422 with the cause for %s', async (_name, text) => {
    const server = await startServer();
    const response = await server.post('/dev/feed', Buffer.from(text));

    expect(response.status).toBe(422);
    expect((await response.json()).message).toContain('not a complete ZIP file');
  });

  test('discards the edits of the previous file', async () => {
    const server = await startServerWithFeed();
    await server.post('/dev/shortage', { ...DIESEL, outOfStock: true });
    await server.post('/dev/feed', await buildFeedZip([buildFeedStation()]));
    await server.post('/dev/price', { ...SP95, price: 1.9 });

    expect((await server.getStation()).prices.diesel.outOfStock).toBe(false);
  });
});

test('POST /dev/daily applies the closures of the file', async () => {
  const server = await startServerWithFeed();
  const closedStation = buildFeedStation({
    id: '35000002',
    prices: [],
    closures: [{ type: 'T', start: '2026-10-01T00:00:00' }],
  });
  await server.post('/dev/daily', await buildFeedZip([closedStation], 'daily'));

  expect((await server.getStation('35000002')).closure).toEqual({
    kind: 'temporary',
    start: '2026-10-01',
    end: null,
  });
});

describe('POST /dev/price', () => {
  test('stamps the price with the clock', async () => {
    const server = await startServerWithFeed();
    const expectedTime = Date.parse('2026-10-15T09:00:00Z');
    await server.post('/dev/clock', { now: '2026-10-15T11:00:00+02:00' });
    await server.post('/dev/price', { ...DIESEL, price: 1.769 });

    const { price, updatedAt } = (await server.getStation()).prices.diesel;
    expect(price).toBe(1.769);
    expect(Math.abs(updatedAt - expectedTime)).toBeLessThanOrEqual(MINUTE_MS);
  });

  test('leaves other stations unchanged', async () => {
    const server = await startServerWithFeed([
      buildFeedStation(),
      buildFeedStation({ id: '35000002' }),
    ]);
    const expectedStation = await server.getStation('35000002');
    await server.post('/dev/price', { ...DIESEL, price: 1.769 });

    expect(await server.getStation('35000002')).toEqual(expectedStation);
  });

  test('answers after the push is sent', async () => {
    const server = await startSubscribedServer();
    await server.post('/dev/price', { ...DIESEL, price: 1.769 });

    expect(await server.getJson('/dev/pushes')).toMatchObject([
      {
        ...DIESEL,
        pushToken: 'test-token',
        type: 'price_drop',
        price: 1.769,
        eventId: expect.any(String),
        title: expect.any(String),
        body: expect.any(String),
      },
    ]);
  });

  test('edits the last accepted file after a rejected one', async () => {
    const server = await startServerWithFeed();
    await server.post('/dev/feed', Buffer.from('truncated'));
    await server.post('/dev/price', { ...DIESEL, price: 1.769 });

    expect((await server.getStation()).prices.diesel.price).toBe(1.769);
  });

  test('answers 404 for a station that the feed lacks', async () => {
    const server = await startServerWithFeed();
    const response = await server.post('/dev/price', { ...DIESEL, stationId: '1', price: 1.7 });

    expect(response.status).toBe(404);
    expect((await response.json()).message).toBe('stationId 1 is not in the feed');
  });

  test('answers 409 before the first feed', async () => {
    const server = await startServer();

    expect((await server.post('/dev/price', { ...DIESEL, price: 1.7 })).status).toBe(409);
  });
});

describe('POST /dev/shortage', () => {
  test('marks the fuel out of stock', async () => {
    const server = await startServerWithFeed();
    await server.post('/dev/shortage', { ...DIESEL, outOfStock: true });

    expect((await server.getStation()).prices.diesel.outOfStock).toBe(true);
  });

  test('brings back the last price when the shortage is cleared', async () => {
    const server = await startServerWithFeed();
    await server.post('/dev/price', { ...DIESEL, price: 1.769 });
    await server.post('/dev/shortage', { ...DIESEL, outOfStock: true });
    await server.post('/dev/shortage', { ...DIESEL, outOfStock: false });

    expect((await server.getStation()).prices.diesel).toMatchObject({
      outOfStock: false,
      price: 1.769,
    });
  });

  test('restocks a fuel that never had a price', async () => {
    const server = await startSubscribedServer();
    await server.post('/dev/shortage', { ...SP95, outOfStock: false });

    expect(await server.getJson('/dev/pushes')).toMatchObject([{ ...SP95, type: 'restock' }]);
  });
});

describe('POST /dev/fault', () => {
  test('a refusing relay answers 503, which a browser may read', async () => {
    const server = await startServerWithFeed();
    await server.post('/dev/fault', { target: 'relay', mode: 'refuse' });
    const response = await server.get('/stats?days=30', { origin: 'http://localhost:8081' });

    expect(response.status).toBe(503);
    expect(response.headers.get('access-control-allow-origin')).toBe('http://localhost:8081');
  });

  test('a refusing relay still accepts the request that clears the fault', async () => {
    const server = await startServerWithFeed();
    await server.post('/dev/fault', { target: 'relay', mode: 'refuse' });
    await server.post('/dev/fault', { target: 'relay', mode: 'none' });

    expect((await server.get('/snapshot')).status).toBe(200);
  });

  test('a slow relay answers after a control route that was requested later', async () => {
    const server = await startServerWithFeed();
    await server.post('/dev/fault', { target: 'relay', mode: 'slow' });
    const responses = [server.get('/snapshot'), server.post('/dev/price', { ...SP95, price: 2 })];

    expect((await Promise.race(responses)).url).toContain('/dev/price');
    expect((await responses[0]).status).toBe(200);
  });

  test('a refusing feed delays an edit until the fault is cleared', async () => {
    const server = await startServerWithFeed();
    await server.post('/dev/fault', { target: 'feed', mode: 'refuse' });
    expect((await server.post('/dev/price', { ...DIESEL, price: 1.769 })).status).toBe(422);
    expect((await server.getStation()).prices.diesel.price).toBe(1.789);

    await server.post('/dev/fault', { target: 'feed', mode: 'none' });
    expect((await server.getStation()).prices.diesel.price).toBe(1.769);
  });

  test('a refusing push provider delays a push until the fault is cleared', async () => {
    const server = await startSubscribedServer();
    await server.post('/dev/fault', { target: 'push', mode: 'refuse' });
    await server.post('/dev/price', { ...DIESEL, price: 1.769 });
    expect(await server.getJson('/dev/pushes')).toEqual([]);

    await server.post('/dev/fault', { target: 'push', mode: 'none' });
    await expect.poll(() => server.getJson('/dev/pushes'), { timeout: 30_000 }).toHaveLength(1);
  });
});

test('the clock keeps ticking from the instant that was set', async () => {
  const server = await startServer({ now: undefined });
  await server.post('/dev/clock', { now: new Date(NOW).toISOString() });

  await expect.poll(server.clock.now).toBeGreaterThan(NOW);
  expect(server.clock.now()).toBeLessThan(NOW + MINUTE_MS);
});

test.each([
  ['/dev/price', { ...DIESEL, price: 9.99 }, 'price'],
  ['/dev/price', { ...DIESEL, fuel: 'petrol', price: 1.7 }, 'fuel'],
  ['/dev/shortage', DIESEL, 'outOfStock'],
  ['/dev/fault', { target: 'database', mode: 'slow' }, 'target'],
  ['/dev/clock', { now: '2026-10-14 12:00' }, 'now'],
])('%s with %j answers 400 and names %s', async (path, body, fieldName) => {
  const server = await startServer();
  const response = await server.post(path, body);

  expect(response.status).toBe(400);
  expect((await response.json()).message).toMatch(new RegExp(`^${fieldName}: `));
});

describe('CORS', () => {
  async function requestDeletePermission(origin: string) {
    const server = await startServer();
    const response = await fetch(`${server.url}/subscription/${randomUUID()}`, {
      method: 'OPTIONS',
      headers: { origin, 'access-control-request-method': 'DELETE' },
    });
    return response.headers;
  }

  test('lets the preview send DELETE', async () => {
    const headers = await requestDeletePermission('http://127.0.0.1:8081');

    expect(headers.get('access-control-allow-origin')).toBe('http://127.0.0.1:8081');
    expect(headers.get('access-control-allow-methods')).toContain('DELETE');
  });

  test('does not admit another site', async () => {
    const headers = await requestDeletePermission('http://localhost.example');

    expect(headers.get('access-control-allow-origin')).toBeNull();
  });
});
