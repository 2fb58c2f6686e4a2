import { expect } from 'vitest';

import { countRows } from '../alerts/subscriptionFixtures';
import { test } from '../push/senderFixture';
import { buildReport } from '../reports/reportFixtures';
import { waitForBlockedQueries, withLockedTable } from '../support/databaseLocks';
import { startRelayProcess, waitUntil } from '../support/processes';
import { createTestRelay } from '../support/testRelay';
import { prepareDrop } from './dropScenario';

async function beginStopDuringPoll(drop) {
  const releaseFeed = drop.holdFeed();
  const relayProcess = await drop.startProcess();
  await waitUntil(() => drop.countPolls() > 0);
  await relayProcess.beginStop();
  return { ...relayProcess, releaseFeed };
}

test('SIGTERM lets a request finish, and closes its keep-alive connection', async () => {
  const { database, databaseUrl } = await createTestRelay();
  const relayProcess = await startRelayProcess(databaseUrl);
  let response;
  await withLockedTable(database, 'report', async () => {
    response = relayProcess.post('/reports', buildReport());
    await waitForBlockedQueries(database);
    await relayProcess.beginStop();
  });

  expect((await response).status).toBe(204);
  expect(await relayProcess.exitCode).toBe(0);
});

test('SIGTERM lets a poll finish', async ({ providers }) => {
  const drop = await prepareDrop(providers);
  const relayProcess = await beginStopDuringPoll(drop);
  relayProcess.releaseFeed();

  expect(await relayProcess.exitCode).toBe(0);
  await drop.relay.refreshSnapshot();
  expect(await drop.relay.getPrice()).toMatchObject({ price: 1.7 });
});

test('a second SIGTERM does not interrupt the stop', async ({ providers }) => {
  const relayProcess = await beginStopDuringPoll(await prepareDrop(providers));
  relayProcess.sendSignal('SIGTERM');
  relayProcess.releaseFeed();

  expect(await relayProcess.exitCode).toBe(0);
});

test('SIGTERM lets the pushes in flight finish', async ({ providers }) => {
  const drop = await prepareDrop(providers);
  const releasePushes = drop.holdPushes();
  const relayProcess = await drop.startProcess();
  await drop.waitForPushRequests();
  await relayProcess.beginStop();
  releasePushes();

  expect(await relayProcess.exitCode).toBe(0);
  expect(await countRows(drop.relay, 'queuedPush')).toBe(0);
});
