import { addDays, DAY_MS, MINUTE_MS } from '@centilitre/domain';
import { act, screen } from 'expo-router/testing-library';

import { buildStation, FIXTURE_NOW } from '../../../dev/fixtures/stations';
import { RelayError } from '../../src/api/relayError';
import { createFakeServices } from '../support/fakeServices';
import { advanceTime, pressByRole, relaunchApp, renderApp } from '../support/renderApp';

const TODAY = '2026-10-14';

/** The price moves by `dailyChange` each day, and is `todayPrice` today. */
function buildAverages(fuel, todayPrice, dailyChange, dayCount = 365) {
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const dayOffset = dayIndex + 1 - dayCount;
    const avgPrice = todayPrice + dayOffset * dailyChange;
    return { fuel, date: addDays(TODAY, dayOffset), avgPrice, stationCount: 8412 + dayOffset };
  });
}

const YEAR_OF_AVERAGES = [
  ...buildAverages('diesel', 1.761, -0.002),
  ...buildAverages('e10', 1.786, 0.001),
  ...buildAverages('e85', 0.812, 0),
];

function createServices(averages = YEAR_OF_AVERAGES, preferences = {}) {
  const services = createFakeServices({ preferences });
  services.relay.averages = averages;
  return services;
}

const openStatistics = (services = createServices()) => renderApp('/statistics', services);

function getSpokenSummary() {
  return screen.getByRole('img', { name: /^National average/ }).props['aria-label'];
}

test.each([
  'Diesel, 1.761 euros per litre, down 0.014 euros in 7 days',
  'E10, 1.786 euros per litre, up 0.007 euros in 7 days',
  'E85, 0.812 euros per litre, unchanged in 7 days',
  'LPG, no average that day',
])('a tile reads "%s"', async (name) => {
  await openStatistics();
  expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
});

test('the screen opens on the preferred fuel, with its station count', async () => {
  await openStatistics(createServices(YEAR_OF_AVERAGES, { fuel: 'e10' }));
  expect(screen.getByText('E10 · 8,412 stations')).toBeOnTheScreen();
});

test('tapping a tile charts its fuel', async () => {
  await openStatistics();
  await pressByRole('radio', /^E85/);
  expect(getSpokenSummary()).toMatch(/^National average for E85/);
});

test.each([
  ['30 days', '15 September 2026'],
  ['90 days', '17 July 2026'],
  ['1 year', '15 October 2025'],
])('the range of %s starts on %s', async (range, expectedDate) => {
  await openStatistics();
  await pressByRole('radio', range);
  expect(getSpokenSummary()).toContain(`per litre on ${expectedDate}`);
});

test('less than a week of data gives no weekly change', async () => {
  await openStatistics(createServices(buildAverages('diesel', 1.761, -0.002, 7)));
  expect(screen.getByText('No 7-day change yet')).toBeOnTheScreen();
  expect(screen.getByText('Averages are available from 8 October 2026.')).toBeOnTheScreen();
});

test('a missing day a week ago is not replaced by another day', async () => {
  await openStatistics(
    createServices(YEAR_OF_AVERAGES.filter(({ date }) => date !== '2026-10-07')),
  );
  expect(screen.getByRole('radio', { name: 'Diesel, 1.761 euros per litre' })).toBeOnTheScreen();
});

test('averages that stop before today carry their own date', async () => {
  await openStatistics(createServices(YEAR_OF_AVERAGES.filter(({ date }) => date < '2026-10-12')));
  expect(screen.getByText('National average on 11 October')).toBeOnTheScreen();
});

test('a relay without averages gives the empty state', async () => {
  await openStatistics(createServices([]));
  expect(screen.getByText('No statistics yet')).toBeOnTheScreen();
});

test('statistics seen once stay viewable offline, in every range', async () => {
  const services = await openStatistics();
  jest.setSystemTime(FIXTURE_NOW + 3 * DAY_MS);
  services.connectivity.setConnected(false);
  await relaunchApp('/statistics', services);
  await pressByRole('radio', '1 year');
  expect(screen.getByText('Offline — statistics from 14 Oct, 14:20')).toBeOnTheScreen();
  expect(getSpokenSummary()).toContain('on 15 October 2025 to 1.761 on 14 October 2026');
});

test('losing the network marks the statistics on screen as offline', async () => {
  const { connectivity } = await openStatistics();
  act(() => connectivity.setConnected(false));
  await advanceTime();
  expect(screen.getByText('Offline — statistics from 14:20')).toBeOnTheScreen();
});

test('a relay error can be retried', async () => {
  const services = createServices();
  services.relay.error = new RelayError('internal error', 500);
  await openStatistics(services);
  expect(screen.getByText('Statistics unavailable')).toBeOnTheScreen();
  services.relay.error = null;
  await pressByRole('button', 'Try again');
  expect(getSpokenSummary()).toMatch(/^National average for Diesel/);
});

test('a new snapshot refreshes the averages', async () => {
  const { relay } = await openStatistics();
  relay.averages = buildAverages('diesel', 1.755, 0);
  relay.publishStations([buildStation()]);
  await advanceTime(11 * MINUTE_MS);
  expect(screen.getByRole('radio', { name: /^Diesel, 1\.755/ })).toBeOnTheScreen();
});
