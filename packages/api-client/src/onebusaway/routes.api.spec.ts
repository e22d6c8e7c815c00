import { closeLoopbackServers, FAULTS } from '../test-support';
import { startFeed, type FeedResponses } from './test-support/feed-server';
import {
  buildArrivalRow,
  buildArrivalsResponse,
  buildDirection,
  buildEnvelope,
  buildRoute,
  buildScheduleResponse,
  buildStopResponse,
  buildStopRow,
  STOP_ID,
} from './test-support/responses';

const ROUTE = { id: 'metro_720', code: '720', destination: 'Harbour', stopId: STOP_ID };
const SCHEDULE = buildScheduleResponse([buildDirection()]);
const ARRIVALS = buildArrivalsResponse([buildArrivalRow()]);
const STOP_WITHOUT_REFERENCES = buildEnvelope({ entry: buildStopRow() }, { routes: [] });

async function getRoutes(responses: FeedResponses, timeoutMs?: number) {
  const { source } = await startFeed({ stop: buildStopResponse(), ...responses }, timeoutMs);
  return source.getRoutesAtStop(STOP_ID);
}

afterEach(closeLoopbackServers);

describe('getRoutesAtStop', () => {
  it('lists a route once for each distinct destination', async () => {
    const headsigns = ['North Gate', 'NORTH  GATE ', 'Northgate', '', 'Harbour'];
    const directions = headsigns.map((tripHeadsign) => buildDirection({ tripHeadsign }));
    await expect(getRoutes({ schedule: buildScheduleResponse(directions) })).resolves.toEqual([
      { ...ROUTE, destination: 'North Gate' },
      ROUTE,
    ]);
  });

  it('omits a direction that terminates at the stop', async () => {
    const scheduleStopTimes = [{ departureEnabled: false }];
    const directions = [
      buildDirection({ tripHeadsign: 'Elm', scheduleStopTimes }),
      buildDirection(),
    ];
    await expect(getRoutes({ schedule: buildScheduleResponse(directions) })).resolves.toEqual([
      ROUTE,
    ]);
  });

  it('skips arrivals when the schedule has every destination', async () => {
    const feed = await startFeed({ stop: buildStopResponse(), schedule: SCHEDULE });
    await feed.source.getRoutesAtStop(STOP_ID);
    expect(feed.listEndpoints()).toEqual(['stop', 'schedule']);
  });

  it('takes destinations from arrivals when the schedule fails', async () => {
    await expect(getRoutes({ schedule: FAULTS.html, arrivals: ARRIVALS })).resolves.toEqual([
      ROUTE,
    ]);
  });

  it('lists the routes when both optional requests hang', async () => {
    await expect(
      getRoutes({ schedule: FAULTS.hang, arrivals: FAULTS.hang }, 1500),
    ).resolves.toEqual([{ ...ROUTE, destination: '' }]);
  });

  it.each([
    [{ longName: 'Coast', description: 'Bay' }, '720', 'Coast'],
    [{ description: 'Bay' }, '720', 'Bay'],
    [{ shortName: '', longName: 'Coast' }, 'Coast', ''],
  ])('falls back to the names in %j', async (fields, code, destination) => {
    await expect(getRoutes({ stop: buildStopResponse([buildRoute(fields)]) })).resolves.toEqual([
      { ...ROUTE, code, destination },
    ]);
  });

  it('omits rail routes', async () => {
    const stop = buildStopResponse([buildRoute({ id: 'rail', type: 2 }), buildRoute()]);
    await expect(getRoutes({ stop, schedule: SCHEDULE })).resolves.toEqual([ROUTE]);
  });

  it('returns no routes for a stop that has none', async () => {
    await expect(getRoutes({ stop: buildStopResponse([]) })).resolves.toEqual([]);
  });

  it('takes the code from arrivals when the reference is missing', async () => {
    await expect(getRoutes({ stop: STOP_WITHOUT_REFERENCES, arrivals: ARRIVALS })).resolves.toEqual(
      [ROUTE],
    );
  });

  it('fails when no route has a name', async () => {
    await expect(getRoutes({ stop: STOP_WITHOUT_REFERENCES })).rejects.toMatchObject({
      kind: 'malformed',
    });
  });

  it('uses the schedule when the stop lookup finds nothing', async () => {
    await expect(getRoutes({ stop: null, schedule: SCHEDULE })).resolves.toEqual([ROUTE]);
  });

  it('reports a stop that no endpoint knows', async () => {
    await expect(getRoutes({ stop: undefined })).rejects.toMatchObject({ kind: 'not-found' });
  });
});
