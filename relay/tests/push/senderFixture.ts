import { test as baseTest } from 'vitest';

import { startPushProviders, type PushProviders } from '../../../dev/providers/startPushProviders';
import { createPushSender } from '../../src/push/createPushSender';
import { loadPushConfig } from '../../src/push/pushConfig';
import type { PushMessage, PushSender } from '../../src/push/pushSender';

export const test = baseTest.extend<{ providers: PushProviders; sender: PushSender }>({
  providers: async ({}, provide) => {
    const providers = await startPushProviders();
    await provide(providers);
    await providers.close();
  },
  sender: async ({ providers }, provide) => {
    const sender = createPushSender(loadPushConfig(providers.environment));
    await provide(sender);
    await sender.close();
  },
});

export function buildMessage(overrides: Partial<PushMessage>): PushMessage {
  return {
    platform: 'ios',
    apnsEnvironment: 'production',
    pushToken: 'device-token',
    title: 'Gazole en baisse',
    body: '1,689 €/L',
    payload: { type: 'price_drop', stationId: '75001007', fuel: 'diesel', eventId: 'event-1' },
    priceMilli: 1689,
    collapseId: '75001007:diesel',
    isSilent: false,
    timeToLiveSeconds: 21600,
    ...overrides,
  };
}

export function decodeJwt(jwt: string) {
  const [header, claims, signature] = jwt.split('.');
  return {
    header: JSON.parse(Buffer.from(header, 'base64url').toString()),
    claims: JSON.parse(Buffer.from(claims, 'base64url').toString()),
    signedBytes: Buffer.from(`${header}.${claims}`),
    signature: Buffer.from(signature, 'base64url'),
  };
}
