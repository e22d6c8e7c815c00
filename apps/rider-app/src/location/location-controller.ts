import { getErrorKind, getNearbyStopsQuery } from '@buscue/api-client/queries';
import {
  getDistanceM,
  isAccurateFix,
  shouldRecomputeNearestStop,
  STOP_AREA_RADIUS_M,
} from '@buscue/core';
import type { LocationFix } from '@buscue/types';

import type { Unsubscribe } from '../device/device.types';
import type { ControllerContext } from '../runtime/controller-context';
import { UNLOCATED_STATE, type LocationProblem, type NearbyStops } from '../store/location.store';
import type { StopSelector } from './stop-selector';

const RECOVERY_DELAY_MS = 30_000;
/** After this long in the background the rider may be anywhere, and the last fix is dropped. */
const MAX_PAUSE_MS = 120_000;

export interface LocationController {
  /** Follows the rider's position while the app is in the foreground. */
  start(): Unsubscribe;
  /** Starts again after a failure of the position or of the nearby stops. */
  retry(): void;
  /** Records that a position subscription has failed, with the cause where one can be found. */
  reportFailure(): void;
}

export function createLocationController(
  { services, stores, queryClient }: ControllerContext,
  stopSelector: StopSelector,
  onFix: (fix: LocationFix) => void,
): LocationController {
  /** Aborted when tracking stops, so that its pending results are discarded. */
  let tracking: AbortController | null = null;
  let recoveryTimer: ReturnType<typeof setTimeout> | undefined;
  let pausedAtMs = Date.now();

  function scheduleRecovery() {
    clearTimeout(recoveryTimer);
    if (tracking) recoveryTimer = setTimeout(restartTracking, RECOVERY_DELAY_MS);
  }

  function setProblem(problem: LocationProblem) {
    stores.location.setState({ problem, ...UNLOCATED_STATE });
    if (problem === 'off' || problem === 'failed') scheduleRecovery();
  }

  async function fetchNearbyStops(anchor: LocationFix): Promise<NearbyStops> {
    try {
      const query = getNearbyStopsQuery(services.arrivalSource, anchor);
      return { status: 'loaded', stops: await queryClient.fetchQuery(query) };
    } catch (error) {
      return { status: getErrorKind(error) === 'out-of-area' ? 'out-of-area' : 'failed' };
    }
  }

  async function loadNearbyStops(anchor: LocationFix) {
    const previousAnchor = stores.location.getState().anchor;
    const hasLeftArea = previousAnchor && getDistanceM(previousAnchor, anchor) > STOP_AREA_RADIUS_M;
    stores.location.setState(hasLeftArea ? { anchor, nearby: UNLOCATED_STATE.nearby } : { anchor });
    const nearby = await fetchNearbyStops(anchor);
    if (stores.location.getState().anchor !== anchor) return;
    stores.location.setState({ nearby });
    stopSelector.selectNearestStop();
    if (nearby.status === 'failed') scheduleRecovery();
  }

  function handleFix(fix: LocationFix) {
    const { anchor, fix: previousFix } = stores.location.getState();
    const hasMoved = shouldRecomputeNearestStop(anchor, fix);
    const isBestFix = hasMoved || isAccurateFix(fix) || !previousFix || !isAccurateFix(previousFix);
    stores.location.setState({ problem: null, fix: isBestFix ? fix : previousFix });
    if (hasMoved) void loadNearbyStops(fix);
    stopSelector.checkChosenStop(fix);
    onFix(fix);
  }

  function readAvailability() {
    return services.location.getAvailability().catch(() => 'failed' as const);
  }

  async function reportFailure() {
    const failedTracking = tracking;
    const availability = await readAvailability();
    if (tracking !== failedTracking) return;
    setProblem(availability === 'precise' ? 'failed' : availability);
  }

  async function trackPosition(signal: AbortSignal) {
    const permission = stores.device.getState().permissions.location;
    if (permission !== 'granted') return setProblem(permission);
    const availability = await readAvailability();
    if (signal.aborted) return;
    if (availability !== 'precise') return setProblem(availability);

    const { problem, fix, nearby } = stores.location.getState();
    // Only a fix ends a failure, or each automatic retry would announce it again.
    if (problem !== 'failed') stores.location.setState({ problem: null });
    if (fix && nearby.status === 'failed') void loadNearbyStops(fix);
    const unsubscribe = services.location.watchPosition('nearby', handleFix, reportFailure);
    signal.addEventListener('abort', unsubscribe);
  }

  function stopTracking() {
    if (tracking) pausedAtMs = Date.now();
    tracking?.abort();
    tracking = null;
    clearTimeout(recoveryTimer);
  }

  function restartTracking() {
    stopTracking();
    if (!stores.device.getState().isForeground) return;
    if (Date.now() - pausedAtMs > MAX_PAUSE_MS) stores.location.setState(UNLOCATED_STATE);
    tracking = new AbortController();
    void trackPosition(tracking.signal);
  }

  return {
    start() {
      restartTracking();
      const unsubscribe = stores.device.subscribe((device, previous) => {
        const hasChanged =
          device.isForeground !== previous.isForeground ||
          device.permissions.location !== previous.permissions.location ||
          (device.isConnected && !previous.isConnected);
        if (hasChanged) restartTracking();
      });
      return () => {
        unsubscribe();
        stopTracking();
      };
    },
    reportFailure,
    retry() {
      stores.location.setState({ problem: null, ...UNLOCATED_STATE });
      restartTracking();
    },
  };
}
