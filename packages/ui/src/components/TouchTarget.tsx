import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

export interface TouchTargetProps {
  /** What a screen reader says, in whole words. */
  label: string;
  /** Further facts, read after the label. Unlike a hint, a rider cannot have turned it off. */
  detail?: string;
  /** Default `'button'`. */
  role?: 'button' | 'switch' | 'checkbox';
  /** The state of a switch or checkbox. */
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Accepts presses in quick succession, as a stepper must. Default `false`. */
  isRepeatable?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: one labelled element of at least 56 pt that shows when pressed. */
export function TouchTarget({
  label,
  detail,
  role = 'button',
  isChecked,
  isDisabled = false,
  isRepeatable = false,
  onPress,
  style,
  children,
}: TouchTargetProps) {
  const { acceptPress, reduceMotion } = useTheme();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      aria-valuetext={detail || undefined}
      disabled={isDisabled}
      onPress={() => {
        if (isRepeatable || acceptPress()) onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !reduceMotion && styles.pressedScale,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.75 },
  pressedScale: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.35 },
});
