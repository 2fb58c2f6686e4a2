import { DAY_MS, encodeSnapshot } from '@centilitre/domain';

import { buildStoredFavorite } from '../../dev/fixtures/favorites';
import { buildStation, FIXTURE_NOW, offsetNorth } from '../../dev/fixtures/stations';

export const SNAPSHOT_PATTERN = /\/snapshot(\?|$)/;

const SHORTAGE = { outOfStock: true, outOfStockSince: FIXTURE_NOW - DAY_MS };

/** One station for each state that a favorite can be in. */
const FIXTURES = {
  cheaper: {
    brand: 'E.Leclerc',
    city: 'Cesson-Sévigné',
    prices: {
      diesel: { price: 1.689, previousDayPrice: 1.709 },
      e10: 1.742,
      sp98: SHORTAGE,
      e85: 0.789,
    },
  },
  dearer: { brand: 'Super U', prices: { diesel: { price: 1.709, previousDayPrice: 1.704 } } },
  outOfStock: { brand: 'Intermarché', city: 'Quiberon', prices: { diesel: SHORTAGE } },
  unchanged: {
    brand: 'TotalEnergies',
    address: 'Bd de Metz',
    prices: { diesel: { price: 1.849, previousDayPrice: 1.849 } },
  },
  stale: {
    address: 'Avenue du Maréchal de Lattre de Tassigny',
    city: 'Saint-Jacques-de-la-Lande',
    prices: { diesel: { updatedAt: FIXTURE_NOW - 9 * DAY_MS } },
  },
  outlier: { brand: 'Avia', prices: { diesel: { price: 0.789, isOutlier: true } } },
  longShortage: {
    brand: 'Esso',
    prices: { diesel: { ...SHORTAGE, outOfStockSince: FIXTURE_NOW - 45 * DAY_MS } },
  },
  notSold: { brand: 'Carrefour', prices: { e10: 1.759 } },
  closed: {
    brand: 'Auchan',
    closure: { kind: 'temporary', start: '2026-10-01', end: '2026-10-30' },
  },
  replaced: { brand: 'Casino', delistedAt: FIXTURE_NOW - DAY_MS, ...offsetNorth(20) },
  replacement: { brand: 'Intermarché', ...offsetNorth(20.04) },
  delisted: { brand: 'BP', delistedAt: FIXTURE_NOW - DAY_MS, ...offsetNorth(30) },
};

export const SCENE_STATIONS = Object.fromEntries(
  Object.entries(FIXTURES).map(([name, fixture], index) => [
    name,
    buildStation({ id: String(35000001 + index), ...offsetNorth(index), ...fixture }),
  ]),
);

/** Returns the launch options of a phone whose favorites are `fixtures`, by station name. */
export function buildSceneOptions(fixtures, phone = {}) {
  const favorites = Object.entries(fixtures).map(([name, fixture]) =>
    buildStoredFavorite(SCENE_STATIONS[name], fixture),
  );
  return { stores: { favorites: { favorites } }, phone: { pushPermission: 'granted', ...phone } };
}

/** Answers `GET /snapshot` with the scene's stations, which a real feed needs weeks to produce. */
export function serveSceneSnapshot(page) {
  const header = { version: 'scene', polledAt: FIXTURE_NOW, newestPriceAt: FIXTURE_NOW };
  const json = encodeSnapshot(header, Object.values(SCENE_STATIONS));
  const headers = { 'access-control-allow-origin': '*' };
  return page.route(SNAPSHOT_PATTERN, (route) => route.fulfill({ json, headers }));
}

/** Presses the middle of `locator` and moves by the offset, leaving the button down. */
export async function startDrag(page, locator, { deltaX = 0, deltaY = 0 }) {
  // The list ignores a drag until it has measured its cards and positioned them absolutely.
  await page
    .locator('[style*="position: absolute"]')
    .filter({ has: locator })
    .filter({ hasNotText: /€\/L/ })
    .first()
    .waitFor();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 20 });
  await page.waitForTimeout(300);
}
