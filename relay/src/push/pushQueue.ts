import { sql, type Selectable } from 'kysely';

import type { AlertTables } from '../alerts/tables';
import { limitIdleTime } from '../database/advisoryLocks';
import type { Database, DatabaseTransaction } from '../database/connection';
import type { PushPlatform } from './pushSender';

export type ClaimedPush = Selectable<AlertTables['queuedPush']> &
  Pick<
    Selectable<AlertTables['subscription']>,
    'pushToken' | 'apnsEnvironment' | 'locale' | 'uploadedAt'
  >;

const BATCH_SIZE = 250;

const IS_DUE = sql<boolean>`next_attempt_at <= now()`;

/**
 * Claims due pushes by locking their subscriptions until `transaction` ends. Meanwhile no other
 * relay sends them and an upload or deletion waits. The locks of a killed relay vanish with its
 * connection, whereas graphile-worker keeps a dead worker's job locked for four hours.
 */
export async function claimDuePushes(
  transaction: DatabaseTransaction,
  platform: PushPlatform,
): Promise<ClaimedPush[]> {
  const duePushes = transaction
    .selectFrom('queuedPush')
    .innerJoin('subscription', 'subscription.id', 'queuedPush.subscriptionId')
    .where(IS_DUE);

  await limitIdleTime(transaction);
  // Unordered: the statistics lag behind a burst, so an order would join the whole queue each time.
  const lockedRows = await duePushes
    .select('queuedPush.id')
    .where('queuedPush.platform', '=', platform)
    .limit(BATCH_SIZE)
    .forNoKeyUpdate('subscription')
    .skipLocked()
    .execute();
  if (lockedRows.length === 0) return [];

  // A second statement sees the pushes that the locks' previous holder has completed.
  return duePushes
    .selectAll('queuedPush')
    .select(['pushToken', 'apnsEnvironment', 'locale', 'uploadedAt'])
    .where('queuedPush.id', '=', sql<string>`any(${lockedRows.map((row) => row.id)})`)
    .execute();
}

export async function deletePushes(transaction: DatabaseTransaction, ids: string[]): Promise<void> {
  await sql`delete from queued_push where id = any(${ids})`.execute(transaction);
}

export async function postponePushes(
  transaction: DatabaseTransaction,
  retries: { id: string; delayMs: number }[],
): Promise<void> {
  if (retries.length === 0) return;
  await sql`
    update queued_push
    set attempt_count = attempt_count + 1,
      next_attempt_at = clock_timestamp() + retry."delayMs" * interval '1 millisecond'
    from json_to_recordset(${JSON.stringify(retries)}) as retry (id bigint, "delayMs" float8)
    where queued_push.id = retry.id
  `.execute(transaction);
}

/** Includes the pushes that a relay is sending. */
export async function hasDuePushes(database: Database, platform: PushPlatform): Promise<boolean> {
  const duePush = await database.sql
    .selectFrom('queuedPush')
    .select('id')
    .where('platform', '=', platform)
    .where(IS_DUE)
    .limit(1)
    .executeTakeFirst();
  return duePush !== undefined;
}

export async function countQueuedPushes(database: Database, now: number): Promise<number> {
  const { pushCount } = await database.sql
    .selectFrom('queuedPush')
    .select((select) => select.fn.countAll<string>().as('pushCount'))
    .where('expiresAt', '>', new Date(now))
    .executeTakeFirstOrThrow();
  return Number(pushCount);
}
