import {
  FUEL_CODES,
  type DayHours,
  type FuelCode,
  type FuelPrice,
  type PricesByFuel,
  type SnapshotHeader,
  type Station,
  type StationDetails,
} from '../model';
import { toMilliEuros } from '../rules/prices';
import { MINUTE_MS } from '../time/durations';
import {
  COORDINATE_SCALE,
  derivePostcode,
  MOTORWAY_FLAG,
  OPEN_24H_FLAG,
  OUT_OF_STOCK_FLAG,
  OUTLIER_FLAG,
  SNAPSHOT_FORMAT,
  type DetailColumns,
  type PriceColumns,
  type SnapshotBody,
} from './format';

export interface StationChange {
  id: string;
  /** Null when unchanged. Required for a station that the base version lacks. */
  details: StationDetails | null;
  /** Added and changed prices only. */
  prices: PricesByFuel;
  removedFuels: readonly FuelCode[];
}

export interface SnapshotChanges {
  baseVersion: string | null;
  stationChanges: readonly StationChange[];
  removedStationIds: string[];
}

interface LookupTable<Value> {
  values: Value[];
  getIndex: (value: Value) => number;
}

/** Equal values share an index. Many are the same object, which is then serialized only once. */
function createLookupTable<Value>(): LookupTable<Value> {
  const values: Value[] = [];
  const indexesByIdentity = new Map<Value, number>();
  const indexesByJson = new Map<string, number>();

  function getIndex(value: Value): number {
    let index = indexesByIdentity.get(value);
    if (index === undefined) {
      const json = JSON.stringify(value);
      index = indexesByJson.get(json) ?? values.push(value) - 1;
      indexesByJson.set(json, index);
      indexesByIdentity.set(value, index);
    }
    return index;
  }
  return { values, getIndex };
}

function encodeCoordinates(degrees: number[]): number[] {
  const scaledValues = degrees.map((value) => Math.round(value * COORDINATE_SCALE));
  return scaledValues.map((value, index) => value - (scaledValues[index - 1] ?? 0));
}

function hasDetails(change: StationChange): change is StationChange & { details: StationDetails } {
  return change.details !== null;
}

function encodeDetails(
  stationChanges: readonly StationChange[],
): Pick<SnapshotBody, 'details' | 'tables'> {
  const rows = stationChanges.filter(hasDetails);
  const stations = rows.map((row) => row.details);
  const brands = createLookupTable<string | null>();
  const weeks = createLookupTable<number[]>();
  const days = createLookupTable<DayHours>();
  const serviceSets = createLookupTable<number[]>();
  const serviceLabels = createLookupTable<string>();

  const details: DetailColumns = {
    name: stations.map((station) => station.name),
    address: stations.map((station) => station.address),
    city: stations.map((station) => station.city),
    postcode: rows.map(({ id, details }) =>
      details.postcode === derivePostcode(id) ? null : details.postcode,
    ),
    latDelta: encodeCoordinates(stations.map((station) => station.lat)),
    lonDelta: encodeCoordinates(stations.map((station) => station.lon)),
    flags: stations.map(
      (station) => (station.isMotorway ? MOTORWAY_FLAG : 0) | (station.is24h ? OPEN_24H_FLAG : 0),
    ),
    brandIndex: stations.map((station) => brands.getIndex(station.brand)),
    weekIndex: stations.map((station) => weeks.getIndex(station.hours.map(days.getIndex))),
    serviceSetIndex: stations.map((station) =>
      serviceSets.getIndex(station.services.map(serviceLabels.getIndex)),
    ),
    closure: stations.map((station) => station.closure),
    delistedAt: stations.map((station) => station.delistedAt),
  };
  const tables = {
    brands: brands.values,
    weeks: weeks.values,
    days: days.values,
    serviceSets: serviceSets.values,
    serviceLabels: serviceLabels.values,
  };
  return { details, tables };
}

function listPrices(stationChanges: readonly StationChange[]): FuelPrice[] {
  const prices: FuelPrice[] = [];
  for (const change of stationChanges) {
    for (const fuel of FUEL_CODES) {
      const price = change.prices[fuel];
      if (price) prices.push(price);
    }
  }
  return prices;
}

function encodePrices(prices: FuelPrice[], polledAt: number): PriceColumns {
  const encodeAge = (instant: number | null): number | null =>
    instant === null ? null : Math.floor(polledAt / MINUTE_MS) - Math.floor(instant / MINUTE_MS);

  return {
    price: prices.map(({ price }) => (price === null ? null : toMilliEuros(price))),
    updatedAge: prices.map(({ updatedAt }) => encodeAge(updatedAt)),
    flags: prices.map(
      (row) => (row.outOfStock ? OUT_OF_STOCK_FLAG : 0) | (row.isOutlier ? OUTLIER_FLAG : 0),
    ),
    outOfStockAge: prices.map(({ outOfStockSince }) => encodeAge(outOfStockSince)),
    previousDayDelta: prices.map(({ price, previousDayPrice }) =>
      previousDayPrice === null ? null : toMilliEuros(previousDayPrice) - toMilliEuros(price ?? 0),
    ),
  };
}

function encodeFuelMask(isIncluded: (fuel: FuelCode) => boolean): number {
  return FUEL_CODES.reduce((mask, fuel, bit) => (isIncluded(fuel) ? mask | (1 << bit) : mask), 0);
}

export function encodeSnapshotChanges(
  header: SnapshotHeader,
  { baseVersion, stationChanges, removedStationIds }: SnapshotChanges,
): SnapshotBody {
  return {
    format: SNAPSHOT_FORMAT,
    version: header.version,
    baseVersion,
    polledAt: header.polledAt,
    newestPriceAt: header.newestPriceAt,
    removedStationIds,
    stations: {
      id: stationChanges.map((change) => change.id),
      hasDetails: stationChanges.map((change) => (change.details ? 1 : 0)),
      changedFuelMask: stationChanges.map((change) =>
        encodeFuelMask((fuel) => change.prices[fuel] !== undefined),
      ),
      removedFuelMask: stationChanges.map((change) =>
        encodeFuelMask((fuel) => change.removedFuels.includes(fuel)),
      ),
    },
    ...encodeDetails(stationChanges),
    prices: encodePrices(listPrices(stationChanges), header.polledAt),
  };
}

/** Encodes a full snapshot. `stations` compress best in id order, which groups them by town. */
export function encodeSnapshot(
  header: SnapshotHeader,
  stations: readonly Omit<Station, 'updatedAt'>[],
): SnapshotBody {
  const stationChanges = stations.map((station) => ({
    id: station.id,
    details: station,
    prices: station.prices,
    removedFuels: [],
  }));
  return encodeSnapshotChanges(header, {
    baseVersion: null,
    stationChanges,
    removedStationIds: [],
  });
}
