import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

const HALF_PERIOD_MS = 700;

export interface PulsingViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades decoration in and out to show activity. It holds still under Reduce Motion. */
export function PulsingView({ style, children }: PulsingViewProps) {
  const { reduceMotion } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reduceMotion) return;
    const createFade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: HALF_PERIOD_MS, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([createFade(0.45), createFade(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity, reduceMotion]);

  return (
    <Animated.View aria-hidden style={[style, { opacity }]}>
      {children}
    </Animated.View>
  );
}
