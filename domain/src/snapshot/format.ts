import type { Closure, DayHours, SnapshotHeader } from '../model';

/**
 * The body of `GET /snapshot`. A full snapshot is a list of changes to an empty one, so both
 * responses share this format. Each field is one array because similar values compress better
 * side by side.
 */
export interface SnapshotBody extends SnapshotHeader {
  format: typeof SNAPSHOT_FORMAT;
  /** The version that these changes apply to; null for a full snapshot. */
  baseVersion: string | null;
  removedStationIds: string[];
  stations: StationColumns;
  details: DetailColumns;
  prices: PriceColumns;
  tables: LookupTables;
}

export const SNAPSHOT_FORMAT = 1;

/** One row per added or changed station. In a fuel mask, bit `n` stands for `FUEL_CODES[n]`. */
export interface StationColumns {
  id: string[];
  /** 1 when the station has a row in `details`. */
  hasDetails: number[];
  /** The fuels that have a row in `prices`. */
  changedFuelMask: number[];
  /** The fuels that are no longer sold. */
  removedFuelMask: number[];
}

export interface DetailColumns {
  name: (string | null)[];
  address: string[];
  city: string[];
  /** Null when the id starts with the postcode, as most do. */
  postcode: (string | null)[];
  /** Difference from the previous row, in units of 1 / COORDINATE_SCALE degrees. */
  latDelta: number[];
  lonDelta: number[];
  /** `MOTORWAY_FLAG` and `OPEN_24H_FLAG`. */
  flags: number[];
  brandIndex: number[];
  weekIndex: number[];
  serviceSetIndex: number[];
  closure: (Closure | null)[];
  delistedAt: (number | null)[];
}

/** The distinct values that the index columns of `DetailColumns` refer to. */
export interface LookupTables {
  brands: (string | null)[];
  /** Lists of indexes into `days`. */
  weeks: number[][];
  days: DayHours[];
  /** Lists of indexes into `serviceLabels`. */
  serviceSets: number[][];
  serviceLabels: string[];
}

/** Rows follow station order, then `FUEL_CODES` order. Ages are minutes before `polledAt`. */
export interface PriceColumns {
  /** Thousandths of a euro. */
  price: (number | null)[];
  updatedAge: (number | null)[];
  /** `OUT_OF_STOCK_FLAG` and `OUTLIER_FLAG`. */
  flags: number[];
  outOfStockAge: (number | null)[];
  /** `previousDayPrice` minus `price` (0 when null), in thousandths of a euro. */
  previousDayDelta: (number | null)[];
}

/** Coordinates are rounded to about one metre. */
export const COORDINATE_SCALE = 100_000;

export const MOTORWAY_FLAG = 1;
export const OPEN_24H_FLAG = 2;
export const OUT_OF_STOCK_FLAG = 1;
export const OUTLIER_FLAG = 2;

/** An official id is a postcode and three digits, without the postcode's leading zero. */
export function derivePostcode(stationId: string): string {
  return stationId.slice(0, -3).padStart(5, '0');
}
