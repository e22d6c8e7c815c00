import { CAMERA_STATES } from './camera-states';
import { CHOOSER_STATES } from './chooser-states';
import { HOME_STATES } from './home-states';
import type { ScreenState, ScreenStates } from './screen-state.types';
import { STOP_STATES } from './stop-states';
import { WATCH_STATES } from './watch-states';

export type { ScreenState, Step } from './screen-state.types';
export { SETTLE_MS } from './steps';

/** Every state that the screenshots, the Chromium audits and the screen reader tests cover. */
export const SCREEN_STATES: ScreenStates = {
  ...HOME_STATES,
  ...STOP_STATES,
  ...CHOOSER_STATES,
  ...WATCH_STATES,
  ...CAMERA_STATES,
};

export function getScreenState(name: string): ScreenState {
  const state = SCREEN_STATES[name];
  if (!state) throw new Error(`Unknown screen state "${name}"`);
  return state;
}
