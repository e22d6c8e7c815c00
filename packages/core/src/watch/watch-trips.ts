import type { Arrival, Watch } from '@buscue/types';

import {
  filterTrips,
  getMinutesRemaining,
  isSnapshotFresh,
  type ArrivalsSnapshot,
} from '../arrivals';

/** A bus that live data puts at least this far away is not the one in front of the rider. */
export const DISTANT_BUS_MINUTES = 3;

/** Returns the arrivals that `watch` may follow: countdowns soonest first, then frequency trips. */
export function listWatchedArrivals(watch: Watch, arrivals: readonly Arrival[]): Arrival[] {
  const trips = filterTrips(arrivals, watch).filter(
    ({ tripKey }) => !watch.skippedTripKeys.includes(tripKey),
  );
  return [
    ...trips.filter(({ headwayMin }) => headwayMin === null),
    ...trips.filter(({ headwayMin }) => headwayMin !== null),
  ];
}

/** Returns the next watched arrival when fresh live data lists one. */
export function selectLiveArrival(
  watch: Watch,
  snapshot: ArrivalsSnapshot | null,
  nowMs: number,
): Arrival | null {
  if (!snapshot || !isSnapshotFresh(snapshot, nowMs)) return null;
  const [arrival] = listWatchedArrivals(watch, snapshot.arrivals);
  return arrival?.freshness === 'realtime' ? arrival : null;
}

/** True when the followed trip was still distant at the match, and so is not the bus that was seen. */
export function isTripUnseen({ trip, confirmedAt }: Watch): boolean {
  if (!trip || !confirmedAt) return false;
  return getMinutesRemaining(trip, Date.parse(confirmedAt)) >= DISTANT_BUS_MINUTES;
}

/** A skipped trip that turns out to be distant was not the bus that the rider let pass. */
export function releaseDistantTrips(
  watch: Watch,
  arrivals: readonly Arrival[],
  nowMs: number,
): Watch {
  const distantKeys = arrivals
    .filter((arrival) => getMinutesRemaining(arrival, nowMs) >= DISTANT_BUS_MINUTES)
    .map(({ tripKey }) => tripKey);
  const skippedTripKeys = watch.skippedTripKeys.filter((key) => !distantKeys.includes(key));
  return skippedTripKeys.length === watch.skippedTripKeys.length
    ? watch
    : { ...watch, skippedTripKeys };
}

/** Stops following the current trip, and records what was announced for it. */
export function detachTrip(watch: Watch): Watch {
  const { trip, announced } = watch;
  if (!trip) return watch;
  const otherTrips = watch.previousTrips.filter(({ tripKey }) => tripKey !== trip.tripKey);
  return {
    ...watch,
    state: 'waiting',
    trip: null,
    announced: [],
    previousTrips: [...otherTrips, { tripKey: trip.tripKey, announced }],
  };
}

export function getPreviouslyAnnounced(watch: Watch, tripKey: string): number[] {
  return watch.previousTrips.find((trip) => trip.tripKey === tripKey)?.announced ?? [];
}
