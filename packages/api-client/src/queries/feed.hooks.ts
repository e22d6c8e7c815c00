import type { ArrivalSource, Coordinates } from '@buscue/types';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { REFRESH_INTERVAL_MS, type ArrivalsFeed, type ArrivalsQueryState } from './arrivals-feed';
import { getRoutesQuery, getStopSearchQuery } from './feed-queries';

const DUE_CHECK_INTERVAL_MS = 1_000;

/**
 * Keeps a stop's arrivals current while `isActive`. It is not a query observer, because the last
 * observer to unmount cancels the request chain, which the watch may be waiting for.
 */
export function useArrivalsQueryState(
  feed: ArrivalsFeed,
  stopId: string,
  isActive: boolean,
): ArrivalsQueryState {
  useEffect(() => {
    if (!isActive) return;
    void feed.refresh(stopId);
    const interval = setInterval(() => void feed.refresh(stopId), DUE_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [feed, stopId, isActive]);
  return useSyncExternalStore(feed.subscribe, () => feed.getQueryState(stopId));
}

export function useRoutesAtStop(source: ArrivalSource, stopId: string | null, isActive: boolean) {
  return useQuery({
    ...getRoutesQuery(source, stopId ?? ''),
    enabled: isActive && stopId !== null,
    refetchInterval: ({ state }) => (state.status === 'error' ? REFRESH_INTERVAL_MS : false),
  });
}

/** Searches only when `text` is not empty. */
export function useStopSearch(source: ArrivalSource, text: string, origin: Coordinates | null) {
  return useQuery({ ...getStopSearchQuery(source, text, origin), enabled: text !== '' });
}
