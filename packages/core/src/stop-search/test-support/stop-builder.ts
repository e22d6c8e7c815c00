import type { Stop } from '@buscue/types';

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  return {
    id: 'a',
    name: 'Elm St',
    direction: null,
    lat: 0,
    lon: 0,
    distanceM: null,
    ...overrides,
  };
}
