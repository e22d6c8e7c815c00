import type { Detection, RecognitionResult } from '@buscue/types';

import { MATCH_CONFIDENCE, POSSIBLE_CONFIDENCE } from './confidence';
import { buildScene } from './scene';
import { findCandidates } from './candidates';
import { judgeCandidate } from './verdict';
import type { View } from './view';

const BAND_FLOORS = { match: MATCH_CONFIDENCE, possible: POSSIBLE_CONFIDENCE };
/** The verdict selects the band. Legibility only orders the codes in it, and never leaves it. */
const LEGIBILITY_WEIGHT = 0.25;

/**
 * Returns the route codes of the buses in a frame, most confident first. With `stopRouteCodes`,
 * only those codes are reported, spelled as given.
 */
export function selectRouteCodes(
  views: readonly View[],
  stopRouteCodes: readonly string[],
): RecognitionResult {
  const scene = buildScene(views, stopRouteCodes);
  const detections = findCandidates(scene).flatMap((candidate): Detection[] => {
    const verdict = judgeCandidate(candidate, scene);
    if (verdict === 'noise') return [];
    const { stopCode, text, score } = candidate.reading;
    const confidence = BAND_FLOORS[verdict] + LEGIBILITY_WEIGHT * score;
    return [{ code: stopCode ?? text, confidence }];
  });

  const [best, ...otherDetections] = detections
    .sort((first, second) => second.confidence - first.confidence)
    .filter(({ code }, index, all) => all.findIndex((other) => other.code === code) === index);
  if (!best) return { code: null, confidence: 0 };
  return otherDetections.length > 0 ? { ...best, otherDetections } : best;
}
