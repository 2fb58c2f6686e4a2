import { describe, expect, test } from 'vitest';

import {
  buildDieselStation,
  buildFeedStation,
  buildOtherStations,
  buildPrice,
  STATION_ID,
} from '../support/feedFixtures';
import { createTestRelay } from '../support/testRelay';
import {
  buildRule,
  createWatchedRelay,
  OTHER_INSTALL_ID,
  pollAndDeliver,
  publishPrice,
  PUSH_TOKEN,
  subscribe,
} from './subscriptionFixtures';

const NEXT_POLL = '2026-10-14 14:10';

describe('price drop', () => {
  test('sends one push that names the station, fuel, price and change', async () => {
    const relay = await createWatchedRelay();

    expect(await publishPrice(relay, 1.78, NEXT_POLL)).toEqual([
      {
        pushToken: PUSH_TOKEN,
        type: 'price_drop',
        stationId: STATION_ID,
        fuel: 'diesel',
        price: 1.78,
        eventId: expect.any(String),
        title: 'Gazole en baisse à 1,780\u00a0€/L',
        body: 'Rue de Nantes, Rennes\n0,020\u00a0€ de moins par litre (avant\u00a0: 1,800\u00a0€)',
        isSilent: false,
      },
    ]);
  });

  test('alerts for exactly 0.005, which floating-point subtraction misses', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildDieselStation(1.694)]);
    await subscribe(relay);

    expect(await publishPrice(relay, 1.689, NEXT_POLL)).toHaveLength(1);
  });

  test('does not alert for 0.004', async () => {
    expect(await publishPrice(await createWatchedRelay(), 1.796, NEXT_POLL)).toEqual([]);
  });

  test('does not alert for an increase', async () => {
    expect(await publishPrice(await createWatchedRelay(), 1.85, NEXT_POLL)).toEqual([]);
  });

  test('does not alert for the first price seen', async () => {
    const relay = await createTestRelay();
    await subscribe(relay);

    expect(await publishPrice(relay, 1.7, NEXT_POLL)).toEqual([]);
  });

  test('does not alert a rule for another fuel', async () => {
    const relay = await createWatchedRelay({ fuels: ['e10'] });

    expect(await publishPrice(relay, 1.7, NEXT_POLL)).toEqual([]);
  });

  test('does not alert a rule for restocks only', async () => {
    const relay = await createWatchedRelay({ onDrop: false });

    expect(await publishPrice(relay, 1.7, NEXT_POLL)).toEqual([]);
  });

  test('does not alert for a stale price', async () => {
    const relay = await createWatchedRelay();
    const stations = [buildDieselStation(1.7, NEXT_POLL)];

    expect(await pollAndDeliver(relay, stations, '2026-10-21 14:10')).toEqual([]);
  });

  test('alerts whatever the age of the previous price', async () => {
    expect(await publishPrice(await createWatchedRelay(), 1.7, '2026-11-14 14:00')).toHaveLength(1);
  });

  test('does not alert for an outlier', async () => {
    const relay = await createWatchedRelay();
    const stations = [buildDieselStation(0.745, NEXT_POLL), ...buildOtherStations(100)];

    expect(await pollAndDeliver(relay, stations, NEXT_POLL)).toEqual([]);
  });

  test('writes to each install in its own language', async () => {
    const relay = await createWatchedRelay();
    await subscribe(relay, {
      installId: OTHER_INSTALL_ID,
      pushToken: 'english-token',
      platform: 'android',
      locale: 'en',
    });

    const pushes = await publishPrice(relay, 1.7, NEXT_POLL);

    expect(Object.fromEntries(pushes.map((push) => [push.pushToken, push.title]))).toEqual({
      [PUSH_TOKEN]: 'Gazole en baisse à 1,700\u00a0€/L',
      'english-token': 'Diesel down to €1.700/L',
    });
  });
});

describe('threshold', () => {
  test('blocks a drop that stays above it', async () => {
    const relay = await createWatchedRelay({ threshold: 1.75 });

    expect(await publishPrice(relay, 1.751, NEXT_POLL)).toEqual([]);
  });

  test('admits a drop to exactly its value', async () => {
    const relay = await createWatchedRelay({ threshold: 1.75 });

    expect(await publishPrice(relay, 1.75, NEXT_POLL)).toHaveLength(1);
  });

  test('starts no cooldown for a drop that it blocks', async () => {
    const relay = await createWatchedRelay({ threshold: 1.75 });
    await publishPrice(relay, 1.78, NEXT_POLL);

    expect(await publishPrice(relay, 1.74, '2026-10-14 14:20')).toHaveLength(1);
  });
});

describe('cooldown', () => {
  async function createRelayInCooldown() {
    const relay = await createWatchedRelay();
    expect(await publishPrice(relay, 1.78, NEXT_POLL)).toHaveLength(1);
    return relay;
  }

  test('blocks a second drop within 6 hours', async () => {
    expect(await publishPrice(await createRelayInCooldown(), 1.7, '2026-10-14 20:09')).toEqual([]);
  });

  test('ends after exactly 6 hours', async () => {
    const relay = await createRelayInCooldown();

    expect(await publishPrice(relay, 1.7, '2026-10-14 20:10')).toHaveLength(1);
  });

  test('is not extended by a drop that it blocks', async () => {
    const relay = await createRelayInCooldown();
    await publishPrice(relay, 1.75, '2026-10-14 19:00');

    expect(await publishPrice(relay, 1.7, '2026-10-14 20:10')).toHaveLength(1);
  });

  test('survives a restart', async () => {
    const relay = await createRelayInCooldown();
    await relay.stop();
    const restartedRelay = await createTestRelay({ databaseUrl: relay.databaseUrl });

    const result = await restartedRelay.poll(
      [buildDieselStation(1.7, '2026-10-14 15:00')],
      '2026-10-14 15:00',
    );

    expect(result).toMatchObject({ priceDropCount: 1, queuedPushCount: 0 });
  });

  test('survives uploads that remove and restore the rule', async () => {
    const relay = await createRelayInCooldown();
    await subscribe(relay, { rules: [buildRule({ fuels: ['e10'] })] });
    await subscribe(relay);

    expect(await publishPrice(relay, 1.7, '2026-10-14 15:00')).toEqual([]);
  });

  test('does not apply to another install', async () => {
    const relay = await createRelayInCooldown();
    await subscribe(relay, { installId: OTHER_INSTALL_ID, pushToken: 'second-token' });

    expect(await publishPrice(relay, 1.7, '2026-10-14 15:00')).toMatchObject([
      { pushToken: 'second-token' },
    ]);
  });

  test('does not apply to another fuel', async () => {
    const relay = await createWatchedRelay({ fuels: ['diesel', 'e10'] });
    const publishPrices = (dieselPrice, e10Price, time) => {
      const prices = [buildPrice(dieselPrice, time), buildPrice(e10Price, time, 'e10')];
      return pollAndDeliver(relay, [buildFeedStation({ prices })], time);
    };
    await publishPrices(1.78, 1.9, NEXT_POLL);

    expect(await publishPrices(1.7, 1.85, '2026-10-14 15:00')).toMatchObject([{ fuel: 'e10' }]);
  });
});
