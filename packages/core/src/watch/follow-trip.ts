import type { Arrival, Watch, WatchedTrip, WatchState } from '@buscue/types';

import { getMinutesRemaining, isArriving, MINUTE_MS } from '../arrivals';
import { DISTANT_BUS_MINUTES, detachTrip, getPreviouslyAnnounced } from './watch-trips';

/** The entry of `Watch.announced` that stands for "arriving". */
export const ARRIVING_THRESHOLD = 0;
/** A smaller change of the arrival time is prediction jitter. */
const SIGNIFICANT_SHIFT_MS = 3 * MINUTE_MS;

export type TripChange = 'earlier' | 'delayed' | 'tracking-lost' | 'reminder';

export interface TripProgress {
  watch: Watch;
  /** The most urgent threshold that the trip has reached, when it is not yet announced. */
  newThreshold: number | null;
  change: TripChange | null;
}

/** Returns the thresholds that `arrival` has reached, in descending order. */
function listReachedThresholds(arrival: Arrival, thresholdsMin: readonly number[], nowMs: number) {
  const thresholds = [...thresholdsMin].sort((a, b) => b - a);
  if (isArriving(arrival, nowMs)) return [...thresholds, ARRIVING_THRESHOLD];
  return thresholds.filter((threshold) => getMinutesRemaining(arrival, nowMs) <= threshold);
}

function getState(announced: readonly number[]): WatchState {
  if (announced.includes(ARRIVING_THRESHOLD)) return 'arriving';
  return announced.length > 0 ? 'near' : 'waiting';
}

function detectChange(trip: WatchedTrip, arrival: Arrival, nowMs: number): TripChange | null {
  const isSameTrip = trip.tripKey === arrival.tripKey;
  const hasLostTracking = trip.freshness === 'realtime' && arrival.freshness === 'scheduled';
  const shiftMs = Date.parse(arrival.expectedAt) - Date.parse(trip.announcedExpectedAt);
  if (isSameTrip && hasLostTracking && !trip.isTrackingLossAnnounced) return 'tracking-lost';
  if (shiftMs >= SIGNIFICANT_SHIFT_MS) return 'delayed';
  if (trip.isReminderDue && isArriving(arrival, nowMs)) return 'reminder';
  if (!isSameTrip && shiftMs <= -SIGNIFICANT_SHIFT_MS) return 'earlier';
  return null;
}

/**
 * Returns the thresholds that count as announced for `arrival`. A trip that overtakes inherits
 * those that it has reached too, so that bunched buses trading places do not repeat them.
 */
function listAnnounced(watch: Watch, arrival: Arrival, reached: readonly number[]): number[] {
  if (watch.trip?.tripKey === arrival.tripKey) return watch.announced;
  const inherited = watch.announced.filter((threshold) => reached.includes(threshold));
  return [...getPreviouslyAnnounced(watch, arrival.tripKey), ...inherited];
}

/** Makes `arrival` the followed trip, and reports what is new about it. */
export function followTrip(
  watch: Watch,
  arrival: Arrival,
  thresholdsMin: readonly number[],
  nowMs: number,
): TripProgress {
  const previousTrip = watch.trip;
  const isSameTrip = previousTrip?.tripKey === arrival.tripKey;
  const reached = listReachedThresholds(arrival, thresholdsMin, nowMs);
  const alreadyAnnounced = listAnnounced(watch, arrival, reached);
  const announced = [...new Set([...alreadyAnnounced, ...reached])].sort((a, b) => b - a);
  const mostUrgent = reached.at(-1);
  const change = previousTrip && detectChange(previousTrip, arrival, nowMs);

  const trip: WatchedTrip = {
    tripKey: arrival.tripKey,
    expectedAt: arrival.expectedAt,
    freshness: arrival.freshness,
    announcedExpectedAt: previousTrip?.announcedExpectedAt ?? arrival.expectedAt,
    isTrackingLossAnnounced:
      change === 'tracking-lost' || (isSameTrip && previousTrip.isTrackingLossAnnounced),
    isReminderDue: previousTrip?.isReminderDue ?? false,
  };
  return {
    watch: {
      ...(isSameTrip ? watch : detachTrip(watch)),
      trip,
      announced,
      state: getState(announced),
    },
    newThreshold:
      mostUrgent === undefined || alreadyAnnounced.includes(mostUrgent) ? null : mostUrgent,
    change,
  };
}

/** Records that the rider has just been told the followed trip's time. */
export function markTimeAnnounced(watch: Watch, nowMs: number): Watch {
  const { trip } = watch;
  if (!trip) return watch;
  const isDistant = getMinutesRemaining(trip, nowMs) >= DISTANT_BUS_MINUTES;
  const isReminderDue = isDistant && watch.announced.includes(ARRIVING_THRESHOLD);
  return { ...watch, trip: { ...trip, announcedExpectedAt: trip.expectedAt, isReminderDue } };
}
