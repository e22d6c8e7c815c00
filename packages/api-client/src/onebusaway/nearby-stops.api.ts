import { ServiceError, type Coordinates, type Stop } from '@buscue/types';

import type { RequestFeed } from './feed-request';
import { deduplicateStops, parseStopListResponse } from './stop-list-response';

/** The largest `maxCount` that both servers accept. */
export const MAX_STOP_COUNT = 250;

/** Rounding to three decimals moves a position by less than this. */
const ROUNDING_MARGIN_M = 80;

/** Only rounded coordinates leave the phone. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

/** Resolves with the bus stops around `origin`, unsorted. Some lie beyond `radiusM`. */
export async function fetchStopsAround(
  requestFeed: RequestFeed,
  origin: Coordinates,
  radiusM: number,
): Promise<Stop[]> {
  // The server would read an invalid coordinate as 0.
  if (!(Math.abs(origin.lat) <= 90 && Math.abs(origin.lon) <= 180)) {
    throw new ServiceError('bad-request', 'lat must be within ±90 and lon within ±180.');
  }
  if (!(Number.isFinite(radiusM) && radiusM >= 0)) {
    throw new ServiceError('bad-request', `radiusM must be finite and at least 0, not ${radiusM}.`);
  }

  const stops: Stop[] = [];
  // The server truncates at random and can omit the nearest stop, so smaller areas are merged in.
  // An area smaller than the margin might no longer contain the rider.
  for (let radius = radiusM + ROUNDING_MARGIN_M; radius >= ROUNDING_MARGIN_M; radius /= 2) {
    const params = {
      ...roundCoordinates(origin),
      radius: Math.ceil(radius),
      maxCount: MAX_STOP_COUNT,
    };
    const list = parseStopListResponse(
      await requestFeed({ endpoint: 'stops-for-location', params }),
    );
    if (list.isOutOfArea && stops.length === 0) {
      throw new ServiceError('out-of-area', "The coordinates are outside the feed's area.");
    }
    stops.push(...list.stops);
    if (!list.isTruncated) break;
  }
  return deduplicateStops(stops);
}
