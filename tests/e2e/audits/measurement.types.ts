export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Red, green and blue from 0 to 255, and alpha from 0 to 1. */
export type Rgba = [number, number, number, number];

export interface TextMeasurement {
  text: string;
  /** The glyphs' box on each line. */
  lines: Box[];
  /** Boxes that must contain the lines: the text's own, and each clipping or painted ancestor. */
  containers: Box[];
  /** Identifies the scroll view. Text in different ones can pass behind each other. */
  layer: number;
  /** Words that span several lines, with the width that each would need on one. */
  brokenWords: { word: string; width: number }[];
}

export interface LayoutMeasurement {
  viewportWidth: number;
  /** The most by which the page, or a scroll view, is wider than its frame. */
  horizontalOverflow: number;
  texts: TextMeasurement[];
  /** Placeholders, which are cut off rather than wrapped. */
  placeholders: { text: string; width: number; availableWidth: number }[];
  targets: { label: string; width: number; height: number }[];
}

export interface ColorMeasurement {
  text: string;
  color: Rgba;
  /** The backgrounds under the text, the nearest first. */
  backgrounds: Rgba[];
}
