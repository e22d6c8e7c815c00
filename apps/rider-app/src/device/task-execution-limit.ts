export const MAX_BUSY_PERIOD_MS = 120_000;

const pendingResolvers = new Set<() => void>();
let busyPeriodTimer: ReturnType<typeof setTimeout> | undefined;

function endBusyPeriod(): void {
  clearTimeout(busyPeriodTimer);
  pendingResolvers.forEach((resolve) => resolve());
  pendingResolvers.clear();
}

/**
 * Resolves when `execution` settles, or when executions have overlapped for `MAX_BUSY_PERIOD_MS`.
 *
 * On Android, expo-task-manager keeps timers running with one headless task that expires after
 * 10 minutes, and starts another only once no execution is pending. Executions that overlap past
 * that point would wait for paused timers, and so would never settle.
 */
export function limitTaskExecution(execution: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    if (pendingResolvers.size === 0) {
      busyPeriodTimer = setTimeout(endBusyPeriod, MAX_BUSY_PERIOD_MS);
    }
    pendingResolvers.add(resolve);

    function finish(): void {
      resolve();
      pendingResolvers.delete(resolve);
      if (pendingResolvers.size === 0) endBusyPeriod();
    }
    execution.then(finish, finish);
  });
}
