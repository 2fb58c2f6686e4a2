import { expect, test, vi } from 'vitest';

import { buildFeedZip } from '../../../dev/feed/feedFile';
import { createHttpFeedSource } from '../../src/feed/feedSource';
import { buildDieselStation } from '../support/feedFixtures';
import { startDatabaseProxy, startFeedServer } from '../support/loopbackServers';
import { createTestDatabase, createTestRelay } from '../support/testRelay';

const WAIT_TIMEOUT_MS = 40_000;
const zipBytes = await buildFeedZip([buildDieselStation(1.8)]);
const sendZip = (response) => response.end(zipBytes);

async function createPollingRelay(databaseUrl?: string) {
  const feed = await startFeedServer();
  feed.responders.instantane_ruptures = sendZip;
  const relay = await createTestRelay({
    databaseUrl,
    feedSource: createHttpFeedSource(feed),
    environment: { POLLING_ENABLED: 'true' },
  });
  const countRequests = (path: string) =>
    feed.requestedPaths.filter((item) => item === path).length;

  return {
    ...relay,
    feed,
    countRequests,
    waitForLog: (text: string) =>
      vi.waitFor(() => expect(relay.logLines.join()).toContain(text), WAIT_TIMEOUT_MS),
    /** Queues the job that the cron schedule queues, and waits until the relay fetches prices. */
    async runScheduledPoll() {
      const previousCount = countRequests('instantane_ruptures');
      await relay.queueScheduledPoll();
      await vi.waitUntil(
        () => countRequests('instantane_ruptures') > previousCount,
        WAIT_TIMEOUT_MS,
      );
    },
  };
}

test('serves prices after a start at which the daily file fails', async () => {
  const relay = await createPollingRelay();
  await relay.start();
  await relay.waitForLog('cannot download jour');
  expect(await relay.getPrice()).toMatchObject({ price: 1.8 });
});

test('retries the daily file at the next poll', async () => {
  const relay = await createPollingRelay();
  await relay.start();
  await relay.waitForLog('cannot download jour');
  relay.feed.responders.jour = sendZip;
  await relay.runScheduledPoll();
  await relay.waitForLog('"poll":"closurePoll","isIngested":true');
});

test.each([
  ['2026-10-14 23:51', 1],
  ['2026-10-15 00:01', 2],
])('after a poll at %s, has fetched the daily file %s times', async (time, expectedCount) => {
  const relay = await createPollingRelay();
  relay.feed.responders.jour = sendZip;
  await relay.start();
  await relay.waitForLog('"poll":"closurePoll","isIngested":true');
  relay.setTime(time);
  await relay.runScheduledPoll();
  await relay.stop();
  expect(relay.countRequests('jour')).toBe(expectedCount);
});

test('resumes the schedule after the database was away during a poll', async () => {
  const proxy = await startDatabaseProxy(await createTestDatabase());
  const relay = await createPollingRelay(proxy.url);
  await relay.start();
  await relay.waitForLog('cannot download jour');

  relay.feed.responders.instantane_ruptures = (response) => {
    proxy.setAvailable(false);
    sendZip(response);
  };
  await relay.runScheduledPoll();
  await relay.waitForLog('snapshot refresh failed');
  relay.feed.responders.instantane_ruptures = sendZip;
  proxy.setAvailable(true);

  relay.setTime('2026-10-14 14:10');
  await relay.runScheduledPoll();
  await expect
    .poll(async () => (await relay.getSnapshot()).polledAt, { timeout: WAIT_TIMEOUT_MS })
    .toBe(relay.clock.now());
});
