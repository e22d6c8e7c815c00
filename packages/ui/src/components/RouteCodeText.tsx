import { StyleSheet, Text } from 'react-native';

import { SPACE } from '../theme/metrics';
import { fitRouteCodeSize, ROUTE_CODE_LINE_HEIGHT } from '../theme/route-code-fit';
import { useTheme } from '../theme/ThemeProvider';
import { ScaledText } from './ScaledText';

/** The screen's margins, and the padding and border of a main card. */
const MAIN_CARD_INSET = 2 * (SPACE.margin + SPACE.lg + 3);

/** The route code face lacks these, and their fallback would be of regular weight. */
const NON_LATIN_LETTER = /(?![A-ɏ])\p{L}/u;

export interface RouteCodeTextProps {
  code: string;
  /** Punctuation that follows the code, at half its size. */
  suffix?: string;
  color: string;
  /** The available width in points. Defaults to the inside of a main card. */
  width?: number;
  /** Default 128. */
  maxSize?: number;
}

/** A route code at the largest size that its length allows. A long one wraps. */
export function RouteCodeText({
  code,
  suffix = '',
  color,
  width,
  maxSize = 128,
}: RouteCodeTextProps) {
  const { screenWidth } = useTheme();
  const fontSize = fitRouteCodeSize(code + suffix, width ?? screenWidth - MAIN_CARD_INSET, maxSize);
  return (
    <ScaledText
      variant="routeCode"
      color={color}
      isCentered
      style={[
        { fontSize, lineHeight: Math.round(fontSize * ROUTE_CODE_LINE_HEIGHT) },
        NON_LATIN_LETTER.test(code) && styles.systemFace,
      ]}
    >
      {code}
      {suffix ? <Text style={{ fontSize: fontSize / 2 }}>{suffix}</Text> : null}
    </ScaledText>
  );
}

const styles = StyleSheet.create({ systemFace: { fontFamily: 'System', fontWeight: '800' } });
