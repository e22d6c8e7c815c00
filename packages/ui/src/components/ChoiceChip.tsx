import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { DecorativeIcon } from './DecorativeIcon';
import { ScaledText } from './ScaledText';
import { TouchTarget } from './TouchTarget';

export interface ChoiceChipProps {
  /** What a screen reader says, in whole words. */
  label: string;
  text: string;
  isChecked: boolean;
  onToggle(): void;
}

/** A checkbox in the shape of a button. Two share a line, unless the text is large. */
export function ChoiceChip({ label, text, isChecked, onToggle }: ChoiceChipProps) {
  const { palette, isStacked } = useTheme();
  const { background, foreground } = palette.tones[isChecked ? 'action' : 'tint'];
  return (
    <TouchTarget
      role="checkbox"
      label={label}
      isChecked={isChecked}
      isRepeatable
      onPress={onToggle}
      style={[styles.chip, isStacked && styles.fullWidth, { backgroundColor: background }]}
    >
      <DecorativeIcon
        name={isChecked ? 'check-circle' : 'checkbox-blank-circle-outline'}
        color={foreground}
      />
      <ScaledText variant="heading" color={foreground}>
        {text}
      </ScaledText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACE.sm,
    flexBasis: '45%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  fullWidth: { flexBasis: '100%' },
});
