import type { MotionSample, RecognitionResult } from '@buscue/types';

import type { FakeCamera } from '../fakes/fake-camera';
import { EMPTY_FRAME } from '../fakes/fake-recognizer';
import type { Scenario, Scenarios } from './scenario.types';

/** The second frame reads `result`, while live data puts the 720 `minutes` away. */
export function createReadingScenario(
  description: string,
  result: RecognitionResult,
  minutes = 2,
): Scenario {
  return {
    description,
    arrange({ arrivalSource, busRecognizer }) {
      arrivalSource.script = [[{ minutes, stopsAway: Math.ceil(minutes / 2) }]];
      busRecognizer.script = [EMPTY_FRAME, result];
    },
  };
}

function createMotionScenario(description: string, sample: Partial<MotionSample>): Scenario {
  return { description, arrange: ({ motion }) => motion.set({ ...motion.get(), ...sample }) };
}

function createFaultScenario(description: string, behaviour: FakeCamera['behaviour']): Scenario {
  return {
    description,
    arrange({ camera }) {
      camera.behaviour = behaviour;
    },
  };
}

function ThrowingPreview(): never {
  throw new Error('The render-error scenario throws from the camera preview');
}

export const CAMERA_SCENARIOS = {
  'early-match': createReadingScenario(
    'Watch 720; the camera reads 720 while live data says 8 minutes.',
    { code: '720', confidence: 0.9 },
    8,
  ),
  'bus-behind': createReadingScenario(
    'Watch 720; the camera reads 401 while the 720 is arriving.',
    { code: '401', confidence: 0.9 },
    0,
  ),
  'two-buses': createReadingScenario('The camera reads 401 and 721 in one frame.', {
    code: '401',
    confidence: 0.9,
    otherDetections: [{ code: '721', confidence: 0.8 }],
  }),
  'camera-too-dark': {
    description: 'Recognise bus: the picture is too dark.',
    arrange({ camera }) {
      camera.frame = { ...camera.frame, exposureValue: -2 };
    },
  },
  'camera-pointing-down': createMotionScenario('Recognise bus: the phone points at the ground.', {
    pitchDeg: -70,
  }),
  'camera-tilted': createMotionScenario('Recognise bus: the phone is tilted.', { rollDeg: 50 }),
  'camera-unsteady': createMotionScenario('Recognise bus: the phone moves too fast.', {
    rotationDegPerS: 90,
  }),
  'camera-failure': createFaultScenario('The camera fails to start.', 'mount-failure'),
  'camera-never-ready': createFaultScenario('The camera never becomes ready.', 'never-ready'),
  'camera-capture-failure': createFaultScenario('Every capture fails.', 'capture-failure'),
  'camera-prompt': {
    description: 'Recognise bus asks for the camera, and the prompt is never answered.',
    arrange({ permissions }) {
      permissions.statuses.camera = 'undetermined';
      permissions.request = () => new Promise(() => undefined);
    },
  },
  'recognizer-failure': {
    description: 'The recognition server times out.',
    arrange({ busRecognizer }) {
      busRecognizer.failure = 'timeout';
    },
  },
  'no-recognizer': {
    description: 'No recognition server is configured.',
    overrides: { busRecognizer: null },
  },
  'camera-on-arrival': {
    description: 'Watch 720: the camera opens by itself at the next refresh.',
    settings: { openCameraOnArrival: true },
    arrange({ arrivalSource }) {
      arrivalSource.script = [[{ minutes: 2, stopsAway: 1 }], [{ minutes: 0, stopsAway: 0 }]];
    },
  },
  'render-error': {
    description: 'Recognise bus throws while rendering, and the recovery screen appears.',
    overrides: { camera: { Preview: ThrowingPreview } },
  },
} satisfies Scenarios;
