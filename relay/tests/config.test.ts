import { expect, test } from 'vitest';

import { loadConfig } from '../src/config';

const DATABASE_URL = 'postgres://relay:secret@localhost/centilitre';

test('defaults to loopback, polling and no trusted proxy', () => {
  expect(loadConfig({ DATABASE_URL })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    isPollingEnabled: true,
    trustedProxies: [],
  });
});

test('treats an empty variable as unset', () => {
  expect(loadConfig({ DATABASE_URL, PORT: '' }).port).toBe(4000);
});

test('splits TRUST_PROXY at commas', () => {
  const config = loadConfig({ DATABASE_URL, TRUST_PROXY: 'loopback, 10.0.0.0/8' });
  expect(config.trustedProxies).toEqual(['loopback', '10.0.0.0/8']);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost'],
  ['PORT', 'http'],
  ['LOG_LEVEL', 'verbose'],
  ['FEED_BASE_URL', 'ftp://localhost'],
  ['POLLING_ENABLED', 'maybe'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('names %s when its value is %s', (name, value) => {
  expect(() => loadConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});
