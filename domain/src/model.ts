/** The data model shared by the relay and the app. Instants are epoch milliseconds. */

export const FUEL_CODES = ['diesel', 'sp95', 'e10', 'sp98', 'e85', 'lpg'] as const;
export type FuelCode = (typeof FUEL_CODES)[number];

export const LOCALES = ['fr', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

/** A Europe/Paris calendar day, as `YYYY-MM-DD`. */
export type IsoDate = string;

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Paris times as `HH:MM`. `close` is `24:00` for midnight, and precedes `open` when overnight. */
export interface TimeRange {
  open: string;
  close: string;
}

/** A day that is not `closed` and has no `ranges` has unknown hours. */
export interface DayHours {
  /** 1 (Monday) to 7 (Sunday). */
  day: number;
  closed: boolean;
  ranges: TimeRange[];
}

export interface Closure {
  kind: 'temporary' | 'permanent';
  start: IsoDate;
  /** The last closed day, or null when none is declared. */
  end: IsoDate | null;
}

/** The state of one fuel at one station. A fuel that is not sold has no `FuelPrice`. */
export interface FuelPrice {
  stationId: string;
  fuel: FuelCode;
  /** Euros per litre. During a shortage, the last known price, if any. */
  price: number | null;
  updatedAt: number | null;
  outOfStock: boolean;
  /** Null during a shortage whose start is unknown. */
  outOfStockSince: number | null;
  /** The price is so far from the national median that it is probably a typing error. */
  isOutlier: boolean;
  /** The last price of the Paris day before the snapshot's `polledAt`, in euros per litre. */
  previousDayPrice: number | null;
}

/** The fields of a station that do not depend on its prices. */
export interface StationDetails extends Coordinates {
  name: string | null;
  brand: string | null;
  address: string;
  city: string;
  postcode: string;
  isMotorway: boolean;
  /** A card-operated pump works at all hours; `hours` then describes the shop. */
  is24h: boolean;
  /** Seven days from Monday, or empty when the whole week is unknown. */
  hours: DayHours[];
  /** French labels, as the official feed publishes them. */
  services: string[];
  closure: Closure | null;
  /** When the station left the feed without a declared closure. */
  delistedAt: number | null;
}

export type PricesByFuel = Partial<Record<FuelCode, FuelPrice>>;

export interface Station extends StationDetails {
  id: string;
  /** The time of the station's newest price. */
  updatedAt: number | null;
  prices: PricesByFuel;
}

export interface SnapshotHeader {
  /** Opaque; the `since` parameter of the next request. */
  version: string;
  /** The relay's last successful poll of the official feed. */
  polledAt: number;
  /** The newest price time in that poll's file. */
  newestPriceAt: number | null;
}

export interface Snapshot extends SnapshotHeader {
  /** Sorted by id. */
  stations: Station[];
  stationsById: ReadonlyMap<string, Station>;
}
