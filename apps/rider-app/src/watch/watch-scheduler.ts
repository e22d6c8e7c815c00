import type { LocationFix } from '@buscue/types';

import type { Unsubscribe } from '../device/device.types';
import type { ControllerContext } from '../runtime/controller-context';

const TICK_INTERVAL_MS = 1_000;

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
    ticker.reportFix(fix);
    await ticker.refreshArrivals();
    await announcer.waitUntilIdle();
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
    const current = stores.watch.getState();
    if (!current.watch) return;
    if (!isRunning && !current.requiresForeground) {
      announcer.enqueue({ kind: 'alert', text: KEEP_OPEN_TEXT });
    }
    stores.watch.setState({ requiresForeground: !isRunning });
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
  });
  synchronizeWithWatch();

  return () => {
    unsubscribeWatch();
    unsubscribeDevice();
    clearInterval(interval);
    void services.backgroundTask.stop();
  };
}
