import type { ScreenStates } from './screen-state.types';
import { OPEN_CAMERA, WAIT_FOR_FRAME, WAIT_FOR_REFRESH, WATCH_720, WATCH_SAVED_BUS } from './steps';

export const CAMERA_STATES: ScreenStates = {
  camera: { scenario: 'at-stop', steps: [WATCH_720, OPEN_CAMERA], proof: 'Scanning' },
  'camera-no-watch': {
    scenario: 'two-buses',
    steps: [OPEN_CAMERA, WAIT_FOR_FRAME],
    proof: 'Bus 721',
  },
  'camera-other-bus': {
    scenario: 'other-bus',
    steps: [WATCH_720, OPEN_CAMERA, WAIT_FOR_FRAME],
    proof: 'Bus 401, not yours',
  },
  'camera-bus-behind': {
    scenario: 'bus-behind',
    steps: [WATCH_720, OPEN_CAMERA, WAIT_FOR_FRAME],
    proof: '720 may be behind it',
  },
  'camera-possible': {
    scenario: 'possible-match',
    steps: [WATCH_720, OPEN_CAMERA, WAIT_FOR_FRAME],
    proof: 'Possibly 720',
  },
  'camera-match': {
    scenario: 'match',
    steps: [WATCH_720, OPEN_CAMERA, WAIT_FOR_FRAME],
    proof: 'Your bus 720 is here',
  },
  'camera-early-match': {
    scenario: 'early-match',
    steps: [WATCH_720, OPEN_CAMERA, WAIT_FOR_FRAME],
    proof: 'Check with the driver',
  },
  'camera-match-named-route': {
    scenario: 'named-route',
    steps: [WATCH_SAVED_BUS, OPEN_CAMERA, WAIT_FOR_FRAME],
    proof: 'is here',
  },
  'camera-match-hyphenated-code': {
    scenario: 'hyphenated-code',
    steps: [WATCH_SAVED_BUS, OPEN_CAMERA, WAIT_FOR_FRAME],
    proof: 'is here',
  },
  'camera-on-arrival': {
    scenario: 'camera-on-arrival',
    steps: [WATCH_720, WAIT_FOR_REFRESH],
    proof: 'Scanning',
  },
  'camera-too-dark': {
    scenario: 'camera-too-dark',
    steps: [OPEN_CAMERA, WAIT_FOR_FRAME],
    proof: 'Too dark',
  },
  'camera-pointing-down': {
    scenario: 'camera-pointing-down',
    steps: [OPEN_CAMERA, WAIT_FOR_FRAME],
    proof: 'Pointing at the ground',
  },
  'camera-tilted': {
    scenario: 'camera-tilted',
    steps: [OPEN_CAMERA, WAIT_FOR_FRAME],
    proof: 'Hold the phone upright.',
  },
  'camera-unsteady': {
    scenario: 'camera-unsteady',
    steps: [OPEN_CAMERA, WAIT_FOR_FRAME],
    proof: 'Move steadier',
  },
  'camera-unavailable': {
    scenario: 'recognizer-failure',
    steps: [OPEN_CAMERA, WAIT_FOR_FRAME],
    proof: 'Recognition unavailable offline',
  },
  'camera-prompt': {
    scenario: 'camera-prompt',
    steps: [OPEN_CAMERA],
    proof: 'Asking for camera access',
  },
  'camera-denied': {
    scenario: 'camera-denied',
    steps: [OPEN_CAMERA],
    proof: 'Camera access is off',
  },
  'camera-failed': {
    scenario: 'camera-failure',
    steps: [OPEN_CAMERA],
    proof: 'The camera is not working',
  },
  'camera-not-set-up': {
    scenario: 'no-recognizer',
    steps: [OPEN_CAMERA],
    proof: 'Recognition is not set up',
  },
};
