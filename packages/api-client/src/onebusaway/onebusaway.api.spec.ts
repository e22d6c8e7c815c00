import type { ArrivalSource } from '@buscue/types';

import {
  closeLoopbackServers,
  FAULTS,
  IMMEDIATE_FAULTS,
  respondWithJson,
  STALLING_FAULTS,
  type RequestHandler,
} from '../test-support';
import { createOneBusAwaySource } from './onebusaway.api';
import { API_KEY, startFeed } from './test-support/feed-server';
import {
  buildArrivalRow,
  buildArrivalsResponse,
  buildStopListResponse,
  STOP_ID,
} from './test-support/responses';

const ARRIVALS = buildArrivalsResponse([buildArrivalRow()]);

const CALLS: [string, (source: ArrivalSource) => Promise<unknown>][] = [
  ['getNearbyStops', (source) => source.getNearbyStops(10, 20)],
  ['searchStops', (source) => source.searchStops('elm')],
  ['getRoutesAtStop', (source) => source.getRoutesAtStop(STOP_ID)],
  ['getArrivals', (source) => source.getArrivals(STOP_ID)],
];

function startUniformFeed(handler: RequestHandler, timeoutMs?: number) {
  return startFeed(
    { arrivals: handler, nearby: handler, search: handler, stop: handler, schedule: handler },
    timeoutMs,
  );
}

afterEach(closeLoopbackServers);

describe.each(CALLS)('%s', (_name, call) => {
  it.each(IMMEDIATE_FAULTS.filter(([fault]) => fault !== 'null'))(
    'reports the %s fault as %s after one attempt',
    async (fault, kind) => {
      const { source, server } = await startUniformFeed(FAULTS[fault]);
      await expect(call(source)).rejects.toMatchObject({ kind });
      expect(server.requests).toHaveLength(1);
    },
  );

  it.each(STALLING_FAULTS)('times out on the %s fault', async (fault) => {
    const { source } = await startUniformFeed(FAULTS[fault], 40);
    await expect(call(source)).rejects.toMatchObject({ kind: 'timeout' });
  });

  it.each([null, { code: 200 }, { code: 200, data: {} }, []])(
    'fails on the body %j',
    async (body) => {
      const { source } = await startUniformFeed(respondWithJson(body));
      await expect(call(source)).rejects.toMatchObject({ name: 'ServiceError' });
    },
  );

  it.each([
    [400, 'bad-request'],
    [401, 'unauthorized'],
    [429, 'rate-limited'],
    [500, 'server'],
  ])('reports envelope code %i as %s, without the key', async (code, kind) => {
    const { source } = await startUniformFeed(respondWithJson({ code, text: API_KEY, data: null }));
    await expect(call(source)).rejects.toMatchObject({
      kind,
      message: expect.not.stringContaining(API_KEY),
    });
  });

  it('passes on Retry-After', async () => {
    const { source } = await startUniformFeed(FAULTS.status429);
    await expect(call(source)).rejects.toMatchObject({ retryAfterMs: 7000 });
  });
});

describe('createOneBusAwaySource', () => {
  it("keeps the base URL's path and encodes the stop id", async () => {
    const { server } = await startFeed({ arrivals: ARRIVALS });
    const source = createOneBusAwaySource({ baseUrl: `${server.baseUrl}/api/`, apiKey: API_KEY });
    await source.getArrivals('City Transit_1/2?#');
    expect(server.requests[0]?.url.pathname).toBe(
      '/api/api/where/arrivals-and-departures-for-stop/City%20Transit_1%2F2%3F%23.json',
    );
  });

  it('sends concurrent calls one at a time, arrivals first', async () => {
    const { source, listEndpoints } = await startFeed({
      nearby: buildStopListResponse([]),
      search: buildStopListResponse([]),
      arrivals: ARRIVALS,
    });
    await Promise.all([
      source.getNearbyStops(10, 20),
      source.searchStops('elm'),
      source.getArrivals(STOP_ID),
    ]);
    expect(listEndpoints()).toEqual(['nearby', 'arrivals', 'search']);
  });

  it('serves arrivals after a stalled search is aborted', async () => {
    const controller = new AbortController();
    const { source } = await startFeed({ search: () => controller.abort(), arrivals: ARRIVALS });
    const results = await Promise.allSettled([
      source.searchStops('elm', { signal: controller.signal }),
      source.getArrivals(STOP_ID),
    ]);
    expect(results).toMatchObject([{ reason: { kind: 'aborted' } }, { status: 'fulfilled' }]);
  });
});
