import { DAY_MS } from '@centilitre/domain';
import { expect } from '@playwright/test';

import { FIXTURE_NOW } from '../../dev/fixtures/stations';
import { buildFeedStation } from '../support/feedStations';
import { test } from '../support/fixtures';
import { pressCluster, pressPill, readDrawnPins, blockMapboxTiles } from '../support/mapPage';

const STATIONS = [
  buildFeedStation({
    id: '35000001',
    distanceKm: -5,
    address: 'Rue du Sud',
    prices: { diesel: 1.7, e85: 0.9 },
  }),
  buildFeedStation({
    id: '35000002',
    distanceKm: 1,
    address: 'Rue du Centre',
    prices: { diesel: 1.8 },
  }),
  buildFeedStation({
    id: '35000003',
    distanceKm: 6,
    address: 'Rue du Nord',
    prices: { diesel: 1.9, e85: 0.8 },
  }),
];
const DIESEL_PINS = {
  35000001: '1.700 pill-low',
  35000002: '1.800 pill-middle',
  35000003: '1.900 pill-high',
};

const expectPins = (page, pins) => expect.poll(() => readDrawnPins(page)).toEqual(pins);
const getCard = (page, street) => page.getByRole('button', { name: new RegExp(`^${street},`) });

test('a fresh install with location denied shows France, a hint and no favorites', async ({
  app,
  page,
  relay,
}) => {
  await relay.publishFeed(STATIONS);
  await app.launch(relay, '/', {
    preferences: { onboarded: false },
    phone: { locationPermission: 'askable', promptAnswer: 'blocked' },
  });
  for (const name of ['Continue', 'Use my location', 'Continue', 'Not now']) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByText('Allow location to see nearby prices.')).toBeVisible();
  await page.waitForFunction(() => {
    const [brest, strasbourg] = [
      [-4.49, 48.39],
      [7.75, 48.58],
    ];
    const bounds = globalThis.previewMap?.getBounds();
    return bounds?.contains(brest) && bounds.contains(strasbourg) && previewMap.getZoom() >= 4;
  });
  await page.getByRole('tab', { name: 'Favorites' }).click();
  await expect(page.getByText('Star a station to follow it here')).toBeVisible();
});

test('choosing E85 recolours the pins and hides the stations without it', async ({
  app,
  page,
  relay,
}) => {
  await relay.publishFeed(STATIONS);
  await app.launch(relay);
  await expectPins(page, DIESEL_PINS);

  await page.getByRole('radio', { name: 'E85' }).click();
  await expectPins(page, { 35000001: '0.900 pill-middle', 35000003: '0.800 pill-low' });
});

test('a price that is 8 days old is grey and is not the cheapest', async ({ app, page, relay }) => {
  const staleStation = buildFeedStation({
    id: '35000001',
    distanceKm: -4,
    address: 'Rue Ancienne',
    prices: { e10: { price: 1.6, updatedAt: FIXTURE_NOW - 8 * DAY_MS } },
  });
  const freshStation = buildFeedStation({ id: '35000002', distanceKm: 4, prices: { e10: 1.8 } });
  await relay.publishFeed([staleStation, freshStation]);
  await app.launch(relay, '/', { preferences: { fuel: 'e10' } });

  await expectPins(page, { 35000001: '1.600 pill-inactive', 35000002: '1.800 pill-low' });
  await expect(getCard(page, 'Rue de Nantes')).toBeVisible();
  await pressPill(page, staleStation);
  await expect(getCard(page, 'Rue Ancienne')).toContainText('may be outdated');
});

test('a relaunch in airplane mode shows the cached prices and the offline banner', async ({
  app,
  page,
  relay,
}) => {
  await relay.publishFeed(STATIONS);
  await app.launch(relay);
  await expectPins(page, DIESEL_PINS);

  await app.setAirplaneMode(true);
  await app.relaunch();
  await expect(page.getByText('Offline — prices from 14:20')).toBeVisible();
  await expectPins(page, DIESEL_PINS);
});

test('each of two stations on one spot can be selected', async ({ app, page, relay }) => {
  const spotStations = [
    buildFeedStation({ id: '35000004', distanceKm: 3, address: 'Aire Est' }),
    buildFeedStation({ id: '35000005', distanceKm: 3, address: 'Aire Ouest' }),
  ];
  await relay.publishFeed([STATIONS[0], ...spotStations]);
  await app.launch(relay);
  await expectPins(page, { 35000001: '1.700 pill-low' });

  await pressCluster(page, spotStations[0]);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Aire Ouest/ })
    .click();
  await expect(getCard(page, 'Aire Ouest')).toBeVisible();
});

test('the pins show when every tile fails to load', async ({ app, page, relay }) => {
  const requestedUrls = await blockMapboxTiles(page);
  await relay.publishFeed(STATIONS);
  await app.launch(relay, '/', { phone: { mapboxToken: 'pk.test' } });

  await expectPins(page, DIESEL_PINS);
  expect(requestedUrls[0]).toMatch(/light-v11\/tiles\/512\/.*@2x\?access_token=pk\.test$/);
});
