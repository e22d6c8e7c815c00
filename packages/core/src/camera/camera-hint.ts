import type { MotionSample } from '@buscue/types';

/** A portrait frame spans about 35° either side of its axis, so below this it has no horizon. */
const GROUND_PITCH_DEG = -45;
const MAX_UPRIGHT_TILT_DEG = 30;
/** At 1/60 s this blurs a 1280 px frame by about 12 px. Following a bus is slower. */
const MAX_STEADY_ROTATION_DEG_PER_S = 40;
/** At ISO 100. A lit street at night is about 3 to 8; an unlit one or a covered lens is below 1. */
const MIN_EXPOSURE_VALUE = 1;

export type CameraHint = 'pointing-down' | 'not-upright' | 'too-dark' | 'unsteady';

export const CAMERA_HINT_TEXT: Record<CameraHint, string> = {
  'pointing-down': 'Pointing at the ground. Raise the phone to scan.',
  'not-upright': 'Hold the phone upright.',
  'too-dark': 'Too dark. Check that nothing covers the camera.',
  unsteady: 'Move steadier.',
};

export function isPointingAtGround(motion: MotionSample | null): boolean {
  return motion !== null && motion.pitchDeg <= GROUND_PITCH_DEG;
}

function isTilted({ pitchDeg, rollDeg }: MotionSample): boolean {
  return Math.abs(pitchDeg) > MAX_UPRIGHT_TILT_DEG || Math.abs(rollDeg) > MAX_UPRIGHT_TILT_DEG;
}

/** Returns the first fault to correct. Aim comes first, because it also changes the exposure. */
export function selectCameraHint({
  motion,
  exposureValue,
}: {
  motion: MotionSample | null;
  exposureValue: number | null;
}): CameraHint | null {
  if (isPointingAtGround(motion)) return 'pointing-down';
  if (motion !== null && isTilted(motion)) return 'not-upright';
  if (exposureValue !== null && exposureValue < MIN_EXPOSURE_VALUE) return 'too-dark';
  if (motion !== null && motion.rotationDegPerS > MAX_STEADY_ROTATION_DEG_PER_S) return 'unsteady';
  return null;
}
