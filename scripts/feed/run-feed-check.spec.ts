import {
  API_KEY,
  startFeed,
  type FeedResponses,
} from '../../packages/api-client/src/onebusaway/test-support/feed-server';
import {
  buildArrivalRow,
  buildArrivalsResponse,
  buildStopListResponse,
  buildStopResponse,
  buildStopRow,
  STOP_ID,
} from '../../packages/api-client/src/onebusaway/test-support/responses';
import { closeLoopbackServers } from '../../packages/api-client/src/test-support';
import { runFeedCheck } from './run-feed-check';

const ARRIVALS = buildArrivalsResponse([buildArrivalRow()]);

async function runAgainstFeed(responses: FeedResponses, ...args: string[]) {
  const { server } = await startFeed(responses);
  return runFeedCheck(['--url', server.baseUrl, '--key', API_KEY, ...args]);
}

afterEach(closeLoopbackServers);

describe('check:feed', () => {
  it('prints only JSON with --json', async () => {
    const { stdout } = await runAgainstFeed({ arrivals: ARRIVALS }, '--stop', STOP_ID, '--json');
    expect(JSON.parse(stdout)).toMatchObject({
      arrivals: [{ tripId: 'trip_1', minutes: 6, stopsAway: 3, freshness: 'realtime' }],
      alerts: [],
    });
  });

  it('prints one line for each arrival without --json', async () => {
    await expect(runAgainstFeed({ arrivals: ARRIVALS }, '--stop', STOP_ID)).resolves.toEqual({
      stdout: 'Arrivals: 1\n  720 | Harbour | 6 min | realtime | stops away: 3\nActive alerts: 0\n',
      stderr: '',
      exitCode: 0,
    });
  });

  it('lists the routes at a stop', async () => {
    const { stdout } = await runAgainstFeed({ stop: buildStopResponse() }, '--routes', STOP_ID);
    expect(stdout).toBe('Bus routes: 1\n  metro_720 | 720\n');
  });

  it('accepts negative coordinates', async () => {
    const nearby = buildStopListResponse([buildStopRow({ lat: -10, lon: -20.5 })]);
    const { stdout } = await runAgainstFeed({ nearby }, '--lat', '-10', '--lon', '-20.5');
    expect(stdout).toBe('Bus stops: 1\n  metro_100 | Elm St & 3rd Ave | N | 0 m\n');
  });

  it("prints no control character from a stop's name", async () => {
    const search = buildStopListResponse([buildStopRow({ name: 'Elm\u001b[2J' })]);
    const { stdout } = await runAgainstFeed({ search }, '--search', 'elm');
    expect(stdout).toContain('Elm [2J');
  });

  it('exits 1 with the cause on stderr when the feed fails', async () => {
    const result = await runAgainstFeed({ arrivals: { code: 401 } }, '--stop', STOP_ID, '--json');
    expect(result).toEqual({
      stdout: '',
      stderr: expect.stringMatching(/unauthorized.*401/),
      exitCode: 1,
    });
  });

  it.each([
    [[], 'exactly one'],
    [['--stop', '1', '--search', 'elm'], 'exactly one'],
    [['--lat', '10'], '--lon must be'],
    [['--lat', '91', '--lon', '0'], '--lat must be'],
    [['--lat', '', '--lon', '0'], '--lat must be'],
    [['--stop', '1', '--key', ' '], '--key is required'],
    [['--stop', '1', '--url', 'feed'], '--url must be'],
    [['--verbose'], '--verbose'],
  ])('exits 1 on the arguments %j', async (args, cause) => {
    await expect(runAgainstFeed({}, ...args)).resolves.toMatchObject({
      stderr: expect.stringContaining(cause),
      exitCode: 1,
    });
  });
});
