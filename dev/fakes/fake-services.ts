import type { AppServices } from '@buscue/rider-app/src/runtime/app-services';
import type { MotionSample } from '@buscue/types';

import { createFakeArrivalSource } from './fake-arrival-source';
import { createFakeCamera } from './fake-camera';
import { createFakeBackgroundTask, createFakeLocation } from './fake-location';
import { createFakeHaptics, createFakeScreenReader, createFakeSpeech } from './fake-output';
import { createFakeRecognizer } from './fake-recognizer';
import { createFakeKeepAwake, createFakePermissions, createFakeStorage } from './fake-system';
import { createFakeRecorder, createFakeSpeechToText } from './fake-voice-input';
import { createObservableValue } from './observable-value';

/** Returns a freshly installed phone in the demo town. Each fake has fields that control it. */
export function createFakeServices() {
  const network = createObservableValue(true);
  const permissions = createFakePermissions();
  const location = createFakeLocation();
  return {
    arrivalSource: createFakeArrivalSource(network.get),
    busRecognizer: createFakeRecognizer(network.get),
    speechToText: createFakeSpeechToText(network.get),
    storage: createFakeStorage(),
    permissions,
    speech: createFakeSpeech(),
    haptics: createFakeHaptics(),
    screenReader: createFakeScreenReader(),
    location,
    backgroundTask: createFakeBackgroundTask(
      location,
      () => permissions.statuses.location === 'granted',
    ),
    camera: createFakeCamera(),
    motion: createObservableValue<MotionSample>({ pitchDeg: 0, rollDeg: 0, rotationDegPerS: 0 }),
    recorder: createFakeRecorder(),
    network,
    appState: createObservableValue(true),
    keepAwake: createFakeKeepAwake(),
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
