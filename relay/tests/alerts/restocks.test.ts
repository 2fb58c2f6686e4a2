import { expect, test } from 'vitest';

import { buildFeedStation, buildOutOfStockStation, buildShortage } from '../support/feedFixtures';
import { createTestRelay } from '../support/testRelay';
import {
  createWatchedRelay,
  pollAndDeliver,
  publishPrice,
  subscribe,
} from './subscriptionFixtures';

const SHORTAGE_TIME = '2026-10-14 15:00';
const RESTOCK_TIME = '2026-10-14 16:00';

async function createRelayInShortage(ruleOverrides = {}) {
  const relay = await createWatchedRelay(ruleOverrides);
  const stations = [buildOutOfStockStation(SHORTAGE_TIME)];
  expect(await pollAndDeliver(relay, stations, SHORTAGE_TIME)).toEqual([]);
  return relay;
}

test('sends a restock push when a price ends the shortage', async () => {
  expect(await publishPrice(await createRelayInShortage(), 1.85, RESTOCK_TIME)).toMatchObject([
    { type: 'restock', price: 1.85, title: 'Gazole de retour à 1,850\u00a0€/L' },
  ]);
});

test('sends a restock push although no price was ever stored', async () => {
  const relay = await createTestRelay();
  await relay.poll([buildOutOfStockStation()]);
  await subscribe(relay);

  expect(await publishPrice(relay, 1.85, RESTOCK_TIME)).toMatchObject([{ type: 'restock' }]);
});

test('sends one push for a restock at a lower price', async () => {
  expect(await publishPrice(await createRelayInShortage(), 1.7, RESTOCK_TIME)).toMatchObject([
    { type: 'restock' },
  ]);
});

test('reports a restock at a lower price as a drop to a rule for drops only', async () => {
  const relay = await createRelayInShortage({ onRestock: false });

  expect(await publishPrice(relay, 1.7, RESTOCK_TIME)).toMatchObject([{ type: 'price_drop' }]);
});

test('does not report a restock at the same price to a rule for drops only', async () => {
  const relay = await createRelayInShortage({ onRestock: false });

  expect(await publishPrice(relay, 1.8, RESTOCK_TIME)).toEqual([]);
});

test('ignores the threshold for a restock', async () => {
  const relay = await createRelayInShortage({ threshold: 1.5 });

  expect(await publishPrice(relay, 1.85, RESTOCK_TIME)).toHaveLength(1);
});

test('sends a restock push during the cooldown of a drop', async () => {
  const relay = await createWatchedRelay();
  await publishPrice(relay, 1.7, '2026-10-14 14:10');
  await relay.poll([buildOutOfStockStation(SHORTAGE_TIME)], SHORTAGE_TIME);

  expect(await publishPrice(relay, 1.7, RESTOCK_TIME)).toMatchObject([{ type: 'restock' }]);
});

test('sends nothing when the shortage entry vanishes without a price', async () => {
  const relay = await createRelayInShortage();

  expect(await pollAndDeliver(relay, [buildFeedStation()], RESTOCK_TIME)).toEqual([]);
});

test('sends the restock push when a price follows a vanished shortage entry', async () => {
  const relay = await createRelayInShortage();
  await relay.poll([buildFeedStation()], '2026-10-14 15:30');

  expect(await publishPrice(relay, 1.85, RESTOCK_TIME)).toMatchObject([{ type: 'restock' }]);
});

test('sends nothing when a fuel that was declared not sold gets a price', async () => {
  const relay = await createRelayInShortage();
  const shortages = [buildShortage('definitive', '2026-10-14 15:30')];
  await pollAndDeliver(relay, [buildFeedStation({ shortages })], '2026-10-14 15:30');

  await publishPrice(relay, 1.7, RESTOCK_TIME);

  expect(relay.pushSender.sentPushes).toEqual([]);
});
