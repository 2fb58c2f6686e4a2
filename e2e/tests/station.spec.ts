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

test.describe('touching the chart', () => {
  test.use({ hasTouch: true });

  const CURSOR_LABEL = '13 Oct · 1.750 €/L';
  const DRAG_STEP_COUNT = 10;

  /** Starts a touch at `startOffsetX` from 13 October. Playwright's own touchscreen can only tap. */
  async function touchChart(app, page, relay, startOffsetX = 0) {
    await publishThreeDays(relay);
    await app.launch(relay, STATION_PATH);
    await page.getByRole('radio', { name: /^7\sdays/ }).click();
    const plot = await page.getByTestId('chart-plot').boundingBox();
    const start = { x: plot.x + (plot.width * 5) / 6 + startOffsetX, y: plot.y + 100 };
    const devtools = await page.context().newCDPSession(page);
    const dispatchTouch = (type, touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await dispatchTouch('touchStart', [start]);

    async function dragBy(offsetX, offsetY) {
      for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
        const ratio = step / DRAG_STEP_COUNT;
        const point = { x: start.x + offsetX * ratio, y: start.y + offsetY * ratio };
        await dispatchTouch('touchMove', [point]);
      }
    }
    return { plot, dragBy, endTouch: () => dispatchTouch('touchEnd', []) };
  }

  test('a sideways drag shows the price under the finger', async ({ app, page, relay }) => {
    const { dragBy } = await touchChart(app, page, relay, -100);
    await dragBy(100, 0);
    await expect(page.getByText(CURSOR_LABEL)).toBeVisible();
  });

  test('a long press shows the price until the touch ends', async ({ app, page, relay }) => {
    const { endTouch } = await touchChart(app, page, relay);
    await expect(page.getByText(CURSOR_LABEL)).toBeVisible();
    await endTouch();
    await expect(page.getByText(CURSOR_LABEL)).toBeHidden();
  });

  test('a vertical drag scrolls the screen', async ({ app, page, relay }) => {
    await app.setScreenSize({ width: 390, height: 600 });
    const { plot, dragBy } = await touchChart(app, page, relay);
    await dragBy(0, -150);
    await expect
      .poll(async () => (await page.getByTestId('chart-plot').boundingBox()).y)
      .toBeLessThan(plot.y);
  });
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
