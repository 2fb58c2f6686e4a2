import { createHash } from 'node:crypto';

import { dropDatabase, ensureDatabase } from '../database/localDatabases';
import type { FeedMode } from './feedModes';

function getDatabaseName(feed: FeedMode, port: number): string {
  if (typeof feed === 'string') return `centilitre_dev_${feed}_${port}`;
  const pathHash = createHash('sha256').update(feed.zipPath).digest('hex').slice(0, 8);
  return `centilitre_dev_zip_${pathHash}_${port}`;
}

/**
 * Returns `DATABASE_URL`, or else creates the database of this feed. Its name includes the port,
 * because a dev server rewrites its stations at start and two servers may run at once.
 */
export async function selectDatabase(feed: FeedMode, port: number): Promise<string> {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;

  const databaseName = getDatabaseName(feed, port);
  if (feed === 'none') await dropDatabase(databaseName);
  return ensureDatabase(databaseName);
}
