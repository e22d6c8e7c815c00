import { MINUTE_MS } from '@buscue/core';
import type { Coordinates, Freshness, Stop } from '@buscue/types';

const METRES_PER_LATITUDE_DEGREE = 111_320;
/** Open ocean on the equator, where a degree has the same length both ways. */
const TOWN_CENTRE: Coordinates = { lat: 0, lon: -140 };
const LISTED_PERIOD_MS = 120 * MINUTE_MS;
/** A bus stays listed this long after it reaches the stop. */
const DWELL_MS = 30_000;
const TIME_BETWEEN_STOPS_MS = 100_000;

/** Returns the point that is `northM` and `eastM` from where the demo rider stands. */
export function getTownPosition(northM: number, eastM: number): Coordinates {
  return {
    lat: TOWN_CENTRE.lat + northM / METRES_PER_LATITUDE_DEGREE,
    lon: TOWN_CENTRE.lon + eastM / METRES_PER_LATITUDE_DEGREE,
  };
}

function createStop(id: string, name: string, direction: string, northM: number, eastM: number) {
  return { id, name, direction, ...getTownPosition(northM, eastM), distanceM: null };
}

export const NEAREST_STOP: Stop = createStop('market-5-n', 'Market St & 5th Ave', 'N', 12, 21);
export const OPPOSITE_STOP: Stop = createStop('market-5-s', 'Market St & 5th Ave', 'S', 41, 0);

export const TOWN_STOPS: readonly Stop[] = [
  NEAREST_STOP,
  OPPOSITE_STOP,
  createStop('library', 'City Library', 'E', -50, 120),
  createStop('union', 'Union Square', 'W', 0, -215),
  createStop('market-8-n', 'Market St & 8th Ave', 'N', 305, 0),
  createStop('harbour', 'Harbour Road', 'S', -460, 0),
  createStop('hospital', 'General Hospital', 'NE', 900, 800),
];

export interface TownRoute {
  code: string;
  destination: string;
  /** Minutes from launch to the first bus. */
  firstBusMin: number;
  intervalMin: number;
  /** Default `'realtime'`. */
  freshness?: Freshness;
}

/** Every stop has these routes. */
export const TOWN_ROUTES: readonly TownRoute[] = [
  { code: '720', destination: 'Central Station', firstBusMin: 4.9, intervalMin: 12 },
  {
    code: '401',
    destination: 'University',
    firstBusMin: 9.9,
    intervalMin: 15,
    freshness: 'scheduled',
  },
  { code: '721', destination: 'Airport', firstBusMin: 12.9, intervalMin: 20 },
  { code: '72', destination: 'Riverside', firstBusMin: 26.9, intervalMin: 30 },
];

/** One bus, as a fake feed lists it. */
export interface Trip {
  code: string;
  destination: string;
  tripKey: string;
  expectedAtMs: number;
  stopsAway: number | null;
  freshness: Freshness;
  headwayMin: number | null;
}

/** Returns the buses of `route` that a feed would list at `nowMs`. */
export function listTownTrips(route: TownRoute, launchMs: number, nowMs: number): Trip[] {
  const { code, destination, freshness = 'realtime' } = route;
  const intervalMs = route.intervalMin * MINUTE_MS;
  const firstBusMs = launchMs + route.firstBusMin * MINUTE_MS;
  const departedCount = Math.max(0, Math.ceil((nowMs - DWELL_MS - firstBusMs) / intervalMs));

  return Array.from({ length: Math.floor(LISTED_PERIOD_MS / intervalMs) }, (_, index) => {
    const tripIndex = departedCount + index;
    const expectedAtMs = firstBusMs + tripIndex * intervalMs;
    const stopsAway = Math.max(0, Math.floor((expectedAtMs - nowMs) / TIME_BETWEEN_STOPS_MS));
    return {
      code,
      destination,
      tripKey: `${code}-${destination}-${tripIndex}`,
      expectedAtMs,
      stopsAway: freshness === 'realtime' ? stopsAway : null,
      freshness,
      headwayMin: null,
    };
  });
}
