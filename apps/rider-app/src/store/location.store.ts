import type { LocationFix, Stop } from '@buscue/types';
import { createStore, type StoreApi } from 'zustand';

/** Why there is no usable position. */
export type LocationProblem = 'undetermined' | 'denied' | 'off' | 'approximate' | 'failed';

export type NearbyStops =
  | { status: 'loading' }
  /** `stops` is sorted by distance, and empty when there are none within the radius. */
  | { status: 'loaded'; stops: Stop[] }
  | { status: 'out-of-area' }
  | { status: 'failed' };

/** Where the rider is. Never stored. */
export interface LocationState {
  problem: LocationProblem | null;
  /** The latest accurate fix, or the latest fix while there has been no accurate one. */
  fix: LocationFix | null;
  /** The fix for which `nearby` was requested. */
  anchor: LocationFix | null;
  nearby: NearbyStops;
}

export const UNLOCATED_STATE = {
  fix: null,
  anchor: null,
  nearby: { status: 'loading' },
} as const satisfies Partial<LocationState>;

export function createLocationStore(): StoreApi<LocationState> {
  return createStore<LocationState>(() => ({ problem: null, ...UNLOCATED_STATE }));
}
