import { expect } from '@playwright/test';

import {
  buildSceneOptions,
  serveSceneSnapshot,
  SNAPSHOT_PATTERN,
  startDrag,
} from '../support/favoriteScenes';
import { test } from '../support/screenshotFixtures';

function buildMainOptions(locale) {
  const [work, home, holiday] =
    locale === 'fr-FR' ? ['Travail', 'Maison', 'Vacances'] : ['Work', 'Home', 'Holiday'];
  return buildSceneOptions({
    cheaper: { label: work, rules: [{ threshold: 1.65 }] },
    dearer: { label: home, rules: [{ onRestock: true }] },
    outOfStock: { label: holiday, rules: [{ onDrop: false, onRestock: true }] },
    unchanged: {},
  });
}

test.beforeEach(({ page }) => serveSceneSnapshot(page));

test('favorites @main', async ({ app, page, relay, locale, t, capture }) => {
  await app.launch(relay, '/favorites', buildMainOptions(locale));
  await expect(page.getByText('TotalEnergies')).toBeVisible();
  await capture('favorites');
  await page.getByRole('button', { name: t('favorites.edit', { name: 'TotalEnergies' }) }).click();
  await capture('favorites-label');
});

test('gestures', async ({ app, page, relay, locale, t, capture }) => {
  await app.launch(relay, '/favorites', buildMainOptions(locale));
  await startDrag(page, page.getByTestId('drag-handle').first(), { deltaY: 90 });
  await capture('favorites-dragging');
  await page.mouse.up();

  await app.relaunch('/favorites');
  await startDrag(page, page.getByRole('button', { name: /Super U/ }), { deltaX: -140 });
  await capture('favorites-swiping');
  await page.mouse.up();
  await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
  await capture('favorites-undo');
});

test('offline', async ({ app, page, relay, locale, capture }) => {
  await app.launch(relay, '/favorites', buildMainOptions(locale));
  await expect(page.getByText('TotalEnergies')).toBeVisible();
  await page.unroute(SNAPSHOT_PATTERN);
  await app.setAirplaneMode(true);
  await capture('favorites-offline');
});

test('without a current price @main', async ({ app, page, relay, capture }) => {
  const favorites = { stale: {}, notSold: {}, longShortage: {}, closed: {}, outlier: {} };
  await app.launch(relay, '/favorites', buildSceneOptions(favorites));
  await expect(page.getByText('Carrefour')).toBeVisible();
  await capture('favorites-no-price');
});

test('delisted', async ({ app, page, relay, capture }) => {
  await app.launch(relay, '/favorites', buildSceneOptions({ replaced: {}, delisted: {} }));
  await expect(page.getByText('Casino')).toBeVisible();
  await capture('favorites-delisted');
});

test('empty', async ({ app, relay, capture }) => {
  await app.launch(relay, '/favorites');
  await capture('favorites-empty');
});

test('first download', async ({ app, page, relay, locale, t, capture }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(SNAPSHOT_PATTERN, (route) => failure.then(() => route.abort()));
  await app.launch(relay, '/favorites', buildMainOptions(locale));
  await capture('favorites-loading');
  failRequests();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('favorites-error');
});
