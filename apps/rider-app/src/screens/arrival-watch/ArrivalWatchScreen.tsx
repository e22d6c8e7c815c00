import type { Watch } from '@buscue/types';
import { ButtonRow, LabeledButton, NoticeBanner } from '@buscue/ui';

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
import { WatchCard } from './WatchCard';

function ArrivalWatch({ watch }: { watch: Watch }) {
  const { watchController } = useRuntime();
  const navigation = useAppNavigation();
  const feed = useStopFeed(watch.stopId);
  const requiresForeground = useAppStore('watch', (state) => state.requiresForeground);
  useKeepAwake();

  const { stop, routeCode } = watch;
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
      <WatchCard watch={watch} feed={feed} />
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
