import { DAY_MS, SECOND_MS, type FuelCode } from '@centilitre/domain';

import { getRandomValueAt } from './random';

// A price is a pure function of its schedule and an instant. History, today's feed and the feed
// after a restart therefore agree without any stored state.

/** How one station prices one fuel. */
export interface PriceSchedule {
  fuel: FuelCode;
  seed: number;
  /** The difference from the national base price, as a fraction of it. */
  markup: number;
  updateIntervalMs: number;
  updateOffsetMs: number;
  /** The probability that an update declares a shortage, which lasts until the next update. */
  shortageProbability: number;
}

interface PriceUpdate {
  updatedAt: number;
  /** Null when the update declares a shortage. */
  priceMilli: number | null;
}

const FUEL_MARKETS: Record<FuelCode, { baseMilli: number; volatility: number; lagDays: number }> = {
  diesel: { baseMilli: 2240, volatility: 1.2, lagDays: 0 },
  sp95: { baseMilli: 2150, volatility: 0.9, lagDays: 9 },
  e10: { baseMilli: 2100, volatility: 0.9, lagDays: 9 },
  sp98: { baseMilli: 2210, volatility: 0.9, lagDays: 10 },
  e85: { baseMilli: 870, volatility: 0.5, lagDays: 70 },
  lpg: { baseMilli: 1030, volatility: 0.4, lagDays: 130 },
};

const MARKET_CYCLES = [
  { periodDays: 431, amplitude: 0.04 },
  { periodDays: 137, amplitude: 0.018 },
  { periodDays: 47, amplitude: 0.008 },
  { periodDays: 17, amplitude: 0.003 },
];

const PRICE_NOISE_FRACTION = 0.008;

export function computeBasePriceMilli(fuel: FuelCode, instant: number): number {
  const { baseMilli, volatility, lagDays } = FUEL_MARKETS[fuel];
  const dayNumber = instant / DAY_MS - lagDays;
  let deviation = 0;
  for (const { periodDays, amplitude } of MARKET_CYCLES) {
    deviation += amplitude * Math.sin((2 * Math.PI * dayNumber) / periodDays);
  }
  return Math.round(baseMilli * (1 + volatility * deviation));
}

/** Returns the last update at or before `instant`. */
export function computePriceUpdate(schedule: PriceSchedule, instant: number): PriceUpdate {
  const { fuel, seed, markup, updateIntervalMs, updateOffsetMs } = schedule;
  const updateIndex = Math.floor((instant - updateOffsetMs) / updateIntervalMs);
  const exactTime = updateOffsetMs + updateIndex * updateIntervalMs;
  const updatedAt = Math.floor(exactTime / SECOND_MS) * SECOND_MS;
  if (getRandomValueAt(seed, -updateIndex) < schedule.shortageProbability) {
    return { updatedAt, priceMilli: null };
  }

  const noise = (getRandomValueAt(seed, updateIndex) - 0.5) * PRICE_NOISE_FRACTION;
  const exactMilli = computeBasePriceMilli(fuel, updatedAt) * (1 + markup + noise);
  // Half of the stations end every price with a 9, which makes equal prices common.
  const priceMilli = seed % 2 === 0 ? Math.round(exactMilli / 10) * 10 - 1 : Math.round(exactMilli);
  return { updatedAt, priceMilli };
}
