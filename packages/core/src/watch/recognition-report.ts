import type { Watch } from '@buscue/types';

import { formatCount, joinSentences, type Announcement } from '../announcements';
import { getMinutesRemaining, isArriving, type ArrivalsSnapshot, type DualText } from '../arrivals';
import { formatSpokenRouteCode, isSameRouteCode } from '../route-code';
import type { Sighting } from './sightings';
import { DISTANT_BUS_MINUTES, selectLiveArrival } from './watch-trips';

/** `bus` is a certain reading without a watch; `other` is a certain reading of another route. */
export type SightingVerdict = 'match' | 'other' | 'bus' | 'possible';

/** What one frame means to the rider. */
export interface RecognitionReport {
  verdict: SightingVerdict;
  code: string;
  headline: DualText;
  /** Further sentences: a warning from live data, and other buses in the frame. */
  details: DualText[];
  /** Null when everything in the frame has just been announced. */
  announcement: Announcement | null;
}

export function getVerdict(sighting: Sighting, watch: Watch | null): SightingVerdict {
  if (sighting.band === 'possible') return 'possible';
  if (!watch) return 'bus';
  return isSameRouteCode(sighting.code, watch.routeCode) ? 'match' : 'other';
}

const HEADLINES: Record<SightingVerdict, (code: string) => string> = {
  match: (code) => `Your bus ${code} is here`,
  other: (code) => `Bus ${code}, not yours`,
  bus: (code) => `Bus ${code}`,
  possible: (code) => `Possibly ${code}, hold steady`,
};

function formatWithCode(format: (code: string) => string, code: string): DualText {
  return { display: format(code), spoken: format(formatSpokenRouteCode(code)) };
}

function describeSighting(sighting: Sighting, watch: Watch | null): DualText {
  return formatWithCode(HEADLINES[getVerdict(sighting, watch)], sighting.code);
}

function describeLiveData(
  verdict: SightingVerdict,
  watch: Watch,
  snapshot: ArrivalsSnapshot | null,
  nowMs: number,
): DualText[] {
  const arrival = selectLiveArrival(watch, snapshot, nowMs);
  if (!arrival) return [];
  const minutes = getMinutesRemaining(arrival, nowMs);
  if (verdict === 'match' && minutes >= DISTANT_BUS_MINUTES) {
    const text = `Live data says ${formatCount(minutes, 'minute')}. Check with the driver.`;
    return [{ display: text, spoken: text }];
  }
  if (verdict === 'other' && isArriving(arrival, nowMs)) {
    return [formatWithCode((code) => `${code} may be behind it.`, watch.routeCode)];
  }
  return [];
}

/** Interprets the sightings of one frame, the watched route first. Null when there are none. */
export function buildRecognitionReport(
  sightings: readonly Sighting[],
  watch: Watch | null,
  snapshot: ArrivalsSnapshot | null,
  nowMs: number,
): RecognitionReport | null {
  const isWatched = ({ code }: Sighting) =>
    watch !== null && isSameRouteCode(code, watch.routeCode);
  const ordered = [...sightings.filter(isWatched), ...sightings.filter((s) => !isWatched(s))];
  const [first, ...others] = ordered;
  if (!first) return null;

  const verdict = getVerdict(first, watch);
  const liveData = watch ? describeLiveData(verdict, watch, snapshot, nowMs) : [];
  // A match that confirms the watch is spoken even as a repeat: the watch may be new.
  const isConfirmation = verdict === 'match' && watch?.state !== 'confirmed';
  const unannounced = ordered.filter((s) => !s.isRepeat || (s === first && isConfirmation));
  const isFirstNew = unannounced.includes(first);
  const text = joinSentences(
    ...unannounced.map((sighting) => describeSighting(sighting, watch).spoken),
    ...(isFirstNew ? liveData.map(({ spoken }) => spoken) : []),
  );

  let announcement: Announcement | null = null;
  if (verdict === 'match' && isFirstNew) {
    announcement = { kind: 'match', text, haptic: 'match' };
  } else if (unannounced.length > 0) {
    // A "not yours" pulse would mislead while the watched route may be in the same frame.
    const hasPulse = !isWatched(first) && unannounced.some(({ band }) => band === 'certain');
    announcement = { kind: 'detection', text, ...(hasPulse && { haptic: 'non-match' }) };
  }
  return {
    verdict,
    code: first.code,
    headline: describeSighting(first, watch),
    details: [...others.map((sighting) => describeSighting(sighting, watch)), ...liveData],
    announcement,
  };
}
