import type { Settings } from '@buscue/types';

export const SPEECH_RATE_RANGE = { min: 0.5, max: 2, step: 0.1 };
export const TEXT_SCALE_RANGE = { min: 1, max: 2, step: 0.25 };
export const THRESHOLD_CHOICES_MIN = [10, 5, 3, 2];
export const MAX_STOP_NOTE_LENGTH = 200;

export const DEFAULT_SETTINGS: Settings = {
  speechRate: 1,
  voiceOn: true,
  hapticsOn: true,
  textScale: 1,
  thresholdsMin: [5, 2],
  currentStopOverrideId: null,
  openCameraOnArrival: false,
  hasCompletedOnboarding: false,
};
