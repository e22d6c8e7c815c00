import type { Stop } from '@buscue/types';

import { parseSearchTerms, parseTerms, type Term } from './terms';
import { foldWord } from './words';

/** Thai, Lao, Myanmar, Hangul jamo, Khmer, kana and Han, whose names run words together. */
const UNSPACED_SCRIPT = /[\u0e01-\u0eae\u1000-\u11ff\u1780-\u17b3\u3041-\u9fff]/;

/** Returns each term in both its forms, and joined to the next so that spacing does not matter. */
function listNameForms(name: string): string[] {
  const terms = parseTerms(name);
  const forms: string[] = [];
  terms.forEach((term, index) => {
    forms.push(term.canonical, term.folded + (terms[index + 1]?.folded ?? ''));
    // The parts of "north east" and "l'église" also match alone.
    if (/[ ']/.test(term.source)) forms.push(...term.source.split(/[ ']/).map(foldWord));
  });
  return forms;
}

/** Returns a test of one name form against the term at `index`. */
function createFormMatcher(term: Term, index: number, terms: Term[]): (form: string) => boolean {
  if (UNSPACED_SCRIPT.test(term.folded)) return (form) => form.includes(term.folded);

  // Digits match whole numbers only: "3" is not the start of "35th".
  if (/^\d{1,9}$/.test(term.folded)) return (form) => form === term.canonical;

  const previous = terms[index - 1];
  const next = terms[index + 1];
  const prefixes = [
    term.folded,
    // Dictation splits compounds: "north gate" for "Northgate".
    ...(previous ? [previous.folded + term.folded] : []),
    ...(next ? [term.folded + next.folded] : []),
  ];
  return (form) => form === term.canonical || prefixes.some((prefix) => form.startsWith(prefix));
}

/**
 * Returns the stops, in their given order, whose name has every word of `text`: in any order,
 * abbreviated or not, whole or as a prefix. A text without words matches nothing.
 */
export function filterStopsByName(stops: readonly Stop[], text: string): Stop[] {
  const matchers = parseSearchTerms(text).map(createFormMatcher);
  if (matchers.length === 0) return [];

  return stops.filter((stop) => {
    const forms = listNameForms(stop.name);
    return matchers.every((matchesForm) => forms.some(matchesForm));
  });
}
