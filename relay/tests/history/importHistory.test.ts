import { expect, test } from 'vitest';

import {
  buildFeedXml,
  buildFeedZip,
  zipFeedXml,
  type FeedStation,
} from '../../../dev/feed/feedFile';
import { importHistory } from '../../src/history/importHistory';
import {
  buildDieselStation,
  buildFeedStation,
  buildOtherStations,
  buildPrice,
  buildShortage,
} from '../support/feedFixtures';
import { createTestRelay, writeTemporaryFile } from '../support/testRelay';

/** Its updates make the annual file extend to the eve of the test's date. */
const LAST_UPDATED_STATION = buildFeedStation({
  id: '75001001',
  prices: [buildPrice(1, '2026-10-13 20:00', 'lpg')],
});
const PRICES = [
  buildPrice(1.9, '2026-10-10 08:00'),
  buildPrice(1.85, '2026-10-10 23:59'),
  buildPrice(1.8, '2026-10-12 00:00'),
];

function buildAnnualZip(...stations: FeedStation[]) {
  return buildFeedZip([...stations, LAST_UPDATED_STATION, buildFeedStation({ id: '1' })], 'annual');
}

async function createImportingRelay() {
  const relay = await createTestRelay();
  await relay.poll([buildDieselStation(1.7)]);
  async function importZip(zipBytes: Buffer, onProgress?) {
    const filePath = await writeTemporaryFile(zipBytes);
    const result = await importHistory(relay.database, filePath, relay.clock, onProgress);
    await relay.refreshSnapshot();
    return result;
  }
  return { ...relay, importZip };
}

async function importStations(...stations: FeedStation[]) {
  const relay = await createImportingRelay();
  await relay.importZip(await buildAnnualZip(...stations));
  return relay;
}

test('stores the last price of each day and carries it forward', async () => {
  const relay = await importStations(buildFeedStation({ prices: PRICES.toReversed() }));
  expect(await relay.getHistory()).toEqual({
    '2026-10-10': 1.85,
    '2026-10-11': 1.85,
    '2026-10-12': 1.8,
    '2026-10-13': 1.8,
    '2026-10-14': 1.7,
  });
});

test('sets previousDayPrice without waiting for a poll', async () => {
  const relay = await importStations(buildFeedStation({ prices: PRICES }));
  expect((await relay.getPrice())?.previousDayPrice).toBe(1.8);
});

test.each([
  ['a shortage', { shortages: [buildShortage('temporaire', '2026-10-11 10:00')] }],
  ['a closure', { closures: [{ type: 'T' as const, start: '2026-10-11T00:00:00' }] }],
])('leaves a gap from %s to the next price', async (_, interruption) => {
  const relay = await importStations(buildFeedStation({ prices: PRICES, ...interruption }));
  expect(Object.keys(await relay.getHistory())).toEqual([
    '2026-10-10',
    '2026-10-12',
    '2026-10-13',
    '2026-10-14',
  ]);
});

test('resumes the last price at the declared end of a shortage', async () => {
  const relay = await createImportingRelay();
  const shortages = [buildShortage('temporaire', '2026-10-11 10:00')];
  const station = buildFeedStation({ prices: PRICES.slice(0, 1), shortages });
  const xml = buildFeedXml([station, LAST_UPDATED_STATION], 'annual');
  await relay.importZip(await zipFeedXml(xml.replace('fin=""', 'fin="2026-10-13T09:00:00"')));
  expect(await relay.getHistory()).toEqual({
    '2026-10-10': 1.9,
    '2026-10-13': 1.9,
    '2026-10-14': 1.7,
  });
});

test('leaves an outlier out of history and averages', async () => {
  const prices = [buildPrice(1.8, '2026-10-13 08:00'), buildPrice(0.745, '2026-10-13 09:00')];
  const relay = await importStations(
    buildFeedStation({ prices }),
    ...buildOtherStations(100, '2026-10-13 08:00'),
  );
  expect((await relay.getHistory())['2026-10-13']).toBe(1.8);
  expect((await relay.getJson('/stats?days=2')).averages).toContainEqual({
    fuel: 'diesel',
    date: '2026-10-13',
    avgPrice: 2,
    stationCount: 100,
  });
});

test('leaves a price out of the averages once it is stale', async () => {
  const relay = await importStations(buildDieselStation(1.8, '2026-10-01 08:00'));
  const { averages } = await relay.getJson('/stats?days=30');
  const dates = averages.filter(({ avgPrice }) => avgPrice === 1.8).map(({ date }) => date);
  expect([dates[0], dates.at(-1)]).toEqual(['2026-10-01', '2026-10-07']);
});

test('keeps only the last 365 days', async () => {
  const relay = await createImportingRelay();
  const result = await relay.importZip(
    await buildAnnualZip(buildDieselStation(1.8, '2025-01-02 08:00')),
  );
  expect(result).toEqual({ startDate: '2025-10-15', endDate: '2026-10-13', stationCount: 2 });
});

test('gives the same result when run again', async () => {
  const relay = await importStations(buildFeedStation({ prices: PRICES }));
  const readResults = async () => [await relay.getHistory(), await relay.getJson('/stats?days=30')];
  const expectedResults = await readResults();
  await relay.importZip(await buildAnnualZip(buildFeedStation({ prices: PRICES })));
  expect(await readResults()).toEqual(expectedResults);
});

test("keeps another year's days", async () => {
  const relay = await importStations(buildFeedStation({ prices: PRICES }));
  await relay.importZip(
    await buildFeedZip([buildDieselStation(1.6, '2025-12-31 08:00')], 'annual'),
  );
  expect(await relay.getHistory()).toMatchObject({ '2025-12-31': 1.6, '2026-10-10': 1.85 });
});

test("carries last year's final price to the first update of the year", async () => {
  const relay = await createImportingRelay();
  await relay.importZip(
    await buildFeedZip([buildDieselStation(1.6, '2025-12-31 08:00')], 'annual'),
  );
  await relay.importZip(
    await buildAnnualZip(
      buildDieselStation(1.5, '2026-01-03 08:00'),
      ...buildOtherStations(1, '2026-01-01 00:01'),
    ),
  );
  expect(await relay.getHistory()).toMatchObject({
    '2026-01-01': 1.6,
    '2026-01-02': 1.6,
    '2026-01-03': 1.5,
  });
});

test('reports progress to the end of both stages', async () => {
  const relay = await createImportingRelay();
  const fractions = {};
  await relay.importZip(await buildAnnualZip(), (stage, fraction) => (fractions[stage] = fraction));
  expect(fractions).toEqual({ reading: 1, writing: 1 });
});

test('rejects a file that ends before the retained days', async () => {
  const relay = await createImportingRelay();
  const zipBytes = await buildFeedZip([buildDieselStation(1.6, '2024-12-31 08:00')], 'annual');
  await expect(relay.importZip(zipBytes)).rejects.toThrow('outside the retained days');
});

test('stores nothing from a malformed file', async () => {
  const relay = await createImportingRelay();
  const xml = buildFeedXml([buildFeedStation({ prices: PRICES })], 'annual').replace(
    '</pdv_liste>',
    '',
  );
  await expect(relay.importZip(await zipFeedXml(xml))).rejects.toThrow('malformed XML');
  expect(await relay.getHistory()).toEqual({ '2026-10-14': 1.7 });
});
