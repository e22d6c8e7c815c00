import { parseSearchTerms, type Term } from './terms';

const KIND_RANKS: Record<Term['kind'], number> = { name: 0, number: 1, generic: 2, connector: 3 };
const SHORT_PREFIX_LENGTH = 3;

function getRank(term: Term): number {
  const isShortName = term.kind === 'name' && term.folded.length < SHORT_PREFIX_LENGTH;
  return isShortName ? KIND_RANKS.generic : KIND_RANKS[term.kind];
}

function getFirstWord(text: string): string {
  return text.split(' ')[0] ?? text;
}

/**
 * Returns up to three single words to try in turn on a server that only matches word prefixes.
 * The most distinctive word of `text` comes first. Its short prefix comes last, and finds a name
 * that differs later in the word by an accent, an apostrophe or a space.
 */
export function selectSearchKeywords(text: string): string[] {
  const [best, runnerUp] = parseSearchTerms(text).sort(
    (first, second) =>
      getRank(first) - getRank(second) || second.keyword.length - first.keyword.length,
  );
  if (!best) return [];

  const keywords = [best.keyword];
  if (runnerUp && getRank(runnerUp) < KIND_RANKS.generic) keywords.push(runnerUp.keyword);
  // A feed can spell a number out, as in "First Hill".
  keywords.push(
    best.kind === 'number' ? best.source : [...best.source].slice(0, SHORT_PREFIX_LENGTH).join(''),
  );
  return [...new Set(keywords.map(getFirstWord))];
}
