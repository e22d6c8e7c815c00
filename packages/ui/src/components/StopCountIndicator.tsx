import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { DecorativeIcon } from './DecorativeIcon';

const MAX_DRAWN_STOP_COUNT = 6;

export interface StopCountIndicatorProps {
  /** Stops between the bus and the rider's stop. */
  stopsAway: number;
}

/** A line from the bus to the rider's stop. Screen readers skip it. */
export function StopCountIndicator({ stopsAway }: StopCountIndicatorProps) {
  const { palette } = useTheme();
  const { action, sign } = palette.tones;
  const segment = <View style={[styles.segment, { backgroundColor: action.background }]} />;
  return (
    <View aria-hidden style={styles.line}>
      <View
        style={[styles.bus, { backgroundColor: sign.foreground, borderColor: sign.background }]}
      >
        <DecorativeIcon name="bus" color={sign.background} />
      </View>
      {Array.from({ length: Math.min(stopsAway, MAX_DRAWN_STOP_COUNT) }, (_, index) => (
        <Fragment key={index}>
          {segment}
          <View style={[styles.stop, { borderColor: action.background }]} />
        </Fragment>
      ))}
      {segment}
      <DecorativeIcon name="map-marker" color={action.background} size={40} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  bus: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  segment: { flex: 1, height: 6 },
  stop: { width: 18, height: 18, borderRadius: RADIUS.pill, borderWidth: 4 },
});
