import { getContrastRatio } from '@buscue/ui/src/theme/test-support/contrast';

import type { Box, ColorMeasurement, LayoutMeasurement, Rgba } from './measurement.types';

const MIN_TARGET_SIZE = 56;
const MIN_CONTRAST_RATIO = 7;
/** Covers the rounding of subpixel layout. */
const TOLERANCE = 1;
/** The screen's margins, and a card's padding and border. A narrower word fits inside any card. */
const CARD_INSET = 2 * (20 + 16 + 1);
const WHITE: Rgba = [255, 255, 255, 1];

export interface Violation {
  audit:
    'truncation' | 'overlap' | 'broken-word' | 'horizontal-scroll' | 'target-size' | 'contrast';
  detail: string;
}

function containsBox(outer: Box, inner: Box): boolean {
  const excess = Math.max(
    outer.left - inner.left,
    outer.top - inner.top,
    inner.right - outer.right,
    inner.bottom - outer.bottom,
  );
  return excess <= TOLERANCE;
}

function intersectsBox(a: Box, b: Box): boolean {
  const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return width > TOLERANCE && height > TOLERANCE;
}

function findTruncation({ texts, placeholders }: LayoutMeasurement): string[] {
  return [
    ...texts.filter(({ lines, containers }) =>
      lines.some((line) => containers.some((container) => !containsBox(container, line))),
    ),
    ...placeholders.filter(({ width, availableWidth }) => width > availableWidth),
  ].map(({ text }) => text);
}

function findOverlaps({ texts }: LayoutMeasurement): string[] {
  return texts.flatMap((first, index) =>
    texts
      .slice(index + 1)
      .filter(({ layer }) => layer === first.layer)
      .filter(({ lines }) => lines.some((a) => first.lines.some((b) => intersectsBox(a, b))))
      .map((second) => `"${first.text}" and "${second.text}"`),
  );
}

function findBrokenWords({ texts, viewportWidth }: LayoutMeasurement): string[] {
  return texts
    .flatMap(({ brokenWords }) => brokenWords)
    .filter(({ width }) => width <= viewportWidth - CARD_INSET)
    .map(({ word }) => word);
}

function findHorizontalScroll({ horizontalOverflow }: LayoutMeasurement): string[] {
  return horizontalOverflow > TOLERANCE ? [`${horizontalOverflow} pt too wide`] : [];
}

function findSmallTargets({ targets }: LayoutMeasurement): string[] {
  return targets
    .filter(({ width, height }) => Math.round(Math.min(width, height)) < MIN_TARGET_SIZE)
    .map(({ label, width, height }) => `"${label}" is ${width} by ${height}`);
}

function toViolations(audit: Violation['audit'], details: string[]): Violation[] {
  return details.map((detail) => ({ audit, detail }));
}

export function auditLayout(layout: LayoutMeasurement): Violation[] {
  return [
    ...toViolations('truncation', findTruncation(layout)),
    ...toViolations('overlap', findOverlaps(layout)),
    ...toViolations('broken-word', findBrokenWords(layout)),
    ...toViolations('horizontal-scroll', findHorizontalScroll(layout)),
    ...toViolations('target-size', findSmallTargets(layout)),
  ];
}

function blendColor(below: Rgba, above: Rgba): Rgba {
  const mix = (index: 0 | 1 | 2) => above[index] * above[3] + below[index] * (1 - above[3]);
  return [mix(0), mix(1), mix(2), 1];
}

export function auditContrast(colors: ColorMeasurement[]): Violation[] {
  const details = colors.flatMap(({ text, color, backgrounds }) => {
    const background = backgrounds.reduceRight(blendColor, WHITE);
    const ratio = getContrastRatio(blendColor(background, color), background);
    return ratio < MIN_CONTRAST_RATIO ? [`"${text}" has ${ratio.toFixed(2)}:1`] : [];
  });
  return toViolations('contrast', details);
}
