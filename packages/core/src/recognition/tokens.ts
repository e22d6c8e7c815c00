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
  /** True when it touches a side of its view, beyond which it may continue. */
  isClipped: boolean;
  lineBox: Box;
}

export interface TokenizedLine extends PlacedText {
  tokens: Token[];
}

/** Punctuation stays inside a token, so that `3.20`, `12:45` and `M15-SBS` are never split. */
const TOKEN = /[^\s>»→|]+/gu;
const LETTER_RUN = /(\p{L}+)/u;

// The model confuses the cases of letters whose two forms look alike, such as c and C, and l with
// 1. Only the other lower-case letters show where a word starts or ends.
/** Between `720A` and `Central`, or between `720` and `Central`. */
const CAPITALISED_WORD_START = /(\d\p{Lu}?)(\p{Lu}[abd-jmnqrt]\p{Ll}{2})/gu;
/** Between `Station` and `X80`. */
const LOWER_CASE_WORD_END = /(\p{Ll}{2}[abd-hjmnqrt])(\p{Lu}?\d)/gu;

/** The room that part of another character needs in order to be detected. */
const SIDE_MARGIN = { textHeights: 0.3, maxViewWidths: 0.03 };

/** Selection compares every pair of lines. A timetable's small print would stall the phone. */
const MAX_LINES_PER_VIEW = 100;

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

function touchesSide(box: Box, { region }: View): boolean {
  const margin = Math.min(
    box.height * SIDE_MARGIN.textHeights,
    region.width * SIDE_MARGIN.maxViewWidths,
  );
  const reach = box.width / 2 + margin;
  return box.x - reach < region.x || box.x + reach > region.x + region.width;
}

function tokenizeLine(view: View, line: TextLine, viewIndex: number): TokenizedLine {
  const text = restoreSpaces(line.text.normalize('NFKC')).toUpperCase().trim();
  const placeText = (part: string, offset: number): PlacedText => ({
    text: part,
    score: line.score,
    box: getSpanBox(view, line, offset / text.length, (offset + part.length) / text.length),
    viewIndex,
  });

  const wholeLine = placeText(text, 0);
  const tokens: Token[] = [];
  for (const match of text.matchAll(TOKEN)) {
    const parts = splitJoinedWords(match[0]);
    let offset = match.index;
    for (const part of parts) {
      const placed = placeText(part, offset);
      const isClipped = touchesSide(placed.box, view);
      tokens.push({ ...placed, isJoined: parts.length > 1, isClipped, lineBox: wholeLine.box });
      offset += part.length;
    }
  }
  return { ...wholeLine, tokens };
}

function keepTallestLines(lines: TokenizedLine[]): TokenizedLine[] {
  if (lines.length <= MAX_LINES_PER_VIEW) return lines;
  return [...lines]
    .sort((first, second) => second.box.height - first.box.height)
    .slice(0, MAX_LINES_PER_VIEW);
}

/** Returns the lines of all views in frame coordinates. Text seen in two views appears twice. */
export function tokenizeViews(views: readonly View[]): TokenizedLine[] {
  return views.flatMap((view, viewIndex) =>
    keepTallestLines(
      view.lines
        .filter((line) => line.text.trim() !== '')
        .map((line) => tokenizeLine(view, line, viewIndex)),
    ),
  );
}
