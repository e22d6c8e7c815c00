import { closeLoopbackServers, FAULTS } from '../test-support';
import { API_KEY, respondInSequence, startFeed } from './test-support/feed-server';
import { buildStopListResponse, buildStopRow, STOP_ID } from './test-support/responses';

const origin = { lat: 10.0004, lon: 20 };
const ONE_STOP = buildStopListResponse([buildStopRow()]);
const NO_STOPS = buildStopListResponse([]);

afterEach(closeLoopbackServers);

describe('searchStops', () => {
  it('sends one word and filters on the others', async () => {
    const rows = [buildStopRow({ id: 'other', name: 'Elm St & 9th Ave' }), buildStopRow()];
    const { source, listParams } = await startFeed({ search: buildStopListResponse(rows) });
    await expect(source.searchStops('Elm Street and Third Avenue.')).resolves.toMatchObject([
      { id: STOP_ID, distanceM: null },
    ]);
    expect(listParams()).toEqual([{ key: API_KEY, input: 'elm', maxCount: '250' }]);
  });

  it('removes duplicate ids and sorts by distance', async () => {
    const rows = [buildStopRow({ id: 'far', lat: 11 }), buildStopRow(), buildStopRow()];
    const { source } = await startFeed({ search: buildStopListResponse(rows) });
    await expect(source.searchStops('elm', { origin })).resolves.toMatchObject([
      { id: STOP_ID, distanceM: 45 },
      { id: 'far' },
    ]);
  });

  it('retries with a short prefix when the feed spells the word differently', async () => {
    const list = buildStopListResponse([buildStopRow({ name: 'Poznań Główny' })]);
    const feed = await startFeed({ search: respondInSequence({ code: 404 }, list) });
    await expect(feed.source.searchStops('poznan')).resolves.toHaveLength(1);
    expect(feed.listParams().map((params) => params.input)).toEqual(['poznan', 'poz']);
  });

  it('matches nearby names after a 404', async () => {
    const { source } = await startFeed({ nearby: ONE_STOP });
    await expect(source.searchStops('third and elm', { origin })).resolves.toHaveLength(1);
  });

  it('adds nearby names to a truncated result', async () => {
    const search = buildStopListResponse([buildStopRow({ id: 'far' })], { limitExceeded: true });
    const { source } = await startFeed({ search, nearby: ONE_STOP });
    await expect(source.searchStops('elm', { origin })).resolves.toHaveLength(2);
  });

  it('finds nothing after a 404 when the position is unknown', async () => {
    const { source } = await startFeed({});
    await expect(source.searchStops('elm')).resolves.toEqual([]);
  });

  it('fails when the fallback after a 404 fails', async () => {
    const { source } = await startFeed({ nearby: FAULTS.status500 });
    await expect(source.searchStops('elm', { origin })).rejects.toMatchObject({ kind: 'server' });
  });

  it('ignores a failed fallback after a complete response without a match', async () => {
    const { source } = await startFeed({ search: NO_STOPS, nearby: FAULTS.status500 });
    await expect(source.searchStops('elm', { origin })).resolves.toEqual([]);
  });

  it('also looks a number up as a stop code, near the rounded position', async () => {
    const { source, listParams } = await startFeed({
      nearby: respondInSequence(ONE_STOP, NO_STOPS),
    });
    await expect(source.searchStops('４８２１.', { origin })).resolves.toHaveLength(1);
    expect(listParams()).toContainEqual({ key: API_KEY, lat: '10', lon: '20', query: '4821' });
  });

  it('keeps name matches when the stop code lookup fails', async () => {
    const { source } = await startFeed({ search: ONE_STOP, nearby: FAULTS.reset });
    await expect(source.searchStops('3', { origin })).resolves.toHaveLength(1);
  });

  it('never lets the text add or replace a parameter', async () => {
    const { source, listParams } = await startFeed({ search: NO_STOPS });
    await source.searchStops('../x?key=other&maxCount=1#');
    expect(listParams()[0]).toEqual({ key: API_KEY, input: 'maxcount', maxCount: '250' });
  });

  it('sends nothing for a text without words', async () => {
    const { source, server } = await startFeed({});
    await expect(source.searchStops(' . ', { origin })).resolves.toEqual([]);
    expect(server.requests).toEqual([]);
  });
});
