import { assert, integer, property } from 'fast-check';

import { buildPriceAxis, buildVertices, createChartScale } from '../../src/utils/chartGeometry';

const priceMilli = integer({ min: 500, max: 5000 });

test('the axis encloses any prices with three to five ticks on whole cents', () => {
  assert(
    property(priceMilli, priceMilli, (firstPrice, secondPrice) => {
      const lowestPrice = Math.min(firstPrice, secondPrice);
      const highestPrice = Math.max(firstPrice, secondPrice);
      const { minMilli, maxMilli, ticksMilli } = buildPriceAxis(lowestPrice, highestPrice);
      expect(minMilli).toBeLessThan(lowestPrice);
      expect(maxMilli).toBeGreaterThanOrEqual(highestPrice);
      expect([3, 4, 5]).toContain(ticksMilli.length);
      expect(ticksMilli.filter((tick) => tick % 10 !== 0)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a constant price lies between two ticks of one cent', () => {
  expect(buildPriceAxis(1700, 1700).ticksMilli).toEqual([1710, 1700, 1690]);
});

test('a step between two gaps is one day wide', () => {
  const vertices = buildVertices([null, 1700, null], 'steps');
  expect(vertices.filter(({ y }) => y !== null)).toEqual([
    { x: 0.5, y: 1700 },
    { x: 1.5, y: 1700 },
  ]);
});

test('a finger selects the nearest day, also beyond the ends of the chart', () => {
  const scale = createChartScale({ width: 314, height: 140 }, 7, buildPriceAxis(1700, 1800));
  expect([-40, scale.toX(3) + 20, 900].map(scale.toDayIndex)).toEqual([0, 3, 6]);
});
