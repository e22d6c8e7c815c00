import type { ServiceAlert } from '@buscue/types';

import type { ArrivalRow, Situation } from './onebusaway.schema';
import type { RoutesById } from './route-references';

/** Older servers send window bounds in seconds, and newer ones in milliseconds. */
const MAX_SECONDS_BOUND = 1e11;

function convertBoundToMs(bound: number): number {
  return bound < MAX_SECONDS_BOUND ? bound * 1000 : bound;
}

function isActive({ activeWindows }: Situation, serverTimeMs: number): boolean {
  if (!activeWindows?.length) return true;
  return activeWindows.some(
    ({ from, to }) =>
      (!from || convertBoundToMs(from) <= serverTimeMs) &&
      (!to || serverTimeMs <= convertBoundToMs(to)),
  );
}

/** An alert on the stop applies to the whole stop, unless it names only routes that are known. */
function getStopAlertRouteIds({ allAffects }: Situation, routesById: RoutesById): string[] {
  const routeIds = (allAffects ?? []).map((affected) => affected.routeId ?? '');
  return routeIds.every((routeId) => routesById.has(routeId)) ? routeIds : [];
}

function indexRouteIdsBySituation(rows: readonly ArrivalRow[]): Map<string, Set<string>> {
  const routeIdsBySituation = new Map<string, Set<string>>();
  for (const { routeId, situationIds } of rows) {
    for (const id of situationIds ?? []) {
      routeIdsBySituation.set(id, (routeIdsBySituation.get(id) ?? new Set<string>()).add(routeId));
    }
  }
  return routeIdsBySituation;
}

interface AlertSources {
  situations: readonly Situation[];
  stopSituationIds: readonly string[];
  /** Excluded rows too: the alert on a cancelled trip explains why it is missing. */
  rows: readonly ArrivalRow[];
  routesById: RoutesById;
  serverTimeMs: number;
}

/** Returns the active alerts that the stop or a row refers to, the stop's own first. */
export function selectActiveAlerts(sources: AlertSources): ServiceAlert[] {
  const situationsById = new Map(sources.situations.map((situation) => [situation.id, situation]));
  const stopSituationIds = new Set(sources.stopSituationIds);
  const routeIdsBySituation = indexRouteIdsBySituation(sources.rows);

  return [...new Set([...stopSituationIds, ...routeIdsBySituation.keys()])].flatMap((id) => {
    const situation = situationsById.get(id);
    if (!situation || !isActive(situation, sources.serverTimeMs)) return [];

    const texts = [situation.summary?.value, situation.description?.value];
    const [summary, description = ''] = texts.filter(Boolean);
    if (!summary) return [];

    const routeIds = stopSituationIds.has(id)
      ? getStopAlertRouteIds(situation, sources.routesById)
      : (routeIdsBySituation.get(id) ?? []);
    return [{ id, summary, description, routeIds: [...new Set(routeIds)] }];
  });
}
