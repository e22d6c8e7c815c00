import {
  applyConnectionState,
  getFeedState,
  useArrivalsQueryState,
} from '@buscue/api-client/queries';
import { isSnapshotFresh, listUpcomingArrivals, type FeedState } from '@buscue/core';
import type { Arrival } from '@buscue/types';

import { useAppStore, useRuntime } from '../runtime/runtime.hooks';
import { useIsVisible } from './useIsVisible';
import { useNow } from './useNow';

export interface StopFeed extends FeedState {
  arrivals: Arrival[];
  /** True when the arrivals can be shown as a countdown: fresh, and still being refreshed. */
  isCurrent: boolean;
  nowMs: number;
}

/** Returns a stop's arrivals, and keeps them current while the screen is visible. */
export function useStopFeed(stopId: string): StopFeed {
  const { arrivalsFeed } = useRuntime();
  const isVisible = useIsVisible();
  const isConnected = useAppStore('device', (device) => device.isConnected);
  const nowMs = useNow(isVisible);
  const feed = getFeedState(useArrivalsQueryState(arrivalsFeed, stopId, isVisible), nowMs);

  const { snapshot, failure } = applyConnectionState(feed, isConnected);
  const isCurrent = snapshot !== null && !failure && isSnapshotFresh(snapshot, nowMs);
  return { snapshot, failure, arrivals: listUpcomingArrivals(snapshot, nowMs), isCurrent, nowMs };
}
