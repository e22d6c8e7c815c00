import { describeWatchStatus, listWatchedArrivals } from '@buscue/core';
import type { Watch } from '@buscue/types';
import {
  ButtonRow,
  LabeledButton,
  NoticeBanner,
  RouteCodeText,
  ScaledText,
  SignCard,
  useTheme,
} from '@buscue/ui';

import { AlertsBanner } from '../../components/AlertsBanner';
import { AppScreen } from '../../components/AppScreen';
import { FavouriteToggle } from '../../components/FavouriteToggle';
import { RecogniseBusButton } from '../../components/RecogniseBusButton';
import { useActiveWatch } from '../../hooks/useActiveWatch';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useStopFeed } from '../../hooks/useStopFeed';
import { useAppNavigation } from '../../navigation/navigation.types';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';
import { KEEP_OPEN_TEXT } from '../../watch/watch-scheduler';
import { WatchStatus } from './WatchStatus';

function ArrivalWatch({ watch }: { watch: Watch }) {
  const { watchController } = useRuntime();
  const navigation = useAppNavigation();
  const { palette } = useTheme();
  const feed = useStopFeed(watch.stopId);
  const requiresForeground = useAppStore('watch', (state) => state.requiresForeground);
  useKeepAwake();

  const { stop, routeCode } = watch;
  const destination =
    listWatchedArrivals(watch, feed.arrivals)[0]?.destination || watch.destination;
  const footer = (
    <>
      <LabeledButton
        label="Stop watching"
        icon="close"
        variant="outline"
        onPress={watchController.stopWatch}
      />
      <RecogniseBusButton />
    </>
  );
  return (
    <AppScreen
      title="Your bus"
      action={<FavouriteToggle stop={stop} routeCode={routeCode} />}
      footer={footer}
      showsWatch
    >
      <SignCard
        label={describeWatchStatus(watch, feed, feed.nowMs)}
        onPress={watchController.repeatStatus}
      >
        <RouteCodeText code={routeCode} color={palette.tones.sign.foreground} />
        {destination ? (
          <ScaledText variant="subtitle" color={palette.signText} isCentered>
            to {destination}
          </ScaledText>
        ) : null}
        <ScaledText color={palette.signSupportingText} isCentered>
          from {stop.name}
        </ScaledText>
      </SignCard>
      <WatchStatus watch={watch} feed={feed} />
      <AlertsBanner feed={feed} stopId={stop.id} routeId={watch.routeId} />
      {requiresForeground && <NoticeBanner icon="cellphone-lock" text={KEEP_OPEN_TEXT} />}
      <ButtonRow
        buttons={[
          { label: 'Show the driver', onPress: () => navigation.navigate('RouteSign') },
          { label: 'Guide me', onPress: () => navigation.navigate('StopGuidance', { stop }) },
        ]}
      />
    </AppScreen>
  );
}

export function ArrivalWatchScreen() {
  const watch = useActiveWatch();
  return watch && <ArrivalWatch watch={watch} />;
}
