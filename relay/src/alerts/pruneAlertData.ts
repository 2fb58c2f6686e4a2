import { DAY_MS } from '@centilitre/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connection';

const SUBSCRIPTION_LIFETIME_MS = 365 * DAY_MS;

/** Skips locked rows, so that it never deadlocks with a poll or a delivery. */
async function deleteRowsUntil(
  database: Database,
  tableName: string,
  columnName: string,
  cutoff: number,
): Promise<void> {
  const table = sql.table(tableName);
  await sql`
    delete from ${table} where ctid = any(array(
      select ctid from ${table}
      where ${sql.ref(columnName)} <= ${new Date(cutoff)}
      for update skip locked
    ))
  `.execute(database.sql);
}

/** Deletes expired pushes, ended cooldowns and inactive subscriptions. */
export async function pruneAlertData(database: Database, now: number): Promise<void> {
  await deleteRowsUntil(database, 'queuedPush', 'expiresAt', now);
  await deleteRowsUntil(database, 'dropCooldown', 'endsAt', now);
  await deleteRowsUntil(database, 'subscription', 'lastSeenAt', now - SUBSCRIPTION_LIFETIME_MS);
}
