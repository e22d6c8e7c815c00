import type { Scenarios } from './scenario.types';

export const DEVICE_SCENARIOS = {
  'background-unavailable': {
    description: 'Watch a bus: the watch cannot run with the screen locked, and says so.',
    arrange({ backgroundTask }) {
      backgroundTask.isAvailable = false;
    },
  },
  'microphone-denied': {
    description: 'The microphone is denied: keyboard only.',
    arrange({ permissions }) {
      permissions.statuses.microphone = 'denied';
    },
  },
  'no-transcription': {
    description: 'No transcription server is configured: keyboard only.',
    overrides: { speechToText: null },
  },
  'voice-slow': {
    description: 'Say a bus number: recording and transcription take 8 seconds each.',
    arrange({ recorder, speechToText }) {
      recorder.durationMs = 8_000;
      speechToText.delayMs = 8_000;
    },
  },
  'voice-silence': {
    description: 'Say a bus number: nothing is heard.',
    arrange({ recorder }) {
      recorder.behaviour = 'silence';
    },
  },
  'voice-recording-failure': {
    description: 'Say a bus number: the microphone is busy.',
    arrange({ recorder }) {
      recorder.behaviour = 'failure';
    },
  },
  'voice-transcription-failure': {
    description: 'Say a bus number: the transcription server fails.',
    arrange({ speechToText }) {
      speechToText.failure = 'server';
    },
  },
  'voice-stop-name': {
    description: 'Change stop, then say a stop name: "library".',
    arrange({ speechToText }) {
      speechToText.transcript = 'library';
    },
  },
  'storage-full': {
    description: 'Nothing can be saved, and every screen says so.',
    arrange({ storage }) {
      storage.isFull = true;
    },
  },
  misconfigured: {
    description: 'A build whose feed settings are missing.',
    configProblems: ['EXPO_PUBLIC_FEED_URL', 'EXPO_PUBLIC_FEED_KEY'].map((setting) => ({
      setting,
      message: `${setting} is required.`,
    })),
  },
} satisfies Scenarios;
