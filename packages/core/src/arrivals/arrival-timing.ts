import type { Arrival, ServiceErrorKind, StopArrivals } from '@buscue/types';

export const MINUTE_MS = 60_000;
export const STALE_ARRIVAL_AGE_MS = 90_000;
/** A bus this long past its expected time is taken to have left. */
const DEPARTURE_GRACE_MS = 60_000;

export interface ArrivalsSnapshot extends StopArrivals {
  fetchedAtMs: number;
}

/** What is known of one stop's arrivals. */
export interface FeedState {
  /** The latest successful response, however old. */
  snapshot: ArrivalsSnapshot | null;
  /** The cause, when the latest request chain failed. */
  failure: ServiceErrorKind | null;
}

/** The absolute age keeps a snapshot from staying fresh after the phone's clock is set back. */
export function isSnapshotFresh(snapshot: ArrivalsSnapshot, nowMs: number): boolean {
  return Math.abs(nowMs - snapshot.fetchedAtMs) <= STALE_ARRIVAL_AGE_MS;
}

export function getMinutesRemaining(arrival: Pick<Arrival, 'expectedAt'>, nowMs: number): number {
  return Math.max(0, Math.floor((Date.parse(arrival.expectedAt) - nowMs) / MINUTE_MS));
}

export function isArriving(arrival: Arrival, nowMs: number): boolean {
  if (arrival.headwayMin !== null) return false;
  return getMinutesRemaining(arrival, nowMs) <= 1 || arrival.stopsAway === 0;
}

/** Returns the snapshot's arrivals, without those that have left since a stale snapshot. */
export function listUpcomingArrivals(snapshot: ArrivalsSnapshot | null, nowMs: number): Arrival[] {
  if (!snapshot) return [];
  if (isSnapshotFresh(snapshot, nowMs)) return snapshot.arrivals;
  return snapshot.arrivals.filter(
    (arrival) => Date.parse(arrival.expectedAt) >= nowMs - DEPARTURE_GRACE_MS,
  );
}
