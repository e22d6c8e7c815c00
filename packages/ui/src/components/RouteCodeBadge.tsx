import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { scaleFontSize, TEXT_VARIANTS } from '../theme/typography';
import { RouteCodeText } from './RouteCodeText';

/** The screen's margins, the padding of a row and of the badge, and a row's accessory. */
const HORIZONTAL_INSET = 2 * (SPACE.margin + SPACE.lg + SPACE.md + 4) + MIN_TARGET_SIZE;

export interface RouteCodeBadgeProps {
  code: string;
}

/** A route code as a small destination sign. */
export function RouteCodeBadge({ code }: RouteCodeBadgeProps) {
  const { palette, textScale, screenWidth } = useTheme();
  const { background, foreground } = palette.tones.sign;
  return (
    <View style={[styles.badge, { backgroundColor: background, borderColor: palette.signBorder }]}>
      <RouteCodeText
        code={code}
        color={foreground}
        width={screenWidth - HORIZONTAL_INSET}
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
