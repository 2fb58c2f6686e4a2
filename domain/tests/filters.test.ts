import { expect, test } from 'vitest';

import { buildStation, offsetNorth, RENNES } from '../../dev/fixtures/stations';
import { countActiveFilters, listBrandsByFrequency, matchesFilters, NO_FILTERS } from '../src';

const STATIONS = [
  { id: '1', brand: 'Esso', is24h: false, services: ['Wifi'] },
  { id: '2', brand: 'Avia', isMotorway: true, services: ['Wifi', 'Douches'], ...offsetNorth(200) },
  { id: '3', brand: 'Avia', ...offsetNorth(200) },
  { id: '4' },
].map(buildStation);

test.each([
  ['no filter keeps every station', {}, ['1', '2', '3', '4']],
  ['any of the brands', { brands: ['Esso', 'Avia'] }, ['1', '2', '3']],
  ['a 24-hour pump', { requires24h: true }, ['2', '3', '4']],
  ['on the motorway', { roadType: 'motorway' }, ['2']],
  ['off the motorway', { roadType: 'offMotorway' }, ['1', '3', '4']],
  ['all of the services', { services: ['Wifi', 'Douches'] }, ['2']],
  ['every filter at once', { brands: ['Avia'], roadType: 'offMotorway' }, ['3']],
])('%s', (_name, filters, expectedIds) => {
  const matches = STATIONS.filter((station) =>
    matchesFilters(station, { ...NO_FILTERS, ...filters }),
  );
  expect(matches.map((station) => station.id)).toEqual(expectedIds);
});

test('each brand and service counts as one filter', () => {
  const filters = {
    brands: ['Esso', 'Avia'],
    services: ['Wifi'],
    requires24h: true,
    roadType: 'motorway',
  };
  expect(countActiveFilters(filters)).toBe(5);
});

test('brands are listed most frequent first', () => {
  expect(listBrandsByFrequency(STATIONS, null)).toEqual(['Avia', 'Esso']);
});

test('the brands around the centre come before the others', () => {
  expect(listBrandsByFrequency(STATIONS, RENNES)).toEqual(['Esso', 'Avia']);
});
