import { getDistanceM } from '@buscue/core';
import type { Coordinates, Stop } from '@buscue/types';

import { useAppStore } from '../runtime/runtime.hooks';

export interface CurrentStop {
  stop: Stop;
  /** `last-used` is a stored stop that location has not confirmed. */
  origin: 'chosen' | 'nearest' | 'last-used';
}

export function withDistance(stop: Stop, position: Coordinates | null): Stop {
  return { ...stop, distanceM: position && getDistanceM(position, stop) };
}

/** Returns null when there is no stop, or location shows that the rider is not near the last one. */
export function useCurrentStop(): CurrentStop | null {
  const selection = useAppStore('currentStop', (state) => state.selection);
  const fix = useAppStore('location', (location) => location.fix);
  const nearby = useAppStore('location', (location) => location.nearby);
  if (!selection) return null;

  const stop = withDistance(selection.stop, fix);
  if (selection.overrideProgress) return { stop, origin: 'chosen' };
  if (nearby.status === 'loading' || nearby.status === 'failed')
    return { stop, origin: 'last-used' };
  const hasNearbyStop = nearby.status === 'loaded' && nearby.stops.length > 0;
  return hasNearbyStop ? { stop, origin: 'nearest' } : null;
}
