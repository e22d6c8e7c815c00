import { ServiceError } from '@buscue/types';
import * as fc from 'fast-check';

import { parseArrivalsResponse } from './arrivals-response';
import {
  buildArrivalRow,
  buildArrivalsResponse,
  buildPredictedTimes,
  buildRoute,
  buildScheduledTimes,
  getServerTimeMs,
  STOP_ID,
} from './test-support/responses';

const PHONE_TIME_MS = Date.parse('2026-03-01T08:00:00Z');
const POSITION = { lastKnownLocation: { lat: 10, lon: 20 } };
const UNTRACKED = { predicted: false, ...buildPredictedTimes(0) };

function parseRows(rows: unknown[], references = {}) {
  return parseArrivalsResponse(buildArrivalsResponse(rows, references), STOP_ID, PHONE_TIME_MS)
    .arrivals;
}

function parseRow(fields: Record<string, unknown>, references = {}) {
  return parseRows([buildArrivalRow(fields)], references)[0];
}

describe('parseArrivalsResponse', () => {
  it("converts a row to the phone's clock, whatever the skew", () => {
    expect(parseRow({})).toEqual({
      routeId: 'metro_720',
      routeCode: '720',
      stopId: STOP_ID,
      tripId: 'trip_1',
      tripKey: 'trip_1|1799971200000|4',
      destination: 'Harbour',
      expectedAt: '2026-03-01T08:06:00.000Z',
      minutes: 6,
      stopsAway: 3,
      freshness: 'realtime',
      headwayMin: null,
      fetchedAt: '2026-03-01T08:00:00.000Z',
    });
  });

  it.each([
    [2.99, 2],
    [-0.5, 0],
  ])('reports %f minutes remaining as %i', (remaining, minutes) => {
    expect(parseRow(buildPredictedTimes(getServerTimeMs(remaining)))).toMatchObject({ minutes });
  });

  it.each([
    ['the predicted time is 0', buildPredictedTimes(0)],
    ['predicted is false', { predicted: false }],
    ['the prediction is 15 hours old', buildPredictedTimes(getServerTimeMs(-900))],
    ['the prediction is a day ahead', buildPredictedTimes(getServerTimeMs(1440))],
    ['an untracked row counts negative stops', { ...UNTRACKED, numberOfStopsAway: -1 }],
  ])('uses the timetable when %s', (_condition, fields) => {
    expect(parseRow(fields)).toMatchObject({ minutes: 5, freshness: 'scheduled', stopsAway: null });
  });

  it('keeps the arrival prediction when only the departure prediction is stale', () => {
    expect(parseRow({ predictedDepartureTime: getServerTimeMs(-900) })).toMatchObject({
      minutes: 6,
      freshness: 'realtime',
    });
  });

  it('accepts an added trip that has no timetable', () => {
    const fields = { scheduledArrivalTime: 0, scheduledDepartureTime: 0 };
    expect(parseRow(fields)).toMatchObject({ minutes: 6 });
  });

  it('uses the departure time at the first stop', () => {
    const fields = { stopSequence: 0, predictedDepartureTime: getServerTimeMs(14) };
    expect(parseRow(fields)).toMatchObject({ minutes: 14 });
  });

  it('keeps a bus that is waiting at the stop', () => {
    expect(parseRow({ predictedArrivalTime: getServerTimeMs(-4) })).toMatchObject({ minutes: 0 });
  });

  it.each([
    ['a canceled row', { status: 'CANCELED' }],
    ['a cancelled trip', { tripStatus: { status: 'cancelled' } }],
    ['the sentinel -1', buildPredictedTimes(-1)],
    ['the sentinel 29999', buildPredictedTimes(29_999)],
    ['a row without departure', { departureEnabled: false }],
    ['the last stop of a trip', { stopSequence: 19 }],
    ['a bus that has passed', { numberOfStopsAway: -1 }],
    ['a passed bus without a predicted time', { numberOfStopsAway: -2, ...buildPredictedTimes(0) }],
    ['a departure over 60 s ago', { ...UNTRACKED, ...buildScheduledTimes(-1.1) }],
  ])('excludes %s', (_condition, fields) => {
    expect(parseRow(fields)).toBeUndefined();
  });

  it.each([
    [2, 0],
    [3, null],
  ])('reports 0 stops away at %i minutes as %j', (minutes, stopsAway) => {
    const fields = { numberOfStopsAway: 0, ...buildPredictedTimes(getServerTimeMs(minutes)) };
    expect(parseRow(fields)).toMatchObject({ stopsAway });
  });

  it.each([
    [{ ...UNTRACKED, frequency: { headway: 600 } }, 10],
    [{ ...UNTRACKED, frequency: { headway: 600, exactTimes: 1 } }, null],
    [{ frequency: { headway: 600 } }, null],
  ])('sets the headway only for a synthetic time: %j', (fields, headwayMin) => {
    expect(parseRow(fields)).toMatchObject({ headwayMin });
  });

  it.each([3, 11, 200, 299, 700, 799, 800])('lists route type %i as a bus', (type) => {
    expect(parseRow({}, { routes: [buildRoute({ type })] })).toBeDefined();
  });

  it.each([0, 1, 2, 4, 100, 300, 900])('omits route type %i', (type) => {
    expect(parseRow({}, { routes: [buildRoute({ type })] })).toBeUndefined();
  });

  it('keeps a row whose route reference is missing', () => {
    expect(parseRow({}, { routes: [] })).toMatchObject({ routeCode: '720' });
  });

  it('falls back to the long name and never to nullSafeShortName', () => {
    const route = buildRoute({ shortName: '', longName: 'Hill Loop', nullSafeShortName: '9_1' });
    expect(parseRow({ routeShortName: '' }, { routes: [route] })).toMatchObject({
      routeCode: 'Hill Loop',
    });
  });

  it('prefers the duplicate that has a vehicle position', () => {
    const rows = [{}, { numberOfStopsAway: 8, tripStatus: POSITION }, {}].map(buildArrivalRow);
    expect(parseRows(rows)).toMatchObject([{ stopsAway: 8 }]);
  });

  it('keeps both visits of a loop', () => {
    expect(parseRows([{}, { stopSequence: 12 }].map(buildArrivalRow))).toHaveLength(2);
  });

  it('keeps the readable rows beside a bad one', () => {
    expect(parseRows([null, { tripId: 7 }, buildArrivalRow()])).toHaveLength(1);
  });

  it.each([
    ['no row is an object', [null, 'row']],
    ['no row has a time', [{ routeId: 'metro_720', tripId: 'trip_1' }]],
    ['the only readable row has departed', [{}, buildArrivalRow({ numberOfStopsAway: -1 })]],
  ])('fails when %s', (_condition, rows) => {
    expect(() => parseRows(rows)).toThrow('unreadable');
  });
});

describe('parseArrivalsResponse properties', () => {
  const PARAMETERS = { seed: 1, numRuns: 300 };
  const time = fc.oneof(
    fc.integer({ min: -30, max: 300 }).map(getServerTimeMs),
    fc.constantFrom(0, -1, 29_999, 1e20),
  );
  const plausibleRow = fc
    .record({
      tripId: fc.constantFrom('a', 'b', 'c'),
      stopSequence: fc.nat(19),
      predicted: fc.boolean(),
      numberOfStopsAway: fc.integer({ min: -2, max: 9 }),
      scheduledArrivalTime: time,
      predictedArrivalTime: time,
      predictedDepartureTime: time,
    })
    .map(buildArrivalRow);
  const damagedRow = fc
    .dictionary(fc.constantFrom(...Object.keys(buildArrivalRow()), 'frequency'), fc.jsonValue(), {
      maxKeys: 2,
    })
    .map(buildArrivalRow);
  const rows = fc.array(fc.oneof(plausibleRow, damagedRow, fc.jsonValue()));
  const validRow = buildArrivalRow({ tripId: 'valid' });

  it('returns sorted, distinct arrivals with valid counts', () => {
    const property = fc.property(rows, (values) => {
      const arrivals = parseRows([...values, validRow]);
      const times = arrivals.map((arrival) => arrival.expectedAt);
      expect(times).toEqual([...times].sort());
      expect(new Set(arrivals.map((arrival) => arrival.tripKey)).size).toBe(arrivals.length);
      for (const { minutes, stopsAway } of arrivals) {
        expect(`${minutes} ${stopsAway}`).toMatch(/^\d+ (\d+|null)$/);
      }
    });
    fc.assert(property, PARAMETERS);
  });

  it('never loses a valid row to its neighbours', () => {
    const property = fc.property(rows, (values) =>
      parseRows([...values, validRow]).some((arrival) => arrival.tripId === 'valid'),
    );
    fc.assert(property, PARAMETERS);
  });

  it('rejects arbitrary JSON with a ServiceError', () => {
    const property = fc.property(fc.jsonValue(), (body) => {
      expect(() => parseArrivalsResponse(body, STOP_ID, PHONE_TIME_MS)).toThrow(ServiceError);
    });
    fc.assert(property, PARAMETERS);
  });
});
