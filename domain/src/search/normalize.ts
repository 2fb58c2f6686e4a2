/** Queries and indexed texts are both expanded, so either may use either form. */
const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['sts', 'saints'],
  ['stes', 'saintes'],
  ['ss', 'sous'],
  ['mt', 'mont'],
  ['av', 'avenue'],
  ['bd', 'boulevard'],
  ['rte', 'route'],
  ['gal', 'general'],
]);

const ABBREVIATION_PATTERN = new RegExp(` (${[...ABBREVIATIONS.keys()].join('|')})(?= )`, 'g');

/** Lowercases, removes accents, and turns punctuation into single spaces. Keeps line breaks. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/ s\//g, ' sur ')
    .replace(/[^a-z0-9\n]+/g, ' ');
}

export function expandAbbreviation(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/**
 * Turns each text into folded words with a space on both sides of each, so that `includes(' ren')`
 * finds a word by its start. Makes one pass over all texts: on Android, each Unicode operation of
 * Hermes is a call into Java.
 */
export function normalizeTexts(texts: readonly string[]): string[] {
  const lines = texts.map((text) => (text.includes('\n') ? text.replaceAll('\n', ' ') : text));
  return foldText(` ${lines.join(' \n ')} `)
    .replace(ABBREVIATION_PATTERN, (_match, word: string) => ` ${expandAbbreviation(word)}`)
    .split('\n', texts.length);
}
