import { expect, test } from 'vitest';

import { resolveStationLabels } from '../../src/names/stationLabels';

function resolveTags(brand: string, name = '', operator = '') {
  return resolveStationLabels({ brand, name, operator });
}

test.each([
  ['E.Leclerc', ['E. Leclerc', 'E.Leclerc', 'E.Leclerc Carburant']],
  ['TotalEnergies', ['Total', 'Total Energies', 'Totalenergies', 'Total Contact']],
  ['TotalEnergies Access', ['Total Access', 'TotalÉnergies Access']],
  ['Système U', ['U', 'Station U', 'Système U', 'Hyper-U', 'u express', 'Super U;Station U']],
  ['Intermarché', ['Intermarche', 'Intermarché Contact', 'Les Mousquetaires']],
  ['Avia', ['AVIA', 'AviaXpress']],
])('merges the spellings of %s', (expectedBrand, spellings) => {
  expect(new Set(spellings.map((text) => resolveTags(text).brand))).toEqual(
    new Set([expectedBrand]),
  );
});

test.each([
  ['', 'Station Service Intermarché', '', 'Intermarché', null],
  ['', '', 'Total', 'TotalEnergies', null],
  ['', 'Netto', 'Groupement des Mousquetaires', 'Netto', null],
  ['Total', 'Total Access', '', 'TotalEnergies Access', null],
  ['Avia', 'Avia', 'Total', 'Avia', null],
  ['E.Leclerc', 'Station Service E. Leclerc', '', 'E.Leclerc', null],
  ['Total', 'Relais de Tout Vent', '', 'TotalEnergies', 'Relais de Tout Vent'],
  ['Super U', 'Station U', '', 'Système U', 'Super U'],
  ['Independent', 'GARAGE DU PORT', '', null, 'Garage du Port'],
  ['', 'Garage du Carrefour de Vire', '', null, 'Garage du Carrefour de Vire'],
  ['', 'Station 24/24', '', null, null],
  ['', '', 'Garage Roy', null, 'Garage Roy'],
  ['Rompetrol', 'Station Rompetrol', '', 'Rompetrol', null],
])(
  'gives brand "%s", name "%s", operator "%s" the labels %s, %s',
  (brand, name, operator, expectedBrand, expectedName) => {
    expect(resolveTags(brand, name, operator)).toEqual({
      brand: expectedBrand,
      name: expectedName,
    });
  },
);
