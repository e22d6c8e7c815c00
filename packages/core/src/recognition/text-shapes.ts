/** Predicates on text that is NFKC-normalised and upper case. */

/** Shorter runs of letters are as often a route suffix or part of a plate. */
const MIN_WORD_LENGTH = 4;
const IDEOGRAPH_OR_SYLLABLE = /[\u3040-\u9fff\uac00-\ud7af]/gu;

/** True for text with enough letters to be a name. An ideograph counts as two. */
export function isWord(text: string): boolean {
  const runs = text.replace(IDEOGRAPH_OR_SYLLABLE, 'AA').match(/\p{L}+/gu) ?? [];
  return runs.some((run) => run.length >= MIN_WORD_LENGTH);
}

/** True for the common forms of a route code: `7`, `720`, `720A`, `N13`, `BX40`, `3-26E`. */
export function hasRouteCodeShape(text: string): boolean {
  return /^(?:[A-Z]{0,2}\d{1,2}|[A-Z]?\d{3}|\d-\d{2})[A-Z]?$/.test(text);
}

/** True for a line that is a number plate or a fleet number: `BX04 MZJ`, `16-2295`, `8412`. */
export function isVehicleId(lineText: string): boolean {
  const characters = lineText.replace(/[^A-Z\d]/g, '');
  return (
    characters.length >= 4 &&
    characters.length <= 9 &&
    /\d.*\d/.test(characters) &&
    !/[A-Z]{5}|[:/]/.test(lineText) &&
    !hasRouteCodeShape(lineText)
  );
}

/** True for the last column of a departure board: `5 min`, `12:45`, `Due`. */
export function hasDepartureTime(lineText: string): boolean {
  return /\d ?(?:MINS?|MINUT\w*|分|분)(?![A-Z])|\d:[0-5]\d|\bDUE$/.test(lineText);
}

const STOP_LABEL =
  /BUS ?STOP(?!P)|^STOP(?![A-Z])|STOP ?(?:ID|NO|#|\d)|PARAD[AE]RO|PARADA|PARAGEM|ARR[EÊ]T|HALTE|FERMATA|PRZYSTANEK|[公巴][交车車士]站|バス停|정류[장소]/;

/** True for the words that mark a stop's own sign. */
export function hasStopLabel(lineText: string): boolean {
  return STOP_LABEL.test(lineText);
}

/** True for a word that makes the number before it a quantity or a street. */
export function isUnit(text: string): boolean {
  return /^(?:MINS?|MINUT\w*|KM|KM\/H|MPH|MILES?|HOURS?|HRS?|AM|PM|ST|STREET|AVE?|AVENUE)$/.test(
    text,
  );
}

/** True for a word that makes the number after it a location. */
export function isLocationLabel(text: string): boolean {
  return /^(?:STOP|STAND|BAY|PLATFORM|GATE|TERMINAL|PIER|ZONE|EXIT|SECTOR)$/.test(text);
}

/** Shorter text is too often several short codes by chance. */
const MIN_JOINED_LIST_LENGTH = 4;

/** True for a line made of several of `keys`, with or without separators: `105106147`. */
export function isJoinedCodeList(lineText: string, keys: readonly string[]): boolean {
  const text = lineText.replace(/[\s,/·]/g, '');
  const codeEnds = new Set([0]);
  for (const offset of codeEnds) {
    for (const key of keys) if (text.startsWith(key, offset)) codeEnds.add(offset + key.length);
  }
  return text.length >= MIN_JOINED_LIST_LENGTH && codeEnds.has(text.length) && !keys.includes(text);
}

export function isFleetNumber(lineText: string): boolean {
  return /^\d{4,6}$/.test(lineText);
}

export function isSpeedLimit(text: string): boolean {
  return /^(?:[1-9][05]|1[0-3]0)$/.test(text);
}
