import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';
import { buildFeedStation } from '../support/feedStations';
import { test } from '../support/fixtures';
import { waitForToastAction } from '../support/toast';

const POSITION = { lat: 48.273619, lon: -1.538427 };
/** The latitude's leading digits, as an integer encoding would write them. */
const LATITUDE_DIGITS = '482736';
/** About 1 km, so that a rounded position is detected too. */
const TOLERANCE_DEGREES = 0.01;

const STATION_ID = '35000001';
const TILE_ORIGIN = 'https://api.mapbox.com';
const ROUTE_DIRECTORY = path.join(import.meta.dirname, '../../mobile/app');

// A request that escaped the routing below would still resolve no outside host.
const { launchOptions } = baseConfig.use;
const LOOPBACK_ONLY_ARGS = [
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];
test.use({
  launchOptions: { ...launchOptions, args: [...launchOptions.args, ...LOOPBACK_ONLY_ARGS] },
});

function containsPosition(text) {
  const coordinates = Object.values(POSITION).map(Math.abs);
  const isCoordinate = (numberText) =>
    coordinates.some((degrees) => Math.abs(Number(numberText) - degrees) < TOLERANCE_DEGREES);
  return text.includes(LATITUDE_DIGITS) || (text.match(/\d+\.\d+/g) ?? []).some(isCoordinate);
}

function listScreenPaths() {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !/^[_+]/.test(path.basename(file)))
    .map((file) => file.replace(/\(\w+\)\/|(index)?\.tsx$/g, '').replace('[id]', STATION_ID))
    .map((route) => `/${route}`);
}

/** Answers the tile host with an empty tile, and refuses every other outside host. */
async function recordRequests(page, localOrigins) {
  const requests = [];
  page.context().on('request', (request) => {
    const url = new URL(request.url());
    if (!url.protocol.startsWith('http')) return;
    const parts = [decodeURIComponent(url.href), request.postData(), request.headers()];
    requests.push({ url, text: JSON.stringify(parts) });
  });
  await page.context().route(
    (url) => url.protocol.startsWith('http') && !localOrigins.includes(url.origin),
    (route) =>
      route.request().url().startsWith(`${TILE_ORIGIN}/`)
        ? route.fulfill({ status: 204, headers: { 'access-control-allow-origin': '*' } })
        : route.abort(),
  );
  return requests;
}

async function visitEveryScreen(page) {
  const pressButton = (name) => page.getByRole('button', { name }).last().click();
  const openTab = (name) => page.getByRole('tab', { name }).click();
  const waitForSheetToClose = () => expect(page.getByRole('dialog')).toHaveCount(0);
  const pressAndWaitForRequest = (name, route) =>
    Promise.all([page.waitForResponse(`**${route}*`), pressButton(name)]);

  await test.step('onboarding and the map', async () => {
    await pressButton('Continue');
    await pressButton('Use my location');
    await pressButton('Allow notifications');
    await pressButton('Locate me');
  });

  await test.step('station, directions and report', async () => {
    // The distance proves that the app knows the position.
    await pressAndWaitForRequest(/^Rue de Nantes.*3\.4\skm/, '/history');
    await pressButton('Share');
    await pressButton('Directions');
    await pressButton('Waze');
    await waitForSheetToClose();
    await pressButton(/^Report$/);
    await pressAndWaitForRequest(/^Send$/, '/reports');
    await waitForSheetToClose();
    await pressButton('Add to favorites');
    await waitForToastAction(page, /^Alert me$/);
    await pressAndWaitForRequest(/^Alert me$/, '/subscription');
    await pressButton(/^Back$/);
  });

  await test.step('favorites, alerts and statistics', async () => {
    await openTab('Favorites');
    await pressButton(/^Alerts for/);
    await pressButton(/^Back$/);
    await openTab('Statistics');
    await expect(page.getByText(/^National average on/)).toBeVisible();
  });

  await test.step('compare, the centre picker and search', async () => {
    await openTab('Compare');
    await pressButton(/^Centre:/);
    await pressButton('Search for a town');
    await page.getByRole('searchbox').fill('deauville');
    await pressButton(/^Deauville/);
    await pressButton('Back to around me');
    await pressButton(/^Centre:/);
    // The picker opens on the position, so this picks the position itself.
    await pressButton('Pick on the map');
    await pressButton('Compare around here');
  });

  await test.step('settings', async () => {
    await openTab('Settings');
    for (const name of ['My reports', 'Privacy', 'Sources and licences']) {
      await pressButton(name);
      await expect(page.getByRole('heading', { name })).toBeVisible();
      await pressButton(/^Back$/);
    }
  });
}

test('no screen sends or stores the position, or contacts another host', async ({
  relay,
  app,
  page,
}) => {
  const localOrigins = [new URL(process.env.PREVIEW_URL).origin, relay.url];
  const requests = await recordRequests(page, localOrigins);
  const visitedPaths = new Set();
  page.on('framenavigated', (frame) => visitedPaths.add(new URL(frame.url()).pathname));

  await relay.publishFeed([buildFeedStation({ id: STATION_ID, lat: 48.29, lon: -1.5 })]);
  await app.launch(relay, '/', {
    preferences: { onboarded: false },
    phone: { ...POSITION, locationPermission: 'askable', mapboxToken: 'pk.test' },
  });
  // Every write is recorded, since a later one could replace a leak.
  await page.evaluate(() => {
    const { storage } = previewServices;
    const { setItem } = storage;
    globalThis.writtenTexts = [];
    storage.setItem = (key, value) => {
      writtenTexts.push(`${key} ${value}`);
      return setItem(key, value);
    };
  });
  await visitEveryScreen(page);
  const storedTexts = Object.entries(await app.readStorage()).map((entry) => entry.join(' '));

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'DELETE'),
    page.getByRole('button', { name: 'Delete everything' }).click(),
  ]);
  const { writtenTexts, sharedTexts, phoneSettings } = await page.evaluate(() => ({
    writtenTexts: globalThis.writtenTexts,
    sharedTexts: [...previewServices.links.openedUrls, ...previewServices.links.sharedTexts],
    phoneSettings: localStorage.getItem('preview-settings'),
  }));

  await test.step('the visit covered every screen, and the check detects a position', () => {
    expect([...visitedPaths]).toEqual(expect.arrayContaining(listScreenPaths()));
    expect(sharedTexts).toHaveLength(2);
    expect(containsPosition(phoneSettings)).toBe(true);
  });

  await test.step('requests go to the relay and the tile host only', () => {
    const origins = new Set(requests.map(({ url }) => url.origin));
    expect(origins).toEqual(new Set([...localOrigins, TILE_ORIGIN]));
  });

  await test.step('no request contains the position', () => {
    const texts = requests.map(({ text }) => text);
    expect(texts.filter(containsPosition)).toEqual([]);
  });

  await test.step('no stored value, link or shared text contains the position', () => {
    const texts = [...storedTexts, ...writtenTexts, ...sharedTexts];
    expect(texts.filter(containsPosition)).toEqual([]);
  });
});
