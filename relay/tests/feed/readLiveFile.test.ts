import { describe, expect, test } from 'vitest';

import {
  buildFeedXml,
  buildFeedZip,
  zipFeedXml,
  type FeedDay,
  type FeedStation,
} from '../../../dev/feed/feedFile';
import { readLiveFile } from '../../src/feed/readFeedFiles';
import {
  buildDieselStation,
  buildFeedStation,
  buildPrice,
  buildShortage,
  DEFAULT_TIME,
  toInstant,
} from '../support/feedFixtures';

const NOW = toInstant(DEFAULT_TIME);

async function readStations(...stations: FeedStation[]) {
  return readLiveFile(await buildFeedZip(stations), NOW);
}

async function readStation(overrides: Partial<FeedStation>) {
  const station = buildFeedStation(overrides);
  return (await readStations(station)).stationsById.get(station.id)!;
}

async function readDieselReport(overrides: Partial<FeedStation>) {
  return (await readStation(overrides)).reports.diesel;
}

describe('site', () => {
  test('keeps a 7-digit id and the leading zero of its postcode', async () => {
    const { site } = await readStation({ id: '5100009', postcode: '05100' });
    expect(site.postcode).toBe('05100');
  });

  test('rounds a fractional scaled coordinate', async () => {
    const { site } = await readStation({ lat: 46.7535171497, lon: 3.14069121289 });
    expect(site).toMatchObject({ lat: 46.75352, lon: 3.14069 });
  });

  test('keeps a longitude close to zero', async () => {
    expect((await readStation({ lon: -0.006 })).site.lon).toBe(-0.006);
  });

  test('keeps both stations that share coordinates', async () => {
    const file = await readStations(buildFeedStation(), buildFeedStation({ id: '35000002' }));
    expect(file.stationsById.size).toBe(2);
  });

  test('marks a motorway station', async () => {
    expect((await readStation({ isMotorway: true })).site.isMotorway).toBe(true);
  });

  test('decodes ISO-8859-1 and numeric references, and drops stray spaces', async () => {
    const { site } = await readStation({ address: ' RUE  DU CœUR BRISé ', city: 'Couëron ' });
    expect(site).toMatchObject({ address: 'Rue du Cœur Brisé', city: 'Couëron' });
  });

  test('takes the accents of a town from another station in its department', async () => {
    const file = await readStations(
      buildFeedStation({ id: '17440001', postcode: '17440', city: 'AYTRE' }),
      buildFeedStation({ id: '17440002', postcode: '17440', city: 'Aytré' }),
      buildFeedStation({ id: '35000001', postcode: '35000', city: 'AYTRE' }),
    );
    const cities = [...file.stationsById.values()].map(({ site }) => site.city);
    expect(cities).toEqual(['Aytré', 'Aytré', 'Aytre']);
  });

  test.each([
    ['empty coordinates', { id: '35000002', lat: null, lon: null }],
    ['foreign coordinates', { id: '35000002', lat: -1.68, lon: 48.11 }],
    ['an invalid id', { id: 'abc' }],
    ['a repeated id', {}],
  ])('skips and counts a station with %s', async (_, overrides) => {
    const file = await readStations(buildFeedStation(), buildFeedStation(overrides));
    expect([file.stationsById.size, file.skippedStationCount]).toEqual([1, 1]);
  });
});

describe('prices', () => {
  test.each([
    ['summer', '2026-10-06 14:40', '2026-10-06T12:40Z'],
    ['winter', '2026-02-07 08:30', '2026-02-07T07:30Z'],
  ])('reads a %s timestamp as Paris time', async (_, time, expected) => {
    expect(await readDieselReport({ prices: [buildPrice(2.389, time)] })).toEqual({
      status: 'available',
      priceMilli: 2389,
      updatedAt: Date.parse(expected),
    });
  });

  test('maps the six fuel ids', async () => {
    const fuels = ['diesel', 'sp95', 'e85', 'lpg', 'e10', 'sp98'];
    const elements = fuels.map(
      (_, index) => `<prix id="${index + 1}" maj="2026-10-14 10:00:00" valeur="1.${index}"/>`,
    );
    const xml = buildFeedXml([buildFeedStation()]).replace('</pdv>', `${elements.join('')}</pdv>`);
    const [station] = (await readLiveFile(await zipFeedXml(xml), NOW)).stationsById.values();
    expect(station.reports).toMatchObject(
      Object.fromEntries(fuels.map((fuel, index) => [fuel, { priceMilli: 1000 + index * 100 }])),
    );
  });

  test('keeps a station with no price at all', async () => {
    expect((await readStation({})).reports).toEqual({});
  });

  test.each([7.915, 0.499, 5.001, '', 'n/a'])('discards the price "%s"', async (price) => {
    expect(await readDieselReport({ prices: [buildPrice(price)] })).toEqual({ status: 'invalid' });
  });

  test.each([0.5, 5])('accepts the bound %s', async (price) => {
    const report = await readDieselReport({ prices: [buildPrice(price)] });
    expect(report).toMatchObject({ priceMilli: price * 1000 });
  });

  test('reads thousandths of a euro until 2021', async () => {
    const report = await readDieselReport({ prices: [buildPrice('1459', '2021-12-31 08:00')] });
    expect(report).toMatchObject({ priceMilli: 1459 });
  });

  test('leaves a future price time out of newestPriceAt', async () => {
    const prices = [
      buildPrice(1.8, '2026-10-14 09:00'),
      buildPrice(1.8, '2027-01-01 00:00', 'e10'),
    ];
    const file = await readStations(buildFeedStation({ prices }));
    expect(file.newestPriceAt).toBe(toInstant('2026-10-14 09:00'));
  });

  test('reads a file without shortage elements', async () => {
    expect((await readStations(buildDieselStation(1.8))).newestPriceAt).toBe(NOW);
  });
});

describe('shortages', () => {
  test.each([
    ['temporaire', 'outOfStock'],
    ['definitive', 'notSold'],
    ['', 'notSold'],
  ] as const)('reads the type "%s" as %s', async (type, status) => {
    expect(await readDieselReport({ shortages: [buildShortage(type)] })).toMatchObject({ status });
  });

  test('keeps the start of a shortage that is over a year old', async () => {
    const shortages = [buildShortage('temporaire', '2025-06-06 12:04')];
    expect(await readDieselReport({ shortages })).toEqual({
      status: 'outOfStock',
      since: toInstant('2025-06-06 12:04'),
    });
  });

  test.each(['0216-03-02 00:00', '1970-01-01 01:00'])(
    'treats the start %s as unknown',
    async (time) => {
      const shortages = [buildShortage('temporaire', time)];
      expect(await readDieselReport({ shortages })).toEqual({ status: 'outOfStock', since: null });
    },
  );

  test('keeps the newest of several entries', async () => {
    const shortages = [
      buildShortage('temporaire', '2026-10-09 11:52'),
      buildShortage('definitive', '2026-09-29 17:17'),
    ];
    expect(await readDieselReport({ shortages })).toMatchObject({ status: 'outOfStock' });
  });

  test.each([
    ['an earlier shortage', '2026-10-14 09:00', 'available'],
    ['a later shortage', '2026-10-14 11:00', 'outOfStock'],
    ['a shortage that has not started', '2026-10-15 11:00', 'available'],
  ])('resolves a price with %s', async (_, time, status) => {
    const report = await readDieselReport({
      prices: [buildPrice(1.8, '2026-10-14 10:00')],
      shortages: [buildShortage('temporaire', time)],
    });
    expect(report).toMatchObject({ status });
  });
});

describe('hours', () => {
  async function readSchedule(day: FeedDay, hasAutomatedPump = false) {
    return (await readStation({ hours: { hasAutomatedPump, days: Array(7).fill(day) } })).site;
  }

  test('reads a 24-hour pump with seven closed days as always open', async () => {
    expect(await readSchedule({ isClosed: true }, true)).toMatchObject({ is24h: true, hours: [] });
  });

  test('reads the 24-hour service as a 24-hour pump', async () => {
    expect((await readStation({ services: ['Automate CB 24/24'] })).site.is24h).toBe(true);
  });

  test.each([
    ['seven closed days', { isClosed: true, ranges: ['08.00-19.00'] }],
    ['01.00-01.00', { ranges: ['01.00-01.00'] }],
    ['00.00-00.00', { ranges: ['00.00-00.00'] }],
    ['invalid times', { ranges: ['25.00-26.61'] }],
    ['no ranges', {}],
  ])('treats a week of %s as unknown', async (_, day) => {
    expect(await readSchedule(day)).toMatchObject({ is24h: false, hours: [] });
  });

  test('treats a missing element as unknown', async () => {
    expect((await readStation({})).site).toMatchObject({ is24h: false, hours: [] });
  });

  test.each([
    ['two ranges', ['08.00-12.00', '14.00-19.00'], ['08:00-12:00', '14:00-19:00']],
    ['unsorted ranges', ['14.00-19.00', '08.00-12.00'], ['08:00-12:00', '14:00-19:00']],
    ['duplicate ranges', ['08.00-12.00', '08.00-12.00'], ['08:00-12:00']],
    ['an overnight range', ['06.00-02.00'], ['06:00-02:00']],
    ['a close at 00.00', ['06.00-00.00'], ['06:00-24:00']],
    ['a close at 23.59', ['00.00-23.59'], ['00:00-24:00']],
  ])('normalizes %s', async (_, ranges, expected) => {
    const { hours } = await readSchedule({ ranges });
    expect(hours[0].ranges.map(({ open, close }) => `${open}-${close}`)).toEqual(expected);
  });

  test('distinguishes open, closed and unknown days', async () => {
    const days = [{ ranges: ['08.00-19.00'] }, { isClosed: true }];
    const { site } = await readStation({ hours: { hasAutomatedPump: false, days } });
    expect(site.hours).toEqual([
      { day: 1, closed: false, ranges: [{ open: '08:00', close: '19:00' }] },
      { day: 2, closed: true, ranges: [] },
      ...[3, 4, 5, 6, 7].map((day) => ({ day, closed: false, ranges: [] })),
    ]);
  });
});
