import { useRoutesAtStop } from '@buscue/api-client/queries';
import { listRouteOptions } from '@buscue/core';

import { useRuntime } from '../runtime/runtime.hooks';
import { useIsVisible } from './useIsVisible';
import { useStopFeed } from './useStopFeed';

/** Returns the routes of a stop, each with its next bus. */
export function useRouteOptions(stopId: string) {
  const { services, arrivalsFeed } = useRuntime();
  const feed = useStopFeed(stopId);
  const routesQuery = useRoutesAtStop(services.arrivalSource, stopId, useIsVisible());
  return {
    feed,
    options: listRouteOptions(routesQuery.data ?? [], feed.arrivals),
    /** False while `options` holds only the routes that have a bus coming. */
    hasAllRoutes: routesQuery.data !== undefined,
    routesError: routesQuery.isFetching ? null : routesQuery.error,
    retry() {
      arrivalsFeed.expire();
      void arrivalsFeed.refresh(stopId);
      if (routesQuery.isError) void routesQuery.refetch();
    },
  };
}

export type RouteOptionsState = ReturnType<typeof useRouteOptions>;
