import type { Coordinates } from '@buscue/types';
import { getDistance } from 'geolib';

/** Returns the great-circle distance in whole metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance({ lat: from.lat, lon: from.lon }, { lat: to.lat, lon: to.lon });
}
