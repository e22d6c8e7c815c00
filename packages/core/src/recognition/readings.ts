import { getRouteCodeKey } from '../route-code';
import { getEnclosingBox, getHorizontalGap, isSamePosition, isSameRow } from './box';
import type { TokenizedLine, Token } from './tokens';
import { hasRouteCodeShape, isLocationLabel, isUnit, isVehicleId, isWord } from './text-shapes';

/** A possible route code in one view. `text` is its comparison key. */
export interface Reading extends Token {
  /** The stop's code as the feed writes it, or null when the stop has no such route. */
  stopCode: string | null;
  /** True when O was taken for 0, or I for 1. */
  isCorrected: boolean;
  /** True when the text around it may be more of the same number. */
  isFragment: boolean;
  /** True when a single letter adjoins it, as in `720 A`. Implies `isFragment`. */
  hasAffix: boolean;
}

/** `M15 SBS` and `C Line` are several tokens. */
const MAX_CODE_TOKEN_COUNT = 3;
/** In text heights. The characters of one code stand closer together than this. */
const MAX_CHARACTER_GAP = 0.35;
const MIN_FRAGMENT_SCORE = 0.5;
/** A suffix letter may be set small, but the digits of one number are the same size. */
const MIN_DIGIT_HEIGHT_RATIO = 0.6;

function isSingleLetter(text: string): boolean {
  return /^[A-Z]$/.test(text);
}

function trimPunctuation(text: string): string {
  return text.replace(/^[.,:·'"([]+(?=\p{L})|^[·'"([]+|[.,:·'")\]]+$/gu, '');
}

/** A hyphen beside a letter is often left off the sign; between digits it changes the number. */
function removeLetterHyphens(key: string): string {
  return key.replace(/-(\p{L})/gu, '$1').replace(/(\p{L})-/gu, '$1');
}

/** An I at either end stays, because the edge of a sign or a pole is also read as one. */
function foldConfusableLetters(key: string): string {
  return /\d/.test(key)
    ? key.replace(/O/g, '0').replace(/(.)I(?=.)/g, (_match, before) => `${before}1`)
    : key;
}

/** Returns the stop's code that `text` spells. An exact match wins; a loose one must be unique. */
function findStopCode(text: string, stopRouteCodes: readonly string[]): string | null {
  const exactCode = stopRouteCodes.find((code) => getRouteCodeKey(code) === text);
  if (exactCode !== undefined) return exactCode;

  const getLooseKey = (key: string) => foldConfusableLetters(removeLetterHyphens(key));
  const looseKey = getLooseKey(trimPunctuation(text));
  const [code, ...otherCodes] = new Set(
    stopRouteCodes.filter((stopCode) => getLooseKey(getRouteCodeKey(stopCode)) === looseKey),
  );
  return code !== undefined && otherCodes.length === 0 ? code : null;
}

function createReading(tokens: Token[], stopRouteCodes: readonly string[]): Reading | null {
  const [first] = tokens;
  const rawText = tokens.map((token) => token.text).join('');
  // Two numbers with a space between them are two numbers.
  if (!first || /\d \d/.test(tokens.map((token) => token.text).join(' '))) return null;

  const stopCode = findStopCode(rawText, stopRouteCodes);
  const text =
    stopCode === null ? foldConfusableLetters(trimPunctuation(rawText)) : getRouteCodeKey(stopCode);
  if (stopCode === null && (tokens.length > 1 || !/\d/.test(text))) return null;

  const countLetters = (key: string) => key.match(/[OI]/g)?.length ?? 0;
  return {
    ...first,
    text,
    box: getEnclosingBox(tokens.map((token) => token.box)),
    isJoined: tokens.some((token) => token.isJoined),
    isClipped: tokens.some((token) => token.isClipped),
    stopCode,
    isCorrected: countLetters(rawText) !== countLetters(text),
    isFragment: false,
    hasAffix: false,
  };
}

/** Returns the tokens that almost touch the reading, as when `720A` is detected in two boxes. */
function findAdjoiningTokens(reading: Reading, lines: readonly TokenizedLine[]): Token[] {
  return lines
    .flatMap((line) => line.tokens)
    .filter(
      (token) =>
        token.viewIndex === reading.viewIndex &&
        token.score >= MIN_FRAGMENT_SCORE &&
        !isSamePosition(token.box, reading.box) &&
        isSameRow(token.box, reading.box) &&
        getHorizontalGap(token.box, reading.box) < reading.box.height * MAX_CHARACTER_GAP,
    );
}

function markFragment(reading: Reading, lines: readonly TokenizedLine[]): Reading {
  const adjoining = findAdjoiningTokens(reading, lines);
  const hasAffix = reading.hasAffix || adjoining.some((token) => isSingleLetter(token.text));
  const hasMoreDigits = adjoining.some(
    (token) =>
      /^\d+$/.test(token.text) && token.box.height >= reading.box.height * MIN_DIGIT_HEIGHT_RATIO,
  );
  return { ...reading, hasAffix, isFragment: reading.isFragment || hasAffix || hasMoreDigits };
}

/** Returns the longest reading that starts at `tokens[start]`, with the index after its last token. */
function readLongestCode(tokens: Token[], start: number, stopRouteCodes: readonly string[]) {
  for (let end = Math.min(tokens.length, start + MAX_CODE_TOKEN_COUNT); end > start; end -= 1) {
    const reading = createReading(tokens.slice(start, end), stopRouteCodes);
    if (reading) return { reading, end };
  }
  return { reading: null, end: start + 1 };
}

/** A clipped line is excluded, because `213 SAO` may be the start of a destination sign. */
export function isPlateLine({ text, tokens }: TokenizedLine): boolean {
  return isVehicleId(text) && !isWord(text) && !tokens.some((token) => token.isClipped);
}

function readLine(line: TokenizedLine, stopRouteCodes: readonly string[]): Reading[] {
  const isPlate = isPlateLine(line);
  const readings: Reading[] = [];
  let start = 0;
  while (start < line.tokens.length) {
    const { reading, end } = readLongestCode(line.tokens, start, stopRouteCodes);
    const previousText = trimPunctuation(line.tokens[start - 1]?.text ?? '');
    const nextText = trimPunctuation(line.tokens[end]?.text ?? '');
    if (reading && !isLocationLabel(previousText) && !isUnit(nextText)) {
      const isPartOfPlate = isPlate && end - start < line.tokens.length;
      const hasAffix = [previousText, nextText].some(isSingleLetter);
      // `마포12` is a word and a number that are joined to each other, but to nothing else.
      const isJoined =
        reading.isJoined && [start - 1, end].some((index) => line.tokens[index]?.isJoined);
      readings.push({ ...reading, isJoined, isFragment: isPartOfPlate, hasAffix });
    }
    start = end;
  }
  return readings;
}

/** Returns every one of the stop's codes in `lines`, and every other token with a digit. */
export function findReadings(
  lines: readonly TokenizedLine[],
  stopRouteCodes: readonly string[],
): Reading[] {
  return lines
    .flatMap((line) => readLine(line, stopRouteCodes))
    .map((reading) => markFragment(reading, lines));
}

export function isRouteCodeReading(reading: Reading): boolean {
  return reading.stopCode !== null || hasRouteCodeShape(reading.text);
}
