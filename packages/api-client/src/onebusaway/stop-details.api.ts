import { ServiceError } from '@buscue/types';

import { validateResponse } from '../http';
import { ignoreServiceError, type RequestFeed } from './feed-request';
import { stopResponseSchema } from './onebusaway.schema';
import { indexRoutes, type RoutesById } from './route-references';
import { parseScheduleResponse, type StopSchedule } from './schedule-response';

export interface StopRoutes {
  routeIds: string[];
  routesById: RoutesById;
}

export function createUnknownStopError(): ServiceError {
  return new ServiceError('not-found', 'The feed does not know the requested stop id.');
}

/** Resolves with null when the feed does not know the stop. */
export async function fetchStopRoutes(
  requestFeed: RequestFeed,
  stopId: string,
): Promise<StopRoutes | null> {
  const body = await requestFeed({ endpoint: 'stop', stopId }).catch(
    ignoreServiceError('not-found'),
  );
  if (body === null) return null;

  const { data } = validateResponse(body, stopResponseSchema);
  return { routeIds: data.entry.routeIds ?? [], routesById: indexRoutes(data.references) };
}

/** Resolves with today's schedule, or with null on any failure. */
export function fetchOptionalSchedule(
  requestFeed: RequestFeed,
  stopId: string,
): Promise<StopSchedule | null> {
  return requestFeed({ endpoint: 'schedule-for-stop', stopId, isOptional: true })
    .then(parseScheduleResponse)
    .catch(ignoreServiceError());
}
