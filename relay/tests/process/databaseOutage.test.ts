import { expect } from 'vitest';

import { buildSubscription, INSTALL_ID } from '../alerts/subscriptionFixtures';
import { test } from '../push/senderFixture';
import { buildReport } from '../reports/reportFixtures';
import { waitForPollLockRelease } from '../support/databaseLocks';
import { startDatabaseProxy } from '../support/loopbackServers';
import { waitUntil } from '../support/processes';
import { prepareDrop } from './dropScenario';

/** Disconnects a relay from its database during its first poll. */
async function startOutage(providers) {
  const drop = await prepareDrop(providers);
  const proxy = await startDatabaseProxy(drop.relay.databaseUrl);
  const releaseFeed = drop.holdFeed();
  const relayProcess = await drop.startProcess(proxy.url);
  await waitUntil(() => drop.countPolls() > 0);
  proxy.setAvailable(false);
  releaseFeed();
  await relayProcess.waitForOutput('file not ingested');
  await relayProcess.waitForOutput('snapshot refresh failed');
  return { drop, proxy, relayProcess };
}

test('the last snapshot is served during an outage', async ({ providers }) => {
  const { relayProcess } = await startOutage(providers);

  expect((await relayProcess.getJson('/snapshot')).prices.price).toEqual([1800]);
});

test('each write gets 503 with Retry-After during an outage', async ({ providers }) => {
  const { relayProcess } = await startOutage(providers);
  const responses = await Promise.all([
    relayProcess.post('/subscription', buildSubscription()),
    relayProcess.post('/reports', buildReport()),
    relayProcess.request(`/subscription/${INSTALL_ID}`, { method: 'DELETE' }),
  ]);

  for (const { status, headers } of responses) {
    expect([status, headers.get('retry-after')]).toEqual([503, '10']);
  }
});

test('writes succeed after an outage', async ({ providers }) => {
  const { proxy, relayProcess } = await startOutage(providers);
  proxy.setAvailable(true);
  await relayProcess.waitForOutput('snapshot refresh recovered');

  expect((await relayProcess.post('/reports', buildReport())).status).toBe(204);
});

test('the next scheduled poll sends the alerts that an outage interrupted', async ({
  providers,
}) => {
  const { drop, proxy } = await startOutage(providers);
  await waitForPollLockRelease(drop.relay.database);
  proxy.setAvailable(true);
  await drop.relay.queueScheduledPoll();
  await drop.waitForPushRequests();
  await drop.waitForEmptyQueue();

  expect(drop.listReceivedTokens()).toEqual(drop.pushTokens);
});

test('delivery resumes after an outage', async ({ providers }) => {
  const drop = await prepareDrop(providers);
  const proxy = await startDatabaseProxy(drop.relay.databaseUrl);
  const releasePushes = drop.holdPushes();
  const relayProcess = await drop.startProcess(proxy.url);
  await drop.waitForPushRequests();
  proxy.setAvailable(false);
  releasePushes();
  await relayProcess.waitForOutput('push delivery failed');
  providers.apns.requests.length = 0;

  proxy.setAvailable(true);
  await drop.waitForEmptyQueue();

  expect(drop.listReceivedTokens()).toEqual(drop.pushTokens);
});

test('SIGTERM stops the relay during an outage', async ({ providers }) => {
  const { relayProcess } = await startOutage(providers);
  await relayProcess.beginStop();

  expect(await relayProcess.exitCode).toBe(0);
});
