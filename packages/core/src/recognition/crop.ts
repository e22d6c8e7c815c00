import type { ImageSize } from '@buscue/types';

import { getOverlapArea, type Box } from './box';
import { getRegionBox, type Crop } from './view';

/** An area of the frame that is worth a close-up. */
export interface Target {
  area: Box;
  /** The expected height of the route number, in frame pixels. */
  textHeight: number;
  /** The horizontal scale divided by the vertical scale. */
  stretch: number;
}

/**
 * Route numbers are narrow and tall. Widened, they are detected as a line of text, and a single
 * digit is no longer read rotated, which PaddleX does to a box 1.5 times as tall as it is wide.
 */
export const DEFAULT_STRETCH = 1.7;

const OUTPUT_TEXT_HEIGHT_PX = 90;
/** Detection time grows with the pixel count. This is about a third of a frame's. */
const MAX_OUTPUT_PIXEL_COUNT = 360_000;
/** The detector resamples an image whose sides are not multiples of this. */
const SIDE_STEP_PX = 32;
const MIN_SIDE_PX = 64;

const MIN_COVERED_FRACTION = 0.7;
/** Scales that differ by less than this factor give the same reading. */
const SAME_SCALE_FACTOR = 1.35;

/** Returns the part of a span that is inside `0..limit`, in whole pixels and never empty. */
function clampSpan(centre: number, length: number, limit: number) {
  const start = Math.max(0, Math.min(limit - 1, Math.round(centre - length / 2)));
  const end = Math.min(limit, Math.round(centre + length / 2));
  return { start, length: Math.max(1, end - start) };
}

function roundSide(lengthPx: number): number {
  return Math.max(MIN_SIDE_PX, Math.round(lengthPx / SIDE_STEP_PX) * SIDE_STEP_PX);
}

export function createCrop({ area, textHeight, stretch }: Target, frameSize: ImageSize): Crop {
  const { start: x, length: width } = clampSpan(area.x, area.width, frameSize.width);
  const { start: y, length: height } = clampSpan(area.y, area.height, frameSize.height);
  const scale = Math.min(
    OUTPUT_TEXT_HEIGHT_PX / textHeight,
    Math.sqrt(MAX_OUTPUT_PIXEL_COUNT / (width * height * stretch)),
  );
  return {
    region: { x, y, width, height },
    outputSize: { width: roundSide(width * scale * stretch), height: roundSide(height * scale) },
  };
}

function getScale({ region, outputSize }: Crop) {
  const vertical = outputSize.height / region.height;
  return { vertical, stretch: outputSize.width / region.width / vertical };
}

/** True when `earlier` showed most of the region of `crop`, as large and with the same stretch. */
export function isCoveredBy(crop: Crop, earlier: Crop): boolean {
  const box = getRegionBox(crop.region);
  const scale = getScale(crop);
  const earlierScale = getScale(earlier);
  const overlapArea = getOverlapArea(box, getRegionBox(earlier.region));
  return (
    overlapArea >= box.width * box.height * MIN_COVERED_FRACTION &&
    scale.vertical <= earlierScale.vertical * SAME_SCALE_FACTOR &&
    scale.stretch <= earlierScale.stretch * SAME_SCALE_FACTOR &&
    earlierScale.stretch <= scale.stretch * SAME_SCALE_FACTOR
  );
}
