import {
  describeWatchStatus,
  formatFreshness,
  formatSpokenStop,
  formatStopsAway,
  isArriving,
  joinSentences,
  listWatchedArrivals,
} from '@buscue/core';
import type { Arrival, Watch } from '@buscue/types';
import { RouteCodeText, ScaledText, SignCard, SPACE, TouchTarget, useTheme } from '@buscue/ui';
import { StyleSheet } from 'react-native';

import type { StopFeed } from '../../hooks/useStopFeed';
import { useRuntime } from '../../runtime/runtime.hooks';
import { CountdownCard } from './CountdownCard';
import { WatchStatus } from './WatchStatus';

const STACKED_CODE_SIZE = 88;

interface WatchCardProps {
  watch: Watch;
  feed: StopFeed;
}

/** Returns the facts of the countdown card that the spoken status leaves out. */
function describeTracking(arrival: Arrival, nowMs: number): string | null {
  if (arrival.freshness !== 'realtime') return null;
  const { stopsAway } = arrival;
  const position = stopsAway !== null && isArriving(arrival, nowMs) && formatStopsAway(stopsAway);
  return joinSentences(position, formatFreshness(arrival));
}

/**
 * The bus and its status. The sign and the countdown are one button, which repeats the status.
 * With large text the destination and the stop move below the status, which must be seen first.
 */
export function WatchCard({ watch, feed }: WatchCardProps) {
  const { watchController } = useRuntime();
  const { palette, isStacked } = useTheme();
  const [arrival, laterArrival] = listWatchedArrivals(watch, feed.snapshot?.arrivals ?? []);
  const countdown = feed.isCurrent && !watch.confirmedAt ? arrival : undefined;
  const destination = arrival?.destination || watch.destination;
  const spokenOrigin = `From ${formatSpokenStop(watch.stop)}`;

  const journey = (
    <>
      {destination ? (
        <ScaledText
          variant={isStacked ? 'heading' : 'subtitle'}
          color={palette.signText}
          isCentered
        >
          to {destination}
        </ScaledText>
      ) : null}
      <ScaledText color={palette.signSupportingText} isCentered>
        from {watch.stop.name}
      </ScaledText>
    </>
  );
  return (
    <>
      <TouchTarget
        label={describeWatchStatus(watch, feed, feed.nowMs)}
        detail={joinSentences(
          countdown ? describeTracking(countdown, feed.nowMs) : null,
          !isStacked && spokenOrigin,
        )}
        onPress={watchController.repeatStatus}
        style={styles.cards}
      >
        <SignCard style={isStacked && styles.compactSign}>
          <RouteCodeText
            code={watch.routeCode}
            color={palette.tones.sign.foreground}
            maxSize={isStacked ? STACKED_CODE_SIZE : undefined}
          />
          {!isStacked && journey}
        </SignCard>
        {countdown && (
          <CountdownCard arrival={countdown} laterArrival={laterArrival} nowMs={feed.nowMs} />
        )}
      </TouchTarget>
      {!countdown && <WatchStatus watch={watch} arrival={arrival} feed={feed} />}
      {isStacked && (
        <SignCard accessible aria-label={spokenOrigin}>
          {journey}
        </SignCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.md },
  compactSign: { paddingVertical: SPACE.sm },
});
