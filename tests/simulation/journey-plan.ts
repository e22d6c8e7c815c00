import type { Arrival } from '@buscue/types';
import { buildArrival } from '@buscue/core/src/test-support/builders';
import * as fc from 'fast-check';

/** All times of a plan are seconds after the rider starts the watch. */
export interface Interval {
  startS: number;
  endS: number;
}

export interface PlannedTrip {
  tripKey: string;
  /** When the bus really passes the stop. */
  passS: number;
  /** The trip never runs, and is unlisted from this time. */
  cancelledAtS: number | null;
  unlisted: Interval | null;
  untracked: Interval | null;
  /** Until `endS`, predictions are early by `delayS`. */
  hiddenDelay: { endS: number; delayS: number } | null;
}

export interface JourneyPlan {
  trips: PlannedTrip[];
  outages: Interval[];
  /** The process is not running; it then restarts from storage. */
  shutdowns: Interval[];
  /** The phone is locked, and the location task ticks less often than the foreground timer. */
  locks: Interval[];
  /** The phone's clock is corrected by `shiftS` at `atS`. */
  clockShift: { atS: number; shiftS: number };
  /** From -1 to 1, used in turn. */
  jitters: number[];
  /** What the camera reads, and when. */
  frames: { atS: number; code: string; confidence: number }[];
}

export const JOURNEY_DURATION_S = 1_800;

const timeArbitrary = fc.integer({ min: 0, max: JOURNEY_DURATION_S });

function createIntervalArbitrary(maxDurationS: number) {
  return fc
    .tuple(timeArbitrary, fc.integer({ min: 5, max: maxDurationS }))
    .map(([startS, durationS]): Interval => ({ startS, endS: startS + durationS }));
}

function createOccasional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(null), weight: 3 });
}

const tripArbitrary = fc.record({
  gapS: fc.oneof(fc.integer({ min: 10, max: 90 }), fc.integer({ min: 240, max: 900 })),
  cancelledAtS: createOccasional(timeArbitrary),
  unlisted: createOccasional(createIntervalArbitrary(180)),
  untracked: createOccasional(createIntervalArbitrary(900)),
  hiddenDelay: createOccasional(
    fc.record({ endS: timeArbitrary, delayS: fc.integer({ min: 120, max: 480 }) }),
  ),
});

const tripsArbitrary = fc.array(tripArbitrary, { minLength: 2, maxLength: 4 }).map((trips) => {
  let passS = 120;
  return trips.map(({ gapS, cancelledAtS, ...faults }, index): PlannedTrip => {
    passS += gapS;
    const isCancelled = cancelledAtS !== null && cancelledAtS < passS;
    return {
      ...faults,
      tripKey: `trip-${index}`,
      passS,
      cancelledAtS: isCancelled ? cancelledAtS : null,
    };
  });
});

export const journeyPlanArbitrary: fc.Arbitrary<JourneyPlan> = fc.record({
  trips: tripsArbitrary,
  outages: fc.array(createIntervalArbitrary(400), { maxLength: 2 }),
  shutdowns: fc.array(createIntervalArbitrary(120), { maxLength: 2 }),
  locks: fc.array(createIntervalArbitrary(900), { maxLength: 2 }),
  clockShift: fc.record({ atS: timeArbitrary, shiftS: fc.integer({ min: -120, max: 120 }) }),
  jitters: fc.array(
    fc.integer({ min: -100, max: 100 }).map((percent) => percent / 100),
    { minLength: 23, maxLength: 23 },
  ),
  frames: fc.array(
    fc.record({
      atS: timeArbitrary,
      code: fc.constantFrom('720', '720A', '72', '401'),
      confidence: fc.integer({ min: 30, max: 90 }).map((percent) => percent / 100),
    }),
    { maxLength: 6 },
  ),
});

export function isWithin(timeS: number, ...intervals: (Interval | null)[]): boolean {
  return intervals.some(
    (interval) => interval && timeS >= interval.startS && timeS < interval.endS,
  );
}

function isListed(trip: PlannedTrip, timeS: number): boolean {
  const isCancelled = trip.cancelledAtS !== null && timeS >= trip.cancelledAtS;
  return timeS <= trip.passS && !isCancelled && !isWithin(timeS, trip.unlisted);
}

/** Returns what the adapter would deliver at `timeS`, when the phone's clock reads `phoneMs`. */
export function listPlannedArrivals(plan: JourneyPlan, timeS: number, phoneMs: number): Arrival[] {
  const arrivals = plan.trips.flatMap((trip, index) => {
    if (!isListed(trip, timeS)) return [];
    const remainingS = trip.passS - timeS;
    const jitter = plan.jitters[(timeS + index * 7) % plan.jitters.length] ?? 0;
    const { hiddenDelay } = trip;
    const hiddenS = hiddenDelay && timeS < hiddenDelay.endS ? hiddenDelay.delayS : 0;
    const predictedS = Math.max(0, remainingS - hiddenS + jitter * (20 + 0.15 * remainingS));
    return buildArrival({
      tripKey: trip.tripKey,
      expectedAt: new Date(phoneMs + Math.round(predictedS) * 1_000).toISOString(),
      freshness: isWithin(timeS, trip.untracked) ? 'scheduled' : 'realtime',
    });
  });
  return arrivals.sort((a, b) => a.expectedAt.localeCompare(b.expectedAt));
}
