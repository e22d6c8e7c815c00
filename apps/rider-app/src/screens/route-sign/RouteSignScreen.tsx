import { describeWatchStatus, formatSpokenRouteCode } from '@buscue/core';
import type { Watch } from '@buscue/types';
import {
  fitRouteSign,
  FullScreenCode,
  LabeledButton,
  ScaledText,
  ScreenLayout,
  SPACE,
  useTheme,
} from '@buscue/ui';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaptionBanner } from '../../components/CaptionBanner';
import { useActiveWatch } from '../../hooks/useActiveWatch';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { useStopFeed } from '../../hooks/useStopFeed';
import { useTitleFocus } from '../../hooks/useTitleFocus';
import { useScreenExit } from '../../navigation/useScreenExit';
import { formatWatchHeadline } from '../../watch/watch-headline';

const UPRIGHT_INSTRUCTION = 'Hold the phone upright, screen towards the bus';
/** The rider is behind the screen, so the driver's left is the rider's right. */
const SIDEWAYS_INSTRUCTION =
  'Hold the phone sideways, its top to your right, screen towards the bus';

/** The heading, the instruction and the button. With large text the last two scroll instead. */
const CONTROLS_HEIGHT = 212;
const STACKED_CONTROLS_HEIGHT = 76;

function useSignSize() {
  const { isStacked } = useTheme();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const controlsHeight = isStacked ? STACKED_CONTROLS_HEIGHT : CONTROLS_HEIGHT;
  return { width, height: height - top - bottom - controlsHeight };
}

function RouteSign({ watch }: { watch: Watch }) {
  const { palette, isStacked } = useTheme();
  const feed = useStopFeed(watch.stopId);
  const titleRef = useTitleFocus(useIsFocused());
  const exitScreen = useScreenExit();
  const size = useSignSize();
  const fit = fitRouteSign(watch.routeCode, size.width, size.height);
  const instruction = fit.isSideways ? SIDEWAYS_INSTRUCTION : UPRIGHT_INSTRUCTION;
  const spokenCode = formatSpokenRouteCode(watch.routeCode);
  useKeepAwake();
  useScreenAnnouncement(`Showing ${spokenCode}. ${instruction}`);

  const headline = (
    <ScaledText
      aria-label={describeWatchStatus(watch, feed, feed.nowMs)}
      variant="heading"
      color={palette.signText}
    >
      {formatWatchHeadline(watch, feed)}
    </ScaledText>
  );
  return (
    <ScreenLayout
      background={
        <View style={[styles.fill, { backgroundColor: palette.tones.sign.background }]} />
      }
      footer={<LabeledButton label="Done" variant="overlay" onPress={exitScreen} />}
      onEscape={exitScreen}
    >
      <StatusBar style="light" />
      <View style={styles.header}>
        <ScaledText
          ref={titleRef}
          role="heading"
          variant={isStacked ? 'supportingBold' : 'heading'}
          color={palette.signSupportingText}
        >
          Show the driver
        </ScaledText>
        {!isStacked && headline}
      </View>
      <FullScreenCode code={watch.routeCode} label={`Bus ${spokenCode}`} fit={fit} {...size} />
      {isStacked && headline}
      <CaptionBanner showsWatch />
      <ScaledText variant="supporting" color={palette.signSupportingText} isCentered={!isStacked}>
        {instruction}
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
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
