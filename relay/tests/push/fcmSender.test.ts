import { expect } from 'vitest';

import { buildMessage, decodeJwt, test } from './senderFixture';

const message = buildMessage({ platform: 'android' });

function buildError(statusCode, status, ...details) {
  return { statusCode, body: { error: { code: statusCode, status, message: 'text', details } } };
}

function buildFcmDetail(errorCode) {
  return { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode };
}

function buildViolationDetail(field) {
  return { '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field }] };
}

test('posts the notification with the payload as a JSON string', async ({ providers, sender }) => {
  expect(await sender.send(message)).toEqual({ status: 'accepted' });

  const [request] = providers.fcm.requests;
  expect(request.headers.authorization).toBe('Bearer access-token-1');
  expect(request.body).toEqual({
    message: {
      token: 'device-token',
      notification: { title: 'Gazole en baisse', body: '1,689 €/L' },
      data: {
        body: '{"type":"price_drop","stationId":"75001007","fuel":"diesel","eventId":"event-1"}',
      },
      android: {
        priority: 'HIGH',
        ttl: '21600s',
        notification: { channel_id: 'price-alerts', tag: '75001007:diesel' },
      },
    },
  });
});

test('sends a silent push on the night channel', async ({ providers, sender }) => {
  await sender.send({ ...message, isSilent: true });

  const { notification } = providers.fcm.requests[0].body.message.android;
  expect(notification.channel_id).toBe('price-alerts-night');
});

test('requests the messaging scope with a service account JWT', async ({ providers, sender }) => {
  await sender.send(message);

  const [form] = providers.fcm.tokenRequests;
  expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
  expect(decodeJwt(form.get('assertion')).claims).toMatchObject({
    iss: 'relay@centilitre.test',
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
});

test('shares one access token between pushes', async ({ providers, sender }) => {
  await Promise.all([sender.send(message), sender.send(message)]);
  await sender.send(message);

  expect(providers.fcm.tokenRequests).toHaveLength(1);
});

const INVALID_ARGUMENT = buildFcmDetail('INVALID_ARGUMENT');
const QUOTA_EXCEEDED = buildError(429, 'RESOURCE_EXHAUSTED', buildFcmDetail('QUOTA_EXCEEDED'));

test.for([
  [
    'UNREGISTERED',
    buildError(404, 'NOT_FOUND', buildFcmDetail('UNREGISTERED')),
    { status: 'unregistered' },
  ],
  ['404 without an FCM code', buildError(404, 'NOT_FOUND'), { status: 'retry' }],
  [
    'INVALID_ARGUMENT',
    buildError(400, 'INVALID_ARGUMENT', INVALID_ARGUMENT),
    { status: 'invalidToken' },
  ],
  [
    'a violation of the token field',
    buildError(400, 'INVALID_ARGUMENT', INVALID_ARGUMENT, buildViolationDetail('message.token')),
    { status: 'invalidToken' },
  ],
  [
    'a violation of a payload field',
    buildError(400, 'INVALID_ARGUMENT', INVALID_ARGUMENT, buildViolationDetail('message.data')),
    { status: 'rejected' },
  ],
  [
    'SENDER_ID_MISMATCH',
    buildError(403, 'PERMISSION_DENIED', buildFcmDetail('SENDER_ID_MISMATCH')),
    { status: 'rejected' },
  ],
  ['a missing permission', buildError(403, 'PERMISSION_DENIED'), { status: 'retry' }],
  ['QUOTA_EXCEEDED', QUOTA_EXCEEDED, { status: 'retry', minDelayMs: 60_000 }],
  [
    'QUOTA_EXCEEDED with Retry-After',
    { ...QUOTA_EXCEEDED, headers: { 'retry-after': '120' } },
    { status: 'retry', minDelayMs: 120_000 },
  ],
  ['500', buildError(500, 'INTERNAL'), { status: 'retry', minDelayMs: 10_000 }],
  ['503', buildError(503, 'UNAVAILABLE'), { status: 'retry', minDelayMs: 10_000 }],
  ['an HTML error page', { statusCode: 502, body: '<html>' }, { status: 'retry' }],
  ['a dropped connection', 'disconnect', { status: 'retry', minDelayMs: 10_000 }],
])(
  'classifies %s after one request',
  async ([, response, expectedResult], { providers, sender }) => {
    providers.fcm.setResponder(() => response);

    expect(await sender.send(message)).toMatchObject(expectedResult);
    expect(providers.fcm.requests).toHaveLength(1);
  },
);

const UNAUTHENTICATED = buildError(401, 'UNAUTHENTICATED');

test('refreshes a refused access token once for concurrent pushes', async ({
  providers,
  sender,
}) => {
  providers.fcm.setResponder(({ headers }) =>
    headers.authorization === 'Bearer access-token-1' ? UNAUTHENTICATED : undefined,
  );

  const results = await Promise.all([sender.send(message), sender.send(message)]);

  expect(results).toEqual([{ status: 'accepted' }, { status: 'accepted' }]);
  expect(providers.fcm.tokenRequests).toHaveLength(2);
});

test('postpones the push when the new access token is refused too', async ({
  providers,
  sender,
}) => {
  providers.fcm.setResponder(() => UNAUTHENTICATED);

  expect(await sender.send(message)).toMatchObject({ status: 'retry' });
  expect(providers.fcm.requests).toHaveLength(2);
});

test('postpones the push when the OAuth server is unreachable', async ({ providers, sender }) => {
  await providers.fcm.close();

  expect(await sender.send(message)).toMatchObject({ status: 'retry', minDelayMs: 10_000 });
});
