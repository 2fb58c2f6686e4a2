import { expect, test } from 'vitest';

import { formatPrice, getDataAge, HOUR_MS, isStale, parsePriceInput, toMilliEuros } from '../src';

test('1.694 to 1.689 is a drop of exactly 5 thousandths', () => {
  expect(toMilliEuros(1.694) - toMilliEuros(1.689)).toBe(5);
});

test('a price becomes stale at 168 hours', () => {
  expect([isStale(1, 168 * HOUR_MS), isStale(0, 168 * HOUR_MS)]).toEqual([false, true]);
});

test('French prices use a decimal comma', () => {
  expect([formatPrice(1.7, 'fr'), formatPrice(1.7, 'en')]).toEqual(['1,700', '1.700']);
});

test.each(['1,789', '1.789', ' 1,789 € ', '1,789\u00a0€/L', '€1.789', '1€789'])(
  '"%s" is parsed as 1.789',
  (text) => {
    expect(parsePriceInput(text)).toBe(1.789);
  },
);

test.each(['', 'abc', '1,7,8', '-1,5', '1e0'])('"%s" is not a price', (text) => {
  expect(parsePriceInput(text)).toBeNull();
});

test('the data age is the poll time while prices keep changing', () => {
  const dataAge = getDataAge({ polledAt: 6 * HOUR_MS, newestPriceAt: 0 });
  expect(dataAge).toEqual({ pricesFrom: 6 * HOUR_MS, isFeedFrozen: false });
});

test('the feed is frozen when its newest price is over 6 hours older than the poll', () => {
  const dataAge = getDataAge({ polledAt: 6 * HOUR_MS + 1, newestPriceAt: 0 });
  expect(dataAge).toEqual({ pricesFrom: 0, isFeedFrozen: true });
});
