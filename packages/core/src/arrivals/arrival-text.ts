import type { Arrival } from '@buscue/types';

import { formatClockTime, formatCount } from '../announcements';
import { formatSpokenRouteCode } from '../route-code';
import { formatSpokenName } from '../stops';
import { getMinutesRemaining, MINUTE_MS, type ArrivalsSnapshot } from './arrival-timing';

export const ARRIVALS_UNAVAILABLE_TEXT = 'Arrival info unavailable';
export const NO_ARRIVALS_TEXT = 'No buses currently scheduled';

/** The same fact for the eye and for speech, which needs whole words. */
export interface DualText {
  display: string;
  spoken: string;
}

export function formatSpokenMinutes(minutes: number): string {
  return minutes === 0 ? 'less than a minute' : formatCount(minutes, 'minute');
}

/** Returns "720 to Central Station". */
export function formatSpokenRoute(code: string, destination: string): string {
  const spokenCode = formatSpokenRouteCode(code);
  return destination ? `${spokenCode} to ${formatSpokenName(destination)}` : spokenCode;
}

export function formatStopsAway(stopsAway: number): string {
  return stopsAway === 0 ? 'Your stop is next' : `${formatCount(stopsAway, 'stop')} away`;
}

/** Describes when `arrival` is due. Data that is not current gives a time of day, not a countdown. */
export function formatArrivalTime(arrival: Arrival, isCurrent: boolean, nowMs: number): DualText {
  if (arrival.headwayMin !== null) {
    return {
      display: `About every ${arrival.headwayMin} min`,
      spoken: `about every ${formatCount(arrival.headwayMin, 'minute')}`,
    };
  }
  if (!isCurrent) {
    const clockTime = formatClockTime(Date.parse(arrival.expectedAt));
    return { display: `Due at ${clockTime}`, spoken: `due at ${clockTime}` };
  }
  const minutes = getMinutesRemaining(arrival, nowMs);
  return {
    display: minutes === 0 ? 'Due now' : `${minutes} min`,
    spoken: formatSpokenMinutes(minutes),
  };
}

export function formatFreshness(arrival: Arrival): 'Live' | 'Scheduled' {
  return arrival.freshness === 'realtime' ? 'Live' : 'Scheduled';
}

/** Returns "Updated 3 min ago", followed by ", offline" when `isOffline`. */
export function formatSnapshotAge(
  snapshot: ArrivalsSnapshot,
  isOffline: boolean,
  nowMs: number,
): DualText {
  const minutes = Math.max(0, Math.floor((nowMs - snapshot.fetchedAtMs) / MINUTE_MS));
  const suffix = isOffline ? ' ago, offline' : ' ago';
  if (minutes >= 120) {
    const text = `Updated ${Math.floor(minutes / 60)} hours${suffix}`;
    return { display: text, spoken: text };
  }
  return {
    display: `Updated ${minutes} min${suffix}`,
    spoken: `Updated ${formatSpokenMinutes(minutes)}${suffix}`,
  };
}
