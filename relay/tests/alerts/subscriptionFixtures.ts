import type { AlertRule, SubscriptionRequest } from '@centilitre/domain';
import { sql } from 'kysely';
import { expect } from 'vitest';

import { buildDieselStation, STATION_ID } from '../support/feedFixtures';
import { createTestRelay } from '../support/testRelay';

export type TestRelay = Awaited<ReturnType<typeof createTestRelay>>;

export const INSTALL_ID = '7b0f6f0e-3c55-4f0b-9d57-0d1f6a1c2e01';
export const OTHER_INSTALL_ID = '7b0f6f0e-3c55-4f0b-9d57-0d1f6a1c2e02';
export const PUSH_TOKEN = 'first-device-token';

export function buildRule(overrides: Partial<AlertRule> = {}): AlertRule {
  return { stationId: STATION_ID, fuels: ['diesel'], onDrop: true, onRestock: true, ...overrides };
}

export function buildSubscription(overrides: Partial<SubscriptionRequest> = {}) {
  return {
    installId: INSTALL_ID,
    pushToken: PUSH_TOKEN,
    platform: 'ios',
    locale: 'fr',
    rules: [buildRule()],
    ...overrides,
  };
}

export function postSubscription(relay: TestRelay, overrides: Partial<SubscriptionRequest> = {}) {
  const payload = buildSubscription(overrides);
  return relay.server.inject({ method: 'POST', url: '/subscription', payload });
}

export async function subscribe(relay: TestRelay, overrides: Partial<SubscriptionRequest> = {}) {
  const response = await postSubscription(relay, overrides);
  expect(response.statusCode, response.body).toBe(204);
}

export function deleteSubscription(relay: TestRelay, installId = INSTALL_ID) {
  return relay.server.inject({ method: 'DELETE', url: `/subscription/${installId}` });
}

/** Returns a relay where diesel costs 1.800 at 14:00, and one install watches it. */
export async function createWatchedRelay(ruleOverrides: Partial<AlertRule> = {}) {
  const relay = await createTestRelay();
  await relay.poll([buildDieselStation(1.8)]);
  await subscribe(relay, { rules: [buildRule(ruleOverrides)] });
  return relay;
}

/** Polls the feed and delivers the pushes. Returns those that this poll caused. */
export async function pollAndDeliver(relay: TestRelay, stations, time: string) {
  const previousPushCount = relay.pushSender.sentPushes.length;
  await relay.poll(stations, time);
  await relay.waitForPushDelivery();
  return relay.pushSender.sentPushes.slice(previousPushCount);
}

export function publishPrice(relay: TestRelay, price: number, time: string) {
  return pollAndDeliver(relay, [buildDieselStation(price, time)], time);
}

export async function countRows(relay: TestRelay, tableName: string) {
  return (await relay.database.sql.selectFrom(tableName).selectAll().execute()).length;
}

/** Returns every row of every table as text, the job queue included. */
export async function dumpDatabase(relay: TestRelay) {
  const { rows } = await sql`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '') as content
    from pg_tables where schemaname in ('public', 'graphile_worker')
  `.execute(relay.database.sql);
  return rows.map((row) => row.content).join('\n');
}
