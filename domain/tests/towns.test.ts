import { expect, test } from 'vitest';

import { DEPARTMENT_NAMES, findNearestTown, FRANCE_BOUNDS, isInBounds, listTowns } from '../src';

test('towns are listed largest first', () => {
  const names = listTowns().map((town) => town.name);
  expect(names.slice(0, 3)).toEqual(['Paris', 'Marseille', 'Lyon']);
});

test('every town is on the mainland or in Corsica', () => {
  expect(listTowns().filter((town) => !isInBounds(town, FRANCE_BOUNDS))).toEqual([]);
});

test('the towns cover exactly the named departments', () => {
  const departments = new Set(listTowns().map((town) => town.department));
  expect(departments).toEqual(new Set(Object.keys(DEPARTMENT_NAMES)));
});

test('arrondissements and districts do not repeat their city', () => {
  const towns = listTowns().filter((town) => /^Marseille|^Belle de Mai/.test(town.name));
  expect(towns.map((town) => town.name)).toEqual(['Marseille']);
});

test('the nearest town of a point at sea is on the coast', () => {
  expect(findNearestTown({ lat: 41.35, lon: 9.16 }).name).toBe('Bonifacio');
});
