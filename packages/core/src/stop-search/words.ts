/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u0652]/g;

/** Splits `text` into lower-case words. Accents and inner apostrophes stay, and `&` is a word. */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .replace(/[‘’ʼʻ`´]/g, "'")
    .normalize('NFKC')
    .toLowerCase();
  return normalizedText.match(/[\p{L}\p{M}\p{N}]+(?:'[\p{L}\p{M}]+)*|&/gu) ?? [];
}

/** Removes the accents and apostrophes that a rider may omit. */
export function foldWord(word: string): string {
  if (/^[a-z0-9]*$/.test(word)) return word;
  return word
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .replace(/'/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
