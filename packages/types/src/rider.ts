import type { Freshness, Stop } from './transit';

export type WatchState = 'waiting' | 'near' | 'arriving' | 'confirmed' | 'ended';

/** The trip that a watch follows, as last seen in fresh data. */
export interface WatchedTrip {
  tripKey: string;
  expectedAt: string;
  freshness: Freshness;
  /** The arrival time that the rider was last told. A delay is measured from it. */
  announcedExpectedAt: string;
  /** True once the change from live to scheduled has been announced for this trip. */
  isTrackingLossAnnounced: boolean;
  /** True when the rider was told of a delay after "arriving", and must hear of the bus again. */
  isReminderDue: boolean;
}

/** What was already spoken for a trip that the watch followed earlier. */
export interface TripHistory {
  tripKey: string;
  announced: number[];
}

export interface Watch {
  id: string;
  routeCode: string;
  routeId: string;
  stopId: string;
  state: WatchState;
  /** Thresholds already spoken for the current trip, in minutes. 0 stands for "arriving". */
  announced: number[];
  createdAt: string;
  /** The whole stop, so that the watch keeps it whatever the location does. */
  stop: Stop;
  destination: string;
  /** The route's other destinations at this stop. Trips to them are not followed. */
  excludedDestinations: string[];
  /** Null until fresh data lists a trip. */
  trip: WatchedTrip | null;
  previousTrips: TripHistory[];
  /** Trips that the rider chose not to board. */
  skippedTripKeys: string[];
  announcedAlertIds: string[];
  /** `pending` until the first response or failure, which the opening summary reports. */
  feedStatus: 'pending' | 'available' | 'unavailable';
  confirmedAt: string | null;
  hasVisitedStop: boolean;
}

export interface Favourite {
  id: string;
  stopId: string;
  stopName: string;
  routeCode: string;
  createdAt: string;
  /** The whole stop, so that Change Stop can list it offline. */
  stop: Stop;
}

export interface Recognition {
  id: string;
  watchId: string | null;
  detectedCode: string | null;
  confidence: number;
  matched: boolean;
  at: string;
}

export interface StopNote {
  stopId: string;
  text: string;
}

export interface Settings {
  speechRate: number;
  voiceOn: boolean;
  hapticsOn: boolean;
  textScale: number;
  /** In descending order. */
  thresholdsMin: number[];
  currentStopOverrideId: string | null;
  openCameraOnArrival: boolean;
  hasCompletedOnboarding: boolean;
}
