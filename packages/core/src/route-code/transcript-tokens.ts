import { isNumberWord, readNumber, type Reading } from './number-words';
import { normalizeCharacters } from './route-code-input';
import { SYMBOL_NAMES } from './route-code-speech';

export type TokenKind =
  /** A number or letters: certainly part of a code. */
  | 'code'
  /** An English word that sounds like a digit or a letter. */
  | 'homophone'
  /** Written or spoken punctuation. */
  | 'symbol'
  /** A word that riders say around a code, such as "bus" and "please". */
  | 'filler'
  | 'word';

/** Parallel arrays. `words` is in upper case. */
export interface Transcript {
  words: readonly string[];
  kinds: readonly TokenKind[];
}

const FILLERS = new Set(['BUS', 'ROUTE', 'NUMBER', 'LINE', 'THE', 'PLEASE', 'UH', 'UM', 'OK']);

/** These have no vowel, but are not spelled letters. */
const VOWELLESS_WORDS = /^(M*H*M+|SH+|MRS?|DR|ST|RD)$/u;

const LETTER_NAMES: Readonly<Record<string, string>> = {
  AY: 'A',
  BEE: 'B',
  CEE: 'C',
  DEE: 'D',
  EFF: 'F',
  AITCH: 'H',
  JAY: 'J',
  KAY: 'K',
  EM: 'M',
  EN: 'N',
  ESS: 'S',
  TEE: 'T',
  VEE: 'V',
  EX: 'X',
  ZED: 'Z',
  ZEE: 'Z',
};

const HOMOPHONES: Readonly<Record<string, string>> = {
  OH: '0',
  WON: '1',
  TO: '2',
  TOO: '2',
  FOR: '4',
  ATE: '8',
  A: 'A',
  BE: 'B',
  SEE: 'C',
  SEA: 'C',
  GEE: 'G',
  I: 'I',
  AND: 'N',
  QUEUE: 'Q',
  ARE: 'R',
  TEA: 'T',
  YOU: 'U',
  WHY: 'Y',
};

const SPOKEN_SYMBOLS: Readonly<Record<string, string>> = {
  ...Object.fromEntries(
    Object.entries(SYMBOL_NAMES)
      .filter(([, name]) => name !== 'and')
      .map(([symbol, name]) => [name.toUpperCase(), symbol]),
  ),
  HYPHEN: '-',
  ASTERISK: '*',
  POINT: '.',
};

const REPEAT_COUNTS: Readonly<Record<string, number>> = { DOUBLE: 2, TRIPLE: 3, TREBLE: 3 };

/** An ordinal, a number, a word, or a symbol that distinguishes routes. */
const TOKEN_PATTERN = /\d+(?:st|nd|rd|th)(?!\p{L})|\d+|[\p{L}\p{M}]+(?:'\p{L}+)?|[-*/+_]/gu;

/** Speech models describe non-speech as "[BLANK_AUDIO]", "(wind blowing)" or "*cough*". */
const ANNOTATION_PATTERN = /\[[^\]]*\]|(?:^|\s)(?:\([^)]*\)|\*[^*]+\*)/gu;

/** The "Oh" of "Oh, seven twenty" is not a zero. */
const INTERJECTION_PATTERN = /^\s*oh[,.!](?!\s*oh\b)/iu;

function isNumeric(word: string): boolean {
  return /^\d+$/u.test(word) || isNumberWord(word);
}

function isSpelledLetters(word: string): boolean {
  if (/^\p{Lu}$/u.test(word) || word in LETTER_NAMES) return true;
  return /^[B-DF-HJ-NP-TV-XZ]{2,4}$/u.test(word) && !VOWELLESS_WORDS.test(word);
}

function classifyToken(words: readonly string[], index: number, touchesDigit: boolean): TokenKind {
  const word = words[index] ?? '';
  const previousWord = words[index - 1] ?? '';
  const nextWord = words[index + 1] ?? '';
  if (FILLERS.has(word)) return 'filler';
  if (/^[-*/+_]$/u.test(word) || word in SPOKEN_SYMBOLS) return 'symbol';
  if (isNumeric(word) || word in REPEAT_COUNTS || touchesDigit) return 'code';
  const followsCode = isNumeric(previousWord) || previousWord in REPEAT_COUNTS;
  if ((word === 'A' || word === 'OH') && followsCode) return 'code';
  if (word === 'OH' && (isNumberWord(nextWord) || /^(\d|OH)$/u.test(nextWord))) return 'code';
  if (word === 'AND' && /^(HUNDRED|THOUSAND)$/u.test(previousWord)) {
    return isNumeric(nextWord) ? 'code' : 'word';
  }
  if (word in HOMOPHONES) return 'homophone';
  return isSpelledLetters(word) ? 'code' : 'word';
}

export function tokenizeTranscript(transcript: string): Transcript {
  const text = normalizeCharacters(transcript)
    .replace(ANNOTATION_PATTERN, ' ')
    .replace(INTERJECTION_PATTERN, '')
    // A hyphen between words is spelling: "twenty-one", "S-B-S".
    .replace(/(\p{L})-(?=\p{L})/gu, '$1 ');
  const matches = Array.from(text.matchAll(TOKEN_PATTERN));
  const words = matches.map((match) => match[0].toUpperCase());
  const kinds = matches.map((match, index) => {
    const neighbours = text.charAt(match.index - 1) + text.charAt(match.index + match[0].length);
    return classifyToken(words, index, /\d/u.test(neighbours));
  });
  return { words, kinds };
}

function readSingleWord(word: string): string[] {
  if (word === 'O' || word === 'OH') return ['0', 'O'];
  const character = LETTER_NAMES[word] ?? HOMOPHONES[word] ?? SPOKEN_SYMBOLS[word];
  return character === undefined || character === word ? [word] : [character, word];
}

function readRepetition(words: readonly string[], index: number): Reading[] {
  const count = REPEAT_COUNTS[words[index] ?? ''];
  const operand = words[index + 1];
  if (count === undefined || operand === undefined) return [];
  const [number] = readNumber([operand], 0);
  return (number === undefined ? readSingleWord(operand) : [number.text])
    .filter((text) => text.length === 1)
    .map((text) => ({ text: text.repeat(count), endIndex: index + 2 }));
}

/** Returns each piece of a code that the words from `index` can stand for, most likely first. */
export function getReadings(words: readonly string[], index: number): Reading[] {
  const word = words[index];
  if (word === undefined) return [];
  const readings = [...readRepetition(words, index), ...readNumber(words, index)];
  const singleWordReadings = readSingleWord(word)
    .filter((text) => !readings.some((reading) => reading.text === text))
    .map((text) => ({ text, endIndex: index + 1 }));
  return [...readings, ...singleWordReadings];
}
