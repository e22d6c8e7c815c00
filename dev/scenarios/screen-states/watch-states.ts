import type { ScreenStates } from './screen-state.types';
import {
  OPEN_CAMERA,
  WAIT_FOR_FRAME,
  WAIT_FOR_REFRESH,
  WAIT_FOR_RETRIES,
  WATCH_720,
  WATCH_SAVED_BUS,
} from './steps';

export const WATCH_STATES: ScreenStates = {
  watch: { scenario: 'at-stop', steps: [WATCH_720], proof: '2 stops away' },
  'watch-arriving': { scenario: 'arriving', steps: [WATCH_720], proof: 'Your stop is next' },
  'watch-scheduled': { scenario: 'scheduled', steps: [WATCH_720], proof: 'From the timetable' },
  'watch-frequency': { scenario: 'frequency', steps: [WATCH_720], proof: 'From the timetable' },
  'watch-delayed': {
    scenario: 'delay',
    steps: [WATCH_720, WAIT_FOR_REFRESH],
    proof: '720 is delayed',
  },
  'watch-bus-left': {
    scenario: 'bus-left',
    steps: [WATCH_720, WAIT_FOR_REFRESH],
    proof: '720 may have left',
  },
  'watch-offline': { scenario: 'offline', steps: [WATCH_720], proof: 'when checked at' },
  'watch-outage': {
    scenario: 'feed-outage',
    steps: [WATCH_720, WAIT_FOR_RETRIES],
    proof: 'not answering properly',
  },
  'watch-no-arrivals': {
    scenario: 'no-arrivals',
    steps: [{ press: 'Bus 720' }],
    proof: 'from Market St',
  },
  'watch-alerts': { scenario: 'alerts', steps: [WATCH_720], proof: 'from Market St' },
  'watch-keep-open': {
    scenario: 'background-unavailable',
    steps: [WATCH_720],
    proof: 'Keep BusCue open',
  },
  'watch-confirmed': {
    scenario: 'match',
    steps: [WATCH_720, OPEN_CAMERA, WAIT_FOR_FRAME, { press: 'Exit' }],
    proof: 'Seen by the camera',
  },
  'watch-hyphenated-code': {
    scenario: 'hyphenated-code',
    steps: [WATCH_SAVED_BUS],
    proof: 'from Martin Luther',
  },
  'watch-named-route': {
    scenario: 'named-route',
    steps: [WATCH_SAVED_BUS],
    proof: 'from Martin Luther',
  },
  'watch-hangul-code': {
    scenario: 'hangul-code',
    steps: [WATCH_SAVED_BUS],
    proof: 'from Martin Luther',
  },
  sign: {
    scenario: 'at-stop',
    steps: [WATCH_720, { press: 'Show the driver' }],
    proof: 'Hold the phone sideways',
  },
  'sign-one-digit': {
    scenario: 'forty-routes',
    steps: [{ press: 'Bus 1 ' }, { press: 'Show the driver' }],
    proof: 'Hold the phone upright',
  },
  'sign-delayed': {
    scenario: 'delay',
    steps: [WATCH_720, { press: 'Show the driver' }, WAIT_FOR_REFRESH],
    proof: '720 is delayed',
  },
  'sign-hyphenated-code': {
    scenario: 'hyphenated-code',
    steps: [WATCH_SAVED_BUS, { press: 'Show the driver' }],
    proof: 'Hold the phone',
  },
  'sign-named-route': {
    scenario: 'named-route',
    steps: [WATCH_SAVED_BUS, { press: 'Show the driver' }],
    proof: 'Hold the phone',
  },
  'sign-hangul-code': {
    scenario: 'hangul-code',
    steps: [WATCH_SAVED_BUS, { press: 'Show the driver' }],
    proof: 'Hold the phone',
  },
};
