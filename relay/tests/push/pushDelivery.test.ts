import { describe, expect, test, vi } from 'vitest';

import {
  countRows,
  createWatchedRelay,
  INSTALL_ID,
  OTHER_INSTALL_ID,
  publishPrice,
  PUSH_TOKEN,
  subscribe,
} from '../alerts/subscriptionFixtures';
import { buildDieselStation } from '../support/feedFixtures';

const NEXT_POLL = '2026-10-14 14:10';
const POLL_OPTIONS = { timeout: 30_000 };

const IMMEDIATE_RETRY = { status: 'retry', reason: 'outage', minDelayMs: 0 };
const INVALID_TOKEN = { status: 'invalidToken', reason: 'BadDeviceToken' };

describe('delivery', () => {
  test('starts by itself after a poll', async () => {
    const relay = await createWatchedRelay();
    await relay.start();

    await relay.poll([buildDieselStation(1.7, NEXT_POLL)], NEXT_POLL);

    await expect.poll(() => relay.pushSender.sentPushes, POLL_OPTIONS).toHaveLength(1);
  });

  test('retries by itself after an outage, while the injected clock is frozen', async () => {
    const relay = await createWatchedRelay();
    await relay.start();
    relay.pushSender.setFaultMode('refuse');
    expect(await publishPrice(relay, 1.7, NEXT_POLL)).toEqual([]);

    relay.pushSender.setFaultMode('none');

    await expect.poll(() => relay.pushSender.sentPushes, POLL_OPTIONS).toHaveLength(1);
  });

  test('loses no push and no token in ten consecutive provider failures', async () => {
    const relay = await createWatchedRelay();
    const send = vi.spyOn(relay.pushSender, 'send');
    for (let index = 0; index < 10; index++) send.mockResolvedValueOnce(IMMEDIATE_RETRY);

    expect(await publishPrice(relay, 1.7, NEXT_POLL)).toHaveLength(1);
    expect(await countRows(relay, 'subscription')).toBe(1);
  });

  test('does not retry before the delay that the provider requires', async () => {
    const relay = await createWatchedRelay();
    const send = vi.spyOn(relay.pushSender, 'send');
    send.mockResolvedValue({ ...IMMEDIATE_RETRY, minDelayMs: 900_000 });

    await publishPrice(relay, 1.7, NEXT_POLL);
    await relay.waitForPushDelivery();

    expect(send).toHaveBeenCalledOnce();
    expect(await countRows(relay, 'queuedPush')).toBe(1);
  });

  test('continues on one platform while the other provider hangs', async () => {
    const relay = await createWatchedRelay();
    await subscribe(relay, { installId: OTHER_INSTALL_ID, pushToken: 'fcm', platform: 'android' });
    let endHang;
    const hang = new Promise((resolve) => (endHang = () => resolve({ status: 'accepted' })));
    const { send } = relay.pushSender;
    relay.pushSender.send = (message) => (message.platform === 'ios' ? hang : send(message));

    const delivery = publishPrice(relay, 1.7, NEXT_POLL);

    await expect.poll(() => relay.pushSender.sentPushes, POLL_OPTIONS).toHaveLength(1);
    endHang();
    await delivery;
  });

  test('keeps the pushes of a platform without credentials queued', async () => {
    const relay = await createWatchedRelay();
    relay.pushSender.platforms = ['android'];

    expect(await publishPrice(relay, 1.7, NEXT_POLL)).toEqual([]);
    expect(await countRows(relay, 'queuedPush')).toBe(1);
  });

  test('logs a failure without the token or installId', async () => {
    const relay = await createWatchedRelay();
    vi.spyOn(relay.pushSender, 'send').mockResolvedValue(INVALID_TOKEN);

    await publishPrice(relay, 1.7, NEXT_POLL);

    const log = relay.logLines.join('');
    expect(log).toContain('"failureCounts":{"BadDeviceToken":1}');
    expect(log).not.toContain(PUSH_TOKEN);
    expect(log).not.toContain(INSTALL_ID);
  });
});

describe('expiry', () => {
  async function deliverAt(time) {
    const relay = await createWatchedRelay();
    const send = vi.spyOn(relay.pushSender, 'send');
    await relay.poll([buildDieselStation(1.7, NEXT_POLL)], NEXT_POLL);
    relay.setTime(time);
    await relay.waitForPushDelivery();
    expect(await countRows(relay, 'queuedPush')).toBe(0);
    return send.mock.calls.map(([message]) => message);
  }

  test('gives the provider only the rest of the 6 hours', async () => {
    expect(await deliverAt('2026-10-14 20:09')).toMatchObject([{ timeToLiveSeconds: 60 }]);
  });

  test('discards a push after 6 hours', async () => {
    expect(await deliverAt('2026-10-14 20:10')).toEqual([]);
  });
});

describe('quiet hours', () => {
  test.for([
    ['2026-10-14 21:59', false],
    ['2026-10-14 22:00', true],
    ['2026-12-15 06:59', true],
    ['2026-12-15 07:00', false],
  ])('at %s in Paris, isSilent is %s', async ([time, isSilent]) => {
    expect(await publishPrice(await createWatchedRelay(), 1.7, time)).toMatchObject([{ isSilent }]);
  });
});

describe('token removal', () => {
  /** Causes one drop a day, each answered with the next result. */
  async function countSubscriptionsAfter(results) {
    const relay = await createWatchedRelay();
    const send = vi.spyOn(relay.pushSender, 'send');
    for (const [index, result] of results.entries()) {
      send.mockResolvedValueOnce(result);
      await publishPrice(relay, 1.79 - index / 100, `2026-10-${15 + index} 12:00`);
    }
    expect(send).toHaveBeenCalledTimes(results.length);
    return countRows(relay, 'subscription');
  }

  test('is immediate for an unregistered token', async () => {
    expect(await countSubscriptionsAfter([{ status: 'unregistered', reason: '410' }])).toBe(0);
  });

  test('spares a token that was uploaded after it was unregistered', async () => {
    const unregisteredAt = Date.parse('2026-10-01T00:00Z');

    expect(
      await countSubscriptionsAfter([{ status: 'unregistered', reason: '410', unregisteredAt }]),
    ).toBe(1);
  });

  test('does not follow 4 token errors', async () => {
    expect(await countSubscriptionsAfter(Array(4).fill(INVALID_TOKEN))).toBe(1);
  });

  test('follows 5 consecutive token errors', async () => {
    expect(await countSubscriptionsAfter(Array(5).fill(INVALID_TOKEN))).toBe(0);
  });

  test('counts from zero after an accepted push', async () => {
    const results = [...Array(4).fill(INVALID_TOKEN), { status: 'accepted' }, INVALID_TOKEN];

    expect(await countSubscriptionsAfter(results)).toBe(1);
  });

  test('does not count errors that blame the relay', async () => {
    const results = Array(5).fill({ status: 'rejected', reason: 'SENDER_ID_MISMATCH' });

    expect(await countSubscriptionsAfter(results)).toBe(1);
  });
});
