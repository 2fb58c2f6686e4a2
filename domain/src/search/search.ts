import type { Coordinates, Station } from '../model';
import { getStationTitle } from '../rules/stationTitle';
import { DEPARTMENT_NAMES, getPostcodeDepartment } from '../towns/departments';
import type { Town } from '../towns/towns';
import { filterEntries, matchesTerm, parseQuery, type SearchQuery } from './query';
import { selectTop } from './selectTop';
import { buildStationIndex, type StationEntry } from './stationIndex';
import { buildTownIndex, type TownEntry, type TownIndex } from './townIndex';

const TOWN_RESULT_LIMIT = 10;
const STATION_RESULT_LIMIT = 20;
/** A single letter says nothing about a station. */
const MIN_STATION_QUERY_LENGTH = 2;

/** Multiply a town's population, so that only a far larger town outranks a better match. */
const TOWN_MATCH_WEIGHTS = { wholeName: 50, nameStart: 1, otherWords: 0.05 };

/** Above any proximity, so that "total lyon" lists Lyon before a nearer Chazelles-sur-Lyon. */
const WHOLE_CITY_RELEVANCE = 1;

const LEADING_ARTICLE_PATTERN = /^ (l|la|le|les)(?= )/;
const POSTCODE_PATTERN = /\b\d{5}\b/;
const ARRONDISSEMENT_QUERY_PATTERN = /[a-z] \d|\d [a-z]|\d{5}/;

/** The length of a degree of longitude in France, in degrees of latitude. */
const LONGITUDE_SCALE = 0.68;

export interface SearchIndex extends TownIndex {
  stations: StationEntry[];
}

export interface TownResult extends Coordinates {
  kind: 'town';
  name: string;
  department: string;
  /** The name, followed by the department when another town has the same name. */
  label: string;
}

export interface StationResult extends Coordinates {
  kind: 'station';
  stationId: string;
  label: string;
}

export type SearchResult = TownResult | StationResult;

export function buildSearchIndex(stations: readonly Station[]): SearchIndex {
  const operatingStations = stations.filter(
    (station) => station.delistedAt === null && station.closure?.kind !== 'permanent',
  );
  return { ...buildTownIndex(operatingStations), stations: buildStationIndex(operatingStations) };
}

function getTownMatchWeight(
  { name, spellings }: TownEntry,
  { phrase, paddedPhrase, terms }: SearchQuery,
): number {
  const bareName = name.startsWith(' l') ? name.replace(LEADING_ARTICLE_PATTERN, '') : name;
  // The rest of the phrase, if any, has matched the town's department or postcode.
  if (paddedPhrase.startsWith(name) || paddedPhrase.startsWith(bareName)) {
    return TOWN_MATCH_WEIGHTS.wholeName;
  }
  if (name.startsWith(phrase) || bareName.startsWith(phrase)) return TOWN_MATCH_WEIGHTS.nameStart;
  // A department's name only tells namesakes apart: "mar" must not list the towns of the Marne.
  const isMatch = terms.every((term) => term.isNumber || matchesTerm(spellings, term));
  return isMatch ? TOWN_MATCH_WEIGHTS.otherWords : 0;
}

function toTownResult({ name, department, lat, lon }: Town, hasNamesake = false): TownResult {
  const label = hasNamesake ? `${name} (${DEPARTMENT_NAMES[department] ?? department})` : name;
  return { kind: 'town', label, name, department, lat, lon };
}

function searchTowns(index: SearchIndex, query: SearchQuery): TownResult[] {
  const computeScore = (entry: TownEntry): number =>
    entry.town.population * getTownMatchWeight(entry, query);
  return selectTop(filterEntries(index.towns, query.terms), TOWN_RESULT_LIMIT, computeScore).map(
    (entry) => toTownResult(entry.town, entry.hasNamesake),
  );
}

/** A term counts most in the brand, name or town, and as a whole word. */
function computeRelevance({ text, city, addressOffset }: StationEntry, query: SearchQuery): number {
  let relevance = query.paddedPhrase.includes(city) ? WHOLE_CITY_RELEVANCE : 0;
  for (const term of query.terms) {
    const wordOffset = text.indexOf(term.word);
    const offset = wordOffset === -1 ? text.indexOf(term.prefix) : wordOffset;
    relevance += (offset < addressOffset ? 3 : 1) + (wordOffset === -1 ? 0 : 1);
  }
  return relevance;
}

/** Returns a value in (0, 1] that decreases with distance, without trigonometry. */
function computeProximity(point: Coordinates, origin: Coordinates): number {
  const lonDifference = (point.lon - origin.lon) * LONGITUDE_SCALE;
  return 1 / (1 + (point.lat - origin.lat) ** 2 + lonDifference ** 2);
}

function searchStations(
  index: SearchIndex,
  query: SearchQuery,
  origin: Coordinates | null,
): StationResult[] {
  if (query.phrase.trim().length < MIN_STATION_QUERY_LENGTH) return [];
  const computeScore = (entry: StationEntry): number =>
    computeRelevance(entry, query) + (origin ? computeProximity(entry.station, origin) : 0);
  const matches = filterEntries(index.stations, query.terms);
  return selectTop(matches, STATION_RESULT_LIMIT, computeScore).map(({ station }) => ({
    kind: 'station',
    label: `${getStationTitle(station)}, ${station.city}`,
    stationId: station.id,
    lat: station.lat,
    lon: station.lon,
  }));
}

/**
 * Returns the matching towns, then the matching stations, each best first. Equally good stations
 * are ordered by their distance from `origin`.
 */
export function searchLocations(
  index: SearchIndex,
  text: string,
  origin: Coordinates | null = null,
): SearchResult[] {
  const query = parseQuery(text);
  if (query.terms.length === 0) return [];

  // "paris 15" and "75015" name an arrondissement; "paris" and "15" do not.
  const arrondissement =
    ARRONDISSEMENT_QUERY_PATTERN.test(query.phrase) &&
    index.arrondissements.find((entry) =>
      query.terms.every(({ word }) => entry.text.includes(word)),
    );
  if (arrondissement) {
    const stations = searchStations(index, parseQuery(arrondissement.postcode), origin);
    return [toTownResult(arrondissement.town), ...stations];
  }

  let towns = searchTowns(index, query);
  const hasName = query.terms.some((term) => !term.isNumber);
  if (towns.length === 0 && hasName && POSTCODE_PATTERN.test(text)) {
    // Postcodes come from stations, so a town that has none is matched by its department.
    towns = searchTowns(index, parseQuery(text.replace(POSTCODE_PATTERN, getPostcodeDepartment)));
  }
  return [...towns, ...searchStations(index, query, origin)];
}
