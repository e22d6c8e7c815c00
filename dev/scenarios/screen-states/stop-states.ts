import type { ScreenStates } from './screen-state.types';
import { OPEN_GUIDE, OPEN_STOPS, WAIT_FOR_VOICE } from './steps';

export const STOP_STATES: ScreenStates = {
  stops: { scenario: 'at-stop', steps: [OPEN_STOPS], proof: 'Within 500' },
  'stops-chosen': {
    scenario: 'at-stop',
    steps: [OPEN_STOPS, { press: 'City Library' }, OPEN_STOPS],
    proof: 'Use the nearest stop',
  },
  'stops-loading': { scenario: 'slow-feed', steps: [OPEN_STOPS], proof: 'Finding nearby stops' },
  'stops-saved': {
    scenario: 'no-stops-nearby',
    steps: [{ press: 'Search stop by name' }],
    proof: 'Stops with saved buses',
  },
  'stops-search': {
    scenario: 'at-stop',
    steps: [OPEN_STOPS, { field: 'Search stop by name', text: 'market' }, { waitMs: 1_000 }],
    proof: '3 stops found',
  },
  'stops-searching': {
    scenario: 'slow-feed',
    steps: [OPEN_STOPS, { field: 'Search stop by name', text: 'market' }],
    proof: 'Searching',
  },
  'stops-search-empty': {
    scenario: 'at-stop',
    steps: [OPEN_STOPS, { field: 'Search stop by name', text: 'zoo' }, { waitMs: 1_000 }],
    proof: 'No stops found',
  },
  'stops-search-failed': {
    scenario: 'offline',
    steps: [OPEN_STOPS, { field: 'Search stop by name', text: 'market' }, { waitMs: 1_000 }],
    proof: 'Cannot search for stops',
  },
  'stops-search-too-long': {
    scenario: 'at-stop',
    steps: [OPEN_STOPS, { field: 'Search stop by name', text: 'market '.repeat(20) }],
    proof: 'too long for a stop name',
  },
  'stops-voice': {
    scenario: 'voice-stop-name',
    steps: [OPEN_STOPS, { press: 'Say stop name' }, WAIT_FOR_VOICE],
    proof: '1 stop found',
  },
  'stops-long-text': { scenario: 'hyphenated-code', steps: [OPEN_STOPS], proof: 'Within 500' },
  guide: { scenario: 'at-stop', steps: [OPEN_GUIDE], proof: 'at 2 o’clock' },
  'guide-walking': {
    scenario: 'guide-walk',
    steps: [OPEN_GUIDE, { waitMs: 10_000 }],
    proof: 'at 12 o’clock',
  },
  'guide-locating': {
    scenario: 'location-searching',
    steps: [OPEN_GUIDE],
    proof: 'Finding your location',
  },
  'guide-inaccurate': {
    scenario: 'location-weak',
    steps: [OPEN_GUIDE, { waitMs: 16_000 }],
    proof: 'not accurate enough',
  },
  'guide-close': {
    scenario: 'guide-close',
    steps: [OPEN_GUIDE, { waitMs: 3_000 }],
    proof: 'The stop is close',
  },
  'guide-note': {
    scenario: 'guide-note',
    steps: [OPEN_GUIDE, { waitMs: 3_000 }],
    proof: 'beside a bin',
  },
  'guide-other-stop': {
    scenario: 'guide-other-stop',
    steps: [OPEN_GUIDE, { waitMs: 5_000 }],
    proof: 'Switch to',
  },
  'guide-no-compass': {
    scenario: 'guide-no-compass',
    steps: [OPEN_GUIDE],
    proof: 'Direction unknown',
  },
  'guide-location-lost': {
    scenario: 'guide-location-lost',
    steps: [OPEN_GUIDE, { waitMs: 11_000 }],
    proof: 'Cannot find your location',
  },
  'guide-long-text': { scenario: 'hyphenated-code', steps: [OPEN_GUIDE], proof: 'Straight line' },
  note: {
    scenario: 'at-stop',
    steps: [OPEN_GUIDE, { press: 'Add a note' }],
    proof: 'Spoken when you are close',
  },
  'note-too-long': {
    scenario: 'at-stop',
    steps: [
      OPEN_GUIDE,
      { press: 'Add a note' },
      { field: 'Your note', text: 'After the shelter. '.repeat(12) },
    ],
    proof: 'Too long',
  },
  'note-discard': {
    scenario: 'at-stop',
    steps: [
      OPEN_GUIDE,
      { press: 'Add a note' },
      { field: 'Your note', text: 'By the bin' },
      { press: 'Back' },
    ],
    proof: 'Discard your changes?',
  },
};
