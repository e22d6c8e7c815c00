import type { TextLine } from './view';

/** A shorter word starts other words too often by chance. */
const MIN_WORD_LENGTH = 4;
const DIGIT_AND_LETTERS = /(\d)(\p{L}+)/gu;

/** A view can end in the middle of the word, or run on into the next one. */
function startsWithWord(letters: string, words: readonly string[]): boolean {
  const text = letters.toUpperCase();
  return (
    text.length >= MIN_WORD_LENGTH &&
    words.some((word) => text.startsWith(word) || word.startsWith(text))
  );
}

function separateWord(digit: string, letters: string, words: readonly string[]): string {
  const hasNoSuffix = startsWithWord(letters, words);
  const hasSuffix = startsWithWord(letters.slice(1), words);
  if (hasNoSuffix === hasSuffix) return digit + letters;
  return hasSuffix ? `${digit}${letters[0]} ${letters.slice(1)}` : `${digit} ${letters}`;
}

/**
 * Restores the space that OCR drops between a code and an upper-case destination. By itself
 * `720ACENTRAL` may be route 720 or 720A; the words of the stop's destinations tell which.
 */
export function restoreDestinationSpaces(
  lines: readonly TextLine[],
  stopDestinations: readonly string[],
): TextLine[] {
  const words = (
    stopDestinations
      .join(' ')
      .toUpperCase()
      .match(/\p{L}+/gu) ?? []
  ).filter((word) => word.length >= MIN_WORD_LENGTH);
  return lines.map((line) => ({
    ...line,
    text: line.text.replace(DIGIT_AND_LETTERS, (_match, digit: string, letters: string) =>
      separateWord(digit, letters, words),
    ),
  }));
}
