import type { CompassHeading, LocationFix, Stop } from '@buscue/types';

/** Distances and accuracies are rounded for display. */
export type GuidanceView =
  /** There is no fix yet, or it is too inaccurate to guide by. */
  | { kind: 'locating' }
  | {
      kind: 'directing';
      distanceM: number;
      accuracyM: number;
      /** From 1 to 12, where 12 is straight ahead. Null when no heading is reliable. */
      clockHour: number | null;
      /** From 0 up to 360, clockwise from straight ahead. Null when `clockHour` is. */
      relativeBearingDeg: number | null;
    }
  | { kind: 'close'; accuracyM: number };

export interface GuidanceEvent {
  stop: Stop;
  /** The latest fix. Its timestamp is the reducer's only clock. */
  fix: LocationFix;
  heading: CompassHeading | null;
  nearbyStops: readonly Stop[];
  note: string | null;
}

export interface DistanceSample {
  distanceM: number;
  /** An exponential moving average, which shows the trend through noise. */
  averageDistanceM: number;
  timestampMs: number;
}

export interface DistanceReport extends DistanceSample {
  trend: 'approaching' | 'receding';
}

/** What the rider was last told. */
export type GuidancePhase =
  | { kind: 'initial' }
  | { kind: 'inaccurate' }
  | {
      kind: 'directing';
      report: DistanceReport;
      latestSample: DistanceSample;
      hasStatedDirection: boolean;
    }
  /** Every fix since `outsideSinceMs` was beyond the distance at which directions resume. */
  | { kind: 'close'; radiusM: number; outsideSinceMs: number | null };

export interface AccuracyReport {
  accuracyM: number;
  /** Every fix since this time was in another accuracy band. */
  changedSinceMs: number | null;
}

export interface GuidanceState {
  view: GuidanceView;
  /** Another stop within the fix's accuracy, to offer to the rider. */
  otherStop: Stop | null;
  stopId: string | null;
  phase: GuidancePhase;
  accuracyReport: AccuracyReport | null;
  unusableSinceMs: number | null;
  hasStatedStraightLine: boolean;
  announcedStopIds: readonly string[];
}

export const INITIAL_GUIDANCE_STATE: GuidanceState = {
  view: { kind: 'locating' },
  otherStop: null,
  stopId: null,
  phase: { kind: 'initial' },
  accuracyReport: null,
  unusableSinceMs: null,
  hasStatedStraightLine: false,
  announcedStopIds: [],
};
