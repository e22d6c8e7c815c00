import { formatDistance, type GuidanceView } from '@buscue/core';
import { FigureWithUnit, IconDisc, PulsingView, ScaledText, SPACE, useTheme } from '@buscue/ui';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface GuidanceDialProps {
  view: GuidanceView;
  /** The guidance as one sentence, for screen readers. */
  label: string;
}

function DialContent({ view, label }: GuidanceDialProps) {
  const { isStacked } = useTheme();
  const { height } = useWindowDimensions();
  const size = isStacked ? 140 : Math.round(height * 0.27);

  if (view.kind === 'locating') {
    return (
      <>
        <PulsingView>
          <IconDisc icon="crosshairs-gps" size={size} />
        </PulsingView>
        <ScaledText variant="subtitle" isCentered>
          {label}
        </ScaledText>
      </>
    );
  }
  if (view.kind === 'close') {
    return (
      <>
        <IconDisc icon="bus-stop" tone="sign" size={size} />
        <ScaledText variant="title" isCentered>
          The stop is close
        </ScaledText>
        <ScaledText isCentered>Location cannot place the pole exactly.</ScaledText>
      </>
    );
  }
  const [figure = '', unit] = formatDistance(view.distanceM).split(/\s/u);
  return (
    <>
      <IconDisc
        icon={view.relativeBearingDeg === null ? 'compass-off' : 'arrow-up-bold'}
        tone="sign"
        size={size}
        iconScale={view.relativeBearingDeg === null ? undefined : 0.8}
        rotationDeg={view.relativeBearingDeg ?? 0}
      />
      <View style={styles.reading}>
        <FigureWithUnit figure={figure} unit={unit} />
        <ScaledText variant="title" isCentered>
          {view.clockHour === null ? 'Direction unknown' : `at ${view.clockHour} o’clock`}
        </ScaledText>
      </View>
    </>
  );
}

export function GuidanceDial(props: GuidanceDialProps) {
  return (
    <View accessible aria-label={props.label} style={styles.dial}>
      <DialContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center' },
  dial: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
});
