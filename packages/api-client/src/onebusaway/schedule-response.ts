import { validateResponse } from '../http';
import { DEPARTURE_GRACE_MS } from './arrival-row';
import {
  parseRows,
  routeScheduleSchema,
  scheduleResponseSchema,
  type RouteSchedule,
} from './onebusaway.schema';
import { indexRoutes, isBusRoute, type RoutesById } from './route-references';

type DirectionSchedule = RouteSchedule['stopRouteDirectionSchedules'][number];

export interface StopSchedule {
  /** Bus routes only. */
  routeSchedules: RouteSchedule[];
  routesById: RoutesById;
  hasUnreadableRows: boolean;
  serverTimeMs: number;
}

/** Converts the decoded body of `schedule-for-stop`. */
export function parseScheduleResponse(body: unknown): StopSchedule {
  const { currentTime, data } = validateResponse(body, scheduleResponseSchema);
  const routesById = indexRoutes(data.references);
  const rows = parseRows(data.entry.stopRouteSchedules, routeScheduleSchema);
  return {
    routeSchedules: rows.filter((row) => isBusRoute(routesById.get(row.routeId))),
    routesById,
    hasUnreadableRows: rows.length < data.entry.stopRouteSchedules.length,
    serverTimeMs: currentTime,
  };
}

function terminatesAtStop({ scheduleStopTimes, scheduleFrequencies }: DirectionSchedule): boolean {
  if (!scheduleStopTimes?.length || scheduleFrequencies?.length) return false;
  return scheduleStopTimes.every((stopTime) => stopTime.departureEnabled === false);
}

/** Returns the headsigns of the directions that a rider can board at this stop. */
export function listDestinations(routeSchedule: RouteSchedule): string[] {
  return routeSchedule.stopRouteDirectionSchedules
    .filter((direction) => !terminatesAtStop(direction))
    .map((direction) => direction.tripHeadsign);
}

/** True only when the whole schedule is readable and has no bus within the next `windowMs`. */
export function confirmsNoService(schedule: StopSchedule, windowMs: number): boolean {
  const windowStartMs = schedule.serverTimeMs - DEPARTURE_GRACE_MS;
  const windowEndMs = schedule.serverTimeMs + windowMs;
  const overlapsWindow = (startMs?: number | null, endMs?: number | null) =>
    (startMs ?? -Infinity) <= windowEndMs && (endMs ?? Infinity) >= windowStartMs;

  const hasService = schedule.routeSchedules
    .flatMap((routeSchedule) => routeSchedule.stopRouteDirectionSchedules)
    .some(
      ({ scheduleStopTimes, scheduleFrequencies }) =>
        scheduleStopTimes?.some((time) => overlapsWindow(time.departureTime, time.departureTime)) ||
        scheduleFrequencies?.some((period) => overlapsWindow(period.startTime, period.endTime)),
    );
  return !hasService && !schedule.hasUnreadableRows;
}
