import type { CompassHeading, Coordinates, LocationFix } from '@buscue/types';
import { getGreatCircleBearing } from 'geolib';

/** Below this speed the course that a receiver reports is mostly noise. */
const MIN_WALKING_SPEED_MPS = 0.5;
const DEGREES_PER_HOUR = 30;
/** Keeps the hour from alternating while the bearing is on the boundary between two hours. */
const HOUR_HYSTERESIS_DEG = 5;

function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

function selectHeadingDeg(fix: LocationFix, heading: CompassHeading | null): number | null {
  const isMoving = fix.speedMps !== null && fix.speedMps >= MIN_WALKING_SPEED_MPS;
  // iOS reports an unknown course or heading as -1.
  if (isMoving && fix.courseDeg !== null && fix.courseDeg >= 0) return fix.courseDeg;
  return heading?.isReliable && heading.headingDeg >= 0 ? heading.headingDeg : null;
}

/** Returns the bearing of `target` clockwise from straight ahead, or null with no reliable heading. */
export function getRelativeBearingDeg(
  target: Coordinates,
  fix: LocationFix,
  heading: CompassHeading | null,
): number | null {
  const headingDeg = selectHeadingDeg(fix, heading);
  if (headingDeg === null) return null;
  const bearingDeg = getGreatCircleBearing(
    { lat: fix.lat, lon: fix.lon },
    { lat: target.lat, lon: target.lon },
  );
  return normalizeDegrees(Math.round(bearingDeg - headingDeg));
}

export function getClockHour(relativeBearingDeg: number, previousHour: number | null): number {
  if (previousHour !== null) {
    const offsetDeg = normalizeDegrees(relativeBearingDeg - previousHour * DEGREES_PER_HOUR);
    const errorDeg = Math.min(offsetDeg, 360 - offsetDeg);
    if (errorDeg <= DEGREES_PER_HOUR / 2 + HOUR_HYSTERESIS_DEG) return previousHour;
  }
  return Math.round(relativeBearingDeg / DEGREES_PER_HOUR) || 12;
}
