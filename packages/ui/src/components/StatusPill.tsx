import { StyleSheet, View } from 'react-native';

import type { ToneName } from '../theme/colors';
import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { DecorativeIcon, type IconName } from './DecorativeIcon';
import { ScaledText } from './ScaledText';

export interface StatusPillProps {
  text: string;
  icon?: IconName;
  /** Default `'tint'`. */
  tone?: ToneName;
}

export function StatusPill({ text, icon, tone = 'tint' }: StatusPillProps) {
  const { palette, textScale } = useTheme();
  const { background, foreground } = palette.tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      {icon && <DecorativeIcon name={icon} color={foreground} size={12 + 8 * textScale} />}
      <ScaledText variant="supportingBold" color={foreground}>
        {text}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 2,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs + 1,
    borderRadius: RADIUS.card,
  },
});
