import { normalizeCharacters } from './route-code-input';

/** Speech engines skip most punctuation, and read a hyphen between numbers as "to" or "minus". */
export const SYMBOL_NAMES: Readonly<Record<string, string>> = {
  '-': 'dash',
  '*': 'star',
  '/': 'slash',
  '+': 'plus',
  '.': 'dot',
  _: 'underscore',
  '"': 'quote',
  '#': 'hash',
  '&': 'and',
  '(': 'bracket',
  ')': 'bracket',
};

/** An ordinal, a number, a word (split at camel case), a run of other letters, or a symbol. */
const PART_PATTERN =
  /\d+(?:st|nd|rd|th)(?!\p{L})|\d+|\p{Lu}?\p{Ll}[\p{Ll}\p{M}']*|\p{Lu}+(?!\p{Ll})|[\p{Lo}\p{Lm}\p{M}]+|\S/gu;

const TWO_LETTER_WORDS = new Set(['UP', 'TO', 'OF', 'ON', 'IN', 'AT']);

/** Three consonants at or near the start, other than clusters such as "STR" and "SCH". */
const UNPRONOUNCEABLE_ONSET = /^[^AEIOUY]{2}[^AEIOUYHR]|^.[^AEIOUY]{4}/u;

interface CodePart {
  kind: 'number' | 'word' | 'letters' | 'symbol';
  text: string;
}

function isPronounceable(letters: string, isAfterNumber: boolean): boolean {
  const upperCase = letters.toUpperCase();
  if (letters.length <= 2) return TWO_LETTER_WORDS.has(upperCase);
  if (!/^[A-Z']+$/u.test(upperCase)) return letters.length >= 4;
  if (!/[AEIOUY]/u.test(upperCase)) return false;
  if (letters !== upperCase) return true;
  // Capitals are a word only when they form syllables: "RED" and "DASH", but not "AHS" or "USCT".
  if (letters.length === 3) return !isAfterNumber && /^[^AEIOU][AEIOUY]/u.test(upperCase);
  if (letters.length === 4) return !/[^AEIOUY]{3}/u.test(upperCase);
  return !UNPRONOUNCEABLE_ONSET.test(upperCase);
}

function classifyPart(text: string, isAfterNumber: boolean): CodePart['kind'] {
  if (/^\d+$/u.test(text)) return 'number';
  if (!/[\p{L}\p{M}]/u.test(text)) return 'symbol';
  const isCased = text.toUpperCase() !== text.toLowerCase();
  return !isCased || /^\d/u.test(text) || isPronounceable(text, isAfterNumber) ? 'word' : 'letters';
}

function splitCode(code: string): CodePart[] {
  // Punctuation that is followed by a space belongs to a long name, not to a code.
  const texts = code.replace(/[.,]\s|\s-\s/gu, ' ').match(PART_PATTERN) ?? [];
  return texts.map((text, index) => ({
    kind: classifyPart(text, /^\d+$/u.test(texts[index - 1] ?? '')),
    text,
  }));
}

function spellCharacters(text: string): string {
  return Array.from(text.toUpperCase()).join(' ');
}

function formatPart(part: CodePart, previous?: CodePart, next?: CodePart): string {
  switch (part.kind) {
    case 'number': {
      const digits = part.text.startsWith('0') ? spellCharacters(part.text) : part.text;
      // The comma keeps a speech engine from reading the letter as a unit: "4 M" is 4 metres.
      return next?.kind === 'letters' ? `${digits},` : digits;
    }
    case 'letters':
      return spellCharacters(part.text);
    case 'word':
      return part.text.charAt(0) + part.text.slice(1).toLowerCase();
    case 'symbol': {
      const isCompoundName =
        part.text === '-' && previous?.kind === 'word' && next?.kind === 'word';
      return isCompoundName ? '' : (SYMBOL_NAMES[part.text] ?? part.text);
    }
  }
}

/** Returns the text that makes a speech engine or a screen reader say `code` unambiguously. */
export function formatSpokenRouteCode(code: string): string {
  const parts = splitCode(normalizeCharacters(code));
  return parts
    .map((part, index) => formatPart(part, parts[index - 1], parts[index + 1]))
    .filter((text) => text !== '')
    .join(' ');
}
