import type { Arrival, ServiceAlert, Watch } from '@buscue/types';

import { joinSentences, type Announcement } from '../announcements';
import { isArriving, isSnapshotFresh, NO_ARRIVALS_TEXT, selectAlerts } from '../arrivals';
import { formatSpokenRouteCode } from '../route-code';
import { ARRIVING_THRESHOLD, followTrip, markTimeAnnounced, type TripChange } from './follow-trip';
import {
  describeAlerts,
  describeCountdown,
  describeOutage,
  describeStage,
  describeWatchedBus,
} from './watch-text';
import { detachTrip, isTripUnseen, listWatchedArrivals, releaseDistantTrips } from './watch-trips';
import type { FeedEvent, WatchUpdate } from './watch.types';

/** Why the next bus must be announced. Null when only a threshold can cause an announcement. */
type UpdateReason = 'opened' | 'departed' | 'recovered' | 'listed' | TripChange | null;

/** Returns the sentence that precedes the time. These events appear nowhere else on screen. */
function describeReason(reason: UpdateReason, code: string): string | null {
  switch (reason) {
    case 'departed':
      return `${code} may have left`;
    case 'recovered':
      return 'Arrival info is back';
    case 'earlier':
      return `An earlier ${code} is coming`;
    case 'delayed':
      return `${code} is delayed`;
    case 'tracking-lost':
      return `Live tracking lost for ${code}`;
    default:
      return null;
  }
}

function describeSubject(reason: UpdateReason, watch: Watch, arrival: Arrival): string {
  if (reason === 'opened') return describeWatchedBus(watch, arrival);
  if (reason === 'departed') return 'Next one';
  if (reason === 'delayed' || reason === 'tracking-lost') return 'Now';
  return `${reason === 'reminder' ? 'Delayed bus' : 'Bus'} ${formatSpokenRouteCode(watch.routeCode)}`;
}

function buildUpdateAnnouncement(
  watch: Watch,
  arrival: Arrival | undefined,
  reason: UpdateReason,
  newThreshold: number | null,
  nowMs: number,
): Announcement {
  const isNewlyArriving = newThreshold === ARRIVING_THRESHOLD;
  const isUrgent = isNewlyArriving || reason === 'reminder';
  const describeTime = isNewlyArriving ? describeStage : describeCountdown;
  const status = arrival
    ? `${describeSubject(reason, watch, arrival)} ${describeTime(arrival, nowMs)}`
    : joinSentences(reason === 'opened' && describeWatchedBus(watch, arrival), NO_ARRIVALS_TEXT);
  const caption = describeReason(reason, watch.routeCode);
  // The opening summary marks the thresholds already passed without playing them.
  const hasPulses = isUrgent || (newThreshold !== null && reason !== 'opened');
  return {
    kind: isUrgent ? 'arriving' : 'watch',
    text: joinSentences(describeReason(reason, formatSpokenRouteCode(watch.routeCode)), status),
    ...(hasPulses && { haptic: 'threshold' }),
    ...(caption && { caption }),
  };
}

function getFeedReason(watch: Watch, event: FeedEvent): UpdateReason {
  if (watch.feedStatus === 'pending') return 'opened';
  return watch.feedStatus === 'unavailable' && !event.failure ? 'recovered' : null;
}

/** Applies fresh arrivals, with at most one announcement. */
function reduceArrivals(initial: Watch, allArrivals: Arrival[], event: FeedEvent): WatchUpdate {
  const { nowMs } = event;
  let watch = releaseDistantTrips(initial, allArrivals, nowMs);
  let reason = getFeedReason(watch, event);
  let newThreshold: number | null = null;
  const arrivals = listWatchedArrivals(watch, allArrivals);
  const countdowns = arrivals.filter(({ headwayMin }) => headwayMin === null);

  const followedKey = watch.trip?.tripKey;
  if (followedKey && !countdowns.some(({ tripKey }) => tripKey === followedKey)) {
    watch = { ...detachTrip(watch), id: event.nextWatchId };
    reason = 'departed';
  }
  if (countdowns[0]) {
    const progress = followTrip(watch, countdowns[0], event.thresholdsMin, nowMs);
    if (progress.change === 'reminder') reason = 'reminder';
    reason ??= watch.trip ? progress.change : 'listed';
    ({ watch, newThreshold } = progress);
  }
  if (!event.failure) watch = { ...watch, feedStatus: 'available' };

  if (reason === null && newThreshold === null) return { watch, announcements: [] };
  return {
    watch: markTimeAnnounced(watch, nowMs),
    announcements: [buildUpdateAnnouncement(watch, arrivals[0], reason, newThreshold, nowMs)],
  };
}

function reduceAlerts(watch: Watch, alerts: readonly ServiceAlert[]): WatchUpdate {
  const newAlerts = selectAlerts(alerts, watch.routeId).filter(
    ({ id }) => !watch.announcedAlertIds.includes(id),
  );
  if (newAlerts.length === 0) return { watch, announcements: [] };
  const announcedAlertIds = [...watch.announcedAlertIds, ...newAlerts.map(({ id }) => id)];
  return {
    watch: { ...watch, announcedAlertIds },
    announcements: [{ kind: 'alert', text: describeAlerts(newAlerts) }],
  };
}

function reduceOutage(watch: Watch, { failure, snapshot, nowMs }: FeedEvent): WatchUpdate {
  if (!failure || watch.feedStatus === 'unavailable') return { watch, announcements: [] };
  const text = joinSentences(
    watch.feedStatus === 'pending' && describeWatchedBus(watch, undefined),
    describeOutage(watch, snapshot, nowMs),
  );
  return {
    watch: { ...watch, feedStatus: 'unavailable' },
    announcements: [{ kind: 'watch', text }],
  };
}

/**
 * Applies the feed's state to a confirmed watch. A match that live data contradicts may be false,
 * so that trip is still announced when it is arriving.
 */
export function reduceConfirmedFeed(watch: Watch, { snapshot, nowMs }: FeedEvent): WatchUpdate {
  const isPending = isTripUnseen(watch) && !watch.announced.includes(ARRIVING_THRESHOLD);
  const arrivals =
    isPending && snapshot && isSnapshotFresh(snapshot, nowMs) ? snapshot.arrivals : [];
  const arrival = arrivals.find(({ tripKey }) => tripKey === watch.trip?.tripKey);
  if (!arrival || !isArriving(arrival, nowMs)) return { watch, announcements: [] };
  return {
    watch: { ...watch, announced: [...watch.announced, ARRIVING_THRESHOLD] },
    announcements: [buildUpdateAnnouncement(watch, arrival, null, ARRIVING_THRESHOLD, nowMs)],
  };
}

/** Applies the feed's state to a watch that is waiting, near or arriving. */
export function reduceFeed(watch: Watch, event: FeedEvent): WatchUpdate {
  const { snapshot, nowMs } = event;
  const outage = reduceOutage(watch, event);
  if (!snapshot || !isSnapshotFresh(snapshot, nowMs)) return outage;

  const arrivals = reduceArrivals(outage.watch, snapshot.arrivals, event);
  const alerts = reduceAlerts(arrivals.watch, snapshot.alerts);
  return {
    watch: alerts.watch,
    announcements: [...outage.announcements, ...arrivals.announcements, ...alerts.announcements],
  };
}
