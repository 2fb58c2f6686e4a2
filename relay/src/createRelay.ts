import { SECOND_MS } from '@centilitre/domain';
import type { FastifyInstance } from 'fastify';
import { pino, type Logger } from 'pino';

import { registerSubscriptionRoutes } from './alerts/subscriptionRoutes';
import type { Clock } from './clock';
import type { RelayConfig } from './config';
import type { Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
import type { FeedSource } from './feed/feedSource';
import { registerHistoryRoutes } from './history/historyRoutes';
import { createServer } from './http/createServer';
import { registerHealthRoute } from './http/healthRoute';
import { createPoller } from './polling/poller';
import type { PollResult } from './polling/pollResult';
import { runSchedule } from './polling/schedule';
import { createPushDelivery } from './push/pushDelivery';
import type { PushSender } from './push/pushSender';
import { registerReportRoutes } from './reports/reportRoutes';
import { createSnapshotCache } from './snapshot/snapshotCache';
import { registerSnapshotRoute } from './snapshot/snapshotRoute';
import { watchSnapshot } from './snapshot/snapshotWatcher';

export type { PollResult };

/** A request that waits longer for the database gets status 503. */
const DATABASE_ROUTE_TIMEOUT_MS = 10 * SECOND_MS;

export interface RelayDependencies {
  config: RelayConfig;
  database: Database;
  feedSource: FeedSource;
  pushSender: PushSender;
  clock: Clock;
  logger?: Logger;
}

export interface Relay {
  /** Accepts more routes and hooks until `start`. */
  server: FastifyInstance;
  /** Listens and delivers pushes. If polling is enabled, also polls now and on schedule. */
  start: () => Promise<void>;
  /** When this resolves, `GET /snapshot` serves the result. */
  pollFeed: () => Promise<PollResult>;
  pollClosures: () => Promise<PollResult>;
  /** Loads at once a version that another process committed. */
  refreshSnapshot: () => Promise<void>;
  waitForPushDelivery: () => Promise<void>;
  /** Finishes the work in progress. The caller closes `database` and `pushSender`. */
  stop: () => Promise<void>;
}

/** Migrates the database and loads its last snapshot. */
export async function createRelay({
  config,
  database,
  feedSource,
  pushSender,
  clock,
  logger = pino({ level: config.logLevel }),
}: RelayDependencies): Promise<Relay> {
  await migrateDatabase(database);
  const snapshotCache = createSnapshotCache(database);
  await snapshotCache.refresh();
  const poller = createPoller({ database, feedSource, snapshotCache, clock, logger });
  const pushDelivery = createPushDelivery({ database, pushSender, clock, logger });

  const server = await createServer(config, logger);
  registerSnapshotRoute(server, snapshotCache);
  registerHealthRoute(server, {
    snapshotCache,
    getPushBacklogCount: pushDelivery.getBacklogCount,
    pushPlatforms: pushSender.platforms,
    clock,
  });
  await server.register(async (scope) => {
    scope.addHook('onRoute', (route) => {
      route.handlerTimeout = DATABASE_ROUTE_TIMEOUT_MS;
    });
    registerHistoryRoutes(scope, { database, snapshotCache, clock });
    registerSubscriptionRoutes(scope, { database, clock });
    registerReportRoutes(scope, { database, clock });
  });

  const stopController = new AbortController();
  const { signal } = stopController;
  const backgroundTasks: Promise<void>[] = [];

  return {
    server,
    pollFeed: poller.pollFeed,
    pollClosures: poller.pollClosures,
    refreshSnapshot: snapshotCache.refresh,
    waitForPushDelivery: pushDelivery.waitUntilIdle,

    async start() {
      const address = await server.listen({ host: config.host, port: config.port });
      logger.info({ address }, 'relay listening');
      await pushDelivery.start();
      if (signal.aborted) return;
      backgroundTasks.push(watchSnapshot(snapshotCache, logger, signal));
      if (config.isPollingEnabled) {
        backgroundTasks.push(runSchedule({ database, poller, clock, logger }, signal));
      }
    },

    async stop() {
      if (signal.aborted) return;
      stopController.abort();
      await Promise.all([server.close(), ...backgroundTasks]);
      await poller.waitUntilIdle();
      await pushDelivery.stop();
    },
  };
}
