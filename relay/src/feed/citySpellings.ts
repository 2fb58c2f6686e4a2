import { foldText, formatCityName } from './frenchCase';

interface CityReference {
  city: string;
  postcode: string;
}

interface CitySpellings {
  /** Registers one station's spelling of its town, as published. */
  add: (reference: CityReference) => void;
  /** Returns the best registered spelling of that town. */
  getBest: (reference: CityReference) => string;
}

interface Town {
  spelling: string;
  score: number;
}

function scoreSpelling(publishedText: string, spelling: string): number {
  const accentCount = spelling.replace(/[ -~]/g, '').length;
  return accentCount + (publishedText === spelling ? 0.5 : 0);
}

/**
 * The feed often omits the accents of a town that another of its stations spells correctly. Towns
 * are matched within a department, since `Marcé` and `Marce` can be different communes.
 */
export function createCitySpellings(): CitySpellings {
  const townsByFoldedName = new Map<string, Town>();
  const townsByPublishedName = new Map<string, Town>();
  const getKey = (postcode: string, name: string): string => postcode.slice(0, 2) + name;

  return {
    add({ city, postcode }) {
      if (townsByPublishedName.has(getKey(postcode, city))) return;
      const spelling = formatCityName(city);
      const score = scoreSpelling(city, spelling);
      const foldedKey = getKey(postcode, foldText(spelling).replace(/\W/g, ''));
      const town = townsByFoldedName.get(foldedKey) ?? { spelling, score };
      // The alphabetical tie-break makes the result independent of the file's order.
      if (score > town.score || (score === town.score && spelling < town.spelling)) {
        Object.assign(town, { spelling, score });
      }
      townsByFoldedName.set(foldedKey, town);
      townsByPublishedName.set(getKey(postcode, city), town);
    },
    getBest: ({ city, postcode }) =>
      townsByPublishedName.get(getKey(postcode, city))?.spelling ?? formatCityName(city),
  };
}
