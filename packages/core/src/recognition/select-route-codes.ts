import type { Detection, RecognitionResult } from '@buscue/types';

import { MATCH_CONFIDENCE, POSSIBLE_CONFIDENCE } from './confidence';
import type { Surroundings } from './placement';
import { describeSurroundings, findSightings, type Sighting } from './sightings';
import type { View } from './view';

export type Verdict = 'match' | 'possible' | 'noise';

export function judgeSighting(s: Sighting, { stopRouteCodes }: Surroundings): Verdict {
  const { reading, placement } = s;
  if (stopRouteCodes.length > 0 && reading.stopCode === null) return 'noise';
  if (placement === 'stop-sign' || placement === 'bodywork' || reading.score < 0.6) return 'noise';
  const conflicts = s.conflicting.filter((c) => c.score >= 0.8 && !reading.text.includes(c.text));
  if (conflicts.some((c) => c.text.includes(reading.text) && c.score > 0.9)) return 'noise';
  const whole = s.agreeing.filter((r) => !r.isFragment && r.score >= 0.6);
  if (whole.length === 0) return 'noise';
  const viewCount = new Set(whole.map((r) => r.viewIndex)).size;
  const isClear =
    viewCount >= 2
      ? reading.score >= 0.85
      : reading.score >= 0.9 &&
        reading.text.length >= 3 &&
        !reading.isCorrected &&
        reading.stopCode !== null;
  if (placement === 'unknown')
    return reading.text.length > 1 && reading.stopCode !== null && reading.score >= 0.85
      ? 'possible'
      : 'noise';
  if (
    isClear &&
    conflicts.length < viewCount - 1 + (conflicts.length === 0 ? 1 : 0) &&
    whole.some((r) => !r.isJoined)
  )
    return 'match';
  return 'possible';
}

function getConfidence(verdict: Verdict, score: number): number {
  if (verdict === 'match') return MATCH_CONFIDENCE + 0.25 * score;
  return POSSIBLE_CONFIDENCE + 0.25 * score;
}

export function selectRouteCodes(
  views: readonly View[],
  stopRouteCodes: readonly string[],
): RecognitionResult {
  const surroundings = describeSurroundings(views, stopRouteCodes);
  const detections: Detection[] = [];
  for (const sighting of findSightings(surroundings)) {
    const verdict = judgeSighting(sighting, surroundings);
    const { stopCode, text, score } = sighting.reading;
    if (verdict !== 'noise')
      detections.push({ code: stopCode ?? text, confidence: getConfidence(verdict, score) });
  }
  const [best, ...otherDetections] = detections
    .sort((first, second) => second.confidence - first.confidence)
    .filter(({ code }, index, all) => all.findIndex((other) => other.code === code) === index);
  if (!best) return { code: null, confidence: 0 };
  return otherDetections.length > 0 ? { ...best, otherDetections } : best;
}
