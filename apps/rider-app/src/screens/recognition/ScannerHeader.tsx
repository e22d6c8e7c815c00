import { formatSpokenRouteCode } from '@buscue/core';
import type { Watch } from '@buscue/types';
import { LabeledButton, RADIUS, ScaledText, SPACE, useTheme } from '@buscue/ui';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useTitleFocus } from '../../hooks/useTitleFocus';

interface ScannerHeaderProps {
  watch: Watch | null;
  onExit(): void;
}

export function ScannerHeader({ watch, onExit }: ScannerHeaderProps) {
  const { overlay, sign } = useTheme().palette.tones;
  const titleRef = useTitleFocus(useIsFocused());
  return (
    <View style={styles.header}>
      <LabeledButton label="Exit" icon="close" variant="overlay" isCompact onPress={onExit} />
      <View style={[styles.title, { backgroundColor: overlay.background }]}>
        <ScaledText
          ref={titleRef}
          role="heading"
          aria-label={watch ? `Looking for ${formatSpokenRouteCode(watch.routeCode)}` : undefined}
          variant="bodyBold"
          color={overlay.foreground}
        >
          {watch ? 'Looking for ' : 'Reading bus numbers'}
          {watch && (
            <ScaledText variant="routeCode" color={sign.foreground}>
              {watch.routeCode}
            </ScaledText>
          )}
        </ScaledText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  title: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
});
