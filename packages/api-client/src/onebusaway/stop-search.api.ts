import { filterStopsByName, rankNearbyStops, selectSearchKeywords } from '@buscue/core';
import { ServiceError, type Coordinates, type Stop } from '@buscue/types';

import { ignoreServiceError, type RequestFeed } from './feed-request';
import { fetchStopsAround, MAX_STOP_COUNT, roundCoordinates } from './nearby-stops.api';
import { deduplicateStops, parseStopListResponse } from './stop-list-response';

const LOCAL_SEARCH_RADIUS_M = 2000;

/** Accumulates the outcome of the requests of one search. */
interface SearchProgress {
  stops: Stop[];
  /** A response that was not truncated had a match, so no further keyword can add one. */
  isComplete: boolean;
  /** A complete response covered the text, so an empty result does mean "no match". */
  isConclusive: boolean;
  firstError: ServiceError | null;
}

async function recordFailure(progress: SearchProgress, step: Promise<void>): Promise<void> {
  try {
    await step;
  } catch (error) {
    if (!(error instanceof ServiceError)) throw error;
    progress.firstError ??= error;
  }
}

async function searchByName(requestFeed: RequestFeed, text: string, progress: SearchProgress) {
  for (const input of selectSearchKeywords(text)) {
    const request = { endpoint: 'search/stop', params: { input, maxCount: MAX_STOP_COUNT } };
    // A Java server answers 404 when nothing matches, and so does one without this endpoint.
    const list = await requestFeed(request)
      .then(parseStopListResponse)
      .catch(ignoreServiceError('not-found'));
    if (list === null) continue;

    const matches = filterStopsByName(list.stops, text);
    progress.stops.push(...matches);
    progress.isConclusive ||= !list.isTruncated;
    progress.isComplete = matches.length > 0 && !list.isTruncated;
    if (progress.isComplete) return;
  }
}

async function searchAroundOrigin(
  requestFeed: RequestFeed,
  text: string,
  origin: Coordinates,
  progress: SearchProgress,
) {
  const stops = await fetchStopsAround(requestFeed, origin, LOCAL_SEARCH_RADIUS_M).catch(
    ignoreServiceError('not-found', 'out-of-area'),
  );
  progress.stops.push(...filterStopsByName(stops ?? [], text));
}

async function searchByCode(
  requestFeed: RequestFeed,
  stopCode: string,
  origin: Coordinates | undefined,
  progress: SearchProgress,
) {
  const params = { ...(origin && roundCoordinates(origin)), query: stopCode };
  // The name search says nothing about stop codes.
  progress.isConclusive = false;
  const list = await requestFeed({ endpoint: 'stops-for-location', params })
    .then(parseStopListResponse)
    .catch(ignoreServiceError('not-found'));
  progress.stops.push(...(list?.stops ?? []));
}

/** A failed request fails the search only when it could be the reason for an empty result. */
export async function fetchMatchingStops(
  requestFeed: RequestFeed,
  text: string,
  origin: Coordinates | undefined,
): Promise<Stop[]> {
  if (selectSearchKeywords(text).length === 0) return [];

  const progress: SearchProgress = {
    stops: [],
    isComplete: false,
    isConclusive: false,
    firstError: null,
  };
  await recordFailure(progress, searchByName(requestFeed, text, progress));

  const stopCode = /^#?(\d+)\.?$/.exec(text.normalize('NFKC').replace(/\s/g, ''))?.[1];
  if (stopCode && !progress.firstError) {
    await recordFailure(progress, searchByCode(requestFeed, stopCode, origin, progress));
  }
  if (origin && !progress.isComplete && !progress.firstError) {
    await recordFailure(progress, searchAroundOrigin(requestFeed, text, origin, progress));
  }

  const stops = deduplicateStops(progress.stops);
  if (stops.length === 0 && progress.firstError && !progress.isConclusive) {
    throw progress.firstError;
  }
  return origin ? rankNearbyStops(stops, origin, Infinity, Infinity) : stops;
}
