import { memoizeByText } from '../memoize';
import { foldText, formatCityName } from './frenchCase';

interface CitySpelling {
  name: string;
  /** Equal for all spellings of a town. */
  foldedName: string;
  score: number;
}

/** More accents score higher; then, a name that was published in correct case. */
const parseSpelling = memoizeByText((publishedName): CitySpelling => {
  const name = formatCityName(publishedName);
  const accentCount = name.replace(/[ -~]/g, '').length;
  return {
    name,
    foldedName: foldText(name).replace(/\W/g, ''),
    score: accentCount + (publishedName === name ? 0.5 : 0),
  };
});

/** The alphabetical tie-break makes the choice independent of the file's order. */
function isBetterSpelling(candidate: CitySpelling, best: CitySpelling): boolean {
  return candidate.score === best.score ? candidate.name < best.name : candidate.score > best.score;
}

/**
 * Replaces each published `city` by the best spelling of that town among `sites`: the feed often
 * omits accents that another station has. Towns are matched within a department, since `Marcé` and
 * `Marce` can be different communes.
 */
export function applyBestCitySpellings(sites: readonly { city: string; postcode: string }[]): void {
  const bestByTown = new Map<string, CitySpelling>();
  const entries = sites.map((site) => {
    const spelling = parseSpelling(site.city);
    return { site, spelling, townKey: site.postcode.slice(0, 2) + spelling.foldedName };
  });
  for (const { spelling, townKey } of entries) {
    const best = bestByTown.get(townKey);
    if (!best || isBetterSpelling(spelling, best)) bestByTown.set(townKey, spelling);
  }
  for (const { site, townKey } of entries) site.city = bestByTown.get(townKey)!.name;
}
