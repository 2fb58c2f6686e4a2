import { describe, expect, test, vi } from 'vitest';

import { buildFeedXml, buildFeedZip, zipFeedXml } from '../../../dev/feed/feedFile';
import { createHttpFeedSource } from '../../src/feed/feedSource';
import {
  buildDieselStation,
  buildOtherStations,
  buildOutOfStockStation,
  buildPrice,
} from '../support/feedFixtures';
import { startFeedServer, type FeedResponder } from '../support/loopbackServers';
import { createTestRelay } from '../support/testRelay';

const STATIONS = [buildDieselStation(1.8), ...buildOtherStations(99)];
const CHANGED_STATIONS = [buildDieselStation(1.7), ...buildOtherStations(99)];
const HTML_PAGE = '<html><body>Bad Gateway</body></html>';
const CENTRAL_DIRECTORY_SIGNATURE = 'PK\x01\x02';

function respondWith(buildBody: () => Promise<Buffer | string> | Buffer | string): FeedResponder {
  return async (response) => response.end(await buildBody());
}

/** Overwrites a 32-bit field of the member's central directory record. */
async function buildZipWithField(offset: number, value: number) {
  const zipBytes = await buildFeedZip(CHANGED_STATIONS);
  zipBytes.writeUInt32LE(value, zipBytes.lastIndexOf(CENTRAL_DIRECTORY_SIGNATURE) + offset);
  return zipBytes;
}

const BAD_FEEDS: [string, FeedResponder, RegExp][] = [
  ['a timeout', (response) => response.write('PK'), /timeout/],
  ['an HTTP error', (response) => response.writeHead(502).end(HTML_PAGE), /HTTP status 502/],
  ['a dropped connection', (response) => response.destroy(), /cannot download/],
  ['an HTML body', respondWith(() => HTML_PAGE), /not a complete ZIP/],
  ['an empty body', respondWith(() => ''), /not a complete ZIP/],
  [
    'a truncated ZIP',
    respondWith(async () => (await buildFeedZip(CHANGED_STATIONS)).subarray(0, -100)),
    /not a complete ZIP/,
  ],
  ['an oversized ZIP', respondWith(() => Buffer.alloc(20_000_001)), /exceeds 20000000 bytes/],
  ['an oversized member', respondWith(() => buildZipWithField(24, 2e9)), /XML size .* exceeds/],
  ['an understated size', respondWith(() => buildZipWithField(24, 100)), /too many bytes/],
  ['a wrong checksum', respondWith(() => buildZipWithField(16, 0)), /checksum/],
  [
    'malformed XML',
    respondWith(() => zipFeedXml(buildFeedXml(CHANGED_STATIONS).replace('</pdv_liste>', ''))),
    /malformed XML/,
  ],
  ['another document', respondWith(() => zipFeedXml(HTML_PAGE)), /root element must be/],
  ['no stations', respondWith(() => buildFeedZip([])), /no valid station/],
  [
    'an older file',
    respondWith(() => buildFeedZip(buildOtherStations(99, '2026-10-14 13:50'))),
    /older/,
  ],
  [
    '79% of the stations',
    respondWith(() => buildFeedZip(CHANGED_STATIONS.slice(0, 79))),
    /under 80%/,
  ],
];

test.each(BAD_FEEDS)('logs %s and keeps the snapshot', async (_, responder, expectedCause) => {
  const { baseUrl, responders } = await startFeedServer();
  const { databaseUrl, poll, getSnapshot } = await createTestRelay();
  await poll(STATIONS);
  const feedSource = createHttpFeedSource({ baseUrl, timeoutMs: 3000 });
  const restartedRelay = await createTestRelay({ databaseUrl, feedSource });
  responders.instantane_ruptures = responder;

  expect(await restartedRelay.pollFeed()).toEqual({
    isIngested: false,
    cause: expect.stringMatching(expectedCause),
  });
  expect(restartedRelay.logLines.at(-1)).toMatch(expectedCause);
  expect(await restartedRelay.getSnapshot()).toEqual(await getSnapshot());
});

describe('file age', () => {
  test('accepts the same file again, and advances polledAt', async () => {
    const relay = await createTestRelay();
    await relay.poll(STATIONS);
    expect(await relay.poll(STATIONS, '2026-10-14 14:10')).toMatchObject({
      changedStationCount: 0,
    });
    expect((await relay.getSnapshot()).polledAt).toBe(relay.clock.now());
  });

  test('accepts a file whose newest price has given way to a shortage', async () => {
    const relay = await createTestRelay();
    const otherStations = buildOtherStations(9, '2026-10-14 08:00');
    await relay.poll([buildDieselStation(1.8), ...otherStations]);
    const result = await relay.tryPoll([buildOutOfStockStation(), ...otherStations]);
    expect(result.isIngested).toBe(true);
  });

  test('rejects an older file that has a future price time', async () => {
    const relay = await createTestRelay();
    await relay.poll(STATIONS);
    const prices = [buildPrice(1.8, '2030-01-01 00:00')];
    const result = await relay.tryPoll([
      { ...STATIONS[0], prices },
      ...buildOtherStations(99, '2026-10-14 13:50'),
    ]);
    expect(result).toMatchObject({ cause: expect.stringMatching(/older/) });
  });

  test('accepts the correction of a future price time', async () => {
    const relay = await createTestRelay();
    await relay.poll([buildDieselStation(1.8, '2030-01-01 00:00')]);
    expect((await relay.tryPoll([buildDieselStation(1.8)])).isIngested).toBe(true);
  });
});

describe('station count', () => {
  async function pollCounts(stationCounts: number[]) {
    const relay = await createTestRelay();
    await relay.poll(STATIONS);
    const outcomes = [];
    for (const stationCount of stationCounts) {
      outcomes.push((await relay.tryPoll(STATIONS.slice(0, stationCount))).isIngested);
    }
    return { relay, outcomes };
  }

  test('accepts 80% of the stations at once', async () => {
    expect((await pollCounts([80])).outcomes).toEqual([true]);
  });

  test('accepts a short file at the sixth poll that agrees', async () => {
    const { outcomes } = await pollCounts([50, 50, 51, 50, 49, 50]);
    expect(outcomes).toEqual([false, false, false, false, false, true]);
  });

  test.each([
    ['a complete file', 100],
    ['a short file of another size', 20],
    ['a failed poll', 0],
  ])('counts again after %s', async (_, stationCount) => {
    const { outcomes } = await pollCounts([50, 50, 50, 50, 50, stationCount, 50]);
    expect(outcomes.at(-1)).toBe(false);
  });

  test('does not count the poll of a relay that starts', async () => {
    const { databaseUrl } = (await pollCounts([50, 50, 50, 50, 50])).relay;
    const fetchFile = () => buildFeedZip(STATIONS.slice(0, 50));
    const restartedRelay = await createTestRelay({
      databaseUrl,
      feedSource: { fetchPrices: fetchFile, fetchDaily: fetchFile },
      environment: { POLLING_ENABLED: 'true' },
    });
    await restartedRelay.start();
    await vi.waitFor(() => expect(restartedRelay.logLines.join()).toMatch('5 of 6 polls'), 30_000);
    expect((await restartedRelay.pollFeed()).isIngested).toBe(true);
  });
});
