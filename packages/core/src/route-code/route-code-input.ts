import { getRouteCodeKey } from './route-code-key';

const MAX_ROUTE_CODE_LENGTH = 6;

/** Longer input is rejected unread. It exceeds any route's long name and any spoken request. */
export const MAX_INPUT_LENGTH = 200;

export const TOO_LONG_MESSAGE = `That is too long. A bus number has up to ${MAX_ROUTE_CODE_LENGTH} characters.`;

const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes every script's digits as an unbroken sequence from 0 to 9. */
function convertDigitToAscii(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Converts digits, dashes and quotation marks to ASCII, and removes invisible characters. */
export function normalizeCharacters(text: string): string {
  if (/^[ -~]*$/u.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/(?![0-9])\p{Nd}/gu, convertDigitToAscii)
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[“”„]/gu, '"')
    .replace(/[‘’]/gu, "'");
}

/** Returns a key that is the same for a feed's code and for any keyboard's way of typing it. */
export function getSearchKey(text: string): string {
  return getRouteCodeKey(normalizeCharacters(text));
}

/** Returns the reason, in the rider's words, why `key` is not a route code; null when it is one. */
export function getRouteCodeError(key: string): string | null {
  if (/[^\p{L}\p{M}\p{N}-]/u.test(key)) {
    return 'A bus number has only letters, digits and hyphens.';
  }
  if (Array.from(key).length > MAX_ROUTE_CODE_LENGTH) return TOO_LONG_MESSAGE;
  return /[\p{L}\p{N}]/u.test(key) ? null : 'A bus number needs a letter or a digit.';
}
