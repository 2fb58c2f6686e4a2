import { expect } from 'vitest';

import { createPushSender } from '../../src/push/createPushSender';
import { loadPushConfig } from '../../src/push/pushConfig';
import { test } from './senderFixture';

test('has no platform without credentials', () => {
  expect(createPushSender(loadPushConfig({})).platforms).toEqual([]);
});

test('enables only the platform that has credentials', ({ providers }) => {
  const { FCM_SERVICE_ACCOUNT_FILE, FCM_BASE_URL } = providers.environment;
  const config = loadPushConfig({ FCM_SERVICE_ACCOUNT_FILE, FCM_BASE_URL, APNS_KEY_FILE: '' });

  expect(createPushSender(config).platforms).toEqual(['android']);
});

test('names the missing APNs settings', () => {
  expect(() => loadPushConfig({ APNS_KEY_FILE: 'key.p8', APNS_KEY_ID: 'KEY' })).toThrow(
    'APNs credentials are incomplete: set APNS_TEAM_ID, APNS_TOPIC',
  );
});

test('names a credential file that does not exist', () => {
  expect(() => loadPushConfig({ FCM_SERVICE_ACCOUNT_FILE: 'missing.json' })).toThrow(
    'FCM_SERVICE_ACCOUNT_FILE: missing.json cannot be read (ENOENT)',
  );
});

test('rejects a key file that holds no private key', ({ providers: { environment } }) => {
  expect(() => loadPushConfig({ ...environment, APNS_KEY_FILE: environment.APNS_CA_FILE })).toThrow(
    /^APNS_KEY_FILE: .* is not an APNs \.p8 key$/,
  );
});

test('does not quote a malformed service account file', ({ providers: { environment } }) => {
  expect(() => loadPushConfig({ FCM_SERVICE_ACCOUNT_FILE: environment.APNS_KEY_FILE })).toThrow(
    /^FCM_SERVICE_ACCOUNT_FILE: \S+ is not a service account key [\w, ]+$/,
  );
});

test('rejects an address without a scheme', ({ providers: { environment } }) => {
  expect(() => loadPushConfig({ ...environment, FCM_BASE_URL: 'localhost:9000' })).toThrow(
    'FCM_BASE_URL must be an HTTP URL, received localhost:9000',
  );
});
