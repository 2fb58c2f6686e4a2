import { expect } from 'vitest';

import { test } from '../push/senderFixture';
import {
  waitForBlockedQueries,
  waitForPollLockRelease,
  withLockedTable,
} from '../support/databaseLocks';
import { waitUntil } from '../support/processes';
import { prepareDrop } from './dropScenario';

async function restartAndDeliver(drop) {
  await waitForPollLockRelease(drop.relay.database);
  await (await drop.startProcess()).waitForOutput('"msg":"file ingested"');
  await drop.waitForEmptyQueue();
}

test('a relay killed during a download sends each alert once after a restart', async ({
  providers,
}) => {
  const drop = await prepareDrop(providers);
  const releaseFeed = drop.holdFeed();
  const killedRelay = await drop.startProcess();
  await waitUntil(() => drop.countPolls() > 0);
  await killedRelay.kill();
  releaseFeed();

  await restartAndDeliver(drop);

  expect(drop.listReceivedTokens()).toEqual(drop.pushTokens);
});

test('a relay killed while it queues alerts sends each once after a restart', async ({
  providers,
}) => {
  const drop = await prepareDrop(providers);
  await withLockedTable(drop.relay.database, 'queuedPush', async () => {
    const killedRelay = await drop.startProcess();
    await waitForBlockedQueries(drop.relay.database);
    await killedRelay.kill();
  });

  await restartAndDeliver(drop);

  expect(drop.listReceivedTokens()).toEqual(drop.pushTokens);
});

test('a relay killed during delivery sends the unanswered pushes after a restart', async ({
  providers,
}) => {
  const drop = await prepareDrop(providers);
  const releasePushes = drop.holdPushes();
  const killedRelay = await drop.startProcess();
  await drop.waitForPushRequests();
  await killedRelay.kill();
  releasePushes();
  providers.apns.requests.length = 0;

  await restartAndDeliver(drop);

  expect(drop.listReceivedTokens()).toEqual(drop.pushTokens);
});
