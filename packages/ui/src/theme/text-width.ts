/** Upper bounds of glyph widths in ems, for the route code face. The text face is narrower. */
const GLYPH_WIDTHS_EM: readonly [RegExp, number][] = [
  [/[ ,.ijl()'-]/, 0.39],
  [/[1Ifrt/]/, 0.47],
  [/[79]/, 0.57],
  [/[2-68a-hkn-qsuvx-z?]/, 0.645],
  [/0/, 0.67],
  [/[A-LN-VX-Zw]/, 0.78],
];
/** Covers M, W and m, and the system's fallback for other scripts. */
const WIDEST_GLYPH_EM = 1.1;

export function measureWidthEm(text: string): number {
  return [...text].reduce((sum, glyph) => {
    return sum + (GLYPH_WIDTHS_EM.find(([pattern]) => pattern.test(glyph))?.[1] ?? WIDEST_GLYPH_EM);
  }, 0);
}
