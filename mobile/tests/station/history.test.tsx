import { addDays, DAY_MS } from '@centilitre/domain';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Path } from 'react-native-svg';

import { buildStation, FIXTURE_NOW } from '../../../dev/fixtures/stations';
import { RelayError } from '../../src/api/relayError';
import { MAX_CACHED_HISTORY_COUNT } from '../../src/store/seriesCacheStore';
import { createFakeServices, writeStoredState } from '../support/fakeServices';
import { advanceTime, pressByRole, relaunchApp, renderApp } from '../support/renderApp';

const STATION = buildStation({ prices: { diesel: 1.7, e85: 0.8 } });
const STATION_PATH = `/station/${STATION.id}`;
const TODAY = '2026-10-14';

/** `prices` ends today; null is a day without a price. */
function buildPoints(fuel, prices) {
  return prices.flatMap((price, dayIndex) => {
    const date = addDays(TODAY, dayIndex + 1 - prices.length);
    return price === null ? [] : [{ stationId: STATION.id, fuel, date, price }];
  });
}

function createServices(dieselPrices = [1.8, 1.75, 1.7]) {
  const services = createFakeServices({ stations: [STATION] });
  services.relay.points = [
    ...buildPoints('diesel', dieselPrices),
    ...buildPoints('e85', [0.9, 0.8]),
  ];
  return services;
}

function getSpokenSummary() {
  return screen.getByRole('img', { name: /history/ }).props['aria-label'];
}

function layOutChart() {
  const layout = { width: 314, height: 140 };
  fireEvent(screen.getByTestId('chart-plot'), 'layout', { nativeEvent: { layout } });
}

async function relaunchOffline(services) {
  jest.setSystemTime(FIXTURE_NOW + 3 * DAY_MS);
  services.connectivity.setConnected(false);
  await relaunchApp(STATION_PATH, services);
}

test('the chart has a spoken summary', async () => {
  await renderApp(STATION_PATH, createServices());
  expect(getSpokenSummary()).toBe(
    'Diesel history: from 1.800 euros per litre on 12 October 2026 to 1.700 on 14 October 2026. ' +
      'Minimum 1.700, average 1.750, maximum 1.800.',
  );
});

test('tapping a fuel row shows its history', async () => {
  await renderApp(STATION_PATH, createServices());
  await pressByRole('radio', /^E85/);
  expect(getSpokenSummary()).toMatch(/^E85 history: from 0\.900/);
});

test.each([
  [7, '8 October 2026'],
  [30, '15 September 2026'],
  [90, '17 July 2026'],
])('the %i-day range starts on %s', async (dayCount, expectedDate) => {
  await renderApp(STATION_PATH, createServices(Array(120).fill(1.7)));
  await pressByRole('radio', `${dayCount} days`);
  expect(getSpokenSummary()).toContain(`per litre on ${expectedDate}`);
});

test('a shortage splits the line in two', async () => {
  await renderApp(STATION_PATH, createServices([1.8, null, null, 1.7]));
  layOutChart();
  const line = screen.getByTestId('chart-plot').findAllByType(Path).at(-1);
  expect(line.props.d.match(/M/g)).toHaveLength(2);
});

test('a single price is explained', async () => {
  await renderApp(STATION_PATH, createServices([1.7]));
  expect(screen.getByText('Only one price: €1.700/L, on 14 October.')).toBeOnTheScreen();
});

test('a range without prices is explained', async () => {
  await renderApp(STATION_PATH, createServices([1.7, ...Array(30).fill(null)]));
  expect(screen.getByText('No history')).toBeOnTheScreen();
});

test('a history seen once stays viewable offline, with its age', async () => {
  await relaunchOffline(await renderApp(STATION_PATH, createServices()));
  expect(getSpokenSummary()).toContain('to 1.700 on 14 October 2026');
  expect(screen.getByText('Offline — history from 14 Oct, 14:20')).toBeOnTheScreen();
});

test('a history cached days ago does not end on "Today"', async () => {
  const services = await renderApp(STATION_PATH, createServices());
  expect(screen.getByText('Today')).toBeOnTheScreen();
  await relaunchOffline(services);
  expect(screen.queryByText('Today')).toBeNull();
  expect(screen.getByText('14 Oct')).toBeOnTheScreen();
});

test('a history never seen loads when the network returns', async () => {
  const services = await renderApp(STATION_PATH, createServices());
  await relaunchOffline(services);
  await pressByRole('radio', /^E85/);
  expect(screen.getByText('History unavailable')).toBeOnTheScreen();
  act(() => services.connectivity.setConnected(true));
  await advanceTime();
  expect(getSpokenSummary()).toMatch(/^E85 history/);
});

test('a relay error can be retried', async () => {
  const { relay } = await renderApp(STATION_PATH, createServices());
  relay.error = new RelayError('internal error', 500);
  await pressByRole('radio', /^E85/);
  relay.error = null;
  await pressByRole('button', 'Try again');
  expect(getSpokenSummary()).toMatch(/^E85 history/);
});

test('returning to a fuel makes no new request until the snapshot changes', async () => {
  const services = createServices();
  const fetchHistory = jest.spyOn(services.relay, 'fetchHistory');
  await renderApp(STATION_PATH, services);
  await pressByRole('radio', /^E85/);
  await pressByRole('radio', /^Diesel/);
  expect(fetchHistory.mock.calls.map(([query]) => query.fuel)).toEqual(['diesel', 'e85']);
});

test('a full cache drops its oldest history', async () => {
  const services = createServices();
  const stationIds = Array.from({ length: MAX_CACHED_HISTORY_COUNT }, (_, index) => String(index));
  const series = { endDate: TODAY, pricesMilli: [1700, 1700] };
  writeStoredState(services, 'historyCache', {
    histories: stationIds.map((stationId) => ({ stationId, fuel: 'e10', fetchedAt: 0, series })),
  });
  await renderApp(STATION_PATH, services);
  const { histories } = JSON.parse(services.storage.values.get('store/historyCache')).state;
  expect(histories.map((history) => history.stationId)).toEqual([
    STATION.id,
    ...stationIds.slice(0, -1),
  ]);
});
