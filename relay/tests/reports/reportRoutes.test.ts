import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@centilitre/domain';
import { describe, expect, test } from 'vitest';

import { pruneReports } from '../../src/reports/pruneReports';
import {
  countRows,
  dumpDatabase,
  INSTALL_ID,
  OTHER_INSTALL_ID,
} from '../alerts/subscriptionFixtures';
import { buildDieselStation } from '../support/feedFixtures';
import { createTestRelay } from '../support/testRelay';
import { postReport } from './reportFixtures';

async function createRelayWithReport(overrides = {}) {
  const relay = await createTestRelay();
  expect((await postReport(relay, overrides)).statusCode).toBe(204);
  return relay;
}

describe('POST /reports', () => {
  test('stores a repeated report id once, and succeeds', async () => {
    const id = randomUUID();
    const relay = await createRelayWithReport({ id });

    expect((await postReport(relay, { id })).statusCode).toBe(204);
    expect(await countRows(relay, 'report')).toBe(1);
  });

  test('does not change the served price', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildDieselStation(1.8)]);
    await postReport(relay, { observedPrice: 1.5 });

    expect(await relay.getPrice()).toMatchObject({ price: 1.8 });
  });

  test.for([0.5, 5])('accepts the bound %d as observedPrice', async (observedPrice) => {
    expect(await countRows(await createRelayWithReport({ observedPrice }), 'report')).toBe(1);
  });

  test.for([
    ['observedPrice', { observedPrice: 9.99 }],
    ['fuel', { fuel: null }],
    ['note', { note: 'é'.repeat(201) }],
    ['createdAt', { createdAt: 'yesterday' }],
    ['createdAt', { createdAt: '2026-10-14T10:00:00+99:99' }],
    ['installId', { installId: undefined }],
  ])('answers 400 naming %s', async ([fieldName, overrides]) => {
    const response = await postReport(await createTestRelay(), overrides);

    expect(response.statusCode).toBe(400);
    expect(response.json().message.split(': ')[0]).toBe(fieldName);
  });
});

describe('hourly limit', () => {
  test.for(['2026-10-14T10:59:59Z', '2026-10-14T09:00:01Z'])(
    'refuses a similar report created at %s',
    async (createdAt) => {
      const relay = await createRelayWithReport();

      const response = await postReport(relay, { createdAt });

      expect(response.statusCode).toBe(409);
      expect(response.json().code).toBe('duplicate_report');
      expect(await countRows(relay, 'report')).toBe(1);
    },
  );

  test('applies to reports without a fuel', async () => {
    const relay = await createRelayWithReport({ type: 'closed', fuel: null });

    expect((await postReport(relay, { type: 'closed', fuel: undefined })).statusCode).toBe(409);
  });

  test.for([
    { createdAt: '2026-10-14T11:00:00Z' },
    { fuel: 'e10' },
    { type: 'out_of_stock' },
    { stationId: '75001007' },
    { installId: OTHER_INSTALL_ID },
  ])('accepts a second report with %o', async (overrides) => {
    expect((await postReport(await createRelayWithReport(), overrides)).statusCode).toBe(204);
  });

  test('accepts one of several concurrent reports', async () => {
    const relay = await createTestRelay();

    const responses = await Promise.all([postReport(relay), postReport(relay), postReport(relay)]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([204, 409, 409]);
  });
});

describe('pruning', () => {
  test('deletes the installId before 24 hours and keeps the report', async () => {
    const relay = await createRelayWithReport();

    await pruneReports(relay.database, relay.clock.now() + 23 * HOUR_MS);

    expect(await dumpDatabase(relay)).not.toContain(INSTALL_ID);
    expect(await countRows(relay, 'report')).toBe(1);
  });

  test('deletes a report after 90 days', async () => {
    const relay = await createRelayWithReport();

    await pruneReports(relay.database, relay.clock.now() + 90 * DAY_MS - 1);
    expect(await countRows(relay, 'report')).toBe(1);

    await pruneReports(relay.database, relay.clock.now() + 90 * DAY_MS);
    expect(await countRows(relay, 'report')).toBe(0);
  });
});
