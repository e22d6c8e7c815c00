import { CAMERA_HINT_TEXT } from '@buscue/core';
import type { BusRecognizer } from '@buscue/types';
import { NoticeBanner, RADIUS, ScreenLayout, useTheme } from '@buscue/ui';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaptionBanner } from '../../components/CaptionBanner';
import { MatchActions } from '../../components/MatchActions';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { useScreenExit } from '../../navigation/useScreenExit';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';
import { ResultPanel } from './ResultPanel';
import { RECOGNITION_UNAVAILABLE_TEXT, type ScanState } from './scan-session';
import { ScannerHeader } from './ScannerHeader';
import { useScanner } from './useScanner';

const OPENING_TEXT =
  'Hold phone upright at chest height, facing the road. Stay back from the kerb.';

interface ScannerProps {
  recognizer: BusRecognizer;
  onCameraFailure(): void;
}

function ScanGuidance({ scan }: { scan: ScanState }) {
  if (scan.isUnavailable)
    return <NoticeBanner icon="wifi-off" text={RECOGNITION_UNAVAILABLE_TEXT} />;
  if (scan.hint) return <NoticeBanner icon="alert-circle" text={CAMERA_HINT_TEXT[scan.hint]} />;
  if (scan.report) return null;
  return <NoticeBanner tone="overlay" icon="line-scan" text="Scanning" detail={OPENING_TEXT} />;
}

export function Scanner({ recognizer, onCameraFailure }: ScannerProps) {
  const { Preview } = useRuntime().services.camera;
  const { palette, isStacked } = useTheme();
  const watch = useAppStore('watch', (state) => state.watch);
  const { scan, hasMatch, isCameraOn, handleCameraReady } = useScanner(recognizer, onCameraFailure);
  const { top } = useSafeAreaInsets();
  const exitScreen = useScreenExit();
  useKeepAwake();
  useScreenAnnouncement(OPENING_TEXT);

  const { overlay, sign } = palette.tones;
  const background = (
    <View style={[styles.fill, { backgroundColor: overlay.background }]}>
      {isCameraOn && <Preview onReady={handleCameraReady} onError={onCameraFailure} />}
      <View style={[styles.statusBarScrim, { height: top, backgroundColor: palette.backdrop }]} />
    </View>
  );
  // At large text sizes the result needs the whole screen.
  const hasGuideFrame = !hasMatch && !(isStacked && scan.report);
  return (
    <ScreenLayout
      background={background}
      footer={hasMatch && <MatchActions isOverlay />}
      onEscape={exitScreen}
    >
      <StatusBar style="light" />
      <ScannerHeader watch={watch} onExit={exitScreen} />
      {hasGuideFrame && <View style={[styles.guideFrame, { borderColor: sign.foreground }]} />}
      {scan.report && (
        <View style={hasMatch && styles.centered}>
          <ResultPanel report={scan.report} />
        </View>
      )}
      {!hasMatch && (
        <>
          <ScanGuidance scan={scan} />
          <CaptionBanner showsWatch={false} />
        </>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The status bar's white icons would vanish against a bright sky.
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  guideFrame: { flexGrow: 1, minHeight: 120, borderRadius: RADIUS.card, borderWidth: 4 },
});
