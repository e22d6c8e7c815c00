import { StyleSheet, View } from 'react-native';

import type { RouteSignFit } from '../theme/route-code-fit';
import { useTheme } from '../theme/ThemeProvider';
import { RouteCodeText } from './RouteCodeText';

export interface FullScreenCodeProps {
  code: string;
  /** What a screen reader says, in whole words. */
  label: string;
  width: number;
  height: number;
  /** The result of `fitRouteSign` for `code`, `width` and `height`. */
  fit: RouteSignFit;
}

/** A route code that fills a box. Sideways, it reads with the phone's top to the viewer's left. */
export function FullScreenCode({ code, label, width, height, fit }: FullScreenCodeProps) {
  const { foreground } = useTheme().palette.tones.sign;
  const lineWidth = fit.isSideways ? height : width;
  return (
    <View accessible aria-label={label} style={[styles.box, { width, height }]}>
      <View style={[{ width: lineWidth }, fit.isSideways && styles.sideways]}>
        <RouteCodeText code={code} color={foreground} width={lineWidth} maxSize={fit.fontSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  sideways: { transform: [{ rotate: '90deg' }] },
});
