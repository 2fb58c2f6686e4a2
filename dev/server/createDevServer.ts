import type { AddressInfo } from 'node:net';

import { MINUTE_MS } from '@centilitre/domain';
import { pruneAlertData } from '@centilitre/relay/alerts/pruneAlertData';
import { loadConfig } from '@centilitre/relay/config';
import { createRelay, type Relay } from '@centilitre/relay/createRelay';
import {
  connectDatabase,
  describeDatabaseAddress,
  type Database,
} from '@centilitre/relay/database/connection';
import { describeError } from '@centilitre/relay/describeError';
import { createHttpFeedSource, type FeedSource } from '@centilitre/relay/feed/feedSource';
import { importNames } from '@centilitre/relay/names/importNames';
import { pruneReports } from '@centilitre/relay/reports/pruneReports';
import cors from '@fastify/cors';
import { pino, type Logger } from 'pino';

import { claimDatabase } from '../database/claimDatabase';
import { createControllableClock, type ControllableClock } from './controllableClock';
import { CONTROL_ROUTE_PREFIX, registerControlRoutes } from './controlRoutes';
import { createFakePushSender, type FakePushSender } from './fakePushSender';
import { createFaultInjector, type FaultInjector } from './faults';
import { createFeedController } from './feedController';
import { prepareFeed, type FeedMode } from './feedModes';

const POLL_INTERVAL_MS = 10 * MINUTE_MS;
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export interface DevServerOptions {
  databaseUrl: string;
  feed: FeedMode;
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** The clock's initial instant, in epoch milliseconds. */
  now?: number;
  logger?: Logger;
  /** An OpenStreetMap CSV to import at start. */
  namesPath?: string;
  /** Replaces the official address when `feed` is `live`. */
  feedBaseUrl?: string;
}

export interface DevServer {
  url: string;
  relay: Relay;
  database: Database;
  clock: ControllableClock;
  pushSender: FakePushSender;
  /** Does now what the dev server does every 10 minutes: polls a fake feed and prunes old data. */
  runScheduledPoll: () => Promise<void>;
  /** May be called more than once. */
  stop: () => Promise<void>;
}

function addFault(source: FeedSource, { injectFault }: FaultInjector): FeedSource {
  return {
    fetchPrices: () => injectFault().then(source.fetchPrices),
    fetchDaily: () => injectFault().then(source.fetchDaily),
  };
}

async function startOnDatabase(database: Database, options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, feed, host, namesPath, logger = pino({ level: 'silent' }) } = options;
  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    HOST: host,
    PORT: String(options.port),
    FEED_BASE_URL: options.feedBaseUrl,
    // The relay's schedule follows the wall clock, so its polls would fall inside a test at random.
    POLLING_ENABLED: String(feed === 'live'),
  });
  const clock = createControllableClock(options.now);
  const pushSender = createFakePushSender();
  const relayFault = createFaultInjector('relay');
  const feedFault = createFaultInjector('feed');

  const origin = feed === 'generated' ? 'generated' : 'real';
  await claimDatabase(database, describeDatabaseAddress(databaseUrl), origin);
  const preparedFeed = await prepareFeed(feed, database, clock);
  const source = preparedFeed.fakeFeed ?? createHttpFeedSource({ baseUrl: config.feedBaseUrl });
  const feedSource = addFault(source, feedFault);
  const relay = await createRelay({ config, database, feedSource, pushSender, clock, logger });
  const feedController = createFeedController(relay, preparedFeed);

  const { server } = relay;
  await server.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  server.addHook('onRequest', async (request) => {
    if (!request.url.startsWith(CONTROL_ROUTE_PREFIX)) await relayFault.injectFault();
  });
  await registerControlRoutes(server, { feedController, clock, pushSender, relayFault, feedFault });

  try {
    if (namesPath) await importNames(database, namesPath);
    for (const result of await feedController.pollFiles()) {
      if (!result.isIngested) throw new Error(`the relay rejected DEV_FEED: ${result.cause}`);
    }
    await relay.start();
  } catch (error) {
    await relay.stop();
    throw error;
  }

  async function runScheduledPoll(): Promise<void> {
    await feedController.pollFiles({ shouldRebuild: true });
    await pruneReports(database, clock.now());
    await pruneAlertData(database, clock.now());
  }

  const pollTimer = setInterval(() => {
    runScheduledPoll().catch((error: unknown) =>
      logger.error({ cause: describeError(error) }, 'scheduled poll failed'),
    );
  }, POLL_INTERVAL_MS);

  async function stopServer(): Promise<void> {
    clearInterval(pollTimer);
    await feedController.waitUntilIdle();
    await relay.stop();
    await database.close();
  }

  let stopPromise: Promise<void> | undefined;
  const { port } = server.server.address() as AddressInfo;
  return {
    url: `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${port}`,
    relay,
    database,
    clock,
    pushSender,
    runScheduledPoll,
    stop: () => (stopPromise ??= stopServer()),
  };
}

/** Starts the real relay with a fake feed, a fake push sender and a controllable clock. */
export async function createDevServer(options: DevServerOptions): Promise<DevServer> {
  const database = await connectDatabase(options.databaseUrl);
  try {
    return await startOnDatabase(database, options);
  } catch (error) {
    await database.close();
    throw error;
  }
}
