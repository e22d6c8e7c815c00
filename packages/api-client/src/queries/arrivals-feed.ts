import { STALE_ARRIVAL_AGE_MS, type FeedState } from '@buscue/core';
import type { ArrivalSource, StopArrivals } from '@buscue/types';
import type { QueryClient, QueryState } from '@tanstack/react-query';

import { getArrivalsQuery } from './feed-queries';
import { getErrorKind, getRetryAfterMs } from './query-client';

export const REFRESH_INTERVAL_MS = 30_000;
/** A longer `Retry-After` would leave a waiting rider without data for too long. */
const MAX_REFRESH_DELAY_MS = 300_000;

export type ArrivalsQueryState = QueryState<StopArrivals> | undefined;

/**
 * The one gate to a stop's arrivals. The watch and every screen ask it to refresh as often as they
 * like, and it makes one request chain each 30 s.
 */
export interface ArrivalsFeed {
  /** Resolves when the chain that is running, or that is due, has ended. Never rejects. */
  refresh(stopId: string): Promise<void>;
  /** Makes the next `refresh` of every stop due. */
  expire(): void;
  getQueryState(stopId: string): ArrivalsQueryState;
  subscribe(listener: () => void): () => void;
}

interface RefreshRecord {
  startedAtMs: number;
  intervalMs: number;
}

/** Reads the feed's state from the query's. */
export function getFeedState(state: ArrivalsQueryState, nowMs: number): FeedState {
  if (!state) return { snapshot: null, failure: null };
  const snapshot = state.data ? { ...state.data, fetchedAtMs: state.dataUpdatedAt } : null;
  // A query without data clears its error when it starts again, so the times decide then.
  const hasFailed = state.error !== null || (!snapshot && state.errorUpdatedAt > 0);
  // An old failure says nothing about the request that is running now.
  const isOutdated =
    state.fetchStatus === 'fetching' && nowMs - state.errorUpdatedAt > STALE_ARRIVAL_AGE_MS;
  const kind = state.error ? getErrorKind(state.error) : 'unreachable';
  return { snapshot, failure: hasFailed && !isOutdated ? kind : null };
}

export function createArrivalsFeed(queryClient: QueryClient, source: ArrivalSource): ArrivalsFeed {
  const recentRefreshes = new Map<string, RefreshRecord>();

  function getQueryState(stopId: string): ArrivalsQueryState {
    return queryClient.getQueryState(getArrivalsQuery(source, stopId).queryKey);
  }

  function removeElapsedRecords() {
    for (const [stopId, { startedAtMs, intervalMs }] of recentRefreshes) {
      if (Math.abs(Date.now() - startedAtMs) >= intervalMs) recentRefreshes.delete(stopId);
    }
  }

  async function refresh(stopId: string) {
    removeElapsedRecords();
    if (getQueryState(stopId)?.fetchStatus !== 'fetching') {
      if (recentRefreshes.has(stopId)) return;
      recentRefreshes.set(stopId, { startedAtMs: Date.now(), intervalMs: REFRESH_INTERVAL_MS });
    }
    try {
      // Joins the running chain, if there is one.
      await queryClient.fetchQuery(getArrivalsQuery(source, stopId));
    } catch (error) {
      // The query state holds the failure.
      const intervalMs = Math.min(getRetryAfterMs(error), MAX_REFRESH_DELAY_MS);
      if (intervalMs > 0) recentRefreshes.set(stopId, { startedAtMs: Date.now(), intervalMs });
    }
  }

  return {
    refresh,
    expire: () => recentRefreshes.clear(),
    getQueryState,
    subscribe: (listener) =>
      queryClient.getQueryCache().subscribe(({ type, query }) => {
        if (type === 'updated' && query.queryKey[0] === 'arrivals') listener();
      }),
  };
}
