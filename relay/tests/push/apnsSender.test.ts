import { verify } from 'node:crypto';

import { expect } from 'vitest';

import { buildMessage, decodeJwt, test } from './senderFixture';

const message = buildMessage({ platform: 'ios' });

test('posts the alert with the payload under the top-level body key', async ({
  providers,
  sender,
}) => {
  expect(await sender.send(message)).toEqual({ status: 'accepted' });

  const [request] = providers.apns.requests;
  expect(request.pushToken).toBe('device-token');
  expect(request.body).toEqual({
    aps: { alert: { title: 'Gazole en baisse', body: '1,689 €/L' }, sound: 'default' },
    body: { type: 'price_drop', stationId: '75001007', fuel: 'diesel', eventId: 'event-1' },
  });
  expect(request.headers).toMatchObject({
    'apns-topic': 'test.centilitre.app',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-collapse-id': '75001007:diesel',
  });
});

test('sets the expiration in epoch seconds', async ({ providers, sender }) => {
  await sender.send(message);

  const expiration = Number(providers.apns.requests[0].headers['apns-expiration']);
  expect(expiration).toBeCloseTo(Date.now() / 1000 + 21600, -2);
});

test('signs the provider token with the configured key', async ({ providers, sender }) => {
  await sender.send(message);

  const jwt = decodeJwt(providers.apns.requests[0].headers.authorization.replace('bearer ', ''));
  expect(jwt.header).toMatchObject({ alg: 'ES256', kid: 'TESTKEY123' });
  expect(jwt.claims.iss).toBe('TESTTEAM12');
  const key = { key: providers.apnsPublicKey, dsaEncoding: 'ieee-p1363' };
  expect(verify('sha256', jwt.signedBytes, key, jwt.signature)).toBe(true);
});

test('reuses the provider token', async ({ providers, sender }) => {
  await sender.send(message);
  await sender.send(message);

  const [first, second] = providers.apns.requests;
  expect(second.headers.authorization).toBe(first.headers.authorization);
});

test('omits the sound of a silent push', async ({ providers, sender }) => {
  await sender.send({ ...message, isSilent: true });

  expect(providers.apns.requests[0].body.aps).not.toHaveProperty('sound');
});

test('sends a sandbox token to the sandbox server', async ({ providers, sender }) => {
  await sender.send({ ...message, apnsEnvironment: 'sandbox' });

  expect(providers.apnsSandbox.requests).toHaveLength(1);
  expect(providers.apns.requests).toHaveLength(0);
});

test.for([
  [410, 'Unregistered', { status: 'unregistered', unregisteredAt: 1738900000000 }],
  [410, 'ExpiredToken', { status: 'unregistered', unregisteredAt: 1738900000000 }],
  [400, 'BadDeviceToken', { status: 'invalidToken' }],
  [400, 'DeviceTokenNotForTopic', { status: 'retry', minDelayMs: 300_000 }],
  [400, 'BadTopic', { status: 'retry', minDelayMs: 300_000 }],
  [400, 'TopicDisallowed', { status: 'retry', minDelayMs: 300_000 }],
  [403, 'InvalidProviderToken', { status: 'retry', minDelayMs: 300_000 }],
  [403, 'BadEnvironmentKeyIdInToken', { status: 'retry', minDelayMs: 300_000 }],
  [413, 'PayloadTooLarge', { status: 'rejected' }],
  [429, 'TooManyRequests', { status: 'retry', minDelayMs: 60_000 }],
  [429, 'TooManyProviderTokenUpdates', { status: 'retry', minDelayMs: 60_000 }],
  [500, 'InternalServerError', { status: 'retry', minDelayMs: 900_000 }],
  [503, 'ServiceUnavailable', { status: 'retry', minDelayMs: 900_000 }],
])(
  'classifies %i %s after one request',
  async ([statusCode, reason, expectedResult], { providers, sender }) => {
    providers.apns.setResponder(() => ({ statusCode, body: { reason, timestamp: 1738900000000 } }));

    expect(await sender.send(message)).toMatchObject(expectedResult);
    expect(providers.apns.requests).toHaveLength(1);
  },
);

const EXPIRED_PROVIDER_TOKEN = { statusCode: 403, body: { reason: 'ExpiredProviderToken' } };

test('renews an expired provider token and sends again', async ({ providers, sender }) => {
  const { requests, setResponder } = providers.apns;
  setResponder(() => (requests.length === 1 ? EXPIRED_PROVIDER_TOKEN : undefined));

  expect(await sender.send(message)).toEqual({ status: 'accepted' });
  expect(requests[1].headers.authorization).not.toBe(requests[0].headers.authorization);
});

test('postpones the push when the renewed token is refused too', async ({ providers, sender }) => {
  providers.apns.setResponder(() => EXPIRED_PROVIDER_TOKEN);

  expect(await sender.send(message)).toMatchObject({ status: 'retry' });
  expect(providers.apns.requests).toHaveLength(2);
});

test('reconnects after a dropped connection', async ({ providers, sender }) => {
  providers.apns.setResponder(() => 'disconnect');
  expect(await sender.send(message)).toMatchObject({ status: 'retry', minDelayMs: 10_000 });

  providers.apns.setResponder(() => undefined);
  expect(await sender.send(message)).toEqual({ status: 'accepted' });
});

test('postpones the push when the connection is refused', async ({ providers, sender }) => {
  await providers.apns.close();

  expect(await sender.send(message)).toMatchObject({ status: 'retry', minDelayMs: 10_000 });
});

test('postpones the push when the server never answers', async ({ providers, sender }) => {
  providers.apns.setResponder(() => new Promise(() => undefined));

  expect(await sender.send(message)).toMatchObject({ status: 'retry', minDelayMs: 10_000 });
});
