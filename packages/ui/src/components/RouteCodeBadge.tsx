import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { scaleFontSize, TEXT_VARIANTS } from '../theme/typography';
import { RouteCodeText } from './RouteCodeText';

/** The screen's margins, and the padding of a row and of the badge. */
const HORIZONTAL_INSET = 2 * (SPACE.margin + SPACE.lg + SPACE.md + 2);

export interface RouteCodeBadgeProps {
  code: string;
}

/** A route code as a small destination sign. */
export function RouteCodeBadge({ code }: RouteCodeBadgeProps) {
  const { palette, textScale } = useTheme();
  const { width } = useWindowDimensions();
  const { background, foreground } = palette.tones.sign;
  return (
    <View style={[styles.badge, { backgroundColor: background, borderColor: palette.signBorder }]}>
      <RouteCodeText
        code={code}
        color={foreground}
        width={width - HORIZONTAL_INSET}
        maxSize={scaleFontSize(TEXT_VARIANTS.routeCode.size, textScale)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 78,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
  },
});
