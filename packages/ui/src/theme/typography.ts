import { SPACE } from './metrics';
import { measureWidthEm } from './text-width';

export const FONT_FAMILIES = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
  /** 0 and O, and 1 and I, differ in this face. */
  routeCode: 'AtkinsonHyperlegibleNext_800ExtraBold',
} as const;

export const TEXT_VARIANTS = {
  supporting: { size: 16, family: 'regular' },
  supportingBold: { size: 16, family: 'bold' },
  body: { size: 18, family: 'regular' },
  bodyBold: { size: 18, family: 'bold' },
  lead: { size: 20, family: 'regular' },
  heading: { size: 20, family: 'bold' },
  subtitle: { size: 24, family: 'bold' },
  title: { size: 28, family: 'bold' },
  figure: { size: 64, family: 'bold' },
  routeCode: { size: 26, family: 'routeCode' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_TEXT_SCALE = 2;
const BODY_SIZE = TEXT_VARIANTS.body.size;

/**
 * Body text scales in full. Larger text gains the same number of points as body text, as the
 * systems' own scaling does, so that a word of a title still fits a small phone.
 */
export function scaleFontSize(size: number, textScale: number): number {
  return Math.round(size + (textScale - 1) * Math.min(size, BODY_SIZE));
}

/** The screen's margins, and a card's padding and border. */
const CARD_INSET = 2 * (SPACE.margin + SPACE.lg + 1);

/**
 * Like `scaleFontSize`, but a heading shrinks until its longest word fits a card, which reads
 * better than a broken word. It stays at least as large as the smallest text at `textScale`.
 */
export function fitFontSize(text: string, size: number, textScale: number, screenWidth: number) {
  const scaledSize = scaleFontSize(size, textScale);
  if (size <= BODY_SIZE) return scaledSize;
  const longestWordEm = Math.max(...text.split(/[\s/-]/).map(measureWidthEm));
  const fittingSize = Math.floor((screenWidth - CARD_INSET) / longestWordEm);
  const minSize = scaleFontSize(TEXT_VARIANTS.supporting.size, textScale);
  return Math.max(minSize, Math.min(scaledSize, fittingSize));
}
