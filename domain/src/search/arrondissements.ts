import type { Station } from '../model';
import { listTowns, type Town } from '../towns/towns';
import { computeCentroid } from './centroid';

const DIVIDED_CITIES = [
  { name: 'Paris', arrondissementCount: 20 },
  { name: 'Marseille', arrondissementCount: 16 },
  { name: 'Lyon', arrondissementCount: 9 },
];

export interface Arrondissement {
  town: Town;
  cityName: string;
  number: number;
  postcode: string;
}

/** Locates each arrondissement among its stations, or at its city's centre when it has none. */
export function listArrondissements(stations: readonly Station[]): Arrondissement[] {
  return DIVIDED_CITIES.flatMap(({ name, arrondissementCount }) => {
    const city = listTowns().find((town) => town.name === name)!;
    const postcodePrefix = `${city.department}0`;
    const cityStations = stations.filter(({ postcode }) => postcode.startsWith(postcodePrefix));

    return Array.from({ length: arrondissementCount }, (_, index) => {
      const number = index + 1;
      const postcode = postcodePrefix + String(number).padStart(2, '0');
      const ownStations = cityStations.filter((station) => station.postcode === postcode);
      const town = {
        ...city,
        ...(ownStations.length > 0 && computeCentroid(ownStations)),
        name: `${name} ${number}${number === 1 ? 'er' : 'e'}`,
        population: city.population / arrondissementCount,
      };
      return { town, cityName: name, number, postcode };
    });
  });
}
