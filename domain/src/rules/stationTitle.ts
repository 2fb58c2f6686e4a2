import type { StationDetails } from '../model';
import { foldText } from '../search/normalize';

type StationIdentity = Pick<StationDetails, 'brand' | 'name' | 'address' | 'city'>;

/** The store formats of a brand. A station displays its format, and not always its brand. */
const STORE_FORMATS: ReadonlyMap<string | null, string[]> = new Map([
  ['Système U', ['Super U', 'Hyper U', 'U Express']],
  ['Carrefour', ['Carrefour Market', 'Carrefour Contact', 'Carrefour Express', 'Carrefour City']],
  ['Intermarché', ['Intermarché Super', 'Intermarché Hyper', 'Intermarché Contact']],
  ['TotalEnergies', ['Total Contact', 'TotalEnergies Contact']],
]);

const GENERIC_NAME_WORDS = 'station service carburant carburants de du c';

function findStoreFormat({ brand, name }: StationIdentity): string | undefined {
  const paddedName = ` ${name ?? ''} `.toLowerCase();
  return STORE_FORMATS.get(brand)?.find((format) =>
    paddedName.includes(` ${format.toLowerCase()} `),
  );
}

/** Returns the store format, or else the brand, the name, the street or the town. */
export function getStationTitle(station: StationIdentity): string {
  const { brand, name, address, city } = station;
  return findStoreFormat(station) ?? brand ?? name ?? (address || city);
}

/** Returns what the name adds to the title and the town, or null when it only repeats them. */
export function getStationSubtitle(station: StationIdentity): string | null {
  const { name, city } = station;
  if (name === null) return null;

  const title = getStationTitle(station);
  const knownWords = foldText(`${title} ${city} ${GENERIC_NAME_WORDS}`).split(' ');
  const nameWords = foldText(name).trim().split(' ');
  if (nameWords.every((word) => knownWords.includes(word))) return null;

  const titlePrefix = `${title} - `;
  return name.startsWith(titlePrefix) ? name.slice(titlePrefix.length) : name;
}
