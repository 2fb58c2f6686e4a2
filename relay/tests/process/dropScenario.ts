import { randomUUID } from 'node:crypto';

import { HOUR_MS, toParisTime } from '@centilitre/domain';

import { buildFeedZip } from '../../../dev/feed/feedFile';
import type { PushProviders } from '../../../dev/providers/startPushProviders';
import { countRows, subscribe } from '../alerts/subscriptionFixtures';
import { buildDieselStation } from '../support/feedFixtures';
import { startFeedServer } from '../support/loopbackServers';
import { startRelayProcess, waitUntil } from '../support/processes';
import { createTestRelay } from '../support/testRelay';

/** A relay process uses the system clock, so the feed's times are relative to it. */
function getPastTime(ageHours: number) {
  const { date, time } = toParisTime(Date.now() - ageHours * HOUR_MS);
  return `${date} ${time}`;
}

/**
 * Prepares a database whose installs watch diesel at 1.800, and a feed that has it at 1.700. The
 * relay processes also poll on their schedule, so a test must hold with further polls of that file.
 */
export async function prepareDrop(providers: PushProviders, installCount = 3) {
  const relay = await createTestRelay();
  await relay.poll([buildDieselStation(1.8, getPastTime(4))], getPastTime(4));
  const pushTokens = Array.from({ length: installCount }, (_, index) => `token-${index}`).sort();
  for (const pushToken of pushTokens) {
    await subscribe(relay, { installId: randomUUID(), pushToken });
  }

  const feed = await startFeedServer();
  const zipBytes = await buildFeedZip([buildDieselStation(1.7, getPastTime(2))]);
  feed.responders.instantane_ruptures = (response) => response.end(zipBytes);
  const { requests, setResponder } = providers.apns;

  return {
    /** An in-process relay on the same database, which neither polls nor delivers by itself. */
    relay,
    pushTokens,
    startProcess: (databaseUrl = relay.databaseUrl, environment = {}) =>
      startRelayProcess(databaseUrl, {
        ...providers.environment,
        FEED_BASE_URL: feed.baseUrl,
        ...environment,
      }),
    countPolls: () => feed.requestedPaths.filter((path) => path === 'instantane_ruptures').length,
    listReceivedTokens: () => requests.map((request) => request.pushToken).sort(),
    waitForPushRequests: () => waitUntil(() => requests.length >= installCount),
    waitForEmptyQueue: () => waitUntil(async () => (await countRows(relay, 'queuedPush')) === 0),

    /** Returns the function that lets the feed answer. */
    holdFeed() {
      const { promise, resolve } = createDeferred();
      feed.responders.instantane_ruptures = (response) =>
        void promise.then(() => response.end(zipBytes));
      return resolve;
    },
    /** Returns the function that lets APNs answer. */
    holdPushes() {
      const { promise, resolve } = createDeferred();
      setResponder(() => promise);
      return resolve;
    },
  };
}

function createDeferred() {
  let resolve;
  const promise = new Promise<undefined>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve: () => resolve(undefined) };
}
