import { FUEL_CODES } from '@centilitre/domain';
import { describe, expect, test } from 'vitest';

import { buildDieselStation } from '../support/feedFixtures';
import { createTestRelay } from '../support/testRelay';
import {
  buildRule,
  countRows,
  createWatchedRelay,
  dumpDatabase,
  INSTALL_ID,
  OTHER_INSTALL_ID,
  postSubscription,
  publishPrice,
  PUSH_TOKEN,
  subscribe,
} from './subscriptionFixtures';

const NEXT_POLL = '2026-10-14 14:10';

function buildRulesForEveryFuel(stationCount) {
  return Array.from({ length: stationCount }, (_, index) => String(75000001 + index)).flatMap(
    (stationId) =>
      FUEL_CODES.map((fuel) => buildRule({ stationId, fuels: [fuel], threshold: 1.689 })),
  );
}

describe('upload', () => {
  test('replaces all the rules', async () => {
    const relay = await createWatchedRelay();
    await subscribe(relay, { rules: [buildRule({ fuels: ['e85'] })] });

    expect(await publishPrice(relay, 1.7, NEXT_POLL)).toEqual([]);
  });

  test('redirects a queued push to the rotated token', async () => {
    const relay = await createWatchedRelay();
    await relay.poll([buildDieselStation(1.7, NEXT_POLL)], NEXT_POLL);
    await subscribe(relay, { pushToken: 'rotated-token' });
    await relay.waitForPushDelivery();

    expect(relay.pushSender.sentPushes).toMatchObject([{ pushToken: 'rotated-token' }]);
  });

  test('cancels the queued push of a removed rule', async () => {
    const relay = await createWatchedRelay();
    await relay.poll([buildDieselStation(1.7, NEXT_POLL)], NEXT_POLL);
    await subscribe(relay, { rules: [buildRule({ onDrop: false })] });
    await relay.waitForPushDelivery();

    expect(relay.pushSender.sentPushes).toEqual([]);
  });

  test('takes the token from the install that held it', async () => {
    const relay = await createWatchedRelay();
    await subscribe(relay, { installId: OTHER_INSTALL_ID });

    expect(await dumpDatabase(relay)).not.toContain(INSTALL_ID);
    expect(await publishPrice(relay, 1.7, NEXT_POLL)).toHaveLength(1);
  });

  test('keeps one install when two upload a token concurrently', async () => {
    const relay = await createTestRelay();
    const installIds = [INSTALL_ID, OTHER_INSTALL_ID, INSTALL_ID, OTHER_INSTALL_ID];
    await Promise.all(installIds.map((installId) => subscribe(relay, { installId })));

    expect(await countRows(relay, 'subscription')).toBe(1);
  });

  test('holds nothing after an upload without rules', async () => {
    const relay = await createWatchedRelay();
    await subscribe(relay, { rules: [] });

    const content = await dumpDatabase(relay);
    expect(content).not.toContain(INSTALL_ID);
    expect(content).not.toContain(PUSH_TOKEN);
  });

  test('keeps the other rules when one names an unknown station', async () => {
    const relay = await createWatchedRelay();
    await subscribe(relay, { rules: [buildRule({ stationId: '99999999' }), buildRule()] });

    expect(await publishPrice(relay, 1.7, NEXT_POLL)).toHaveLength(1);
  });

  test('accepts 100 stations with a threshold for each fuel', async () => {
    const relay = await createTestRelay();
    await subscribe(relay, { rules: buildRulesForEveryFuel(100) });

    expect(await countRows(relay, 'alertRule')).toBe(600);
  });
});

describe('invalid upload', () => {
  test.for([
    ['installId', { installId: 'not-a-uuid' }],
    ['pushToken', { pushToken: 'a/b' }],
    ['platform', { platform: 'web' }],
    ['rules', { rules: undefined }],
    ['rules.0.fuels.0', { rules: [buildRule({ fuels: ['kerosene'] })] }],
    ['rules.0.threshold', { rules: [buildRule({ threshold: 9.99 })] }],
  ])('gets 400 naming %s', async ([fieldName, overrides]) => {
    const response = await postSubscription(await createTestRelay(), overrides);

    expect(response.statusCode).toBe(400);
    expect(response.json().message.split(': ')[0]).toBe(fieldName);
  });

  test('gets 400 for 101 stations', async () => {
    const rules = buildRulesForEveryFuel(101);
    const response = await postSubscription(await createTestRelay(), { rules });

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toBe('rules: must name at most 100 stations, received 101');
  });

  test('gets 413 above 64 KB', async () => {
    const rules = Array(1000).fill(buildRule());
    const response = await postSubscription(await createTestRelay(), { rules });

    expect(response.statusCode).toBe(413);
  });

  test('leaves the stored rules unchanged', async () => {
    const relay = await createWatchedRelay();
    await postSubscription(relay, { rules: [buildRule({ stationId: 'x' })] });

    expect(await publishPrice(relay, 1.7, NEXT_POLL)).toHaveLength(1);
  });
});
