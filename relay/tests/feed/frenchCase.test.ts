import { expect, test } from 'vitest';

import { formatCityName, toFrenchCase } from '../../src/feed/frenchCase';

test.each([
  ['84 ROUTE DE MAILLOT', '84 Route de Maillot'],
  ["RUE DE L'EGLISE", "Rue de l'Église"],
  ['rue de l eglise', "Rue de l'Église"],
  ['RN 7', 'RN 7'],
  ['avenue louis saillant - d532', 'Avenue Louis Saillant - D532'],
  ['zac du crozatier', 'ZAC du Crozatier'],
  ['Z.A.C. DE LA BURLIèRE', 'ZAC de la Burlière'],
  ['22 BIS AVENUE HENRI IV', '22 bis Avenue Henri IV'],
  ['LE POINT DU JOUR - LES BUIS', 'Le Point du Jour - Les Buis'],
  ['  12 ,  rue   Neuve ', '12, Rue Neuve'],
  ['RUE DE LA 2EME DIVISION', 'Rue de la 2e Division'],
  ['LIEU-DIT KERFILY', 'Lieu-dit Kerfily'],
  ['', ''],
])('formats the address "%s" as "%s"', (published, expected) => {
  expect(toFrenchCase(published)).toBe(expected);
});

test.each([
  ['SAINT ETIENNE', 'Saint-Étienne'],
  ['ST BRICE SOUS FORêT', 'Saint-Brice-sous-Forêt'],
  ['LE PéAGE-DE-ROUSSILLON', 'Le Péage-de-Roussillon'],
  ["VILLENEUVE D'ASCQ CEDEX 3", "Villeneuve-d'Ascq"],
  ["L'Île-d'Yeu", "L'Île-d'Yeu"],
  ['les sables - d’olonne', "Les Sables-d'Olonne"],
  ['PARIS 13', 'Paris 13'],
])('formats the town "%s" as "%s"', (published, expected) => {
  expect(formatCityName(published)).toBe(expected);
});
