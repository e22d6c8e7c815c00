import type { RequestOptions } from './service-error';

/** A recording, in the form that React Native's `FormData` uploads from disk. */
export interface AudioClip {
  uri: string;
  name: string;
  /** Media type, such as `audio/mp4`. */
  type: string;
}

export interface SpeechToText {
  /** Resolves with the trimmed transcript, or rejects with a `ServiceError`. */
  transcribe(clip: AudioClip, options?: RequestOptions): Promise<string>;
}

/** `match` is 3 long pulses, `threshold` is 2 short pulses and `non-match` is 1 short pulse. */
export type HapticPattern = 'match' | 'threshold' | 'non-match';
