import { useState, type ComponentPropsWithRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES, scaleFontSize, TEXT_VARIANTS } from '../theme/typography';
import { DecorativeIcon, type IconName } from './DecorativeIcon';
import { ScaledText } from './ScaledText';

/** On a narrower screen, in points at 100% text, a placeholder would be cut off. */
const MIN_PLACEHOLDER_SCREEN_WIDTH = 375;

export interface LabeledInputProps extends Omit<ComponentPropsWithRef<typeof TextInput>, 'style'> {
  /** The placeholder of a one-line field where it fits; shown above the field otherwise. */
  label: string;
  /** Precedes the text where there is room. */
  icon?: IconName;
  /** Default `'lead'`. */
  variant?: 'lead' | 'routeCode';
  /** Returns the icon buttons at the end of the field. */
  renderButtons?(isFocused: boolean): ReactNode;
}

export function LabeledInput(props: LabeledInputProps) {
  const { label, icon, variant = 'lead', renderButtons, ...rest } = props;
  const { palette, textScale, screenWidth, isDark, isStacked } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const hasPlaceholder = !rest.multiline && screenWidth / textScale >= MIN_PLACEHOLDER_SCREEN_WIDTH;
  const { size, family } = TEXT_VARIANTS[rest.value ? variant : 'lead'];
  const fontSize = scaleFontSize(size, textScale);
  const actionColor = palette.tones.action.background;
  const fieldColors = {
    backgroundColor: palette.card,
    borderColor: isFocused ? actionColor : palette.outline,
    boxShadow: isFocused ? `0 0 0 2px ${actionColor}` : undefined,
  };
  return (
    <View style={styles.container}>
      {!hasPlaceholder && (
        <View aria-hidden>
          <ScaledText variant="bodyBold">{label}</ScaledText>
        </View>
      )}
      <View style={[styles.field, fieldColors]}>
        {icon && !isStacked && <DecorativeIcon name={icon} color={palette.text} />}
        <TextInput
          {...rest}
          aria-label={label}
          placeholder={hasPlaceholder ? label : undefined}
          placeholderTextColor={palette.supportingText}
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          selectionColor={actionColor}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { color: palette.text, fontFamily: FONT_FAMILIES[family], fontSize },
            rest.multiline && styles.multiline,
          ]}
        />
        {renderButtons?.(isFocused)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.xs + 2,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.button,
    borderWidth: 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACE.xs,
  },
  multiline: { minHeight: 160, textAlignVertical: 'top' },
});
