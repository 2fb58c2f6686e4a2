import { FUEL_CODES, type FuelCode, type FuelPrice, type Snapshot, type Station } from '../model';
import { toEuros } from '../rules/prices';
import { MINUTE_MS } from '../time/durations';
import {
  COORDINATE_SCALE,
  derivePostcode,
  MOTORWAY_FLAG,
  OPEN_24H_FLAG,
  OUT_OF_STOCK_FLAG,
  OUTLIER_FLAG,
  type SnapshotBody,
} from './format';
import { SnapshotFormatError, validateSnapshotBody } from './validate';

// The encoder writes a cell for every row and index, which the `!` assertions below rely on.

function resolveIndexLists<Value>(indexLists: number[][], values: Value[]): Value[][] {
  const getValue = (index: number): Value => values[index]!;
  return indexLists.map((indexes) => indexes.map(getValue));
}

/** Returns a function that decodes the next row of `body.details` as a station without prices. */
function createStationReader({ details: columns, tables }: SnapshotBody): (id: string) => Station {
  const weeks = resolveIndexLists(tables.weeks, tables.days);
  const serviceSets = resolveIndexLists(tables.serviceSets, tables.serviceLabels);
  let row = -1;
  let scaledLat = 0;
  let scaledLon = 0;

  return (id) => {
    row++;
    scaledLat += columns.latDelta[row]!;
    scaledLon += columns.lonDelta[row]!;
    const flags = columns.flags[row]!;
    return {
      id,
      name: columns.name[row] ?? null,
      brand: tables.brands[columns.brandIndex[row]!] ?? null,
      address: columns.address[row]!,
      city: columns.city[row]!,
      postcode: columns.postcode[row] ?? derivePostcode(id),
      lat: scaledLat / COORDINATE_SCALE,
      lon: scaledLon / COORDINATE_SCALE,
      isMotorway: (flags & MOTORWAY_FLAG) !== 0,
      is24h: (flags & OPEN_24H_FLAG) !== 0,
      hours: weeks[columns.weekIndex[row]!]!,
      services: serviceSets[columns.serviceSetIndex[row]!]!,
      closure: columns.closure[row] ?? null,
      delistedAt: columns.delistedAt[row] ?? null,
      updatedAt: null,
      prices: {},
    };
  };
}

/** Returns a function that decodes the next row of `body.prices`. */
function createPriceReader(body: SnapshotBody): (stationId: string, fuel: FuelCode) => FuelPrice {
  const columns = body.prices;
  const polledMinute = Math.floor(body.polledAt / MINUTE_MS);
  let row = -1;

  return (stationId, fuel) => {
    row++;
    const price = columns.price[row] ?? null;
    const updatedAge = columns.updatedAge[row] ?? null;
    const outOfStockAge = columns.outOfStockAge[row] ?? null;
    const previousDayDelta = columns.previousDayDelta[row] ?? null;
    const flags = columns.flags[row]!;
    return {
      stationId,
      fuel,
      price: price === null ? null : toEuros(price),
      updatedAt: updatedAge === null ? null : (polledMinute - updatedAge) * MINUTE_MS,
      outOfStock: (flags & OUT_OF_STOCK_FLAG) !== 0,
      outOfStockSince: outOfStockAge === null ? null : (polledMinute - outOfStockAge) * MINUTE_MS,
      isOutlier: (flags & OUTLIER_FLAG) !== 0,
      previousDayPrice: previousDayDelta === null ? null : toEuros((price ?? 0) + previousDayDelta),
    };
  };
}

function setPrice(station: Station, fuelPrice: FuelPrice): void {
  station.prices[fuelPrice.fuel] = fuelPrice;
  const { updatedAt } = fuelPrice;
  if (updatedAt !== null && updatedAt > (station.updatedAt ?? 0)) station.updatedAt = updatedAt;
}

/** Replaces the changed entries of `stationsById`, without mutating any existing station. */
function mergeBody(stationsById: Map<string, Station>, body: SnapshotBody): void {
  const readStation = createStationReader(body);
  const readPrice = createPriceReader(body);
  const columns = body.stations;

  for (const id of body.removedStationIds) stationsById.delete(id);
  columns.id.forEach((id, row) => {
    const previous = stationsById.get(id);
    const station = columns.hasDetails[row]
      ? readStation(id)
      : previous && { ...previous, updatedAt: null, prices: {} };
    if (!station) throw new SnapshotFormatError(`station ${id} is new but has no details`);

    const changedFuelMask = columns.changedFuelMask[row]!;
    const removedFuelMask = columns.removedFuelMask[row]!;
    // Indexed, because an iterator per station is slow without a JIT.
    for (let bit = 0; bit < FUEL_CODES.length; bit++) {
      if (changedFuelMask & (1 << bit)) {
        setPrice(station, readPrice(id, FUEL_CODES[bit]!));
      } else if (previous && !(removedFuelMask & (1 << bit))) {
        const keptPrice = previous.prices[FUEL_CODES[bit]!];
        if (keptPrice) setPrice(station, keptPrice);
      }
    }
    stationsById.set(id, station);
  });
}

/**
 * Applies parsed `GET /snapshot` responses in order. A full response replaces what precedes it.
 * Unchanged stations keep their identity, and `base` is not modified.
 *
 * @throws SnapshotFormatError when a body is malformed or continues another version.
 */
export function applySnapshotBodies(base: Snapshot | null, bodies: readonly unknown[]): Snapshot {
  const stationsById = new Map(base?.stationsById);
  let header: Snapshot | SnapshotBody | null = base;

  for (const body of bodies.map(validateSnapshotBody)) {
    if (body.baseVersion === null) {
      stationsById.clear();
    } else if (body.baseVersion !== header?.version) {
      throw new SnapshotFormatError(
        `baseVersion must be ${header?.version ?? null}, received ${body.baseVersion}`,
      );
    }
    mergeBody(stationsById, body);
    header = body;
  }
  if (header === null) throw new SnapshotFormatError('bodies must not be empty when base is null');

  return {
    version: header.version,
    polledAt: header.polledAt,
    newestPriceAt: header.newestPriceAt,
    stations: Array.from(stationsById.values()).sort((first, second) =>
      first.id < second.id ? -1 : 1,
    ),
    stationsById,
  };
}

/** Decodes a parsed full response, and also lists all its prices in one array. */
export function decodeSnapshot(body: unknown): Snapshot & { prices: FuelPrice[] } {
  const snapshot = applySnapshotBodies(null, [body]);
  return {
    ...snapshot,
    prices: snapshot.stations.flatMap((station) => Object.values(station.prices)),
  };
}
