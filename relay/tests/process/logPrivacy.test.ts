import { expect } from 'vitest';

import { buildSubscription, INSTALL_ID, PUSH_TOKEN } from '../alerts/subscriptionFixtures';
import { test } from '../push/senderFixture';
import { buildReport } from '../reports/reportFixtures';
import { STATION_ID } from '../support/feedFixtures';
import { startDatabaseProxy } from '../support/loopbackServers';
import { prepareDrop } from './dropScenario';

const RATE_LIMIT = 100;
const HEADERS = { 'x-forwarded-for': '192.0.2.1' };
const IP_ADDRESS_PATTERN = /\d+\.\d+\.\d+\.\d+|::1/;

/** Sends every route a valid and an invalid request, and returns the statuses. */
async function requestEveryRoute(relay) {
  const get = (path) => relay.request(path, { headers: HEADERS });
  const post = (path, body) => relay.post(path, body, HEADERS);
  const remove = (id) =>
    relay.request(`/subscription/${id}`, { method: 'DELETE', headers: HEADERS });
  const responses = [
    await get('/health'),
    await get(`/snapshot?since=${INSTALL_ID}`),
    await get('/stats?days=7'),
    await get(`/stats?days=${INSTALL_ID}`),
    await get(`/history?stationId=${STATION_ID}&fuel=diesel&days=7`),
    await get('/history?stationId=1&fuel=diesel&days=7'),
    await get(`/subscription/${INSTALL_ID}?token=${PUSH_TOKEN}`),
    await post('/subscription', buildSubscription()),
    await post('/subscription', buildSubscription({ pushToken: `${PUSH_TOKEN} ` })),
    await post('/subscription', buildSubscription({ pushToken: PUSH_TOKEN.repeat(4000) })),
    await post('/reports', buildReport()),
    await post('/reports', buildReport()),
    await post('/reports', buildReport({ observedPrice: 9.99 })),
    await remove(INSTALL_ID),
    await remove(`${INSTALL_ID}%E0`),
  ];
  return responses.map((response) => response.status);
}

test('the log holds no IP address, token or installId', async ({ providers }) => {
  const drop = await prepareDrop(providers, 1);
  const { database, databaseUrl } = drop.relay;
  providers.apns.setResponder(() => ({ statusCode: 400, body: { reason: 'BadDeviceToken' } }));
  const proxy = await startDatabaseProxy(databaseUrl);
  const relay = await drop.startProcess(proxy.url, {
    LOG_LEVEL: 'trace',
    TRUST_PROXY: 'loopback',
    RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT),
  });
  await relay.waitForOutput('pushes were not accepted');

  const statuses = await requestEveryRoute(relay);
  // PostgreSQL quotes the whole row in the detail of a constraint violation.
  await database.pool.query("alter table subscription add check (locale = '') not valid");
  statuses.push(...(await requestEveryRoute(relay)));
  proxy.setAvailable(false);
  statuses.push(...(await requestEveryRoute(relay)));
  const burst = Array.from({ length: 2 * RATE_LIMIT + 1 }, () =>
    relay.request(`/${INSTALL_ID}`, { headers: HEADERS }),
  );
  statuses.push(...(await Promise.all(burst)).map((response) => response.status));
  await relay.beginStop();
  await relay.exitCode;

  expect(new Set(statuses)).toEqual(new Set([200, 204, 400, 404, 409, 413, 429, 500, 503]));
  // The relay states its own address.
  const log = relay.getOutput().replace(/.*relay listening.*/, '');
  expect(log).toContain('DELETE /subscription/:installId');
  expect(log).not.toMatch(IP_ADDRESS_PATTERN);
  for (const secret of [INSTALL_ID, PUSH_TOKEN, ...drop.pushTokens]) {
    expect(log).not.toContain(secret);
  }
});
