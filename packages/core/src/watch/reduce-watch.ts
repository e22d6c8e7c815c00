import type { LocationFix, Stop, Watch } from '@buscue/types';

import { MINUTE_MS, type RouteOption } from '../arrivals';
import { formatSpokenRouteCode } from '../route-code';
import { getDistanceM, isAccurateFix, STOP_AREA_RADIUS_M } from '../stops';
import { buildRecognitionReport } from './recognition-report';
import { reduceConfirmedFeed, reduceFeed } from './reduce-feed';
import { detachTrip, isTripUnseen } from './watch-trips';
import type { FeedEvent, RecognitionEvent, WatchEvent, WatchUpdate } from './watch.types';

const MAX_WATCH_DURATION_MS = 120 * MINUTE_MS;
const CONFIRMED_DURATION_MS = 10 * MINUTE_MS;
/** Within this distance the rider counts as being at the stop. */
const AT_STOP_RADIUS_M = 100;

export function createWatch(id: string, stop: Stop, route: RouteOption, nowMs: number): Watch {
  return {
    id,
    routeCode: route.code,
    routeId: route.id,
    stopId: stop.id,
    state: 'waiting',
    announced: [],
    createdAt: new Date(nowMs).toISOString(),
    stop,
    destination: route.destination,
    excludedDestinations: route.excludedDestinations,
    trip: null,
    previousTrips: [],
    skippedTripKeys: [],
    announcedAlertIds: [],
    feedStatus: 'pending',
    confirmedAt: null,
    hasVisitedStop: false,
  };
}

export function isWatchExpired(watch: Watch, nowMs: number): boolean {
  if (watch.confirmedAt && nowMs - Date.parse(watch.confirmedAt) >= CONFIRMED_DURATION_MS) {
    return true;
  }
  return nowMs - Date.parse(watch.createdAt) >= MAX_WATCH_DURATION_MS;
}

/** Ends `watch`. `explanation` completes the sentence "Stopped watching 720". */
function endWatch(watch: Watch, explanation: string): WatchUpdate {
  const describeEnd = (code: string) => `Stopped watching ${code}${explanation}`;
  const text = describeEnd(formatSpokenRouteCode(watch.routeCode));
  return {
    watch: { ...watch, state: 'ended' },
    announcements: [{ kind: 'watch', text, caption: describeEnd(watch.routeCode) }],
  };
}

function reduceTimeAndFeed(watch: Watch, event: FeedEvent): WatchUpdate {
  const isExpired = isWatchExpired(watch, event.nowMs);
  if (watch.state !== 'confirmed') {
    return isExpired ? endWatch(watch, ' after two hours') : reduceFeed(watch, event);
  }
  if (!isExpired) return reduceConfirmedFeed(watch, event);
  // A rider whose bus may not have come yet must know that nothing will announce it.
  if (isTripUnseen(watch)) return endWatch(watch, '');
  return { watch: { ...watch, state: 'ended' }, announcements: [] };
}

function reduceRecognition(watch: Watch, event: RecognitionEvent): WatchUpdate {
  const report = buildRecognitionReport(event.sightings, watch, event.snapshot, event.nowMs);
  const confirmedAt = new Date(event.nowMs).toISOString();
  return {
    watch: report?.verdict === 'match' ? { ...watch, state: 'confirmed', confirmedAt } : watch,
    announcements: report?.announcement ? [report.announcement] : [],
  };
}

function reduceLocation(watch: Watch, fix: LocationFix): WatchUpdate {
  if (!isAccurateFix(fix)) return { watch, announcements: [] };
  const distanceM = getDistanceM(fix, watch.stop);
  if (watch.hasVisitedStop && distanceM > STOP_AREA_RADIUS_M) {
    return endWatch(watch, ' because you left the stop');
  }
  const hasVisitedStop = watch.hasVisitedStop || distanceM <= AT_STOP_RADIUS_M;
  return { watch: { ...watch, hasVisitedStop }, announcements: [] };
}

/** Starts a new watch for the route's next trip. The next feed event gives its summary. */
function restartWatch(watch: Watch, id: string, nowMs: number): Watch {
  const { trip, confirmedAt } = watch;
  if (!confirmedAt) return watch;
  const wasTripSeen = trip !== null && !isTripUnseen(watch);
  return {
    ...detachTrip(watch),
    id,
    state: 'waiting',
    createdAt: new Date(nowMs).toISOString(),
    skippedTripKeys: wasTripSeen ? [...watch.skippedTripKeys, trip.tripKey] : watch.skippedTripKeys,
    feedStatus: 'pending',
    confirmedAt: null,
  };
}

/** The only function that changes a watch. */
export function reduceWatch(watch: Watch, event: WatchEvent): WatchUpdate {
  if (watch.state === 'ended') return { watch, announcements: [] };
  switch (event.type) {
    case 'feed':
      return reduceTimeAndFeed(watch, event);
    case 'recognition':
      return reduceRecognition(watch, event);
    case 'location':
      return reduceLocation(watch, event.fix);
    case 'keep-waiting':
      return { watch: restartWatch(watch, event.nextWatchId, event.nowMs), announcements: [] };
    case 'stop':
      return endWatch(watch, '');
    case 'board':
      return endWatch(watch, '. Have a good trip');
  }
}
