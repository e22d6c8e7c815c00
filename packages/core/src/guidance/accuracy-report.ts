import type { LocationFix } from '@buscue/types';

import type { AccuracyReport } from './guidance-state';

/** The upper limit of each band but the last. */
const ACCURACY_BAND_LIMITS_M = [10, 25, 50];
/** A smaller change across a band's limit is jitter. */
const MIN_CHANGE_RATIO = 1.5;
const CONFIRMATION_MS = 5000;

function getAccuracyBand(accuracyM: number): number {
  return ACCURACY_BAND_LIMITS_M.filter((limitM) => accuracyM > limitM).length;
}

function hasBandChanged(firstM: number, secondM: number): boolean {
  return (
    getAccuracyBand(firstM) !== getAccuracyBand(secondM) &&
    Math.max(firstM, secondM) >= MIN_CHANGE_RATIO * Math.min(firstM, secondM)
  );
}

/** `isUrgent` announces a changed band without waiting for it to hold. */
export function updateAccuracyReport(
  report: AccuracyReport | null,
  { accuracyM, timestampMs }: LocationFix,
  isUrgent: boolean,
): { report: AccuracyReport; shouldAnnounce: boolean } {
  const announcedUpdate = { report: { accuracyM, changedSinceMs: null }, shouldAnnounce: true };
  if (report === null) return announcedUpdate;
  if (!hasBandChanged(report.accuracyM, accuracyM)) {
    return { report: { ...report, changedSinceMs: null }, shouldAnnounce: false };
  }
  const changedSinceMs = report.changedSinceMs ?? timestampMs;
  return isUrgent || timestampMs - changedSinceMs >= CONFIRMATION_MS
    ? announcedUpdate
    : { report: { ...report, changedSinceMs }, shouldAnnounce: false };
}
