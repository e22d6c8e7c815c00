const DOUBLE_TAP_WINDOW_MS = 400;

/** Returns false for a press that follows an accepted press too closely. */
export type PressGuard = () => boolean;

/**
 * One guard serves the whole app, because the second tap of a double tap lands on whichever
 * control has replaced the first: "Stop watching" appears where "Yes" was.
 */
export function createPressGuard(): PressGuard {
  let acceptedAtMs = -Infinity;
  return () => {
    if (Math.abs(Date.now() - acceptedAtMs) < DOUBLE_TAP_WINDOW_MS) return false;
    acceptedAtMs = Date.now();
    return true;
  };
}
