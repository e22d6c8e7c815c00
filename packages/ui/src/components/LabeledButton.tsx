import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Palette } from '../theme/colors';
import { MAIN_BUTTON_HEIGHT, RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { DecorativeIcon, type IconName } from './DecorativeIcon';
import { ScaledText } from './ScaledText';
import { TouchTarget } from './TouchTarget';

/** `overlay` and `inverse` are for the camera, whose background is unknown. */
type ButtonVariant = 'action' | 'outline' | 'tint' | 'danger' | 'overlay' | 'inverse';

export interface LabeledButtonProps {
  label: string;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  icon?: IconName;
  /** Default `'action'`. */
  variant?: ButtonVariant;
  /** A 56 pt button with smaller text, for use inside a card or a bar. Default `false`. */
  isCompact?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, { card, tones }: Palette) {
  const createOutline = (background: string, foreground: string) => {
    return { background, foreground, border: foreground };
  };
  if (variant === 'outline') return createOutline(card, tones.action.background);
  if (variant === 'danger') return createOutline(card, tones.failure.foreground);
  if (variant === 'overlay') return { ...tones.overlay, border: tones.overlay.foreground };
  return { ...tones[variant], border: tones[variant].background };
}

export function LabeledButton({
  label,
  spokenLabel = label,
  icon,
  variant = 'action',
  isCompact = false,
  onPress,
  style,
}: LabeledButtonProps) {
  const { palette, isStacked } = useTheme();
  const { background, foreground, border } = getButtonColors(variant, palette);
  return (
    <TouchTarget
      label={spokenLabel}
      onPress={onPress}
      style={[
        styles.button,
        !isCompact && styles.main,
        { backgroundColor: background, borderColor: border },
        style,
      ]}
    >
      {icon && !isStacked && <DecorativeIcon name={icon} color={foreground} />}
      <ScaledText variant={isCompact ? 'bodyBold' : 'heading'} color={foreground} isCentered>
        {label}
      </ScaledText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 2,
  },
  main: { minHeight: MAIN_BUTTON_HEIGHT },
});
