import type { Coordinates } from './location';
import type { RequestOptions } from './service-error';

export interface Stop extends Coordinates {
  id: string;
  name: string;
  /** Direction of travel: N, NE, E, SE, S, SW, W or NW. Null when the feed gives none. */
  direction: string | null;
  distanceM: number | null;
}

/** One route towards one destination. A route with two destinations at a stop appears twice. */
export interface Route {
  id: string;
  /** The displayed number, as the feed writes it. */
  code: string;
  /** Empty when the feed gives none. */
  destination: string;
  stopId: string;
}

export type Freshness = 'realtime' | 'scheduled';

export interface Arrival {
  routeId: string;
  routeCode: string;
  stopId: string;
  tripId: string;
  /** Identifies one visit to the stop: trip, service date and stop sequence. */
  tripKey: string;
  /** Empty when the feed gives none. */
  destination: string;
  /** ISO datetime on the phone's clock. */
  expectedAt: string;
  /** Whole minutes remaining at `fetchedAt`, rounded down, at least 0. */
  minutes: number;
  /** Stops between the bus and this stop; 0 means that this stop is next. Null when unknown. */
  stopsAway: number | null;
  freshness: Freshness;
  /** Set only for a frequency-based trip whose `expectedAt` is synthetic and does not count down. */
  headwayMin: number | null;
  /** ISO datetime on the phone's clock. */
  fetchedAt: string;
}

export interface ServiceAlert {
  id: string;
  summary: string;
  /** Empty when the feed gives none. */
  description: string;
  /** The affected routes. Empty when the alert applies to the whole stop. */
  routeIds: string[];
}

export interface StopArrivals {
  /** Sorted by `expectedAt`. */
  arrivals: Arrival[];
  /** Only the alerts that are active now. */
  alerts: ServiceAlert[];
}

export interface StopSearchOptions extends RequestOptions {
  /** The rider's position. Results are sorted by distance from it. */
  origin?: Coordinates;
}

/** Each call makes one attempt and rejects with a `ServiceError`. The query layer retries. */
export interface ArrivalSource {
  getNearbyStops(
    lat: number,
    lon: number,
    radiusM?: number,
    limit?: number,
    options?: RequestOptions,
  ): Promise<Stop[]>;
  searchStops(text: string, options?: StopSearchOptions): Promise<Stop[]>;
  getRoutesAtStop(stopId: string, options?: RequestOptions): Promise<Route[]>;
  getArrivals(stopId: string, options?: RequestOptions): Promise<StopArrivals>;
}
