import { StyleSheet } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { DecorativeIcon, type IconName } from './DecorativeIcon';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

export interface IconButtonProps extends Omit<TouchTargetProps, 'children' | 'style'> {
  icon: IconName;
  /** Fills the button with the action colour. Default `false`. */
  isFilled?: boolean;
}

export function IconButton({ icon, isFilled = false, ...rest }: IconButtonProps) {
  const { palette } = useTheme();
  const { action } = palette.tones;
  const colors = isFilled
    ? { backgroundColor: action.background, borderColor: action.background }
    : { backgroundColor: palette.card, borderColor: palette.outline };
  return (
    <TouchTarget {...rest} style={[styles.button, colors]}>
      <DecorativeIcon name={icon} color={isFilled ? action.foreground : palette.text} size={28} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
