import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { ContentCard } from './ContentCard';
import { PulsingView } from './PulsingView';
import { ScaledText } from './ScaledText';

export interface LoadingPlaceholderProps {
  /** Says what is loading, on screen and to screen readers. */
  label: string;
  /** Default 1. */
  rowCount?: number;
}

export function LoadingPlaceholder({ label, rowCount = 1 }: LoadingPlaceholderProps) {
  const fill = { backgroundColor: useTheme().palette.divider };
  return (
    <ContentCard accessible aria-busy aria-label={label}>
      <ScaledText variant="bodyBold">{label}</ScaledText>
      {Array.from({ length: rowCount }, (_, index) => (
        <PulsingView key={index} style={styles.row}>
          <View style={[styles.block, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine, fill]} />
            <View style={[styles.line, fill]} />
          </View>
        </PulsingView>
      ))}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  block: { width: 78, height: 48, borderRadius: RADIUS.badge },
  lines: { flex: 1, gap: SPACE.sm },
  line: { height: 14, borderRadius: RADIUS.pill },
  shortLine: { width: '45%' },
});
