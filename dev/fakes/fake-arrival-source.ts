import { filterStopsByName, getMinutesRemaining, MINUTE_MS, rankNearbyStops } from '@buscue/core';
import type { Arrival, ArrivalSource, ServiceAlert, Stop } from '@buscue/types';

import { listTownTrips, TOWN_ROUTES, TOWN_STOPS, type TownRoute, type Trip } from './demo-town';
import { simulateRequest, takeScriptStep, type FakeServerBehaviour } from './fake-server';

/** A live 720 to Central Station, unless the fields say otherwise. */
export interface ScriptedTrip extends Partial<Omit<Trip, 'expectedAtMs'>> {
  minutes: number;
}

export interface FakeArrivalSource extends ArrivalSource, FakeServerBehaviour {
  stops: readonly Stop[];
  routes: readonly TownRoute[];
  alerts: ServiceAlert[];
  /** One list of trips for each arrivals request. While it is empty, buses run on the clock. */
  script: ScriptedTrip[][];
  requestCounts: Record<keyof ArrivalSource, number>;
}

/** A scripted bus stays within its minute until after the next refresh. */
const SCRIPTED_MINUTE_OFFSET_MS = 50_000;

export function getFakeRouteId(code: string): string {
  return `route-${code}`;
}

function toTrip({ minutes, ...fields }: ScriptedTrip, index: number): Trip {
  return {
    code: '720',
    destination: 'Central Station',
    tripKey: `scripted-${index}`,
    expectedAtMs: Date.now() + minutes * MINUTE_MS + SCRIPTED_MINUTE_OFFSET_MS,
    stopsAway: null,
    freshness: 'realtime',
    headwayMin: null,
    ...fields,
  };
}

function toArrival({ code, expectedAtMs, ...fields }: Trip, stopId: string): Arrival {
  const expectedAt = new Date(expectedAtMs).toISOString();
  return {
    ...fields,
    routeId: getFakeRouteId(code),
    routeCode: code,
    stopId,
    tripId: fields.tripKey,
    expectedAt,
    minutes: getMinutesRemaining({ expectedAt }, Date.now()),
    fetchedAt: new Date().toISOString(),
  };
}

export function createFakeArrivalSource(isConnected: () => boolean): FakeArrivalSource {
  const launchMs = Date.now();

  function respond<Result>(call: keyof ArrivalSource, getResult: () => Result) {
    source.requestCounts[call] += 1;
    return simulateRequest(source, isConnected(), getResult);
  }

  function listTrips(): Trip[] {
    const trips =
      takeScriptStep(source.script)?.map(toTrip) ??
      source.routes.flatMap((route) => listTownTrips(route, launchMs, Date.now()));
    return trips.sort((a, b) => a.expectedAtMs - b.expectedAtMs);
  }

  const source: FakeArrivalSource = {
    delayMs: 0,
    failure: null,
    stops: TOWN_STOPS,
    routes: TOWN_ROUTES,
    alerts: [],
    script: [],
    requestCounts: { getNearbyStops: 0, searchStops: 0, getRoutesAtStop: 0, getArrivals: 0 },
    getNearbyStops: (lat, lon, radiusM = 500, limit = 10) =>
      respond('getNearbyStops', () => rankNearbyStops(source.stops, { lat, lon }, radiusM, limit)),
    searchStops: (text) => respond('searchStops', () => filterStopsByName(source.stops, text)),
    getRoutesAtStop: (stopId) =>
      respond('getRoutesAtStop', () =>
        source.routes.map(({ code, destination }) => {
          return { id: getFakeRouteId(code), code, destination, stopId };
        }),
      ),
    getArrivals: (stopId) =>
      respond('getArrivals', () => ({
        arrivals: listTrips().map((trip) => toArrival(trip, stopId)),
        alerts: source.alerts,
      })),
  };
  return source;
}
