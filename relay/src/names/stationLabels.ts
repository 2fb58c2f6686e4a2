import type { StationDetails } from '@centilitre/domain';

import { collapseSpaces, foldText, toFrenchCase } from '../feed/frenchCase';

export interface OsmTags {
  brand: string;
  name: string;
  operator: string;
}

export type StationLabels = Pick<StationDetails, 'brand' | 'name'>;

/** Each pattern matches whole words of folded text. The first match wins. */
const BRANDS = Object.entries({
  'TotalEnergies Access': 'total ?(energies? )?access',
  TotalEnergies: 'total ?energies?|total',
  'Esso Express': 'esso express',
  Esso: 'esso',
  'E.Leclerc': '(e ?)?leclerc',
  Intermarché: 'intermarche',
  Carrefour: 'carrefour(?! (de|du|des|d) )',
  'Système U': '(systeme|magasins) u|u|utile',
  Auchan: 'auchan',
  Avia: 'avia ?(e?xpress)?',
  Eni: 'eni|enilive|agip',
  Netto: 'netto',
  Élan: 'elan',
  Dyneff: 'dyneff',
  Shell: 'shell',
  Vito: 'vito|vitogaz',
  BP: 'bp',
  Match: 'match',
  'Aire C': 'aire c',
  Fulli: 'fulli',
  Spar: 'spar',
  Gulf: 'gulf',
  'AS 24': 'as ?24',
  G20: 'g ?20',
  bi1: 'bi1',
  Proxi: 'proxi',
  Casino: 'casino',
  '8 à Huit': '8 a huit|huit a 8',
  'Évole Énergies': 'evole energies',
}).map(([brand, source]) => ({ brand, pattern: new RegExp(`\\b(${source})\\b`) }));

/** The group behind Intermarché, Netto and Roady: it names a brand only when nothing else does. */
const MOUSQUETAIRES_PATTERN = /\bmousquetaires?\b/;

const GENERIC_WORDS_PATTERN =
  /\b(la|le|les|d|de|du|stations?|services?|essence|carburants?|relais|supermarches?|hypermarche|centre commercial|c c|groupement|mousquetaires?|independ[ae]nte?|automatique|24h?|7j?)\b/g;

function toMatchKey(text: string): string {
  return collapseSpaces(foldText(text).replace(/[^a-z\d]/g, ' '));
}

function findBrand(text: string): (typeof BRANDS)[number] | undefined {
  const key = toMatchKey(text);
  return BRANDS.find(({ pattern }) => pattern.test(key));
}

/** False for text such as `Station-service`, or `Station Total` at a TotalEnergies station. */
function isDistinctive(text: string, brand: string | null): boolean {
  const brandPattern = findBrand(text)?.pattern ?? toMatchKey(brand ?? '');
  return (
    toMatchKey(text).replace(brandPattern, '').replace(GENERIC_WORDS_PATTERN, '').trim() !== ''
  );
}

function formatLabel(text: string): string {
  const label = collapseSpaces(text);
  const isSingleCase = label === label.toUpperCase() || label === label.toLowerCase();
  const isAcronym = label === label.toUpperCase() && !/\p{L}{5}/u.test(label);
  return isSingleCase && !isAcronym ? toFrenchCase(label) : label;
}

function resolveBrand({ brand, name, operator }: OsmTags): string | null {
  const knownBrand = findBrand(brand)?.brand;
  const nameBrand = findBrand(name)?.brand;
  // The name often gives the discount line (Access, Express) that the brand tag omits.
  if (knownBrand) return nameBrand?.startsWith(knownBrand) ? nameBrand : knownBrand;
  if (isDistinctive(brand, null)) return formatLabel(brand);

  const isMousquetaires = MOUSQUETAIRES_PATTERN.test(toMatchKey(`${brand} ${name} ${operator}`));
  return nameBrand ?? findBrand(operator)?.brand ?? (isMousquetaires ? 'Intermarché' : null);
}

/** Merges brand spellings, and drops a name that is generic or only repeats the brand. */
export function resolveStationLabels(tags: OsmTags): StationLabels {
  const brand = resolveBrand(tags);
  // The brand tag can name a store format (Super U, Carrefour Market) that `brand` does not.
  const candidates = [tags.name, brand === null ? tags.operator : tags.brand.replace(/;.*/, '')];
  const name = candidates.find((text) => isDistinctive(text, brand));
  return { brand, name: name === undefined ? null : formatLabel(name) };
}
