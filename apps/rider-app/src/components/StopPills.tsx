import { formatDistance } from '@buscue/core';
import type { Stop } from '@buscue/types';
import { SPACE, StatusPill, useTheme } from '@buscue/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWrappableDirection } from './direction-text';

interface StopPillsProps {
  stop: Stop;
  /** Further pills. */
  children?: ReactNode;
}

/** A stop's direction and distance, where they are known. */
export function StopPills({ stop, children }: StopPillsProps) {
  const direction = formatWrappableDirection(stop.direction, useTheme().isStacked);
  return (
    <View style={styles.pills}>
      {direction && <StatusPill icon="compass" text={direction} />}
      {stop.distanceM !== null && <StatusPill icon="walk" text={formatDistance(stop.distanceM)} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
