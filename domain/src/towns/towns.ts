import { TOWNS_JSON } from '../../generated/towns';
import type { Coordinates } from '../model';
import { findNearest } from '../rules/nearest';
import { TOWN_COORDINATE_SCALE, type TownRecord } from './townRecord';

export interface Town extends Coordinates {
  name: string;
  /** The INSEE code, such as `35` or `2A`. */
  department: string;
  population: number;
}

let parsedTowns: Town[] | undefined;

/** Lists the towns of the mainland and Corsica with about 1,000 residents or more, largest first. */
export function listTowns(): Town[] {
  parsedTowns ??= (JSON.parse(TOWNS_JSON) as TownRecord[]).map((record) => ({
    name: record[0],
    department: record[1],
    lat: record[2] / TOWN_COORDINATE_SCALE,
    lon: record[3] / TOWN_COORDINATE_SCALE,
    population: record[4],
  }));
  return parsedTowns;
}

export function findNearestTown(point: Coordinates): Town {
  return findNearest(listTowns(), point, (town) => town)!;
}
