export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationFix extends Coordinates {
  /** Radius of uncertainty. `Infinity` when the platform reports none. */
  accuracyM: number;
  /** Direction of travel, clockwise from true north. Null when unknown. */
  courseDeg: number | null;
  speedMps: number | null;
  timestampMs: number;
}

export interface CompassHeading {
  /** Direction of the phone, clockwise from true north. */
  headingDeg: number;
  /** False when the compass is uncalibrated. */
  isReliable: boolean;
}
