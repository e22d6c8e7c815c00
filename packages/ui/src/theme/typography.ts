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

/** Upper bounds of a glyph's width in the route code face, in ems. */
function getGlyphWidthEm(glyph: string): number {
  if (/[^ -ɏ]|[MWm]/u.test(glyph)) return 1;
  return /[A-Z]/.test(glyph) ? 0.76 : 0.66;
}

/** Returns the largest font size, up to `maxSize`, at which each word of `code` fits `width`. */
export function fitRouteCodeSize(code: string, width: number, maxSize: number): number {
  const measureEm = (text: string) =>
    [...text].reduce((sum, glyph) => sum + getGlyphWidthEm(glyph), 0);
  const longestWordEm = Math.max(...code.split(/\s+/).map(measureEm));
  // A code of several words takes about two lines rather than one line a word.
  const lineEm = Math.max(longestWordEm, measureEm(code) / 2);
  return Math.max(TEXT_VARIANTS.routeCode.size, Math.min(maxSize, Math.floor(width / lineEm)));
}
