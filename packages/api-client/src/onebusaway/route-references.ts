import { parseRows, routeSchema, type FeedRoute, type References } from './onebusaway.schema';

export type RoutesById = ReadonlyMap<string, FeedRoute>;

export function indexRoutes(references: References): RoutesById {
  return new Map(parseRows(references?.routes, routeSchema).map((route) => [route.id, route]));
}

/** A route of unknown type counts as a bus: hiding a bus is worse than listing a tram. */
export function isBusRoute(route: FeedRoute | undefined): boolean {
  const type = route?.type ?? 3;
  // GTFS: 3 bus, 11 and 800 trolleybus, 2xx coach, 7xx bus.
  return [3, 11, 800].includes(type) || (type >= 200 && type < 300) || (type >= 700 && type < 800);
}

/** Empty when the route has no name. The id is never a fallback, because it is internal. */
export function getRouteCode(route: FeedRoute | undefined): string {
  return route?.shortName || route?.longName || '';
}
