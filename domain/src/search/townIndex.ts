import type { Station } from '../model';
import { computeDistanceKm } from '../rules/distance';
import { DEPARTMENT_NAMES, getPostcodeDepartment } from '../towns/departments';
import { listTowns, type Town } from '../towns/towns';
import { listArrondissements } from './arrondissements';
import { computeCentroid } from './centroid';
import { normalizeTexts } from './normalize';

/** The bundled list starts at about 1,000 residents, so a town that it lacks is smaller. */
const UNLISTED_TOWN_POPULATION = 500;
/** A postcode near a border can belong to the next department. */
const SAME_TOWN_DISTANCE_KM = 15;

export interface TownEntry {
  town: Town;
  /** The normalized name. */
  name: string;
  /** `name`, and its spellings without separators. */
  spellings: string;
  /** `spellings`, the department and the postcodes. */
  text: string;
  hasNamesake: boolean;
}

interface ArrondissementEntry {
  town: Town;
  postcode: string;
  text: string;
}

export interface TownIndex {
  towns: TownEntry[];
  arrondissements: ArrondissementEntry[];
}

function groupByCityAndPostcode(stations: readonly Station[]): [Station, ...Station[]][] {
  const groups = new Map<string, [Station, ...Station[]]>();
  for (const station of stations) {
    const key = station.postcode + station.city;
    const group = groups.get(key);
    if (group) group.push(station);
    else groups.set(key, [station]);
  }
  return [...groups.values()];
}

/** `Lyon 5e` and `Domblans (39210)` are Lyon and Domblans. */
function removeNumberSuffix(city: string): string {
  return city.replace(/[ (]+\d.*/, '');
}

function normalizeDepartments(): Map<string, string> {
  const entries = Object.entries(DEPARTMENT_NAMES);
  const texts = normalizeTexts(entries.map(([code, name]) => `${code} ${name}`));
  return new Map(entries.map(([code], index) => [code, texts[index]!]));
}

/** Adds `sables dolonne` and `clermontferrand` to the normalized `name`. */
function listSpellings(town: Town, name: string): string {
  const elidedName = town.name.includes("'") ? name.replace(/ ([dl]) /g, ' $1') : '';
  const joinedName = town.name.includes('-') ? `${name.replaceAll(' ', '')} ` : '';
  return name + elidedName + joinedName;
}

function indexArrondissements(stations: readonly Station[]): ArrondissementEntry[] {
  return listArrondissements(stations).map(({ town, cityName, number, postcode }) => {
    return {
      town,
      postcode,
      text: ` ${cityName.toLowerCase()} ${number} ${postcode.slice(-2)} ${postcode} `,
    };
  });
}

/** Merges the bundled towns with those of `stations`, which also supply the postcodes. */
export function buildTownIndex(stations: readonly Station[]): TownIndex {
  const departmentTexts = normalizeDepartments();
  const entries: TownEntry[] = [];
  const entriesByName = new Map<string, TownEntry[]>();

  function addTown(town: Town, name: string): TownEntry {
    const spellings = listSpellings(town, name);
    const text = spellings + (departmentTexts.get(town.department) ?? '');
    const namesakes = entriesByName.get(name);
    const entry = { town, name, spellings, text, hasNamesake: namesakes !== undefined };
    if (namesakes) {
      namesakes[0]!.hasNamesake = true;
      namesakes.push(entry);
    } else {
      entriesByName.set(name, [entry]);
    }
    entries.push(entry);
    return entry;
  }

  const bundledTowns = listTowns();
  normalizeTexts(bundledTowns.map((town) => town.name)).forEach((name, index) =>
    addTown(bundledTowns[index]!, name),
  );

  const groups = groupByCityAndPostcode(stations.filter((station) => station.city !== ''));
  const cityNames = groups.map((group) => removeNumberSuffix(group[0].city));
  normalizeTexts(cityNames).forEach((name, index) => {
    const group = groups[index]!;
    const station = group[0];
    const department = getPostcodeDepartment(station.postcode);
    const isSameTown = ({ town }: TownEntry): boolean =>
      town.department === department || computeDistanceKm(town, station) < SAME_TOWN_DISTANCE_KM;
    const entry =
      entriesByName.get(name)?.find(isSameTown) ??
      addTown(
        {
          name: cityNames[index]!,
          department,
          ...computeCentroid(group),
          population: UNLISTED_TOWN_POPULATION,
        },
        name,
      );
    entry.text += `${station.postcode} `;
  });

  return { towns: entries, arrondissements: indexArrondissements(stations) };
}
