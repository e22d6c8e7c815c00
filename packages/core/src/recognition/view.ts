import type { ImageRegion, ImageSize } from '@buscue/types';

import type { Box } from './box';

export type Point = readonly [x: number, y: number];

export interface TextLine {
  text: string;
  /** From 0 to 1: how legible the line is. It says nothing about its meaning. */
  score: number;
  /** Clockwise from the top left, in the pixels of the image that was read. */
  polygon: readonly [Point, Point, Point, Point];
}

/** A part of the frame, and the size of the image that it is scaled to. */
export interface Crop {
  region: ImageRegion;
  outputSize: ImageSize;
}

/** The text of one OCR request. A frame's first view is the whole frame; the rest are close-ups. */
export interface View extends Crop {
  lines: readonly TextLine[];
}

export function createFrameView(frameSize: ImageSize, lines: readonly TextLine[]): View {
  return { region: { x: 0, y: 0, ...frameSize }, outputSize: frameSize, lines };
}

export function getRegionBox({ x, y, width, height }: ImageRegion): Box {
  return { x: x + width / 2, y: y + height / 2, width, height };
}

/**
 * Returns the frame box of the part of `line` between two fractions of its length. It follows the
 * line's slope, because perspective makes the bounding box of a long line much taller than its text.
 */
export function getSpanBox(crop: Crop, line: TextLine, start: number, end: number): Box {
  const scaleX = crop.region.width / crop.outputSize.width;
  const scaleY = crop.region.height / crop.outputSize.height;
  const [topLeft, topRight, bottomRight, bottomLeft] = line.polygon;
  const leftX = (topLeft[0] + bottomLeft[0]) / 2;
  const leftY = (topLeft[1] + bottomLeft[1]) / 2;
  const lengthX = (topRight[0] + bottomRight[0]) / 2 - leftX;
  const lengthY = (topRight[1] + bottomRight[1]) / 2 - leftY;
  const height = (bottomLeft[1] - topLeft[1] + bottomRight[1] - topRight[1]) / 2;
  const middle = (start + end) / 2;
  return {
    x: crop.region.x + (leftX + lengthX * middle) * scaleX,
    y: crop.region.y + (leftY + lengthY * middle) * scaleY,
    width: Math.max(1, lengthX * (end - start) * scaleX),
    height: Math.max(1, height * scaleY),
  };
}
