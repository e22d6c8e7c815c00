import type { DistanceReport, DistanceSample, GuidancePhase } from './guidance-state';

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
const AVERAGING_MS_PER_ACCURACY_M = 250;
/** Below 1, because the average lags behind a rider who starts to walk. */
const MIN_AVERAGE_STEP_RATIO = 0.75;
/** The average must move against the trend by this many accuracy radii to reverse it. */
const REVERSAL_RATIO = 1.5;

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

function startDirecting({ distanceM, timestampMs, hasDirection }: Measurement): PhaseUpdate {
  const sample = { distanceM, averageDistanceM: distanceM, timestampMs };
  return {
    phase: {
      kind: 'directing',
      report: { ...sample, trend: 'approaching' },
      latestSample: sample,
      hasStatedDirection: hasDirection,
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
    ? startDirecting(measurement)
    : { phase: { ...phase, outsideSinceMs }, shouldAnnounce: false };
}

function updateSample(previous: DistanceSample, measurement: Measurement): DistanceSample {
  const { distanceM, accuracyM, timestampMs } = measurement;
  const elapsedMs = Math.max(0, timestampMs - previous.timestampMs);
  const timeConstantMs = Math.max(1, accuracyM) * AVERAGING_MS_PER_ACCURACY_M;
  const previousWeight = Math.exp(-elapsedMs / timeConstantMs);
  const averageDistanceM = distanceM + previousWeight * (previous.averageDistanceM - distanceM);
  return { distanceM, averageDistanceM, timestampMs };
}

/** Reported distances move one way until the average reverses, so noise cannot alternate them. */
function isReportDue(
  previous: DistanceReport,
  next: DistanceReport,
  measurement: Measurement,
): boolean {
  const changeM = Math.abs(next.distanceM - previous.distanceM);
  const baseStepM = next.distanceM > FAR_DISTANCE_M ? FAR_REPORT_STEP_M : REPORT_STEP_M;
  const stepM = Math.max(baseStepM, measurement.accuracyM / 2);
  if (changeM < stepM) return false;
  if (isCertainChange(changeM, measurement)) return true;
  if (next.timestampMs - previous.timestampMs < MIN_REPORT_INTERVAL_MS) return false;

  const sign = next.trend === 'receding' ? 1 : -1;
  const averageChangeM = sign * (next.averageDistanceM - previous.averageDistanceM);
  return next.trend === previous.trend
    ? averageChangeM >= MIN_AVERAGE_STEP_RATIO * stepM
    : averageChangeM >= Math.max(stepM, REVERSAL_RATIO * measurement.accuracyM);
}

function updateDirectingPhase(phase: PhaseOf<'directing'>, measurement: Measurement): PhaseUpdate {
  const latestSample = updateSample(phase.latestSample, measurement);
  const trend = measurement.distanceM < phase.report.distanceM ? 'approaching' : 'receding';
  const nextReport: DistanceReport = { ...latestSample, trend };
  const isDue = isReportDue(phase.report, nextReport, measurement);
  const isFirstDirection = measurement.hasDirection && !phase.hasStatedDirection;
  return {
    phase: {
      kind: 'directing',
      report: isDue ? nextReport : phase.report,
      latestSample,
      hasStatedDirection: phase.hasStatedDirection || isFirstDirection,
    },
    shouldAnnounce: isDue || isFirstDirection,
  };
}

export function updateGuidancePhase(phase: GuidancePhase, measurement: Measurement): PhaseUpdate {
  if (phase.kind === 'close') return updateClosePhase(phase, measurement);
  const radiusM = getCloseRadiusM(measurement);
  if (measurement.distanceM <= radiusM) {
    return { phase: { kind: 'close', radiusM, outsideSinceMs: null }, shouldAnnounce: true };
  }
  return phase.kind === 'directing'
    ? updateDirectingPhase(phase, measurement)
    : startDirecting(measurement);
}
