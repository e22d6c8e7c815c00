import {
  classifyRecognition,
  createAnnouncementQueue,
  EMPTY_SIGHTING_HISTORY,
  reduceWatch,
  type Announcement,
  type FeedState,
  type WatchEvent,
} from '@buscue/core';
import { NOW_MS } from '@buscue/core/src/test-support/builders';
import { buildWatch } from '@buscue/core/src/test-support/watch-driver';

import {
  isWithin,
  JOURNEY_DURATION_S,
  listPlannedArrivals,
  type JourneyPlan,
} from './journey-plan';

const FOREGROUND_TICK_S = 2;
const LOCKED_TICK_S = 6;
const REFRESH_INTERVAL_S = 30;
/** Four attempts that each time out after 10 s, with retries after 2, 4 and 8 s. */
const FAILED_CHAIN_DURATION_S = 54;
const CHARACTERS_PER_SECOND = 15;
/** How long the rider takes to tap "Keep waiting" after a match. */
const MATCH_RESPONSE_S = 8;

/** What was true when the reducer produced an announcement. */
interface AnnouncementContext {
  tripKeyBefore: string | undefined;
  tripKeyAfter: string | undefined;
  /** On the phone's clock. */
  dataAgeMs: number;
  frame: JourneyPlan['frames'][number] | null;
}

/** An announcement that the queue really played. */
export type PlayedAnnouncement = Announcement & AnnouncementContext & { timeS: number };

export interface Journey {
  plan: JourneyPlan;
  played: PlayedAnnouncement[];
  followedTripKeys: Set<string>;
}

/** Runs one wait through the real reducer and the real queue. */
export async function simulateJourney(plan: JourneyPlan): Promise<Journey> {
  const journey: Journey = { plan, played: [], followedTripKeys: new Set() };
  const contexts = new Map<Announcement, AnnouncementContext>();
  let timeS = 0;
  let watch = buildWatch();
  let feed: FeedState = { snapshot: null, failure: null };
  let nextRefreshS = 0;
  let chainFailureS: number | null = null;
  let matchS = 0;
  let utterance: { endS: number; finish(): void } | null = null;

  const getPhoneMs = () =>
    NOW_MS + (timeS + (timeS >= plan.clockShift.atS ? plan.clockShift.shiftS : 0)) * 1_000;

  const queue = createAnnouncementQueue(
    {
      play(announcement) {
        const context = contexts.get(announcement);
        if (context) journey.played.push({ ...announcement, ...context, timeS });
        const endS = timeS + announcement.text.length / CHARACTERS_PER_SECOND;
        return new Promise((finish) => (utterance = { endS, finish }));
      },
      stop: () => (utterance = null),
    },
    getPhoneMs,
  );

  function dispatch(event: WatchEvent, frame: AnnouncementContext['frame'] = null) {
    const update = reduceWatch(watch, event);
    const context = {
      tripKeyBefore: watch.trip?.tripKey,
      tripKeyAfter: update.watch.trip?.tripKey,
      dataAgeMs: Math.abs(getPhoneMs() - (feed.snapshot?.fetchedAtMs ?? -Infinity)),
      frame,
    };
    update.announcements.forEach((announcement) => contexts.set(announcement, context));
    watch = update.watch;
    if (watch.trip) journey.followedTripKeys.add(watch.trip.tripKey);
    if (update.announcements.length > 0) queue.enqueue(...update.announcements);
  }

  function pollFeed() {
    if (chainFailureS === null && timeS < nextRefreshS) return;
    if (chainFailureS === null) nextRefreshS = timeS + REFRESH_INTERVAL_S;
    if (!isWithin(timeS, ...plan.outages)) {
      const arrivals = listPlannedArrivals(plan, timeS, getPhoneMs());
      feed = { snapshot: { arrivals, alerts: [], fetchedAtMs: getPhoneMs() }, failure: null };
      chainFailureS = null;
    } else if (chainFailureS === null) {
      chainFailureS = timeS + FAILED_CHAIN_DURATION_S;
    } else if (timeS >= chainFailureS) {
      feed = { ...feed, failure: 'timeout' };
      chainFailureS = null;
    }
  }

  function readFrames() {
    for (const frame of plan.frames) {
      if (frame.atS <= timeS - FOREGROUND_TICK_S || frame.atS > timeS) continue;
      const nowMs = getPhoneMs();
      const { sightings } = classifyRecognition(EMPTY_SIGHTING_HISTORY, frame, nowMs);
      dispatch({ type: 'recognition', sightings, snapshot: feed.snapshot, nowMs }, frame);
      matchS = timeS;
    }
  }

  function shutDown() {
    queue.clear();
    watch = JSON.parse(JSON.stringify(watch));
    feed = { ...feed, failure: null };
    nextRefreshS = 0;
    chainFailureS = null;
  }

  async function finishUtterance() {
    if (!utterance || utterance.endS > timeS) return;
    utterance.finish();
    utterance = null;
    await Promise.resolve();
  }

  for (; timeS <= JOURNEY_DURATION_S; timeS += FOREGROUND_TICK_S) {
    if (isWithin(timeS, ...plan.shutdowns)) {
      shutDown();
      continue;
    }
    if (utterance) await finishUtterance();
    const isLocked = isWithin(timeS, ...plan.locks);
    if (isLocked && timeS % LOCKED_TICK_S !== 0) continue;

    const nowMs = getPhoneMs();
    const nextWatchId = `watch-${timeS}`;
    if (watch.state === 'confirmed' && timeS >= matchS + MATCH_RESPONSE_S) {
      dispatch({ type: 'keep-waiting', nowMs, nextWatchId });
    }
    pollFeed();
    dispatch({ type: 'feed', ...feed, nowMs, thresholdsMin: [5, 2], nextWatchId });
    if (!isLocked) readFrames();
  }
  return journey;
}
