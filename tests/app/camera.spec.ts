import { CAMERA_HINT_TEXT, MINUTE_MS, type CameraHint } from '@buscue/core';
import { TOWN_ROUTES } from '@buscue/dev/fakes/demo-town';
import { EMPTY_FRAME } from '@buscue/dev/fakes/fake-recognizer';
import { ServiceError, type RecognitionResult } from '@buscue/types';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createReturningRiderFakes,
  launchApp,
  pressButton,
  readStoredRecords,
} from '../support/app-driver';
import { openScreen, openWatchCamera, type Arrange } from '../support/journeys';
import { findUtterances } from '../support/output';
import { changeInAnotherApp, lockPhone, skipTime, unlockPhone } from '../support/phone-actions';

const BUS_401 = { code: '401', confidence: 0.9 };
const BUS_720 = { code: '720', confidence: 0.9 };
const POINTING_DOWN = { pitchDeg: -80, rollDeg: 0, rotationDegPerS: 0 };
const UPRIGHT = { ...POINTING_DOWN, pitchDeg: 0 };

/** Opens the camera without a watch. */
function openCamera(arrange?: Arrange) {
  return openScreen('Recognise bus', arrange);
}

function readFrames(...results: RecognitionResult[]): Arrange {
  return ({ busRecognizer }) => (busRecognizer.script = results);
}

describe('the frame loop', () => {
  it('opens with the specified guidance and the kerb warning', async () => {
    const fakes = await openCamera();

    expect(fakes.speech.utterances.at(-1)).toBe(
      'Hold phone upright at chest height, facing the road. Stay back from the kerb.',
    );
  });

  it('sends a frame every 2 s', async () => {
    const fakes = await openCamera(({ busRecognizer }) => (busRecognizer.delayMs = 700));

    await skipTime(10_000);

    expect(fakes.busRecognizer.requestCount).toBe(6);
  });

  it('keeps one request in flight on a slow server', async () => {
    const fakes = await openCamera(({ busRecognizer }) => (busRecognizer.delayMs = 5_000));

    await skipTime(10_000);

    expect(fakes.busRecognizer.requestCount).toBe(3);
  });

  it('releases the camera, the sensors and the screen on exit', async () => {
    const fakes = await openCamera();
    expect(fakes.keepAwake.lockCount).toBe(1);

    await pressButton('Exit');
    await skipTime(10_000);

    expect(fakes.busRecognizer.requestCount).toBe(1);
    expect(fakes.camera.isRunning).toBe(false);
    expect(fakes.motion.getListenerCount()).toBe(0);
    expect(fakes.keepAwake.lockCount).toBe(0);
  });

  it('sends nothing in the background, and resumes on return', async () => {
    const fakes = await openCamera();

    await lockPhone(fakes);
    await skipTime(10_000);
    expect(fakes.busRecognizer.requestCount).toBe(1);
    await unlockPhone(fakes);

    expect(fakes.busRecognizer.requestCount).toBe(2);
  });

  it('explains that recognition is off without a recognition server', async () => {
    await launchApp({ ...createReturningRiderFakes(), busRecognizer: null });

    await pressButton('Recognise bus');

    expect(screen.getByText('Recognition is not set up')).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('announces a bus that stays in view once, also without a watch', async () => {
    const fakes = await openCamera(readFrames(BUS_401));

    await skipTime(12_000);

    expect(findUtterances(fakes, /401/)).toEqual(['Bus 401']);
  });

  it('ignores a confidence below 0.4', async () => {
    const fakes = await openWatchCamera(readFrames({ code: '720', confidence: 0.39 }));

    expect(findUtterances(fakes, /720/)).toEqual([]);
    expect(readStoredRecords(fakes, 'recognitions')).toEqual([]);
  });

  it('speaks a match that follows "Possibly" within 4 s', async () => {
    const fakes = await openWatchCamera(readFrames({ code: '720', confidence: 0.69 }, BUS_720));

    await advanceTime(2_000);

    expect(findUtterances(fakes, /720/)).toEqual([
      'Possibly 720, hold steady',
      'Your bus 720 is here',
    ]);
  });

  it('does not match 720A', async () => {
    const fakes = await openWatchCamera(readFrames({ code: '720A', confidence: 1 }));

    expect(fakes.speech.utterances.at(-1)).toMatch(/not yours$/);
  });

  it('vibrates with the motor while the camera is open', async () => {
    const fakes = await openWatchCamera(readFrames(BUS_401));

    expect(fakes.haptics.lastRequiredMotor).toBe(true);
  });

  it('announces the same number again after the phone pointed at the ground', async () => {
    const fakes = await openCamera(readFrames(BUS_401));

    fakes.motion.set(POINTING_DOWN);
    await skipTime(MINUTE_MS);
    fakes.motion.set(UPRIGHT);
    await skipTime(2_000);

    expect(findUtterances(fakes, /401/)).toHaveLength(2);
  });

  it('does not show an old result after the phone was locked', async () => {
    const fakes = await openWatchCamera(readFrames(BUS_401));
    expect(screen.getByText('Bus 401, not yours')).toBeOnTheScreen();

    await changeInAnotherApp(fakes, () => (fakes.busRecognizer.delayMs = 3_000));

    expect(screen.queryByText('Bus 401, not yours')).toBeNull();
  });

  it('keeps the last 50 in the history', async () => {
    const codes = Array.from({ length: 55 }, (_, index) => `${100 + index}`);
    const fakes = await openCamera(readFrames(...codes.map((code) => ({ code, confidence: 0.9 }))));

    await skipTime(2 * MINUTE_MS);

    expect(readStoredRecords(fakes, 'recognitions')).toMatchObject(
      codes.slice(5).map((detectedCode) => ({ detectedCode })),
    );
  });

  it('keeps no record of an empty frame', async () => {
    const fakes = await openCamera(readFrames(EMPTY_FRAME));

    expect(readStoredRecords(fakes, 'recognitions')).toEqual([]);
  });
});

describe('an outage', () => {
  it.each<[string, Arrange]>([
    ['no connection', ({ network }) => network.set(false)],
    ['a timeout', ({ busRecognizer }) => (busRecognizer.failure = 'timeout')],
    ['a refusal', ({ busRecognizer }) => (busRecognizer.failure = 'unauthorized')],
  ])('is said once and shown for %s', async (_cause, arrange) => {
    const fakes = await openCamera(arrange);

    await skipTime(40_000);

    expect(findUtterances(fakes, /^Recognition|^Scanning/)).toEqual([
      'Recognition unavailable offline',
    ]);
    expect(screen.getByText('Recognition unavailable offline')).toBeOnTheScreen();
  });

  it('is followed by one announcement of the recovery', async () => {
    const fakes = await openCamera(({ busRecognizer }) => (busRecognizer.failure = 'server'));

    fakes.busRecognizer.failure = null;
    await skipTime(10_000);

    expect(findUtterances(fakes, /Recognition is back/)).toHaveLength(1);
    expect(screen.queryByText('Recognition unavailable offline')).toBeNull();
  });
});

describe('hints', () => {
  it.each<[CameraHint, Arrange]>([
    ['pointing-down', ({ motion }) => motion.set(POINTING_DOWN)],
    ['not-upright', ({ motion }) => motion.set({ ...UPRIGHT, rollDeg: 80 })],
    ['unsteady', ({ motion }) => motion.set({ ...UPRIGHT, rotationDegPerS: 90 })],
    ['too-dark', ({ camera }) => (camera.frame = { jpegBase64: '', exposureValue: -2 })],
  ])('shows %s and speaks it once in 25 s', async (hint, arrange) => {
    const fakes = await openCamera(arrange);

    await skipTime(25_000);

    const text = CAMERA_HINT_TEXT[hint];
    expect(fakes.speech.utterances.filter((utterance) => utterance === text)).toHaveLength(1);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('uploads nothing while the phone points at the ground', async () => {
    const fakes = await openCamera(({ motion }) => motion.set(POINTING_DOWN));

    await skipTime(10_000);

    expect(fakes.busRecognizer.requestCount).toBe(0);
  });

  it('gives a periodic cue that scanning continues', async () => {
    const fakes = await openCamera();

    await skipTime(35_000);

    expect(findUtterances(fakes, /^Scanning$/)).toHaveLength(2);
  });

  it('is interrupted by a result', async () => {
    const fakes = await openCamera(({ camera }) => {
      camera.frame = { jpegBase64: '', exposureValue: -2 };
    });
    await skipTime(6_000);
    expect(fakes.speech.utterances.at(-1)).toBe(CAMERA_HINT_TEXT['too-dark']);
    fakes.busRecognizer.script = [BUS_401];

    await skipTime(2_000);

    expect(fakes.speech.utterances.at(-1)).toBe('Bus 401');
  });
});

describe('the route codes that the recognizer gets', () => {
  it('are those of the whole stop during a watch, also of routes with no bus due', async () => {
    const fakes = await openWatchCamera();

    expect(fakes.busRecognizer.lastOptions).toEqual({
      signal: expect.anything(),
      stopRouteCodes: TOWN_ROUTES.map(({ code }) => code),
      stopDestinations: TOWN_ROUTES.map(({ destination }) => destination),
    });
  });

  it('are never the watched code alone for lack of the route list', async () => {
    const fakes = await openWatchCamera(({ arrivalSource }) => {
      arrivalSource.getRoutesAtStop = () => Promise.reject(new ServiceError('server', 'HTTP 500'));
    });

    expect(fakes.busRecognizer.lastOptions?.stopRouteCodes).toEqual([]);
  });

  it('are none where no stop is known', async () => {
    const fakes = await openCamera(({ location }) => location.moveTo(5_000, 0));

    expect(fakes.busRecognizer.lastOptions?.stopRouteCodes).toEqual([]);
  });
});
