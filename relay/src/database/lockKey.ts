import { sql } from 'kysely';

import type { DatabaseTransaction } from './connection';

/** Serializes the transactions that lock the same `key`, whether or not a row holds it yet. */
export async function lockKey(transaction: DatabaseTransaction, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
