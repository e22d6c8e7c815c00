const CARDINALS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred';
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth ' +
  'fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth thirtieth fortieth ' +
  'fiftieth sixtieth seventieth eightieth ninetieth hundredth';

/** Both word lists count from 1 to 20, and then in tens to 100. */
function mapWordsToValues(wordList: string): Map<string, number> {
  return new Map(
    wordList.split(' ').map((word, index) => [word, index < 20 ? index + 1 : (index - 17) * 10]),
  );
}

const CARDINAL_VALUES = mapWordsToValues(CARDINALS);
const ORDINAL_VALUES = mapWordsToValues(ORDINALS);

export interface NumberPhrase {
  value: number;
  isOrdinal: boolean;
  wordCount: number;
}

function getWordValue(word = ''): number | undefined {
  return CARDINAL_VALUES.get(word) ?? ORDINAL_VALUES.get(word);
}

/** Returns the value of `total` followed by `next`, or null when `next` starts another number. */
function combineValues(total: number, next: number): number | null {
  if (total < 10 && next === 100) return total * 100;
  // "One twenty fifth" is 125th.
  if (total < 10 && next >= 10) return total * 100 + next;
  if (total % 100 === 0 && next < 100) return total + next;
  if (total % 10 === 0 && total % 100 >= 20 && next < 10) return total + next;
  return null;
}

/** Reads the number at `startIndex`: "3", "3rd", "forty fifth", "one hundred and eighth". */
export function readNumberPhrase(
  words: readonly string[],
  startIndex: number,
): NumberPhrase | null {
  const firstWord = words[startIndex] ?? '';
  const numeral = /^(\d{1,9})(st|nd|rd|th)?$/.exec(firstWord);
  if (numeral) return { value: Number(numeral[1]), isOrdinal: !!numeral[2], wordCount: 1 };

  const firstValue = getWordValue(firstWord);
  if (firstValue === undefined) return null;

  let phrase = { value: firstValue, isOrdinal: ORDINAL_VALUES.has(firstWord), wordCount: 1 };
  while (!phrase.isOrdinal) {
    const index = startIndex + phrase.wordCount;
    const hasConjunction = words[index - 1] === 'hundred' && words[index] === 'and';
    const nextWord = words[hasConjunction ? index + 1 : index] ?? '';
    const nextValue = getWordValue(nextWord);
    const value = nextValue === undefined ? null : combineValues(phrase.value, nextValue);
    if (value === null) break;
    phrase = {
      value,
      isOrdinal: ORDINAL_VALUES.has(nextWord),
      wordCount: phrase.wordCount + (hasConjunction ? 2 : 1),
    };
  }
  return phrase;
}

export function formatOrdinal(value: number): string {
  const isTeen = value % 100 >= 11 && value % 100 <= 13;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][value % 10] ?? 'th');
  return `${value}${suffix}`;
}
