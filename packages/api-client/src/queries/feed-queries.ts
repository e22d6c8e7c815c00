import {
  ServiceError,
  type ArrivalSource,
  type Coordinates,
  type StopArrivals,
} from '@buscue/types';
import { queryOptions } from '@tanstack/react-query';

export const NEARBY_RADIUS_M = 500;
const NEARBY_STOP_LIMIT = 10;

const HOUR_MS = 3_600_000;
/** How long a stop's routes and arrivals stay in memory for offline use. */
export const STOP_CACHE_TIME_MS = 24 * HOUR_MS;
/** Well above a request's timeout: only a response that waited in a suspended app is this old. */
const MAX_RESPONSE_DELAY_MS = 30_000;

export function getArrivalsQuery(source: ArrivalSource, stopId: string) {
  return queryOptions({
    queryKey: ['arrivals', stopId],
    queryFn: async ({ signal }): Promise<StopArrivals | null> => {
      const startedAtMs = Date.now();
      const stopArrivals = await source.getArrivals(stopId, { signal });
      const delayMs = Date.now() - startedAtMs;
      if (delayMs > MAX_RESPONSE_DELAY_MS) {
        throw new ServiceError('timeout', `The arrivals response came after ${delayMs} ms`);
      }
      return stopArrivals;
    },
    // A query whose data is undefined clears its error each time that it starts again.
    initialData: null,
    initialDataUpdatedAt: 0,
    gcTime: STOP_CACHE_TIME_MS,
  });
}

export function getRoutesQuery(source: ArrivalSource, stopId: string) {
  return queryOptions({
    queryKey: ['routes', stopId],
    queryFn: ({ signal }) => source.getRoutesAtStop(stopId, { signal }),
    staleTime: HOUR_MS,
    gcTime: STOP_CACHE_TIME_MS,
  });
}

export function getNearbyStopsQuery(source: ArrivalSource, { lat, lon }: Coordinates) {
  return queryOptions({
    queryKey: ['nearby-stops', lat, lon],
    queryFn: ({ signal }) =>
      source.getNearbyStops(lat, lon, NEARBY_RADIUS_M, NEARBY_STOP_LIMIT, { signal }),
  });
}

export function getStopSearchQuery(
  source: ArrivalSource,
  text: string,
  origin: Coordinates | null,
) {
  return queryOptions({
    queryKey: ['stop-search', text, origin?.lat, origin?.lon],
    queryFn: ({ signal }) => source.searchStops(text, { signal, origin: origin ?? undefined }),
    staleTime: HOUR_MS,
  });
}
