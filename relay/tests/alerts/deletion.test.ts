import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@centilitre/domain';
import { describe, expect, test, vi } from 'vitest';

import { pruneAlertData } from '../../src/alerts/pruneAlertData';
import { postReport } from '../reports/reportFixtures';
import { waitForBlockedQueries, withLockedTable } from '../support/databaseLocks';
import { buildDieselStation, STATION_ID } from '../support/feedFixtures';
import { createTestRelay } from '../support/testRelay';
import {
  countRows,
  createWatchedRelay,
  deleteSubscription,
  dumpDatabase,
  INSTALL_ID,
  OTHER_INSTALL_ID,
  publishPrice,
  PUSH_TOKEN,
  subscribe,
} from './subscriptionFixtures';

const NEXT_POLL = '2026-10-14 14:10';

async function createRelayWithQueuedPush() {
  const relay = await createWatchedRelay();
  const { queuedPushCount } = await relay.poll([buildDieselStation(1.7, NEXT_POLL)], NEXT_POLL);
  expect(queuedPushCount).toBe(1);
  return relay;
}

describe('DELETE /subscription', () => {
  test('leaves the installId and token in no table or job', async () => {
    const relay = await createRelayWithQueuedPush();
    const report = { id: randomUUID(), stationId: STATION_ID, type: 'closed' };
    await relay.server.inject({
      method: 'POST',
      url: '/reports',
      payload: { ...report, installId: INSTALL_ID, createdAt: '2026-10-14T12:10:00Z' },
    });
    expect((await dumpDatabase(relay)).split(INSTALL_ID)).toHaveLength(3);

    expect((await deleteSubscription(relay)).statusCode).toBe(204);

    const content = await dumpDatabase(relay);
    expect(content).not.toContain(INSTALL_ID);
    expect(content).not.toContain(PUSH_TOKEN);
  });

  test('cancels a queued push', async () => {
    const relay = await createRelayWithQueuedPush();
    await deleteSubscription(relay);
    await relay.waitForPushDelivery();

    expect(relay.pushSender.sentPushes).toEqual([]);
  });

  test('answers only after a push in flight has ended', async () => {
    const relay = await createRelayWithQueuedPush();
    relay.pushSender.setFaultMode('slow');
    const send = vi.spyOn(relay.pushSender, 'send');
    const delivery = relay.waitForPushDelivery();
    await vi.waitUntil(() => send.mock.calls.length > 0, 10_000);

    await deleteSubscription(relay);

    expect(send.mock.settledResults).toMatchObject([{ type: 'fulfilled' }]);
    await delivery;
  });

  test.for([
    ['an upload', 'alertRule', subscribe],
    ['a report', 'report', postReport],
  ])('also deletes %s that is still in progress', async ([, tableName, sendWrite]) => {
    const relay = await createTestRelay();
    const requests = [];
    await withLockedTable(relay.database, tableName, async () => {
      requests.push(sendWrite(relay));
      await waitForBlockedQueries(relay.database, 1);
      requests.push(deleteSubscription(relay));
      await waitForBlockedQueries(relay.database, 2);
    });
    await Promise.all(requests);

    expect(await dumpDatabase(relay)).not.toContain(INSTALL_ID);
  });

  test('does not fail a concurrent poll', async () => {
    const relay = await createWatchedRelay();

    await relay.database.sql.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('subscription').execute();
      const result = await relay.poll([buildDieselStation(1.7, NEXT_POLL)], NEXT_POLL);
      expect(result).toMatchObject({ priceDropCount: 1, queuedPushCount: 0 });
    });
  });

  test('leaves other installs unchanged', async () => {
    const relay = await createWatchedRelay();
    await subscribe(relay, { installId: OTHER_INSTALL_ID, pushToken: 'second-token' });
    await deleteSubscription(relay);

    expect(await publishPrice(relay, 1.7, NEXT_POLL)).toMatchObject([
      { pushToken: 'second-token' },
    ]);
  });

  test('answers an unknown installId with the same empty 204', async () => {
    const response = await deleteSubscription(await createTestRelay());

    expect(response).toMatchObject({ statusCode: 204, body: '' });
  });

  test('rejects a malformed installId without quoting it', async () => {
    const response = await deleteSubscription(await createTestRelay(), `${INSTALL_ID}0`);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toBe('installId: Invalid uuid');
  });
});

describe('pruning', () => {
  test('deletes a subscription 365 days after its last upload', async () => {
    const relay = await createWatchedRelay();

    await pruneAlertData(relay.database, relay.clock.now() + 365 * DAY_MS - 1);
    expect(await countRows(relay, 'subscription')).toBe(1);

    await pruneAlertData(relay.database, relay.clock.now() + 365 * DAY_MS);
    expect(await countRows(relay, 'subscription')).toBe(0);
  });

  test('keeps a subscription that received a push within 365 days', async () => {
    const relay = await createWatchedRelay();
    await publishPrice(relay, 1.7, '2027-06-01 12:00');

    await pruneAlertData(relay.database, relay.clock.now() + 364 * DAY_MS);

    expect(await countRows(relay, 'subscription')).toBe(1);
  });

  test.for(['queuedPush', 'dropCooldown'])('deletes a %s row after 6 hours', async (tableName) => {
    const relay = await createRelayWithQueuedPush();

    await pruneAlertData(relay.database, relay.clock.now() + 6 * HOUR_MS - 1);
    expect(await countRows(relay, tableName)).toBe(1);

    await pruneAlertData(relay.database, relay.clock.now() + 6 * HOUR_MS);
    expect(await countRows(relay, tableName)).toBe(0);
  });
});
