import type { Box } from './box';
import { isWord } from './text-shapes';
import { getSpanBox, type TextLine, type View } from './view';

/** Normalised, upper-case text at a position in the frame. */
export interface PlacedText {
  text: string;
  score: number;
  box: Box;
  viewIndex: number;
}

export interface Token extends PlacedText {
  /** True when no space separates it from a word, so that it may have lost a letter to the word. */
  isJoined: boolean;
}

export interface SceneLine extends PlacedText {
  tokens: Token[];
}

/** Punctuation stays inside a token, so that `3.20`, `12:45` and `M15-SBS` are never split. */
const TOKEN = /[^\s>»→|]+/gu;
const LETTER_RUN = /(\p{L}+)/u;
/** The capital that starts a capitalised word: the `C` of `720ACentral`. */
const CAPITALISED_WORD_START = /(\d\p{Lu}?)(\p{Lu}\p{Ll}{3})/gu;
/** The end of a lower-case word: the `l` of `CentralX80`. */
const LOWER_CASE_WORD_END = /(\p{Ll}{3})(\p{Lu}?\d)/gu;

/** OCR drops spaces. Letter case shows where they were, and `路` only means "route". */
function restoreSpaces(text: string): string {
  return text
    .replace(CAPITALISED_WORD_START, '$1 $2')
    .replace(LOWER_CASE_WORD_END, '$1 $2')
    .replace(/(\d)路/gu, '$1 ');
}

/** Splits `700CABRAL` into `700` and `CABRAL`, and leaves `720A` and `BX04MZJ` whole. */
function splitJoinedWords(text: string): string[] {
  if (!/\d/.test(text)) return [text];
  const parts = [''];
  for (const run of text.split(LETTER_RUN)) {
    if (isWord(run)) parts.push(run, '');
    else parts[parts.length - 1] += run;
  }
  return parts.filter((part) => part !== '');
}

function placeLine(view: View, line: TextLine, viewIndex: number): SceneLine {
  const text = restoreSpaces(line.text.normalize('NFKC')).toUpperCase().trim();
  const placeText = (part: string, offset: number): PlacedText => ({
    text: part,
    score: line.score,
    box: getSpanBox(view, line, offset / text.length, (offset + part.length) / text.length),
    viewIndex,
  });

  const tokens: Token[] = [];
  for (const match of text.matchAll(TOKEN)) {
    const parts = splitJoinedWords(match[0]);
    let offset = match.index;
    for (const part of parts) {
      tokens.push({ ...placeText(part, offset), isJoined: parts.length > 1 });
      offset += part.length;
    }
  }
  return { ...placeText(text, 0), tokens };
}

/** Returns the lines of all views in frame coordinates. Text seen in two views appears twice. */
export function buildScene(views: readonly View[]): SceneLine[] {
  return views.flatMap((view, viewIndex) =>
    view.lines
      .filter((line) => line.text.trim() !== '')
      .map((line) => placeLine(view, line, viewIndex)),
  );
}
