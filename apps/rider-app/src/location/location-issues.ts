import type { StateContent } from '@buscue/ui';

import type { LocationProblem, LocationState } from '../store/location.store';

/** Why no nearby stop can be named. */
export type LocationIssue = LocationProblem | 'none-nearby' | 'out-of-area' | 'request-failed';

export type LocationRemedy = 'request' | 'system-settings' | 'retry';

export const LOCATION_ISSUES: Record<
  LocationIssue,
  StateContent & { remedy: LocationRemedy | null }
> = {
  undetermined: {
    icon: 'map-marker-question',
    title: 'Location is not allowed yet',
    description: 'Allow it, and BusCue finds your stop by itself.',
    remedy: 'request',
  },
  denied: {
    icon: 'map-marker-off',
    tone: 'caution',
    title: 'Location access is off',
    description: 'Allow location for BusCue in your phone’s settings.',
    remedy: 'system-settings',
  },
  off: {
    icon: 'crosshairs-off',
    tone: 'caution',
    title: 'Location is switched off',
    description: 'Switch on your phone’s location, then try again.',
    remedy: 'retry',
  },
  approximate: {
    icon: 'map-marker-radius',
    tone: 'caution',
    title: 'Location is only approximate',
    description: 'BusCue needs precise location to tell stops apart.',
    remedy: 'system-settings',
  },
  failed: {
    icon: 'crosshairs-question',
    tone: 'caution',
    title: 'Cannot find your location',
    description: 'Move into the open, then try again.',
    remedy: 'retry',
  },
  'none-nearby': {
    icon: 'map-search',
    title: 'No stops nearby',
    description: 'There is no bus stop within 500 metres.',
    remedy: null,
  },
  'out-of-area': {
    icon: 'map-marker-distance',
    title: 'Outside the service area',
    description: 'This copy of BusCue has no buses for where you are.',
    remedy: null,
  },
  'request-failed': {
    icon: 'cloud-alert',
    tone: 'caution',
    title: 'Cannot load nearby stops',
    description: 'Check your internet connection, then try again.',
    remedy: 'retry',
  },
};

/** Returns null while the stops are loading, and when there are some. */
export function selectLocationIssue({ problem, nearby }: LocationState): LocationIssue | null {
  if (problem) return problem;
  if (nearby.status === 'failed') return 'request-failed';
  if (nearby.status === 'out-of-area') return 'out-of-area';
  return nearby.status === 'loaded' && nearby.stops.length === 0 ? 'none-nearby' : null;
}
