import { DAY_MS, FUEL_CODES, HOUR_MS, type FuelCode } from '@centilitre/domain';

import type { FeedShortage } from '../feed/feedFile';
import type { PriceSchedule } from './priceModel';
import { createWeightedSampler, type Random } from './random';

/** The fuels that a station sells, and its permanent declarations about the others. */
export interface FuelRange {
  priceSchedules: PriceSchedule[];
  shortages: FeedShortage[];
}

const FIRST_DECLARATION_AT = Date.parse('2017-01-01T00:00:00Z');
const LAST_DECLARATION_AT = Date.parse('2024-01-01T00:00:00Z');
const INVALID_TIMESTAMPS = ['0216-03-14 09:00:00', '1970-01-01 01:00:00'];

const NO_PRICE_PROBABILITY = 0.04;
const LONG_SHORTAGE_PROBABILITY = 0.03;
const MAX_SHORTAGE_PROBABILITY = 0.12;
const NOT_SOLD_DECLARATION_PROBABILITY = 0.85;

/** These weights leave about a quarter of the prices stale at any instant. */
const drawIntervalRange = createWeightedSampler([
  { weight: 42, minMs: 14 * HOUR_MS, maxMs: 30 * HOUR_MS },
  { weight: 24, minMs: 2 * DAY_MS, maxMs: 6 * DAY_MS },
  { weight: 34, minMs: 12 * DAY_MS, maxMs: 50 * DAY_MS },
]);

function drawSoldFuels(isInCorsica: boolean, random: Random): FuelCode[] {
  if (isInCorsica) return ['diesel', 'sp95'];
  const isE10Sold = random.getBoolean(0.82);
  const isSold: Record<FuelCode, boolean> = {
    diesel: true,
    e10: isE10Sold,
    sp95: !isE10Sold || random.getBoolean(0.15),
    sp98: random.getBoolean(0.82),
    e85: random.getBoolean(0.43),
    lpg: random.getBoolean(0.17),
  };
  return FUEL_CODES.filter((fuel) => isSold[fuel]);
}

function drawDeclarationTime(random: Random): FeedShortage['since'] {
  if (random.getBoolean(0.0006)) return random.getItem(INVALID_TIMESTAMPS);
  return random.getInteger(FIRST_DECLARATION_AT, LAST_DECLARATION_AT);
}

function drawNotSoldDeclarations(fuel: FuelCode, random: Random): FeedShortage[] {
  if (!random.getBoolean(NOT_SOLD_DECLARATION_PROBABILITY)) return [];
  return Array.from({ length: random.getBoolean(0.015) ? 2 : 1 }, () => ({
    fuel,
    type: random.getBoolean(0.9) ? 'definitive' : '',
    since: drawDeclarationTime(random),
  }));
}

export function drawFuelRange(markup: number, isInCorsica: boolean, random: Random): FuelRange {
  const soldFuels = drawSoldFuels(isInCorsica, random);
  const hasNoPrice = random.getBoolean(NO_PRICE_PROBABILITY);
  const { minMs, maxMs } = drawIntervalRange(random);
  const updateIntervalMs = random.getInteger(minMs, maxMs);
  const updateOffsetMs = random.getInteger(0, updateIntervalMs);
  const stationMarkup = markup + random.getNumber(-0.01, 0.01);

  const fuelRange: FuelRange = { priceSchedules: [], shortages: [] };
  for (const fuel of FUEL_CODES) {
    if (!soldFuels.includes(fuel)) {
      fuelRange.shortages.push(...drawNotSoldDeclarations(fuel, random));
    } else if (hasNoPrice || random.getBoolean(LONG_SHORTAGE_PROBABILITY)) {
      fuelRange.shortages.push({ fuel, type: 'temporaire', since: drawDeclarationTime(random) });
    } else {
      fuelRange.priceSchedules.push({
        fuel,
        seed: random.getInteger(0, 2 ** 30),
        markup: stationMarkup + random.getNumber(-0.004, 0.004),
        updateIntervalMs,
        updateOffsetMs,
        shortageProbability: random.getNumber(0, MAX_SHORTAGE_PROBABILITY),
      });
    }
  }
  return fuelRange;
}
