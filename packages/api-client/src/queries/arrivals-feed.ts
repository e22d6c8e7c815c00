import { STALE_ARRIVAL_AGE_MS, type FeedState } from '@buscue/core';
import type { ArrivalSource, StopArrivals } from '@buscue/types';
import type { QueryClient, QueryState } from '@tanstack/react-query';

import { getArrivalsQuery } from './feed-queries';
import { getErrorKind, getRetryAfterMs } from './query-client';

export const REFRESH_INTERVAL_MS = 30_000;
/** A longer `Retry-After` would leave a waiting rider without data for too long. */
const MAX_REFRESH_DELAY_MS = 300_000;
/** Above the sum of a chain's timeouts and retry delays: an older chain has been suspended. */
const MAX_CHAIN_DURATION_MS = 90_000;

export type ArrivalsQueryState = QueryState<StopArrivals | null> | undefined;

/**
 * The one gate to a stop's arrivals. The watch and every screen ask it to refresh as often as they
 * like, and it makes one request chain each 30 s.
 */
export interface ArrivalsFeed {
  /** Resolves when the chain that is running, or that is due, has ended. Never rejects. */
  refresh(stopId: string): Promise<void>;
  /** Makes the next `refresh` of every stop due, except during a `Retry-After`. */
  expire(): void;
  getQueryState(stopId: string): ArrivalsQueryState;
  subscribe(listener: () => void): () => void;
}

interface Period {
  startedAtMs: number;
  durationMs: number;
}

interface RequestChain extends Period {
  completion: Promise<void>;
}

/** The absolute difference also ends a period after the phone's clock is set back. */
function hasElapsed({ startedAtMs, durationMs }: Period): boolean {
  return Math.abs(Date.now() - startedAtMs) >= durationMs;
}

function removeElapsedPeriods(periodsByStopId: Map<string, Period>): void {
  for (const [stopId, period] of periodsByStopId) {
    if (hasElapsed(period)) periodsByStopId.delete(stopId);
  }
}

/** Reads the feed's state from the query's. */
export function getFeedState(state: ArrivalsQueryState, nowMs: number): FeedState {
  if (!state) return { snapshot: null, failure: null };
  const snapshot = state.data ? { ...state.data, fetchedAtMs: state.dataUpdatedAt } : null;
  // An old failure says nothing about the request that is running now.
  const isOutdated =
    state.fetchStatus === 'fetching' && nowMs - state.errorUpdatedAt > STALE_ARRIVAL_AGE_MS;
  return { snapshot, failure: state.error && !isOutdated ? getErrorKind(state.error) : null };
}

/** Counts a lost connection as a failure before the next request has failed for it. */
export function applyConnectionState(feed: FeedState, isConnected: boolean): FeedState {
  return isConnected ? feed : { ...feed, failure: 'unreachable' };
}

export function createArrivalsFeed(queryClient: QueryClient, source: ArrivalSource): ArrivalsFeed {
  const runningChains = new Map<string, RequestChain>();
  const refreshIntervals = new Map<string, Period>();
  const retryAfterPeriods = new Map<string, Period>();

  function getQueryState(stopId: string): ArrivalsQueryState {
    return queryClient.getQueryState(getArrivalsQuery(source, stopId).queryKey);
  }

  function isRefreshDue(stopId: string): boolean {
    [refreshIntervals, retryAfterPeriods].forEach(removeElapsedPeriods);
    if (retryAfterPeriods.has(stopId)) return false;
    return !refreshIntervals.has(stopId) || getQueryState(stopId) === undefined;
  }

  async function fetchArrivals(stopId: string) {
    const query = getArrivalsQuery(source, stopId);
    const { queryKey } = query;
    void queryClient.cancelQueries({ queryKey });
    // After the clock is set back, `fetchQuery` would take the cached response for a fresh one.
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    try {
      await queryClient.fetchQuery(query);
    } catch (error) {
      // The query state holds the failure.
      const durationMs = Math.min(getRetryAfterMs(error), MAX_REFRESH_DELAY_MS);
      retryAfterPeriods.set(stopId, { startedAtMs: Date.now(), durationMs });
    }
  }

  /** Replaces the chain that is running, if there is one. */
  function startChain(stopId: string): Promise<void> {
    const startedAtMs = Date.now();
    refreshIntervals.set(stopId, { startedAtMs, durationMs: REFRESH_INTERVAL_MS });
    const completion: Promise<void> = fetchArrivals(stopId).then(() => {
      if (runningChains.get(stopId)?.completion === completion) runningChains.delete(stopId);
    });
    runningChains.set(stopId, { startedAtMs, durationMs: MAX_CHAIN_DURATION_MS, completion });
    return completion;
  }

  return {
    async refresh(stopId) {
      const chain = runningChains.get(stopId);
      if (chain && !hasElapsed(chain)) await chain.completion;
      else if (isRefreshDue(stopId)) await startChain(stopId);
    },
    expire: () => refreshIntervals.clear(),
    getQueryState,
    subscribe: (listener) =>
      queryClient.getQueryCache().subscribe(({ type, query }) => {
        if (type === 'updated' && query.queryKey[0] === 'arrivals') listener();
      }),
  };
}
