import { COMPASS_ABBREVIATIONS } from '@buscue/core';
import { ServiceError, type Stop } from '@buscue/types';

import { validateResponse } from '../http';
import { parseRows, stopListResponseSchema, stopSchema, type FeedStop } from './onebusaway.schema';
import { indexRoutes, isBusRoute, type RoutesById } from './route-references';

export interface StopList {
  /** Bus stops only, in the server's order, without distances. */
  stops: Stop[];
  /** The server omitted some matching stops. */
  isTruncated: boolean;
  isOutOfArea: boolean;
}

function isBusStop({ locationType, routeIds }: FeedStop, routesById: RoutesById): boolean {
  const isPlatform = (locationType ?? 0) === 0;
  return isPlatform && (routeIds?.some((id) => isBusRoute(routesById.get(id))) ?? true);
}

function convertStop({ id, name, lat, lon, direction }: FeedStop): Stop {
  const compassPoint = direction.toUpperCase();
  const isKnown = compassPoint in COMPASS_ABBREVIATIONS;
  return { id, name, direction: isKnown ? compassPoint : null, lat, lon, distanceM: null };
}

/** Converts the decoded body of `stops-for-location` or `search/stop`. */
export function parseStopListResponse(body: unknown): StopList {
  const { data } = validateResponse(body, stopListResponseSchema);
  if (!data.list && !data.outOfRange) {
    throw new ServiceError('malformed', 'The response has no value at data.list.');
  }

  const routesById = indexRoutes(data.references);
  const rows = parseRows(data.list, stopSchema);
  const stops = rows.filter((row) => isBusStop(row, routesById)).map(convertStop);

  const rowCount = data.list?.length ?? 0;
  if (stops.length === 0 && rows.length < rowCount) {
    const message = `${rowCount - rows.length} of ${rowCount} stop rows are unreadable, and no other row is a bus stop.`;
    throw new ServiceError('malformed', message);
  }
  return {
    stops,
    isTruncated: data.limitExceeded === true,
    isOutOfArea: data.outOfRange === true && stops.length === 0,
  };
}

export function deduplicateStops(stops: readonly Stop[]): Stop[] {
  return [...new Map(stops.map((stop) => [stop.id, stop])).values()];
}
