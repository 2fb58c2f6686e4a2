import { describe, expect, test } from 'vitest';

import { buildDieselStation, STATION_ID } from '../support/feedFixtures';
import { startDatabaseProxy } from '../support/loopbackServers';
import { createTestDatabase, createTestRelay } from '../support/testRelay';

const INSTALL_ID = '0b1f6c1e-5a4f-4c56-9f0e-3c6d2a7b8e91';
const DELETE_REQUEST = { method: 'DELETE', url: `/subscription/${INSTALL_ID}` } as const;

function buildPost(payload: string, contentType = 'application/json') {
  return {
    method: 'POST',
    url: '/reports',
    payload,
    headers: { 'content-type': contentType },
  } as const;
}

test.each([
  ['an unknown route', '/unknown', 404, 'route_not_found'],
  ['a malformed URL', { method: 'DELETE', url: '/subscription/%E0%A4%A' }, 400, 'invalid_request'],
  ['malformed JSON', buildPost('{'), 400, 'invalid_request'],
  ['a body over 64 KB', buildPost(`"${'x'.repeat(65_536)}"`), 413, 'payload_too_large'],
  ['an XML body', buildPost('<report/>', 'application/xml'), 415, 'unsupported_media_type'],
] as const)('answers %s with a code and a message', async (_, request, statusCode, code) => {
  const response = await (await createTestRelay()).server.inject(request);
  expect(response.statusCode).toBe(statusCode);
  expect(response.json()).toEqual({ code, message: expect.any(String) });
});

describe('rate limit', () => {
  async function requestAsTwoClients(environment: Record<string, string>, url = '/health') {
    const relay = await createTestRelay({
      environment: { RATE_LIMIT_PER_MINUTE: '1', ...environment },
    });
    await relay.server.inject({ url, headers: { 'x-forwarded-for': '192.0.2.1' } });
    return relay.server.inject({ url, headers: { 'x-forwarded-for': '192.0.2.2' } });
  }

  test.each(['/snapshot', '/stats?days=7', '/unknown'])(
    'answers %s with 429 and Retry-After',
    async (url) => {
      const response = await requestAsTwoClients({}, url);
      expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
      expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    },
  );

  test('counts clients separately behind a trusted proxy', async () => {
    expect((await requestAsTwoClients({ TRUST_PROXY: 'loopback' })).statusCode).toBe(200);
  });
});

describe('GET /health', () => {
  test('reports the feed age, the database and pushes', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildDieselStation(1.8)]);
    relay.setTime('2026-10-14 14:05');
    expect(await relay.getJson('/health')).toEqual({
      status: 'ok',
      database: 'ok',
      feed: { polledAt: '2026-10-14T12:00:00.000Z', ageSeconds: 300, isFrozen: false },
      push: { backlogCount: 0, platforms: ['ios', 'android'] },
    });
  });

  test('is degraded before the first poll', async () => {
    const health = await (await createTestRelay()).getJson('/health');
    expect(health).toMatchObject({ status: 'degraded', feed: null });
  });

  test('is degraded when polls have stopped', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildDieselStation(1.8)]);
    relay.setTime('2026-10-14 15:00');
    expect((await relay.getJson('/health')).status).toBe('degraded');
  });

  test('is degraded when the feed is frozen', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildDieselStation(1.8, '2026-10-14 07:00')]);
    expect(await relay.getJson('/health')).toMatchObject({
      status: 'degraded',
      feed: { isFrozen: true },
    });
  });
});

describe('without the database', () => {
  async function createDisconnectedRelay() {
    const proxy = await startDatabaseProxy(await createTestDatabase());
    const relay = await createTestRelay({ databaseUrl: proxy.url });
    await relay.poll([buildDieselStation(1.8)]);
    proxy.setAvailable(false);
    return { ...relay, proxy };
  }

  test('serves the snapshot, also after a failed poll', async () => {
    const relay = await createDisconnectedRelay();
    expect((await relay.tryPoll([buildDieselStation(1.7)])).isIngested).toBe(false);
    expect(await relay.getPrice()).toMatchObject({ price: 1.8 });
  });

  test.each([
    DELETE_REQUEST,
    '/stats?days=7',
    `/history?stationId=${STATION_ID}&fuel=diesel&days=7`,
  ])('answers %o with 503', async (request) => {
    const response = await (await createDisconnectedRelay()).server.inject(request);
    expect([response.statusCode, response.json().code]).toEqual([503, 'database_unavailable']);
  });

  test('reports it in /health', async () => {
    const health = await (await createDisconnectedRelay()).getJson('/health');
    expect(health).toMatchObject({ status: 'degraded', database: 'unavailable' });
  });

  test('recovers when it returns', async () => {
    const relay = await createDisconnectedRelay();
    await relay.server.inject('/stats?days=7');
    relay.proxy.setAvailable(true);
    expect((await relay.getJson('/stats?days=7')).averages).toHaveLength(1);
  });

  test('logs the route of a failed request, with no installId or IP address', async () => {
    const relay = await createDisconnectedRelay();
    await relay.server.inject({ ...DELETE_REQUEST, remoteAddress: '192.0.2.1' });
    await relay.server.inject({ url: `/unknown/${INSTALL_ID}`, remoteAddress: '192.0.2.1' });
    expect(relay.logLines.join()).toContain('DELETE /subscription/:installId');
    expect(relay.logLines.join()).not.toMatch(new RegExp(`${INSTALL_ID}|192.0.2.1`));
  });
});

test('answers 503 when a query is blocked past the time limit', async () => {
  const relay = await createTestRelay();
  const client = await relay.database.pool.connect();
  await client.query('begin; lock table national_average');
  const response = await relay.server.inject('/stats?days=7');
  client.release(true);
  expect([response.statusCode, response.json().code]).toEqual([503, 'database_unavailable']);
});
