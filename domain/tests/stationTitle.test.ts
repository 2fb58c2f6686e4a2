import { expect, test } from 'vitest';

import { buildStation } from '../../dev/fixtures/stations';
import { getStationSubtitle, getStationTitle } from '../src';

test.each([
  ['Système U', 'Station Service Super U', 'Super U'],
  ['Carrefour', 'Carrefour contact', 'Carrefour Contact'],
  ['Système U', 'Super Utile', 'Système U'],
  ['Avia', 'Garage près du Super U', 'Avia'],
  ['Esso', null, 'Esso'],
  [null, 'Garage Roy', 'Garage Roy'],
  [null, null, 'Rue de Nantes'],
])('brand %s with name %s has the title "%s"', (brand, name, expectedTitle) => {
  expect(getStationTitle(buildStation({ brand, name }))).toBe(expectedTitle);
});

test.each([
  ['Carrefour', 'Carrefour Market', null],
  ['Système U', 'Station-service Super U', null],
  ['Intermarché', 'INTERMARCHE Rennes', null],
  [null, 'Garage Roy', null],
  ['Esso', null, null],
  ['Avia', 'Garage Roy', 'Garage Roy'],
  ['E.Leclerc', 'E.Leclerc - Cap Émeraude', 'Cap Émeraude'],
])('in Rennes, brand %s with name %s has the subtitle %s', (brand, name, expectedSubtitle) => {
  expect(getStationSubtitle(buildStation({ brand, name }))).toBe(expectedSubtitle);
});
