import { formatSpokenRouteCode } from '@buscue/core';
import type { Watch } from '@buscue/types';
import {
  IconButton,
  LabeledButton,
  MIN_TARGET_SIZE,
  RADIUS,
  RouteCodeText,
  ScaledText,
  SPACE,
  useTheme,
} from '@buscue/ui';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useTitleFocus } from '../../hooks/useTitleFocus';

/** The screen's margins, the exit button and the title's padding. */
const TITLE_INSET = 2 * (SPACE.margin + SPACE.md) + MIN_TARGET_SIZE + SPACE.sm;

interface ScannerHeaderProps {
  watch: Watch | null;
  onExit(): void;
}

export function ScannerHeader({ watch, onExit }: ScannerHeaderProps) {
  const { palette, screenWidth, isStacked } = useTheme();
  const { overlay, sign } = palette.tones;
  const titleRef = useTitleFocus(useIsFocused());
  return (
    <View style={styles.header}>
      {isStacked ? (
        <IconButton label="Exit" icon="close" onPress={onExit} />
      ) : (
        <LabeledButton label="Exit" icon="close" variant="overlay" isCompact onPress={onExit} />
      )}
      <View style={[styles.title, { backgroundColor: overlay.background }]}>
        <ScaledText
          ref={titleRef}
          role="heading"
          aria-label={watch ? `Looking for ${formatSpokenRouteCode(watch.routeCode)}` : undefined}
          variant={isStacked ? 'supportingBold' : 'bodyBold'}
          color={overlay.foreground}
        >
          {watch ? 'Looking for ' : 'Reading bus numbers'}
          {watch && (
            <RouteCodeText
              code={watch.routeCode}
              color={sign.foreground}
              width={screenWidth - TITLE_INSET}
              maxSize={isStacked ? 40 : 26}
            />
          )}
        </ScaledText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  title: {
    justifyContent: 'center',
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
});
