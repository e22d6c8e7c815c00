import { isSameRouteCode, MATCH_CONFIDENCE, POSSIBLE_CONFIDENCE } from '@buscue/core';
import type { Detection, RecognitionResult } from '@buscue/types';

import type { Traffic } from './counting-proxy';
import { isLabelled, type PhotoLabel } from './labels';

export interface Trial extends Traffic {
  label: PhotoLabel;
  /** Null when the recognizer rejected. */
  result: RecognitionResult | null;
  durationMs: number;
}

/** Counts of labelled photos. A photo with a right and a wrong code counts as both. */
export interface Score {
  photoCount: number;
  busPhotoCount: number;
  correctCount: number;
  wrongCount: number;
  /** A right code in the "Possibly" band, and none above it. */
  possibleCount: number;
  wrongPossibleCount: number;
}

function getDetections(result: RecognitionResult | null): Detection[] {
  if (!result || result.code === null) return [];
  return [{ code: result.code, confidence: result.confidence }, ...(result.otherDetections ?? [])];
}

export function gradeTrial({ label, result }: Trial) {
  const detections = getDetections(result);
  const isRight = ({ code }: Detection) =>
    label.routeCodes.some((routeCode) => isSameRouteCode(routeCode, code));
  const matches = detections.filter(({ confidence }) => confidence >= MATCH_CONFIDENCE);
  const possibles = detections.filter(
    ({ confidence }) => confidence >= POSSIBLE_CONFIDENCE && confidence < MATCH_CONFIDENCE,
  );
  return {
    isCorrect: matches.some(isRight),
    isWrong: !matches.every(isRight),
    isPossible: !matches.some(isRight) && possibles.some(isRight),
    isWrongPossible: !possibles.every(isRight),
  };
}

export function scoreTrials(trials: readonly Trial[]): Score {
  const labelled = trials.filter(({ label }) => isLabelled(label));
  const grades = labelled.map(gradeTrial);
  return {
    photoCount: labelled.length,
    busPhotoCount: labelled.filter(({ label }) => label.routeCodes.length > 0).length,
    correctCount: grades.filter((grade) => grade.isCorrect).length,
    wrongCount: grades.filter((grade) => grade.isWrong).length,
    possibleCount: grades.filter((grade) => grade.isPossible).length,
    wrongPossibleCount: grades.filter((grade) => grade.isWrongPossible).length,
  };
}

/** Returns the nearest-rank percentile, or NaN for no values. `fraction` is from 0 to 1. */
export function getPercentile(values: readonly number[], fraction: number): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.max(0, Math.ceil(sorted.length * fraction) - 1)] ?? NaN;
}
