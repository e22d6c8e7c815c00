import type { DistanceReport, GuidancePhase } from './guidance-state';

const MIN_CLOSE_RADIUS_M = 15;
export const RESUME_MARGIN_M = 15;

const REPORT_STEP_M = 10;
/** Beyond a kilometre the spoken distance changes only every 100 m. */
const FAR_DISTANCE_M = 1000;
const FAR_REPORT_STEP_M = 100;
/** Long enough to speak one report. */
const MIN_REPORT_INTERVAL_MS = 4000;

/** A change of this many accuracy radii is movement, not noise, and needs no confirmation. */
const CERTAIN_CHANGE_RATIO = 5;
const MIN_CONFIRMATION_MS = 5000;
const CONFIRMATION_MS_PER_ACCURACY_M = 500;

export interface Measurement {
  distanceM: number;
  accuracyM: number;
  timestampMs: number;
  hasDirection: boolean;
}

export interface PhaseUpdate {
  phase: GuidancePhase;
  shouldAnnounce: boolean;
}

type PhaseOf<Kind> = Extract<GuidancePhase, { kind: Kind }>;

function getCloseRadiusM({ accuracyM }: Measurement): number {
  return Math.max(MIN_CLOSE_RADIUS_M, accuracyM);
}

function isCertainChange(changeM: number, { accuracyM }: Measurement): boolean {
  return changeM >= CERTAIN_CHANGE_RATIO * accuracyM;
}

/** A noisier fix must hold for longer before it contradicts what the rider was told. */
function isConfirmed(sinceMs: number, { accuracyM, timestampMs }: Measurement): boolean {
  const durationMs = Math.max(MIN_CONFIRMATION_MS, accuracyM * CONFIRMATION_MS_PER_ACCURACY_M);
  return timestampMs - sinceMs >= durationMs;
}

function reportDistance(
  { distanceM, timestampMs, hasDirection }: Measurement,
  trend: DistanceReport['trend'],
  hasStatedDirection = false,
): PhaseUpdate {
  return {
    phase: {
      kind: 'directing',
      report: { distanceM, timestampMs, trend },
      reversalSinceMs: null,
      hasStatedDirection: hasStatedDirection || hasDirection,
    },
    shouldAnnounce: true,
  };
}

function updateClosePhase(phase: PhaseOf<'close'>, measurement: Measurement): PhaseUpdate {
  const { distanceM, timestampMs } = measurement;
  if (distanceM <= getCloseRadiusM(measurement) + RESUME_MARGIN_M) {
    return { phase: { ...phase, outsideSinceMs: null }, shouldAnnounce: false };
  }
  const outsideSinceMs = phase.outsideSinceMs ?? timestampMs;
  // The entry radius counts too, so that one fix of better accuracy does not resume directions.
  const hasCertainlyLeft =
    distanceM > phase.radiusM + RESUME_MARGIN_M && isCertainChange(distanceM, measurement);
  return hasCertainlyLeft || isConfirmed(outsideSinceMs, measurement)
    ? reportDistance(measurement, 'approaching')
    : { phase: { ...phase, outsideSinceMs }, shouldAnnounce: false };
}

/**
 * Reported distances move one way, so that noise cannot make them alternate. The trend reverses
 * only on a change that is certain or confirmed.
 */
function updateDirectingPhase(phase: PhaseOf<'directing'>, measurement: Measurement): PhaseUpdate {
  const { report, hasStatedDirection } = phase;
  const { distanceM, accuracyM, timestampMs } = measurement;
  const changeM = Math.abs(distanceM - report.distanceM);
  const trend = distanceM < report.distanceM ? 'approaching' : 'receding';
  const baseStepM = distanceM > FAR_DISTANCE_M ? FAR_REPORT_STEP_M : REPORT_STEP_M;

  let reversalSinceMs: number | null = null;
  let isDue = false;
  if (trend === report.trend) {
    const hasIntervalPassed = timestampMs - report.timestampMs >= MIN_REPORT_INTERVAL_MS;
    const hasMoved = changeM >= Math.max(baseStepM, accuracyM / 2);
    isDue = hasMoved && (hasIntervalPassed || isCertainChange(changeM, measurement));
  } else if (changeM >= Math.max(baseStepM, 2 * accuracyM)) {
    reversalSinceMs = phase.reversalSinceMs ?? timestampMs;
    isDue = isCertainChange(changeM, measurement) || isConfirmed(reversalSinceMs, measurement);
  }

  if (isDue) return reportDistance(measurement, trend, hasStatedDirection);
  if (measurement.hasDirection && !hasStatedDirection) {
    return { phase: { ...phase, hasStatedDirection: true }, shouldAnnounce: true };
  }
  return { phase: { ...phase, reversalSinceMs }, shouldAnnounce: false };
}

export function updateGuidancePhase(phase: GuidancePhase, measurement: Measurement): PhaseUpdate {
  if (phase.kind === 'close') return updateClosePhase(phase, measurement);
  const radiusM = getCloseRadiusM(measurement);
  if (measurement.distanceM <= radiusM) {
    return { phase: { kind: 'close', radiusM, outsideSinceMs: null }, shouldAnnounce: true };
  }
  return phase.kind === 'directing'
    ? updateDirectingPhase(phase, measurement)
    : reportDistance(measurement, 'approaching');
}
