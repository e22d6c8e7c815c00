import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { TouchTarget } from './TouchTarget';

export interface SignCardProps {
  /** The whole card as one sentence, for screen readers. */
  label: string;
  hint?: string;
  /** Makes the whole card a button. */
  onPress?(): void;
  children: ReactNode;
}

/** The main card: a near-black panel, like the destination sign of a bus. */
export function SignCard({ label, hint, onPress, children }: SignCardProps) {
  const { palette } = useTheme();
  const style = [
    styles.card,
    { backgroundColor: palette.tones.sign.background, borderColor: palette.signBorder },
  ];
  return onPress ? (
    <TouchTarget label={label} hint={hint} onPress={onPress} style={style}>
      {children}
    </TouchTarget>
  ) : (
    <View accessible aria-label={label} style={style}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    padding: SPACE.lg,
    borderRadius: RADIUS.mainCard,
    borderWidth: 1,
  },
});
