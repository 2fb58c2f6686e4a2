import { toParisDate } from '../time/parisTime';
import { isClosureActive } from './closures';
import { listComparedOffers, type Comparison } from './comparison';

const SHORTAGE_RATIO_DENOMINATOR = 5;

export interface Shortage {
  inStockCount: number;
  stationCount: number;
}

/**
 * Returns the counts when a fifth or more of the compared stations are out of the fuel. A station
 * outside its opening hours still counts; the stock of one under a closure is unknown.
 */
export function detectShortage(comparison: Comparison, now: number): Shortage | null {
  const today = toParisDate(now);
  const stationCount = listComparedOffers(comparison).filter(
    ({ station }) => !isClosureActive(station.closure, today),
  ).length;
  const outOfStockCount = comparison.outOfStock.length;
  return outOfStockCount > 0 && outOfStockCount * SHORTAGE_RATIO_DENOMINATOR >= stationCount
    ? { inStockCount: stationCount - outOfStockCount, stationCount }
    : null;
}
