import type { Coordinates, LocationFix } from '@buscue/types';

import { getDistanceM } from './distance';
import { isAccurateFix } from './location-fix';

export const STOP_AREA_RADIUS_M = 300;

/** The rider's movement relative to a stop that they chose by hand. */
export interface OverrideProgress {
  /** The distance at the first accurate fix since choosing. Null until there is one. */
  initialDistanceM: number | null;
  hasBeenNear: boolean;
}

export function createOverrideProgress(
  stop: Coordinates,
  fix: LocationFix | null,
): OverrideProgress {
  if (fix === null || !isAccurateFix(fix)) return { initialDistanceM: null, hasBeenNear: false };
  const distanceM = getDistanceM(fix, stop);
  return { initialDistanceM: distanceM, hasBeenNear: distanceM <= STOP_AREA_RADIUS_M };
}

/** Returns null when the override has expired, and `progress` itself when nothing changed. */
export function updateOverrideProgress(
  progress: OverrideProgress,
  stop: Coordinates,
  fix: LocationFix,
): OverrideProgress | null {
  if (!isAccurateFix(fix)) return progress;
  const distanceM = getDistanceM(fix, stop);
  const isNear = distanceM <= STOP_AREA_RADIUS_M;

  if (progress.hasBeenNear) return isNear ? progress : null;
  if (progress.initialDistanceM === null) return createOverrideProgress(stop, fix);
  if (isNear) return { ...progress, hasBeenNear: true };
  return distanceM - progress.initialDistanceM >= STOP_AREA_RADIUS_M ? null : progress;
}
