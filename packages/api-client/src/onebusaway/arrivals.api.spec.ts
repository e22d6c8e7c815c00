import { closeLoopbackServers, FAULTS } from '../test-support';
import { API_KEY, startFeed, type FeedResponses } from './test-support/feed-server';
import {
  buildArrivalsResponse,
  buildDirection,
  buildScheduleResponse,
  buildStopResponse,
  getServerTimeMs,
  STOP_ID,
} from './test-support/responses';

async function getArrivalsAfterNull(responses: FeedResponses) {
  const { source } = await startFeed({ arrivals: null, stop: buildStopResponse(), ...responses });
  return source.getArrivals(STOP_ID);
}

afterEach(closeLoopbackServers);

describe('getArrivals', () => {
  it('asks for the next 120 minutes in one request', async () => {
    const { source, listParams } = await startFeed({ arrivals: buildArrivalsResponse([]) });
    await source.getArrivals(STOP_ID);
    expect(listParams()).toMatchObject([
      { key: API_KEY, minutesAfter: '120', frequencyMinutesAfter: '120' },
    ]);
  });

  it('bypasses HTTP caches', async () => {
    const { source, server } = await startFeed({ arrivals: buildArrivalsResponse([]) });
    await source.getArrivals(STOP_ID);
    expect(server.requests[0]?.headers['cache-control']).toBe('no-cache, no-store');
    expect(server.requests[0]?.url.searchParams.get('_')).toMatch(/^\d{13}$/);
  });

  it.each([null, { code: 404 }])(
    'reports an unknown stop when both lookups give %j',
    async (body) => {
      await expect(getArrivalsAfterNull({ arrivals: body, stop: body })).rejects.toMatchObject({
        kind: 'not-found',
      });
    },
  );

  it('reports a 404 for a stop that exists as a server error', async () => {
    await expect(getArrivalsAfterNull({ arrivals: { code: 404 } })).rejects.toMatchObject({
      kind: 'server',
    });
  });

  it("reports no buses after null when today's last bus has gone", async () => {
    const scheduleStopTimes = [{ departureTime: getServerTimeMs(-30) }];
    const schedule = buildScheduleResponse([buildDirection({ scheduleStopTimes })]);
    await expect(getArrivalsAfterNull({ schedule })).resolves.toEqual({ arrivals: [], alerts: [] });
  });

  const frequencyDirection = buildDirection({
    scheduleStopTimes: [],
    scheduleFrequencies: [{ startTime: getServerTimeMs(-300), endTime: getServerTimeMs(300) }],
  });

  it.each([
    ['lists a bus', buildScheduleResponse([buildDirection()])],
    ['lists a frequency', buildScheduleResponse([frequencyDirection])],
    ['is unreadable', buildScheduleResponse(['direction'])],
    ['is null', null],
    ['fails', FAULTS.status500],
  ])('fails after null when the schedule %s', async (_condition, schedule) => {
    await expect(getArrivalsAfterNull({ schedule })).rejects.toMatchObject({ kind: 'server' });
  });
});
