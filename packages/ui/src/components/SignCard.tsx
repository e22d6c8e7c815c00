import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

/** The main card: a near-black panel, like the destination sign of a bus. */
export function SignCard({ style, ...rest }: ViewProps) {
  const { palette } = useTheme();
  const colors = {
    backgroundColor: palette.tones.sign.background,
    borderColor: palette.signBorder,
  };
  return <View {...rest} style={[styles.card, colors, style]} />;
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    padding: SPACE.lg,
    borderRadius: RADIUS.mainCard,
    borderWidth: 1,
  },
});
