import {
  isPriceInRange,
  MINUTE_MS,
  SECOND_MS,
  parseParisTimestamp,
  stationIdSchema,
  toMilliEuros,
  type Closure,
  type FuelCode,
} from '@centilitre/domain';

import { memoizeByText } from '../memoize';
import type { Attributes, StationElement } from './parseFeed';

const FUELS_BY_FEED_ID = new Map<string | undefined, FuelCode>([
  ['1', 'diesel'],
  ['2', 'sp95'],
  ['3', 'e85'],
  ['4', 'lpg'],
  ['5', 'e10'],
  ['6', 'sp98'],
]);

/** The feed began in 2007, so an earlier time (year 0216, or 1970) is a typing error. */
const EARLIEST_TIMESTAMP = parseParisTimestamp('2007-01-01 00:00:00');
/** Files published before this instant give prices in thousandths of a euro. */
const EURO_UNIT_START = parseParisTimestamp('2022-01-01 00:00:00');

export interface PriceEntry {
  fuel: FuelCode;
  priceMilli: number;
  updatedAt: number;
}

export interface ShortageEntry {
  fuel: FuelCode;
  /** False when the entry declares that the fuel is not sold. */
  isTemporary: boolean;
  startAt: number | null;
  endAt: number | null;
}

export interface ClosureEntry {
  kind: Closure['kind'];
  startAt: number;
  endAt: number | null;
}

export function parseStationId(station: StationElement): string | null {
  return stationIdSchema.safeParse(station.attributes.id).data ?? null;
}

export function parseFuel(attributes: Attributes): FuelCode | undefined {
  return FUELS_BY_FEED_ID.get(attributes.id);
}

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[ T]\d\d:[0-5]\d:[0-5]\d$/;

/** The Paris offset changes only on the hour, so each hour is converted once. */
const parseHourStart = memoizeByText((hourText) => parseParisTimestamp(`${hourText}:00:00`));

function parseTimestamp(text = ''): number | null {
  if (!TIMESTAMP_PATTERN.test(text)) return null;
  const instant =
    parseHourStart(text.slice(0, 13)) +
    Number(text.slice(14, 16)) * MINUTE_MS +
    Number(text.slice(17)) * SECOND_MS;
  return instant >= EARLIEST_TIMESTAMP ? instant : null;
}

/** Leaves out entries with an unknown fuel, an invalid time or an out-of-range price. */
export function parsePrices(station: StationElement): PriceEntry[] {
  const entries: PriceEntry[] = [];
  for (const attributes of station.prices) {
    const fuel = parseFuel(attributes);
    const updatedAt = parseTimestamp(attributes.maj);
    if (fuel === undefined || updatedAt === null) continue;
    const value = Number(attributes.valeur);
    const euros = updatedAt < EURO_UNIT_START && !isPriceInRange(value) ? value / 1000 : value;
    if (isPriceInRange(euros)) entries.push({ fuel, priceMilli: toMilliEuros(euros), updatedAt });
  }
  return entries;
}

export function parseShortages(station: StationElement): ShortageEntry[] {
  const entries: ShortageEntry[] = [];
  for (const attributes of station.shortages) {
    const fuel = parseFuel(attributes);
    if (fuel === undefined) continue;
    entries.push({
      fuel,
      isTemporary: attributes.type === 'temporaire',
      startAt: parseTimestamp(attributes.debut),
      endAt: parseTimestamp(attributes.fin),
    });
  }
  return entries;
}

export function parseClosures(station: StationElement): ClosureEntry[] {
  return station.closures.flatMap(({ type = '', debut, fin }) => {
    const startAt = parseTimestamp(debut);
    if (startAt === null) return [];
    // `D` or `definitive`.
    const kind = /^d/i.test(type) ? 'permanent' : 'temporary';
    return { kind, startAt, endAt: parseTimestamp(fin) };
  });
}
