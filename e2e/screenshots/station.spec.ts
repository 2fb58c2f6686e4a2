import { DAY_MS, decodeSnapshot, getPriceStatus, HOUR_MS } from '@centilitre/domain';
import { expect } from '@playwright/test';

import { FIXTURE_NOW } from '../../dev/fixtures/stations';
import { buildFeedStation } from '../support/feedStations';
import { test } from '../support/screenshotFixtures';

const STATION_ID = '35000001';
const STATION_PATH = `/station/${STATION_ID}`;
const OUTLIER_SAMPLE_SIZE = 100;

const otherStations = Array.from({ length: OUTLIER_SAMPLE_SIZE }, (_, stationIndex) =>
  buildFeedStation({ id: String(35100000 + stationIndex), distanceKm: 5 + stationIndex }),
);

async function findNationalStation(relay, isMatch) {
  const { stations } = decodeSnapshot(await (await fetch(`${relay.url}/snapshot`)).json());
  return stations.find(isMatch);
}

function isTypicalStation({ brand, prices, hours, services, postcode }) {
  const fuelPrices = Object.values(prices);
  return (
    postcode.startsWith('35') &&
    brand !== null &&
    hours.length > 0 &&
    services.length >= 6 &&
    fuelPrices.length === 4 &&
    fuelPrices.every((fuelPrice) => getPriceStatus(fuelPrice, Date.now()) === 'current')
  );
}

async function openTypicalStation(app, page, relay) {
  const station = await findNationalStation(relay, isTypicalStation);
  await app.launch(relay, `/station/${station.id}`);
  await expect(page.getByTestId('chart-plot')).toBeVisible();
  return station;
}

async function openFeedStation(app, page, relay, station) {
  await relay.publishFeed([buildFeedStation({ id: STATION_ID, ...station }), ...otherStations]);
  await app.launch(relay, STATION_PATH);
  await expect(page.getByRole('heading', { name: 'Rue de Nantes' })).toBeVisible();
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((node) => node.scrollIntoView());
}

test('station detail @main', async ({ app, page, nationalRelay, t, capture }) => {
  await openTypicalStation(app, page, nationalRelay);
  await capture('station');
  await scrollToHeading(page, t('station.history.title'));
  await capture('station-history');
  await scrollToHeading(page, t('station.hours.title'));
  await capture('station-hours');
  await scrollToHeading(page, t('station.services.title'));
  await capture('station-services');
});

test('directions @main', async ({ app, page, nationalRelay, t, capture }) => {
  const pressButton = (key) => page.getByRole('button', { name: t(key) }).click();
  async function openChooser(links) {
    await page.evaluate((changes) => void Object.assign(previewServices.links, changes), links);
    await pressButton('directions.button');
  }
  async function closeChooser(key) {
    await pressButton(key);
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await openTypicalStation(app, page, nationalRelay);
  await openChooser({});
  await closeChooser('directions.apps.googleMaps');
  await openChooser({ isFailing: true });
  await capture('directions');
  await pressButton('directions.apps.waze');
  await capture('directions-failure');
  await closeChooser('common.close');
  await openChooser({ installedSchemes: ['maps'] });
  await capture('directions-one-app');
  await closeChooser('common.close');
  await openChooser({ installedSchemes: [] });
  await capture('directions-no-app');
});

test('cached and unavailable history', async ({ app, page, nationalRelay, t, capture }) => {
  const station = await openTypicalStation(app, page, nationalRelay);
  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await app.setAirplaneMode(true);
  await app.relaunch(`/station/${station.id}`);
  await expect(page.getByText(t('station.history.cached', { from: '' }))).toBeVisible();
  await capture('station-offline');
  await page.getByRole('radio').nth(1).click();
  await expect(page.getByText(t('station.history.offlineMessage'))).toBeVisible();
  await scrollToHeading(page, t('station.history.title'));
  await capture('station-history-offline');
});

test('doubtful prices and shortages @main', async ({ app, page, relay, t, capture }) => {
  await openFeedStation(app, page, relay, {
    isMotorway: true,
    services: [],
    prices: {
      diesel: 0.745,
      e10: 1.742,
      e85: { price: 0.789, updatedAt: FIXTURE_NOW - 9 * DAY_MS },
    },
    shortages: [
      { fuel: 'sp98', type: 'temporaire', since: FIXTURE_NOW - 20 * HOUR_MS },
      { fuel: 'lpg', type: 'temporaire', since: FIXTURE_NOW - 400 * DAY_MS },
    ],
  });
  await capture('station-price-states');
  await scrollToHeading(page, t('station.history.title'));
  await capture('station-no-history-hours-services');
  await page.getByRole('radio', { name: /^E10/ }).click();
  await scrollToHeading(page, t('station.history.title'));
  await capture('station-one-point');
});

test('no price', async ({ app, page, relay, capture }) => {
  const openDay = { ranges: ['08.00-12.00', '15.00-19.00'] };
  const days = [openDay, openDay, openDay, {}, { ranges: ['06.00-02.00'] }, {}, { isClosed: true }];
  await openFeedStation(app, page, relay, {
    prices: {},
    services: [],
    hours: { hasAutomatedPump: false, days },
  });
  await capture('station-no-price');
});

for (const [kind, closure] of Object.entries({
  temporary: { type: 'T', start: FIXTURE_NOW - HOUR_MS, end: FIXTURE_NOW + 12 * DAY_MS },
  permanent: { type: 'D', start: FIXTURE_NOW - HOUR_MS },
})) {
  test(`${kind} closure`, async ({ app, page, relay, t, capture }) => {
    const station = buildFeedStation({ id: STATION_ID });
    await relay.publishFeed([station, ...otherStations]);
    await relay.publishDailyFile([{ ...station, closures: [closure] }, ...otherStations]);
    await app.launch(relay, STATION_PATH);
    await expect(page.getByText(t(`station.closure.active.${kind}`))).toBeVisible();
    await capture(`station-${kind}-closure`);
  });
}

test('delisted station', async ({ app, page, relay, t, capture }) => {
  await relay.publishFeed([buildFeedStation({ id: STATION_ID }), ...otherStations]);
  await relay.publishFeed([buildFeedStation({ id: '35000002' }), ...otherStations]);
  await app.launch(relay, STATION_PATH);
  await expect(page.getByText(t('station.delisted.title'))).toBeVisible();
  await capture('station-delisted');
});

test('link opened before the first download', async ({ app, page, nationalRelay, t, capture }) => {
  const snapshotRequest = new Promise((resolve) => page.route('**/snapshot*', resolve));
  await app.launch(nationalRelay, '/station/1');
  await capture('station-loading');
  await page.route('**/snapshot*', (route) => route.abort());
  await (await snapshotRequest).abort();
  await expect(
    page.getByRole('heading', { name: t('common.download.offlineTitle') }),
  ).toBeVisible();
  await capture('station-download-failed');
  await page.unroute('**/snapshot*');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('station.notFound.message'))).toBeVisible();
  await capture('station-unknown');
});
