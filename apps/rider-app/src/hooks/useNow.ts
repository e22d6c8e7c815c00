import { useCallback, useSyncExternalStore } from 'react';

const SECOND_MS = 1_000;
/** Screens show whole minutes. A render for any other reason also reads the current time. */
const RENDER_INTERVAL_MS = 5_000;

/** Rounded up, so that it is never before a timestamp that was just taken. */
function getCurrentSecondMs(): number {
  return Math.ceil(Date.now() / SECOND_MS) * SECOND_MS;
}

/** Returns the current time, and renders again periodically while `isRunning`. */
export function useNow(isRunning: boolean): number {
  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = isRunning ? setInterval(listener, RENDER_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, getCurrentSecondMs);
}
