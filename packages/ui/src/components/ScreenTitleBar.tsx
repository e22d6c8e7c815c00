import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type Text } from 'react-native';

import { MIN_TARGET_SIZE, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { ScaledText } from './ScaledText';

export interface ScreenTitleBarProps {
  title: string;
  titleRef?: Ref<Text>;
  /** Shows the back button. */
  onBack?(): void;
  /** A control at the end of the bar. */
  action?: ReactNode;
}

/** With large text the title has the size of body text, so that it fits between two buttons. */
export function ScreenTitleBar({ title, titleRef, onBack, action }: ScreenTitleBarProps) {
  const { isStacked } = useTheme();
  return (
    <View style={[styles.bar, isStacked && styles.stackedBar]}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <ScaledText
        ref={titleRef}
        variant={isStacked ? 'bodyBold' : 'title'}
        role="heading"
        style={styles.title}
      >
        {title}
      </ScaledText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TARGET_SIZE,
  },
  stackedBar: { gap: SPACE.xs + 2 },
  title: { flex: 1 },
});
