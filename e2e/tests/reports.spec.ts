import { connectDatabase } from '@centilitre/relay/database/connection';
import { expect } from '@playwright/test';

import { buildFeedStation } from '../support/feedStations';
import { test } from '../support/fixtures';
import { waitForToastAction } from '../support/toast';

const STATION_ID = '35000001';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const getPriceField = (page) => page.getByRole('textbox', { name: 'Price at the pump' });

/** The toast slides in while the sheet closes, and a click on a moving button can miss. */
async function openReportsFromToast(page) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await waitForToastAction(page, 'View');
  await pressButton(page, 'View');
}

async function listStoredReports(relay) {
  const database = await connectDatabase(relay.databaseUrl);
  try {
    return await database.sql.selectFrom('report').selectAll().execute();
  } finally {
    await database.close();
  }
}

test.beforeEach(async ({ relay, app, page }) => {
  await relay.publishFeed([buildFeedStation({ id: STATION_ID })]);
  await app.launch(relay, `/station/${STATION_ID}`);
  await pressButton(page, 'Report');
});

test('check 9: an offline report is queued, then sent', async ({ relay, app, page }) => {
  await app.setAirplaneMode(true);
  await getPriceField(page).fill(' 1,789 € ');
  await pressButton(page, 'Send');
  await expect(page.getByText('Report queued')).toBeVisible();

  await openReportsFromToast(page);
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  expect(await listStoredReports(relay)).toEqual([]);

  await app.setAirplaneMode(false);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  expect(await listStoredReports(relay)).toMatchObject([
    { stationId: STATION_ID, type: 'wrong_price', fuel: 'diesel', observedPriceMilli: 1789 },
  ]);
});

test('check 10: a price of 9.99 is blocked with a range message', async ({ relay, page }) => {
  await getPriceField(page).fill('9.99');
  await pressButton(page, 'Send');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'The price must be between €0.50 and €5.00 per litre.',
  );
  expect(await listStoredReports(relay)).toEqual([]);
});

test('a note with accents and emoji arrives unchanged', async ({ relay, page }) => {
  const note = "Pompe n° 3 hors d’usage, « à sec » ⛽👨‍🔧\nÇa dure depuis Noël ; l'œuf & <b>";
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await pressButton(page, 'Send');
  await expect(page.getByText('Report sent')).toBeVisible();
  expect(await listStoredReports(relay)).toMatchObject([{ type: 'other', note }]);
});

test('a price survives a tap on the backdrop', async ({ page }) => {
  await getPriceField(page).fill('1,8');
  await page.getByRole('button', { name: 'Close' }).hover();
  await page.mouse.click(195, 60);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Report');
  await expect(getPriceField(page)).toHaveValue('1,8');
});

test("the relay's hourly limit is told as a duplicate", async ({ app, page }) => {
  await pressButton(page, 'Send');
  await expect(page.getByText('Report sent')).toBeVisible();
  // Without its list, the app cannot enforce the limit itself.
  await page.evaluate(() => previewServices.storage.multiRemove(['store/reports']));
  await app.relaunch(`/station/${STATION_ID}`);
  await pressButton(page, 'Report');
  await pressButton(page, 'Send');
  await openReportsFromToast(page);
  await expect(page.getByText('You already reported this problem')).toBeVisible();
});
