import type { Coordinates, LocationFix } from '@buscue/types';

import { buildFix, buildStop } from '../../test-support/builders';

/** On the sphere that geolib's `getDistance` uses. */
const METRES_PER_DEGREE = 111_319.5;

/** Returns the position at the given offsets from the default stop. */
export function getOffsetPosition(northM: number, eastM = 0): Coordinates {
  const { lat, lon } = buildStop();
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lon: lon + eastM / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}

/** Returns a fix `distanceM` south of the default stop. */
export function buildFixAt(distanceM: number, overrides: Partial<LocationFix> = {}): LocationFix {
  return buildFix({ ...getOffsetPosition(-distanceM), ...overrides });
}
