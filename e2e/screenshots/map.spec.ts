import { DAY_MS, HOUR_MS, NO_FILTERS } from '@centilitre/domain';
import { expect } from '@playwright/test';

import { FIXTURE_NOW, offsetNorth, RENNES } from '../../dev/fixtures/stations';
import { buildFeedStation } from '../support/feedStations';
import { panMap, pressCluster, pressPill, blockMapboxTiles, waitForMap } from '../support/mapPage';
import { test } from '../support/screenshotFixtures';

const CAMERA_SETTLE_MS = 1000;
const PARIS = { lat: 48.84, lon: 2.35 };
const BAY_OF_BISCAY = { lat: 46, lon: -3 };
const MADRID = { lat: 40.42, lon: -3.7 };

function buildStationAt(number, eastKm, northKm, details) {
  const lon = RENNES.lon + eastKm / 74;
  return buildFeedStation({ id: `3500000${number}`, distanceKm: northKm, lon, ...details });
}

const LOCAL_STATIONS = {
  cheapest: buildStationAt(1, 4, 1, { prices: { diesel: 1.689, e10: 1.742 } }),
  average: buildStationAt(2, 1, 5.5, { prices: { diesel: 1.759, sp95: 1.819 } }),
  expensive: buildStationAt(3, -3.5, 1.5, { prices: { diesel: 1.879, e10: 1.859 } }),
  stale: buildStationAt(4, -5, 6, {
    prices: { diesel: { price: 1.659, updatedAt: FIXTURE_NOW - 9 * DAY_MS } },
  }),
  outOfStock: buildStationAt(5, 5, -5, {
    prices: {},
    shortages: [{ fuel: 'diesel', type: 'temporaire', since: FIXTURE_NOW - DAY_MS }],
  }),
  closed: buildStationAt(6, -6, -4, {
    services: [],
    hours: { hasAutomatedPump: false, days: Array(7).fill({ ranges: ['06.00-12.00'] }) },
  }),
  spotEast: buildStationAt(7, -0.5, -5, {
    address: 'Aire de Rennes Est',
    prices: { diesel: 1.709 },
  }),
  spotWest: buildStationAt(8, -0.5, -5, { address: 'Aire de Rennes Ouest' }),
};

async function waitForText(page, text) {
  await expect(page.getByText(text).first()).toBeVisible();
  await page.waitForTimeout(CAMERA_SETTLE_MS);
  await waitForMap(page);
}

async function launchLocalMap(app, relay, options = {}) {
  await relay.publishFeed(Object.values(LOCAL_STATIONS));
  await app.launch(relay, '/', options);
}

test('map @main', async ({ app, page, nationalRelay, t, capture }) => {
  await app.launch(nationalRelay);
  await waitForText(page, t('common.cheapest'));
  await capture('map');
  await panMap(page, PARIS, 11);
  await capture('map-paris');
  await panMap(page, BAY_OF_BISCAY, 9);
  await capture('map-empty');
});

test('map without location @main', async ({ app, page, nationalRelay, t, capture }) => {
  await app.launch(nationalRelay, '/', { phone: { locationPermission: 'blocked' } });
  await waitForText(page, t('common.cheapest'));
  await capture('map-location-blocked');
});

for (const [problem, phone] of Object.entries({
  askable: { locationPermission: 'askable' },
  disabled: { gps: 'off' },
  unavailable: { gps: 'noFix' },
  outsideFrance: MADRID,
})) {
  test(`map with location ${problem}`, async ({ app, page, nationalRelay, t, capture }) => {
    await app.launch(nationalRelay, '/', { phone });
    await waitForText(page, t(`map.location.${problem}`));
    await capture(`map-location-${problem}`);
  });
}

test('map selection @main', async ({ app, page, relay, t, capture }) => {
  await launchLocalMap(app, relay);
  await waitForText(page, t('common.cheapest'));
  await pressPill(page, LOCAL_STATIONS.expensive);
  await page.getByRole('button', { name: t('favorites.add') }).click();
  await expect(page.getByText(t('favorites.added'))).toBeHidden();
  await capture('map-selected');
});

test('map grey pins and one spot', async ({ app, page, relay, t, capture }) => {
  await launchLocalMap(app, relay);
  await waitForText(page, t('common.cheapest'));
  for (const state of ['stale', 'outOfStock', 'closed']) {
    await pressPill(page, LOCAL_STATIONS[state]);
    await capture(`map-selected-${state}`);
  }
  await pressCluster(page, LOCAL_STATIONS.spotEast);
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('map-same-spot');
});

test('map with SP95 and E10 combined, then offline', async ({ app, page, relay, t, capture }) => {
  await launchLocalMap(app, relay, { preferences: { fuel: 'sp95', combinesSp95AndE10: true } });
  await waitForText(page, t('common.cheapest'));
  await capture('map-combined-fuels');
  await app.setAirplaneMode(true);
  await app.relaunch();
  await waitForText(page, t('common.cheapest'));
  await capture('map-offline');
});

test('map emptied by filters', async ({ app, page, relay, t, capture }) => {
  const filters = { ...NO_FILTERS, roadType: 'motorway', requires24h: true };
  const center = { chosenCenter: { ...offsetNorth(1), label: 'Rennes' } };
  await launchLocalMap(app, relay, { stores: { filters, center } });
  await waitForText(page, t('map.empty.clearFilters'));
  await capture('map-filtered');
});

test('map with a frozen feed and no tiles', async ({ app, page, relay, t, capture }) => {
  await blockMapboxTiles(page);
  const prices = { diesel: { price: 1.789, updatedAt: FIXTURE_NOW - 9 * HOUR_MS } };
  await relay.publishFeed([buildStationAt(1, 4, 1, { prices })]);
  await app.launch(relay, '/', { phone: { mapboxToken: 'pk.test' } });
  await waitForText(page, t('common.cheapest'));
  await capture('map-frozen-no-tiles');
});

test('map during and after a failed first download', async ({ app, page, relay, t, capture }) => {
  await page.route(`${relay.url}/snapshot*`, () => undefined);
  await app.launch(relay);
  await waitForText(page, t('map.loading'));
  await capture('map-loading');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.relaunch();
  await waitForText(page, t('common.download.unavailableTitle'));
  await capture('map-download-failed');
});

test('centre picker @main', async ({ app, page, nationalRelay, capture }) => {
  await app.launch(nationalRelay, '/pick-center', { phone: { locationPermission: 'blocked' } });
  await panMap(page, { lat: 43.5, lon: -1.45 }, 9);
  await capture('pick-center');
  await panMap(page, MADRID, 4);
  await capture('pick-center-outside-france');
});
