import type { LocationFix } from '@buscue/types';

import type { Unsubscribe } from '../device/device.types';
import type { ControllerContext } from '../runtime/controller-context';

const TICK_INTERVAL_MS = 1_000;
/** The task can deliver a cached fix, or repeat its last one. */
const MAX_FIX_AGE_MS = 30_000;

export const KEEP_OPEN_TEXT =
  'Keep BusCue open. It cannot announce your bus with the screen locked';

export interface WatchTicker {
  refreshArrivals(): Promise<void>;
  reportFix(fix: LocationFix): void;
}

/** Drives `ticker` while a watch exists: by a timer, and by the location task in the background. */
export function startWatchScheduler(
  { services, stores, announcer }: ControllerContext,
  ticker: WatchTicker,
): Unsubscribe {
  let interval: ReturnType<typeof setInterval> | undefined;

  /** Android runs timers in the background only until this promise settles. */
  async function handleBackgroundTick(fix: LocationFix) {
    if (Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS) ticker.reportFix(fix);
    await ticker.refreshArrivals();
    await announcer.waitUntilIdle();
  }

  function setRequiresForeground(requiresForeground: boolean) {
    const current = stores.watch.getState();
    if (!current.watch || current.requiresForeground === requiresForeground) return;
    if (requiresForeground) announcer.enqueue({ kind: 'alert', text: KEEP_OPEN_TEXT });
    stores.watch.setState({ requiresForeground });
  }

  async function startBackgroundTask() {
    const { watch } = stores.watch.getState();
    // Both platforms refuse to start the task from the background.
    if (!watch || !stores.device.getState().isForeground) return;
    const isRunning = await services.backgroundTask.start({
      notificationTitle: `Watching bus ${watch.routeCode}`,
      notificationBody: watch.stop.name,
      onTick: handleBackgroundTick,
    });
    setRequiresForeground(!isRunning);
  }

  /** Switching location off need not fail a subscription, and leaves the task without ticks. */
  async function checkLocationAvailability() {
    if (!stores.watch.getState().watch) return;
    const availability = await services.location.getAvailability().catch(() => null);
    if (availability === 'off') setRequiresForeground(true);
  }

  async function stopBackgroundTask() {
    // Without the task, iOS would suspend the app in the middle of its last sentence.
    if (!stores.device.getState().isForeground) await announcer.waitUntilIdle();
    if (!stores.watch.getState().watch) await services.backgroundTask.stop();
  }

  function synchronizeWithWatch() {
    clearInterval(interval);
    if (!stores.watch.getState().watch) return void stopBackgroundTask();
    interval = setInterval(() => void ticker.refreshArrivals(), TICK_INTERVAL_MS);
    void ticker.refreshArrivals();
    void startBackgroundTask();
  }

  const unsubscribeWatch = stores.watch.subscribe(({ watch }, previous) => {
    if (watch?.createdAt !== previous.watch?.createdAt) synchronizeWithWatch();
  });
  const unsubscribeDevice = stores.device.subscribe((device, previous) => {
    const hasReturned = device.isForeground && !previous.isForeground;
    const hasPermissionChanged = device.permissions.location !== previous.permissions.location;
    if (hasReturned || hasPermissionChanged) synchronizeWithWatch();
    if (!device.isForeground && previous.isForeground) void checkLocationAvailability();
  });
  // Location can be switched off and on without the app leaving the foreground.
  const unsubscribeLocation = stores.location.subscribe(({ problem }, previous) => {
    if (problem !== previous.problem) void startBackgroundTask();
  });
  synchronizeWithWatch();

  return () => {
    unsubscribeWatch();
    unsubscribeDevice();
    unsubscribeLocation();
    clearInterval(interval);
    void services.backgroundTask.stop();
  };
}
