import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@centilitre/domain';

import { FIXTURE_NOW } from '../../dev/fixtures/stations';
import { buildFeedStation } from '../support/feedStations';
import { test } from '../support/screenshotFixtures';

const STATION_ID = '35000001';

function buildStoredReport(ageHours, report, delivery) {
  const createdAt = new Date(FIXTURE_NOW - ageHours * HOUR_MS).toISOString();
  return {
    report: { id: randomUUID(), stationId: STATION_ID, createdAt, ...report },
    attemptCount: 0,
    lastAttemptAt: null,
    failure: null,
    ...delivery,
  };
}

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test.beforeEach(async ({ relay }) => {
  const prices = { diesel: 1.689, e10: 1.742, sp98: 1.859, e85: 0.789 };
  await relay.publishFeed([buildFeedStation({ id: STATION_ID, prices })]);
});

test('report types @main', async ({ app, page, relay, t, capture }) => {
  await app.launch(relay, `/station/${STATION_ID}`);
  await pressButton(page, t('reports.button'));
  for (const type of ['wrong_price', 'out_of_stock', 'closed', 'other']) {
    await page.getByRole('radio', { name: t(`reports.types.${type}`) }).click();
    await capture(`report-${type.replaceAll('_', '-')}`);
  }
});

test('report outcomes', async ({ app, page, relay, t, capture }) => {
  await app.launch(relay, `/station/${STATION_ID}`);
  await pressButton(page, t('reports.button'));
  await page.getByRole('textbox').fill('9,99');
  await pressButton(page, t('reports.send'));
  await capture('report-invalid-price');

  await page.getByRole('textbox').fill('1,749');
  await pressButton(page, t('reports.send'));
  await capture('report-sent');

  await pressButton(page, t('reports.button'));
  await pressButton(page, t('reports.send'));
  await capture('report-hourly-limit');

  await app.setAirplaneMode(true);
  await page.getByRole('radio', { name: t('reports.types.closed') }).click();
  await pressButton(page, t('reports.send'));
  await capture('report-queued');
});

test('my reports @main', async ({ app, page, relay, t, capture }) => {
  const reports = [
    buildStoredReport(
      0.1,
      { type: 'wrong_price', fuel: 'diesel', observedPrice: 1.749 },
      { status: 'queued' },
    ),
    buildStoredReport(
      5,
      { type: 'other', note: 'Le terminal de la pompe 3 refuse les cartes.' },
      { status: 'failed', attemptCount: 3, failure: 'unavailable' },
    ),
    buildStoredReport(50, { type: 'out_of_stock', fuel: 'e85' }, { status: 'sent' }),
  ];
  // An unanswered request keeps the first report queued.
  await page.route(`${relay.url}/reports`, () => undefined);
  await app.launch(relay, '/reports', { stores: { reports: { reports } } });
  await page.getByText(t('reports.statuses.queued'), { exact: true }).waitFor();
  await capture('reports-list');
});

test('no reports', async ({ app, relay, capture }) => {
  await app.launch(relay, '/reports');
  await capture('reports-empty');
});
