/** An axis-aligned rectangle in frame pixels, given by its centre. `y` grows downwards. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the empty distance between two boxes along x. It is negative when they overlap. */
export function getHorizontalGap(first: Box, second: Box): number {
  return Math.abs(first.x - second.x) - (first.width + second.width) / 2;
}

/** Returns the empty distance between two boxes along y. It is negative when they overlap. */
export function getVerticalGap(first: Box, second: Box): number {
  return Math.abs(first.y - second.y) - (first.height + second.height) / 2;
}

export function containsCentre(outer: Box, inner: Box): boolean {
  return (
    Math.abs(outer.x - inner.x) <= outer.width / 2 &&
    Math.abs(outer.y - inner.y) <= outer.height / 2
  );
}

/** True when the boxes cover the same text, as two views of one number do. */
export function isSamePosition(first: Box, second: Box): boolean {
  return containsCentre(first, second) || containsCentre(second, first);
}

export function isSameRow(first: Box, second: Box): boolean {
  return Math.abs(first.y - second.y) <= Math.max(first.height, second.height) * 0.6;
}

/** True when `other` is within the given gaps of `box`, both in multiples of `box.height`. */
export function isNear(box: Box, other: Box, maxGap: { x: number; y: number }): boolean {
  return (
    getHorizontalGap(box, other) <= box.height * maxGap.x &&
    getVerticalGap(box, other) <= box.height * maxGap.y
  );
}

/** True when the height of `other`, in multiples of `box.height`, is within `range`. */
export function hasHeightRatio(box: Box, other: Box, range: { min: number; max: number }): boolean {
  return other.height >= box.height * range.min && other.height <= box.height * range.max;
}

export function getOverlapArea(first: Box, second: Box): number {
  const width = Math.min(first.width, second.width, -getHorizontalGap(first, second));
  const height = Math.min(first.height, second.height, -getVerticalGap(first, second));
  return Math.max(0, width) * Math.max(0, height);
}

export function getEnclosingBox(boxes: readonly Box[]): Box {
  const left = Math.min(...boxes.map((box) => box.x - box.width / 2));
  const right = Math.max(...boxes.map((box) => box.x + box.width / 2));
  const top = Math.min(...boxes.map((box) => box.y - box.height / 2));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height / 2));
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
  };
}

export function expandBox(box: Box, marginX: number, marginY: number): Box {
  return { ...box, width: box.width + 2 * marginX, height: box.height + 2 * marginY };
}
