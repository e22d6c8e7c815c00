import type { MotionSample } from '@buscue/types';

import { isPointingAtGround, selectCameraHint } from './camera-hint';

function buildMotion(overrides: Partial<MotionSample> = {}): MotionSample {
  return { pitchDeg: 0, rollDeg: 0, rotationDegPerS: 0, ...overrides };
}

describe('isPointingAtGround', () => {
  it.each([
    [-90, true],
    [-45, true],
    [-35, false],
    [80, false],
  ])('at a pitch of %d degrees is %p', (pitchDeg, expected) => {
    expect(isPointingAtGround(buildMotion({ pitchDeg }))).toBe(expected);
  });

  it('is false without a motion sensor', () => {
    expect(isPointingAtGround(null)).toBe(false);
  });
});

describe('selectCameraHint', () => {
  it.each([
    [{ pitchDeg: -70 }, 'pointing-down'],
    [{ pitchDeg: 50 }, 'not-upright'],
    [{ rollDeg: -90 }, 'not-upright'],
    [{ rotationDegPerS: 90 }, 'unsteady'],
    [{ pitchDeg: -15, rollDeg: 15, rotationDegPerS: 20 }, null],
  ])('for the motion %j gives %p', (overrides, expected) => {
    expect(selectCameraHint({ motion: buildMotion(overrides), exposureValue: 12 })).toBe(expected);
  });

  it('reports an unlit scene as too dark', () => {
    expect(selectCameraHint({ motion: null, exposureValue: -2 })).toBe('too-dark');
  });

  it('accepts a lit street at night', () => {
    expect(selectCameraHint({ motion: null, exposureValue: 3 })).toBeNull();
  });

  it('gives no hint without sensor data', () => {
    expect(selectCameraHint({ motion: null, exposureValue: null })).toBeNull();
  });

  it('reports the aim before darkness and shake', () => {
    const motion = buildMotion({ pitchDeg: -80, rotationDegPerS: 90 });
    expect(selectCameraHint({ motion, exposureValue: -2 })).toBe('pointing-down');
  });
});
