import { applyConnectionState, getFeedState } from '@buscue/api-client/queries';
import {
  buildRecognitionReport,
  createWatch,
  describeWatchStatus,
  formatSpokenRouteCode,
  reduceWatch,
  type RecognitionReport,
  type RouteOption,
  type Sighting,
  type WatchEvent,
} from '@buscue/core';
import type { Stop, Watch } from '@buscue/types';
import { replaceEqualDeep } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import type { Unsubscribe } from '../device/device.types';
import type { ControllerContext } from '../runtime/controller-context';
import { startWatchScheduler, type WatchTicker } from './watch-scheduler';

export interface WatchController extends WatchTicker {
  start(): Unsubscribe;
  /** Replaces any other watch. Choosing the watched route again repeats its status. */
  startWatch(stop: Stop, route: RouteOption): void;
  stopWatch(): void;
  boardBus(): void;
  keepWaiting(): void;
  repeatStatus(): void;
  /** Announces the sightings of one frame, with or without a watch. */
  reportSightings(sightings: readonly Sighting[]): RecognitionReport | null;
}

function isWatching(watch: Watch, stop: Stop, route: RouteOption): boolean {
  return (
    watch.stopId === stop.id &&
    watch.routeId === route.id &&
    watch.destination === route.destination
  );
}

/** Feeds events to `reduceWatch` and plays its announcements. It runs outside React. */
export function createWatchController(context: ControllerContext): WatchController {
  const { stores, arrivalsFeed, announcer } = context;
  const getWatch = () => stores.watch.getState().watch;

  function readFeed(watch: Watch) {
    return getFeedState(arrivalsFeed.getQueryState(watch.stopId), Date.now());
  }

  function cancelWatchAnnouncements() {
    announcer.cancel('match', 'arriving', 'watch', 'alert', 'status');
  }

  function dispatch(event: WatchEvent) {
    const watch = getWatch();
    if (!watch) return;
    const update = reduceWatch(watch, event);
    const hasEnded = update.watch.state === 'ended';
    if (hasEnded) cancelWatchAnnouncements();
    announcer.enqueue(...update.announcements);
    // Most events change nothing; an unchanged watch causes no render and no write.
    const nextWatch = replaceEqualDeep(watch, update.watch);
    if (hasEnded) stores.watch.setState({ watch: null, requiresForeground: false });
    else if (nextWatch !== watch) stores.watch.setState({ watch: nextWatch });
  }

  function dispatchFeedState() {
    const watch = getWatch();
    if (!watch) return;
    const { thresholdsMin } = stores.settings.getState();
    const nowMs = Date.now();
    dispatch({ type: 'feed', ...readFeed(watch), nowMs, thresholdsMin, nextWatchId: createUuid() });
  }

  async function refreshArrivals() {
    const watch = getWatch();
    if (!watch) return;
    const refresh = arrivalsFeed.refresh(watch.stopId);
    dispatchFeedState();
    await refresh;
    dispatchFeedState();
  }

  function repeatStatus() {
    const watch = getWatch();
    if (!watch) return;
    const feed = applyConnectionState(readFeed(watch), stores.device.getState().isConnected);
    const text = describeWatchStatus(watch, feed, Date.now());
    announcer.enqueue({ kind: 'status', text });
  }

  function startWatch(stop: Stop, route: RouteOption) {
    const previous = getWatch();
    if (previous && previous.state !== 'confirmed' && isWatching(previous, stop, route)) {
      return repeatStatus();
    }
    stores.caption.setState({ caption: null });
    dispatch({ type: 'stop' });
    stores.watch.setState({
      watch: createWatch(createUuid(), { ...stop, distanceM: null }, route, Date.now()),
    });
    // A rider who stands still may get no further fix at the stop.
    const { fix } = stores.location.getState();
    if (fix) dispatch({ type: 'location', fix });
    if (getWatch()?.feedStatus === 'pending') {
      announcer.enqueue({ kind: 'screen', text: `Checking ${formatSpokenRouteCode(route.code)}` });
    }
  }

  function reportSightings(sightings: readonly Sighting[]) {
    const watch = getWatch();
    const snapshot = watch && readFeed(watch).snapshot;
    const nowMs = Date.now();
    const report = buildRecognitionReport(sightings, watch, snapshot, nowMs);
    if (watch) dispatch({ type: 'recognition', sightings, snapshot, nowMs });
    else if (report?.announcement) announcer.enqueue(report.announcement);
    return report;
  }

  const controller: WatchController = {
    start() {
      const restored = getWatch();
      if (restored) {
        const text = `Still watching ${formatSpokenRouteCode(restored.routeCode)}`;
        announcer.enqueue({ kind: 'notice', text });
      }
      return startWatchScheduler(context, controller);
    },
    refreshArrivals,
    reportFix: (fix) => dispatch({ type: 'location', fix }),
    startWatch,
    stopWatch: () => dispatch({ type: 'stop' }),
    boardBus: () => dispatch({ type: 'board' }),
    keepWaiting() {
      cancelWatchAnnouncements();
      dispatch({ type: 'keep-waiting', nowMs: Date.now(), nextWatchId: createUuid() });
    },
    repeatStatus,
    reportSightings,
  };
  return controller;
}
