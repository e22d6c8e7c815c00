import type { LocationFix } from '@buscue/types';

import { getDistanceM } from './distance';

const RECOMPUTE_DISTANCE_M = 50;
/** A larger error could trigger the movement rule for a rider who stands still. */
const MAX_ACCURATE_ERROR_M = RECOMPUTE_DISTANCE_M;
const RECENT_ANCHOR_AGE_MS = 120_000;

export function isAccurateFix(fix: LocationFix): boolean {
  // iOS reports an invalid position with a negative accuracy.
  return fix.accuracyM >= 0 && fix.accuracyM <= MAX_ACCURATE_ERROR_M;
}

/** `anchor` is the fix from which the nearest stop was last computed. */
export function shouldRecomputeNearestStop(anchor: LocationFix | null, fix: LocationFix): boolean {
  if (anchor === null) return true;
  const movementM = getDistanceM(anchor, fix);
  if (isAccurateFix(fix)) return !isAccurateFix(anchor) || movementM > RECOMPUTE_DISTANCE_M;

  const isAnchorRecent = fix.timestampMs - anchor.timestampMs < RECENT_ANCHOR_AGE_MS;
  if (isAccurateFix(anchor) && isAnchorRecent) return false;
  return movementM > Math.max(RECOMPUTE_DISTANCE_M, fix.accuracyM);
}
