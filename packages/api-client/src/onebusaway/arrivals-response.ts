import { MINUTE_MS } from '@buscue/core';
import { ServiceError, type Arrival, type StopArrivals } from '@buscue/types';

import { validateResponse } from '../http';
import { selectActiveAlerts } from './alerts';
import {
  getDuplicateRank,
  getHeadwayMin,
  getRowTiming,
  getStopsAway,
  hasDeparted,
  isBoardable,
  type RowTiming,
} from './arrival-row';
import {
  arrivalRowSchema,
  arrivalsResponseSchema,
  parseRows,
  situationSchema,
  type ArrivalRow,
} from './onebusaway.schema';
import { getRouteCode, indexRoutes, isBusRoute, type RoutesById } from './route-references';

interface Visit {
  row: ArrivalRow;
  timing: RowTiming;
  routeCode: string;
}

/** Returns null when the row has no usable time or no route name. */
function readVisit(row: ArrivalRow, routesById: RoutesById): Visit | null {
  const timing = getRowTiming(row);
  const routeCode =
    row.routeShortName || getRouteCode(routesById.get(row.routeId)) || row.routeLongName;
  return timing && routeCode ? { row, timing, routeCode } : null;
}

function getTripKey(row: ArrivalRow): string {
  return [row.tripId, row.serviceDate, row.stopSequence].join('|');
}

function removeDuplicates(visits: readonly Visit[]): Visit[] {
  const visitsByKey = new Map<string, Visit>();
  for (const visit of visits) {
    const tripKey = getTripKey(visit.row);
    const retained = visitsByKey.get(tripKey);
    const retainedRank = retained ? getDuplicateRank(retained.row, retained.timing) : -1;
    if (getDuplicateRank(visit.row, visit.timing) > retainedRank) visitsByKey.set(tripKey, visit);
  }
  return [...visitsByKey.values()];
}

/**
 * Converts the decoded body of `arrivals-and-departures-for-stop`. Time remaining is measured on the
 * server's clock and added to `phoneTimeMs`, the phone's time of receipt, which cancels clock skew.
 * Throws a `malformed` error when unreadable rows would otherwise pass for "no buses".
 */
export function parseArrivalsResponse(
  body: unknown,
  stopId: string,
  phoneTimeMs: number,
): StopArrivals {
  const { currentTime: serverTimeMs, data } = validateResponse(body, arrivalsResponseSchema);
  const routesById = indexRoutes(data.references);
  const rows = parseRows(data.entry.arrivalsAndDepartures, arrivalRowSchema);
  const busRows = rows.filter((row) => isBusRoute(routesById.get(row.routeId)) && isBoardable(row));
  const visits = busRows.flatMap((row) => readVisit(row, routesById) ?? []);
  const upcomingVisits = removeDuplicates(
    visits.filter(({ row, timing }) => !hasDeparted(row, timing, serverTimeMs)),
  ).sort((first, second) => first.timing.expectedAtMs - second.timing.expectedAtMs);

  const rowCount = data.entry.arrivalsAndDepartures.length;
  const unreadableCount = rowCount - rows.length + (busRows.length - visits.length);
  if (upcomingVisits.length === 0 && unreadableCount > 0) {
    const message = `${unreadableCount} of ${rowCount} arrival rows are unreadable, and no other row lists a bus.`;
    throw new ServiceError('malformed', message);
  }

  const fetchedAt = new Date(phoneTimeMs).toISOString();
  const arrivals = upcomingVisits.map(({ row, timing, routeCode }): Arrival => {
    const remainingMs = timing.expectedAtMs - serverTimeMs;
    const minutes = Math.max(0, Math.floor(remainingMs / MINUTE_MS));
    return {
      routeId: row.routeId,
      routeCode,
      stopId,
      tripId: row.tripId,
      tripKey: getTripKey(row),
      destination: row.tripHeadsign,
      expectedAt: new Date(phoneTimeMs + remainingMs).toISOString(),
      minutes,
      stopsAway: getStopsAway(row, timing, minutes),
      freshness: timing.freshness,
      headwayMin: getHeadwayMin(row, timing),
      fetchedAt,
    };
  });
  const alerts = selectActiveAlerts({
    situations: parseRows(data.references?.situations, situationSchema),
    stopSituationIds: data.entry.situationIds ?? [],
    rows,
    routesById,
    serverTimeMs,
  });
  return { arrivals, alerts };
}
