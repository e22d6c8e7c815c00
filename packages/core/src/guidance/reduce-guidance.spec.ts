import type { LocationFix } from '@buscue/types';

import { buildFixAt, getOffsetPosition } from '../stops/test-support/offsets';
import { buildStop, NOW_MS } from '../test-support/builders';
import { type GuidanceEvent, INITIAL_GUIDANCE_STATE } from './guidance-state';
import { describeGuidance, INACCURATE_TEXT } from './guidance-text';
import { reduceGuidance } from './reduce-guidance';

const CLOSE_TEXT = 'The stop is close. Location cannot place the pole exactly.';

interface Step extends Partial<Omit<GuidanceEvent, 'fix'>> {
  distanceM: number;
  fix?: Partial<LocationFix>;
}

function buildHeading(headingDeg: number) {
  return { headingDeg, isReliable: true };
}

/** Steps are 5 s apart. The rider is south of the stop and, by default, faces it. */
function runSteps(...steps: (Step | number)[]) {
  let state = INITIAL_GUIDANCE_STATE;
  const announcements = steps.map((step, index) => {
    const { distanceM, fix, ...event }: Step =
      typeof step === 'number' ? { distanceM: step } : step;
    const result = reduceGuidance(state, {
      stop: buildStop(),
      fix: buildFixAt(distanceM, { timestampMs: NOW_MS + index * 5000, ...fix }),
      heading: buildHeading(0),
      nearbyStops: [],
      note: null,
      ...event,
    });
    state = result.state;
    return result.announcement;
  });
  return { state, announcements, laterAnnouncements: announcements.slice(1) };
}

describe('directions', () => {
  it('open with the distance, the direction, the straight-line warning and the accuracy', () => {
    const step = { distanceM: 42, heading: buildHeading(300), fix: { accuracyM: 8 } };
    expect(runSteps(step).announcements).toEqual([
      "40 metres, at 2 o'clock. That is a straight line. There may be a road in between. Accurate to about 10 metres.",
    ]);
  });

  it('are repeated every 10 m', () => {
    expect(runSteps(100, 95, 90, 85, 80).laterAnnouncements).toEqual([
      null,
      "90 metres, at 12 o'clock.",
      null,
      "80 metres, at 12 o'clock.",
    ]);
  });

  it('report a growing distance once it holds', () => {
    expect(runSteps(100, 110, 115).laterAnnouncements).toEqual([
      null,
      "115 metres, at 12 o'clock.",
    ]);
  });

  it('use the walking course while the rider moves', () => {
    const { state } = runSteps({ distanceM: 80, fix: { courseDeg: 90, speedMps: 1.2 } });
    expect(state.view).toMatchObject({ clockHour: 9, relativeBearingDeg: 270 });
  });

  it('use the compass while the rider stands', () => {
    const { state } = runSteps({ distanceM: 80, fix: { courseDeg: 90, speedMps: 0.1 } });
    expect(state.view).toMatchObject({ clockHour: 12 });
  });

  it('have no clock hour when the compass is unreliable', () => {
    const { state } = runSteps({ distanceM: 80, heading: { headingDeg: 0, isReliable: false } });
    expect(state.view).toMatchObject({ clockHour: null, relativeBearingDeg: null });
  });

  it('add the clock hour once when a heading first arrives', () => {
    const withoutHeading = { distanceM: 80, heading: null };
    expect(runSteps(withoutHeading, 80, withoutHeading, 80).laterAnnouncements).toEqual([
      "80 metres, at 12 o'clock.",
      null,
      null,
    ]);
  });

  it('follow a turn on screen without speaking', () => {
    const result = runSteps(80, { distanceM: 80, heading: buildHeading(180) });
    expect(result).toMatchObject({ state: { view: { clockHour: 6 } }, laterAnnouncements: [null] });
  });

  it('keep the clock hour on the boundary between two hours', () => {
    const { state } = runSteps(80, { distanceM: 80, heading: buildHeading(343) });
    expect(state.view).toMatchObject({ clockHour: 12 });
  });
});

describe('the close zone', () => {
  it('starts at 15 m', () => {
    expect(runSteps(20, 16, 15).laterAnnouncements).toEqual([null, CLOSE_TEXT]);
  });

  it('starts at the accuracy when that is larger, and states it', () => {
    expect(runSteps(40, { distanceM: 35, fix: { accuracyM: 40 } }).laterAnnouncements).toEqual([
      `${CLOSE_TEXT} Accurate to about 40 metres.`,
    ]);
  });

  it("includes the rider's note", () => {
    expect(runSteps(40, { distanceM: 10, note: 'after the shelter' }).laterAnnouncements).toEqual([
      `${CLOSE_TEXT} Your note: after the shelter.`,
    ]);
  });

  it('ends 15 m further out', () => {
    expect(runSteps(40, 10, 30, 31).announcements.slice(2)).toEqual([
      null,
      "30 metres, at 12 o'clock.",
    ]);
  });

  it('outlasts a single fix of better accuracy', () => {
    const { state } = runSteps({ distanceM: 35, fix: { accuracyM: 40 } }, 35);
    expect(state.view.kind).toBe('close');
  });

  it('ends when better accuracy shows that the stop is not close', () => {
    const { state } = runSteps({ distanceM: 35, fix: { accuracyM: 40 } }, 35, 35);
    expect(state.view.kind).toBe('directing');
  });
});

describe('accuracy', () => {
  const poorStep = { distanceM: 200, fix: { accuracyM: 30 } };
  const unusableStep = { distanceM: 200, fix: { accuracyM: Infinity } };

  it('is stated when a new band holds', () => {
    expect(runSteps(200, poorStep, poorStep, poorStep).laterAnnouncements).toEqual([
      null,
      'Accurate to about 30 metres.',
      null,
    ]);
  });

  it('is reported once when it is too poor to guide by', () => {
    expect(runSteps(unusableStep, unusableStep).announcements).toEqual([INACCURATE_TEXT, null]);
  });

  it('removes the direction from the screen when it is too poor', () => {
    expect(runSteps(200, unusableStep).state.view).toEqual({ kind: 'locating' });
  });

  it('is not reported after one unusable fix', () => {
    expect(runSteps(200, unusableStep, 200).laterAnnouncements).toEqual([null, null]);
  });

  it('is reported when a loss lasts and when it ends', () => {
    const { announcements } = runSteps(200, unusableStep, unusableStep, unusableStep, 200);
    expect(announcements.slice(3)).toEqual([
      INACCURATE_TEXT,
      "200 metres, at 12 o'clock. Accurate to about 5 metres.",
    ]);
  });
});

describe('another stop', () => {
  const otherStop = buildStop({ id: 'stop-2', direction: 'S', ...getOffsetPosition(-60) });
  const nearbyStops = [buildStop(), otherStop];

  it('is offered within the accuracy of the fix', () => {
    expect(runSteps({ distanceM: 63, nearbyStops }).state.otherStop).toBe(otherStop);
  });

  it('is not offered outside the accuracy of the fix', () => {
    expect(runSteps({ distanceM: 70, nearbyStops }).state.otherStop).toBeNull();
  });

  it('is never the stop that the rider is guided to', () => {
    expect(runSteps({ distanceM: 0, nearbyStops }).state.otherStop).toBeNull();
  });

  it('is named once, with its direction', () => {
    const { announcements } = runSteps(
      ...[60, 120, 60].map((distanceM) => ({ distanceM, nearbyStops })),
    );
    const spokenStop = 'Market Street and 5th Avenue, southbound';
    expect(announcements.filter((text) => text?.includes(spokenStop))).toHaveLength(1);
  });

  it('restarts guidance when the rider accepts it', () => {
    const { announcements } = runSteps(60, { distanceM: 60, stop: otherStop, nearbyStops });
    expect(announcements[1]).toContain(CLOSE_TEXT);
  });
});

describe('describeGuidance', () => {
  it.each([
    ['no fix', [], 'Finding your location.'],
    ['a direction', [80], "80 metres, at 12 o'clock. Accurate to about 5 metres."],
    [
      'no direction',
      [{ distanceM: 80, heading: null }],
      '80 metres away. Direction unknown. It may return as you walk. Accurate to about 5 metres.',
    ],
    ['a close stop', [5], `${CLOSE_TEXT} Your note: By the bench. Accurate to about 5 metres.`],
    ['an unusable fix', [{ distanceM: 80, fix: { accuracyM: 2000 } }], INACCURATE_TEXT],
  ])('describes %s', (_, steps, expected) => {
    expect(describeGuidance(runSteps(...steps).state, 'By the bench.')).toBe(expected);
  });
});
