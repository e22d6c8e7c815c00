import { StyleSheet, View } from 'react-native';

import type { ToneName } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { DecorativeIcon, type IconName } from './DecorativeIcon';

export interface IconDiscProps {
  icon: IconName;
  /** Diameter in points. */
  size: number;
  /** Default `'tint'`. */
  tone?: ToneName;
  /** The icon's size as a fraction of `size`. Default 0.56. */
  iconScale?: number;
  /** Turns the icon clockwise. Default 0. */
  rotationDeg?: number;
}

/** An icon on a disc, as the picture of a screen or a state. */
export function IconDisc(props: IconDiscProps) {
  const { icon, size, tone = 'tint', iconScale = 0.56, rotationDeg = 0 } = props;
  const { palette } = useTheme();
  const { background, foreground } = palette.tones[tone];
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: background,
          borderColor: tone === 'sign' ? palette.signBorder : background,
        },
      ]}
    >
      <View style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
        <DecorativeIcon name={icon} color={foreground} size={Math.round(size * iconScale)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
