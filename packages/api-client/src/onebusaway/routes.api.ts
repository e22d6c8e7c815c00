import { getDestinationKey, groupBy } from '@buscue/core';
import { ServiceError, type Arrival, type Route } from '@buscue/types';

import { parseArrivalsResponse } from './arrivals-response';
import { buildArrivalsRequest } from './arrivals.api';
import { ignoreServiceError, type RequestFeed } from './feed-request';
import type { FeedRoute } from './onebusaway.schema';
import { getRouteCode, isBusRoute } from './route-references';
import { listDestinations, type StopSchedule } from './schedule-response';
import { createUnknownStopError, fetchOptionalSchedule, fetchStopRoutes } from './stop-details.api';

interface RouteDraft {
  id: string;
  reference: FeedRoute | undefined;
  code: string;
  destinations: string[];
}

/** Drops empty destinations, and keeps the first of those that differ only in case or spacing. */
function deduplicateDestinations(destinations: readonly string[]): string[] {
  const destinationsByKey = new Map<string, string>();
  for (const destination of destinations) {
    const key = getDestinationKey(destination);
    if (key && !destinationsByKey.has(key)) destinationsByKey.set(key, destination);
  }
  return [...destinationsByKey.values()];
}

async function fetchOptionalArrivals(requestFeed: RequestFeed, stopId: string): Promise<Arrival[]> {
  const response = await requestFeed({ ...buildArrivalsRequest(stopId), isOptional: true })
    .then((body) => parseArrivalsResponse(body, stopId, Date.now()))
    .catch(ignoreServiceError());
  return response?.arrivals ?? [];
}

function createDrafts(
  routeIds: readonly string[],
  findReference: (routeId: string) => FeedRoute | undefined,
  schedule: StopSchedule | null,
): RouteDraft[] {
  const schedulesByRoute = groupBy(schedule?.routeSchedules ?? [], (row) => row.routeId);
  return [...new Set(routeIds)]
    .filter((id) => isBusRoute(findReference(id)))
    .map((id) => {
      const reference = findReference(id);
      const headsigns = (schedulesByRoute.get(id) ?? []).flatMap(listDestinations);
      const destinations = deduplicateDestinations(headsigns);
      return { id, reference, code: getRouteCode(reference), destinations };
    });
}

function completeDraft(draft: RouteDraft, arrivals: readonly Arrival[], stopId: string): Route[] {
  const code = draft.code || arrivals[0]?.routeCode;
  if (!code) return [];

  const { longName, description } = draft.reference ?? {};
  const destinations = [
    draft.destinations,
    deduplicateDestinations(arrivals.map((arrival) => arrival.destination)),
  ].find((candidates) => candidates.length > 0) ?? [
    [longName, description].find((name) => name && name !== code) ?? '',
  ];
  return destinations.map((destination) => ({ id: draft.id, code, destination, stopId }));
}

/**
 * Routes come from the stop, or from its schedule when the stop lookup finds nothing. Destinations
 * come from the schedule, then from current arrivals, then from the route's long name or description.
 */
export async function fetchRoutesAtStop(
  requestFeed: RequestFeed,
  stopId: string,
): Promise<Route[]> {
  const stop = await fetchStopRoutes(requestFeed, stopId);
  if (stop?.routeIds.every((id) => !isBusRoute(stop.routesById.get(id)))) return [];

  const schedule = await fetchOptionalSchedule(requestFeed, stopId);
  const routeIds = stop?.routeIds ?? schedule?.routeSchedules.map((row) => row.routeId);
  if (!routeIds?.length) throw createUnknownStopError();

  const findReference = (id: string) => stop?.routesById.get(id) ?? schedule?.routesById.get(id);
  const drafts = createDrafts(routeIds, findReference, schedule);
  const isComplete = drafts.every((draft) => draft.code && draft.destinations.length > 0);
  const arrivalsByRoute = groupBy(
    isComplete ? [] : await fetchOptionalArrivals(requestFeed, stopId),
    (arrival) => arrival.routeId,
  );

  const routes = drafts.flatMap((draft) =>
    completeDraft(draft, arrivalsByRoute.get(draft.id) ?? [], stopId),
  );
  if (routes.length === 0 && drafts.length > 0) {
    throw new ServiceError('malformed', `None of the stop's ${drafts.length} routes has a name.`);
  }
  return routes;
}
