import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildStation, FIXTURE_NOW, RENNES } from '../../dev/fixtures/stations';
import { buildSearchIndex, searchLocations } from '../src';

const PARIS_15 = { lat: 48.84, lon: 2.29 };
const SAINT_ETIENNE = { lat: 45.43, lon: 4.39 };

const index = buildSearchIndex(
  [
    { id: '1', brand: 'TotalEnergies', address: 'Avenue du Général Leclerc' },
    { id: '2', brand: 'E.Leclerc', address: 'Rue Jules Vallès' },
    { id: '3', brand: 'E.Leclerc', city: 'St Etienne', postcode: '42000', ...SAINT_ETIENNE },
    { id: '4', brand: 'Système U', city: 'Paris 15', postcode: '75015', ...PARIS_15 },
    { id: '5', address: 'Bd\nde la Gare', city: 'Trémeheuc', postcode: '35270', lat: 48.44 },
    { id: '6', brand: 'Avia', delistedAt: FIXTURE_NOW },
    { id: '7', brand: 'Shell', closure: { kind: 'permanent', start: '2026-01-01', end: null } },
  ].map(buildStation),
);

const listLabels = (query) => searchLocations(index, query).map((result) => result.label);
const listStationIds = (query, origin = null) =>
  searchLocations(index, query, origin).flatMap((result) => result.stationId ?? []);

test.each([
  ['st etienne', 'Saint-Étienne'],
  ['SAINT-ÉTIENNE', 'Saint-Étienne'],
  ['  St. E\u0301tienne ', 'Saint-Étienne'],
  ['etienne saint', 'Saint-Étienne'],
  ['saint eti', 'Saint-Étienne'],
  ['42000', 'Saint-Étienne'],
  ['42 000', 'Saint-Étienne'],
  ['42000 Saint-Étienne', 'Saint-Étienne'],
  ['ste maxime', 'Sainte-Maxime'],
  ['st maxime', 'Sainte-Maxime'],
  ['stras', 'Strasbourg'],
  ['deauville', 'Deauville'],
  ['14800 deauville', 'Deauville'],
  ['marcq en baroeul', 'Marcq-en-Barœul'],
  ['Marcq-en-Barœul', 'Marcq-en-Barœul'],
  ['les sables d’olonne', "Les Sables-d'Olonne"],
  ['sables dolonne', "Les Sables-d'Olonne"],
  ['havre', 'Le Havre'],
  ['clermontferrand', 'Clermont-Ferrand'],
  ['chalon s/saone', 'Chalon-sur-Saône'],
  ['aix', 'Aix-en-Provence'],
  ['paris', 'Paris'],
  ['paris 15', 'Paris 15e'],
  ['Paris 15ème', 'Paris 15e'],
  ['75002', 'Paris 2e'],
  ['lyon 1er', 'Lyon 1er'],
  ['marseille 08', 'Marseille 8e'],
  ['tremeheuc', 'Trémeheuc'],
  ['valence 82', 'Valence (Tarn-et-Garonne)'],
  ['valence tarn et garonne', 'Valence (Tarn-et-Garonne)'],
])('"%s" finds %s first', (query, expectedLabel) => {
  expect(listLabels(query)[0]).toBe(expectedLabel);
});

test('larger towns come first', () => {
  expect(listLabels('tou').slice(0, 3)).toEqual(['Toulouse', 'Toulon', 'Tours']);
});

test('a whole name outranks a larger town that starts with it', () => {
  expect(listLabels('saint quentin')[0]).toBe('Saint-Quentin');
});

test('namesakes show their department', () => {
  expect(listLabels('valence').slice(0, 2)).toEqual([
    'Valence (Drôme)',
    'Valence (Tarn-et-Garonne)',
  ]);
});

test("a station's spelling of a bundled town adds no second town", () => {
  const towns = searchLocations(index, '42000').filter((result) => result.kind === 'town');
  expect(towns).toHaveLength(1);
});

test("a department's name does not list its towns", () => {
  expect(listLabels('finistere')).toEqual([]);
});

test('an arrondissement is located at its stations', () => {
  expect(searchLocations(index, 'paris 15')[0]).toMatchObject(PARIS_15);
});

test('a brand outranks a street of the same name', () => {
  expect(listStationIds('leclerc rennes')).toEqual(['2', '1']);
});

test.each([
  ['total energies', '1'],
  ['super u', '4'],
  ['av gal leclerc', '1'],
  ['boulevard de la gare', '5'],
  ['station eleclerc à rennes', '2'],
])('"%s" finds station %s', (query, expectedId) => {
  expect(listStationIds(query)).toEqual([expectedId]);
});

test('equally good stations are ordered by distance', () => {
  expect([RENNES, SAINT_ETIENNE].map((origin) => listStationIds('leclerc', origin)[0])).toEqual([
    '2',
    '3',
  ]);
});

test('a station of the named town outranks a nearer one whose town contains that name', () => {
  const stations = [
    buildStation({ id: '1', brand: 'Esso', city: 'Chazelles-sur-Lyon' }),
    buildStation({ id: '2', brand: 'Esso', city: 'Lyon', lat: 45.76, lon: 4.84 }),
  ];
  expect(searchLocations(buildSearchIndex(stations), 'esso lyon', RENNES)).toMatchObject([
    { stationId: '2' },
    { stationId: '1' },
  ]);
});

test('delisted and permanently closed stations are not found', () => {
  expect([...listStationIds('avia'), ...listStationIds('shell')]).toEqual([]);
});

test.each(['', '   ', '.*', '⛽', 'zzzz', '99999', 'x'.repeat(100_000)])(
  'query %# finds nothing',
  (query) => {
    expect(listLabels(query)).toEqual([]);
  },
);

test('towns are found without any station', () => {
  expect(searchLocations(buildSearchIndex([]), 'deauville')).toMatchObject([
    { label: 'Deauville' },
  ]);
});

test('any bundled town is found by its name and department', () => {
  const property = fc.property(fc.constantFrom(...index.towns), ({ town }) => {
    expect(searchLocations(index, `${town.name} ${town.department}`)).toContainEqual(
      expect.objectContaining({ name: town.name, department: town.department }),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
