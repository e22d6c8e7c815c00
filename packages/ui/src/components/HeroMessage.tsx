import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type Text } from 'react-native';

import { SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { IconDisc } from './IconDisc';
import { ScaledText } from './ScaledText';
import type { StateContent } from './StateMessage';

export interface HeroMessageProps extends StateContent {
  titleRef?: Ref<Text>;
}

/** A picture, a heading and a paragraph. Large text keeps a left edge that the eye can return to. */
export function HeroMessage({ icon, title, description, tone, titleRef }: HeroMessageProps) {
  const { isStacked } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.hero, !isStacked && styles.centered]}>
      <IconDisc icon={icon} tone={tone} size={isStacked ? 96 : Math.round(height * 0.22)} />
      <ScaledText
        ref={titleRef}
        variant="title"
        role="heading"
        isCentered={!isStacked}
        style={styles.title}
      >
        {title}
      </ScaledText>
      <ScaledText variant="lead" isCentered={!isStacked}>
        {description}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md },
  centered: { alignItems: 'center' },
  title: { marginTop: SPACE.md },
});
