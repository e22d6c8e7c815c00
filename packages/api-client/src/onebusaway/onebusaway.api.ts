import { rankNearbyStops } from '@buscue/core';
import { ServiceError, type ArrivalSource, type RequestOptions } from '@buscue/types';

import { createStatusError, requestJson, runWithDeadline } from '../http';
import { fetchArrivals } from './arrivals.api';
import type { FeedRequest, RequestFeed } from './feed-request';
import { fetchStopsAround } from './nearby-stops.api';
import { envelopeSchema } from './onebusaway.schema';
import { createRequestQueue, type RequestPriority } from './request-queue';
import { fetchRoutesAtStop } from './routes.api';
import { fetchMatchingStops } from './stop-search.api';

const DEFAULT_TIMEOUT_MS = 10_000;

/** Fractions of the call's timeout: 4 s and 2 s by default. */
const OPTIONAL_TIMEOUT_RATIO = 0.4;
const ARRIVALS_WAIT_RATIO = 0.2;

export interface OneBusAwayOptions {
  /** The part of the URL before `/api/where`. */
  baseUrl: string;
  apiKey: string;
  /** The deadline of one call, including all its requests and their time in the queue. */
  timeoutMs?: number;
}

function buildPath({ endpoint, stopId }: FeedRequest): string {
  try {
    return stopId === undefined ? endpoint : `${endpoint}/${encodeURIComponent(stopId)}`;
  } catch {
    throw new ServiceError('bad-request', 'stopId is not valid Unicode.');
  }
}

export function createOneBusAwaySource({
  baseUrl,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: OneBusAwayOptions): ArrivalSource {
  const apiUrl = `${baseUrl.replace(/\/+$/, '')}/api/where`;
  const enqueueRequest = createRequestQueue(timeoutMs * ARRIVALS_WAIT_RATIO);

  async function sendRequest(request: FeedRequest, signal: AbortSignal): Promise<object | null> {
    const body = await requestJson(
      {
        method: 'GET',
        url: `${apiUrl}/${buildPath(request)}.json`,
        // A shared cache can ignore the request's Cache-Control, but not a URL that it has not seen.
        params: { key: apiKey, ...request.params, ...(request.bypassCache && { _: Date.now() }) },
        headers: request.bypassCache ? { 'Cache-Control': 'no-cache, no-store' } : {},
        timeoutMs: request.isOptional ? timeoutMs * OPTIONAL_TIMEOUT_RATIO : timeoutMs,
        signal,
      },
      envelopeSchema,
    );
    if (body !== null && body.code !== 200) throw createStatusError(body.code);
    return body;
  }

  function runCall<Result>(
    priority: RequestPriority,
    options: RequestOptions | undefined,
    call: (requestFeed: RequestFeed) => Promise<Result>,
  ): Promise<Result> {
    return runWithDeadline({ timeoutMs, signal: options?.signal }, (signal) =>
      call((request) => enqueueRequest(() => sendRequest(request, signal), { priority, signal })),
    );
  }

  return {
    getNearbyStops: (lat, lon, radiusM = 500, limit = 10, options) =>
      runCall('normal', options, async (requestFeed) => {
        const stops = await fetchStopsAround(requestFeed, { lat, lon }, radiusM);
        return rankNearbyStops(stops, { lat, lon }, radiusM, limit);
      }),
    searchStops: (text, options) =>
      runCall('normal', options, (requestFeed) =>
        fetchMatchingStops(requestFeed, text, options?.origin),
      ),
    getRoutesAtStop: (stopId, options) =>
      runCall('normal', options, (requestFeed) => fetchRoutesAtStop(requestFeed, stopId)),
    getArrivals: (stopId, options) =>
      runCall('high', options, (requestFeed) => fetchArrivals(requestFeed, stopId)),
  };
}
