import { MATCH_CONFIDENCE } from '../confidence';
import { selectRouteCodes } from '../select-route-codes';
import { createFrameView, type TextLine, type View } from '../view';

export const FRAME_SIZE = { width: 720, height: 1280 };
export const STOP_ROUTE_CODES = ['720', '401', '14', '40', '7'];

interface LineLayout {
  left?: number;
  top?: number;
  height?: number;
  score?: number;
}

const CHARACTER_ASPECT_RATIO = 0.5;

/** The default layout is a route number on the front of a near bus. */
export function buildLine(text: string, layout: LineLayout = {}): TextLine {
  const { left = 150, top = 300, height = 50, score = 0.98 } = layout;
  const right = left + text.length * height * CHARACTER_ASPECT_RATIO;
  const bottom = top + height;
  return {
    text,
    score,
    polygon: [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ],
  };
}

/** Beside the default route number. */
export const DESTINATION = buildLine('Central Station', { left: 290, top: 310, height: 30 });
/** On the same bus as the default route number. */
export const PLATE = buildLine('AB12 CDE', { left: 280, top: 750, height: 24 });

/** Returns one view of the whole frame for each list of lines. */
export function buildViews(...linesByView: TextLine[][]): View[] {
  return linesByView.map((lines) => createFrameView(FRAME_SIZE, lines));
}

/** Returns two views that agree on `lines`. */
export function buildAgreeingViews(...lines: TextLine[]): View[] {
  return buildViews(lines, lines);
}

/** Returns what the rider would be told, such as `['720', 'possibly 401']`. */
export function getReportedCodes(views: View[], stopRouteCodes = STOP_ROUTE_CODES): string[] {
  const { code, confidence, otherDetections = [] } = selectRouteCodes(views, stopRouteCodes);
  if (code === null) return [];
  return [{ code, confidence }, ...otherDetections].map((detection) =>
    detection.confidence >= MATCH_CONFIDENCE ? detection.code : `possibly ${detection.code}`,
  );
}
