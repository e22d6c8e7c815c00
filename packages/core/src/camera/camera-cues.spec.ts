import { createCameraCueState, reduceCameraCues } from './camera-cues';
import { CAMERA_HINT_TEXT, type CameraHint } from './camera-hint';

type Frame = CameraHint | 'result' | null;

/** Runs one frame every 2 s, and returns each announcement with its time in seconds. */
function collectCues(durationS: number, getFrame: (timeS: number) => Frame): [number, string][] {
  const cues: [number, string][] = [];
  let state = createCameraCueState(0);
  for (let timeS = 2; timeS <= durationS; timeS += 2) {
    const frame = getFrame(timeS);
    const result = reduceCameraCues(state, {
      nowMs: timeS * 1000,
      hint: frame === 'result' ? 'unsteady' : frame,
      hasSpokenResult: frame === 'result',
    });
    state = result.state;
    if (result.announcement !== null) cues.push([timeS, result.announcement]);
  }
  return cues;
}

describe('reduceCameraCues', () => {
  it('says "Scanning" after each 15 s of silence', () => {
    expect(collectCues(40, () => null)).toEqual([
      [16, 'Scanning'],
      [32, 'Scanning'],
    ]);
  });

  it('counts the silence from the last spoken result', () => {
    expect(collectCues(30, (timeS) => (timeS === 10 ? 'result' : null))).toEqual([
      [26, 'Scanning'],
    ]);
  });

  it('ignores a single jolt', () => {
    expect(collectCues(14, (timeS) => (timeS === 8 ? 'unsteady' : null))).toEqual([]);
  });

  it('speaks a hint on its second consecutive frame', () => {
    expect(collectCues(14, (timeS) => (timeS >= 8 ? 'unsteady' : null))).toEqual([
      [10, CAMERA_HINT_TEXT.unsteady],
    ]);
  });

  it('speaks no hint while results are spoken', () => {
    expect(collectCues(30, () => 'result')).toEqual([]);
  });

  it('repeats a persistent hint every 30 s', () => {
    const hintTimesS = collectCues(70, () => 'too-dark')
      .filter(([, text]) => text === CAMERA_HINT_TEXT['too-dark'])
      .map(([timeS]) => timeS);
    expect(hintTimesS).toEqual([6, 36, 66]);
  });

  it('speaks each of two alternating hints once in 30 s', () => {
    const cues = collectCues(26, (timeS) => (timeS % 8 < 4 ? 'unsteady' : 'not-upright'));
    expect(cues.map(([, text]) => text)).toEqual([
      CAMERA_HINT_TEXT['not-upright'],
      CAMERA_HINT_TEXT.unsteady,
    ]);
  });

  it('never says "Scanning" while the phone points at the ground', () => {
    const texts = collectCues(120, () => 'pointing-down').map(([, text]) => text);
    expect(new Set(texts)).toEqual(new Set([CAMERA_HINT_TEXT['pointing-down']]));
  });
});
