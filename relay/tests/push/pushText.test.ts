import { expect, test } from 'vitest';

import { formatPushText } from '../../src/push/pushText';

const DROP = {
  type: 'price_drop',
  stationId: '75001007',
  fuel: 'diesel',
  priceMilli: 1689,
  previousPriceMilli: 1709,
  stationTitle: 'E.Leclerc',
  city: 'Orléans',
};
const RESTOCK = { ...DROP, type: 'restock', fuel: 'lpg' };

test('describes a drop in French', () => {
  expect(formatPushText(DROP, 'fr')).toEqual({
    title: 'Gazole en baisse à 1,689\u00a0€/L',
    body: 'E.Leclerc, Orléans\n0,020\u00a0€ de moins par litre (avant\u00a0: 1,709\u00a0€)',
  });
});

test('describes a drop in English', () => {
  expect(formatPushText(DROP, 'en')).toEqual({
    title: 'Diesel down to €1.689/L',
    body: 'E.Leclerc, Orléans\n€0.020 less per litre (was €1.709)',
  });
});

test('states no change for a restock without a previous price', () => {
  expect(formatPushText({ ...RESTOCK, previousPriceMilli: null }, 'fr')).toEqual({
    title: 'GPLc de retour à 1,689\u00a0€/L',
    body: 'E.Leclerc, Orléans',
  });
});

test('states the increase of a restock at a higher price', () => {
  expect(formatPushText({ ...RESTOCK, previousPriceMilli: 1650 }, 'en')).toEqual({
    title: 'LPG back in stock at €1.689/L',
    body: 'E.Leclerc, Orléans\n€0.039 more per litre (was €1.650)',
  });
});

test('says that a restock has the same price', () => {
  expect(formatPushText({ ...RESTOCK, previousPriceMilli: 1689 }, 'en').body).toBe(
    'E.Leclerc, Orléans\nSame price as before the shortage',
  );
});

test('does not repeat a city that is also the title', () => {
  const event = { ...RESTOCK, previousPriceMilli: null, stationTitle: 'Orléans' };

  expect(formatPushText(event, 'fr').body).toBe('Orléans');
});
