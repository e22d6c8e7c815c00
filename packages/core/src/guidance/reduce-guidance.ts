import type { LocationFix, Stop } from '@buscue/types';

import { getDistanceM } from '../stops';
import { updateAccuracyReport } from './accuracy-report';
import { getClockHour, getRelativeBearingDeg } from './clock-direction';
import { RESUME_MARGIN_M, updateGuidancePhase } from './guidance-phase';
import {
  type GuidanceEvent,
  type GuidanceState,
  type GuidanceView,
  INITIAL_GUIDANCE_STATE,
} from './guidance-state';
import {
  describeAccuracy,
  describeOtherStop,
  describePosition,
  INACCURATE_TEXT,
  STRAIGHT_LINE_TEXT,
} from './guidance-text';

/** With a larger error, "the stop is close" could be said a block away from it. */
const MAX_USABLE_ACCURACY_M = 100;
const UNUSABLE_CONFIRMATION_MS = 10_000;
const ROUNDING_M = 5;

interface GuidanceResult {
  state: GuidanceState;
  announcement: string | null;
}

function isUsableFix({ accuracyM }: LocationFix): boolean {
  return accuracyM >= 0 && accuracyM <= MAX_USABLE_ACCURACY_M;
}

/** Rounds up, so that the accuracy is never overstated. */
function roundAccuracyM(accuracyM: number): number {
  return Math.max(1, Math.ceil(accuracyM / ROUNDING_M)) * ROUNDING_M;
}

function createDirectingView(
  previousView: GuidanceView,
  distanceM: number,
  accuracyM: number,
  relativeBearingDeg: number | null,
): GuidanceView {
  const previousHour = previousView.kind === 'directing' ? previousView.clockHour : null;
  return {
    kind: 'directing',
    distanceM: Math.round(distanceM / ROUNDING_M) * ROUNDING_M,
    accuracyM,
    clockHour: relativeBearingDeg === null ? null : getClockHour(relativeBearingDeg, previousHour),
    relativeBearingDeg,
  };
}

/** An offer outlasts the accuracy radius, so that its button does not vanish under a finger. */
function selectOtherStop(offeredStop: Stop | null, event: GuidanceEvent): Stop | null {
  const { stop, fix, nearbyStops } = event;
  if (offeredStop !== null && getDistanceM(fix, offeredStop) <= fix.accuracyM + RESUME_MARGIN_M) {
    return offeredStop;
  }
  const [nearest] = nearbyStops
    .filter(({ id }) => id !== stop.id)
    .map((candidate) => ({ candidate, distanceM: getDistanceM(fix, candidate) }))
    .filter(({ distanceM }) => distanceM <= fix.accuracyM)
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.candidate ?? null;
}

/** The view stops guiding at once, but a brief loss of accuracy is not announced. */
function reduceUnusableFix(state: GuidanceState, { timestampMs }: LocationFix): GuidanceResult {
  const unusableSinceMs = state.unusableSinceMs ?? timestampMs;
  const nextState: GuidanceState = {
    ...state,
    view: { kind: 'locating' },
    otherStop: null,
    unusableSinceMs,
  };
  const isConfirmed = timestampMs - unusableSinceMs >= UNUSABLE_CONFIRMATION_MS;
  const isDue =
    state.phase.kind === 'initial' || (state.phase.kind !== 'inaccurate' && isConfirmed);
  if (!isDue) return { state: nextState, announcement: null };
  return {
    state: { ...nextState, phase: { kind: 'inaccurate' }, accuracyReport: null },
    announcement: INACCURATE_TEXT,
  };
}

function reduceUsableFix(state: GuidanceState, event: GuidanceEvent): GuidanceResult {
  const { stop, fix, heading, note } = event;
  const distanceM = getDistanceM(fix, stop);
  const relativeBearingDeg = getRelativeBearingDeg(stop, fix, heading);
  const position = updateGuidancePhase(state.phase, {
    distanceM,
    accuracyM: fix.accuracyM,
    timestampMs: fix.timestampMs,
    hasDirection: relativeBearingDeg !== null,
  });
  // "Close" can mean 15 m or 100 m, so it must not be said under an outdated accuracy.
  const isEnteringClose = position.shouldAnnounce && position.phase.kind === 'close';
  const accuracy = updateAccuracyReport(state.accuracyReport, fix, isEnteringClose);
  const accuracyM = roundAccuracyM(fix.accuracyM);
  const view: GuidanceView =
    position.phase.kind === 'close'
      ? { kind: 'close', accuracyM }
      : createDirectingView(state.view, distanceM, accuracyM, relativeBearingDeg);
  const otherStop = selectOtherStop(state.otherStop, event);
  const isNewOffer = otherStop !== null && !state.announcedStopIds.includes(otherStop.id);
  const isFirstDistance = view.kind === 'directing' && !state.hasStatedStraightLine;

  const sentences: string[] = [];
  if (position.shouldAnnounce) sentences.push(describePosition(view, note));
  if (isFirstDistance) sentences.push(STRAIGHT_LINE_TEXT);
  if (accuracy.shouldAnnounce) sentences.push(describeAccuracy(accuracyM));
  if (isNewOffer) sentences.push(describeOtherStop(otherStop));

  return {
    state: {
      ...state,
      view,
      otherStop,
      phase: position.phase,
      accuracyReport: accuracy.report,
      unusableSinceMs: null,
      hasStatedStraightLine: state.hasStatedStraightLine || isFirstDistance,
      announcedStopIds: isNewOffer
        ? [...state.announcedStopIds, otherStop.id]
        : state.announcedStopIds,
    },
    announcement: sentences.length > 0 ? sentences.join(' ') : null,
  };
}

/** Restarts guidance for `stopId`. The stop that the rider left is not announced as an offer. */
function switchStop(state: GuidanceState, stopId: string): GuidanceState {
  return {
    ...INITIAL_GUIDANCE_STATE,
    stopId,
    hasStatedStraightLine: state.hasStatedStraightLine,
    announcedStopIds: [...state.announcedStopIds, stopId],
  };
}

/** Call it on each fix, and on each compass update with the latest fix. */
export function reduceGuidance(state: GuidanceState, event: GuidanceEvent): GuidanceResult {
  const stopState = state.stopId === event.stop.id ? state : switchStop(state, event.stop.id);
  return isUsableFix(event.fix)
    ? reduceUsableFix(stopState, event)
    : reduceUnusableFix(stopState, event.fix);
}
