import { formatSpokenRouteCode } from '@buscue/core';
import type { Watch } from '@buscue/types';
import {
  LabeledButton,
  RouteCodeText,
  ScaledText,
  ScreenLayout,
  SPACE,
  useTheme,
} from '@buscue/ui';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CaptionBanner } from '../../components/CaptionBanner';
import { useActiveWatch } from '../../hooks/useActiveWatch';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { useStopFeed } from '../../hooks/useStopFeed';
import { useTitleFocus } from '../../hooks/useTitleFocus';
import { useScreenExit } from '../../navigation/useScreenExit';
import { formatWatchHeadline } from '../../watch/watch-headline';

const INSTRUCTION = 'Hold the phone upright, screen towards the bus';

function RouteSign({ watch }: { watch: Watch }) {
  const { palette } = useTheme();
  const feed = useStopFeed(watch.stopId);
  const titleRef = useTitleFocus(useIsFocused());
  const exitScreen = useScreenExit();
  const { width, height } = useWindowDimensions();
  useKeepAwake();
  useScreenAnnouncement(`Showing ${formatSpokenRouteCode(watch.routeCode)}. ${INSTRUCTION}`);

  const { background, foreground } = palette.tones.sign;
  return (
    <ScreenLayout
      background={<View style={[styles.fill, { backgroundColor: background }]} />}
      footer={<LabeledButton label="Done" variant="overlay" onPress={exitScreen} />}
      onEscape={exitScreen}
    >
      <StatusBar style="light" />
      <ScaledText
        ref={titleRef}
        role="heading"
        variant="heading"
        color={palette.signText}
        isCentered
      >
        Show the driver
      </ScaledText>
      <CaptionBanner showsWatch />
      <View
        accessible
        aria-label={`Bus ${formatSpokenRouteCode(watch.routeCode)}`}
        style={styles.sign}
      >
        <RouteCodeText
          code={watch.routeCode}
          color={foreground}
          width={width}
          maxSize={height / 2}
        />
      </View>
      <ScaledText variant="subtitle" color={palette.signText} isCentered>
        {formatWatchHeadline(watch, feed)}
      </ScaledText>
      <ScaledText color={palette.signSupportingText} isCentered>
        {INSTRUCTION}
      </ScaledText>
    </ScreenLayout>
  );
}

export function RouteSignScreen() {
  const watch = useActiveWatch();
  return watch && <RouteSign watch={watch} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sign: { flexGrow: 1, justifyContent: 'center', marginHorizontal: -SPACE.margin },
});
