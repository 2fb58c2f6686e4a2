import { DAY_MS } from '@centilitre/domain';
import { screen } from 'expo-router/testing-library';

import { buildStation, FIXTURE_NOW, offsetNorth } from '../../../dev/fixtures/stations';
import { createFakeServices } from '../support/fakeServices';
import { renderApp } from '../support/renderApp';

export const OUT_OF_STOCK = { outOfStock: true, outOfStockSince: FIXTURE_NOW - DAY_MS };
export const STALE = { price: 1.5, updatedAt: FIXTURE_NOW - 8 * DAY_MS };

/** Each row is `[brand, distanceKm, diesel price, other fields]`. */
export function buildStations(rows) {
  return rows.map(([brand, distanceKm, diesel, fixture], index) =>
    buildStation({
      id: String(35000001 + index),
      brand,
      ...offsetNorth(distanceKm),
      prices: { diesel },
      ...fixture,
    }),
  );
}

export function createCompareServices(rows, preferences = {}) {
  return createFakeServices({ stations: buildStations(rows), preferences });
}

export function launchCompare(rows, preferences = {}) {
  return renderApp('/compare', createCompareServices(rows, preferences));
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function findListIndex(element) {
  return element.props.index ?? findListIndex(element.parent);
}

/** The brands of the listed stations, from the top. */
export function listBrands() {
  return screen
    .queryAllByRole('button', { name: /, Rue de Nantes, / })
    .sort((first, second) => findListIndex(first) - findListIndex(second))
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}
