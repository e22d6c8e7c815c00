import { COMPASS_ABBREVIATIONS, STREET_ABBREVIATIONS } from './abbreviations';

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/u));
}

const OTHER_ABBREVIATIONS: Readonly<Record<string, string>> = {
  "INT'L": 'International',
  JR: 'Junior',
  STA: 'Station',
  NB: 'northbound',
  EB: 'eastbound',
  SB: 'southbound',
  WB: 'westbound',
};

/** What a street abbreviation means when it precedes a person's name. */
const TITLES: Readonly<Record<string, string>> = { ST: 'Saint', DR: 'Doctor' };

/** These identify "St" as a title in the middle of a name, as in "Downtown St Paul". */
const SAINT_NAME =
  /^(ALBAN|ANDREW|ANNE?|ANTHONY|CATHERINE|CHARLES|CLAIR|EDMUND|FRANCIS|GEORGE|HELEN|JAMES|JOHN|JOSEPH|LOUIS|LUKE|MARK|MARY|MICHAEL|NICHOLAS|PATRICK|PAUL|PETER|PETERSBURG|THOMAS|VINCENT)('?S)?$/u;

const STREET_TYPES = createWordSet(
  'Alley Avenue Boulevard Circle Court Drive Highway Lane Parkway Place Road Street Terrace Way',
);

/** A letter beside one of these nouns is a label ("Bay E", "E Line"), not a compass point. */
const LABEL_NOUNS = createWordSet(
  'Bay Building Entrance Exit Gate Line Lot Platform Route Stand Stop Terminal Zone',
);

/** These follow a complete street name, as in "E St Station". */
const FACILITY_NOUNS = createWordSet('Bridge Station Stop Terminal Transit');

const CONJUNCTIONS = createWordSet('and at of to via');

/** Separates the streets and places within one name. The group keeps the separators in a split. */
const SEGMENT_SEPARATOR = /(\s(?:and|at|of|to|via)\s|[,()]|(?<=\p{L}{2})-(?=\p{L}{2}))/iu;

function getWordKey(word: string): string {
  return word.toUpperCase().replace(/\.$/u, '').replace(/’/gu, "'");
}

function capitalizeWord(word: string): string {
  return word.toLowerCase().replace(/\p{L}/u, (letter) => letter.toUpperCase());
}

function isWordIn(nouns: ReadonlySet<string>, word: string | undefined): boolean {
  if (word === undefined) return false;
  const key = getWordKey(word);
  return nouns.has(STREET_ABBREVIATIONS[key] ?? OTHER_ABBREVIATIONS[key] ?? capitalizeWord(key));
}

function isCompassPoint(word: string): boolean {
  return getWordKey(word) in COMPASS_ABBREVIATIONS;
}

function isProperName(word: string | undefined): word is string {
  return (
    word !== undefined &&
    /^\p{L}/u.test(word) &&
    !isCompassPoint(word) &&
    !(getWordKey(word) in OTHER_ABBREVIATIONS) &&
    !isWordIn(FACILITY_NOUNS, word)
  );
}

function isTitleAt(words: readonly string[], index: number): boolean {
  const nextWord = words[index + 1];
  if (!isProperName(nextWord)) return false;
  if (words.slice(0, index).every(isCompassPoint)) return true;
  return getWordKey(words[index] ?? '') === 'ST' && SAINT_NAME.test(getWordKey(nextWord));
}

/** Tells "N Harbor Dr" and "Dexter Ave N" from "N St", "Avenue N", "Bay N" and a middle initial. */
function isCompassLetterAt(words: readonly string[], index: number): boolean {
  const previousWord = words[index - 1];
  const nextWord = words[index + 1];
  if (previousWord === undefined) {
    if (nextWord === undefined) return false;
    if (isWordIn(LABEL_NOUNS, nextWord)) return words.length > 2;
    return !isWordIn(STREET_TYPES, nextWord) || isProperName(words[index + 2]);
  }
  if (isWordIn(STREET_TYPES, previousWord)) {
    return words.slice(0, index - 1).some((word) => !isCompassPoint(word));
  }
  return nextWord === undefined && !isWordIn(LABEL_NOUNS, previousWord);
}

function expandAbbreviation(words: readonly string[], index: number): string | undefined {
  const word = words[index] ?? '';
  const key = getWordKey(word);
  if (key in COMPASS_ABBREVIATIONS) {
    // In lower or mixed case, "e" and "Se" are words of other languages.
    const isCandidate = word.startsWith(key) || words.some((item) => isWordIn(STREET_TYPES, item));
    const isCompass = isCandidate && (key.length > 1 || isCompassLetterAt(words, index));
    return isCompass ? COMPASS_ABBREVIATIONS[key] : undefined;
  }
  if (key in TITLES && isTitleAt(words, index)) return TITLES[key];
  // A lone abbreviation is not a street type: "Hartford, CT".
  return OTHER_ABBREVIATIONS[key] ?? (words.length > 1 ? STREET_ABBREVIATIONS[key] : undefined);
}

/** Speech engines spell out upper-case words, which is right only for initialisms. */
function normalizeCase(word: string, isUpperCaseName: boolean): string {
  if (/^\d+(ST|ND|RD|TH)$/iu.test(word)) return word.toLowerCase();
  if (word !== word.toUpperCase() || /\d|\.\p{L}/u.test(word)) return word;
  const isInitialism = /^([B-DF-HJ-NP-TV-XZ]+|[IVX]+)\.?$/u.test(word);
  return !isInitialism && (isUpperCaseName || word.length > 4) ? capitalizeWord(word) : word;
}

function formatSegment(segment: string, isUpperCaseName: boolean): string {
  if (CONJUNCTIONS.has(segment.trim().toLowerCase())) return segment.toLowerCase();
  const words = segment.match(/\S+/gu) ?? [];
  let index = -1;
  return segment.replace(/\S+/gu, (word) => {
    index += 1;
    return expandAbbreviation(words, index) ?? normalizeCase(word, isUpperCaseName);
  });
}

function replaceSymbols(name: string): string {
  return name
    .replace(/\bP ?& ?R\b/gu, 'Park and Ride')
    .replace(/&|\s[+/]\s|(?<!\d)\/|\/(?!\d)/gu, ' and ')
    .replace(/@/gu, ' at ')
    .replace(/\s[-–—]\s/gu, ', ')
    .replace(/\s+/gu, ' ')
    .trim();
}

/** Returns a stop name or destination in whole words, for speech and accessibility labels. */
export function formatSpokenName(name: string): string {
  // A name of up to three capitals is an initialism, such as "UTC".
  const isUpperCaseName = name.length > 3 && name === name.toUpperCase();
  return replaceSymbols(name)
    .split(SEGMENT_SEPARATOR)
    .map((segment) => formatSegment(segment, isUpperCaseName))
    .join('');
}
