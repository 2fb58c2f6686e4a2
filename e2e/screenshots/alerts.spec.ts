import { expect } from '@playwright/test';

import {
  buildSceneOptions,
  SCENE_STATIONS,
  serveSceneSnapshot,
  SNAPSHOT_PATTERN,
} from '../support/favoriteScenes';
import { buildFeedStation } from '../support/feedStations';
import { test } from '../support/screenshotFixtures';

const PATH = `/alerts/${SCENE_STATIONS.cheaper.id}`;
const FAVORITES = {
  cheaper: {
    rules: [
      { threshold: 1.65, onRestock: true },
      { fuel: 'sp98', onDrop: false, onRestock: true },
    ],
  },
};

test.beforeEach(({ page }) => serveSceneSnapshot(page));

test('rules and threshold @main', async ({ app, page, relay, t, capture }) => {
  const field = page.getByRole('textbox');
  const saveButton = page.getByRole('button', { name: t('common.save') });
  await app.launch(relay, PATH, buildSceneOptions(FAVORITES));
  await expect(page.getByText(t('alerts.status.active'), { exact: true })).toBeVisible();
  await capture('alerts');

  await page.getByRole('button', { name: t('alerts.threshold.label') }).click();
  await field.fill('17');
  await saveButton.click();
  await capture('alerts-threshold-invalid');
  await field.fill('1,7');
  await saveButton.click();
  await capture('alerts-threshold-met');
});

test('no rules, then upload pending', async ({ app, page, relay, t, capture }) => {
  await app.launch(relay, PATH, buildSceneOptions({}));
  await expect(page.getByText(t('alerts.empty.title'))).toBeVisible();
  await capture('alerts-empty');

  await page.unroute(SNAPSHOT_PATTERN);
  await app.setAirplaneMode(true);
  await page.getByRole('checkbox', { name: 'E10' }).click();
  await expect(page.getByText(t('alerts.status.pendingTitle'))).toBeVisible();
  await capture('alerts-pending');
});

for (const pushPermission of ['askable', 'blocked']) {
  test(`permission ${pushPermission}`, async ({ app, page, relay, t, capture }) => {
    await app.launch(relay, PATH, buildSceneOptions(FAVORITES, { pushPermission }));
    await expect(page.getByText(t(`alerts.status.${pushPermission}Title`)).last()).toBeVisible();
    await capture(`alerts-permission-${pushPermission}`);
  });
}

test('star, alert and push', async ({ app, page, relay, t, capture }) => {
  const stationId = '35000001';
  const pressButton = (key) => page.getByRole('button', { name: t(key), exact: true }).click();
  await page.unroute(SNAPSHOT_PATTERN);
  await relay.publishFeed([buildFeedStation({ id: stationId })]);
  await app.launch(relay, `/station/${stationId}`);
  await pressButton('favorites.add');
  const upload = page.waitForResponse(/subscription$/);
  await pressButton('favorites.alertMe');
  await upload;
  await relay.control('/dev/price', { stationId, fuel: 'diesel', price: 1.769 });
  const [{ title }] = await relay.listPushes();
  await expect(page.getByText(title)).toBeVisible();
  await capture('alerts-push');
});

test('global switch off', async ({ app, relay, capture }) => {
  const preferences = { alertsEnabled: false };
  await app.launch(relay, PATH, { ...buildSceneOptions(FAVORITES), preferences });
  await capture('alerts-disabled');
});

test('delisted, closed and unknown stations', async ({ app, relay, capture }) => {
  const options = buildSceneOptions({ delisted: { rules: [{}] }, closed: { rules: [{}] } });
  await app.launch(relay, '/alerts/1', options);
  await capture('alerts-unknown');
  for (const name of ['delisted', 'closed']) {
    await app.relaunch(`/alerts/${SCENE_STATIONS[name].id}`);
    await capture(`alerts-${name}`);
  }
});
