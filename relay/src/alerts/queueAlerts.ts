import { randomUUID } from 'node:crypto';

import { DROP_COOLDOWN_MS, HOUR_MS, MIN_DROP_MILLI } from '@centilitre/domain';
import { sql } from 'kysely';

import type { DatabaseTransaction } from '../database/connection';
import { DELIVERY_TASK_NAME } from '../push/pushDelivery';
import type { PriceEvent } from './priceEvent';

const PUSH_LIFETIME_MS = 6 * HOUR_MS;

/**
 * Matches `events` against the rules, starts the cooldowns and queues the pushes.
 * @returns The number of pushes queued.
 */
export async function queueAlerts(
  transaction: DatabaseTransaction,
  events: PriceEvent[],
  now: number,
): Promise<number> {
  if (events.length === 0) return 0;
  const eventsJson = JSON.stringify(events.map((event) => ({ ...event, eventId: randomUUID() })));

  // A restock at a lower price is a drop for a rule that does not watch restocks.
  // Only a deletion conflicts with the key-share lock, so `skip locked` omits exactly the
  // subscriptions being deleted, which would otherwise fail the poll on a foreign key.
  // The rules are matched apart from the lock, which would prevent an index-only scan.
  // In subscription order, the locks, the inserts and the delivery visit each index page once.
  const { numAffectedRows } = await sql`
    with matched_rule as materialized (
      select
        event.*, rule.subscription_id, event.type = 'restock' and rule.on_restock as is_restock
      from json_to_recordset(${eventsJson}) as event (
        "eventId" uuid, type text, "stationId" text, fuel text, "priceMilli" integer,
        "previousPriceMilli" integer, "stationTitle" text, city text
      )
      join alert_rule as rule on rule.station_id = event."stationId" and rule.fuel = event.fuel
      where (event.type = 'restock' and rule.on_restock)
        or (
          rule.on_drop
          and event."previousPriceMilli" - event."priceMilli" >= ${MIN_DROP_MILLI}
          and (rule.threshold_milli is null or event."priceMilli" <= rule.threshold_milli)
        )
      order by rule.subscription_id
    ),
    matched as (
      select matched_rule.*, subscription.platform
      from matched_rule join subscription on subscription.id = matched_rule.subscription_id
      for key share of subscription skip locked
    ),
    started_cooldown as (
      insert into drop_cooldown (subscription_id, station_id, fuel, ends_at)
      select subscription_id, "stationId", fuel, ${new Date(now + DROP_COOLDOWN_MS)}
      from matched
      where not is_restock
      on conflict (subscription_id, station_id, fuel) do update set ends_at = excluded.ends_at
      where drop_cooldown.ends_at <= ${new Date(now)}
      returning subscription_id, station_id, fuel
    ),
    alert as (
      select * from matched where is_restock
      union all
      select * from matched
      where (subscription_id, "stationId", fuel) in (select * from started_cooldown)
    )
    insert into queued_push (
      subscription_id, platform, event_id, type, station_id, fuel, price_milli,
      previous_price_milli, station_title, city, expires_at
    )
    select
      subscription_id, platform, "eventId",
      case when is_restock then 'restock' else 'price_drop' end,
      "stationId", fuel, "priceMilli", "previousPriceMilli", "stationTitle", city,
      ${new Date(now + PUSH_LIFETIME_MS)}
    from alert
  `.execute(transaction);

  const queuedCount = Number(numAffectedRows);
  if (queuedCount > 0) {
    await sql`select graphile_worker.add_job(${DELIVERY_TASK_NAME})`.execute(transaction);
  }
  return queuedCount;
}
