import type { SubscriptionRequest } from '@centilitre/domain';
import { sql } from 'kysely';

import { lockInstall, lockKey } from '../database/advisoryLocks';
import type { Database, DatabaseTransaction } from '../database/connection';
import { expandRules } from './expandRules';

async function upsertSubscription(
  transaction: DatabaseTransaction,
  { installId, pushToken, platform, apnsEnvironment, locale }: SubscriptionRequest,
  now: number,
): Promise<string> {
  const columns = {
    pushToken,
    platform,
    apnsEnvironment: apnsEnvironment ?? 'production',
    locale,
    uploadedAt: new Date(now),
    lastSeenAt: new Date(now),
  };
  const tokenErrorCount = sql<number>`
    case
      when subscription.push_token = excluded.push_token
        and subscription.apns_environment = excluded.apns_environment
      then subscription.token_error_count
      else 0
    end`;
  const { id } = await transaction
    .insertInto('subscription')
    .values({ installId, ...columns })
    .onConflict((conflict) =>
      conflict.column('installId').doUpdateSet({ ...columns, tokenErrorCount }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function deleteUnwatchedPushes(
  transaction: DatabaseTransaction,
  subscriptionId: string,
): Promise<void> {
  await sql`
    delete from queued_push as push
    where subscription_id = ${subscriptionId} and not exists (
      select from alert_rule as rule
      where (rule.subscription_id, rule.station_id, rule.fuel)
          = (push.subscription_id, push.station_id, push.fuel)
        and case push.type when 'restock' then rule.on_restock else rule.on_drop end
    )
  `.execute(transaction);
}

/** Replaces the install's token and rules. Without an effective rule, nothing is kept. */
export async function saveSubscription(
  database: Database,
  request: SubscriptionRequest,
  now: number,
): Promise<void> {
  const { installId, pushToken } = request;
  const rules = expandRules(request.rules);

  await database.sql.transaction().execute(async (transaction) => {
    await lockInstall(transaction, installId);
    await lockKey(transaction, pushToken);
    // A token belongs to one install: the last one that uploaded it.
    await transaction
      .deleteFrom('subscription')
      .where('pushToken', '=', pushToken)
      .where('installId', '!=', installId)
      .execute();

    if (rules.length === 0) {
      await transaction.deleteFrom('subscription').where('installId', '=', installId).execute();
      return;
    }

    const subscriptionId = await upsertSubscription(transaction, request, now);
    await transaction
      .deleteFrom('alertRule')
      .where('subscriptionId', '=', subscriptionId)
      .execute();
    await transaction
      .insertInto('alertRule')
      .values(rules.map((rule) => ({ subscriptionId, ...rule })))
      .execute();
    await deleteUnwatchedPushes(transaction, subscriptionId);
  });
}

/** Deletes every row that holds `installId`; rules, cooldowns and queued pushes cascade. */
export async function deleteInstall(database: Database, installId: string): Promise<void> {
  await database.sql.transaction().execute(async (transaction) => {
    await lockInstall(transaction, installId);
    await transaction.deleteFrom('reportLimit').where('installId', '=', installId).execute();
    await transaction.deleteFrom('subscription').where('installId', '=', installId).execute();
  });
}
