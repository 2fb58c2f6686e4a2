import { expect, test } from 'vitest';

import { expandRules } from '../../src/alerts/expandRules';

const RULE = { stationId: '1', fuels: ['diesel'], onDrop: true, onRestock: false };

test('returns one rule per fuel, with the threshold in thousandths', () => {
  expect(expandRules([{ ...RULE, fuels: ['diesel', 'e10'], threshold: 1.689 }])).toMatchObject([
    { fuel: 'diesel', thresholdMilli: 1689 },
    { fuel: 'e10', thresholdMilli: 1689 },
  ]);
});

test('omits a rule with neither alert type', () => {
  expect(expandRules([{ ...RULE, onDrop: false }])).toEqual([]);
});

test('merges the alert types of two rules for the same fuel', () => {
  const rules = [
    { ...RULE, threshold: 1.6 },
    { ...RULE, onDrop: false, onRestock: true },
  ];

  expect(expandRules(rules)).toMatchObject([
    { onDrop: true, onRestock: true, thresholdMilli: 1600 },
  ]);
});

test.for([
  [1.7, 1700],
  [null, null],
])('merges thresholds 1.6 and %s into %s', ([threshold, thresholdMilli]) => {
  const rules = [
    { ...RULE, threshold: 1.6 },
    { ...RULE, threshold },
  ];

  expect(expandRules(rules)).toMatchObject([{ thresholdMilli }]);
});
