import { DAY_MS } from '@centilitre/domain';
import { expect } from '@playwright/test';

import { FIXTURE_NOW } from '../../dev/fixtures/stations';
import { buildFeedStation } from '../support/feedStations';
import { test } from '../support/screenshotFixtures';

async function openStatistics(app, page, relay) {
  await app.launch(relay, '/statistics');
  await expect(page.getByTestId('chart-plot')).toBeVisible();
}

test('statistics @main', async ({ app, page, nationalRelay, t, capture }) => {
  await openStatistics(app, page, nationalRelay);
  await capture('statistics');
  await page.getByRole('radio', { name: t('statistics.range.year') }).click();
  await page.getByTestId('chart-plot').evaluate((node) => node.scrollIntoView());
  await capture('statistics-year');
  await page.getByText(t('statistics.method')).evaluate((node) => node.scrollIntoView());
  await capture('statistics-fuels');
});

test('value under the finger', async ({ app, page, nationalRelay, capture }) => {
  await openStatistics(app, page, nationalRelay);
  const { x, y } = await page.getByTestId('chart-plot').boundingBox();
  await page.mouse.move(x + 60, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + 130, y + 60, { steps: 5 });
  await capture('statistics-cursor');
});

test('cached statistics', async ({ app, page, nationalRelay, t, capture }) => {
  await openStatistics(app, page, nationalRelay);
  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await app.setAirplaneMode(true);
  await app.relaunch('/statistics');
  await expect(page.getByText(t('statistics.cached', { from: '' }))).toBeVisible();
  await capture('statistics-cached');
});

test('no data, then less than a week', async ({ app, page, relay, t, capture }) => {
  await app.launch(relay, '/statistics');
  await expect(page.getByText(t('statistics.emptyTitle'))).toBeVisible();
  await capture('statistics-empty');

  for (const [dayIndex, price] of [1.771, 1.765, 1.752].entries()) {
    const updatedAt = FIXTURE_NOW + dayIndex * DAY_MS;
    const prices = { diesel: { price, updatedAt }, e10: { price: price + 0.03, updatedAt } };
    await relay.control('/dev/clock', { now: new Date(updatedAt).toISOString() });
    await relay.publishFeed([buildFeedStation({ id: '35000001', prices })]);
  }
  await page.clock.setSystemTime(FIXTURE_NOW + 2 * DAY_MS);
  await app.relaunch('/statistics');
  await expect(page.getByTestId('chart-plot')).toBeVisible();
  await capture('statistics-first-days');
});

test('loading, then failure', async ({ app, page, nationalRelay, t, capture }) => {
  const statsRequest = new Promise((resolve) => page.route('**/stats*', resolve));
  await app.launch(nationalRelay, '/statistics');
  await capture('statistics-loading');
  await page.route('**/stats*', (route) => route.abort());
  await (await statsRequest).abort();
  await expect(page.getByText(t('statistics.offlineMessage'))).toBeVisible();
  await capture('statistics-offline');

  await page.route('**/stats*', (route) => route.fulfill({ status: 503 }));
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('common.download.unavailableMessage'))).toBeVisible();
  await capture('statistics-error');
});
