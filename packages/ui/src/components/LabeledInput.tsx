import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES, scaleFontSize, TEXT_VARIANTS } from '../theme/typography';
import { ScaledText } from './ScaledText';

export interface LabeledInputProps extends Omit<ComponentPropsWithRef<typeof TextInput>, 'style'> {
  /** Shown above the field, so that it stays visible while typing. */
  label: string;
  /** Default `'lead'`. */
  variant?: 'lead' | 'routeCode';
  /** Icon buttons at the end of the field. */
  children?: ReactNode;
}

export function LabeledInput({ label, variant = 'lead', children, ...rest }: LabeledInputProps) {
  const { palette, textScale, isDark } = useTheme();
  const { size, family } = TEXT_VARIANTS[variant];
  const fontSize = scaleFontSize(size, textScale);
  const actionColor = palette.tones.action.background;
  return (
    <View style={styles.container}>
      <View aria-hidden>
        <ScaledText variant="bodyBold">{label}</ScaledText>
      </View>
      <View style={[styles.field, { backgroundColor: palette.card, borderColor: actionColor }]}>
        <TextInput
          {...rest}
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          selectionColor={actionColor}
          style={[
            styles.input,
            { color: palette.text, fontFamily: FONT_FAMILIES[family], fontSize },
            { flexBasis: 4 * fontSize },
            rest.multiline && { minHeight: 4.5 * fontSize, textAlignVertical: 'top' },
          ]}
        />
        {children && <View style={styles.buttons}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    padding: SPACE.xs + 2,
    borderRadius: RADIUS.button,
    borderWidth: 2,
  },
  input: {
    flexGrow: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.badge,
  },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
});
