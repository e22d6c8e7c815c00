import type { ScreenStates } from './screen-state.types';
import { OPEN_CHOOSER, SAY_NUMBER, WAIT_FOR_VOICE } from './steps';

export const CHOOSER_STATES: ScreenStates = {
  choose: { scenario: 'at-stop', steps: [OPEN_CHOOSER], proof: 'At Market St' },
  'choose-typed': {
    scenario: 'at-stop',
    steps: [OPEN_CHOOSER, { field: 'Bus number', text: '721' }],
    proof: 'Airport',
  },
  'choose-no-match': {
    scenario: 'at-stop',
    steps: [OPEN_CHOOSER, { field: 'Bus number', text: '72O' }],
    proof: 'Closest numbers',
  },
  'choose-invalid': {
    scenario: 'at-stop',
    steps: [OPEN_CHOOSER, { field: 'Bus number', text: '7?' }],
    proof: 'only letters, digits and hyphens',
  },
  'choose-destination': {
    scenario: 'several-destinations',
    steps: [OPEN_CHOOSER, { field: 'Bus number', text: '720' }],
    proof: 'Which destination?',
  },
  'choose-loading': { scenario: 'slow-feed', steps: [OPEN_CHOOSER], proof: 'Loading buses' },
  'choose-failed': {
    scenario: 'feed-unauthorized',
    steps: [OPEN_CHOOSER],
    proof: 'Cannot load this stop',
  },
  'choose-offline': { scenario: 'offline', steps: [OPEN_CHOOSER], proof: 'At Market St' },
  'choose-no-routes': {
    scenario: 'no-routes',
    steps: [OPEN_CHOOSER],
    proof: 'No buses at this stop today',
  },
  'choose-long-text': {
    scenario: 'hyphenated-code',
    steps: [OPEN_CHOOSER],
    proof: 'At Martin Luther',
  },
  'choose-forty-routes': { scenario: 'forty-routes', steps: [OPEN_CHOOSER], proof: '1054' },
  'voice-listening': {
    scenario: 'voice-slow',
    steps: [OPEN_CHOOSER, SAY_NUMBER],
    proof: 'Listening',
  },
  'voice-transcribing': {
    scenario: 'voice-slow',
    steps: [OPEN_CHOOSER, SAY_NUMBER, { waitMs: 9_000 }],
    proof: 'Working out what you said',
  },
  'voice-confirmation': {
    scenario: 'at-stop',
    steps: [OPEN_CHOOSER, SAY_NUMBER, WAIT_FOR_VOICE],
    proof: 'Did you mean',
  },
  'voice-confirmation-long': {
    scenario: 'named-route',
    steps: [OPEN_CHOOSER, SAY_NUMBER, WAIT_FOR_VOICE],
    proof: 'Did you mean',
  },
  'voice-silence': {
    scenario: 'voice-silence',
    steps: [OPEN_CHOOSER, SAY_NUMBER, WAIT_FOR_VOICE],
    proof: 'Nothing heard',
  },
  'voice-recording-failed': {
    scenario: 'voice-recording-failure',
    steps: [OPEN_CHOOSER, SAY_NUMBER],
    proof: 'microphone is not working',
  },
  'voice-transcription-failed': {
    scenario: 'voice-transcription-failure',
    steps: [OPEN_CHOOSER, SAY_NUMBER, WAIT_FOR_VOICE],
    proof: 'Voice input is unavailable',
  },
  'voice-denied': { scenario: 'microphone-denied', steps: [OPEN_CHOOSER], proof: 'keyboard only' },
  'voice-unsupported': {
    scenario: 'no-transcription',
    steps: [OPEN_CHOOSER],
    proof: 'has no voice input',
  },
};
