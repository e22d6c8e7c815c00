import type { HapticPattern } from '@buscue/types';

export type AnnouncementKind =
  /** The camera read the watched route. */
  | 'match'
  | 'arriving'
  /** Any other update of a watch. */
  | 'watch'
  /** Any other result of the camera. */
  | 'detection'
  /** A service alert, or a warning about the watch. It is repeated if interrupted. */
  | 'alert'
  /** The watch's status, on the rider's request. */
  | 'status'
  /** The start or the end of a recognition outage. */
  | 'scanner'
  /** A speech or vibration sample in Settings. */
  | 'sample'
  /** What a screen says about itself. */
  | 'screen'
  /** A change of condition, such as an outage, that adds to what the screen said. */
  | 'notice'
  /** A camera hint or a walking direction. */
  | 'hint';

export interface Announcement {
  kind: AnnouncementKind;
  text: string;
  haptic?: HapticPattern;
  /** Text to display, for an event that no screen shows by itself. */
  caption?: string;
}

interface AnnouncementPolicy {
  /** A message interrupts any message of lower priority. */
  priority: number;
  /** A message that has waited longer is out of date and is dropped. */
  maxAgeMs: number;
  /** False when a running screen reader speaks it instead. */
  usesAppVoice: boolean;
  /** True when a new message makes the earlier ones of its kind obsolete. */
  replacesSameKind: boolean;
}

export const URGENT_PRIORITY = 3;

export const ANNOUNCEMENT_POLICIES: Record<AnnouncementKind, AnnouncementPolicy> = {
  match: { priority: 3, maxAgeMs: 5_000, usesAppVoice: true, replacesSameKind: true },
  arriving: { priority: 3, maxAgeMs: 30_000, usesAppVoice: true, replacesSameKind: true },
  watch: { priority: 2, maxAgeMs: 30_000, usesAppVoice: true, replacesSameKind: false },
  detection: { priority: 2, maxAgeMs: 5_000, usesAppVoice: true, replacesSameKind: false },
  alert: { priority: 1, maxAgeMs: 120_000, usesAppVoice: true, replacesSameKind: false },
  status: { priority: 1, maxAgeMs: 15_000, usesAppVoice: true, replacesSameKind: true },
  scanner: { priority: 1, maxAgeMs: 60_000, usesAppVoice: true, replacesSameKind: true },
  sample: { priority: 0, maxAgeMs: 60_000, usesAppVoice: true, replacesSameKind: true },
  screen: { priority: 0, maxAgeMs: 20_000, usesAppVoice: false, replacesSameKind: true },
  notice: { priority: 0, maxAgeMs: 20_000, usesAppVoice: false, replacesSameKind: false },
  hint: { priority: 0, maxAgeMs: 10_000, usesAppVoice: false, replacesSameKind: true },
};

export interface OutputConditions {
  isVoiceOn: boolean;
  isScreenReaderOn: boolean;
  isForeground: boolean;
}

export type OutputChannel = 'voice' | 'screen-reader' | 'none';

/** Selects the one channel that speaks a message of `kind`. */
export function selectOutputChannel(
  kind: AnnouncementKind,
  { isVoiceOn, isScreenReaderOn, isForeground }: OutputConditions,
): OutputChannel {
  if (!isVoiceOn) return isScreenReaderOn ? 'screen-reader' : 'none';
  if (ANNOUNCEMENT_POLICIES[kind].usesAppVoice || !isForeground) return 'voice';
  return isScreenReaderOn ? 'screen-reader' : 'voice';
}
