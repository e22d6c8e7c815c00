import type { Arrival, LocationFix, Route, ServiceAlert, Stop } from '@buscue/types';

export const NOW_MS = Date.UTC(2027, 0, 11, 8, 0, 0);

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  return {
    id: 'stop-1',
    name: 'Market St & 5th Ave',
    direction: 'N',
    lat: 47.6,
    lon: -122.33,
    distanceM: null,
    ...overrides,
  };
}

export function buildRoute(overrides: Partial<Route> = {}): Route {
  const code = overrides.code ?? '720';
  return {
    id: `route-${code}`,
    code,
    destination: 'Central Station',
    stopId: 'stop-1',
    ...overrides,
  };
}

/** `expectedAt` defaults to the middle of the given minute, counted from `fetchedAt`. */
export function buildArrival(overrides: Partial<Arrival> = {}): Arrival {
  const { minutes = 6, routeCode = '720', fetchedAt = new Date(NOW_MS).toISOString() } = overrides;
  return {
    routeId: `route-${routeCode}`,
    routeCode,
    stopId: 'stop-1',
    tripId: 'trip-1',
    tripKey: 'trip-1',
    destination: 'Central Station',
    expectedAt: new Date(Date.parse(fetchedAt) + minutes * 60_000 + 30_000).toISOString(),
    minutes,
    stopsAway: null,
    freshness: 'realtime',
    headwayMin: null,
    fetchedAt,
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<ServiceAlert> = {}): ServiceAlert {
  return { id: 'alert-1', summary: 'Stop closed', description: '', routeIds: [], ...overrides };
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    lat: 47.6,
    lon: -122.33,
    accuracyM: 5,
    courseDeg: null,
    speedMps: null,
    timestampMs: NOW_MS,
    ...overrides,
  };
}
