import { DAY_MS } from '@centilitre/domain';
import { expect } from '@playwright/test';

import { FIXTURE_NOW } from '../../dev/fixtures/stations';
import { buildFeedStation } from '../support/feedStations';
import { test } from '../support/fixtures';

const STATION_ID = '35000001';
const STATION_PATH = `/station/${STATION_ID}`;
const HISTORY_SUMMARY =
  'Diesel history: from 1.800 euros per litre on 12 October 2026 to 1.700 on 14 October 2026.';

/** Polls the feed on each of the last three days. */
async function publishThreeDays(relay) {
  for (const [dayIndex, price] of [1.8, 1.75, 1.7].entries()) {
    const updatedAt = FIXTURE_NOW + (dayIndex - 2) * DAY_MS;
    await relay.control('/dev/clock', { now: new Date(updatedAt).toISOString() });
    await relay.publishFeed([
      buildFeedStation({ id: STATION_ID, prices: { diesel: { price, updatedAt } } }),
    ]);
  }
}

async function relaunchOffline(app, page, path) {
  await page.clock.setSystemTime(FIXTURE_NOW + 2 * DAY_MS);
  await app.setAirplaneMode(true);
  await app.relaunch(path);
}

test('acceptance 12: Directions lists the installed apps and opens one on the station', async ({
  app,
  page,
  relay,
}) => {
  await relay.publishFeed([buildFeedStation({ id: STATION_ID, lat: 48.12345, lon: -1.65432 })]);
  await app.launch(relay, STATION_PATH);
  await page.evaluate(() => (previewServices.links.installedSchemes = ['https', 'waze', 'maps']));
  await page.getByRole('button', { name: 'Directions' }).click();

  const chooser = page.getByRole('dialog', { name: 'Get there with' });
  await expect(chooser.getByRole('button').filter({ hasText: /\w/ })).toHaveText([
    'Waze',
    'Apple Maps',
  ]);
  await chooser.getByRole('button', { name: 'Waze' }).click();
  await expect(chooser).toBeHidden();
  expect(await page.evaluate(() => previewServices.links.openedUrls)).toEqual([
    'waze://?ll=48.12345,-1.65432&navigate=yes',
  ]);
});

test('dragging across the chart shows the price under the finger', async ({ app, page, relay }) => {
  await publishThreeDays(relay);
  await app.launch(relay, STATION_PATH);
  await page.getByRole('radio', { name: /^7\sdays/ }).click();

  const { x, y, width } = await page.getByTestId('chart-plot').boundingBox();
  await page.mouse.move(x + width / 2, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + (width * 5) / 6, y + 50, { steps: 5 });
  await expect(page.getByText('13 Oct · 1.750 €/L')).toBeVisible();
  await page.mouse.up();
  await expect(page.getByText('13 Oct · 1.750 €/L')).toBeHidden();
});

test('a history seen once stays viewable offline', async ({ app, page, relay }) => {
  await publishThreeDays(relay);
  await app.launch(relay, STATION_PATH);
  await expect(page.getByRole('img', { name: HISTORY_SUMMARY })).toBeVisible();

  await relaunchOffline(app, page, STATION_PATH);
  await expect(page.getByText('Offline — history from 14 Oct')).toBeVisible();
  await expect(page.getByRole('img', { name: HISTORY_SUMMARY })).toBeVisible();
});

test('statistics seen once stay viewable offline', async ({ app, page, relay }) => {
  const dieselTile = page.getByRole('radio', { name: 'Diesel, 1.700 euros per litre' });
  await publishThreeDays(relay);
  await app.launch(relay, '/statistics');
  await expect(dieselTile).toBeVisible();

  await relaunchOffline(app, page, '/statistics');
  await expect(page.getByText('Offline — statistics from 14 Oct')).toBeVisible();
  await expect(page.getByText('National average on 14 October')).toBeVisible();
  await expect(dieselTile).toBeVisible();
});
