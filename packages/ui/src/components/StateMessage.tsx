import { joinSentences } from '@buscue/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '../theme/colors';
import { SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { ContentCard } from './ContentCard';
import type { IconName } from './DecorativeIcon';
import { IconDisc } from './IconDisc';
import { ScaledText } from './ScaledText';

export interface StateContent {
  icon: IconName;
  title: string;
  /** Gives the cause, or says what to do next. */
  description: string;
  /** Default `'tint'`. */
  tone?: ToneName;
}

export interface StateMessageProps extends StateContent {
  /** Buttons that resolve the state. */
  children?: ReactNode;
}

/** An empty, denied or failed state, in place of the content. */
export function StateMessage({ icon, title, description, tone, children }: StateMessageProps) {
  const isCentered = !useTheme().isStacked;
  return (
    <ContentCard>
      <View
        accessible
        aria-label={joinSentences(title, description)}
        style={[styles.message, isCentered && styles.centered]}
      >
        <IconDisc icon={icon} tone={tone} size={64} />
        <ScaledText variant="subtitle" isCentered={isCentered}>
          {title}
        </ScaledText>
        <ScaledText isCentered={isCentered}>{description}</ScaledText>
      </View>
      {children}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACE.sm, paddingVertical: SPACE.xs },
  centered: { alignItems: 'center' },
});
