import type { Coordinates, Stop } from '@buscue/types';

import { getDistanceM } from '../stops';

/** Returns the `limit` nearest stops within `radiusM` of `origin`, with `distanceM` filled. */
export function rankNearbyStops(
  stops: readonly Stop[],
  origin: Coordinates,
  radiusM: number,
  limit: number,
): Stop[] {
  return stops
    .map((stop) => ({ ...stop, distanceM: getDistanceM(origin, stop) }))
    .filter((stop) => stop.distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, limit);
}
