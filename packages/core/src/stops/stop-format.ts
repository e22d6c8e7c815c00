import type { Stop } from '@buscue/types';

import { COMPASS_ABBREVIATIONS } from './abbreviations';
import { formatSpokenName } from './spoken-name';

/** Returns "Northbound" for "N", or null when `direction` is not a compass point. */
export function formatDirection(direction: string | null): string | null {
  const compassPoint = COMPASS_ABBREVIATIONS[direction?.trim().toUpperCase() ?? ''];
  return compassPoint === undefined ? null : `${compassPoint}bound`;
}

/** Includes the direction, because opposite stops share a name. */
export function formatSpokenStop(stop: Pick<Stop, 'name' | 'direction'>): string {
  const name = formatSpokenName(stop.name);
  const direction = formatDirection(stop.direction);
  return direction === null ? name : `${name}, ${direction.toLowerCase()}`;
}

function roundDistance(distanceM: number): { value: number; unit: 'm' | 'km' } {
  const wholeMetres = Math.round(distanceM);
  if (wholeMetres < 1000) return { value: wholeMetres, unit: 'm' };
  if (wholeMetres < 10_000) return { value: Math.round(wholeMetres / 100) / 10, unit: 'km' };
  return { value: Math.round(wholeMetres / 1000), unit: 'km' };
}

export function formatDistance(distanceM: number): string {
  const { value, unit } = roundDistance(distanceM);
  return `${value} ${unit}`;
}

export function formatSpokenDistance(distanceM: number): string {
  const { value, unit } = roundDistance(distanceM);
  return `${value} ${unit === 'm' ? 'metre' : 'kilometre'}${value === 1 ? '' : 's'}`;
}

/** Returns "Market Street and 5th Avenue, northbound, 24 metres". */
export function formatSpokenStopWithDistance(stop: Stop): string {
  const spokenStop = formatSpokenStop(stop);
  return stop.distanceM === null
    ? spokenStop
    : `${spokenStop}, ${formatSpokenDistance(stop.distanceM)}`;
}
