import type { BusRecognizer, RecognitionResult, RecognizeOptions } from '@buscue/types';

import { simulateRequest, takeScriptStep, type FakeServerBehaviour } from './fake-server';

export const EMPTY_FRAME: RecognitionResult = { code: null, confidence: 0 };

export interface FakeRecognizer extends BusRecognizer, FakeServerBehaviour {
  /** One result for each frame. The last one repeats. */
  script: RecognitionResult[];
  requestCount: number;
  lastOptions: RecognizeOptions | undefined;
}

export function createFakeRecognizer(isConnected: () => boolean): FakeRecognizer {
  const recognizer: FakeRecognizer = {
    delayMs: 0,
    failure: null,
    script: [],
    requestCount: 0,
    lastOptions: undefined,
    recognize(_jpegBase64, options) {
      recognizer.requestCount += 1;
      recognizer.lastOptions = options;
      return simulateRequest(
        recognizer,
        isConnected(),
        () => takeScriptStep(recognizer.script) ?? EMPTY_FRAME,
      );
    },
  };
  return recognizer;
}
