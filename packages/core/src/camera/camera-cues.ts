import { CAMERA_HINT_TEXT, type CameraHint } from './camera-hint';

/** Lets the opening guidance, a result or another hint finish before a hint starts. */
const MIN_SILENCE_BEFORE_HINT_MS = 6000;
const HINT_REPEAT_INTERVAL_MS = 30_000;
const SCANNING_CUE_INTERVAL_MS = 15_000;
const SCANNING_CUE_TEXT = 'Scanning';

export interface CameraCueState {
  lastSpeechAtMs: number;
  previousHint: CameraHint | null;
  hintSpokenAtMs: Partial<Record<CameraHint, number>>;
}

export interface CameraCueEvent {
  nowMs: number;
  hint: CameraHint | null;
  /** True when a recognition result was spoken for this frame. */
  hasSpokenResult: boolean;
}

/** `nowMs` is the time at which the opening guidance is spoken. */
export function createCameraCueState(nowMs: number): CameraCueState {
  return { lastSpeechAtMs: nowMs, previousHint: null, hintSpokenAtMs: {} };
}

function isHintDue(state: CameraCueState, hint: CameraHint, nowMs: number): boolean {
  return (
    // A fault must last for two frames, because one jolt needs no correction.
    hint === state.previousHint &&
    nowMs - state.lastSpeechAtMs >= MIN_SILENCE_BEFORE_HINT_MS &&
    nowMs - (state.hintSpokenAtMs[hint] ?? -Infinity) >= HINT_REPEAT_INTERVAL_MS
  );
}

/** Call it once a frame, also for a frame that is not uploaded. */
export function reduceCameraCues(
  state: CameraCueState,
  { nowMs, hint, hasSpokenResult }: CameraCueEvent,
): { state: CameraCueState; announcement: string | null } {
  const silentState = { ...state, previousHint: hint };
  const spokenState = { ...silentState, lastSpeechAtMs: nowMs };
  if (hasSpokenResult) return { state: spokenState, announcement: null };

  if (hint !== null && isHintDue(state, hint, nowMs)) {
    const hintSpokenAtMs = { ...state.hintSpokenAtMs, [hint]: nowMs };
    return { state: { ...spokenState, hintSpokenAtMs }, announcement: CAMERA_HINT_TEXT[hint] };
  }

  const isCueDue = nowMs - state.lastSpeechAtMs >= SCANNING_CUE_INTERVAL_MS;
  return isCueDue && hint !== 'pointing-down'
    ? { state: spokenState, announcement: SCANNING_CUE_TEXT }
    : { state: silentState, announcement: null };
}
