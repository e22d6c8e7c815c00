import { formatClockTime, listWatchedArrivals } from '@buscue/core';
import type { Watch } from '@buscue/types';
import { NoticeBanner } from '@buscue/ui';

import { EmptyFeedMessage } from '../../components/EmptyFeedMessage';
import { FeedAgeBanner } from '../../components/FeedAgeBanner';
import { MatchActions } from '../../components/MatchActions';
import type { StopFeed } from '../../hooks/useStopFeed';
import { CountdownCard } from './CountdownCard';
import { DueTimeCard } from './DueTimeCard';

interface WatchStatusProps {
  watch: Watch;
  feed: StopFeed;
}

/** What is known of the watched bus: a match, a countdown, an old due time, or nothing. */
export function WatchStatus({ watch, feed }: WatchStatusProps) {
  if (watch.confirmedAt) {
    const matchTime = formatClockTime(Date.parse(watch.confirmedAt));
    return (
      <>
        <NoticeBanner
          tone="match"
          icon="check-circle"
          text={`Seen by the camera at ${matchTime}`}
        />
        <MatchActions />
      </>
    );
  }

  const { snapshot, isCurrent, nowMs } = feed;
  const [arrival, laterArrival] = listWatchedArrivals(watch, snapshot?.arrivals ?? []);
  if (arrival && isCurrent) {
    return <CountdownCard arrival={arrival} laterArrival={laterArrival} nowMs={nowMs} />;
  }
  return (
    <>
      <FeedAgeBanner feed={feed} />
      {snapshot && arrival?.headwayMin === null ? (
        <DueTimeCard arrival={arrival} fetchedAtMs={snapshot.fetchedAtMs} nowMs={nowMs} />
      ) : (
        <EmptyFeedMessage feed={feed} />
      )}
    </>
  );
}
