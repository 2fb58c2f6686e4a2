import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { MINUTE_MS, toParisTime } from '@centilitre/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';

import { buildFeedZip } from '../../../dev/feed/feedFile';
import { countRows, subscribe } from '../alerts/subscriptionFixtures';
import { buildDieselStation } from '../support/feedFixtures';
import { startDatabaseProxy, startFeedServer } from '../support/loopbackServers';
import { createTestRelay } from '../support/testRelay';
import { test } from './senderFixture';

const WAIT_OPTIONS = { timeout: 45_000 };

/** The relay processes use the system clock, so the feed must be recent. */
function getRecentTime(ageMinutes) {
  const { date, time } = toParisTime(Date.now() - ageMinutes * MINUTE_MS);
  return `${date} ${time}`;
}

/** Prepares a database whose installs watch a price, and a feed in which that price has dropped. */
async function prepareDrop(providers, installCount) {
  const relay = await createTestRelay();
  await relay.poll([buildDieselStation(1.8, getRecentTime(240))], getRecentTime(240));
  const pushTokens = Array.from({ length: installCount }, (_, index) => `token-${index}`).sort();
  for (const pushToken of pushTokens)
    await subscribe(relay, { installId: randomUUID(), pushToken });

  const feed = await startFeedServer();
  const zipBytes = await buildFeedZip([buildDieselStation(1.7, getRecentTime(120))]);
  feed.responders.instantane_ruptures = (response) => response.end(zipBytes);

  /** Runs in the test's directory, so that a developer's `.env` is not loaded. */
  function spawnRelay(databaseUrl = relay.databaseUrl) {
    const child = spawn(process.execPath, ['--import', 'tsx', '../../src/main.ts'], {
      cwd: fileURLToPath(new URL('.', import.meta.url)),
      env: {
        ...providers.environment,
        DATABASE_URL: databaseUrl,
        PGPASSWORD: process.env.PGPASSWORD,
        FEED_BASE_URL: feed.baseUrl,
        PORT: '0',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    let output = '';
    child.stdout.on('data', (text) => (output += text));
    const exit = once(child, 'exit');
    onTestFinished(() => void child.kill('SIGKILL'));
    return {
      waitForLog: (text) => vi.waitUntil(() => output.includes(text), WAIT_OPTIONS),
      async sendSignal(signal) {
        child.kill(signal);
        const [exitCode] = await exit;
        return exitCode;
      },
    };
  }

  const { requests, setResponder } = providers.apns;
  return {
    relay,
    pushTokens,
    spawnRelay,
    listReceivedTokens: () => requests.map((request) => request.pushToken).sort(),
    waitForRequests: (count) => vi.waitUntil(() => requests.length >= count, WAIT_OPTIONS),
    waitForEmptyQueue: () =>
      vi.waitUntil(async () => (await countRows(relay, 'queuedPush')) === 0, WAIT_OPTIONS),
    /** Returns the function that lets the provider answer. */
    holdResponses() {
      let releaseResponses;
      const release = new Promise((resolve) => (releaseResponses = resolve));
      setResponder(() => release);
      return releaseResponses;
    },
  };
}

async function isQueueInsertBlocked(relay) {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event = 'relation'
      and query like '%with matched as%'
  `.execute(relay.database.sql);
  return rows.length > 0;
}

test('a relay killed while it queues alerts sends each once after a restart', async ({
  providers,
}) => {
  const drop = await prepareDrop(providers, 3);
  await drop.relay.database.sql.transaction().execute(async (transaction) => {
    await sql`lock table queued_push in share mode`.execute(transaction);
    const killedRelay = drop.spawnRelay();
    await vi.waitUntil(() => isQueueInsertBlocked(drop.relay), WAIT_OPTIONS);
    await killedRelay.sendSignal('SIGKILL');
  });

  drop.spawnRelay();
  await drop.waitForRequests(3);
  await drop.waitForEmptyQueue();

  expect(drop.listReceivedTokens()).toEqual(drop.pushTokens);
});

test('a relay killed during delivery sends the unanswered pushes after a restart', async ({
  providers,
}) => {
  const drop = await prepareDrop(providers, 3);
  const releaseResponses = drop.holdResponses();
  const killedRelay = drop.spawnRelay();
  await drop.waitForRequests(3);
  await killedRelay.sendSignal('SIGKILL');
  releaseResponses();
  providers.apns.requests.length = 0;

  await drop.spawnRelay().waitForLog('file ingested');
  await drop.waitForEmptyQueue();

  expect(drop.listReceivedTokens()).toEqual(drop.pushTokens);
});

test('two relays share the pushes and send each once', async ({ providers }) => {
  const drop = await prepareDrop(providers, 300);
  const releaseResponses = drop.holdResponses();
  drop.spawnRelay();
  drop.spawnRelay();

  // One relay has at most 250 pushes in flight, so this count requires both.
  await drop.waitForRequests(300);
  releaseResponses();
  await drop.waitForEmptyQueue();

  expect(drop.listReceivedTokens()).toEqual(drop.pushTokens);
});

test('SIGTERM lets the pushes in flight finish', async ({ providers }) => {
  const drop = await prepareDrop(providers, 3);
  const releaseResponses = drop.holdResponses();
  const relayProcess = drop.spawnRelay();
  await drop.waitForRequests(3);

  const exitCode = relayProcess.sendSignal('SIGTERM');
  await relayProcess.waitForLog('relay stopping');
  releaseResponses();

  expect(await exitCode).toBe(0);
  expect(await countRows(drop.relay, 'queuedPush')).toBe(0);
});

test('delivery resumes by itself after a database outage', async ({ providers }) => {
  const drop = await prepareDrop(providers, 3);
  const proxy = await startDatabaseProxy(drop.relay.databaseUrl);
  const releaseResponses = drop.holdResponses();
  const relayProcess = drop.spawnRelay(proxy.url);
  await drop.waitForRequests(3);
  proxy.setAvailable(false);
  releaseResponses();
  await relayProcess.waitForLog('push delivery failed');
  providers.apns.requests.length = 0;

  proxy.setAvailable(true);
  await drop.waitForEmptyQueue();

  expect(drop.listReceivedTokens()).toEqual(drop.pushTokens);
});
