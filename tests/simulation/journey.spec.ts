import * as fc from 'fast-check';

import {
  isWithin,
  JOURNEY_DURATION_S,
  journeyPlanArbitrary,
  type PlannedTrip,
} from './journey-plan';
import { simulateJourney, type Journey, type PlayedAnnouncement } from './simulate-journey';

const JOURNEY_COUNT = 1_000;
const SEED = 720;
/** A failed chain, a refresh interval and a locked phone's tick, with a margin. */
const MAX_DETECTION_DELAY_S = 100;
/** "Near" must have been said this recently to still be a warning. */
const MAX_WARNING_AGE_S = 600;

const journeys: Journey[] = [];

beforeAll(async () => {
  const plans = fc.sample(journeyPlanArbitrary, {
    seed: SEED,
    numRuns: JOURNEY_COUNT,
    unbiased: true,
  });
  for (const plan of plans) journeys.push(await simulateJourney(plan));
}, 120_000);

function listPlayed(pattern: RegExp): PlayedAnnouncement[] {
  return journeys.flatMap(({ played }) => played.filter(({ text }) => pattern.test(text)));
}

/** Returns the minutes that `text` gives for the next bus, or null when it gives none. */
function parseMinutes(text: string): number | null {
  if (/is arriving|in less than a minute/.test(text)) return 0;
  const minutes = /in (\d+) minute/.exec(text)?.[1];
  return minutes === undefined ? null : Number(minutes);
}

function getStage({ text }: PlayedAnnouncement): number | undefined {
  return [1, 2, 5].find((threshold) => (parseMinutes(text) ?? Infinity) <= threshold);
}

function isReminder({ text }: PlayedAnnouncement): boolean {
  return text.includes('Delayed bus');
}

/** True for a bus that really passes while the app runs, and that the feed lets the app know of. */
function isWatchedBus({ plan, followedTripKeys }: Journey, trip: PlannedTrip): boolean {
  const endS = trip.passS + MAX_DETECTION_DELAY_S;
  const isAppStopped = plan.shutdowns.some(
    (shutdown) => shutdown.startS <= endS && shutdown.endS >= trip.passS - 120,
  );
  const isKnown = followedTripKeys.has(trip.tripKey) || !isWithin(trip.passS - 30, trip.unlisted);
  return trip.cancelledAtS === null && endS <= JOURNEY_DURATION_S && !isAppStopped && isKnown;
}

function wasRiderTold({ played }: Journey, { passS, tripKey }: PlannedTrip): boolean {
  const timely = played.filter(({ timeS }) => timeS <= passS + MAX_DETECTION_DELAY_S);
  const wasNear = timely.some(
    (announcement) =>
      (getStage(announcement) !== undefined || announcement.kind === 'match') &&
      announcement.timeS <= passS &&
      announcement.timeS >= passS - MAX_WARNING_AGE_S,
  );
  const mayHaveLeft = timely.some(
    ({ text, tripKeyBefore, timeS }) =>
      text.includes('may have left') && (tripKeyBefore === tripKey || timeS >= passS),
  );
  const isOutage = ({ text }: PlayedAnnouncement) => text.includes('unavailable');
  const lastBeforePass = timely
    .filter(({ kind, timeS }) => kind === 'watch' && timeS <= passS)
    .at(-1);
  const wasUnavailable = timely.some(
    (announcement) =>
      isOutage(announcement) && (announcement === lastBeforePass || announcement.timeS >= passS),
  );
  return wasNear || mayHaveLeft || wasUnavailable;
}

describe(`${JOURNEY_COUNT} simulated waits`, () => {
  it.each([
    /is arriving/,
    /may have left/,
    /is delayed/,
    /Delayed bus/,
    /An earlier/,
    /tracking lost/,
    /unavailable/,
    /is back/,
    /is here/,
    /not yours/,
  ])('include announcements that match %s', (pattern) => {
    expect(listPlayed(pattern).length).toBeGreaterThan(10);
  });

  it('announce no threshold twice for one trip', () => {
    const repeats = journeys.flatMap(({ played }) => {
      const keys = played
        .filter((announcement) => announcement.haptic === 'threshold' && !isReminder(announcement))
        .map((announcement) => `${announcement.tripKeyAfter} at ${getStage(announcement)} minutes`);
      return keys.filter((key, index) => keys.indexOf(key) !== index);
    });
    expect(repeats).toEqual([]);
  });

  it('remind the rider of a bus only after saying that it is 3 or more minutes away', () => {
    const unjustified = journeys.flatMap(({ played }) => {
      const timed = played.filter(({ text }) => parseMinutes(text) !== null);
      return timed.filter(
        (announcement, index) =>
          isReminder(announcement) && (parseMinutes(timed[index - 1]?.text ?? '') ?? 0) < 3,
      );
    });
    expect(unjustified).toEqual([]);
  });

  it('make no announcement from stale data', () => {
    const fromData = listPlayed(/ in \d| in less|arriving|may have left|No buses|Live data|behind/);
    expect(fromData.filter(({ dataAgeMs }) => dataAgeMs > 90_000)).toEqual([]);
  });

  it('never say "here" without a match', () => {
    const falseMatches = listPlayed(/\bhere\b/).filter(
      ({ frame }) => frame?.code !== '720' || frame.confidence < 0.7,
    );
    expect(falseMatches).toEqual([]);
  });

  it('play three long pulses only with "here"', () => {
    const otherMessages = listPlayed(/^(?!Your bus 720 is here)/);
    expect(otherMessages.filter(({ haptic }) => haptic === 'match')).toEqual([]);
  });

  it('let no watched bus pass without a word while the app runs', () => {
    const watchedBuses = journeys.flatMap((journey) =>
      journey.plan.trips
        .filter((trip) => isWatchedBus(journey, trip))
        .map((trip) => ({ journey, trip })),
    );
    expect(watchedBuses.length).toBeGreaterThan(JOURNEY_COUNT);
    expect(watchedBuses.filter(({ journey, trip }) => !wasRiderTold(journey, trip))).toEqual([]);
  });
});
