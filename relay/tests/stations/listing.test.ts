import { describe, expect, test } from 'vitest';

import type { FeedStation } from '../../../dev/feed/feedFile';
import {
  buildDieselStation,
  buildFeedStation,
  buildOtherStations,
  buildPrice,
  DEFAULT_TIME,
  toInstant,
} from '../support/feedFixtures';
import { createTestRelay } from '../support/testRelay';

const OTHER_STATIONS = buildOtherStations(9);
const OPEN_ENDED_CLOSURE = { type: 'T', start: '2026-10-12T00:00:00' } as const;
const OLD_PRICE_STATION = buildDieselStation(1.8, '2026-10-10 08:00');

function buildClosedStation(overrides: Partial<FeedStation> = {}) {
  return buildFeedStation({ closures: [OPEN_ENDED_CLOSURE], ...overrides });
}

async function createPolledRelay(...stations: FeedStation[]) {
  const relay = await createTestRelay();
  await relay.poll([...stations, ...OTHER_STATIONS]);
  return relay;
}

describe('delisting', () => {
  test('delists a station whose id is replaced, and lists the new id', async () => {
    const relay = await createPolledRelay(buildDieselStation(1.8));
    await relay.poll([buildFeedStation({ id: '35000002' }), ...OTHER_STATIONS], '2026-10-14 14:10');
    expect(await relay.getStation()).toMatchObject({
      delistedAt: toInstant('2026-10-14 14:10'),
      closure: null,
    });
    expect(await relay.getStation('35000002')).toMatchObject({ delistedAt: null });
  });

  test('lists a station again when it returns', async () => {
    const relay = await createPolledRelay(buildDieselStation(1.8));
    await relay.poll(OTHER_STATIONS);
    await relay.poll([buildDieselStation(1.8), ...OTHER_STATIONS]);
    expect(await relay.getStation()).toMatchObject({ delistedAt: null });
  });

  test('removes a station after 90 days', async () => {
    const relay = await createPolledRelay(buildDieselStation(1.8));
    await relay.poll(OTHER_STATIONS);
    await relay.poll(OTHER_STATIONS, '2027-01-12 12:00');
    expect(await relay.getStation()).toMatchObject({ delistedAt: toInstant(DEFAULT_TIME) });
    await relay.poll(OTHER_STATIONS, '2027-01-12 14:00');
    expect(await relay.getStation()).toBeUndefined();
  });

  test('keeps a known station as it was while the file has it invalid', async () => {
    const relay = await createPolledRelay(buildDieselStation(1.8));
    const expectedStation = await relay.getStation();
    const result = await relay.poll([buildFeedStation({ lat: null }), ...OTHER_STATIONS]);
    expect(result.skippedStationCount).toBe(1);
    expect(await relay.getStation()).toEqual(expectedStation);
  });
});

describe('closures', () => {
  test.each([
    ['T', '2026-12-31T00:00:00', { kind: 'temporary', start: '2026-10-12', end: '2026-12-31' }],
    ['D', undefined, { kind: 'permanent', start: '2026-10-12', end: null }],
  ] as const)('adds a type %s station that only the daily file has', async (type, end, closure) => {
    const relay = await createPolledRelay();
    await relay.pollDaily([
      buildClosedStation({ closures: [{ ...OPEN_ENDED_CLOSURE, type, end }] }),
    ]);
    await relay.poll(OTHER_STATIONS);
    expect(await relay.getStation()).toMatchObject({ city: 'Rennes', closure, delistedAt: null });
  });

  test('takes no current price from the daily file', async () => {
    const relay = await createPolledRelay();
    await relay.pollDaily([buildClosedStation({ prices: OLD_PRICE_STATION.prices })]);
    expect((await relay.getStation())?.prices).toEqual({});
  });

  test.each([
    { lat: null, lon: null },
    { lat: 14.6, lon: -61 },
  ])('skips an unknown closed station at %o', async (position) => {
    const relay = await createPolledRelay();
    const result = await relay.pollDaily([buildClosedStation(position), ...OTHER_STATIONS]);
    expect(result).toMatchObject({ stationCount: 0, skippedStationCount: 1 });
    expect(await relay.getStation()).toBeUndefined();
  });

  test('turns a delisted station into a closed one that keeps its fuels', async () => {
    const relay = await createPolledRelay(OLD_PRICE_STATION);
    await relay.poll(OTHER_STATIONS);
    await relay.pollDaily([buildClosedStation({ lat: null }), ...OTHER_STATIONS]);
    expect(await relay.getStation()).toMatchObject({
      lat: 48.11,
      closure: { kind: 'temporary' },
      delistedAt: null,
      prices: { diesel: { price: 1.8 } },
    });
  });

  test('prefers the current closure to ended, duplicated and future ones', async () => {
    const relay = await createPolledRelay();
    const closures = [
      { type: 'T', start: '2026-12-01T00:00:00' },
      { type: 'T', start: '2026-08-01T00:00:00', end: '2026-08-20T00:00:00' },
      OPEN_ENDED_CLOSURE,
      OPEN_ENDED_CLOSURE,
    ] satisfies FeedStation['closures'];
    await relay.pollDaily([buildClosedStation({ closures })]);
    expect((await relay.getStation())?.closure?.start).toBe('2026-10-12');
  });

  test('ends a closure when a live price is newer than its start', async () => {
    const relay = await createPolledRelay(OLD_PRICE_STATION);
    await relay.pollDaily([buildClosedStation()]);
    await relay.poll([buildDieselStation(1.8), ...OTHER_STATIONS]);
    expect((await relay.getStation())?.closure).toBeNull();
  });

  test('ignores a closure that a price in the daily file has ended', async () => {
    const relay = await createPolledRelay();
    await relay.pollDaily([buildClosedStation({ prices: [buildPrice(1.8, '2026-10-13 08:00')] })]);
    expect(await relay.getStation()).toBeUndefined();
  });

  test('ends a closure after its last day', async () => {
    const relay = await createPolledRelay(OLD_PRICE_STATION);
    const closures = [{ ...OPEN_ENDED_CLOSURE, end: '2026-10-15T00:00:00' }];
    await relay.pollDaily([buildClosedStation({ closures })]);
    await relay.poll([OLD_PRICE_STATION, ...OTHER_STATIONS], '2026-10-15 23:51');
    expect((await relay.getStation())?.closure).not.toBeNull();
    await relay.poll([OLD_PRICE_STATION, ...OTHER_STATIONS], '2026-10-16 00:01');
    expect((await relay.getStation())?.closure).toBeNull();
  });

  test('delists a closed station that the daily file stops listing', async () => {
    const relay = await createPolledRelay();
    await relay.pollDaily([buildClosedStation()]);
    await relay.pollDaily(OTHER_STATIONS);
    expect(await relay.getStation()).toMatchObject({
      closure: null,
      delistedAt: toInstant(DEFAULT_TIME),
    });
  });

  test('detects no drop under an active closure', async () => {
    const relay = await createPolledRelay(OLD_PRICE_STATION);
    await relay.pollDaily([buildClosedStation()]);
    const result = await relay.poll([
      buildDieselStation(1.7, '2026-10-11 08:00'),
      ...OTHER_STATIONS,
    ]);
    expect(result.priceDropCount).toBe(0);
  });

  test('changes nothing when the daily file is rejected', async () => {
    const relay = await createPolledRelay();
    await relay.pollDaily([buildClosedStation()]);
    const expectedSnapshot = await relay.getSnapshot();
    expect(await relay.pollDaily([])).toMatchObject({ isIngested: false });
    expect(await relay.getSnapshot()).toEqual(expectedSnapshot);
  });

  test('does not advance polledAt', async () => {
    const relay = await createPolledRelay();
    relay.setTime('2026-10-14 18:00');
    await relay.pollDaily([buildClosedStation()]);
    expect((await relay.getSnapshot()).polledAt).toBe(toInstant(DEFAULT_TIME));
  });
});
