import type { Arrival, ServiceAlert, Watch } from '@buscue/types';

import { formatClockTime, formatCount, joinSentences } from '../announcements';
import {
  ARRIVALS_UNAVAILABLE_TEXT,
  formatSnapshotAge,
  formatSpokenMinutes,
  formatSpokenRoute,
  formatStopsAway,
  getMinutesRemaining,
  isArriving,
  isSnapshotFresh,
  NO_ARRIVALS_TEXT,
  type ArrivalsSnapshot,
  type FeedState,
} from '../arrivals';
import { formatSpokenRouteCode } from '../route-code';
import { listWatchedArrivals } from './watch-trips';

const MAX_SPOKEN_ALERT_COUNT = 2;

/** Returns the predicate of a sentence about `arrival`, in minutes: "in 4 minutes, 2 stops away". */
export function describeCountdown(arrival: Arrival, nowMs: number): string {
  if (arrival.headwayMin !== null) {
    return `runs about every ${formatCount(arrival.headwayMin, 'minute')}, not tracked`;
  }
  const minutes = formatSpokenMinutes(getMinutesRemaining(arrival, nowMs));
  if (arrival.freshness === 'scheduled') return `scheduled in ${minutes}, not tracked`;
  return arrival.stopsAway
    ? `in ${minutes}, ${formatStopsAway(arrival.stopsAway)}`
    : `in ${minutes}`;
}

/** Like `describeCountdown`, but "is arriving" for a tracked bus at that stage. */
export function describeStage(arrival: Arrival, nowMs: number): string {
  const isTrackedArriving = arrival.freshness === 'realtime' && isArriving(arrival, nowMs);
  return isTrackedArriving ? 'is arriving' : describeCountdown(arrival, nowMs);
}

/** Returns "Bus 720 to Central Station", with the trip's own headsign when there is one. */
export function describeWatchedBus(watch: Watch, arrival: Arrival | undefined): string {
  return `Bus ${formatSpokenRoute(watch.routeCode, arrival?.destination || watch.destination)}`;
}

export function describeOutage(
  watch: Watch,
  snapshot: ArrivalsSnapshot | null,
  nowMs: number,
): string {
  if (!snapshot) return ARRIVALS_UNAVAILABLE_TEXT;
  const arrival = listWatchedArrivals(watch, snapshot.arrivals).find(
    ({ headwayMin }) => headwayMin === null,
  );
  const dueTime = arrival && formatClockTime(Date.parse(arrival.expectedAt));
  return joinSentences(
    ARRIVALS_UNAVAILABLE_TEXT,
    formatSnapshotAge(snapshot, true, nowMs).spoken,
    dueTime ? `${formatSpokenRouteCode(watch.routeCode)} was due at ${dueTime}` : null,
  );
}

export function describeAlerts(alerts: readonly ServiceAlert[]): string {
  const spokenAlerts = alerts.slice(0, MAX_SPOKEN_ALERT_COUNT);
  const remainingCount = alerts.length - spokenAlerts.length;
  return joinSentences(
    ...spokenAlerts.map(({ summary }) => `Service alert: ${summary}`),
    remainingCount > 0 && `${formatCount(remainingCount, 'more alert')} on screen`,
  );
}

/** Returns the watch's current status in full, for the rider who asks for it. */
export function describeWatchStatus(watch: Watch, feed: FeedState, nowMs: number): string {
  const { snapshot, failure } = feed;
  const bus = describeWatchedBus(watch, undefined);
  if (watch.confirmedAt) {
    const matchTime = formatClockTime(Date.parse(watch.confirmedAt));
    return `${bus}, seen by the camera at ${matchTime}`;
  }
  if (failure) return joinSentences(bus, describeOutage(watch, snapshot, nowMs));
  if (!snapshot || !isSnapshotFresh(snapshot, nowMs))
    return joinSentences(bus, 'Checking arrivals');

  const [arrival, laterArrival] = listWatchedArrivals(watch, snapshot.arrivals);
  if (!arrival) return joinSentences(bus, NO_ARRIVALS_TEXT);
  return joinSentences(
    `${describeWatchedBus(watch, arrival)} ${describeStage(arrival, nowMs)}`,
    laterArrival?.headwayMin === null &&
      `Next one in ${formatSpokenMinutes(getMinutesRemaining(laterArrival, nowMs))}`,
  );
}
