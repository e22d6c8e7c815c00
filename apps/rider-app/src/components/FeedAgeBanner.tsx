import { formatSnapshotAge } from '@buscue/core';
import { NoticeBanner } from '@buscue/ui';

import type { StopFeed } from '../hooks/useStopFeed';
import { FEED_FAILURE_TEXT } from './failure-text';

/** Says how old the displayed arrivals are, when they are not current. */
export function FeedAgeBanner({ feed }: { feed: StopFeed }) {
  const { snapshot, failure, isCurrent, nowMs } = feed;
  if (!snapshot || isCurrent) return null;
  const age = formatSnapshotAge(snapshot, failure !== null, nowMs);
  return (
    <NoticeBanner
      tone={failure ? 'caution' : 'tint'}
      icon={failure ? 'wifi-off' : 'update'}
      text={age.display}
      spokenText={age.spoken}
      detail={failure && failure !== 'unreachable' ? FEED_FAILURE_TEXT[failure] : undefined}
    />
  );
}
