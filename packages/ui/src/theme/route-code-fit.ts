import { measureWidthEm } from './text-width';
import { TEXT_VARIANTS } from './typography';

export const ROUTE_CODE_LINE_HEIGHT = 1.15;
/** From the face's ascent to its descent, in ems. */
const FACE_HEIGHT_EM = 1.3;

/** Returns the width of the longest line, and the line count, when `code` takes one or two lines. */
function measureLines(code: string): { widthEm: number; lineCount: number } {
  const words = code.trim().split(/\s+/);
  const widthsEm = words.map((_, index) =>
    Math.max(
      measureWidthEm(words.slice(0, index).join(' ')),
      measureWidthEm(words.slice(index).join(' ')),
    ),
  );
  return { widthEm: Math.min(...widthsEm), lineCount: Math.min(2, words.length) };
}

/**
 * Returns the largest font size, up to `maxSize`, at which `code` fits `width` in two lines without
 * breaking a word. It is never below the size of a badge, at which a very long code wraps further.
 */
export function fitRouteCodeSize(code: string, width: number, maxSize: number): number {
  const fittingSize = Math.min(maxSize, width / measureLines(code).widthEm);
  return Math.max(TEXT_VARIANTS.routeCode.size, Math.floor(fittingSize));
}

export interface RouteSignFit {
  fontSize: number;
  /** True when the code runs along the box's height. */
  isSideways: boolean;
}

/** Turning the phone is worth it only for a code that becomes this many times larger. */
const MIN_SIDEWAYS_GAIN = 1.2;

/** Returns the largest way to draw `code` in a box of `width` by `height`. */
export function fitRouteSign(code: string, width: number, height: number): RouteSignFit {
  const heightEm = FACE_HEIGHT_EM + (measureLines(code).lineCount - 1) * ROUTE_CODE_LINE_HEIGHT;
  const uprightSize = fitRouteCodeSize(code, width, height / heightEm);
  const sidewaysSize = fitRouteCodeSize(code, height, width / heightEm);
  const isSideways = sidewaysSize >= uprightSize * MIN_SIDEWAYS_GAIN;
  return { fontSize: isSideways ? sidewaysSize : uprightSize, isSideways };
}
