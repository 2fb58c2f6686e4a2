import { expect } from 'vitest';

import { test } from '../push/senderFixture';
import { startRelayProcess, waitUntil } from '../support/processes';
import { createTestDatabase } from '../support/testRelay';
import { prepareDrop } from './dropScenario';

/** Resolves while the first relay waits for the feed, and the second has tried to poll too. */
async function startTwoRelays(drop) {
  const releaseFeed = drop.holdFeed();
  const firstRelay = await drop.startProcess();
  await waitUntil(() => drop.countPolls() > 0);
  const secondRelay = await drop.startProcess();
  await secondRelay.waitForOutput('another relay is polling');
  return { relays: [firstRelay, secondRelay], releaseFeed };
}

test('two relays can start together on an empty database', async () => {
  const databaseUrl = await createTestDatabase();
  const relays = await Promise.all([
    startRelayProcess(databaseUrl),
    startRelayProcess(databaseUrl),
  ]);

  for (const relay of relays) expect((await relay.getJson('/health')).database).toBe('ok');
});

test('one of two relays downloads the feed', async ({ providers }) => {
  const drop = await prepareDrop(providers);
  await startTwoRelays(drop);

  expect(drop.countPolls()).toBe(1);
});

test('two relays share the pushes and send each once', async ({ providers }) => {
  // One relay has at most 250 pushes in flight, so 300 requests at once require both.
  const drop = await prepareDrop(providers, 300);
  const releasePushes = drop.holdPushes();
  (await startTwoRelays(drop)).releaseFeed();
  await drop.waitForPushRequests();
  releasePushes();
  await drop.waitForEmptyQueue();

  expect(drop.listReceivedTokens()).toEqual(drop.pushTokens);
});

test('two relays send the same version and bytes after a poll', async ({ providers }) => {
  const drop = await prepareDrop(providers);
  const { version } = await drop.relay.getSnapshot();
  const { relays, releaseFeed } = await startTwoRelays(drop);
  releaseFeed();
  await relays[0].waitForOutput('"msg":"file ingested"');

  for (const path of ['/snapshot', `/snapshot?since=${version}`]) {
    const readText = async (relay) => (await relay.request(path)).text();
    const sharedText = await waitUntil(async () => {
      const [firstText, secondText] = await Promise.all(relays.map(readText));
      return firstText === secondText && firstText;
    });
    expect(JSON.parse(sharedText).prices.price).toEqual([1700]);
  }
});
