import type { Arrival, ServiceAlert, Watch } from '@buscue/types';

import type { RouteOption } from '../arrivals';
import { createWatch, reduceWatch, type Sighting, type WatchEvent } from '../watch';
import { buildArrival, buildRoute, buildStop, NOW_MS } from './builders';

export function buildWatch(route: Partial<RouteOption> = {}): Watch {
  const option = { ...buildRoute(), excludedDestinations: [], nextArrival: null, ...route };
  return createWatch('watch-0', buildStop(), option, NOW_MS);
}

export function buildSighting(overrides: Partial<Sighting> = {}): Sighting {
  return { code: '720', confidence: 0.9, band: 'certain', isRepeat: false, ...overrides };
}

/** Runs one watch through `reduceWatch` on a clock of its own. Methods return the announcements. */
export function createWatchDriver(watch = buildWatch(), thresholdsMin = [5, 2]) {
  let watchCount = 0;
  const driver = {
    watch,
    thresholdsMin,
    nowMs: NOW_MS,
    snapshot: null as { arrivals: Arrival[]; alerts: ServiceAlert[]; fetchedAtMs: number } | null,

    dispatch(event: WatchEvent) {
      const update = reduceWatch(driver.watch, event);
      driver.watch = update.watch;
      return update.announcements;
    },
    /** Lets `seconds` pass without a new response. */
    wait(seconds: number, failure: 'timeout' | null = null) {
      driver.nowMs += seconds * 1_000;
      watchCount += 1;
      const { nowMs, snapshot } = driver;
      const nextWatchId = `watch-${watchCount}`;
      return driver.dispatch({
        type: 'feed',
        snapshot,
        failure,
        nowMs,
        thresholdsMin: driver.thresholdsMin,
        nextWatchId,
      });
    },
    /** Delivers the response of a refresh 30 s later. */
    refresh(arrivals: Partial<Arrival>[], alerts: ServiceAlert[] = []) {
      const fetchedAtMs = driver.nowMs + 30_000;
      const fetchedAt = new Date(fetchedAtMs).toISOString();
      driver.snapshot = {
        arrivals: arrivals.map((arrival) => buildArrival({ ...arrival, fetchedAt })),
        alerts,
        fetchedAtMs,
      };
      return driver.wait(30);
    },
    failRefresh: () => driver.wait(30, 'timeout'),
    recognise(...sightings: Sighting[]) {
      const { nowMs, snapshot } = driver;
      return driver.dispatch({ type: 'recognition', sightings, snapshot, nowMs });
    },
    keepWaiting: () =>
      driver.dispatch({ type: 'keep-waiting', nowMs: driver.nowMs, nextWatchId: 'watch-next' }),
  };
  return driver;
}

/** Returns a driver whose watch has opened on `arrivals`. */
export function openWatch(...arrivals: Partial<Arrival>[]) {
  const driver = createWatchDriver();
  driver.refresh(arrivals);
  return driver;
}
