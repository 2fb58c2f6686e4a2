/** Coordinates are stored as integer thousandths of a degree: about 100 m. */
export const TOWN_COORDINATE_SCALE = 1000;

/** One town of the generated list. */
export type TownRecord = [
  name: string,
  department: string,
  scaledLat: number,
  scaledLon: number,
  population: number,
];
