import { describeWatchStatus, formatSpokenStop } from '@buscue/core';
import type { Watch } from '@buscue/types';
import {
  DecorativeIcon,
  RouteCodeText,
  ScaledText,
  SignCard,
  SPACE,
  TouchTarget,
  useTheme,
} from '@buscue/ui';
import { StyleSheet, View } from 'react-native';

import { useStopFeed } from '../../hooks/useStopFeed';
import { useAppNavigation } from '../../navigation/navigation.types';
import { formatWatchHeadline } from '../../watch/watch-headline';

const CODE_SIZE = 56;

/** The running watch, as Home's main card. */
export function WatchSummaryCard({ watch }: { watch: Watch }) {
  const navigation = useAppNavigation();
  const { palette, isStacked } = useTheme();
  const feed = useStopFeed(watch.stopId);
  return (
    <TouchTarget
      label={`Watching. ${describeWatchStatus(watch, feed, feed.nowMs)}`}
      detail={`From ${formatSpokenStop(watch.stop)}`}
      onPress={() => navigation.navigate('ArrivalWatch')}
    >
      <SignCard style={styles.row}>
        <View style={styles.content}>
          <RouteCodeText
            code={watch.routeCode}
            color={palette.tones.sign.foreground}
            maxSize={CODE_SIZE}
          />
          <View style={[styles.text, isStacked && styles.fullWidth]}>
            <ScaledText variant="subtitle" color={palette.signText}>
              {formatWatchHeadline(watch, feed)}
            </ScaledText>
            <ScaledText variant="supporting" color={palette.signSupportingText}>
              Watching from {watch.stop.name}
            </ScaledText>
          </View>
        </View>
        {!isStacked && <DecorativeIcon name="chevron-right" color={palette.signText} />}
      </SignCard>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.lg,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  fullWidth: { flexBasis: '100%' },
});
