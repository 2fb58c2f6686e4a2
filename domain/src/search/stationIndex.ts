import type { Station } from '../model';
import { normalizeTexts } from './normalize';

/** The store formats that do not contain their brand's name. */
const BRAND_ALIASES: Record<string, string> = { 'Système U': 'Super U, Hyper U, SuperU, HyperU' };

/** All texts are normalized. */
export interface StationEntry {
  station: Station;
  /** The brand, name, town, postcode and address, in that order. */
  text: string;
  city: string;
  /** The index in `text` of the space before the address. */
  addressOffset: number;
}

/** Adds the spellings `ELeclerc` and `Total Energies` to `E.Leclerc` and `TotalEnergies`. */
function listBrandSpellings(brand: string): string {
  const joined = brand.replace(/[. ]/g, '');
  const separated = brand.replace(/([a-z])([A-Z])/g, '$1 $2');
  return [...new Set([brand, joined, separated, BRAND_ALIASES[brand] ?? ''])].join(' ');
}

function normalizeBrands(stations: readonly Station[]): Map<string, string> {
  const brands = [...new Set(stations.map((station) => station.brand ?? ''))];
  const texts = normalizeTexts(brands.map(listBrandSpellings));
  return new Map(brands.map((brand, index) => [brand, texts[index]!]));
}

export function buildStationIndex(stations: readonly Station[]): StationEntry[] {
  const brandTexts = normalizeBrands(stations);
  const nameTexts = normalizeTexts(stations.map((station) => station.name ?? ''));
  const cityTexts = normalizeTexts(stations.map((station) => station.city));
  const addressTexts = normalizeTexts(stations.map((station) => station.address));
  return stations.map((station, index) => {
    const city = cityTexts[index]!;
    const identity = `${brandTexts.get(station.brand ?? '')}${nameTexts[index]}${city}${station.postcode} `;
    return { station, text: identity + addressTexts[index], city, addressOffset: identity.length };
  });
}
