import type { Step } from './screen-state.types';

export const WATCH_720: Step = { press: 'Bus 720' };
export const WATCH_SAVED_BUS: Step = { press: 'Bus ' };
export const OPEN_CAMERA: Step = { press: 'Recognise bus' };
export const OPEN_CHOOSER: Step = { press: 'Choose bus' };
export const OPEN_STOPS: Step = { press: 'Change stop' };
export const OPEN_GUIDE: Step = { press: 'Guide me' };
export const SAY_NUMBER: Step = { press: 'Say bus number' };
export const WAIT_FOR_RETRIES: Step = { waitMs: 18_000 };
export const WAIT_FOR_REFRESH: Step = { waitMs: 31_000 };
export const WAIT_FOR_FRAME: Step = { waitMs: 2_500 };
export const WAIT_FOR_VOICE: Step = { waitMs: 3_000 };

/** Time that passes after launch and after each press or typed text; longer than a double tap. */
export const SETTLE_MS = 500;
