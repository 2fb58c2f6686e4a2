import { HOUR_MS } from '@centilitre/domain';
import { expect } from '@playwright/test';
import pg from 'pg';

import { FIXTURE_NOW } from '../../dev/fixtures/stations';
import { buildSceneOptions, serveSceneSnapshot, startDrag } from '../support/favoriteScenes';
import { buildFeedStation } from '../support/feedStations';
import { test } from '../support/fixtures';
import { waitForToastAction } from '../support/toast';

const stationId = '35000001';
const STATION = buildFeedStation({
  id: stationId,
  prices: { diesel: 1.789 },
  shortages: [{ fuel: 'sp95', type: 'temporaire', since: FIXTURE_NOW - 3 * HOUR_MS }],
});

async function listInstallIds(relay) {
  const client = new pg.Client(relay.databaseUrl);
  await client.connect();
  try {
    return (await client.query('select install_id from subscription')).rows;
  } finally {
    await client.end();
  }
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function openStation({ app, relay }) {
  await relay.publishFeed([STATION]);
  await app.launch(relay, `/station/${stationId}`);
}

async function watchDiesel({ app, page, relay }) {
  await openStation({ app, relay });
  await pressButton(page, 'Add to favorites');
  await waitForToastAction(page, /^Alert me$/);
  await pressButton(page, /^Alert me$/);
  await expect.poll(() => listInstallIds(relay)).toHaveLength(1);
}

async function deleteMyData(page) {
  await pressButton(page, /^Back$/);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
}

test('check 5: a starred station appears in Favorites with its price', async ({
  app,
  page,
  relay,
}) => {
  await openStation({ app, relay });
  await pressButton(page, 'Add to favorites');
  await app.relaunch('/favorites');
  await expect(page.getByRole('button', { name: /^Rue de Nantes, 1\.789 euros/ })).toBeVisible();
});

test('check 6: a drop sends one push, and a second within 6 hours none', async ({
  app,
  page,
  relay,
}) => {
  await watchDiesel({ app, page, relay });
  await relay.control('/dev/price', { stationId, fuel: 'diesel', price: 1.769 });
  await expect(page.getByText('Diesel down to €1.769/L')).toBeVisible();
  await relay.control('/dev/price', { stationId, fuel: 'diesel', price: 1.749 });
  expect(await relay.listPushes()).toMatchObject([{ type: 'price_drop', price: 1.769 }]);
});

test('check 7: the end of a shortage sends a push', async ({ app, page, relay }) => {
  await openStation({ app, relay });
  await pressButton(page, 'Alert me when it’s back, SP95');
  await expect.poll(() => listInstallIds(relay)).toHaveLength(1);
  await relay.control('/dev/shortage', { stationId, fuel: 'sp95', outOfStock: false });
  await expect(page.getByText(/^SP95 back in stock at/)).toBeVisible();
});

test('check 11: deletion returns to onboarding and empties the relay', async ({
  app,
  page,
  relay,
}) => {
  await watchDiesel({ app, page, relay });
  await deleteMyData(page);
  await expect.poll(() => listInstallIds(relay)).toEqual([]);
});

test('a deletion made offline reaches the relay after a restart', async ({ app, page, relay }) => {
  await watchDiesel({ app, page, relay });
  await app.setAirplaneMode(true);
  await deleteMyData(page);
  await app.relaunch();
  expect(await listInstallIds(relay)).toHaveLength(1);
  await app.setAirplaneMode(false);
  await expect.poll(() => listInstallIds(relay)).toEqual([]);
});

test('tapping a push opens the station with its new price', async ({ app, page, relay }) => {
  await watchDiesel({ app, page, relay });
  await pressButton(page, /^Back$/);
  await relay.control('/dev/price', { stationId, fuel: 'diesel', price: 1.769 });
  await pressButton(page, /Diesel down to/);
  await expect(page).toHaveURL(new RegExp(`/station/${stationId}`));
  await expect(page.getByText('1.769', { exact: true }).last()).toBeVisible();
});

test.describe('gestures', () => {
  async function listStoredLabels(app) {
    const { state } = JSON.parse((await app.readStorage())['store/favorites']);
    return state.favorites.map((favorite) => favorite.label);
  }

  test.beforeEach(async ({ app, page, relay }) => {
    await serveSceneSnapshot(page);
    const options = buildSceneOptions({ cheaper: { label: 'Work' }, dearer: { label: 'Home' } });
    await app.launch(relay, '/favorites', options);
  });

  test('dragging the handle reorders the favorites', async ({ app, page }) => {
    await startDrag(page, page.getByTestId('drag-handle').first(), { deltaY: 130 });
    await page.mouse.up();
    await expect.poll(() => listStoredLabels(app)).toEqual(['Home', 'Work']);
  });

  test('a swipe removes a favorite, and undo restores it', async ({ app, page }) => {
    await startDrag(page, page.getByRole('button', { name: /^Work/ }), { deltaX: -160 });
    await page.mouse.up();
    await expect.poll(() => listStoredLabels(app)).toEqual(['Home']);
    await expect(page).toHaveURL(/favorites$/);
    await waitForToastAction(page, 'Undo');
    await pressButton(page, 'Undo');
    await expect(page.getByRole('button', { name: /^Work/ })).toBeInViewport({ ratio: 1 });
  });
});
