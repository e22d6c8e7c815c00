import {
  ARRIVALS_UNAVAILABLE_TEXT,
  formatSnapshotAge,
  getRouteOptionKey,
  joinSentences,
  listComingOptions,
  type RouteOption,
} from '@buscue/core';
import type { Stop } from '@buscue/types';
import { ListSection } from '@buscue/ui';

import { AlertsBanner } from '../../components/AlertsBanner';
import { EmptyFeedMessage } from '../../components/EmptyFeedMessage';
import { FeedAgeBanner } from '../../components/FeedAgeBanner';
import { RouteRow } from '../../components/RouteRow';
import { useRouteOptions } from '../../hooks/useRouteOptions';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { useStableOrder } from '../../hooks/useStableOrder';
import type { StopFeed } from '../../hooks/useStopFeed';
import { useAppNavigation } from '../../navigation/navigation.types';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';
import { findFavourite } from '../../store/favourites.store';
import { SavedBusesSection } from './SavedBusesSection';

/** Choose Bus lists the rest. More would put the main buttons many swipes away. */
const MAX_OTHER_BUS_COUNT = 5;

function describeOutage({ snapshot, failure, nowMs }: StopFeed): string | null {
  if (!failure) return null;
  const age = snapshot && formatSnapshotAge(snapshot, true, nowMs).spoken;
  return joinSentences(ARRIVALS_UNAVAILABLE_TEXT, age);
}

/** The stop's alerts, its saved buses, and the other buses that are coming. */
export function StopBoard({ stop }: { stop: Stop }) {
  const { watchController } = useRuntime();
  const navigation = useAppNavigation();
  const routes = useRouteOptions(stop.id);
  const { feed, options } = routes;
  const favourites = useAppStore('favourites', (state) => state.favourites);
  const isWatching = useAppStore('watch', ({ watch }) => watch !== null);
  // A watch announces an outage itself.
  useScreenAnnouncement(isWatching ? null : describeOutage(feed), {
    key: 'outage',
    kind: 'notice',
  });

  const unsavedOptions = options.filter(({ code }) => !findFavourite(favourites, stop.id, code));
  const otherOptions = useStableOrder(
    listComingOptions(unsavedOptions).slice(0, MAX_OTHER_BUS_COUNT),
    getRouteOptionKey,
  );

  function watchRoute(option: RouteOption) {
    navigation.navigate('ArrivalWatch');
    watchController.startWatch(stop, option);
  }

  return (
    <>
      <AlertsBanner feed={feed} stopId={stop.id} routeId={null} />
      {feed.arrivals.length > 0 && <FeedAgeBanner feed={feed} />}
      <SavedBusesSection stop={stop} routes={routes} onSelect={watchRoute} />
      {otherOptions.length > 0 && (
        <ListSection title="Also coming">
          {otherOptions.map((option) => (
            <RouteRow
              key={getRouteOptionKey(option)}
              option={option}
              feed={feed}
              onPress={() => watchRoute(option)}
            />
          ))}
        </ListSection>
      )}
      {feed.arrivals.length === 0 && <EmptyFeedMessage feed={feed} />}
    </>
  );
}
