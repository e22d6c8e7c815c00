import { closeLoopbackServers } from '../test-support';
import { API_KEY, respondInSequence, startFeed } from './test-support/feed-server';
import { buildRoute, buildStopListResponse, buildStopRow, STOP_ID } from './test-support/responses';

const TRUNCATED = buildStopListResponse([buildStopRow({ id: 'far', lat: 10.003 })], {
  limitExceeded: true,
});

async function getStops(nearby: object) {
  return (await startFeed({ nearby })).source.getNearbyStops(10, 20);
}

afterEach(closeLoopbackServers);

describe('getNearbyStops', () => {
  it('sends rounded coordinates and a radius with the margin', async () => {
    const { source, listParams } = await startFeed({ nearby: buildStopListResponse([]) });
    await source.getNearbyStops(10.123456, -20.98765);
    expect(listParams()).toEqual([
      { key: API_KEY, lat: '10.123', lon: '-20.988', radius: '580', maxCount: '250' },
    ]);
  });

  it('measures distance from the exact position', async () => {
    const { source } = await startFeed({ nearby: buildStopListResponse([buildStopRow()]) });
    await expect(source.getNearbyStops(10.0004, 20)).resolves.toEqual([
      { id: STOP_ID, name: 'Elm St & 3rd Ave', direction: 'N', lat: 10, lon: 20, distanceM: 45 },
    ]);
  });

  it('returns the ten nearest stops', async () => {
    const rows = Array.from({ length: 12 }, (_, index) =>
      buildStopRow({ id: `${11 - index}`, lat: 10 + (11 - index) / 10_000 }),
    );
    const stops = await getStops(buildStopListResponse(rows));
    expect(stops.map((stop) => stop.id).join('')).toBe('0123456789');
  });

  it('merges a smaller area into a truncated list', async () => {
    const complete = buildStopListResponse([buildStopRow({ id: 'near' })]);
    await expect(getStops(respondInSequence(TRUNCATED, complete))).resolves.toMatchObject([
      { id: 'near' },
      { id: 'far' },
    ]);
  });

  it('stops halving the radius before it is smaller than the margin', async () => {
    const { source, listParams } = await startFeed({ nearby: TRUNCATED });
    await expect(source.getNearbyStops(10, 20)).resolves.toHaveLength(1);
    expect(listParams().map((params) => params.radius)).toEqual(['580', '290', '145']);
  });

  it('fails rather than return a truncated list that may lack the nearest stop', async () => {
    await expect(getStops(respondInSequence(TRUNCATED, { code: 500 }))).rejects.toMatchObject({
      kind: 'server',
    });
  });

  it("reports a position outside the feed's area", async () => {
    await expect(getStops(buildStopListResponse([], { outOfRange: true }))).rejects.toMatchObject({
      kind: 'out-of-area',
    });
  });

  it.each([
    ['a station', { locationType: 1 }],
    ['a rail stop', { routeIds: ['rail'] }],
    ['a stop without routes', { routeIds: [] }],
    ['a stop in the corner of the bounding box', { lat: 10.004, lon: 20.004 }],
  ])('omits %s', async (_condition, fields) => {
    const routes = [buildRoute(), buildRoute({ id: 'rail', type: 1 })];
    await expect(
      getStops(buildStopListResponse([buildStopRow(fields)], {}, { routes })),
    ).resolves.toEqual([]);
  });

  it.each(['', 'inbound', undefined])('maps the direction %j to null', async (direction) => {
    await expect(
      getStops(buildStopListResponse([buildStopRow({ direction })])),
    ).resolves.toMatchObject([{ direction: null }]);
  });

  it('keeps the readable stops beside a bad one', async () => {
    const rows = [buildStopRow({ id: 'bad', lat: '10' }), buildStopRow()];
    await expect(getStops(buildStopListResponse(rows))).resolves.toHaveLength(1);
  });

  it('fails when every stop is unreadable', async () => {
    await expect(getStops(buildStopListResponse([{}]))).rejects.toMatchObject({
      kind: 'malformed',
    });
  });

  it('rejects an invalid coordinate', async () => {
    const { source } = await startFeed({});
    await expect(source.getNearbyStops(NaN, 20)).rejects.toMatchObject({ kind: 'bad-request' });
  });
});
