function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

const PARTICLES = new Set(
  splitWords('à au aux d de des dit du en ès et l la le les lès lez par sous sur vers bis ter'),
);

const ACRONYMS = new Set(
  splitWords(`bp cc cd cs ii iii iv nr pa rd rn rt sa sarl sas snc vc vi vii viii xi xii xiii xiv xv
    xvi xx xxiii za zac zae zi zup eurl`),
);

/** Frequent words that the feed writes without accents, and that have no unaccented homograph. */
const ACCENTED_WORDS = splitWords(`activité activités aérodrome aéroport allée allées andré armée
  barrière bâtiment château châteaux châteauneuf châtillon chaussée chêne chênes clément créteil
  départemental départementale déviation école écoles économique édouard église émile entrée étang
  étienne états eugène félix forêt françois frédéric frère frères fusillés général gérard hôpital
  hôtel île intermarché isère jaurès léon léonard libération liberté maréchal médard méditerranée
  mendès mère orléans périphérique pétrole président pyrénées rené république résistance rhône
  rivière saône sébastien sèvres supermarché vallée vendée zéro abbé
  béziers châteauroux condé dauphiné économie épernay épinal étampes évreux ferté fréjus genève mâcon
  médoc montélimar napoléon nîmes océan péage péri périgueux sète vallées`);

const WORD_PATTERN = /[\p{L}\d]+/gu;
const DOTTED_LETTERS_PATTERN = /(?<![\p{L}.])[a-z](\.[a-z])+\.?(?![\p{L}.])/gu;
/** A road (`rn7`, `d532a`, `a8`), which stays in capitals. */
const ROAD_PATTERN = /^[a-z]{1,3}\d/;

/** Lower-cases `text`, and removes its accents and ligatures. */
export function foldText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '').replaceAll('œ', 'oe');
}

const ACCENTED_WORDS_BY_KEY = new Map(ACCENTED_WORDS.map((word) => [foldText(word), word]));

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function joinAcronym(dottedLetters: string): string {
  const letters = dottedLetters.replaceAll('.', '');
  return ACRONYMS.has(letters) ? letters : dottedLetters;
}

function formatWord(word: string, precedingText: string, isLastWord: boolean): string {
  if (ACRONYMS.has(word) || ROAD_PATTERN.test(word)) return word.toUpperCase();
  if (/^\d+[a-d]$/.test(word)) return word.toUpperCase();

  const startsPhrase = /(^|[,:(/] ?| -|- )$/.test(precedingText);
  if (PARTICLES.has(word) && !startsPhrase && (!isLastWord || word === 'bis')) return word;

  const spelling = ACCENTED_WORDS_BY_KEY.get(word) ?? word;
  return spelling.charAt(0).toUpperCase() + spelling.slice(1);
}

/** Writes an address or a name in French title case: `RUE DE L'EGLISE` gives `Rue de l'Église`. */
export function toFrenchCase(text: string): string {
  const lowerCaseText = collapseSpaces(text)
    .toLowerCase()
    .replace(/ ?['’´`] ?/g, "'")
    .replace(/ ,/g, ',')
    .replace(DOTTED_LETTERS_PATTERN, joinAcronym)
    .replace(/(?<=\d)[eè]me\b/g, 'e')
    // Many addresses have a space in place of the apostrophe.
    .replace(/(?<=^|[ -])([dl]) (?=[aeiouyhéèêâîô]\p{L})/gu, "$1'");

  return lowerCaseText.replace(WORD_PATTERN, (word, offset: number) => {
    const endOffset = offset + word.length;
    // Without an apostrophe, `d` and `l` are a road prefix or an initial.
    if ((word === 'd' || word === 'l') && lowerCaseText[endOffset] !== "'") {
      return word.toUpperCase();
    }
    return formatWord(word, lowerCaseText.slice(0, offset), endOffset === lowerCaseText.length);
  });
}

/** Writes a commune's name, in which all words but a leading article are joined by hyphens. */
export function formatCityName(text: string): string {
  const cityName = toFrenchCase(text.replace(/\s+c[eé]dex\b.*/i, '').replace(/\s*-\s*/g, '-'))
    .replace(/(?<=^|[ -])St(e?)\.?(?=[ -])/g, 'Saint$1')
    .replace(/(?<=\p{L}) (?=\p{L})/gu, '-');
  return cityName.replace(/^(L[ae]|Les)-/, '$1 ');
}
