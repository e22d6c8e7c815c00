import { formatArrivalTime, isArriving, listWatchedArrivals } from '@buscue/core';
import type { Watch } from '@buscue/types';

import type { StopFeed } from '../hooks/useStopFeed';

/** Returns the watch's status in two or three words, for screens that show it in passing. */
export function formatWatchHeadline(watch: Watch, feed: StopFeed): string {
  if (watch.state === 'confirmed') return 'Seen by camera';
  const [arrival] = listWatchedArrivals(watch, feed.arrivals);
  if (!arrival) {
    if (feed.failure) return 'Time unknown';
    return feed.isCurrent ? 'None due' : 'Checking';
  }
  const time = formatArrivalTime(arrival, feed.isCurrent, feed.nowMs).display;
  if (!feed.isCurrent) return feed.failure ? `${time}, offline` : time;
  if (arrival.freshness === 'scheduled') return `${time}, scheduled`;
  return isArriving(arrival, feed.nowMs) ? 'Arriving' : time;
}
