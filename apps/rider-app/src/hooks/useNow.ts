import { useCallback, useSyncExternalStore } from 'react';

const SECOND_MS = 1_000;

/** Rounded up, so that it is never before a timestamp that was just taken. */
function getCurrentSecondMs(): number {
  return Math.ceil(Date.now() / SECOND_MS) * SECOND_MS;
}

/** Returns the current time, and renders again each second while `isRunning`. */
export function useNow(isRunning: boolean): number {
  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = isRunning ? setInterval(listener, SECOND_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, getCurrentSecondMs);
}
