import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { ScaledText } from './ScaledText';

export interface SettingRowLayoutProps {
  title: string;
  subtitle?: string;
  /** The controls. They move below the text when it is large. */
  children: ReactNode;
}

export function SettingRowLayout({ title, subtitle, children }: SettingRowLayoutProps) {
  const { isStacked } = useTheme();
  return (
    <View style={[styles.row, isStacked && styles.stacked]}>
      <View style={!isStacked && styles.text}>
        <ScaledText variant="heading">{title}</ScaledText>
        {subtitle ? <ScaledText>{subtitle}</ScaledText> : null}
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 64,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  text: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
