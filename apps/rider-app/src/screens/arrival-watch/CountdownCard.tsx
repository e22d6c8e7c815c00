import { formatFreshness, formatStopsAway, getMinutesRemaining, isArriving } from '@buscue/core';
import type { Arrival } from '@buscue/types';
import {
  ContentCard,
  FigureWithUnit,
  ScaledText,
  SPACE,
  StatusPill,
  StopCountIndicator,
} from '@buscue/ui';
import { StyleSheet, View } from 'react-native';

interface CountdownCardProps {
  arrival: Arrival;
  laterArrival: Arrival | undefined;
  nowMs: number;
}

function CountdownFigure({ arrival, nowMs }: Omit<CountdownCardProps, 'laterArrival'>) {
  if (arrival.headwayMin !== null) {
    return <FigureWithUnit prefix="About every" figure={`${arrival.headwayMin}`} unit="min" />;
  }
  const minutes = getMinutesRemaining(arrival, nowMs);
  if (minutes === 0) return <FigureWithUnit prefix="Under" figure="1" unit="min" />;
  return <FigureWithUnit figure={`${minutes}`} unit="min" />;
}

export function CountdownCard({ arrival, laterArrival, nowMs }: CountdownCardProps) {
  const isLive = arrival.freshness === 'realtime';
  return (
    <ContentCard style={styles.card}>
      <View style={styles.header}>
        <CountdownFigure arrival={arrival} nowMs={nowMs} />
        <View style={styles.pills}>
          {isLive && isArriving(arrival, nowMs) && (
            <StatusPill tone="action" icon="bus" text="Arriving" />
          )}
          <StatusPill
            tone={isLive ? 'live' : 'caution'}
            icon={isLive ? 'access-point' : 'calendar-clock'}
            text={formatFreshness(arrival)}
          />
        </View>
      </View>
      {arrival.stopsAway !== null && (
        <>
          <StopCountIndicator stopsAway={arrival.stopsAway} />
          <ScaledText variant="heading">{formatStopsAway(arrival.stopsAway)}</ScaledText>
        </>
      )}
      {!isLive && <ScaledText variant="heading">From the timetable, not tracked</ScaledText>}
      {laterArrival?.headwayMin === null && (
        <ScaledText>Next one in {getMinutesRemaining(laterArrival, nowMs)}&nbsp;min</ScaledText>
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingTop: SPACE.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  pills: { alignItems: 'flex-start', gap: SPACE.xs, maxWidth: '100%', paddingVertical: SPACE.xs },
});
