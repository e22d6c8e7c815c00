import { Children, type ComponentPropsWithRef } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { fitFontSize, FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from '../theme/typography';

export interface ScaledTextProps extends ComponentPropsWithRef<typeof Text> {
  /** Default `'body'`. */
  variant?: TextVariant;
  /** Defaults to the palette's text colour, or its supporting colour for regular-weight text. */
  color?: string;
  isCentered?: boolean;
}

/** All text of the app. The theme's scale already includes the system's font scale. */
export function ScaledText({
  variant = 'body',
  color,
  isCentered,
  style,
  ...rest
}: ScaledTextProps) {
  const { palette, textScale, screenWidth } = useTheme();
  const { size, family } = TEXT_VARIANTS[variant];
  const text = Children.toArray(rest.children)
    .filter((child) => typeof child === 'string')
    .join('');
  const fontSize = fitFontSize(text, size, textScale, screenWidth);
  return (
    <Text
      {...rest}
      allowFontScaling={false}
      style={[
        styles.text,
        {
          color: color ?? (family === 'regular' ? palette.supportingText : palette.text),
          fontFamily: FONT_FAMILIES[family],
          fontSize,
          lineHeight: Math.round(fontSize * (fontSize > 30 ? 1.25 : 1.35)),
        },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
