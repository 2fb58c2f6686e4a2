import { getDataAge, MINUTE_MS, SECOND_MS, type SnapshotHeader } from '@centilitre/domain';
import type { FastifyInstance } from 'fastify';

import type { Clock } from '../clock';
import type { SnapshotCache } from '../snapshot/snapshotCache';
import { raceTimeout } from '../timers';

const DATABASE_TIMEOUT_MS = 2 * SECOND_MS;
/** Three polls have failed in a row. */
const MAX_FEED_AGE_MS = 35 * MINUTE_MS;

interface HealthDependencies {
  snapshotCache: SnapshotCache;
  /** Queries the database, so its outcome also tells whether the database answers. */
  getPushBacklogCount: () => Promise<number>;
  pushPlatforms: readonly string[];
  clock: Clock;
}

interface FeedHealth {
  polledAt: string;
  ageSeconds: number;
  isFrozen: boolean;
}

function describeFeed(header: SnapshotHeader, now: number): FeedHealth {
  return {
    polledAt: new Date(header.polledAt).toISOString(),
    ageSeconds: Math.max(0, Math.floor((now - header.polledAt) / SECOND_MS)),
    isFrozen: getDataAge(header).isFeedFrozen,
  };
}

/** Answers 200 even when degraded: a relay without its database or feed still serves prices. */
export function registerHealthRoute(
  server: FastifyInstance,
  { snapshotCache, getPushBacklogCount, pushPlatforms, clock }: HealthDependencies,
): void {
  server.get('/health', async (_request, reply) => {
    const backlogCount = await raceTimeout(
      getPushBacklogCount().catch(() => null),
      DATABASE_TIMEOUT_MS,
      null,
    );
    const header = snapshotCache.getState()?.header;
    const feed = header ? describeFeed(header, clock.now()) : null;
    const isFeedCurrent =
      feed !== null && !feed.isFrozen && feed.ageSeconds * SECOND_MS <= MAX_FEED_AGE_MS;

    reply.header('cache-control', 'no-store');
    return {
      status: isFeedCurrent && backlogCount !== null ? 'ok' : 'degraded',
      database: backlogCount === null ? 'unavailable' : 'ok',
      feed,
      push: { backlogCount, platforms: pushPlatforms },
    };
  });
}
