import { sql } from 'kysely';

import type { DatabaseTransaction } from '../database/connection';
import type { ClaimedPush } from './pushQueue';
import type { PushResult } from './pushSender';

const MAX_TOKEN_ERROR_COUNT = 5;

export interface PushAttempt {
  push: ClaimedPush;
  result: PushResult;
}

function isUnregistered({ push, result }: PushAttempt): boolean {
  return (
    result.status === 'unregistered' &&
    push.uploadedAt.getTime() <= (result.unregisteredAt ?? Infinity)
  );
}

/** Counts token errors, renews the subscriptions that received a push and deletes dead ones. */
export async function updateTokens(
  transaction: DatabaseTransaction,
  attempts: PushAttempt[],
  now: number,
): Promise<void> {
  const listSubscriptionIds = (predicate: (attempt: PushAttempt) => boolean): string[] =>
    attempts.filter(predicate).map(({ push }) => push.subscriptionId);
  const acceptedIds = listSubscriptionIds(({ result }) => result.status === 'accepted');
  const invalidIds = listSubscriptionIds(({ result }) => result.status === 'invalidToken');
  const unregisteredIds = listSubscriptionIds(isUnregistered);

  // An id occurs in `invalidIds` once per error.
  await sql`
    update subscription
    set token_error_count =
      token_error_count + cardinality(array_positions(${invalidIds}::bigint[], id))
    where id = any(${invalidIds})
  `.execute(transaction);
  await sql`
    update subscription set token_error_count = 0, last_seen_at = ${new Date(now)}
    where id = any(${acceptedIds})
  `.execute(transaction);
  await sql`
    delete from subscription
    where id = any(${unregisteredIds})
      or (id = any(${invalidIds}) and token_error_count >= ${MAX_TOKEN_ERROR_COUNT})
  `.execute(transaction);
}
