import { respondWithJson, startLoopbackServer, type RequestHandler } from '../../test-support';
import { createOneBusAwaySource } from '../onebusaway.api';

export const API_KEY = 'SECRET-KEY';

const ENDPOINT_PATHS = {
  arrivals: '/arrivals-and-departures-for-stop/',
  nearby: '/stops-for-location.json',
  search: '/search/stop.json',
  stop: '/stop/',
  schedule: '/schedule-for-stop/',
};

type Endpoint = keyof typeof ENDPOINT_PATHS;

/** A handler, or a body to send as JSON. */
export type FeedResponses = Partial<Record<Endpoint, RequestHandler | object | null>>;

function findEndpoint(url: URL): Endpoint | undefined {
  return (Object.keys(ENDPOINT_PATHS) as Endpoint[]).find((endpoint) =>
    url.pathname.includes(`/api/where${ENDPOINT_PATHS[endpoint]}`),
  );
}

/** Starts a feed that answers 404 on every other endpoint, and returns an adapter for it. */
export async function startFeed(responses: FeedResponses, timeoutMs?: number) {
  const server = await startLoopbackServer((request, response) => {
    const endpoint = findEndpoint(request.url);
    const reply = endpoint && responses[endpoint];
    if (typeof reply === 'function') reply(request, response);
    else if (reply === undefined) respondWithJson({ code: 404 }, 404)(request, response);
    else respondWithJson(reply)(request, response);
  });
  return {
    server,
    source: createOneBusAwaySource({ baseUrl: server.baseUrl, apiKey: API_KEY, timeoutMs }),
    listEndpoints: () => server.requests.map(({ url }) => findEndpoint(url)),
    listParams: () => server.requests.map(({ url }) => Object.fromEntries(url.searchParams)),
  };
}

/** Answers successive requests with successive bodies, and repeats the last. */
export function respondInSequence(...bodies: unknown[]): RequestHandler {
  let requestCount = 0;
  return (request, response) => {
    respondWithJson(bodies[Math.min(requestCount++, bodies.length - 1)])(request, response);
  };
}
