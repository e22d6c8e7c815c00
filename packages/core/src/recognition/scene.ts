import type { ImageSize } from '@buscue/types';

import { getRouteCodeKey } from '../route-code';
import { findReadings, isPlateLine, type Reading } from './readings';
import { isJoinedCodeList, isWord } from './text-shapes';
import { tokenizeViews, type TokenizedLine } from './tokens';
import type { View } from './view';

/** The text of all views of one frame, in frame coordinates and sorted by kind. */
export interface Scene {
  frameSize: ImageSize;
  /** The comparison keys of the stop's codes. Empty when no stop is known. */
  stopKeys: string[];
  lines: TokenizedLine[];
  readings: Reading[];
  /** Lines that run several of the stop's codes together. */
  routeLists: TokenizedLine[];
  /** Number plates and fleet numbers. */
  plates: TokenizedLine[];
  /** Lines with a word: destinations, but also stop names and adverts. */
  names: TokenizedLine[];
}

/** Scripts that the model does not know still come back as letters, with a low score. */
export const MIN_WORD_SCORE = 0.4;
export const MIN_NUMBER_SCORE = 0.6;

export function buildScene(views: readonly View[], stopRouteCodes: readonly string[]): Scene {
  const stopKeys = stopRouteCodes.map(getRouteCodeKey).filter((key) => key !== '');
  const lines = tokenizeViews(views);
  const routeLists = lines.filter((line) => isJoinedCodeList(line.text, stopKeys));
  const plates = lines.filter(
    (line) =>
      line.score >= MIN_NUMBER_SCORE &&
      isPlateLine(line) &&
      !stopKeys.includes(getRouteCodeKey(line.text)) &&
      !routeLists.includes(line),
  );
  return {
    frameSize: views[0]?.outputSize ?? { width: 0, height: 0 },
    stopKeys,
    lines,
    readings: findReadings(lines, stopRouteCodes),
    routeLists,
    plates,
    names: lines.filter((line) => line.score >= MIN_WORD_SCORE && isWord(line.text)),
  };
}
