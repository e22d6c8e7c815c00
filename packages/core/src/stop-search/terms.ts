import { COMPASS_ABBREVIATIONS, STREET_ABBREVIATIONS } from '../stops';
import { formatOrdinal, readNumberPhrase } from './numbers';
import { foldWord, splitWords } from './words';

/** One unit of meaning in a stop name or a search text. It can span several words. */
export interface Term {
  /** `generic` is a street type or a compass point. `connector` joins two street names. */
  kind: 'name' | 'number' | 'generic' | 'connector';
  /** The lower-case words as written, with their accents. */
  source: string;
  /** `source` without accents, apostrophes and spaces. */
  folded: string;
  /** The same for every way to write the term: "street" for "St", and "3" for "third". */
  canonical: string;
  /** The form that a feed most likely uses: "3rd" for "third". */
  keyword: string;
}

const CONNECTORS = new Set(['&', 'and', 'at', 'the', 'of']);

const ABBREVIATION_ENTRIES = Object.entries({ ...STREET_ABBREVIATIONS, ...COMPASS_ABBREVIATIONS });

/** Maps an abbreviation, its full word and their variants to one canonical word. */
const CANONICAL_WORDS = new Map<string, string>([
  ...ABBREVIATION_ENTRIES.flatMap(([abbreviation, fullText]): [string, string][] => {
    const canonical = splitWords(fullText).join('');
    return [
      [abbreviation.toLowerCase(), canonical],
      [canonical, canonical],
    ];
  }),
  // "St" and "Dr" each abbreviate two words.
  ['saint', 'street'],
  ['doctor', 'drive'],
  ['centre', 'center'],
]);

/** Returns the canonical word for "north east", "N.E." or "transit centre". */
function findCanonicalPair(firstWord: string, secondWord: string | undefined): string | undefined {
  if (secondWord === undefined) return undefined;
  const first = CANONICAL_WORDS.get(firstWord) ?? firstWord;
  const joined = first + (CANONICAL_WORDS.get(secondWord) ?? secondWord);
  return CANONICAL_WORDS.get(joined) === joined ? joined : undefined;
}

type TermReading = Pick<Term, 'kind' | 'canonical'> & { wordCount: number; keyword?: string };

function readTerm(foldedWords: readonly string[], index: number): TermReading {
  const word = foldedWords[index] ?? '';
  if (CONNECTORS.has(word)) return { kind: 'connector', canonical: word, wordCount: 1 };

  const phrase = readNumberPhrase(foldedWords, index);
  if (phrase) {
    const canonical = String(phrase.value);
    const keyword = phrase.isOrdinal ? formatOrdinal(phrase.value) : canonical;
    return { kind: 'number', canonical, keyword, wordCount: phrase.wordCount };
  }

  const pair = findCanonicalPair(word, foldedWords[index + 1]);
  if (pair) return { kind: 'generic', canonical: pair, wordCount: 2 };

  const canonical = CANONICAL_WORDS.get(word);
  return { kind: canonical ? 'generic' : 'name', canonical: canonical ?? word, wordCount: 1 };
}

export function parseTerms(text: string): Term[] {
  const words = splitWords(text).filter((word) => foldWord(word) !== '');
  const foldedWords = words.map(foldWord);
  const terms: Term[] = [];

  for (let index = 0; index < words.length;) {
    const { kind, canonical, keyword, wordCount } = readTerm(foldedWords, index);
    const source = words.slice(index, index + wordCount).join(' ');
    const folded = foldedWords.slice(index, index + wordCount).join('');
    terms.push({ kind, source, folded, canonical, keyword: keyword ?? source });
    index += wordCount;
  }
  return terms;
}

/** Omits connectors, unless the text has nothing else: "and" is also the start of "Andover". */
export function parseSearchTerms(text: string): Term[] {
  const terms = parseTerms(text).filter((term) => term.source !== '&');
  const significantTerms = terms.filter((term) => term.kind !== 'connector');
  return significantTerms.length > 0 ? significantTerms : terms;
}
