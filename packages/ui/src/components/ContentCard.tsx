import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

export function ContentCard({ style, ...rest }: ViewProps) {
  const { palette } = useTheme();
  const colors = { backgroundColor: palette.card, borderColor: palette.divider };
  return <View {...rest} style={[styles.card, colors, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: CARD_SHADOW,
  },
});
