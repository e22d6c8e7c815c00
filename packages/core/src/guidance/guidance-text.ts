import type { Stop } from '@buscue/types';

import { formatSpokenDistance, formatSpokenStop } from '../stops';
import type { GuidanceState, GuidanceView } from './guidance-state';

export const STRAIGHT_LINE_TEXT = 'That is a straight line. There may be a road in between.';
export const INACCURATE_TEXT = 'Your location is not accurate enough to guide you right now.';

export function describePosition(view: GuidanceView, note: string | null): string {
  switch (view.kind) {
    case 'locating':
      return 'Finding your location.';
    case 'directing': {
      const distance = formatSpokenDistance(view.distanceM);
      return view.clockHour === null
        ? `${distance} away.`
        : `${distance}, at ${view.clockHour} o'clock.`;
    }
    case 'close': {
      const text = 'The stop is close. Location cannot place the pole exactly.';
      const noteText = note?.trim() ?? '';
      if (noteText === '') return text;
      return `${text} Your note: ${noteText}${/[.!?]$/u.test(noteText) ? '' : '.'}`;
    }
  }
}

export function describeAccuracy(accuracyM: number): string {
  return `Accurate to about ${formatSpokenDistance(accuracyM)}.`;
}

export function describeOtherStop(stop: Stop): string {
  return `Another stop is near you: ${formatSpokenStop(stop)}.`;
}

/** Returns the whole current guidance, for "Say it again". */
export function describeGuidance(state: GuidanceState, note: string | null): string {
  const { view, otherStop } = state;
  if (state.unusableSinceMs !== null) return INACCURATE_TEXT;

  const sentences = [describePosition(view, note)];
  if (view.kind === 'directing' && view.clockHour === null) {
    sentences.push('Direction unknown. It may return as you walk.');
  }
  if (view.kind !== 'locating') sentences.push(describeAccuracy(view.accuracyM));
  if (otherStop !== null) sentences.push(describeOtherStop(otherStop));
  return sentences.join(' ');
}
