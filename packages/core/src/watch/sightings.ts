import type { Detection, RecognitionResult } from '@buscue/types';

import { MATCH_CONFIDENCE, POSSIBLE_CONFIDENCE } from '../recognition';
import { getRouteCodeKey } from '../route-code';

const REPEAT_WINDOW_MS = 4_000;

export interface Sighting extends Detection {
  band: 'certain' | 'possible';
  /** True when the same code was just seen in the same band, and is not announced again. */
  isRepeat: boolean;
}

export interface SightingHistory {
  /** When each code was last seen in each band. */
  lastSeenMs: ReadonlyMap<string, number>;
  previousFrameMs: number | null;
}

export const EMPTY_SIGHTING_HISTORY: SightingHistory = {
  lastSeenMs: new Map(),
  previousFrameMs: null,
};

/** Returns the frame's detections of at least `POSSIBLE_CONFIDENCE`, best first, each code once. */
function listDetections({ code, confidence, otherDetections = [] }: RecognitionResult) {
  const detections = (code === null ? otherDetections : [{ code, confidence }, ...otherDetections])
    .filter((detection) => detection.confidence >= POSSIBLE_CONFIDENCE)
    .sort((a, b) => b.confidence - a.confidence);
  const keys = detections.map((detection) => getRouteCodeKey(detection.code));
  return detections.filter(
    (detection, index) => keys.indexOf(getRouteCodeKey(detection.code)) === index,
  );
}

/** Sorts one frame's result into confidence bands, and marks the repeats. */
export function classifyRecognition(
  history: SightingHistory,
  result: RecognitionResult,
  nowMs: number,
): { history: SightingHistory; sightings: Sighting[] } {
  // A code in the previous frame is still in view, even when a slow server spaces frames widely.
  const lastSeenMs = new Map(
    [...history.lastSeenMs].filter(
      ([, seenMs]) => nowMs - seenMs <= REPEAT_WINDOW_MS || seenMs === history.previousFrameMs,
    ),
  );
  const sightings = listDetections(result).map((detection): Sighting => {
    const band = detection.confidence >= MATCH_CONFIDENCE ? 'certain' : 'possible';
    const key = `${band}:${getRouteCodeKey(detection.code)}`;
    const isRepeat = lastSeenMs.has(key);
    lastSeenMs.set(key, nowMs);
    return { ...detection, band, isRepeat };
  });
  return { history: { lastSeenMs, previousFrameMs: nowMs }, sightings };
}
