import { formatClockTime, formatSpokenMinutes, getMinutesRemaining } from '@buscue/core';
import type { Arrival } from '@buscue/types';
import { ContentCard, FigureWithUnit, ScaledText, SPACE } from '@buscue/ui';
import { StyleSheet } from 'react-native';

interface DueTimeCardProps {
  arrival: Arrival;
  fetchedAtMs: number;
  nowMs: number;
}

/** Data that is not current gives a time of day, because a countdown would look live. */
export function DueTimeCard({ arrival, fetchedAtMs, nowMs }: DueTimeCardProps) {
  const expectedAtMs = Date.parse(arrival.expectedAt);
  const prefix = expectedAtMs < nowMs ? 'Was due at' : 'Due at';
  const dueTime = formatClockTime(expectedAtMs);
  const checkTime = formatClockTime(fetchedAtMs);
  const minutes = getMinutesRemaining(arrival, fetchedAtMs);
  // A 12-hour locale ends the time with a day period, which is set as the unit.
  const [figure = dueTime, unit] = dueTime.split(/(?<=\d)\s+/u);
  return (
    <ContentCard
      accessible
      aria-label={`${prefix} ${dueTime}, last checked at ${checkTime}`}
      aria-valuetext={`${formatSpokenMinutes(minutes)} away then`}
      style={styles.card}
    >
      <FigureWithUnit prefix={prefix} figure={figure} unit={unit} />
      <ScaledText>
        {minutes} min away when checked at {checkTime}
      </ScaledText>
    </ContentCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: SPACE.sm } });
