import { MINUTE_MS } from '@buscue/core';
import { ServiceError, type StopArrivals } from '@buscue/types';

import { parseArrivalsResponse } from './arrivals-response';
import { ignoreServiceError, type FeedRequest, type RequestFeed } from './feed-request';
import { confirmsNoService } from './schedule-response';
import { createUnknownStopError, fetchOptionalSchedule, fetchStopRoutes } from './stop-details.api';

/** With the server's default of 35 minutes, an hourly route often has no row. */
const ARRIVALS_WINDOW_MIN = 120;

export function buildArrivalsRequest(stopId: string): FeedRequest {
  return {
    endpoint: 'arrivals-and-departures-for-stop',
    stopId,
    params: { minutesAfter: ARRIVALS_WINDOW_MIN, frequencyMinutesAfter: ARRIVALS_WINDOW_MIN },
    bypassCache: true,
  };
}

export async function fetchArrivals(
  requestFeed: RequestFeed,
  stopId: string,
): Promise<StopArrivals> {
  const body = await requestFeed(buildArrivalsRequest(stopId)).catch(
    ignoreServiceError('not-found'),
  );
  if (body !== null) return parseArrivalsResponse(body, stopId, Date.now());

  // On a Java server, null and 404 mean an unknown stop, no service today or an exception.
  if ((await fetchStopRoutes(requestFeed, stopId)) === null) throw createUnknownStopError();

  const schedule = await fetchOptionalSchedule(requestFeed, stopId);
  if (schedule && confirmsNoService(schedule, ARRIVALS_WINDOW_MIN * MINUTE_MS)) {
    return { arrivals: [], alerts: [] };
  }
  throw new ServiceError(
    'server',
    'The feed knows the stop but answered null or 404 for arrivals.',
  );
}
