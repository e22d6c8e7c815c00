import { ARRIVALS_UNAVAILABLE_TEXT, NO_ARRIVALS_TEXT } from '@buscue/core';
import { LoadingPlaceholder, StateMessage } from '@buscue/ui';

import type { StopFeed } from '../hooks/useStopFeed';
import { FEED_FAILURE_TEXT } from './failure-text';

/** Explains why there is no arrival to show. Only current data can say that no bus is coming. */
export function EmptyFeedMessage({ feed }: { feed: StopFeed }) {
  if (feed.failure) {
    return (
      <StateMessage
        icon="cloud-alert"
        tone="caution"
        title={ARRIVALS_UNAVAILABLE_TEXT}
        description={`${FEED_FAILURE_TEXT[feed.failure]} BusCue keeps trying.`}
      />
    );
  }
  if (!feed.isCurrent) return <LoadingPlaceholder label="Checking arrivals" rowCount={2} />;
  return (
    <StateMessage
      icon="bus-clock"
      title={NO_ARRIVALS_TEXT}
      description="Nothing is listed for the next two hours. BusCue keeps checking."
    />
  );
}
