import { DAY_MS } from '@centilitre/domain';
import { expect } from '@playwright/test';

import { FIXTURE_NOW } from '../../dev/fixtures/stations';
import { buildFeedStation } from '../support/feedStations';
import { test } from '../support/screenshotFixtures';

const STALE_PRICE = { price: 1.659, updatedAt: FIXTURE_NOW - 9 * DAY_MS };
const OUT_OF_STOCK = {
  prices: { sp98: 1.899 },
  shortages: [{ fuel: 'diesel', type: 'temporaire', since: FIXTURE_NOW - DAY_MS }],
};
const MORNING_ONLY = { hasAutomatedPump: false, days: Array(7).fill({ ranges: ['07.00-12.00'] }) };

const INELIGIBLE_STATIONS = [
  { id: '35000003', address: 'Route de Lorient', distanceKm: 3, prices: { diesel: STALE_PRICE } },
  { id: '35000004', address: 'Boulevard de Metz', distanceKm: 4, ...OUT_OF_STOCK },
  { id: '35000005', address: 'Rue de Fougères', distanceKm: 5, services: [], hours: MORNING_ONLY },
];

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const waitForText = (page, text) => expect(page.getByText(text).first()).toBeVisible();

test('compare @main', async ({ app, page, nationalRelay, t, capture }) => {
  await app.launch(nationalRelay, '/compare');
  await waitForText(page, t('common.cheapest'));
  await capture('compare');

  await pressButton(page, t('compare.center.label', { center: t('search.aroundMe') }));
  await capture('compare-center');
  await pressButton(page, t('common.close'));

  await app.setAirplaneMode(true);
  await capture('compare-offline');
});

test('SP95 and E10', async ({ app, page, nationalRelay, t, capture }) => {
  await app.launch(nationalRelay, '/compare', { preferences: { fuel: 'sp95', radiusKm: 20 } });
  await waitForText(page, t('filters.combine'));
  await capture('compare-combine-hint');
  await pressButton(page, t('filters.combine'));
  await capture('compare-combined');
});

test('shortage and sections @main', async ({ app, page, relay, t, capture }) => {
  const eligibleStations = [
    { id: '35000001', address: 'Rue de Nantes', distanceKm: 1, prices: { diesel: 1.705 } },
    { id: '35000002', address: 'Route de Saint-Malo', distanceKm: 9, prices: { diesel: 1.699 } },
  ];
  await relay.publishFeed([...eligibleStations, ...INELIGIBLE_STATIONS].map(buildFeedStation));
  await app.launch(relay, '/compare');
  await waitForText(page, t('compare.shortage.show'));
  await capture('compare-shortage');
  await pressButton(page, t('compare.shortage.show'));
  await capture('compare-sections');
});

test('no eligible station', async ({ app, page, relay, t, capture }) => {
  const distantStation = {
    id: '35000001',
    city: 'Saint-Malo',
    distanceKm: 58,
    prices: { lpg: 0.989 },
  };
  await relay.publishFeed([distantStation, ...INELIGIBLE_STATIONS].map(buildFeedStation));
  await app.launch(relay, '/compare');
  await waitForText(page, t('compare.empty.unrankedMessage'));
  await capture('compare-unranked');
  await page.getByRole('radio', { name: /GPLc|LPG/ }).click();
  await capture('compare-empty');
  await pressButton(page, t('compare.empty.widen', { radiusKm: 50 }));
  await capture('compare-empty-50km');
});

test('no centre', async ({ app, page, nationalRelay, t, capture }) => {
  await app.launch(nationalRelay, '/compare', { phone: { locationPermission: 'blocked' } });
  await waitForText(page, t('compare.center.noneTitle'));
  await capture('compare-no-center');
});

test('first download', async ({ app, page, nationalRelay, t, capture }) => {
  await page.route('**/snapshot*', () => undefined);
  await app.launch(nationalRelay, '/compare');
  await capture('compare-loading');
  await app.setAirplaneMode(true);
  await page.unroute('**/snapshot*');
  await app.relaunch('/compare');
  await waitForText(page, t('common.retry'));
  await capture('compare-download-failed');
});

test('filters @main', async ({ app, page, nationalRelay, t, capture }) => {
  const filters = { brands: ['Shell'], roadType: 'motorway', services: ['Douches', 'Laverie'] };
  await app.launch(nationalRelay, '/compare', { stores: { filters } });
  await waitForText(page, t('filters.clear'));
  await capture('compare-filtered-empty');
  await pressButton(page, t('filters.activeLabel', { count: 4 }));
  await capture('filters');
});

test('search @main', async ({ app, page, nationalRelay, t, capture }) => {
  const field = page.getByRole('searchbox');
  await app.launch(nationalRelay, '/compare');
  await waitForText(page, t('common.cheapest'));
  await pressButton(page, t('search.title'));
  await capture('search-start');
  await field.fill('zzzz');
  await capture('search-no-result');
  await field.fill('rennes');
  await capture('search-results');
  await field.fill('st etienne');
  await page.getByRole('button', { name: /^Saint-Étienne Loire/ }).click();
  await capture('compare-town');
  await pressButton(page, t('search.title'));
  await capture('search-recent');
});
