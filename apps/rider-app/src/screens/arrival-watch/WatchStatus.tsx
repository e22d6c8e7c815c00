import { formatClockTime } from '@buscue/core';
import type { Arrival, Watch } from '@buscue/types';
import { NoticeBanner } from '@buscue/ui';

import { EmptyFeedMessage } from '../../components/EmptyFeedMessage';
import { FeedAgeBanner } from '../../components/FeedAgeBanner';
import { MatchActions } from '../../components/MatchActions';
import type { StopFeed } from '../../hooks/useStopFeed';
import { DueTimeCard } from './DueTimeCard';

interface WatchStatusProps {
  watch: Watch;
  arrival: Arrival | undefined;
  feed: StopFeed;
}

/** What is known of a bus that has no countdown: a match, an old due time, or nothing. */
export function WatchStatus({ watch, arrival, feed }: WatchStatusProps) {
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

  const { snapshot, nowMs } = feed;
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
