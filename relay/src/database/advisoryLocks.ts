import { sql } from 'kysely';

import type { DatabaseTransaction } from './connection';

// These locks end with their transaction, so the death of a process releases them.
const LOCK_NAMESPACE = 0x63656e74;
const LOCK_KEYS = { stationWrite: 1, pricePoll: 2, closurePoll: 3 } as const;

export type LockName = keyof typeof LOCK_KEYS;

/**
 * A host that loses power never closes its connection, so the server must end the transaction. The
 * limit exceeds the longest feed download and the longest push attempt.
 */
export async function limitIdleTime(transaction: DatabaseTransaction): Promise<void> {
  await sql`set local idle_in_transaction_session_timeout = '100s'`.execute(transaction);
}

/** Serializes the transactions that lock the same `key`, whether or not a row holds it yet. */
export async function lockKey(transaction: DatabaseTransaction, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}

/** Orders an install's writes, so that its deletion also covers a write in progress. */
export function lockInstall(transaction: DatabaseTransaction, installId: string): Promise<void> {
  return lockKey(transaction, installId.toLowerCase());
}

export async function acquireLock(transaction: DatabaseTransaction, name: LockName): Promise<void> {
  await limitIdleTime(transaction);
  await sql`select pg_advisory_xact_lock(${LOCK_NAMESPACE}, ${LOCK_KEYS[name]})`.execute(
    transaction,
  );
}

/** Returns false when another transaction holds the lock. */
export async function tryAcquireLock(
  transaction: DatabaseTransaction,
  name: LockName,
): Promise<boolean> {
  await limitIdleTime(transaction);
  const { rows } = await sql<{ isAcquired: boolean }>`
    select pg_try_advisory_xact_lock(${LOCK_NAMESPACE}, ${LOCK_KEYS[name]}) as is_acquired
  `.execute(transaction);
  return rows[0]?.isAcquired === true;
}
