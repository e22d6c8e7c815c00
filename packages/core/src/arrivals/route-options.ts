import type { Arrival, Route, ServiceAlert } from '@buscue/types';

import { groupBy } from '../collections';

/** Selects the trips of one route towards one destination. */
export interface TripFilter {
  routeId: string;
  excludedDestinations: readonly string[];
}

/** A route that the rider can watch, with its next bus. */
export interface RouteOption extends Route {
  excludedDestinations: string[];
  nextArrival: Arrival | null;
}

/** Destinations that differ only in case or spacing have the same key. */
export function getDestinationKey(destination: string): string {
  return destination.normalize('NFKC').toUpperCase().replace(/\s/gu, '');
}

/**
 * A trip's headsign often differs from the timetable's. The filter therefore excludes the route's
 * other destinations rather than requiring its own, so that no bus is missed for its spelling.
 */
export function filterTrips(arrivals: readonly Arrival[], filter: TripFilter): Arrival[] {
  const excludedKeys = filter.excludedDestinations.map(getDestinationKey);
  return arrivals.filter(
    ({ routeId, destination }) =>
      routeId === filter.routeId && !excludedKeys.includes(getDestinationKey(destination)),
  );
}

/** Returns the routes that appear only in `arrivals`, one for each destination. */
function inferMissingRoutes(routes: readonly Route[], arrivals: readonly Arrival[]): Route[] {
  const knownIds = new Set(routes.map((route) => route.id));
  const missingRoutes = new Map<string, Route>();
  for (const { routeId, routeCode, destination, stopId } of arrivals) {
    if (knownIds.has(routeId)) continue;
    const route = { id: routeId, code: routeCode, destination, stopId };
    missingRoutes.set(getRouteOptionKey(route), route);
  }
  return [...missingRoutes.values()];
}

export function getRouteOptionKey(route: Route): string {
  return `${route.id}|${getDestinationKey(route.destination)}`;
}

/** Joins a stop's routes with its arrivals. Either list may be empty because its request failed. */
export function listRouteOptions(
  routes: readonly Route[],
  arrivals: readonly Arrival[],
): RouteOption[] {
  const allRoutes = [...routes, ...inferMissingRoutes(routes, arrivals)];
  const routesById = groupBy(allRoutes, (route) => route.id);
  const arrivalsByRouteId = groupBy(arrivals, (arrival) => arrival.routeId);
  return allRoutes.map((route) => {
    const excludedDestinations = (routesById.get(route.id) ?? [])
      .map(({ destination }) => destination)
      .filter((destination) => destination !== '')
      .filter(
        (destination) => getDestinationKey(destination) !== getDestinationKey(route.destination),
      );
    const [nextArrival = null] = filterTrips(arrivalsByRouteId.get(route.id) ?? [], {
      routeId: route.id,
      excludedDestinations,
    });
    return { ...route, excludedDestinations, nextArrival };
  });
}

/** Returns the options that have a bus coming, soonest first, each bus once. */
export function listComingOptions(options: readonly RouteOption[]): RouteOption[] {
  const optionsByTrip = new Map<string, { option: RouteOption; expectedAtMs: number }>();
  for (const option of options) {
    const arrival = option.nextArrival;
    if (!arrival || optionsByTrip.has(arrival.tripKey)) continue;
    optionsByTrip.set(arrival.tripKey, { option, expectedAtMs: Date.parse(arrival.expectedAt) });
  }
  return [...optionsByTrip.values()]
    .sort((a, b) => a.expectedAtMs - b.expectedAtMs)
    .map(({ option }) => option);
}

/** Returns the alerts for the whole stop, then those for `routeId`, or for any route when null. */
export function selectAlerts(
  alerts: readonly ServiceAlert[],
  routeId: string | null,
): ServiceAlert[] {
  return [
    ...alerts.filter(({ routeIds }) => routeIds.length === 0),
    ...alerts.filter(({ routeIds }) =>
      routeId === null ? routeIds.length > 0 : routeIds.includes(routeId),
    ),
  ];
}
