import { DAY_MS } from '@centilitre/domain';
import { expect } from '@playwright/test';

import { FIXTURE_NOW } from '../../dev/fixtures/stations';
import { buildFeedStation } from '../support/feedStations';
import { test } from '../support/fixtures';

const SECONDARY_TEXT_GREY = 'rgb(89, 100, 110)';
const EIGHT_DAYS_AGO = FIXTURE_NOW - 8 * DAY_MS;
const MORNING_ONLY = { hasAutomatedPump: false, days: Array(7).fill({ ranges: ['07.00-12.00'] }) };

function publishStations(relay, stations) {
  return relay.publishFeed(
    stations.map((station, index) =>
      buildFeedStation({ id: String(35000001 + index), ...station }),
    ),
  );
}

/** Reads the positions, since the list recycles its rows in any document order. */
function listRowTitles(page) {
  return page
    .getByRole('button', { name: /^Rue / })
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.ariaLabel.split(',')[0]),
    );
}

test('the first row is the lowest open, in-stock, recent SP98 price within 10 km', async ({
  relay,
  app,
  page,
}) => {
  await publishStations(relay, [
    { address: 'Rue Proche', distanceKm: 1, prices: { sp98: 1.95, diesel: 1.5 } },
    { address: 'Rue Attendue', distanceKm: 9, prices: { sp98: 1.9, diesel: 1.9 } },
    { address: 'Rue Lointaine', distanceKm: 11, prices: { sp98: 1.7 } },
    { address: 'Rue Ancienne', prices: { sp98: { price: 1.7, updatedAt: EIGHT_DAYS_AGO } } },
    { address: 'Rue Matinale', prices: { sp98: 1.7 }, services: [], hours: MORNING_ONLY },
    { address: 'Rue Vide', prices: { sp98: 1.7 } },
  ]);
  await relay.control('/dev/shortage', { stationId: '35000006', fuel: 'sp98', outOfStock: true });
  await app.launch(relay, '/compare');
  await page.getByRole('radio', { name: 'SP98' }).click();

  await expect(page.getByRole('radio', { name: '10 km' })).toBeChecked();
  await expect
    .poll(async () => (await listRowTitles(page)).slice(0, 3))
    .toEqual(['Rue Attendue', 'Rue Proche', 'Rue Ancienne']);
});

test('an eight-day-old E10 price is greyed out and is not the cheapest', async ({
  relay,
  app,
  page,
}) => {
  await publishStations(relay, [
    { address: 'Rue Ancienne', prices: { e10: { price: 1.6, updatedAt: EIGHT_DAYS_AGO } } },
    { address: 'Rue Attendue', distanceKm: 2, prices: { e10: 1.8 } },
  ]);
  await app.launch(relay, '/compare', { preferences: { fuel: 'e10' } });

  await expect.poll(() => listRowTitles(page)).toEqual(['Rue Attendue', 'Rue Ancienne']);
  const staleRow = page.getByRole('button', { name: /^Rue Ancienne/ });
  await expect(staleRow).toContainText('may be outdated');
  await expect(staleRow.getByText('1.600')).toHaveCSS('color', SECONDARY_TEXT_GREY);
});

test('offline and without location, a searched town is compared and remembered', async ({
  relay,
  app,
  page,
}) => {
  await publishStations(relay, [
    { address: 'Rue Proche' },
    { address: 'Rue Normande', city: 'Touques', postcode: '14800', lat: 49.34, lon: 0.1 },
  ]);
  await app.launch(relay, '/compare', { phone: { locationPermission: 'blocked' } });
  await expect
    .poll(async () => Object.keys(await app.readStorage()))
    .toContainEqual(expect.stringContaining('manifest'));
  await app.setAirplaneMode(true);
  await app.relaunch('/compare');

  await page.getByRole('button', { name: 'Search for a town' }).click();
  await page.getByRole('searchbox').fill('deauville');
  await page.getByRole('button', { name: /^Deauville/ }).click();
  await expect.poll(() => listRowTitles(page)).toEqual(['Rue Normande']);

  await app.relaunch('/compare');
  await expect(page.getByRole('button', { name: 'Centre: Deauville' })).toBeVisible();
  await expect(page.getByText(/^Offline — prices from/)).toBeVisible();
});
