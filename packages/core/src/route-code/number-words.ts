/** One way to interpret the words from some index up to, but excluding, `endIndex`. */
export interface Reading {
  text: string;
  endIndex: number;
}

interface Cardinal {
  value: number;
  endIndex: number;
}

const BELOW_TWENTY =
  'ZERO ONE TWO THREE FOUR FIVE SIX SEVEN EIGHT NINE TEN ELEVEN TWELVE THIRTEEN FOURTEEN FIFTEEN SIXTEEN SEVENTEEN EIGHTEEN NINETEEN';
const TENS = 'TWENTY THIRTY FORTY FIFTY SIXTY SEVENTY EIGHTY NINETY';

const WORD_VALUES: ReadonlyMap<string, number> = new Map([
  ...BELOW_TWENTY.split(' ').map((word, index) => [word, index] as const),
  ...TENS.split(' ').map((word, index) => [word, (index + 2) * 10] as const),
  ['NOUGHT', 0],
]);

/** In descending order. */
const SCALES = [
  { word: 'THOUSAND', factor: 1000 },
  { word: 'HUNDRED', factor: 100 },
];

export function isNumberWord(word: string): boolean {
  return WORD_VALUES.has(word) || SCALES.some((scale) => scale.word === word);
}

function readBelowHundred(words: readonly string[], index: number): Cardinal[] {
  const word = words[index] ?? '';
  if (/^[1-9]\d?$/u.test(word)) return [{ value: Number(word), endIndex: index + 1 }];
  const value = WORD_VALUES.get(word);
  if (value === undefined) return [];

  const singleWord = { value, endIndex: index + 1 };
  const units = WORD_VALUES.get(words[index + 1] ?? '') ?? 0;
  const isCompound = value >= 20 && units >= 1 && units <= 9;
  return isCompound ? [{ value: value + units, endIndex: index + 2 }, singleWord] : [singleWord];
}

function readCardinal(words: readonly string[], index: number, scales: typeof SCALES): Cardinal[] {
  const [scale, ...smallerScales] = scales;
  if (scale === undefined) return readBelowHundred(words, index);

  const implicitOne = { value: 1, endIndex: words[index] === 'A' ? index + 1 : index };
  const scaled = [...readBelowHundred(words, index), implicitOne]
    .filter(({ endIndex }) => words[endIndex] === scale.word)
    .flatMap((multiplier) => {
      const base = { value: multiplier.value * scale.factor, endIndex: multiplier.endIndex + 1 };
      const remainderIndex = words[base.endIndex] === 'AND' ? base.endIndex + 1 : base.endIndex;
      const sums = readCardinal(words, remainderIndex, smallerScales)
        .filter(({ value }) => value > 0 && value < scale.factor)
        .map(({ value, endIndex }) => ({ value: base.value + value, endIndex }));
      return [...sums, base];
    });
  return scaled.length > 0 ? scaled : readCardinal(words, index, smallerScales);
}

/**
 * Returns the numbers that can start at `index` of the upper-case `words`, most likely first.
 * "twenty one" gives 21 and then 20, because the rider may mean route 201.
 */
export function readNumber(words: readonly string[], index: number): Reading[] {
  return readCardinal(words, index, SCALES).map(({ value, endIndex }) => ({
    text: String(value),
    endIndex,
  }));
}
