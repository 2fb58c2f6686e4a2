import {
  FUEL_CODES,
  isClosureActive,
  toParisDate,
  type FuelCode,
  type FuelPrice,
  type Station,
} from '@centilitre/domain';

/** Delisted or under a declared closure: its prices and hours are only the last known ones. */
export function isStationInactive({ delistedAt, closure }: Station, now: number): boolean {
  return delistedAt !== null || (closure !== null && isClosureActive(closure, toParisDate(now)));
}

/** Lists the station's fuels in their usual order, with those out of stock last. */
export function listFuelPrices({ prices }: Station): FuelPrice[] {
  const fuelPrices = FUEL_CODES.flatMap((fuel) => prices[fuel] ?? []);
  return [
    ...fuelPrices.filter((fuelPrice) => !fuelPrice.outOfStock),
    ...fuelPrices.filter((fuelPrice) => fuelPrice.outOfStock),
  ];
}

/** Returns the first of `candidates` that the station lists, or else its first fuel, if any. */
export function pickListedFuel(station: Station, candidates: FuelCode[]): FuelCode | null {
  return (
    candidates.find((fuel) => station.prices[fuel]) ?? listFuelPrices(station)[0]?.fuel ?? null
  );
}
