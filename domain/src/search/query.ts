import { expandAbbreviation, foldText } from './normalize';

export const MAX_QUERY_LENGTH = 100;

/** Words that people add or omit freely. They count in the ranking of towns, not in matching. */
const OPTIONAL_WORDS = new Set(
  'a au aux d de des du en et l la le les sous sur arrondissement cedex station'.split(' '),
);

/** One word of a query, padded with spaces like the indexed texts. */
export interface SearchTerm {
  /** Matches the start of a word. */
  prefix: string;
  /** Matches a whole word, with its abbreviation expanded. */
  word: string;
  /** The start of the expanded word, when `prefix` is an abbreviation. */
  expandedPrefix: string | null;
  /** A postcode, a department code or a street number. */
  isNumber: boolean;
}

export interface SearchQuery {
  terms: SearchTerm[];
  /** All words in order, each after a space. */
  phrase: string;
  /** `phrase` and a final space, like an indexed text. */
  paddedPhrase: string;
}

function toTerm(word: string): SearchTerm {
  const expandedWord = expandAbbreviation(word);
  return {
    prefix: ` ${word}`,
    word: ` ${expandedWord} `,
    expandedPrefix: expandedWord === word ? null : ` ${expandedWord}`,
    isNumber: /^\d/.test(word),
  };
}

export function parseQuery(text: string): SearchQuery {
  const foldedText = foldText(text.slice(0, MAX_QUERY_LENGTH))
    .replace(/\b(\d\d) (\d{3})\b/, '$1$2') // "42 000"
    .replace(/\b0?(\d\d?) ?(?:er?|i?eme|em)\b/, '$1') // "15ème"
    .replace(/\b([a-z]{4,})(\d+)\b/, '$1 $2'); // "paris15"
  const words = foldedText.split(/\s/).filter((word) => word !== '');
  const requiredWords = words.filter((word) => !OPTIONAL_WORDS.has(word));
  const phrase = words.map((word) => ` ${expandAbbreviation(word)}`).join('');
  return {
    // The longest term comes first because it rejects the most entries.
    terms: [...new Set(requiredWords.length > 0 ? requiredWords : words)]
      .sort((first, second) => second.length - first.length)
      .map(toTerm),
    phrase,
    paddedPhrase: `${phrase} `,
  };
}

export function matchesTerm(text: string, term: SearchTerm): boolean {
  return (
    text.includes(term.prefix) ||
    (term.expandedPrefix !== null && text.includes(term.expandedPrefix))
  );
}

/** Keeps the entries whose `text` matches every term. */
export function filterEntries<Entry extends { text: string }>(
  entries: readonly Entry[],
  terms: readonly SearchTerm[],
): readonly Entry[] {
  let matches = entries;
  for (const term of terms) {
    const { prefix } = term;
    // Most terms have one form, and a function call per entry is costly without a JIT.
    matches =
      term.expandedPrefix === null
        ? matches.filter((entry) => entry.text.includes(prefix))
        : matches.filter((entry) => matchesTerm(entry.text, term));
  }
  return matches;
}
