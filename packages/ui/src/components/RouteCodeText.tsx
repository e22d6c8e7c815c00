import { Text, useWindowDimensions } from 'react-native';

import { SPACE } from '../theme/metrics';
import { fitRouteCodeSize } from '../theme/typography';
import { ScaledText } from './ScaledText';

/** The screen's margins, and the padding and border of a main card. */
const MAIN_CARD_INSET = 2 * (SPACE.margin + SPACE.lg + 3);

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
  const window = useWindowDimensions();
  const fontSize = fitRouteCodeSize(
    code + suffix,
    width ?? window.width - MAIN_CARD_INSET,
    maxSize,
  );
  return (
    <ScaledText
      variant="routeCode"
      color={color}
      isCentered
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.15) }}
    >
      {code}
      {suffix ? <Text style={{ fontSize: fontSize / 2 }}>{suffix}</Text> : null}
    </ScaledText>
  );
}
