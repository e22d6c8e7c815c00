import { getRouteCodeError, getSearchKey, MAX_INPUT_LENGTH } from './route-code-input';
import { getReadings, tokenizeTranscript, type Transcript } from './transcript-tokens';

/** Whole transcripts that speech models invent for silence and that sound like a code. */
const SILENCE_TRANSCRIPTS = new Set(['YOU', 'OH', 'I', 'AND']);

interface StopCode {
  code: string;
  key: string;
  /** The ways to say the code, without punctuation. */
  spokenKeys: string[];
}

/** A range of tokens that excludes `endIndex`. */
interface Span {
  startIndex: number;
  endIndex: number;
}

interface SpanReading extends Span {
  text: string;
}

function removePunctuation(key: string): string {
  return key.replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function createStopCode(code: string): StopCode {
  const key = getSearchKey(code);
  const shortKey = getSearchKey(code.replace(/^line\s|\sline$/iu, ''));
  return { code, key, spokenKeys: [removePunctuation(key), removePunctuation(shortKey)] };
}

/** Returns whether a span may end at `edgeIndex`. `step` points out of the span. */
function isSpanBoundary({ kinds }: Transcript, edgeIndex: number, step: 1 | -1): boolean {
  let outerIndex = edgeIndex + step;
  while (kinds[outerIndex] === 'symbol') outerIndex += step;
  const outerKind = kinds[outerIndex];
  // "to" in "720 to downtown" is a word; in "bus seven to" it is a digit.
  if (kinds[edgeIndex] === 'homophone') return outerKind === undefined || outerKind === 'filler';
  // Part of a code is not a code: "seven twenty" is neither route 7 nor route 20.
  return outerKind !== 'code';
}

/** Returns the readings that continue `prefix` while some code at the stop still starts with them. */
function extendReading(
  words: readonly string[],
  prefix: SpanReading,
  stopCodes: readonly StopCode[],
): SpanReading[] {
  return getReadings(words, prefix.endIndex).flatMap(({ text, endIndex }) => {
    const reading = { startIndex: prefix.startIndex, endIndex, text: prefix.text + text };
    const spokenKey = removePunctuation(reading.text);
    const candidates = stopCodes.filter(({ spokenKeys }) =>
      spokenKeys.some((key) => key.startsWith(spokenKey)),
    );
    if (spokenKey === '' || candidates.length === 0) return [];
    return [reading, ...extendReading(words, reading, candidates)];
  });
}

function findStopCode(text: string, stopCodes: readonly StopCode[]): StopCode | undefined {
  const spokenKey = removePunctuation(text);
  return (
    stopCodes.find(({ key }) => key === text) ??
    stopCodes.find(({ key }) => key === spokenKey) ??
    stopCodes.find(({ spokenKeys }) => spokenKeys.includes(spokenKey))
  );
}

/** Returns the code at the stop that accounts for the most of the transcript. */
function matchStopCode(transcript: Transcript, stopCodes: readonly StopCode[]): string | null {
  const readings = transcript.words
    .flatMap((_, startIndex) =>
      isSpanBoundary(transcript, startIndex, -1)
        ? extendReading(transcript.words, { startIndex, endIndex: startIndex, text: '' }, stopCodes)
        : [],
    )
    .filter(({ endIndex }) => isSpanBoundary(transcript, endIndex - 1, 1));

  let best: (Span & { code: string }) | null = null;
  for (const { text, ...span } of readings) {
    const code = findStopCode(text, stopCodes)?.code;
    if (code === undefined) continue;
    // Readings of one span come most likely first, so a later one never replaces an earlier one.
    const isBetter: boolean =
      best === null ||
      (span.startIndex === best.startIndex
        ? span.endIndex > best.endIndex
        : code.length > best.code.length);
    if (isBetter) best = { ...span, code };
  }
  return best?.code ?? null;
}

/** "A" opens a code in "bus A twenty nine", and is an article in "I need a twenty nine". */
function isCodePrefix({ words, kinds }: Transcript, index: number): boolean {
  return words[index] === 'A' && kinds.slice(0, index).every((kind) => kind === 'filler');
}

function findCodeSpans(transcript: Transcript): Span[] {
  const spans: Span[] = [];
  transcript.kinds.forEach((kind, index) => {
    const lastSpan = spans[spans.length - 1];
    const isCode = kind === 'code' || isCodePrefix(transcript, index);
    if (lastSpan?.endIndex === index && (isCode || kind === 'symbol')) lastSpan.endIndex += 1;
    else if (isCode) spans.push({ startIndex: index, endIndex: index + 1 });
  });
  return spans;
}

function readMostLikelyCode(words: readonly string[]): string {
  let code = '';
  let index = 0;
  while (index < words.length) {
    const [reading] = getReadings(words, index);
    // Models write "7-20" for "seven twenty", so only a spoken dash is certain to be a hyphen.
    if (words[index] !== '-') code += reading?.text ?? '';
    index = reading?.endIndex ?? index + 1;
  }
  return code.replace(/[^\p{L}\p{M}\p{N}-]|-+$/gu, '');
}

function guessCode(transcript: Transcript): string | null {
  const { words, kinds } = transcript;
  const hasOtherWords = kinds.some(
    (kind, index) => kind === 'word' || (kind === 'homophone' && !isCodePrefix(transcript, index)),
  );
  const codes = findCodeSpans(transcript)
    .map(({ startIndex, endIndex }) => words.slice(startIndex, endIndex))
    .map(readMostLikelyCode)
    // Within a sentence, letters without a digit are more likely noise than a route.
    .filter((code) => getRouteCodeError(code) === null && (/\d/u.test(code) || !hasOtherWords));
  const longestCode = codes.reduce((best, code) => (code.length > best.length ? code : best), '');
  return longestCode === '' ? null : longestCode;
}

/**
 * Returns the route code in `transcript`: in the feed's spelling when some reading of it is among
 * `stopRouteCodes`, and otherwise the most likely valid code. Null means that no code was heard.
 */
export function parseSpokenRouteCode(
  transcript: string,
  stopRouteCodes: readonly string[],
): string | null {
  if (transcript.length > MAX_INPUT_LENGTH) return null;
  const tokens = tokenizeTranscript(transcript);
  if (tokens.words.every((word) => SILENCE_TRANSCRIPTS.has(word))) return null;
  return matchStopCode(tokens, stopRouteCodes.map(createStopCode)) ?? guessCode(tokens);
}
