import type { LocationFix, Watch } from '@buscue/types';

import type { Announcement } from '../announcements';
import type { ArrivalsSnapshot, FeedState } from '../arrivals';
import type { Sighting } from './sightings';

/** The current feed state and time. Sending the same state again announces nothing twice. */
export interface FeedEvent extends FeedState {
  type: 'feed';
  nowMs: number;
  thresholdsMin: readonly number[];
  /** The id for a new watch, used when the followed trip has left. */
  nextWatchId: string;
}

export interface RecognitionEvent {
  type: 'recognition';
  nowMs: number;
  sightings: readonly Sighting[];
  snapshot: ArrivalsSnapshot | null;
}

export type WatchEvent =
  | FeedEvent
  | RecognitionEvent
  | { type: 'location'; fix: LocationFix }
  | { type: 'keep-waiting'; nowMs: number; nextWatchId: string }
  | { type: 'stop' }
  | { type: 'board' };

export interface WatchUpdate {
  watch: Watch;
  announcements: Announcement[];
}
